import { unzipSync, zipSync } from "fflate";
import { readFileSync, writeFileSync } from "node:fs";
import path from "node:path";

import { fileWith, run } from "@/host/__tests__/support";
import { checkFile } from "@/host/questionnaire/check-file";
import { readTable } from "@/host/sheets/read-table";
import { writeWorkbook } from "@/host/sheets/write-workbook";
import { writeForm } from "@/host/xlsform/__tests__/forms";
import { createPhrases } from "@/lib/engine";

const SURVEY = `\ufeff{
  // Agreed with the client in March.
  "id": "tea", "licensee": 1, "company": "acme", "title": "Tea",
  "fieldStart": "2027-01-01", "fieldEnd": "2027-12-31",
  "lists": { "teas": [{ "code": 1, "label": "Green",   "attributes": { "shelf": "top" } }, { "code": 2, "label": "100" }] },
  "pages": [{ "id": "first", "questions": [
    { "id": "CUPS", "type": "numeric", "text": "How many?" /* a day */, "params": { "unit": "cups" } },
    { "id": "KIND", "type": "single", "optionsFrom": "teas",
      "text": { "en": "What is in your {{CUPS}} {{if(CUPS = 1, 'cup', 'cups')}}?" } },
  ] }]
}`.replaceAll("\n", "\r\n");
const KIND_IN_GERMAN = "Was ist in {{ CUPS }} {{if(CUPS=1, 'Tasse', 'Tassen')}}?";

/** Writes the sheet, and gives its rows with a way to send them back. */
async function sheetOf(file, ...languages) {
  const sheet = path.join(path.dirname(file), "texts.xlsx");
  await run(["translate", file, "--out", sheet, "--language", ...languages]);
  const table = await readTable(sheet, { required: ["place"] });
  const rows = table.rows.map((row) =>
    Object.fromEntries(table.columns.map((name) => [name, table.text(row, name)])),
  );
  async function sendBack(translated) {
    const filled = rows.map((row) =>
      Object.values({ ...row, ...translated[row.place] }).map((cell) => cell || null),
    );
    const columns = table.columns.map((name) => ({ name, width: 20 }));
    await writeWorkbook(sheet, [{ name: "Texts", columns, rows: filled.reverse() }]);
    return run(["translate", file, "--from", sheet]);
  }
  return { rows, sendBack };
}

test("a translation is merged, and comments, spacing and line ends stay", async () => {
  const file = fileWith(SURVEY);
  const { rows, sendBack } = await sheetOf(file, "German");
  const translated = {
    "list teas, item 1, label": { de: "Grün" },
    "question CUPS, text": { de: '=Wie "viele"?' },
    "question KIND, text": { de: KIND_IN_GERMAN },
  };
  const { out } = await sendBack(translated);

  expect(rows.map(({ en }) => en)).toEqual([
    "Green",
    "How many?",
    "cups",
    expect.stringContaining("What is"),
  ]);
  expect(readFileSync(file, "utf8")).toBe(
    SURVEY.replace("{\r\n", '{\r\n  "languages": ["en", "de"],\r\n')
      .replace('"Green"', '{ "en": "Green", "de": "Grün" }')
      .replace('"How many?"', '{ "en": "How many?", "de": "=Wie \\"viele\\"?" }')
      .replace(`}}?" }`, `}}?", "de": "${KIND_IN_GERMAN}" }`),
  );
  expect(out).toContain('Still missing in "de": 1 text\n  question CUPS, unit');
  expect((await sendBack(translated)).out).toContain("Merged 0 translations");
});

test.each([
  ["Was ist in {{TASSEN}} {{if(CUPS = 1, 'a', 'b')}}?", "lacks {{CUPS}}, and has {{TASSEN}}"],
  ["{{CUPS}} {{if(CUPS = 2, 'a', 'b')}}", "has {{if(CUPS = 2, 'a', 'b')}}"],
])("a changed placeholder refuses the whole sheet: %s", async (de, fault) => {
  const file = fileWith(SURVEY);
  const { sendBack } = await sheetOf(file, "de");
  const { error } = await sendBack({
    "question CUPS, text": { de: "Wie viele?" },
    "question KIND, text": { de },
  });

  expect(error).toContain("row 2, column C (de)");
  expect(error).toContain(fault);
  expect(readFileSync(file, "utf8")).toBe(SURVEY);
});

test("the translation of a text that has since changed is reported and left out", async () => {
  const file = fileWith(SURVEY);
  const { sendBack } = await sheetOf(file, "de");
  writeFileSync(file, SURVEY.replace("How many?", "How few?"));
  const { out } = await sendBack({
    "question CUPS, text": { de: "Wie viele?" },
    "question CUPS, unit": { de: "Tassen" },
  });

  expect(out).toContain(
    'question CUPS, text has changed since it was translated, and now reads "How few?"',
  );
  expect(readFileSync(file, "utf8")).toMatch(/"text": "How few\?".*Tassen/);
});

describe.each([
  ["JSON", async () => fileWith(SURVEY), "question CUPS, text"],
  [
    "an XLSForm",
    () => writeForm({ survey: "Draft\ntype | name | label\ninteger | CUPS | How many?" }),
    "survey, CUPS, label",
  ],
])("in %s", (_, write, place) => {
  test("a language that the app lacks brings the app's phrases, with its own plural forms", async () => {
    const file = await write();
    const { rows, sendBack } = await sheetOf(file, "pl");
    await sendBack({
      [place]: { pl: "Ile?" },
      "phrase next": { pl: "Następna" },
      "phrase rosterTooFewFew": { pl: "Potrzebne są {count} wpisy" },
    });
    await sendBack({ "phrase next": { pl: "Dalej" }, "phrase back": { pl: "Wstecz" } });
    const { project } = (await checkFile(file)).valid;
    const phrases = createPhrases(project, "pl");

    expect(rows.find((row) => row.place === "phrase rosterTooFewFew").note).toContain(
      "pl: 2, 3, 4",
    );
    expect(project.pages[0].questions[0].text).toEqual({ en: "How many?", pl: "Ile?" });
    expect([phrases("next"), phrases("back"), phrases("rosterTooFew", { count: 22 })]).toEqual([
      "Dalej",
      "Wstecz",
      "Potrzebne są 22 wpisy",
    ]);
    expect(
      (await sendBack({ "phrase rosterTooFew": { pl: "Potrzeba {liczba}" } })).error,
    ).toContain("lacks {count}");
  });
});

test("the translator gets no phrase of an unused type, no name of a question and no hidden label", async () => {
  const file = await writeForm({
    survey: `
      type         | name   | label | loop.label | default
      begin_repeat | person |       | first
      text         | first  | Name
      end_repeat
      audio        | story  | Story
      hidden       | wave   | Wave  |            | 2
      select_one n | price  | Price`,
    choices: "list_name | name | label\nn | 1 | €1.49",
  });
  const { rows, sendBack } = await sheetOf(file, "sw");
  const places = rows.map(({ place }) => place);
  const own = places.filter((place) => !place.startsWith("phrase"));
  await sendBack(Object.fromEntries(own.map((place) => [place, { sw: "Swali" }])));

  expect(own).toEqual(["first", "story", "price"].map((name) => `survey, ${name}, label`));
  expect(places).toContain("phrase retakeNew");
  expect(places).not.toContain("phrase pointsLeft");
  expect((await checkFile(file)).lines).toEqual([]);
});

test("a workbook with a chart is kept as it was beside the translated one", async () => {
  const file = await writeForm({ survey: "type | name | label\ninteger | CUPS | How many?" });
  const parts = { ...unzipSync(readFileSync(file)), "xl/charts/chart1.xml": new Uint8Array(1) };
  const original = Buffer.from(zipSync(parts));
  writeFileSync(file, original);
  const { sendBack } = await sheetOf(file, "de");

  const { out } = await sendBack({ "survey, CUPS, label": { de: "Wie viele?" } });
  expect(readFileSync(/is now (.*)\./.exec(out)[1])).toEqual(original);
  expect((await checkFile(file)).valid.project.pages[0].questions[0].text.de).toBe("Wie viele?");
});
