import { checkFile } from "@/host/questionnaire/check-file";
import { sampleFile, sampleNames } from "@/host/samples-folder";

import { checkCases, describeProject, replayCase, simulateInterview } from "..";
import {
  ABCD,
  checked,
  multi,
  numeric,
  open,
  options,
  OTHER,
  seeds,
  single,
  TODAY,
} from "./scenario";

const YES_NO = [
  { id: "p1", questions: [single("Q1", { required: true, options: options(1, 2) })] },
  {
    id: "p2",
    showIf: "Q1 = 1",
    questions: [numeric("Q2", { params: { max: 9 } }), open("Q3", { showIf: "Q2 > 5" })],
  },
  { id: "p3", text: "Nearly done" },
];
const replay = (script, pages = YES_NO, more = {}) =>
  replayCase(checked(pages, more), checkCases([script], checked(pages, more)).cases[0], TODAY);

test("gives exactly the documented result, and leaves out answers that were not asked for", () => {
  expect(replay({ seed: 1, answers: { Q1: "2", Q2: 3 } })).toStrictEqual({
    outcome: "complete",
    pages: ["p1", "p3"],
    answers: { Q1: "2" },
    order: { Q1: ["1", "2"] },
    errors: {},
  });
});

test("answers a question that an answer on its page brings up, and sends a skipped one as null", () => {
  expect(replay({ answers: { Q3: "Why", Q2: "7,5", Q1: 1 } }).answers).toEqual({
    Q1: "1",
    Q2: 7.5,
    Q3: "Why",
  });
  expect(replay({ answers: { Q1: 1 } }).answers).toEqual({ Q1: "1", Q2: null });
});

test.each([
  [{}, ["p1"], { Q1: "Please answer this question" }],
  [{ Q1: 7 }, ["p1"], { Q1: "This answer does not fit the question" }],
  [{ Q1: 1, Q2: 10 }, ["p1", "p2"], { Q2: "Enter at most 9" }],
  [{ Q1: 1, Q2: [1] }, ["p1", "p2"], { Q2: "This answer does not fit the question" }],
])("is blocked by %j", (answers, pages, errors) => {
  expect(replay({ answers })).toMatchObject({ outcome: "blocked", pages, errors });
});

test("scripts loops, other, missing answers, the day and quota counts", () => {
  const pages = [multi("Q1", { options: [...ABCD, OTHER] }), numeric("Q2", { dontKnow: true })];
  const more = {
    blocks: [{ id: "each", pages: ["Q2"], loop: { over: "Q1" } }],
    variables: [{ id: "day", value: "today" }],
    quotas: [{ id: "fans", when: "Q1 = 'a'", target: 2 }],
  };
  const script = {
    today: "2030-01-01",
    answers: { Q1: ["a", "b", "other"], Q2: 5, "Q2[b]": 6 },
    other: { Q1: { other: "Tea" } },
    missing: { "Q2[other]": "dont_know" },
  };
  expect(replay(script, pages, more)).toMatchObject({
    pages: ["Q1", "Q2[a]", "Q2[b]", "Q2[other]"],
    answers: { "Q2[a]": 5, "Q2[b]": 6, "Q2[other]": null },
    other: script.other,
    missing: script.missing,
    variables: { day: "2030-01-01" },
    cells: ["fans"],
  });
  expect(replay({ ...script, quotaCounts: { fans: 2 } }, pages, more).outcome).toBe("quota_full");
});

test("names what is wrong with a cases file", () => {
  expect(checkCases([{ seed: "x" }]).problems[0].message).toBe(
    'cases, entry 1, seed: must be a number, but is "x"',
  );
  expect(checkCases({}).problems[0].message).toBe("cases: must be a list");
});

test('warns of a scripted "Don\'t know" that no respondent could give', () => {
  const asked = checked([numeric("Q", { noAnswer: true })]);
  const cases = [{ missing: { Q: "refused" } }, { missing: { Q: "dont_know" } }];
  expect(checkCases(cases, asked).problems.map(({ message }) => message)).toEqual([
    "cases, entry 2: Q does not offer dont_know",
  ]);
});

test.each(sampleNames())(
  "random respondents get through %s, and every answer has export columns",
  async (name) => {
    const { valid, lines } = await checkFile(sampleFile(name));
    expect(lines).toEqual([]);
    const { project } = valid;

    const described = new Map(describeProject(project).questions.map((found) => [found.id, found]));
    for (const seed of seeds(8)) {
      const { errors, content } = simulateInterview(project, { seed, today: TODAY });
      const unexported = content.answers.filter(
        (entry) =>
          entry.value !== null &&
          described
            .get(entry.questionId)
            .exportColumns.every((column) => column.read(entry.value, entry) === null),
      );
      expect({ errors, unexported }).toEqual({ errors: {}, unexported: [] });
    }
  },
);
