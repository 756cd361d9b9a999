import { readProject } from "@/host/questionnaire/check-file";
import { sampleFile, sampleNames } from "@/host/samples-folder";

import { checkProject, simulateInterview } from "..";
import { openCorrections } from "../correction/correct-answer";
import { playThrough } from "../replay/play-through";
import { keyOf } from "../round-path";

const TODAY = "2027-03-28";
const options = (...labels) => labels.map((label, at) => ({ code: at + 1, label }));
const page = (id, type, parts = {}, pageParts = {}) => ({
  id: `page-${id}`,
  questions: [{ id, type, text: id, ...parts }],
  ...pageParts,
});
const DRINKS = [
  ...options("Cola", "Tea"),
  { code: 98, label: "Other", other: true },
  { code: 99, label: "None", exclusive: true },
];
const { project, problems } = checkProject({
  id: "drinks",
  licensee: 1,
  company: "acme",
  title: "Drinks",
  fieldStart: "2027-01-01",
  fieldEnd: "2027-12-31",
  variables: [{ id: "DOUBLE", value: "AGE * 2" }],
  quotas: [{ id: "young", when: "AGE < 40" }],
  blocks: [{ id: "members", pages: ["page-YEARS", "page-JOB"], loop: { open: true } }],
  pages: [
    page("OK", "single", {
      options: [...options("Yes"), { code: 2, label: "No", end: "no_consent" }],
    }),
    page("AGE", "numeric", { required: true, params: { max: 99 } }, { screenOutIf: "AGE < 18" }),
    page("KIDS", "numeric", {
      dontKnow: true,
      checks: [{ rule: "KIDS < AGE - 20", message: "Too many" }],
    }),
    page("DRINKS", "multi", { options: DRINKS }),
    page("BEST", "multi", { optionsFrom: "DRINKS" }),
    page("CUPS", "numeric", { showIf: "DRINKS = 2", preset: 2 }),
    page("CANS", "numeric", { showIf: "DRINKS = 1" }),
    page("SHELF", "matrix", {
      options: [
        { code: "cola", label: "Cola" },
        { code: "36000291452", label: "Tea" },
      ],
      params: {
        columns: [
          { code: "listed", label: "Listed", type: "yes_no" },
          { code: "price", label: "Price", type: "numeric" },
        ],
      },
    }),
    page("LIKE", "scale", { params: { min: 1, max: 5 } }),
    page("YEARS", "numeric"),
    page("JOB", "open", { showIf: "YEARS >= 18" }),
  ],
});
const ANSWERS = {
  OK: "1",
  AGE: 34,
  KIDS: 3,
  DRINKS: ["1"],
  BEST: ["1"],
  CANS: 5,
  SHELF: { cola: { listed: true, price: 149 } },
  LIKE: 2,
  "YEARS[1]": 4,
};

function corrected(steps, answers = ANSWERS) {
  const { content } = playThrough(
    project,
    { seed: 1, today: TODAY, fullCells: [] },
    { answer: ({ key }, run) => run.answer(key, answers[key]), rounds: () => 1 },
  );
  const corrections = openCorrections(project, { ...content, today: TODAY });
  const entries = [];
  let last;
  for (const [question, typed] of Object.entries(steps)) {
    last = corrections.check(entries, { question, typed, now: TODAY });
    entries.push(last.entry);
  }
  const result = corrections.apply([], entries);
  const byKey = result.content.answers.map((it) => [keyOf(it.questionId, it.round), it]);
  return { ...result.content, last, effects: result.effects, byKey: Object.fromEntries(byKey) };
}

test("variables and quota cells follow a correction", () => {
  expect(problems.filter(({ severity }) => severity === "error")).toEqual([]);
  expect(corrected({ AGE: "43" })).toMatchObject({
    outcome: "complete",
    variables: { DOUBLE: 86 },
    cells: [],
    effects: [],
  });
});

test.each([
  ["AGE", " 34,5 ", { value: 34.5 }],
  ["KIDS", "[dont_know]", { value: null, missing: "dont_know" }],
  ["KIDS", "[skipped]", { value: null }],
  ["DRINKS", "cola; 2", { value: ["1", "2"] }],
  ["DRINKS", "[1, 2]", { value: ["1", "2"] }],
  ["DRINKS", "1, 98=Milk, cold", { value: ["1", "98"], other: { 98: "Milk, cold" } }],
  ["SHELF.cola.price", "1,49", { value: { cola: { listed: true, price: 1.49 } } }],
  ["SHELF.cola.listed", "No", { value: { cola: { listed: false, price: 149 } } }],
  ["LIKE", "4", { value: 4 }],
  ["YEARS[1]", "5", { value: 5 }],
])("%s takes %j", (question, typed, entry) => {
  expect(corrected({ [question]: typed }).byKey[question.split(".")[0]]).toMatchObject(entry);
});

test.each([
  ["SHELF.cola.price", "1,49", { part: "cola.price", before: "149", after: "1.49" }],
  [
    "SHELF.0036000291452.listed",
    "no",
    { part: "36000291452.listed", before: "[skipped]", after: "false" },
  ],
])("%s is logged with that cell's values alone", (question, typed, logged) => {
  expect(corrected({ [question]: typed }).last).toMatchObject({ key: "SHELF", ...logged });
});

test.each([
  ["AGE", "340", /99/],
  ["AGE", "", /answer/],
  ["AGE", "[dont_know]", /not an answer/],
  ["KIDS", "20", /Too many/],
  ["DRINKS", "7", /its options are 1, 2, 98, 99 \(alone\)/],
  ["DRINKS", "1, 99", /not an answer/],
  ["BEST", "2", /its options are 1$/],
  ["LIKE", "6", /./],
  ["CUPS", "1", /not on this interview's route/],
  ["YEARS", "5", /name one of YEARS\[1\]/],
  ["DRINK", "1", /did you mean DRINKS/],
  ["OK", "2", /use "erase"/],
])("%s refuses %j", (question, typed, cause) => {
  expect(() => corrected({ [question]: typed })).toThrow(cause);
});

test("a changed route names what drops out and what is missing, and invents nothing", () => {
  const { effects, byKey } = corrected({ DRINKS: "2", "YEARS[1]": "40" });

  expect(effects).toEqual([
    "Drops out: CANS",
    "Changes with it: BEST",
    "Now missing: CUPS, JOB[1]",
  ]);
  expect(Object.keys(byKey)).toEqual([
    "OK",
    "AGE",
    "KIDS",
    "DRINKS",
    "BEST",
    "SHELF",
    "LIKE",
    "YEARS[1]",
  ]);
  expect(byKey.BEST.order).toEqual(corrected({}).byKey.BEST.order);
  expect(corrected({ DRINKS: "2", CUPS: "4" }).byKey.CUPS.value).toBe(4);
  expect(corrected({ AGE: "21" }).effects).toEqual(["No longer passes its check: KIDS"]);
});

test("a correction can screen an interview out, and cannot complete one", () => {
  const young = corrected({ AGE: "16" });
  expect([young.outcome, Object.keys(young.byKey)]).toEqual(["screened_out", ["OK", "AGE"]]);
  expect(corrected({ AGE: "61" }, { OK: "1", AGE: 16 }).effects).toEqual([
    "The outcome changes from screened_out to broken_off",
  ]);
});

test("without a correction, every random interview of every sample stays as it was sent", async () => {
  for (const name of sampleNames()) {
    const { project: sample } = await readProject(sampleFile(name));
    for (let seed = 1; seed <= 10; seed++) {
      const fullCells = seed % 5 === 0 ? (sample.quotas ?? []).map(({ id }) => id) : [];
      const { content } = simulateInterview(sample, { seed, today: TODAY, fullCells });
      if (content.answers.length === 0) continue;
      const sent = { ...content.working, ...content };
      expect(content).toMatchObject(openCorrections(sample, sent).apply([], []).content);
    }
  }
});
