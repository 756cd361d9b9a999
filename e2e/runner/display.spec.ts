import { mkdirSync, writeFileSync } from "node:fs";

import { valuesOf } from "../support/agency";
import { PHONE, SMALL_PHONE, WIDE_TABLET } from "../support/browser";
import { LOW_PHONE, resize } from "../support/fit";
import { expect, test } from "../support/fixtures";
import { expectSoundLayout } from "../support/layout";
import { DISPLAY_PAGES, pageOf, yesOrNo } from "./display-survey";
import {
  begin,
  button,
  checkbox,
  chooseFromOptions,
  field,
  heading,
  next,
  radio,
  reviewFromClosing,
  row,
  send,
} from "./respondent";

const PHONE_ON_ITS_SIDE = { width: PHONE.height, height: PHONE.width };

const topOf = async (control) => (await control.boundingBox()).y;

/** A tall phone has the wider margins, so it leaves a scale less room than a low one. */
const NARROW_PHONE = { ...LOW_PHONE, height: 800 };

async function expectOneRow(scale, size) {
  const before = scale.page().viewportSize();
  await resize(scale.page(), size);
  await expect(async () => {
    const boxes = await scale
      .getByRole("radio")
      .evaluateAll((points) => points.map((point) => point.getBoundingClientRect().toJSON()));
    expect(new Set(boxes.map(({ top }) => top)).size).toBe(1);
    expect(Math.min(...boxes.map(({ width }) => width))).toBeGreaterThanOrEqual(44);
    expect(boxes.at(-1).right).toBeLessThan(size.width);
  }).toPass();
  await scale.page().setViewportSize(before);
}

/** Checks the screen at its present size and at the other one, where it then stays. */
async function expectSoundOnPhoneAndTablet(page, screen) {
  const onTablet = page.viewportSize().width === WIDE_TABLET.width;
  await expectSoundLayout(page, screen);
  await page.setViewportSize(onTablet ? SMALL_PHONE : WIDE_TABLET);
  await expectSoundLayout(page, `${screen}, resized`);
}

test("the seven basic types work in every display, in pale yellow, on phone and tablet @functions @layout", async ({
  page,
  app,
  agency,
}) => {
  const theme = { primaryColor: "#FFF3A0", backgroundColor: "#FFFDE7" };
  await page.setViewportSize(SMALL_PHONE);
  const project = await begin(
    { app, agency },
    await agency.publish({ pages: DISPLAY_PAGES, theme }),
  );
  const onPage = (name, answer) =>
    test.step(name, async () => {
      await answer();
      await expectSoundOnPhoneAndTablet(page, name);
      await next(page);
    });

  await onPage("grouped options, with an instruction and help", async () => {
    await expect(page.getByRole("note")).toContainText("Do not read out");
    await expect(page.getByText("yesterday", { exact: true })).toHaveCSS("font-weight", "700");
    await expect(heading(page, "Cold")).toBeVisible();
    await button(page, "Help").tap();
    await expect(page.getByText("Count drinks at home")).toBeVisible();
    for (const drink of ["Espresso", "Green tea", "Apple juice", "Filter coffee"])
      await checkbox(page, drink).tap();
    await next(page);
    await expect(page.getByRole("alert")).toContainText("Choose at most 3");
    await checkbox(page, "Don't know").tap();
    await expect(checkbox(page, "Espresso")).not.toBeChecked();
    await page.setViewportSize(WIDE_TABLET);
    await expect(async () =>
      expect(await topOf(checkbox(page, "Espresso"))).toBe(
        await topOf(checkbox(page, "Green tea")),
      ),
    ).toPass();
  });

  await onPage("a grid of pictures", async () => {
    await button(page, "Enlarge: Kaffino").tap();
    await expect(page.getByRole("dialog").getByRole("img", { name: "Kaffino" })).toBeVisible();
    await app.closeSheet();
    await radio(page, "Kaffino").tap();
  });

  await onPage("a long list with search", async () => {
    await page.getByRole("searchbox").fill("giessen 131");
    await expect(page.getByRole("radio")).toHaveText(["Gießen, store 131", "Another store"]);
    await radio(page, "Gießen, store 131").tap();
  });

  await onPage("stars, faces and a recommendation scale", async () => {
    await radio(app.question("STARS"), "4 of 5").tap();
    await radio(app.question("FACES"), "2 of 5").tap();
    await radio(page, "-2").tap();
    await radio(page, "10").tap();
    await expectOneRow(app.question("AGREE"), NARROW_PHONE);
    await expectOneRow(app.question("NPS"), { width: 740, height: 360 });
  });

  await onPage("a number, a date and texts", async () => {
    await expect(app.question("SPENT")).toContainText("€");
    await field(page, "What is your postcode?").fill("1012ab");
    await field(page, "What did you last pay?").fill("4,99");
    await expect(field(page, "What is your postcode?")).toHaveValue("1012 AB");
    await button(page, "Today").tap();
  });

  await onPage("a matrix", async () => {
    await radio(row(page, "Parking"), "Poor").tap();
    await next(page);
    await expect(page.getByRole("alert")).toContainText("5 rows still need an answer");
    await expectSoundLayout(page, "a matrix with rows left");
    for (const cell of (await radio(page, "Good").all()).slice(0, 6)) await cell.tap();
  });

  await onPage("opposites, and several answers a row", async () => {
    await radio(row(page, "Everyday – Luxurious"), "6").tap();
    await expectOneRow(row(page, "Everyday – Luxurious"), NARROW_PHONE);
    for (const time of ["Never", "Morning", "Evening"]) await checkbox(page, time).first().tap();
  });

  await onPage("a shelf, where a yes leads through the row's fields", async () => {
    await radio(row(page, "Morvena: Listed"), "Yes").tap();
    await expect(field(page, "Morvena: Price (€)")).toBeFocused();
    await page.keyboard.type("1,99\n3\n");
    await button(page, "Morvena: Place: Choose").tap();
    await radio(page, "At eye level").tap();
    await radio(row(page, "Altabruma: Listed"), "No").tap();
  });

  await reviewFromClosing(page);
  await expect(app.question("DRINKS")).toContainText("Don't know");
  await expectSoundLayout(page, "the review");
  await page.emulateMedia({ colorScheme: "dark" });
  await expectSoundOnPhoneAndTablet(page, "the review in the dark");

  const [interview] = await send({ app, agency }, project, { depth: 3 });
  expect(valuesOf(interview)).toEqual({
    DRINKS: null,
    BRAND: "3",
    STORE: "131",
    STARS: 4,
    FACES: 2,
    AGREE: -2,
    NPS: 10,
    SPENT: 4.99,
    DAY: expect.stringMatching(/^\d{4}-\d\d-\d\d$/),
    POSTCODE: "1012 AB",
    WISH: null,
    RATINGS: { 1: "3", 2: "3", 3: "3", 4: "3", 5: "3", 6: "3" },
    OPPOSITES: { 2: "6" },
    OCCASIONS: { 1: ["1", "2"] },
    SHELF: { 1: { listed: true, price: 1.99, facings: 3, place: "2" }, 2: { listed: false } },
  });
});

test("dialogs and the closing screen wear a near-black design, whose corrupt font gives way @layout", async ({
  page,
  app,
  agency,
}, { outputDir }) => {
  mkdirSync(outputDir, { recursive: true });
  writeFileSync(`${outputDir}/corrupt.ttf`, "\0\x01\0\0 begins as a font does, and is none");
  const theme = { primaryColor: "#1A1A22", backgroundColor: "#0A0A0C", fontUrl: "corrupt.ttf" };
  const checks = [{ rule: "Q1 = 2", message: "Is that right?", warn: true }];
  const parts = { theme, languages: ["en", "de"], pages: [pageOf(yesOrNo("Q1", { checks }))] };
  await page.setViewportSize(SMALL_PHONE);
  await begin({ app, agency }, await agency.publish(parts, outputDir));

  await expect(heading(page, "Question Q1")).toHaveCSS("font-family", /sans-serif/);
  await radio(page, "Yes").tap();
  await page.setViewportSize(PHONE_ON_ITS_SIDE);
  await expectSoundLayout(page, "a page on a phone on its side");
  await expect(radio(page, "Yes")).toBeChecked();
  await expect(radio(page, "No")).toBeInViewport({ ratio: 1 });

  const dialogs = [
    ["Language", () => button(page, "Language").tap(), "Close"],
    ["Pause this interview?", () => button(page, "Pause").tap(), "Stay"],
    ["Interviewer's note", () => chooseFromOptions(page, "Interviewer's note"), "Done"],
    ["Break off this interview?", () => chooseFromOptions(page, "Break off"), "Stay"],
    ["Please check", () => next(page), "Go on anyway"],
  ];
  for (const [title, open, close] of dialogs) {
    await open();
    await expect(heading(page, title)).toHaveCSS("color", /^rgb\(2\d\d, 2\d\d, 2\d\d\)$/);
    await expectSoundOnPhoneAndTablet(page, title);
    await app.closeSheet(close);
  }

  await expect(heading(page, "Thank you")).toBeVisible();
  await expectSoundOnPhoneAndTablet(page, "the closing screen");
  await page.setViewportSize(PHONE_ON_ITS_SIDE);
  await expect(button(page, "Next interview")).toBeInViewport({ ratio: 1 });
});
