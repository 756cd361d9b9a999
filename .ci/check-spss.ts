// Writes an SPSS export, loads it in GNU PSPP, and checks what PSPP makes of it.
import { parse } from "csv-parse/sync";
import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { madeUpInterview, randomInterview } from "@/dev/made-up-interviews";
import { writeDataSet } from "@/host/export/data-set";
import { createLayout } from "@/host/export/layout";
import { readJsonFile } from "@/host/questionnaire/read-json-file";
import { requireValid } from "@/host/questionnaire/require-valid";
import type { Project } from "@/lib/engine";
import type { InterviewDocument } from "@/lib/protocol/interview-document";

const SAMPLES = path.join(__dirname, "..", "samples");
const AWKWARD_TEXTS = ['=SUM(A1), "quoted"', "'tis مرحبا 😀", "two\nlines"];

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

const scratch = mkdtempSync(path.join(tmpdir(), "fieldlark-spss-"));

async function exportSpss(
  project: Project,
  interviews: readonly InterviewDocument[],
): Promise<string[]> {
  const folder = path.join(scratch, project.id);
  const layout = createLayout([{ contentHash: "hash", project }]);
  const written = await writeDataSet({ layout, format: "spss", folder }, async (writer) => {
    for (const interview of interviews)
      assert.deepEqual(await writer.add({ ...interview, interviewer: "anna" }, null), []);
  });
  return written.filter((name) => name.endsWith(".sps")).map((name) => path.join(folder, name));
}

/** The rows of all the tables that PSPP prints. Any warning fails the check. */
function pspp(syntaxFile: string, commands: string): string[][] {
  writeFileSync(
    path.join(scratch, "run.sps"),
    `INSERT FILE="${syntaxFile}" CD=YES.\n${commands}\n`,
  );
  const options = {
    cwd: scratch,
    encoding: "utf8",
    env: { ...process.env, LC_ALL: "C.UTF-8" },
  } as const;
  assert.equal(execFileSync("pspp", ["-o", "out.csv", "run.sps"], options), "");
  return parse(readFileSync(path.join(scratch, "out.csv")), {
    relax_column_count: true,
    relax_quotes: true,
  });
}

async function checkLabelsAndFrequencies() {
  const syntax = (await exportSpss(DRINKS, DRINKS_INTERVIEWS)).find((file) =>
    file.endsWith("interviews.sps"),
  );
  assert(syntax);
  const frequencies = (name: string) =>
    pspp(syntax, `FREQUENCIES ${name} /STATISTICS=NONE.`)
      .map((row) => row.slice(0, 3).join("|"))
      .filter((row) => row !== "" && !/^(Total|\|\|Frequency)/.test(row));

  assert.deepEqual(frequencies("Q1"), [
    'Table: Which "cola" do you prefer?',
    "Valid|Müller's|2",
    "|كولا|1",
    "Missing|Don't know|1",
  ]);
  assert.deepEqual(frequencies("Q2_home"), [
    "Table: Where? – At home",
    "Valid|Not chosen|1",
    "|Chosen|1",
    "Missing|Not asked|1",
    "|Asked, but left empty|1",
  ]);
  assert.deepEqual(frequencies("Q3"), [
    "Table: Balance",
    "Valid|-99.0|1",
    "|.0|1",
    "|2.5|1",
    "Missing|Not asked|1",
  ]);
  assert.deepEqual(frequencies("by__2"), [
    "Table: By when?",
    "Valid|2027/03/28|1",
    "Missing|Not asked|3",
  ]);
  assert.deepEqual(
    pspp(syntax, "LIST Q4 /CASES=TO 3.").slice(2).flat(),
    AWKWARD_TEXTS.map((text) => text.replace("\n", " ")),
  );
}

async function checkSampleLoads(name: string) {
  const project = requireValid(await readJsonFile(path.join(SAMPLES, name, "questionnaire.json")));
  const interviews = Array.from({ length: 30 }, (_, seed) => randomInterview(project, seed));
  for (const syntax of await exportSpss(project, interviews)) {
    const written = parse(readFileSync(syntax.replace(/sps$/, "spss.csv")), { bom: true, from: 2 });
    const loaded = pspp(syntax, "LIST interview_id.").slice(2).flat();
    assert.deepEqual(
      loaded,
      written.map(([id]) => id),
    );
  }
}

async function main() {
  await checkLabelsAndFrequencies();
  for (const sample of readdirSync(SAMPLES, { withFileTypes: true })) {
    if (sample.isDirectory()) await checkSampleLoads(sample.name);
  }
  console.log("PSPP loads the export of every sample, and shows the right labels and frequencies.");
}

void main().finally(() => rmSync(scratch, { recursive: true }));
