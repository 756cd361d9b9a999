import { simulateInterview } from "..";
import {
  checked,
  interview,
  matrix,
  numeric,
  options,
  problemsOf,
  seeds,
  single,
  TODAY,
} from "./scenario";

const COLUMNS = options(
  { code: "listed", type: "yes_no" },
  { code: "price", type: "numeric", decimals: 2, onlyIf: "listed" },
);
const PRODUCTS = options(
  { code: "a", attributes: { last: 8.3, deposit: 0.25 } },
  { code: "b", attributes: { last: 2 } },
  "new",
);
const SOFT = {
  rule: "row.price <= 2 * option.last",
  message: "{{row.price}}? It was {{option.last}}.",
  warn: true,
};
const HARD = { rule: "row.price >= option.deposit", message: "{{option}} has a deposit." };

const shelf = (rowChecks, more = {}) =>
  matrix("G", { options: PRODUCTS, params: { columns: COLUMNS }, rowChecks, ...more });
const at = (price) => ({ listed: true, price });

test("49.90 is queried where the last price was 8.30, in its row and again on Next", () => {
  const i = interview([shelf([SOFT, HARD])]).give({ G: { a: at("49,9"), b: at(3) } });
  expect(i.relaunch().view().rowNotes).toEqual({ a: { text: "49.90? It was 8.30.", warn: true } });
  expect(i.run.next()).toEqual({ status: "warned", warnings: ["A: 49.90? It was 8.30."] });
  i.run.next({ confirmed: true });
  expect(i.sent()).toEqual({ G: { a: at(49.9), b: at(3) } });
});

test("a hard check blocks Next until its row is put right", () => {
  const i = interview([shelf([SOFT, HARD])]);
  expect(i.refusal({ G: { a: at(0.1), b: at(0.1) } })).toBe("A: A has a deposit.");
  expect(i.view().errorCodes).toEqual(["a"]);
  expect(i.give({ G: { ...i.view().value, a: at(1) } }).view()).toMatchObject({ error: null });
  expect(i.view().rowNotes).toEqual({});
});

test.each([
  ["row.price <= option.last", ["a"]],
  ["not (row.price > option.last)", ["a"]],
  ["row.price <= option.last and row.price < 50", ["a", "new"]],
  ["answered(row.price)", ["b"]],
  ["row.listed or option != 'b'", ["b"]],
])("%s passes the rows where it cannot tell", (rule, broken) => {
  const i = interview([shelf([{ rule, message: "No" }])]);
  i.give({ G: { a: at(99), b: { listed: false }, new: at(99) } });
  expect(Object.keys(i.view().rowNotes)).toEqual(broken);
});

test("a note follows an earlier answer on the same page", () => {
  const grid = shelf([{ rule: "row.price <= MOST", message: "Above {{MOST}}" }]);
  const i = interview([{ id: "p", questions: [numeric("MOST"), grid] }]);
  expect(i.give({ MOST: 9, G: { a: at(5) } }).view("G").rowNotes).toEqual({});
  expect(i.give({ MOST: 4 }).view("G").rowNotes.a.text).toBe("Above 4");
});

test("Next names the first queried rows and counts the others", () => {
  const rows = options(...seeds(9).map((code) => ({ code, attributes: { last: 1 } })));
  const i = interview([shelf([SOFT], { options: rows })]);
  i.give({ G: Object.fromEntries(seeds(9).map((code) => [code, at(7)])) });
  expect(i.run.next().warnings.slice(4)).toEqual([
    "5: 7.00? It was 1.",
    "4 more rows are queried.",
  ]);
});

test("breaking off drops only the rows that a hard check refuses", () => {
  const i = interview([shelf([HARD])]).give({ G: { a: at(0.1), b: at(2) } });
  i.run.breakOff("Closed");
  expect(i.sent()).toEqual({ G: { b: at(2) } });
});

test("simulated respondents get past a narrow hard check", () => {
  const project = checked([
    shelf([{ rule: "row.price = option.last", message: "No" }], { required: true }),
  ]);
  for (const seed of seeds(5))
    expect(simulateInterview(project, { seed, today: TODAY }).outcome).toBe("complete");
});

test.each([
  [shelf([{ rule: "row.prize > 1", message: "No" }]), /row has no .* prize.*price/],
  [shelf([{ rule: "row.price > option.lost", message: "No" }]), /option has no .* lost.*last/],
  [shelf([], { checks: [{ rule: "row.price > 1", message: "No" }] }), /outside rowChecks/],
  [single("S", { rowChecks: [{ rule: "option = 'a'", message: "No" }] }), /not work with single/],
])("check names the mistake %#", (question, message) => {
  expect(problemsOf([question])).toEqual([expect.stringMatching(message)]);
});
