import { matrix, multi, numeric, open, options, problemsOf, question, single } from "./scenario";

const FIELDS = options({ code: "listed", type: "yes_no" }, { code: "price", type: "numeric" });
const ASKED = [
  numeric("YEAR", { noAnswer: true }),
  question("date", "BORN"),
  multi("KNOWN"),
  matrix("RATING"),
  matrix("SHELF", { params: { columns: FIELDS } }),
  question("marker", "LIKED", { params: { passage: "Fresh and mild" } }),
  numeric("PACKS"),
];
const loopOf = (...pages) => ({ id: "each", pages, loop: { over: "KNOWN" } });

const problemsWith = (last, more = {}) =>
  problemsOf([...ASKED, last], { blocks: [loopOf("PACKS")], ...more });
const only = (cause) => [expect.stringContaining(cause)];

test.each([
  ["PACKS * 2 > 5", "PACKS has an answer in each round"],
  ["band(PACKS, 3) = 1", "PACKS has an answer in each round"],
  ["KNOWN + 1 > 2", "KNOWN has several values"],
  ["sum(SHELF.price * 2) > 5", "SHELF has several values"],
  ["age(YEAR) > 17", "YEAR is a number, but a day is needed"],
  ["count(RATING = 3) > 1", "count() of one condition is at most 1"],
  ["count(KNOWN not in ['a', 'b']) > 1", "count() of one condition is at most 1"],
  ["count(LIKED) > 2", "count(LIKED.passages, LIKED.areas)"],
  ["YEAR.missing = 'no_answer'", "has no code no_answer (did you mean refused?)"],
  ["SHELF.a.listed = 'yes'", "has no code yes (did you mean 1?)"],
])("refuses %s", (showIf, cause) => {
  expect(problemsWith(open("Q", { showIf }))).toEqual(only(cause));
});

test.each([
  "sum(PACKS * YEAR) / count(PACKS) > inRound(PACKS + 1, 'a')",
  "count(KNOWN = 'a') + KNOWN.b + RATING.a * SHELF.a.price > 1",
  "count(LIKED.passages, LIKED.areas) > 2",
  "age(BORN + 1) > YEAR and daysBetween(BORN, today) > 0",
  "YEAR.missing in ['refused'] or SHELF.a.listed = true or SHELF.listed = 0",
])("takes %s", (showIf) => {
  expect(problemsWith(open("Q", { showIf }))).toEqual([]);
});

test("refuses a limit or a number of rounds that no answer could set", () => {
  expect(problemsWith(numeric("Q", { params: { max: "RATING" } }))).toEqual(only("several values"));
  expect(problemsWith(question("date", "Q", { params: { min: "YEAR" } }))).toEqual(
    only("a day is needed"),
  );
  const blocks = [{ id: "each", pages: ["Q"], loop: { times: "KNOWN" } }];
  expect(problemsWith(open("Q"), { blocks })).toEqual(only("KNOWN has several values"));
});

test("warns of a variable that looks like the round's, but not of a running total", () => {
  const inLoop = (value) =>
    problemsWith(open("Q", { showIf: "heavy" }), {
      blocks: [loopOf("PACKS", "Q")],
      variables: [{ id: "heavy", value }],
    });
  expect(inLoop("PACKS > 3")).toEqual(only("heavy reads PACKS of all rounds so far"));
  expect(inLoop("sum(PACKS) > 3")).toEqual([]);
});

test("checks the jump of a list's item wherever the list is used", () => {
  const lists = { answers: options("yes", { code: "no", goTo: "BORN" }) };
  const asked = single("Q", { options: [], optionsFrom: "answers" });
  expect(problemsWith(asked, { lists })).toEqual(only("jumping back"));
});
