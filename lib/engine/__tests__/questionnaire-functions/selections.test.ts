import { EMPTY_MEMORY } from "../..";
import {
  ABCD,
  begin,
  checked,
  interview,
  matrix,
  multi,
  NONE_OF_THESE,
  open,
  options,
  OTHER,
  overSeeds,
  question,
  seeds,
  single,
  tally,
} from "../scenario";

const lists = { brands: ABCD };
const from = (optionsFrom, more) => question("multi", "TO", { optionsFrom, ...more });
const known = multi("Q1", { options: [...ABCD, OTHER, NONE_OF_THESE] });

test("16. shares a named list, as options and as columns", () => {
  const grid = question("matrix", "GRID", { options: options("cheap"), columnsFrom: "brands" });
  const i = interview([from("brands", { options: [NONE_OF_THESE] }), grid], { lists });
  expect(i.codes()).toEqual(["a", "b", "c", "d", "none"]);
  expect(i.pass({ TO: ["b"] }, { GRID: { cheap: "d" } }).sent()).toEqual({
    TO: ["b"],
    GRID: { cheap: "d" },
  });
});

test("17. reads the attributes of list items in texts, conditions and filters", () => {
  const stores = options(
    ...["north", "south", "north"].map((region, at) => ({
      code: `s${at}`,
      attributes: { region },
    })),
  );
  const nearby = from(
    { list: "stores", where: "option.region = STORE.region" },
    { text: "In the {{STORE.region}}", showIf: "STORE.region = 'north'" },
  );
  const pages = [question("single", "STORE", { optionsFrom: "stores" }), nearby];
  const i = interview(pages, { lists: { stores } }).pass({ STORE: "s0" });
  expect([i.view().plainText, i.codes()]).toEqual(["In the north", ["s0", "s2"]]);
  expect(i.back().pass({ STORE: "s1" }).content().outcome).toBe("complete");
});

test("18. offers what was chosen, and lets no choice survive that is no longer offered", () => {
  const i = interview([known, from("Q1")]).pass({ Q1: ["c", "a"] });
  expect(i.codes()).toEqual(["a", "c"]);
  i.give({ TO: ["a", "c"] })
    .back()
    .pass({ Q1: ["c", "d"] });
  expect(i.view().value).toEqual(["c"]);
  expect(i.pass().entry("TO")).toMatchObject({ value: ["c"], order: ["c", "d"] });
});

test("19. offers what was not chosen, without other and none", () => {
  expect(
    interview([known, from({ notChosenIn: "Q1" })])
      .pass({ Q1: ["b"] })
      .codes(),
  ).toEqual(["a", "c", "d"]);
});

test("20. offers what was shown", () => {
  const i = interview(
    [
      question("multi", "Q1", { optionsFrom: { list: "brands", pick: 2 } }),
      from({ shownIn: "Q1" }),
    ],
    { lists },
  );
  const shown = i.codes();
  expect(shown).toHaveLength(2);
  expect(i.pass().codes()).toEqual(shown);
});

test("21. offers what was chosen in any, or in all, of several questions", () => {
  const offered = (rules) =>
    interview([multi("Q1"), multi("Q2"), from(rules)])
      .pass({ Q1: ["a", "b"] }, { Q2: ["b", "d"] })
      .codes();
  expect(offered({ chosenIn: ["Q1", "Q2"] })).toEqual(["a", "b", "d"]);
  expect(offered({ chosenInAll: ["Q1", "Q2"] })).toEqual(["b"]);
  expect(offered({ chosenIn: "Q1", notChosenIn: "Q2" })).toEqual(["a"]);
});

test("22. offers the rows that got certain ratings", () => {
  const i = interview([matrix("Q1"), from({ ratedIn: "Q1", ratings: [1, 2] })]);
  expect(i.pass({ Q1: { a: "3", b: "1", d: "2" } }).codes()).toEqual(["b", "d"]);
});

test("23. offers the top of a ranking or an allocation", () => {
  const top = (type, answer) =>
    interview([question(type, "Q1", { options: ABCD }), from({ topOf: "Q1", top: 2 })])
      .pass({ Q1: answer })
      .codes();
  expect(top("ranking", ["d", "b", "a", "c"])).toEqual(["b", "d"]);
  expect(top("point_allocation", { a: 30, b: 10, c: 60 })).toEqual(["a", "c"]);
  expect(top("point_allocation", { a: 0, b: 100 })).toEqual(["b"]);
});

test("24. offers some at random, evenly, and the same after a relaunch", () => {
  const pages = [from({ list: "brands", pick: 2 })];
  const drawn = tally(overSeeds(400, pages, { lists }, (i) => i.codes()).flat());
  for (const { code } of ABCD) expect(Math.abs(drawn[code] - 200)).toBeLessThan(40);
  const i = interview(pages, { lists });
  expect(i.codes()).toEqual(i.relaunch().codes());
});

test("25. offers those asked least on this device, fixed for the interview", () => {
  const project = checked([from({ list: "brands", pick: 1, pickBy: "least_asked" })], { lists });
  let memory = EMPTY_MEMORY;
  const asked = seeds(8).map((rotationSeed) => {
    const i = begin(project, { rotationSeed, memory });
    const [code] = i.codes();
    const meanwhile = { ...memory, balance: { [`options:TO:${code}`]: 99 } };
    expect(i.relaunch({ memory: meanwhile }).codes()).toEqual([code]);
    memory = i.pass().run.remember(memory);
    return code;
  });
  expect(tally(asked)).toEqual({ a: 2, b: 2, c: 2, d: 2 });
});

test("26. always offers certain options as well", () => {
  const i = interview([known, from({ chosenIn: "Q1", always: ["d", "none"] })]);
  expect(i.pass({ Q1: ["a"] }).codes()).toEqual(["a", "d", "none"]);
});

test("27. carries the text typed for other forward as a label, and never as a template", () => {
  const i = interview([known, from("Q1"), question("single", "BEST", { optionsFrom: "TO" })]);
  i.give({ Q1: ["a", "other"] }).run.setOther("Q1", "other", " {{Q1}} *Fizz* ");
  expect(i.pass().labels()).toEqual(["A", "{{Q1}} *Fizz*"]);
  expect(
    i
      .pass({ TO: ["other"] })
      .relaunch()
      .labels(),
  ).toEqual(["{{Q1}} *Fizz*"]);
});

test("28. skips a question that has nothing left to offer", () => {
  const i = interview([
    known,
    from("Q1", { required: true, options: [NONE_OF_THESE] }),
    open("END"),
  ]);
  expect(i.pass({ Q1: ["none"] }, {}).sent()).toEqual({ Q1: ["none"], END: null });
});

test("29. answers a question by itself when one option is left", () => {
  const best = question("single", "BEST", { optionsFrom: "Q1", autoAnswer: true });
  const i = interview([known, best, single("WHY", { text: "Why {{BEST}}?" })]).pass({ Q1: ["c"] });
  expect(i.view().plainText).toBe("Why C?");
  expect(i.entry("BEST")).toMatchObject({ value: "c", source: "auto" });
  i.relaunch()
    .back()
    .pass({ Q1: ["c", "d"] });
  expect(i.view()).toMatchObject({ id: "BEST", value: null });
});

test("29. keeps a choice beneath the automatic answer, through a relaunch", () => {
  const main = single("MAIN", { options: [], optionsFrom: "USED", autoAnswer: true });
  const i = interview([multi("USED"), main, single("END")]);
  i.pass({ USED: ["a", "b"] }, { MAIN: "a" }).back(2);
  i.pass({ USED: ["a"] })
    .relaunch()
    .back();
  expect(i.pass({ USED: ["a", "b"] }).view().value).toBe("a");
});
