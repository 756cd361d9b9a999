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
  overSeeds,
  question,
  seeds,
  single,
  tally,
} from "../scenario";

const orders = (more, count = 100) =>
  tally(overSeeds(count, [single("Q", more)], {}, (i) => i.codes().join("")));
const distinct = (counts) => Object.keys(counts).sort();
const routes = (ids, blocks, count = 60) =>
  tally(
    overSeeds(
      count,
      [...ids].map((id) => open(id)),
      { blocks },
      (i) => i.remainingPages().join(""),
    ),
  );

function chiSquare(counts, expected) {
  return Object.values(counts).reduce((sum, count) => sum + (count - expected) ** 2 / expected, 0);
}

test("30. makes every random order equally likely over neighbouring seeds", () => {
  const counts = orders({ rotate: "random", options: options(1, 2, 3, 4) }, 2400);
  expect(distinct(counts)).toHaveLength(24);
  expect(chiSquare(counts, 100)).toBeLessThan(50);
});

test("30. orders by the seed and the question's id alone", () => {
  const [first, second] = ["Q1", "Q2"].map((id) => single(id, { rotate: "random" }));
  const pairs = overSeeds(480, [{ id: "p", questions: [first, second] }], {}, (i) => [
    i.codes("Q1").join(""),
    i.codes("Q2").join(""),
  ]);
  expect(pairs.filter(([a, b]) => a === b).length).toBeLessThan(40);
  expect(
    interview([open("NEW"), second])
      .pass()
      .relaunch()
      .codes()
      .join(""),
  ).toBe(pairs[0][1]);
});

test("31. reverses always", () => {
  expect(distinct(orders({ rotate: "reverse" }))).toEqual(["dcba"]);
});

test("32. reverses in half of the interviews", () => {
  const counts = orders({ rotate: "flip" }, 400);
  expect(distinct(counts)).toEqual(["abcd", "dcba"]);
  expect(Math.abs(counts.abcd - 200)).toBeLessThan(35);
});

test("33. goes round from a random start", () => {
  expect(distinct(orders({ rotate: "cyclic" }))).toEqual(["abcd", "bcda", "cdab", "dabc"]);
});

test("34. sorts in the interview's language, and stores the order that was shown", () => {
  const countries = [
    { code: "ch", label: { en: "Switzerland", de: "Schweiz" } },
    { code: "at", label: { en: "Austria", de: "Österreich" } },
    { code: "de", label: { en: "Germany", de: "Deutschland" } },
  ];
  const i = interview([single("Q", { rotate: "alphabetical", options: countries }), open("END")], {
    languages: ["en", "de"],
  });
  expect(i.codes()).toEqual(["at", "de", "ch"]);
  i.run.setLanguage("de");
  expect(i.codes()).toEqual(["de", "at", "ch"]);
  i.pass().run.setLanguage("en");
  expect(i.relaunch().entry("Q").order).toEqual(["de", "at", "ch"]);
});

test.each(["random", "reverse", "flip", "cyclic", "alphabetical"])(
  "35, 36. keeps exclusive options last and anchored ones in place: %s",
  (rotate) => {
    const list = options("e", "d", { code: "X", anchor: true }, NONE_OF_THESE, "b", "a");
    for (const order of distinct(orders({ rotate, options: list }, 30)))
      expect(order).toMatch(/^..X..none$/);
  },
);

test("37. rotates groups within and among themselves, under their headings", () => {
  const list = [
    ...ABCD.map((item, at) => ({ ...item, group: at % 2 ? "cold" : "hot" })),
    ...options("z"),
    NONE_OF_THESE,
  ];
  const more = {
    options: list,
    groups: options("hot", "cold"),
    rotate: "random",
    rotateGroups: "random",
  };
  const seen = distinct(orders(more));
  expect(seen).toHaveLength(8);
  for (const order of seen) expect(order).toMatch(/^([ac]{2}[bd]{2}|[bd]{2}[ac]{2})znone$/);
  expect(
    interview([single("Q", more)])
      .view()
      .options.find(({ code }) => code === "b").heading,
  ).toBe("COLD");
});

test.each(["random", "cyclic"])("38. keeps the %s order of an earlier question", (rotate) => {
  const pages = [
    multi("Q1", { rotate }),
    question("single", "Q2", { optionsFrom: "Q1", orderLike: "Q1" }),
  ];
  overSeeds(20, pages, {}, (i) => {
    const expected = i.codes().filter((code) => code !== "b");
    expect(i.pass({ Q1: ["a", "c", "d"] }).codes()).toEqual(expected);
  });
});

test("39. rotates the columns of a matrix", () => {
  const seen = overSeeds(30, [matrix("Q", { rotateColumns: "flip" })], {}, (i) =>
    i
      .view()
      .columns.map(({ code }) => code)
      .join(""),
  );
  expect(distinct(tally(seen))).toEqual(["123", "321"]);
});

test("40. rotates the questions of a page", () => {
  const page = {
    id: "p",
    rotate: "random",
    questions: [open("a"), open("b"), open("z", { anchor: true })],
  };
  expect(distinct(tally(overSeeds(30, [page], {}, (i) => i.shown().join(""))))).toEqual([
    "abz",
    "baz",
  ]);
});

test("41. rotates the pages of a block", () => {
  expect(distinct(routes("xabz", [{ id: "B", pages: ["a", "b"], rotate: "random" }]))).toEqual([
    "xabz",
    "xbaz",
  ]);
});

const PAIRS = [
  { id: "one", pages: ["a", "b"] },
  { id: "two", pages: ["c", "d"] },
];

test("42. rotates blocks", () => {
  expect(
    distinct(routes("abcd", [...PAIRS, { id: "all", blocks: ["one", "two"], rotate: "random" }])),
  ).toEqual(["abcd", "cdab"]);
});

test("43. asks some of several blocks, at random or evenly", () => {
  const monadic = { id: "all", blocks: ["one", "two"], pick: 1 };
  expect(distinct(routes("abcdz", [...PAIRS, monadic]))).toEqual(["abz", "cdz"]);

  const project = checked(
    [..."abcd"].map((id) => open(id)),
    { blocks: [...PAIRS, { ...monadic, pickBy: "least_asked" }] },
  );
  let memory = EMPTY_MEMORY;
  const seen = seeds(10).map((rotationSeed) => {
    const i = begin(project, { rotationSeed, memory });
    const route = i.remainingPages().join("");
    memory = i.run.remember(memory);
    return route;
  });
  expect(tally(seen)).toEqual({ ab: 5, cd: 5 });
});

const groups = [{ code: "test", weight: 3 }, { code: "control" }];

test("43. draws only among the blocks that the respondent may see", () => {
  const drawn = (pages, answer) => {
    const blocks = [{ id: "concepts", pages, pick: 1 }];
    const adults = { id: "wine", showIf: "ADULT = 'a'", text: "Wine" };
    const all = [{ id: "age", anchor: true, questions: [single("ADULT")] }, adults, open("tea")];
    const seen = overSeeds(30, all, { blocks }, (i) => i.pass({ ADULT: answer }).remainingPages());
    return Object.keys(tally(seen)).sort();
  };
  expect(drawn(["wine", "tea"], "b")).toEqual(["tea"]);
  expect(drawn(["wine", "tea"], "a")).toEqual(["tea", "wine"]);
  expect(drawn(["age", "wine", "tea"], "a")).toEqual(["tea", "wine"]);
});

test("44. splits into random groups by weight", () => {
  const pages = [open("AD", { showIf: "CELL = 'test'" }), open("END")];
  const seen = tally(
    overSeeds(
      800,
      pages,
      { splits: [{ id: "CELL", groups }] },
      (i) => `${i.content().variables.CELL} ${i.page().id}`,
    ),
  );
  expect(distinct(seen)).toEqual(["control END", "test AD"]);
  expect(Math.abs(seen["test AD"] - 600)).toBeLessThan(45);
});

test("45. keeps groups even among this device's completes", () => {
  const screener = single("Q", { options: options("in", { code: "out", end: "screened_out" }) });
  const project = checked([screener], { splits: [{ id: "CELL", groups, even: true }] });
  let memory = EMPTY_MEMORY;
  const completes = seeds(24).flatMap((rotationSeed) => {
    const i = begin(project, { rotationSeed, memory }).pass({ Q: rotationSeed % 3 ? "in" : "out" });
    memory = i.run.remember(memory);
    return i.content().outcome === "complete" ? i.content().variables.CELL : [];
  });
  expect(tally(completes)).toEqual({ test: 12, control: 4 });
});

test("46. stores the order shown, when rotated or filtered", () => {
  const i = interview([
    single("PLAIN"),
    matrix("Q", { rotate: "random", rotateColumns: "reverse" }),
  ]).pass();
  const order = i.codes();
  expect(i.pass().entry("Q")).toMatchObject({ order, columnOrder: ["3", "2", "1"] });
  expect(i.entry("PLAIN")).not.toHaveProperty("order");
});
