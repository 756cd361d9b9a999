import { EMPTY_MEMORY } from "../..";
import {
  ABCD,
  begin,
  interview,
  matrix,
  multi,
  numeric,
  open,
  options,
  question,
  single,
  valueOf,
} from "../scenario";

test("81. stores calculated variables, which follow changed answers", () => {
  const variables = [
    { id: "big", value: "yearly > 100" },
    { id: "yearly", value: "Q * 12" },
  ];
  const i = interview([numeric("Q"), open("WHY", { showIf: "big" }), open("END")], { variables });
  expect(i.pass({ Q: 10 }).page().id).toBe("WHY");
  expect(i.back().pass({ Q: 0.1 }, {}).content().variables).toEqual({ big: false, yearly: 1.2 });
});

test("81. leaves a variable empty when the interview ended ahead of what it reads", () => {
  const variables = [
    { id: "minor", value: "AGE < 18" },
    { id: "brands", value: "count(KNOWN)" },
  ];
  const pages = [{ id: "p", screenOutIf: "minor", questions: [numeric("AGE")] }, multi("KNOWN")];
  const after = (...answers) =>
    interview(pages, { variables })
      .pass(...answers)
      .content().variables;
  expect(after({ AGE: 17 })).toEqual({ minor: true, brands: null });
  expect(after({ AGE: 18 }, {})).toEqual({ minor: false, brands: 0 });
});

test("82. presets an answer until somebody gives one", () => {
  const questions = [
    single("Q1", { preset: "b" }),
    numeric("Q2", { presetFrom: "N * 2" }),
    open("Q3", { preset: "x" }),
  ];
  const i = interview([numeric("N"), { id: "p", questions }])
    .pass({ N: 1 })
    .give({ Q1: "c", Q3: null });
  i.relaunch().back().pass({ N: 2 }, {});
  expect(
    i
      .content()
      .answers.slice(1)
      .map(({ value, source }) => [value, source]),
  ).toEqual([
    ["c", undefined],
    [4, "preset"],
    [null, undefined],
  ]);
});

test("83. keeps an answer for the next interview", () => {
  const first = interview([single("STORE", { carry: true }), open("Q")]).pass(
    { STORE: "c" },
    { Q: "x" },
  );
  const second = begin(first.project, { memory: first.run.remember(EMPTY_MEMORY) });
  expect(second.relaunch().pass({}, {}).sent()).toEqual({ STORE: "c", Q: null });
  expect(second.entry("STORE").source).toBe("carried");
});

const QUESTIONS = [
  numeric("ZERO"),
  numeric("N"),
  numeric("EMPTY"),
  open("HIDDEN", { showIf: "N = 0" }),
  open("TEXT"),
  multi("MULTI"),
  matrix("GRID"),
  question("ranking", "RANKING", { options: ABCD }),
  question("point_allocation", "POINTS", { options: ABCD }),
  question("date", "BORN"),
];
const ANSWERS = {
  ZERO: 0,
  N: 7,
  TEXT: "Great Price 🙂",
  MULTI: ["c", "a"],
  GRID: { a: 1, b: 3, c: 2 },
  RANKING: ["d", "a", "b", "c"],
  POINTS: { a: 20, b: 60, c: 20 },
  BORN: "2009-03-29",
};

test.each([
  [
    84,
    "[answered(ZERO), answered(EMPTY), answered(GRID.a), answered(GRID.d)]",
    [true, false, true, false],
  ],
  [85, "[shown(EMPTY), shown(HIDDEN), shown(MULTI.b)]", [true, false, true]],
  [86, "[count(MULTI), count(GRID), count(EMPTY), count(ZERO, N > 1, N > 9)]", [2, 3, 0, 2]],
  [87, "[sum(N, EMPTY, ZERO), mean(N, EMPTY, ZERO), sum(GRID)]", [7, 3.5, 6]],
  [87, "sum(EMPTY, HIDDEN)", null],
  [88, "[min(N, EMPTY), min(N, ZERO), max(POINTS)]", [7, 0, 60]],
  [88, "max(EMPTY)", null],
  [89, "[round(N / 2), round(-2.5), round(1.005, 2), abs(ZERO - N)]", [4, -3, 1.01, 7]],
  [90, "[if(N > 5, 'many', 'few'), if(EMPTY > 5, 'many', 'few')]", ["many", "few"]],
  [91, "[rank(RANKING, 'a'), rank(POINTS, 'b'), rank(POINTS, 'c'), RANKING.d]", [2, 1, 2, 1]],
  [
    92,
    "[length(TEXT), contains(TEXT, 'price'), contains(TEXT, 'staff'), contains(HIDDEN, 'x')]",
    [13, true, false, false],
  ],
  [93, "[today, today() + 4, daysBetween('2027-03-01', today)]", ["2027-03-28", "2027-04-01", 27]],
  [94, "[age(BORN), age(BORN - 1)]", [17, 18]],
  [95, "[band(N, 10, 20), band(N, 7, 20), band(N, [1, 2, 3])]", [1, 2, 4]],
  [95, "band(EMPTY, 10)", null],
])("%i. works out %s", (_, expression, expected) => {
  expect(valueOf(expression, QUESTIONS, ANSWERS)).toEqual(expected);
});

test("84. reads an item that got no points as 0, once any were given", () => {
  const share = [question("point_allocation", "SHARE", { options: options("a", "b") })];
  expect([valueOf("SHARE.b", share), valueOf("SHARE.b", share, { SHARE: { a: 100 } })]).toEqual([
    null,
    0,
  ]);
});

test("93. keeps today as the day on which the interview began", () => {
  const i = interview([open("Q"), open("LATER", { showIf: "today > '2027-03-28'" }), open("END")]);
  expect(
    i
      .wait(3 * 86_400)
      .relaunch({ today: "2027-03-31" })
      .pass()
      .page().id,
  ).toBe("END");
});

test("96. scores only the questions and rows that applied", () => {
  const grades = options({ code: "yes", points: 5 }, "no", { code: "na", notApplicable: true });
  const questions = [
    ...["GREETED", "THANKED", "QUEUE", "SKIPPED"].map((id) => single(id, { options: grades })),
    single("HIDDEN", { options: grades, showIf: "GREETED = 'no'" }),
    multi("OFFERS", { options: options({ code: "a", points: 1 }, { code: "b", points: 2 }) }),
    matrix("CLEAN", { params: { columns: grades } }),
  ];
  const answers = {
    GREETED: "yes",
    THANKED: "no",
    QUEUE: "na",
    OFFERS: ["b"],
    CLEAN: { a: "yes", b: "na", c: "no" },
  };
  expect(
    valueOf("[score(), maxScore(p), score(GREETED, THANKED), maxScore(CLEAN)]", questions, answers),
  ).toEqual([12, 23, 5, 10]);
  expect(valueOf("100 * score(QUEUE) / maxScore(QUEUE)", questions, answers)).toBeNull();
});
