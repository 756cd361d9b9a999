import { readFileSync } from "node:fs";
import path from "node:path";

import { SAMPLES, valuesOf } from "../support/agency";
import { expect, test } from "../support/fixtures";
import { expectSoundLayout } from "../support/layout";
import { capturedFiles, killAndResume } from "../support/media";
import { doubleTap } from "../support/touch";
import {
  begin,
  button,
  checkbox,
  field,
  labelsOf,
  next,
  radio,
  reviewFromClosing,
  send,
} from "./respondent";

const cards = (page) => labelsOf(page.getByRole("button", { name: /, (Done|Not finished)$/ }));

async function remove(page, name) {
  await button(page, `Remove ${name}`).tap();
  await button(page.getByRole("dialog"), "Remove").tap();
  await expect(page.getByRole("dialog")).toHaveCount(0);
}

test("a household is listed with its trips, and one adult is drawn @functions", async ({
  page,
  app,
  agency,
}) => {
  const project = await begin({ app, agency }, await agency.publishSample("household-travel"));
  const where = page.getByTestId("round-line");
  async function describePerson(name, age) {
    await field(page, "First name").fill(name);
    await field(page, "Age in years").fill(age);
    await expect(where).toContainText(name);
    await next(page);
  }
  async function pickTime(id, time) {
    await button(app.question(id), /Choose a time/).tap();
    await app.question(id).locator("input[type=time]").fill(time);
  }

  await field(page, "Household number").fill("17");
  await next(page);
  await expect(page.getByText("The list is still empty")).toBeVisible();
  await next(page);
  await expect(page.getByText("Add at least one entry")).toBeVisible();

  await test.step("a roster inside a roster outlasts a relaunch", async () => {
    await doubleTap(button(page, "Add a person"));
    await describePerson("Maria", "41");
    await radio(page, "Yes").tap();
    await next(page);
    await button(page, "Add a trip").tap();
    await radio(page, "By bicycle").tap();
    await next(page);
    await pickTime("LEFT", "07:50");
    await pickTime("ARRIVED", "08:15");
    await app.question("KM").getByRole("textbox").fill("6.5");
    await expect(where).toContainText("Maria › Trip 1");
    await expect(where).toBeInViewport();
    await next(page);
    await expect.poll(() => cards(page)).toEqual(["Trip 1, Done"]);
    await expectSoundLayout(page, "the trips");
    await killAndResume(page, app, project);
    await expect.poll(() => cards(page)).toEqual(["Trip 1, Done"]);
    await next(page);
  });

  await test.step("a round that was left by Back must be finished", async () => {
    await button(page, "Add a person").tap();
    await field(page, "First name").fill("Tom");
    await button(page, "Back").tap();
    await expect.poll(() => cards(page)).toEqual(["Maria, Done", "Tom, Not finished"]);
    await next(page);
    await expect(page.getByText("Finish or remove the entries")).toBeVisible();
    await button(page, "Tom, Not finished").tap();
    await describePerson("Tom", "4");
    await expect.poll(() => cards(page)).toEqual(["Maria, Done", "Tom, Done"]);
    await next(page);
  });

  await checkbox(page, "Maria").tap();
  await next(page);
  await expect(page.getByText("The app has drawn Maria, aged 41")).toBeVisible();
  await app.question("BUSES").getByRole("radio").nth(3).tap();
  await next(page);
  await reviewFromClosing(page);
  await expect(page.getByText("Maria › Trip 1").first()).toBeAttached();

  const [sent] = await send({ app, agency }, project, { depth: 3 });
  expect(valuesOf(sent)).toMatchObject({
    "LEFT@1,1": "07:50",
    "AGE@2": 4,
    PASS: ["1"],
    "BUSES@1": 4,
  });
  expect(sent.variables).toMatchObject({
    HOUSEHOLD_SIZE: 2,
    "PERSON_KM[1]": 6.5,
    "MINUTES[1][1]": 25,
  });
});

test("removing the second of three rounds asks first, and takes its photo with it @functions", async ({
  page,
  app,
  agency,
}) => {
  const questions = [
    { id: "ROOM", type: "open", text: "Room" },
    { id: "PHOTO", type: "snapshot", text: "Photo" },
  ];
  const blocks = [{ id: "rooms", pages: ["room"], loop: { open: true, label: "ROOM" } }];
  const project = await begin(
    { app, agency },
    await agency.publish({ blocks, pages: [{ id: "room", questions }] }),
  );
  const buffer = readFileSync(path.join(SAMPLES, "car-clinic/media/cockpit.jpg"));
  const files = async () => Object.keys(await capturedFiles(page));

  for (const [index, room] of ["Hall", "Attic", "Kitchen"].entries()) {
    await button(page, "Add an entry").tap();
    await field(page, "Room").fill(room);
    const [chooser] = await Promise.all([
      page.waitForEvent("filechooser"),
      button(page, /^Take (a )?photo/).tap(),
    ]);
    await chooser.setFiles({ name: "photo.jpg", mimeType: "image/jpeg", buffer });
    await expect.poll(files).toHaveLength(index + 1);
    await next(page);
  }
  await button(page, "Remove Attic").tap();
  await app.closeSheet("Cancel");
  expect(await cards(page)).toHaveLength(3);
  await remove(page, "Attic");
  await expect.poll(() => cards(page)).toEqual(["Hall, Done", "Kitchen, Done"]);
  await expect.poll(files).toHaveLength(2);
  const kept = (await files()).join();

  await next(page);
  await button(page, "Back to project").tap();
  const [sent] = await send({ app, agency }, project);
  const [first, third] = sent.mediaIds;
  expect(valuesOf(sent)).toEqual({
    "ROOM@1": "Hall",
    "PHOTO@1": [first],
    "ROOM@3": "Kitchen",
    "PHOTO@3": [third],
  });
  expect(kept).toContain(third);
});
