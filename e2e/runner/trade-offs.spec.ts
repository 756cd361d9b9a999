import clinic from "@/samples/car-clinic/questionnaire.json";

import { SAMPLES, valuesOf } from "../support/agency";
import { expectFits } from "../support/fit";
import { expect, test } from "../support/fixtures";
import { expectSoundLayout } from "../support/layout";
import { killAndResume } from "../support/media";
import { doubleTap } from "../support/touch";
import { begin, button, labelsOf, next, radio, reviewFromClosing, send } from "./respondent";

async function expectWholeInView(page, name) {
  await expectFits(page, name);
  await expectSoundLayout(page, name);
}

test("the car clinic's trade-offs go set by set, and store what was shown @functions", async ({
  page,
  app,
  agency,
}) => {
  const pages = clinic.pages
    .filter(({ id }) => id === "features" || id === "offers")
    .map(({ id, questions: [asked] }) => ({
      id,
      questions: [{ ...asked, params: { ...asked.params, sets: 3 } }],
    }));
  const published = await agency.publish({ theme: clinic.theme, pages }, `${SAMPLES}/car-clinic`);
  const project = await begin({ app, agency }, published);
  const [most, least] = [radio(page, /^Most: /), radio(page, /^Least: /)];
  const showsSet = (number) => expect(page.getByText(`Set ${number} of 3`)).toBeVisible();

  await showsSet(1);
  const firstSet = await labelsOf(most);
  await most.nth(0).tap();
  await doubleTap(least.nth(3));
  await showsSet(2);
  await expect(page.getByRole("radio", { checked: true })).toHaveCount(0);
  await expectWholeInView(page, "best_worst");

  await killAndResume(page, app, project);
  await showsSet(2);
  await button(page, "Previous set").tap();
  await expect(least.nth(3)).toBeChecked();
  await most.nth(1).tap();
  await next(page);
  await expect(page.getByText("2 sets left").first()).toBeVisible();
  await button(page, "Following set").tap();
  for (const number of [2, 3]) {
    await showsSet(number);
    await most.nth(2).tap();
    await least.nth(0).tap();
  }
  await expect(page.getByText("That was the last set")).toBeVisible();
  await next(page);

  const card = (number) => radio(page, new RegExp(`^Card ${number},`));
  const secondCard = await card(2).getAttribute("aria-label");
  await expectWholeInView(page, "conjoint");
  await doubleTap(card(2));
  await showsSet(2);
  await radio(page, "None of these").tap();
  await showsSet(3);
  await card(3).tap();
  await next(page);
  await reviewFromClosing(page);
  await expect(page.getByText("Set 3 of 3")).toHaveCount(2);

  const { FEATURES, OFFERS } = valuesOf((await send({ app, agency }, project, { depth: 3 }))[0]);
  const labelOf = (items, wanted) => items.find(({ code }) => code === wanted).label;
  const [features, offers] = pages.map(({ questions }) => questions[0]);
  const [{ shown, best, worst }] = FEATURES;
  expect(shown.map((code) => `Most: ${labelOf(features.options, code)}`)).toEqual(firstSet);
  expect([best, worst]).toEqual([shown[1], shown[3]]);
  expect(OFFERS.map(({ chosen }) => chosen)).toEqual([2, 0, 3]);
  for (const { code, label, levels } of offers.params.attributes)
    expect(secondCard).toContain(`${label}: ${labelOf(levels, OFFERS[0].cards[1][code])}`);
});
