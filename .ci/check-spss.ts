// Writes both SPSS exports, and checks what GNU PSPP and ReadStat make of them.
import { parse } from "csv-parse/sync";
import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { mkdtempSync, rmSync } from "node:fs";
import path from "node:path";

import { madeUpInterview, randomInterview } from "@/dev/made-up-interviews";
import { writeDataSet } from "@/host/export/data-set";
import { createLayout } from "@/host/export/layout";
import { withListedOrders } from "@/host/fieldwork/listed-orders";
import { readProject } from "@/host/questionnaire/check-file";
import { requireValid } from "@/host/questionnaire/require-valid";
import { sampleFile, sampleNames } from "@/host/samples-folder";
import type { Project } from "@/lib/engine";
import type { InterviewDocument } from "@/lib/protocol/interview-document";

import { pspp, readRows, RUN, scratch } from "./pspp";

const AWKWARD_TEXTS = ['=SUM(A1), "quoted"', "'tis مرحبا 😀", "two\nlines", "fine;=1+1;'x"];
/** Past 255 bytes a string is stored in segments, and these end in the middle of a letter. */
const LONG_TEXTS = ["ü".repeat(128), `a${"😀".repeat(700)}z`, "x".repeat(504)];

const DRINKS = requireValid({
  ...{
    id: "drinks",
    licensee: 1,
    company: "acme",
    title: "Drinks",
    fieldStart: "2027-01-01",
    fieldEnd: "2027-12-31",
  },
  pages: [
    {
      id: "p1",
      questions: [
        {
          id: "Q1",
          type: "single",
          text: 'Which "cola" do you prefer?',
          dontKnow: true,
          options: [
            { code: 1, label: "Müller's" },
            { code: 2, label: "كولا" },
          ],
        },
        {
          id: "Q2",
          type: "multi",
          text: "Where?",
          options: [
            { code: "home", label: "At home" },
            { code: "out", label: "Out" },
          ],
        },
        { id: "Q3", type: "numeric", text: "Balance", params: { min: -100 } },
        { id: "Q4", type: "open", text: "Why? ".repeat(80) },
        { id: "LONG", type: "open", text: "Anything else?" },
        ...[
          { id: "REGION", codes: ["01", "north"] },
          { id: "CHAIN", codes: ["north_eastern", "south"] },
        ].map(({ id, codes }) => ({
          id,
          type: "single",
          text: id,
          options: codes.map((code) => ({ code, label: `Label of ${code}` })),
        })),
        { id: "LIKE", type: "scale", text: "Liking", params: { min: 1, max: 5 } },
        { id: "by", type: "date", text: "By when?" },
      ],
    },
  ],
});

const DRINKS_INTERVIEWS = [
  madeUpInterview({
    id: "a",
    answers: { Q1: "1", Q2: ["home"], Q3: -99, Q4: AWKWARD_TEXTS[0], by: "2027-03-28" },
  }),
  madeUpInterview({ id: "b", answers: { Q1: "1", Q2: ["out"], Q3: 0, Q4: AWKWARD_TEXTS[1] } }),
  madeUpInterview({ id: "c", answers: { Q1: "2", Q2: null, Q3: 2.5, Q4: AWKWARD_TEXTS[2] } }),
  madeUpInterview({ id: "d", answers: [{ questionId: "Q1", value: null, missing: "dont_know" }] }),
];

const TEXT_INTERVIEWS = [...AWKWARD_TEXTS, ...LONG_TEXTS].map((LONG, at) =>
  madeUpInterview({ id: `t${at}`, answers: { LONG } }),
);

/** Half and half, among four kinds of missing answer. */
const CODE_INTERVIEWS = [
  { REGION: "01", CHAIN: "north_eastern" },
  { REGION: "north", CHAIN: "south" },
  { REGION: null, CHAIN: null, Q1: null },
  {},
  ...(["dont_know", "refused"] as const).map((missing) =>
    ["REGION", "CHAIN", "Q1"].map((questionId) => ({ questionId, value: null, missing })),
  ),
].map((answers, at) => madeUpInterview({ id: `c${at}`, answers }));

type Format = "spss" | "sav";

/** The file that loads each table, with that of the interviews first. */
async function exportAs(
  format: Format,
  project: Project,
  interviews: readonly InterviewDocument[],
) {
  const folder = mkdtempSync(path.join(scratch, "export-"));
  const layout = createLayout([{ contentHash: "hash", project }]);
  await writeDataSet({ layout, format, folder }, async (writer) => {
    for (const interview of interviews) {
      const answers = interview.answers.map((answer) => withListedOrders(answer, project));
      assert.deepEqual(await writer.add({ ...interview, answers, interviewer: "anna" }, null), []);
    }
  });
  const extension = format === "sav" ? "sav" : "sps";
  return layout.tables.map(({ name }) => path.join(folder, `${name}.${extension}`));
}

const trimmed = (rows: string[][]) => rows.map((row) => row.map((cell) => cell.trim()));

function psppCases(file: string): string[][] {
  const target = path.join(scratch, "cases.csv");
  pspp(file, `SAVE TRANSLATE /OUTFILE="${target}" /TYPE=CSV /REPLACE /FIELDNAMES.`);
  return trimmed(readRows("cases.csv"));
}

const readStatCases = (file: string): string[][] =>
  trimmed(parse(execFileSync("readstat", [file, "-"], { ...RUN, stdio: "pipe", maxBuffer: 1e8 })));

const column = ([names = [], ...cases]: string[][], name: string) =>
  cases.map((row) => row[names.indexOf(name)]);

const frequencies = (file: string, name: string) =>
  pspp(file, `FREQUENCIES ${name} /STATISTICS=NONE.`)
    .map((row) => row.slice(0, 3).join("|"))
    .filter((row) => row !== "" && !/^(Total|\|\|Frequency)/.test(row));

async function checkLabelsAndFrequencies(format: Format) {
  const [file = ""] = await exportAs(format, DRINKS, DRINKS_INTERVIEWS);
  assert.deepEqual(frequencies(file, "Q1"), [
    'Table: Which "cola" do you prefer?',
    "Valid|Müller's|2",
    "|كولا|1",
    "Missing|Don't know|1",
  ]);
  assert.deepEqual(frequencies(file, "Q2_home"), [
    "Table: Where? – At home",
    "Valid|Not chosen|1",
    "|Chosen|1",
    "Missing|Not asked|1",
    "|Asked, but left empty|1",
  ]);
  assert.deepEqual(frequencies(file, "Q3"), [
    "Table: Balance",
    "Valid|-99.0|1",
    "|.0|1",
    "|2.5|1",
    "Missing|Not asked|1",
  ]);
  assert.deepEqual(frequencies(file, "by__2"), [
    "Table: By when?",
    "Valid|2027/03/28|1",
    "Missing|Not asked|3",
  ]);
  assert.equal(frequencies(file, "started_at")[1], "Valid|28-MAR-2027 12:00:00|4");

  const dictionary = pspp(file, "DISPLAY DICTIONARY.");
  const levelOf = (name: string) => dictionary.find((row) => row[0] === name)?.[3];
  assert.deepEqual(["Q2_home", "LIKE", "Q3"].map(levelOf), ["Nominal", "Ordinal", "Scale"]);
  assert.deepEqual(pspp(file, "MRSETS /DISPLAY NAME=ALL.").slice(2), [
    ["$Q2", "Where?", "Dichotomies", "1", "Q2_home\nQ2_out"],
  ]);
}

async function checkTextCodes(format: Format) {
  const [file = ""] = await exportAs(format, DRINKS, CODE_INTERVIEWS);
  const cases = psppCases(file);
  for (const name of ["REGION", "CHAIN"]) {
    const valid = /^Table: \w+\nValid\|Label of \w+\|1\n\|Label of \w+\|1\nMissing\|/;
    assert.match(frequencies(file, name).join("\n"), valid);
    assert.deepEqual(column(cases, `${name}__why`), ["", "", "-96", "-99", "-98", "-97"]);
  }
  assert.doesNotMatch(frequencies(file, "Q1").join("\n"), /Valid/);
  if (format === "sav") assertReadersAgree(file);
}

async function checkTexts(format: Format) {
  const [file = ""] = await exportAs(format, DRINKS, TEXT_INTERVIEWS);
  const texts = [...AWKWARD_TEXTS, ...LONG_TEXTS];
  const expected = format === "sav" ? texts : texts.map((text) => text.replace("\n", " "));
  assert.deepEqual(column(psppCases(file), "LONG"), expected);
  if (format === "sav") assert.deepEqual(column(readStatCases(file), "LONG"), texts);
}

/** ReadStat prints six decimals, and a date as seconds. PSPP prints a missing date as nothing. */
function assertReadersAgree(file: string): string[][] {
  const [byPspp, byReadStat] = [psppCases(file), readStatCases(file)];
  assert.equal(byReadStat.length, byPspp.length);
  byPspp.forEach((row, at) =>
    row.forEach((cell, index) => {
      const other = byReadStat[at]?.[index];
      const isDate = /^\d\d\/\d\d\/\d{4}/.test(cell) || (cell === "" && Number(other) <= -90);
      const agree = cell === other || isDate || Math.abs(Number(cell) - Number(other)) < 1e-6;
      assert(agree, `${file}, ${byPspp[0]?.[index]}: PSPP reads ${cell} and ReadStat ${other}`);
    }),
  );
  return byPspp;
}

async function checkSample(name: string) {
  const { project } = await readProject(sampleFile(name));
  const interviews = Array.from({ length: 30 }, (_, seed) => randomInterview(project, seed));
  const syntaxFiles = await exportAs("spss", project, interviews);
  const tables = (await exportAs("sav", project, interviews)).map(assertReadersAgree);

  assert.deepEqual(tables, syntaxFiles.map(psppCases));
  assert.deepEqual(
    column(tables[0] ?? [], "interview_id"),
    interviews.map(({ id }) => id),
  );
}

async function main() {
  for (const format of ["spss", "sav"] as const) {
    await checkLabelsAndFrequencies(format);
    await checkTextCodes(format);
    await checkTexts(format);
  }
  for (const name of sampleNames()) await checkSample(name);
  console.log("PSPP and ReadStat read the same cases from every export, with the right labels.");
}

void main().finally(() => rmSync(scratch, { recursive: true }));
