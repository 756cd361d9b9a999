import { valuesOf } from "../support/agency";
import { expect, test } from "../support/fixtures";
import { killAndResume } from "../support/media";
import {
  begin,
  button,
  checkbox,
  heading,
  labelsOf,
  next,
  pause,
  radio,
  row,
  send,
} from "./respondent";

const RATINGS = {
  "Range of exhibitors": "Excellent",
  "Finding your way": "Poor",
  "Advice at the stands": "Very good",
  "Food and drink": "Fair",
  "Value for the ticket price": "Good",
};

let project;
test.beforeEach(async ({ app, agency }) => {
  project = await begin({ app, agency }, await agency.publishSample("trade-fair-visitors"));
});

/** The bar moves only after the new page is showing. */
const progressOf = async (page) =>
  Number(await page.getByRole("progressbar", { name: "Progress" }).getAttribute("aria-valuenow"));

test("check 3: a page whose condition is false is skipped @acceptance @interview", async ({
  page,
  app,
}) => {
  await radio(page, "No").tap();
  await next(page);
  await expect(app.question("Q4")).toBeVisible();
  await expect(app.question("Q2")).toHaveCount(0);
  await expect.poll(() => progressOf(page)).toBeGreaterThan(0);
  const afterSkipping = await progressOf(page);

  await button(page, "Back").tap();
  await expect(radio(page, "No")).toBeChecked();
  await expect.poll(() => progressOf(page)).toBe(0);
  await radio(page, "Yes").tap();
  await next(page);
  await expect(app.question("Q2")).toBeVisible();
  await expect.poll(() => progressOf(page)).toBeGreaterThan(0);
  expect(await progressOf(page)).toBeLessThan(afterSkipping);
});

test("check 4: an interview completed offline is unsent, can be reviewed, and arrives whole @acceptance @interview", async ({
  page,
  app,
  agency,
}) => {
  const type = (id, text) => app.question(id).getByRole("textbox").fill(text);
  await radio(page, "Yes").tap();
  await next(page);
  await radio(page, "Landscaping").tap();
  await radio(page, "I decide").tap();
  await next(page);
  await checkbox(page, "Lighting").tap();
  await checkbox(page, "Plants and seeds").tap();
  await type("Q5", "12");
  await next(page);
  await radio(page, "I plan to order afterwards").tap();
  await button(page, "Choose a date").tap();
  await page.getByLabel("By when do you expect to order?").fill("2035-03-28");
  await next(page);
  for (const [aspect, rating] of Object.entries(RATINGS))
    await radio(row(page, aspect), rating).tap();
  await next(page);
  await radio(page, "0").tap();
  await type("Q11", "More signs");
  await next(page);
  await radio(page, "30 to 44").tap();
  await button(page, "Finish").tap();

  await expect(heading(page, "Thank you")).toBeVisible();
  await expect(page.getByText("Saved on this device")).toBeVisible();
  await button(page, "Back to project").tap();
  await expect(button(page, "Interviews")).toContainText("1 unsent");
  await button(page, "Interviews").tap();
  await radio(page, "Unsent, 1").tap();
  await button(page, /^Review/).tap();
  await expect(app.question("Q4")).toContainText(/Lighting.*Plants and seeds/);
  await expect(app.question("Q7")).toContainText("28 March 2035");
  await expect(app.question("Q9")).toContainText("Finding your wayPoor");
  await expect(page.getByRole("radio").or(page.getByRole("textbox"))).toHaveCount(0);

  const [interview] = await send({ app, agency }, project, { depth: 3 });
  expect(interview).toMatchObject({ outcome: "complete", projectVersion: 1 });
  expect(valuesOf(interview)).toEqual({
    Q1: "1",
    Q2: "2",
    Q3: "1",
    Q4: ["6", "1"],
    Q5: 12,
    Q6: "2",
    Q7: "2035-03-28",
    Q9: { 1: "5", 2: "1", 3: "4", 4: "2", 5: "3" },
    Q10: 0,
    Q11: "More signs",
    Q12: "2",
    Q13: null,
  });
});

test("check 9: rotated options keep their order through Pause and a relaunch @acceptance @interview", async ({
  page,
  app,
}) => {
  await radio(page, "No").tap();
  await next(page);
  await checkbox(page, "Lighting").tap();
  const order = await labelsOf(page.getByRole("checkbox"));
  expect(order).toHaveLength(7);
  expect(order.at(-1)).toBe("None of these");

  await pause(page);
  await killAndResume(page, app, project);
  await expect(checkbox(page, "Lighting")).toBeChecked();
  expect(await labelsOf(page.getByRole("checkbox"))).toEqual(order);
});
