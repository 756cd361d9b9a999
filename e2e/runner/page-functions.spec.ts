import { valuesOf } from "../support/agency";
import { expect, test } from "../support/fixtures";
import { brand, options, pageOf, yesOrNo } from "./display-survey";
import {
  begin,
  button,
  checkbox,
  chooseFromOptions,
  field,
  heading,
  labelsOf,
  next,
  radio,
  reviewFromClosing,
  row,
  send,
} from "./respondent";

test("pages turn, wait, fill in texts and check answers as the questionnaire says @functions", async ({
  page,
  app,
  agency,
}) => {
  const number = (id, text, parts = {}) => ({ id, type: "numeric", text, ...parts });
  const pages = [
    {
      ...pageOf({
        id: "BRAND",
        type: "single",
        text: "Brand",
        options: options(brand("Morvena"), brand("Kaffino")),
      }),
      autoNext: true,
    },
    {
      id: "concept",
      title: "About {{BRAND}}",
      imageFrom: "BRAND",
      minSec: 100,
      maxSec: 300,
      noReturn: true,
    },
    pageOf(
      number("CUPS", "Cups a day", {
        preset: 2,
        checks: [{ rule: "CUPS < 10", message: "So many?", warn: true }],
      }),
      number("HOME", "Of these, at home", { params: { min: 0, max: "CUPS" } }),
      number("WORK", "At work", {
        checks: [{ rule: "HOME + WORK <= CUPS", message: "That is more than {{CUPS}}" }],
      }),
      {
        id: "MAIL",
        type: "open",
        text: "E-mail",
        requiredIf: "CUPS > 5",
        noAnswer: true,
        params: { format: "email" },
      },
    ),
    pageOf({
      id: "BEST",
      type: "matrix",
      text: "That makes {{CUPS * 7}} a week",
      options: options("A cup of {{BRAND}}", "Tea", { label: "Water", showIf: "CUPS < 5" }),
      params: {
        eachColumnOnce: true,
        columns: options("First", "Second", { label: "Third", showIf: "CUPS < 5" }),
      },
    }),
  ];
  await page.clock.install();
  await app.relaunch();
  const phrases = { finish: "Hand it back", required: "We need this one" };
  const project = await begin({ app, agency }, await agency.publish({ pages, phrases }));
  const problemOf = (id) => app.question(id).getByRole("alert");

  await test.step("a choice turns the page, and a timed page holds Next and then leaves for good", async () => {
    await radio(page, "Kaffino").tap();
    await expect(heading(page, "About Kaffino")).toBeVisible();
    await expect(page.getByRole("img", { name: "Picture" })).toBeVisible();
    await expect(page.getByRole("timer")).toContainText("You can go on in");
    await expect(button(page, "Next")).toBeDisabled();
    await page.clock.fastForward(100_000);
    await expect(button(page, "Next")).toBeEnabled();
    await expect(page.getByRole("timer")).toContainText("left on this page");
    await page.clock.fastForward(200_000);
    await expect(field(page, "Cups a day")).toHaveValue("2");
    await expect(button(page, "Back")).toBeDisabled();
  });

  await test.step("limits, rules and what is required follow earlier answers", async () => {
    await expect(app.question("CUPS")).toContainText("Filled in beforehand");
    await expect(app.question("MAIL")).not.toContainText("Required");
    await field(page, "Cups a day").fill("12");
    await field(page, "Of these, at home").fill("13");
    await next(page);
    await expect(problemOf("HOME")).toContainText("Enter a number from 0 to 12");
    await expect(problemOf("MAIL")).toContainText("We need this one");
    await field(page, "Of these, at home").fill("8");
    await field(page, "At work").fill("5");
    await field(page, "E-mail").fill("ada at example");
    await next(page);
    await expect(problemOf("WORK")).toContainText("That is more than 12");
    await expect(problemOf("MAIL")).toContainText("Enter an e-mail address");
    await field(page, "At work").fill("4");
    await checkbox(page, "No answer").tap();
    await app.closeSheet("Replace");
    await next(page);
    await expect(page.getByRole("dialog")).toContainText("So many?");
    await button(page, "Go on anyway").tap();
  });

  await test.step("rows and columns are filtered, and each column is used once", async () => {
    await expect(heading(page, "That makes 84 a week")).toBeVisible();
    expect(await labelsOf(page.getByRole("radiogroup"))).toEqual(["A cup of Kaffino", "Tea"]);
    expect(await labelsOf(row(page, "Tea").getByRole("radio"))).toEqual(["First", "Second"]);
    for (const cell of await radio(page, "First").all()) await cell.tap();
    await button(page, "Hand it back").tap();
    await expect(problemOf("BEST")).toContainText("Choose “First” only once");
    await radio(row(page, "Tea"), "Second").tap();
    await button(page, "Hand it back").tap();
  });

  await reviewFromClosing(page);
  await expect(app.question("MAIL")).toContainText("No answer");
  await expect(app.question("BEST")).toContainText("Changed once");
  const [interview] = await send({ app, agency }, project, { depth: 3 });
  expect(valuesOf(interview)).toEqual({
    BRAND: "2",
    CUPS: 12,
    HOME: 8,
    WORK: 4,
    MAIL: null,
    BEST: { 1: "1", 2: "2" },
  });
  expect(interview.pageTimes[1].ms).toBeGreaterThanOrEqual(300_000);
});

test("an interviewer practises, keeps the store, is warned, takes notes and breaks off @functions", async ({
  page,
  app,
  agency,
}) => {
  const store = {
    id: "STORE",
    type: "single",
    text: "Store",
    options: options("Mill Lane", "Canal Quay"),
  };
  const project = await agency.publish({
    pages: [pageOf({ ...store, carry: true, namesInterview: true }), pageOf(yesOrNo("OPEN"))],
    quotas: [{ id: "mill", label: "Mill", when: "STORE = 1", target: 1, whenFull: "warn" }],
    breakOffReasons: ["The manager refused"],
  });
  await begin({ app, agency }, project);
  await radio(page, "Mill Lane").tap();
  await next(page);
  await radio(page, "Yes").tap();
  await next(page);
  await button(page, "Interviewer's note").tap();
  await field(page, "Interviewer's note").fill("Very busy");
  await button(page, "Done").tap();

  await button(page, "Next interview").tap();
  await expect(radio(page, "Mill Lane")).toBeChecked();
  await expect(app.question("STORE")).toContainText("Kept from the last interview");
  await next(page);
  await expect(page.getByRole("dialog")).toContainText("already an interview for “Mill Lane”");
  await expect(page.getByRole("dialog")).toContainText("The quota “Mill” is already full");
  await button(page, "Go on anyway").tap();
  await chooseFromOptions(page, "Break off");
  await button(page, "Break off").tap();
  await expect(page.getByRole("alert")).toContainText("Choose or type a reason");
  await radio(page, "The manager refused").tap();
  await button(page, "Break off").tap();
  await expect(page.getByText("Broken off")).toBeVisible();

  await button(page, "Back to project").tap();
  await button(page, "Practice interview").tap();
  await expect(page.getByText("Practice interview, not counted")).toBeVisible();
  await radio(page, "Canal Quay").tap();
  await next(page);
  await button(page, "Finish").tap();
  await expect(button(page, "Practise again")).toBeVisible();
  await button(page, "Back to project").tap();

  expect(await send({ app, agency }, project, { count: 3 })).toMatchObject([
    { outcome: "complete", label: "Mill Lane", note: "Very busy", practice: false },
    { outcome: "broken_off", endReason: "The manager refused" },
    { outcome: "complete", practice: true },
  ]);
});
