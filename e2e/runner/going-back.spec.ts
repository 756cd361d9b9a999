import { valuesOf } from "../support/agency";
import { expect, test } from "../support/fixtures";
import { doubleTap } from "../support/touch";
import { options, pageOf } from "./display-survey";
import { begin, button, checkbox, field, next, radio, send } from "./respondent";

const consent = options("Yes", { label: "No", end: "no_consent" });
const SURVEY = {
  pages: [
    {
      ...pageOf(
        { id: "OK", type: "single", text: "May we ask?", options: consent },
        { id: "AGE", type: "numeric", text: "Age" },
      ),
      screenOutIf: "AGE < 18",
    },
    pageOf({
      id: "KNOWN",
      type: "multi",
      text: "Brands",
      params: { search: true },
      options: options("Coca Cola", "Łódź Cola", "Red Bull", { label: "Another", other: true }),
    }),
    pageOf({ id: "LIKE", type: "scale", text: "Rate {{item}}", required: true }),
    { id: "last", text: "Nearly done" },
  ],
  blocks: [{ id: "brands", pages: ["like"], loop: { over: "KNOWN", max: 2 } }],
};

test("slips after going back cost no answer unless the interviewer agrees @interview", async ({
  page,
  app,
  agency,
}) => {
  const project = await begin({ app, agency }, await agency.publish(SURVEY));
  const dialog = page.getByRole("dialog");
  const otherText = app.question("KNOWN").getByRole("textbox");
  async function turn(label, ...texts) {
    for (const text of texts) {
      await button(page, label).tap();
      await expect(page.getByText(text).first()).toBeVisible();
    }
  }

  await radio(page, "Yes").tap();
  await field(page, "Age").fill("५१");
  await turn("Next", "Brands");
  await page.getByRole("searchbox").fill("redbull");
  await expect(page.getByRole("checkbox")).toHaveCount(2);
  for (const label of ["Red Bull", "Another"]) await checkbox(page, label).tap();
  await otherText.fill("Najjar");
  await turn("Next", "Rate Red Bull");
  await radio(page, "4").tap();
  await turn("Next", "Rate Najjar");
  await radio(page, "5").tap();
  await turn("Back", "Rate Red Bull", "Brands", "May we ask?");

  await test.step("a mistyped age and a touch on No ask first, also after a double tap", async () => {
    await field(page, "Age").fill("15");
    await doubleTap(button(page, "Next"));
    await expect(dialog).toContainText("3 answered pages will be deleted");
    await button(dialog, "Change").tap();
    await expect(dialog).toBeHidden();
    await field(page, "Age").fill("51");
    await radio(page, "No").tap();
    await next(page);
    await expect(dialog).toContainText("End the interview here?");
    await button(dialog, "Change").tap();
    await radio(page, "Yes").tap();
    await turn("Next", "Brands");
  });

  await test.step("a corrected spelling keeps its rating, and one more tick keeps the rounds", async () => {
    await checkbox(page, "Coca Cola").tap();
    await otherText.fill("Najar");
    await next(page);
    await expect(dialog).toContainText("“Najjar” was changed to “Najar”");
    await turn("Keep answers", "Rate Red Bull");
    await turn("Next", "Rate Najar");
    await expect(radio(page, "5")).toBeChecked();
  });

  await test.step("a different brand is rated anew", async () => {
    await turn("Back", "Rate Red Bull", "Brands");
    await otherText.fill("Lavazza");
    await next(page);
    await turn("Ask again", "Rate Red Bull");
    await turn("Next", "Rate Lavazza");
    await expect(page.getByRole("radio", { checked: true })).toHaveCount(0);
    await radio(page, "2").tap();
  });

  await turn("Next", "Nearly done");
  await next(page);
  await button(page, "Back to project").tap();
  const [interview] = await send({ app, agency }, project);
  expect(valuesOf(interview)).toEqual({
    OK: "1",
    AGE: 51,
    KNOWN: ["3", "4", "1"],
    "LIKE@3": 4,
    "LIKE@4": 2,
  });
});
