import { checkProject, contentHash, referencedFiles } from "..";
import {
  ABCD,
  checked,
  file,
  matrix,
  multi,
  numeric,
  open,
  options,
  problemsOf,
  question,
  single,
  throughStorage,
} from "./scenario";

const loop = (rules, pages = ["Q2"]) => ({ blocks: [{ id: "B", pages, loop: rules }] });
const after = (more) => [single("Q1"), open("Q2", more)];

describe("what hosts write", () => {
  test("null means left out, a code may be a number, and keywords ignore case", () => {
    const typed = {
      id: "Q1",
      type: "Single",
      text: "?",
      options: [{ code: 1, label: 5, imageRef: null, exclusive: null }],
    };
    const nulls = { required: null, rotate: null, mediaRefs: null, params: null, showIf: null };
    const project = checked(
      [{ id: 1, showIf: { expression: "" }, questions: [{ ...typed, ...nulls }] }],
      {
        status: "Closed",
        theme: null,
        quotaTarget: null,
        description: null,
      },
    );
    expect(project.status).toBe("closed");
    expect(project.pages[0].questions).toEqual([
      {
        ...typed,
        type: "single",
        options: [{ code: "1", label: "5" }],
        required: false,
        rotate: "none",
        mediaRefs: [],
        params: {},
      },
    ]);
    expect(checkProject(throughStorage(project)).project).toEqual(project);
  });

  test("a timestamp is its calendar day on this device", () => {
    const seconds = (hour) => new Date(2027, 2, 28, hour, 30).getTime() / 1000;
    const days = {
      fieldStart: { seconds: seconds(0), nanoseconds: 0 },
      fieldEnd: { _seconds: seconds(23), _nanoseconds: 0 },
    };
    expect(checked([open("Q")], days)).toMatchObject({
      fieldStart: "2027-03-28",
      fieldEnd: "2027-03-28",
    });
  });

  test("the app passes over unknown keys; for the host a slip is an error and a note a warning", () => {
    const slip = file([open("Q", { requierd: true })]);
    expect(checkProject(slip)).toMatchObject({ ok: true, problems: [] });
    expect(checkProject(slip, { reportUnknownKeys: true })).toMatchObject({
      ok: false,
      problems: [{ suggestion: "required" }],
    });
    expect(
      checkProject(file([open("Q", { comment: "x" })]), { reportUnknownKeys: true }),
    ).toMatchObject({ ok: true, problems: [{ severity: "warning" }] });
  });
});

test("warns of an id that no condition could name", () => {
  const problems = problemsOf(["Q1.1", "Q-2", "3", "Not", "Größe_2"].map((id) => open(id)));
  expect(problems).toEqual(
    Array(4).fill(expect.stringContaining("no condition or text can refer")),
  );
});

test("lists every problem at once, with its place and a near miss", () => {
  const questions = [
    single("Q3"),
    open("Q7", { required: "yes", showIf: "Q33 = 1" }),
    { id: "Q8", type: "sinlge", text: "?" },
  ];
  expect(problemsOf([{ id: "visit", questions }], { title: undefined })).toEqual([
    "title: is missing",
    'page "visit", question Q7, required: must be true or false, but is "yes"',
    'page "visit", question Q8, type: "sinlge" is not a question type (did you mean single?)',
    'page "visit", question Q7, showIf: Q33 does not exist (did you mean Q3?)',
  ]);
});

test.each(
  [
    ["Q1 has no code B (did you mean b?)", after({ showIf: "Q1 = 'B'" })],
    ["b alone is no condition", after({ showIf: "Q1 = 'a' or 'b'" })],
    ["a list takes no range", [numeric("Q1"), open("Q2", { showIf: "Q1 in [1-3]" })]],
    ["cannot be compared with a text", [numeric("Q1"), open("Q2", { showIf: "Q1 > '2,5'" })]],
    ["today is a day; compare it with a day in quotes", after({ showIf: "today > 2027-03-28" })],
    ["Q1 is a day", [question("date", "Q1"), open("Q2", { showIf: "'28.3.2027' < Q1" })]],
    [
      "can run 500 times: the limit is 100 rounds",
      [numeric("Q1", { params: { max: 500 } }), open("Q2")],
      loop({ times: "Q1" }),
    ],
    ["use a slidebar", [question("scale", "Q", { params: { min: 0, max: 1e9 } })]],
    ["Q1 has no code e", after({ showIf: "Q1 in ['a', 'e']" })],
    [
      "Q1 has no row, item or attribute with the code e",
      [matrix("Q1"), open("Q2", { showIf: "Q1.e = 1" })],
    ],
    ["Q1 has no code 4", [matrix("Q1"), open("Q2", { showIf: "4 != Q1.a" })]],
    ["the function cuont does not exist (did you mean count?)", after({ showIf: "cuont(Q1) > 1" })],
    ["the function toString does not exist", after({ showIf: "toString(Q1)" })],
    ["constructor does not exist", after({ showIf: "constructor = 1" })],
    ["rank() takes 2 values, not 1", after({ showIf: "rank(Q1) = 1" })],
    ["text: Q9 does not exist", after({ text: "{{Q9}}" })],
    ["item does not exist outside a loop", after({ text: "{{item}}" })],
    [
      "the list or question brnads does not exist",
      [single("Q", { optionsFrom: "brnads" })],
      { lists: { brands: [] } },
    ],
    ["the id Q is repeated", [{ id: "p", questions: [open("Q"), open("Q")] }]],
    ["the id Q is repeated", [open("Q")], { variables: [{ id: "Q", value: "1" }] }],
    ["the code 1 is repeated", [single("Q", { options: options(1, "1") })]],
    ["two underscores", [single("Q", { options: options("__proto__") })]],
    ["Q2 comes later", [open("Q1", { showIf: "answered(Q2)" }), open("Q2")]],
    ["Q comes later", [{ id: "p", showIf: "Q = 1", questions: [numeric("Q")] }]],
    [
      "Q2 comes later",
      [open("Q1", { showIf: "v" }), open("Q2")],
      { variables: [{ id: "v", value: "Q2" }] },
    ],
    [
      'Q1 may come later, since block "B" rotates',
      after({ showIf: "Q1" }),
      { blocks: [{ id: "B", pages: ["Q1", "Q2"], rotate: "random" }] },
    ],
    ["Q depends on itself", [open("Q", { showIf: "Q = 1" })]],
    [
      "a → b → a is a cycle",
      after({ showIf: "a" }),
      {
        variables: [
          { id: "a", value: "b" },
          { id: "b", value: "a" },
        ],
      },
    ],
    [
      "jumping back would make a cycle",
      [open("Q1"), single("Q2", { options: options({ code: 1, goTo: "Q1" }) })],
    ],
    [
      'page "Q2" lies between them',
      [...after(), open("Q3")],
      { blocks: [{ id: "B", pages: ["Q1", "Q3"] }] },
    ],
    ["which is a cycle", after(), { blocks: [{ id: "B", pages: ["Q2"], blocks: ["B"] }] }],
    ["needs either over or times", after(), loop({})],
    ["min 5 is above max 3", [numeric("Q", { params: { min: 5, max: 3 } })]],
    ["no number with 0 decimals", [numeric("Q", { params: { min: 0.2, max: 0.8, decimals: 0 } })]],
    ["5 choices are needed", [multi("Q", { params: { minChoices: 5 } })]],
    ["must be a day", [question("date", "Q", { params: { min: "2027-3-1" } })]],
    ["4 required rows", [matrix("Q", { required: true, params: { eachColumnOnce: true } })]],
    ["options: single needs at least 1", [question("single", "Q")]],
    ['preset: "e" is not a valid answer', [single("Q", { preset: "e" })]],
    ["is before fieldStart", after(), { fieldEnd: "2020-01-01" }],
    ["the limit is 100 rounds", after(), loop({ times: 101 })],
    [
      "the limit is 100 rounds",
      after(),
      { lists: { towns: options(...Array(101).keys()) }, ...loop({ over: "towns" }) },
    ],
    ["the limit is 1 MiB", after({ text: "ü".repeat(530_000) })],
    [
      "the limit is 10,000 questions",
      [{ id: "p", questions: Array.from({ length: 10_001 }, (_, at) => open(`Q${at}`)) }],
    ],
  ].map(([cause, pages, more = {}]) => [cause, pages, more]),
)("refuses with: %s", (cause, pages, more) => {
  expect(checkProject(file(pages, more))).toMatchObject({
    ok: false,
    problems: [{ message: expect.stringContaining(cause) }],
  });
});

test("tells a project for a newer app from a broken one", () => {
  const needsNewerApp = (pages, more) => checkProject(file(pages, more)).needsNewerApp;
  expect(needsNewerApp([open("Q")], { formatVersion: 3 })).toBe(true);
  expect(needsNewerApp([question("eye_tracking", "Q")])).toBe(true);
  expect(needsNewerApp([question("opne", "Q")])).toBe(false);
});

test("hashes what matters to an interview, and nothing that fieldwork changes", () => {
  const hashWith = (more, target = 5) =>
    contentHash(file([open("Q")], { quotas: [{ id: "c", when: "Q", target }], ...more }));
  const reordered = [{ questions: [{ text: "Q", type: "open", id: "Q", help: null }], id: "Q" }];
  expect(
    hashWith(
      { status: "closed", fieldEnd: "2030-01-01", quotaTarget: 9, version: 2, pages: reordered },
      7,
    ),
  ).toBe(hashWith({}));
  expect(hashWith({ closingText: "Bye" })).not.toBe(hashWith({}));
});

test("lists each file once", () => {
  const columns = options({ code: 1, imageRef: "column.png" });
  const project = checked(
    [
      {
        id: "p",
        mediaRefs: ["ad.png"],
        questions: [matrix("Q", { mediaRefs: ["ad.png"], params: { columns } })],
      },
    ],
    {
      theme: { fontUrl: "font.ttf", logoUrl: "logo.png" },
      lists: { brands: [{ ...ABCD[0], imageRef: "brand.png" }] },
    },
  );
  expect(referencedFiles(project).map(({ ref, role }) => `${role} ${ref}`)).toEqual([
    "font font.ttf",
    "logo logo.png",
    "stimulus brand.png",
    "stimulus ad.png",
    "stimulus column.png",
  ]);
});
