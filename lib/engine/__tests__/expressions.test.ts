import { matrix, multi, numeric, open, options, problemsOf, single, valueOf } from "./scenario";

const QUESTIONS = [
  single("ONE", { options: options(1, 9, 10, "01") }),
  multi("MANY", { options: options(1, 2, 3) }),
  matrix("GRID", { options: options(1, "a-b", "constructor") }),
  ...["ZERO", "NONE", "income", "order", "notes", "Größe", "constructor"].map((id) => numeric(id)),
  open("TEXT"),
];
const ANSWERS = {
  ONE: 10,
  MANY: [2, 3],
  GRID: { 1: 3, "a-b": 2 },
  ZERO: 0,
  income: 1,
  order: 2,
  notes: 3,
  Größe: 4,
  TEXT: "Not in AND",
};

test.each([
  [
    "NONE = 0 or NONE < 1 or NONE <= 1 or NONE > -1 or NONE >= 0 or NONE in [0] or NONE = NONE",
    false,
  ],
  ["NONE != 1 and NONE <> 1 and NONE not in [1, 2]", true],
  ["ZERO = 0 and ZERO == 0 and ZERO in [0] and ZERO <= 0", true],
  ["ONE = 10 and ONE = '10' and ONE > 9 and '10' > \"9\" and ONE + 1 = 11", true],
  ["'01' = '1'", false],
  ["MANY = 2 and MANY in [1, 3] and MANY != 1 and MANY not in [1] and MANY.2 and not MANY.1", true],
  ["MANY != 2 or MANY not in [1, 2]", false],
  ["0.1 + 0.2 = 0.3 and 100.1 - 100 = 0.1 and 1 / 3 * 3 = 1 and not 0.1 + 0.2 > 0.3", true],
  ["NONE + 1", null],
  ["1 / ZERO", null],
  ["-NONE", null],
  ["2 + 3 * 4 - 10 / 5 - -1", 13],
  ["(2 + 3) * 4", 20],
  ["not ONE = 1", true],
  ["not ONE = 10 or ZERO = 0", true],
  ["not ONE = 1 and ZERO = 1", false],
  ["not not ONE in[10]", true],
  ["ZERO = 0 or ONE = 1 and ONE = 9", true],
  ["NOT(ONE = 1) AND ONE Not  In [9] Or FALSE", true],
  ["income + order + notes + Größe", 10],
  ["GRID.1 = 3 and GRID['a-b'] = 2", true],
  ["answered(GRID.constructor) or answered(constructor)", false],
  ["TEXT = 'Not in AND' and\u00a0TEXT = “Not in AND”", true],
  ["TEXT > 1 or TEXT < 1", false],
])("%s is %p", (expression, expected) => {
  expect(valueOf(expression, QUESTIONS, ANSWERS)).toBe(expected);
});

const problemsWith = (showIf) => problemsOf([numeric("Q1"), open("Q2", { showIf })]);

test.each([
  "Q1 = 1 Q1",
  "Q1 =",
  "= 1",
  "Q1 = 1 and",
  "(Q1 = 1",
  "Q1 = 1)",
  "Q1 in [1 2]",
  "Q1 in [1,,2]",
  "Q1 in (1, 2)",
  "Q1 in 1",
  "Q1 > 2,5",
  "Q1 = 1,",
  "Q1 = 1; Q1 = 2",
  "Q1 = 'a",
  "Q1 === 1",
  "Q1 => 1",
  "Q1 = 1 && Q1 = 2",
  "!Q1",
  "Q1 ? 1 : 2",
  "1 < Q1 < 3",
  "Q1 not 1",
  "not",
  "()",
  "Q1.",
  "this",
])("refuses the syntax of %s", (showIf) => {
  expect(problemsWith(showIf)).toEqual([
    expect.stringMatching(/^page "Q2", question Q2, showIf: syntax error/),
  ]);
});

test("takes an expression up to its limits, and refuses one past them by name", () => {
  const nested = (levels) => `${"(".repeat(levels)}Q1 = 1${")".repeat(levels)}`;
  const chain = Array(200).fill("Q1 = 1").join(" or ");
  expect([nested(50), `${chain}0000`].flatMap(problemsWith)).toEqual([]);
  expect(problemsWith(`${chain}00000`)).toEqual([expect.stringContaining("2,000 characters")]);
  for (const deep of [nested(51), `${"not ".repeat(60)}Q1`]) {
    expect(problemsWith(deep)).toEqual([expect.stringContaining("50 levels")]);
  }
});
