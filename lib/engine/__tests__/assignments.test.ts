import {
  checkCases,
  checkProject,
  createCellRecount,
  neededFormat,
  replayCase,
  resumeInterview,
  simulateInterview,
  startInterview,
} from "..";
import { personalData } from "../questionnaire/personal";

const TODAY = "2027-03-28";
const clock = { now: () => 0, monotonic: () => 0 };
const fields = { chain: "text", floor_m2: "number", last_visit: "date" };
const S17 = { id: "S17", label: "Harbour Road", fields: { chain: "North", floor_m2: 420 } };

const page = (id, showIf = undefined, text = id) => ({
  id,
  showIf,
  questions: [{ id: id.toUpperCase(), type: "open", text }],
});
const written = (more = {}) => ({
  ...{ id: "p", licensee: 1, company: "c", title: "t", fieldStart: TODAY, fieldEnd: TODAY },
  assignments: { fields },
  pages: [
    page("first", undefined, "{{assignment}}: {{assignment.id}}, {{assignment.chain}}"),
    page("north", "assignment.chain = 'North'"),
    page("large", "assignment.floor_m2 > 5000"),
    page("stale", "today - assignment.last_visit > 90"),
  ],
  ...more,
});
const projectWith = (more = {}) => checkProject(written(more)).project;
const messages = (more) => checkProject(written(more)).problems.map(({ message }) => message);

test("conditions read a scripted assignment, and an empty field is unanswered", () => {
  const pagesOf = (assignment) => replayCase(projectWith(), { assignment }, TODAY).pages;
  expect(pagesOf({ id: "S17", chain: "North" })).toEqual(["first", "north"]);
  expect(pagesOf({ id: "S1", floor_m2: 5001, last_visit: "2026-01-01" })).toEqual([
    "first",
    "large",
    "stale",
  ]);
  expect(pagesOf(undefined)).toEqual(["first"]);
  expect(neededFormat(projectWith())).toBe(2);
});

test("texts read the assignment, also after a restart", () => {
  const project = projectWith();
  const run = startInterview(project, { clock, today: TODAY, rotationSeed: 1, assignment: S17 });
  const resumed = resumeInterview(project, JSON.parse(JSON.stringify(run.content())), { clock });
  const words = resumed.page().questions[0].text.map(({ text }) => text);
  expect(words.join("")).toBe("Harbour Road: S17, North");
});

test("simulated respondents take both sides of each condition on an assignment", () => {
  const project = projectWith();
  const routes = Array.from(
    { length: 80 },
    (_, seed) => simulateInterview(project, { seed, today: TODAY }).pages,
  );
  for (const id of ["north", "large", "stale"])
    expect(new Set(routes.map((pages) => pages.includes(id))).size).toBe(2);
});

test("a quota cell that is added later is counted from the values that the interview had", () => {
  const fielded = projectWith();
  const { content } = simulateInterview(fielded, { seed: 1, today: TODAY, assignment: S17 });
  const quotas = ["North", "South"].map((id) => ({ id, when: `assignment.chain = '${id}'` }));
  const recount = createCellRecount(fielded, projectWith({ quotas }));
  expect(recount({ ...content, today: TODAY, assignment: S17 })).toEqual(["North"]);
});

test("what is calculated from the label is personal", () => {
  const variables = [
    { id: "NAME", value: "concat(assignment.label, '!')" },
    { id: "CHAIN", value: "assignment.chain" },
  ];
  expect([...personalData(projectWith({ variables })).variables]).toEqual(["NAME"]);
});

test.each([
  [{ assignments: undefined }, 'assignment does not exist without "assignments"'],
  [{ pages: [page("a", "assignment.chian = 1")] }, /no declared field chian.*chain/],
  [{ pages: [page("a", "assignment.floor_m2 = 'big'")] }, "assignment.floor_m2 is a number"],
  [{ pages: [page("a", "assignment.last_visit < 2027-01-01")] }, "assignment.last_visit is a day"],
  [{ assignments: { fields: { ...fields, Phone: "text" } } }, "every sheet has the column Phone"],
  [{ assignments: { fields, only: true }, selfCompletion: {} }, "a stand has no assignment"],
  [
    {
      assignments: { fields, outcomes: [{ code: 1, label: "x", final: true, appointment: true }] },
    },
    "an appointment cannot be final",
  ],
])("check reports %j", (more, message) => {
  expect(messages(more).join("\n")).toMatch(message);
});

test("a slip in a case's assignment draws a warning", () => {
  const cases = [{ assignment: { id: 1, chian: "North", last_visit: "1.3.27" } }];
  const { problems } = checkCases(cases, projectWith());
  expect(problems.map(({ message }) => message).join()).toMatch(/chian.*last_visit is not a date/);
});
