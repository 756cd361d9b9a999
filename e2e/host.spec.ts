import { parse } from "csv-parse/sync";
import { readFileSync } from "node:fs";
import path from "node:path";

import { checkbox, field, heading, next, radio, row } from "./runner/respondent";
import { SAMPLES } from "./support/agency";
import { exportOf } from "./support/export";
import { expect, test } from "./support/fixtures";
import { capturedFiles } from "./support/media";
import { respondent } from "./touch/respondent";

test.use({ permissions: ["camera", "microphone"] });

const about = (value) => expect.closeTo(value, 1);
const PRODUCTS = parse(readFileSync(path.join(SAMPLES, "store-check/products.csv")), {
  columns: () => ["code", "label", "brand"],
});
const CONCEPTS = {
  "Morvena Cold Brew": "cold_brew",
  "Morvena Garden Capsules": "capsules",
  "The Morvena Tin for Life": "refill",
};

/** Each of these two answers an interview, and returns the cells that its export must hold. */
async function checkAStore(page, app, { lists }) {
  const [listed, ...unlisted] = PRODUCTS;
  await radio(row(page, `${listed.label}: Listed`), "Yes").tap();
  await field(page, `${listed.label}: Price (€)`).fill("17,90");
  await expect(page.getByText("Last wave it cost 1.89 € here.").first()).toBeInViewport();
  await field(page, `${listed.label}: Price (€)`).fill("1,79");
  await field(page, `${listed.label}: Facings`).fill("0");
  for (const [at, { label }] of unlisted.entries()) {
    if (at === 19) await app.button("More rows").tap();
    await radio(page.getByLabel(`${label}: Listed`), "No").dispatchEvent("click");
  }
  await next(page);
  await field(page, "Or type the number").fill("4 006381 333931");
  await next(page);

  const [chooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    app.button("Take photo").tap(),
  ]);
  await chooser.setFiles(path.join(SAMPLES, "store-check/media/shelf.jpg"));
  await expect(app.button("Remove: Photo 1")).toBeEnabled();
  await next(page);
  await radio(app.question("AS_PLANNED"), "No").tap();
  await next(page);

  await radio(page, "Wrong product").tap();
  await respondent(page, "DIFFERENCES").tapSpot(0.3, 0.6);
  await next(page);

  await app.button("Keep this order").tap();
  const handles = await page
    .getByTestId(/^handle-/)
    .evaluateAll((all) => all.map(({ dataset }) => dataset.testid));
  await next(page);

  const ratings = ["Full", "Some gaps", "Nearly empty", "Not sold here", "Full"];
  for (const [index, { label }] of lists.brands.entries()) {
    await expect(page.getByTestId("top-card")).toHaveText(label);
    await app.button(ratings[index]).tap();
  }
  await expect(page.getByText("All cards rated").first()).toBeVisible();
  await next(page);
  await checkbox(page, "Pulpino").tap();
  await next(page);

  const map = respondent(page, "PLACES");
  await map.carryToSpot(map.button("Pulpino"), 0.7, 0.4);
  await expect(map.status).toHaveText("All placed");
  await next(page);

  const tidy = respondent(page, "TIDY");
  await tidy.slide(tidy.question.getByRole("slider"), 0.5, 0.8);
  await app.button("Record").tap();
  await expect(page.getByRole("timer")).not.toHaveText("0:00");
  await app.button("Stop recording").tap();
  await next(page);

  return {
    ...{ assignment_id: 102, assignment_chain: "Basketry", assignment_region: "north" },
    ...{
      assignment_floor_m2: expect.any(Number),
      start_no_location: "denied",
      end_no_location: "denied",
    },
    ...{ SHELF_count: 40, NEWCOMER: 4006381333931 },
    PHOTOS_1: expect.stringMatching(/^media\/102_.+_PHOTOS_1\.jpg$/),
    ...{
      AS_PLANNED: 2,
      DIFFERENCES_marks: 1,
      DIFFERENCES_1_marks: 0,
      DIFFERENCES_2_marks: 1,
      DIFFERENCES_3_marks: 0,
    },
    ...Object.fromEntries(
      handles.map((id, index) => [id.replace("handle-", "STANDOUT_"), index + 1]),
    ),
    ...{ CONDITION_1: 1, CONDITION_2: 2, CONDITION_3: 3, CONDITION_4: 4, CONDITION_5: 1 },
    ...chosen("DISPLAYS", [1, 2, 3, 4, 5, 99], [3]),
    ...{ PLACES_3_x: about(0.7), PLACES_3_y: about(0.4), TIDY: 8 },
    REMARKS: expect.stringMatching(/^media\/.+_REMARKS_1\.webm$/),
    ...{ REMARKS_durationMs: expect.any(Number), REMARKS_parts: 1 },
  };
}

async function askAboutCoffee(page, app) {
  await radio(page, "Yes").tap();
  await next(page);
  await field(page, /^How old are you/).fill("41");
  await radio(page, "Man").tap();
  await radio(page, "Every day").tap();
  await next(page);

  for (const brand of ["Morvena", "Kaffino", "Another brand"]) await checkbox(page, brand).tap();
  await app.question("KNOWN").getByRole("textbox").fill("قهوة ☕");
  await next(page);
  await checkbox(app.question("USED"), "Kaffino").tap();
  await next(page);

  await radio(row(page, "tastes good"), "Fully").tap();
  await radio(row(page, "is worth its price"), "Mostly").tap();
  await radio(row(page, "treats growers fairly"), "A little").tap();
  await radio(row(page, "is a brand for people like me"), "Not at all").tap();
  await app
    .question("RECOMMEND")
    .getByText(/^Don.t know$/)
    .tap();
  await next(page);

  const concept = await heading(page, /Morvena/).innerText();
  await next(page);
  await radio(page, "Probably not").tap();
  await field(page, "What puts you off?").fill('=2+2, "too dear"\nfor me');
  await next(page);

  return {
    ...{ CONSENT: 1, AGE: 41, GENDER: 2, DRINKS: 1, KNOWN_98_text: "قهوة ☕" },
    ...chosen("KNOWN", [1, 2, 3, 4, 5, 6, 98, 99], [1, 3, 98]),
    ...chosen("USED", [1, 3, 98, 99], [3]),
    ...{ IMAGE_3_1: 4, IMAGE_3_2: 3, IMAGE_3_3: 2, IMAGE_3_4: 1, RECOMMEND_3: "[dont_know]" },
    ...{
      INTENT: 3,
      WHY_NOT: `'=2+2, "too dear"\nfor me`,
      CONCEPT: CONCEPTS[concept],
      AGE_GROUP: 2,
    },
  };
}

function chosen(id, offered, taken) {
  return Object.fromEntries(offered.map((code) => [`${id}_${code}`, Number(taken.includes(code))]));
}

/** The one row of an export. `answers` has every cell after the header that is not empty. */
async function exportRow(project, folder) {
  const rows = (await exportOf(project, folder)).table("interviews");
  expect(rows).toHaveLength(1);

  const cells = Object.entries(rows[0]);
  const answerCells = cells.slice(cells.findIndex(([name]) => name === "app_version") + 1);
  return {
    header: rows[0],
    answers: Object.fromEntries(answerCells.filter(([, cell]) => cell !== "")),
  };
}

test("every value entered for the store check and the brand tracker comes out of the export @host", async ({
  page,
  app,
  agency,
}, { outputDir }) => {
  const [store, tracker] = await Promise.all(
    ["store-check", "brand-tracker"].map((name) => agency.publishSample(name)),
  );
  const login = await agency.hire("anna");
  await agency.assignSample("store-check", store, login);
  await app.signIn(login);
  await app.updateProjects();

  async function interview(project, answer) {
    await app.projectCard(project).tap();
    await app.startInterview(project, "Basketry, Bridge Street");
    const expected = await answer(page, app, project);
    await app.button("Back to project").tap();
    await app.button("Go back").tap();
    return expected;
  }
  const storeAnswers = await interview(store, checkAStore);
  const trackerAnswers = await interview(tracker, askAboutCoffee);
  await app.menu("Send data");
  await expect(page.getByText("0 unsent")).toHaveCount(2);

  const [storeRow, trackerRow] = await Promise.all(
    [store, tracker].map((project) => exportRow(project, path.join(outputDir, project.id))),
  );

  expect(storeRow.answers).toEqual(storeAnswers);
  expect(storeRow.header).toMatchObject({
    interviewer: "anna",
    outcome: "complete",
    quota_cells: "north",
  });
  expect(trackerRow.answers).toEqual(trackerAnswers);
  expect(trackerRow.header).toMatchObject({
    interview_language: "en",
    quota_cells: "men_35_54",
    project_version: 1,
  });

  const onDevice = Object.values(await capturedFiles(page));
  for (const name of [storeRow.answers.PHOTOS_1, storeRow.answers.REMARKS]) {
    const exported = readFileSync(path.join(outputDir, store.id, name));
    expect(onDevice.some((bytes) => bytes.equals(exported))).toBe(true);
  }
});
