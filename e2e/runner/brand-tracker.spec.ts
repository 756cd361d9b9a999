import { valuesOf } from "../support/agency";
import { expect, test } from "../support/fixtures";
import { expectSoundLayout } from "../support/layout";
import {
  begin,
  button,
  checkbox,
  heading,
  labelsOf,
  next,
  radio,
  reviewFromClosing,
  send,
} from "./respondent";

const leftEdge = async (control) => (await control.boundingBox()).x;

test("the brand tracker runs offline in English, German and Arabic, in its own font @functions @layout", async ({
  page,
  app,
  agency,
}) => {
  const quotas = [
    { id: "young_women", label: "Young women", when: "GENDER = 1 and AGE_GROUP = 1", target: 1 },
  ];
  const project = await begin(
    { app, agency },
    await agency.publishSample("brand-tracker", { quotas }),
  );

  async function switchLanguage(menu, language) {
    await button(page, menu).tap();
    await radio(page, language).tap();
    await expect(page.getByRole("dialog")).toHaveCount(0);
  }

  async function screen(age) {
    await radio(page, "Yes").tap();
    await next(page);
    await page.getByRole("textbox").fill(age);
    await radio(page, "Woman").tap();
    await radio(page, "Every day").tap();
    await next(page);
  }

  await test.step("the web font is loaded from the device", async () => {
    const status = await heading(page, /^We are asking/).evaluate(
      (text) =>
        [...document.fonts].find(({ family }) => getComputedStyle(text).fontFamily.includes(family))
          ?.status,
    );
    expect(status).toBe("loaded");
  });

  await test.step("brands used are those known, in the same order, and follow a change", async () => {
    await screen("29");
    for (const label of ["None of these", "Morvena", "Kaffino", "Another brand"])
      await checkbox(page, label).tap();
    await expect(checkbox(page, "None of these")).not.toBeChecked();
    await next(page);
    await expect(page.getByRole("alert")).toContainText(
      "Please type the answer for “Another brand”",
    );
    await page.getByRole("textbox").fill("Najjar");
    const [first, second] = await labelsOf(page.getByRole("checkbox", { checked: true }));
    await next(page);
    for (const label of ["Najjar", "Morvena", "Kaffino"]) await checkbox(page, label).tap();
    expect(await labelsOf(page.getByRole("checkbox"))).toEqual([
      first,
      second,
      "Najjar",
      "None of these",
    ]);

    await button(page, "Back").tap();
    await checkbox(app.question("KNOWN"), "Kaffino").tap();
    await next(page);
    await expect(app.question("USED")).toContainText("2 chosen");
    await next(page);
  });

  const rated = {};
  async function rateBrand(round, agreement, point) {
    const pill = await page.getByText(round).filter({ hasText: "·" }).textContent();
    const brand = pill.split(" · ").find((part) => part !== round);
    await expect(app.question("IMAGE").getByRole("heading")).toContainText(brand);
    for (const cell of await radio(page, agreement).all()) await cell.tap();
    await radio(page, point).tap();
    rated[`RECOMMEND@${brand === "Najjar" ? 98 : 1}`] = Number(point);
  }

  await test.step("one round of the loop in German, and one from right to left", async () => {
    await switchLanguage("Language", "Deutsch");
    await rateBrand("1 von 2", "Überwiegend", "9");
    await button(page, "Weiter").tap();
    await switchLanguage("Sprache", "العربية");
    await rateBrand("2 من 2", "قليلًا", "4");
    expect(await leftEdge(button(page, "التالي"))).toBeLessThan(
      await leftEdge(button(page, "السابق")),
    );
    await expectSoundLayout(page, "a matrix in Arabic");
    await button(page, "التالي").tap();
    await expect(heading(page, /مورفينا/)).toBeVisible();
    await button(page, "التالي").tap();
    await radio(page, "بالتأكيد").tap();
    await button(page, "إنهاء").tap();
    await button(page, "المقابلة التالية").tap();
    await switchLanguage("اللغة", "English");
  });

  await test.step("a full cell, a screen-out and refused consent each end in their own words", async () => {
    await screen("30");
    await expect(page.getByText("enough people in your group")).toBeVisible();
    await button(page, "Next interview").tap();
    await screen("16");
    await expect(page.getByText("Today we are looking for adults")).toBeVisible();
    await button(page, "Next interview").tap();
    await radio(page, "No").tap();
    await next(page);
    await expect(page.getByText("None of your answers have been kept")).toBeVisible();
    await reviewFromClosing(page);
    await expect(page.getByText("Consent was refused")).toBeVisible();
  });

  const interviews = await send({ app, agency }, project, { depth: 3, count: 4 });
  expect(interviews).toMatchObject([
    { outcome: "complete", language: "ar", cells: ["young_women"], variables: { AGE_GROUP: 1 } },
    { outcome: "quota_full" },
    { outcome: "screened_out" },
    { outcome: "screened_out", answers: [] },
  ]);
  expect(valuesOf(interviews[0])).toMatchObject({
    KNOWN: ["1", "98"],
    USED: ["98", "1"],
    ...rated,
  });
});
