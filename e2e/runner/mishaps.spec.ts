import path from "node:path";

import { SAMPLES, valuesOf } from "../support/agency";
import { expect, test } from "../support/fixtures";
import { capturedFiles, killAndResume } from "../support/media";
import { doubleTap } from "../support/touch";
import { options, pageOf, yesOrNo } from "./display-survey";
import { begin, button, field, heading, next, radio, row, send } from "./respondent";

const POSTER = "advert-test/media/poster.jpg";

function fillTheDisk() {
  const { setItem } = Storage.prototype;
  Storage.prototype.setItem = () => {
    throw new DOMException("The disk is full", "QuotaExceededError");
  };
  return () => void (Storage.prototype.setItem = setItem);
}

test("a slip of the finger, a full disk and a kill lose no answer @interview", async ({
  page,
  app,
  agency,
}) => {
  const pages = [
    pageOf(yesOrNo("Q1")),
    pageOf({
      id: "FLASH",
      type: "tachistoscope",
      text: "Look",
      mediaRefs: [POSTER],
      params: { durationMs: 100 },
    }),
    pageOf({ id: "LITRES", type: "numeric", text: "Litres" }),
    ...["Q4", "Q5", "Q6"].map((id) => pageOf(yesOrNo(id))),
  ];
  const project = await begin({ app, agency }, await agency.publish({ pages }));
  const choose = (id, label) => radio(app.question(id), label).tap();
  const spent = page.getByText("It cannot be shown again.");
  await choose("Q1", "Yes");
  await next(page);
  await expect(spent).toBeVisible();
  await next(page);

  await test.step("1,2,3 is refused by name, and 2,5 outlasts Next, Back, Next", async () => {
    await field(page, "Litres").fill("1,2,3");
    await next(page);
    await expect(page.getByRole("alert")).toContainText("“1,2,3” is not a number");
    await field(page, "Litres").fill("2,5");
    await next(page);
    await expect(app.question("Q4")).toBeVisible();
    await button(page, "Back").tap();
    await expect(field(page, "Litres")).toHaveValue("2,5");
    await next(page);
    await expect(app.question("Q4")).toBeVisible();
  });

  await test.step("a full disk holds page 4 until there is room", async () => {
    const makeRoom = await page.evaluateHandle(fillTheDisk);
    await choose("Q4", "No");
    await next(page);
    await expect(page.getByRole("alert")).toContainText("The device may be full");
    await button(page, "Pause").tap();
    await expect(page.getByRole("dialog")).toContainText("lost if you leave now");
    await button(page, "Stay").tap();
    await expect(radio(app.question("Q4"), "No")).toBeChecked();
    await makeRoom.evaluate((undo) => undo());
    await next(page);
    await choose("Q5", "Yes");
    await expect(page.getByRole("alert")).toHaveCount(0);
  });

  await test.step("killed on page 6, it resumes there, and the picture stays spent", async () => {
    await next(page);
    await choose("Q6", "No");
    await expect(radio(app.question("Q6"), "No")).toBeChecked();
    await killAndResume(page, app, project);
    await expect(radio(app.question("Q6"), "No")).toBeChecked();
    for (const id of ["Q5", "Q4", "LITRES", "FLASH"]) {
      await button(page, "Back").tap();
      await expect(app.question(id)).toBeVisible();
    }
    expect(await spent.isVisible()).toBe(true);
    await expect(app.question("FLASH").locator("img")).toHaveCount(0);
  });

  for (let left = 5; left > 0; left--) await next(page);
  await button(page, "Back to project").tap();
  const [interview] = await send({ app, agency }, project);
  expect(valuesOf(interview)).toEqual({
    Q1: "1",
    FLASH: { shownMs: expect.any(Number) },
    LITRES: 2.5,
    Q4: "2",
    Q5: "1",
    Q6: "2",
  });
});

test("a changed answer takes everything that hung on it off the route, photo included @interview @functions", async ({
  page,
  app,
  agency,
}) => {
  const pages = [
    pageOf(yesOrNo("Q1")),
    pageOf(yesOrNo("Q2", { showIf: "Q1 = 1" })),
    pageOf({ id: "PHOTO", type: "snapshot", text: "Photo", showIf: "Q2 = 1" }),
  ];
  const project = await begin({ app, agency }, await agency.publish({ pages }));
  for (const id of ["Q1", "Q2"]) {
    await radio(app.question(id), "Yes").tap();
    await next(page);
  }
  const [camera] = await Promise.all([
    page.waitForEvent("filechooser"),
    button(page, /^Take photo/).tap(),
  ]);
  await camera.setFiles(path.join(SAMPLES, POSTER));
  await expect(app.question("PHOTO").locator("img")).toBeVisible();

  for (const id of ["Q2", "Q1"]) {
    await button(page, "Back").tap();
    await expect(app.question(id)).toBeVisible();
  }
  await radio(page, "No").tap();
  await button(page, "Finish").tap();
  await button(page, "End interview").tap();
  await button(page, "Back to project").tap();
  expect(await capturedFiles(page)).toEqual({});
  const [interview] = await send({ app, agency }, project);
  expect(valuesOf(interview)).toEqual({ Q1: "2" });
  expect(interview.mediaIds).toEqual([]);
});

test("hasty taps do no harm, a refused Next shows the problem, and leaving asks first @interview", async ({
  page,
  app,
  agency,
}) => {
  const rows = Array.from({ length: 8 }, (_, at) => `Aspect ${at + 1}`);
  const grid = {
    type: "matrix",
    options: options(...rows),
    params: { columns: options("Bad", "Good") },
  };
  const pages = [
    pageOf(yesOrNo("Q1")),
    pageOf(yesOrNo("Q2")),
    pageOf(
      { id: "GRID", text: "Rate these", required: true, ...grid },
      yesOrNo("Q4", { required: true }),
    ),
  ];
  await begin({ app, agency }, await agency.publish({ pages }));

  await test.step("a double tap neither clears a choice nor skips a page", async () => {
    await doubleTap(radio(page, "Yes"));
    await expect(radio(page, "Yes")).toBeChecked();
    await doubleTap(button(page, "Next"), () => app.question("Q2").waitFor());
    await radio(app.question("Q2"), "No").tap();
    await next(page);
  });

  await test.step("Pause asks, Stay stays, and the interview carries on where it was", async () => {
    await button(page, "Pause").tap();
    await button(page, "Stay").tap();
    await button(page, "Pause").tap();
    await button(page, "Pause and leave").tap();
    await button(page, /^Carry on/).tap();
  });

  await test.step("a refused Next scrolls to the first problem, and then to the next", async () => {
    for (const aspect of rows.slice(1)) await radio(row(page, aspect), "Good").tap();
    await app.question("Q4").scrollIntoViewIfNeeded();
    await expect(row(page, "Aspect 1")).not.toBeInViewport();
    await next(page);
    await expect(row(page, "Aspect 1")).toBeInViewport({ ratio: 1 });
    await radio(row(page, "Aspect 1"), "Bad").tap();
    await next(page);
    await expect(page.getByRole("alert")).toHaveText(/Please answer this question/);
    await expect(page.getByRole("alert")).toBeInViewport();
  });

  await test.step("the closing screen outlasts a double tap, and offers a fresh interview", async () => {
    await radio(page, "Yes").tap();
    await doubleTap(button(page, "Finish"), () => heading(page, "Thank you").waitFor());
    await expect(heading(page, "Thank you")).toBeVisible();
    await button(page, "Next interview").tap();
    await expect(radio(app.question("Q1"), "Yes")).not.toBeChecked();
    await button(page, "Pause").tap();
    await button(page, "Discard this empty interview").tap();
    await button(page, "Interviews").tap();
    await expect(radio(page, "All, 1")).toBeVisible();
  });
});
