import fc from "fast-check";

import { describeProject, neededFormat, simulateInterview } from "..";
import { add } from "../numbers";
import { rowProgress } from "../question-types/basic/matrix-rows";
import { withLatinDigits } from "../text/digits";
import { containsText } from "../text/folding";
import {
  ABCD,
  checked,
  interview,
  matrix,
  multi,
  numeric,
  open,
  options,
  problemsOf,
  question,
  seeds,
  single,
  TODAY,
  valueOf,
} from "./scenario";

describe("codes that are the same number", () => {
  const codes = { options: options("1.1", "1.10", "1", "01") };
  const questions = [
    single("S", codes),
    multi("M", codes),
    matrix("G", { ...codes, params: { columns: codes.options } }),
  ];
  const answers = { S: "1.10", M: ["01", "1.10", "1.1"], G: { "1.10": "01", 1.1: "1" } };

  test.each([
    ["S = 1.1", false],
    ["S = 1.10", true],
    ["1.1 != S", true],
    ["S in [1.1, 1]", false],
    ["M = 1", false],
    ["M = 01", true],
    ["contains(M, 1)", false],
    ["rank(M, 1.1)", 3],
    ["G[1.10] = 1", false],
    ["G[1.1] = 1", true],
    ["count(S) = 1", true],
  ])("%s is %j", (expression, value) => {
    expect(valueOf(expression, questions, answers)).toBe(value);
  });

  test("turn nobody away at the other's quota", () => {
    const more = { variables: [{ id: "V", value: "S" }], quotas: [{ id: "c", when: "V = 1.1" }] };
    const outcome = (S) =>
      interview([questions[0]], more, { fullCells: ["c"] })
        .pass({ S })
        .content().outcome;
    expect(["1.1", "1.10"].map(outcome)).toEqual(["quota_full", "complete"]);
  });

  test("with only 01 to mean, 1 still finds it, and check says so", () => {
    const padded = single("S", { options: options("01", "02") });
    expect(valueOf("S = 1", [padded], { S: "01" })).toBe(true);
    expect(problemsOf([padded, open("T", { showIf: "S = 1 or S = 02" })])).toEqual([
      expect.stringContaining("S has no code 1, so it is read as '01'"),
    ]);
  });
});

test.each([
  ["CARD = 9100000000000003", false],
  ["CARD = 9100000000000005", true],
  ["CARD > 9100000000000004", true],
])("a long number keeps every digit: %s", (expression, value) => {
  expect(valueOf(expression, [open("CARD")], { CARD: "9100000000000005" })).toBe(value);
});

test("a calculated limit is exact to the cent", () => {
  const pages = [
    numeric("TOTAL"),
    numeric("PART"),
    numeric("REST", { params: { max: "TOTAL - PART" } }),
  ];
  const i = interview(pages).pass({ TOTAL: "18500000.20" }, { PART: "18400000.35" });
  expect(i.refusal({ REST: "99999.86" })).toMatch(/99999\.85$/);
  expect(i.pass({ REST: "99999.85" }).sent().REST).toBe(99999.85);

  const cents = fc.integer({ min: -1e13, max: 1e13 });
  const property = fc.property(cents, cents, (a, b) => add(a / 100, b / 100) === (a + b) / 100);
  fc.assert(property, { seed: 1 });
});

const inLoop = (loop) => ({
  blocks: [{ id: "b", pages: ["M"], loop }],
  lists: { L: ABCD, N: options(5, 1) },
});
const rule = (source) => numeric("M", { checks: [{ rule: source, message: "No" }] });

test.each([
  [[open("A"), open("B", { showIf: "A != ''" })], {}, "write answered(A)"],
  [[open("A"), open("B", { showIf: "'' = A" })], {}, "never equals ''"],
  [[open("A"), open("B", { text: "{{A + ' x'}}" })], {}, "use concat()"],
  [[open("A"), open("B", { text: "{{A + A}}" })], {}, "use concat()"],
  [[open("today")], {}, "in place of the built-in today"],
  [[rule("sum(M) <= 100")], inLoop({ times: 2 }), "write sum(allRounds(M))"],
  [[rule("M != inRound(M, roundNumber - 1)")], inLoop({ over: "N" }), "takes a round's code"],
  [[open("A")], { languages: ["en", "sw"] }, 'lacks the language "sw"'],
])("check warns of %j", (pages, more, warning) => {
  expect(checked(pages, more)).toBeDefined();
  expect(problemsOf(pages, more)).toContainEqual(expect.stringContaining(warning));
});

test.each([{ times: 4 }, { over: "L" }])(
  "a condition may read its own earlier round in %j",
  (loop) => {
    const pages = [numeric("M", { showIf: "roundNumber = 1 or inRound(M, roundNumber - 1) > 0" })];
    const i = interview(pages, inLoop(loop)).pass({ M: 5 }, { M: 0 });
    expect([i.content().outcome, Object.values(i.sent())]).toEqual(["complete", [5, 0]]);
    expect([problemsOf(pages, inLoop(loop)), neededFormat(i.project)]).toEqual([[], 2]);
    expect(
      problemsOf([numeric("M", { showIf: "inRound(M, roundNumber) > 0" })], inLoop(loop)),
    ).toEqual([expect.stringContaining("cycle")]);
  },
);

test.each([
  ["Coca Cola", "coca-cola", true],
  ["I like Red Bull, a lot", "redbull", true],
  ["redbulls", "Red Bull", true],
  ["Şanlıurfa", "sanliurfa", true],
  ["Łódź", "lodz", true],
  ["Tromsø", "tromso", true],
  ["Đà Nẵng", "da nang", true],
  ["çok PAHALI", "pahalı", true],
  ["İYİ", "iyi", true],
  ["Cafe\u0301", "café", true],
  ["McDonald’s", "mcdonald's", true],
  ["McDonald’s", "mcdonalds", true],
  ["ΚΑΦΈΣ", "καφες", true],
  ["قَهْوَة", "قهوة", true],
  ["anna@acme.de", ".de", true],
  ["made", ".de", false],
  ["white apple", "tea", false],
  ["1.5 litres", "15", false],
  ["काम", "कम", false],
])("%s contains %s: %j", (whole, part, found) => {
  expect(containsText(whole, part)).toBe(found);
});

test("the digits of every script are read", () => {
  const systems = Intl.supportedValuesOf("numberingSystem").filter((name) => name !== "hanidec");
  for (const numberingSystem of systems) {
    const typed = (1234567890).toLocaleString("en", { numberingSystem, useGrouping: false });
    expect([numberingSystem, withLatinDigits(typed)]).toEqual([numberingSystem, "1234567890"]);
  }
});

test.each([
  [numeric("Q"), "४२.५", 42.5],
  [numeric("Q"), "٢،٥", 2.5],
  [numeric("Q"), "－１２．５", -12.5],
  [numeric("Q"), "\u200f 12\u200e", 12],
  [open("Q", { params: { mask: "999 AA" } }), "১২৩ａｂ", "123 AB"],
  [open("Q", { params: { format: "phone" } }), "\u202a＋९१ ९८७६५‑४३२१०\u202c", "+91 98765-43210"],
  [open("Q", { params: { format: "email" } }), "\u200eanna＠acme.de", "anna@acme.de"],
  [
    matrix("Q", { params: { columns: [{ code: "n", label: "N", type: "numeric" }] } }),
    { a: { n: "৭" } },
    { a: { n: 7 } },
  ],
])("%j takes %j", (asked, Q, sent) => {
  expect(interview([asked]).pass({ Q }).sent().Q).toEqual(sent);
});

describe("a price", () => {
  const price = numeric("PRICE", { params: { decimals: 2 } });

  test("keeps both decimals in texts and messages", () => {
    const text = "{{PRICE}}, {{PRICE * 3}}, {{LITRES}}, {{count(PRICE)}}";
    const next = numeric("Q", { text, params: { max: "PRICE", decimals: 2 } });
    const i = interview([price, numeric("LITRES"), next]).pass({ PRICE: "1.50" }, { LITRES: 1.5 });
    expect(i.view().plainText).toBe("1.50, 4.50, 1.5, 1");
    expect(i.refusal({ Q: 2 })).toMatch(/1\.50$/);
  });

  test.each([
    ["numeric", {}, 3.33],
    ["numeric", { decimals: 0 }, 3],
    ["numeric", { max: 2 }, null],
    ["scale", {}, 3],
    ["slidebar", { step: 2.5 }, 2.5],
  ])("presets a %s with %j to what Next accepts", (type, params, preset) => {
    const pages = [price, question(type, "Q", { params, presetFrom: "PRICE / 3" })];
    expect(interview(pages).pass({ PRICE: 10 }, {}).sent().Q).toBe(preset);
  });
});

test.each(["slidebar", "scale", "product_compare"])("a %s ends on its last step", (type) => {
  const pages = [question(type, "Q", { options: ABCD, params: { min: 0, max: 100, step: 30 } })];
  expect(interview(pages).view().params.max).toBe(90);
  expect(problemsOf(pages)).toEqual([expect.stringContaining("so the scale ends at 90")]);
});

test("an allocation whose total is not known is skipped", () => {
  const share = question("point_allocation", "P", { options: ABCD, params: { totalPoints: "N" } });
  const i = interview([numeric("N", { dontKnow: true }), share, open("END")]);
  i.run.setMissing("N", "dont_know");
  expect(i.remainingPages()).toEqual(["N", "END"]);
});

describe("a grid", () => {
  test("with each column once is finished when the columns are used up", () => {
    const i = interview([
      matrix("G", { params: { columns: options(1, 2), eachColumnOnce: true } }),
    ]);
    const finished = { a: "1", b: "2" };
    expect(rowProgress({ a: "1" }, i.view())).toEqual({ done: 1, total: 2 });
    expect(rowProgress(finished, i.view())).toEqual({ done: 2, total: 2 });

    const { exportColumns } = describeProject(i.project).questions[0];
    const asked = (value) => exportColumns.map((column) => column.applies(value, {}));
    expect(asked(finished)).toEqual([true, true, false, false]);
    expect(asked({ a: "1" })).toEqual([true, true, true, true]);
  });

  test("does not count a row with a refused cell", () => {
    const columns = [{ code: "n", label: "N", type: "numeric", max: 9 }];
    const view = interview([matrix("G", { params: { columns } })]).view();
    const value = { a: { n: "1" }, b: { n: "x" }, c: { n: "10" }, d: { n: "2" } };
    expect(rowProgress(value, view)).toEqual({ done: 2, total: 4 });
  });
});

test.each([
  ["numeric", "G >= 1000 and G <= 9999", "complete"],
  ["numeric", "G > N * 1000", "complete"],
  ["numeric", "G + N = 5000", "complete"],
  ["open", "length(G) = 13", "complete"],
  ["open", "contains(G, 'DE')", "complete"],
  ["open", "matches(G, '^[A-Z]{2}\\d{4}$')", "complete"],
  ["open", "matches(G, '(?i)^(ke|tz)-[0-9]+$')", "complete"],
  ["time", "G >= '07:30' and G <= '07:31'", "complete"],
  ["date", "G <= today and G >= today - 2", "complete"],
  ["numeric", "G > 5 and G < 3", "blocked"],
])("simulated respondents at a %s with the rule %s end as %s", (type, source, outcome) => {
  const checks = [{ rule: source, message: "No" }];
  const project = checked([
    numeric("N", { required: true }),
    question(type, "G", { required: true, checks }),
  ]);
  const outcomes = seeds(outcome === "blocked" ? 2 : 30).map(
    (seed) => simulateInterview(project, { seed, today: TODAY }).outcome,
  );
  expect(new Set(outcomes)).toEqual(new Set([outcome]));
});
