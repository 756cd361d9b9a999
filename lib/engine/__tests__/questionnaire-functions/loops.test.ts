import {
  interview,
  matrix,
  multi,
  numeric,
  open,
  options,
  overSeeds,
  single,
  tally,
} from "../scenario";

const looped = (loop, pages = ["RATE"]) => ({ blocks: [{ id: "each", pages, loop }] });
const PAGES = [multi("USED"), numeric("RATE"), open("END")];

test("47. repeats a block for each item, and keeps answers with their item", () => {
  const i = interview(PAGES, looped({ over: "USED" }));
  i.pass({ USED: ["a", "c"] }, { RATE: 1 }, { RATE: 3 })
    .back(3)
    .pass({ USED: ["c", "d"] });
  expect(i.view()).toMatchObject({ key: "RATE[c]", value: 3 });
  i.pass().relaunch().pass({ RATE: 4 }, {});
  expect(i.sent()).toEqual({ USED: ["c", "d"], "RATE[c]": 3, "RATE[d]": 4, END: null });
});

test("47. passes over a loop with no items, and leaves it by a jump", () => {
  const stop = single("MORE", { options: options("yes", { code: "no", goTo: "END" }) });
  const start = () =>
    interview([multi("USED"), stop, open("END")], looped({ over: "USED" }, ["MORE"]));
  expect(start().pass().page().id).toBe("END");
  expect(
    start()
      .pass({ USED: ["a", "b", "c"] }, { MORE: "yes" }, { MORE: "no" })
      .page().id,
  ).toBe("END");
});

test("48. repeats a block as often as a number says, and at most 100 times", () => {
  const rounds = (N) =>
    interview([numeric("N"), numeric("RATE")], looped({ times: "N" }))
      .pass({ N })
      .remainingPages();
  expect(rounds(2)).toEqual(["RATE[1]", "RATE[2]"]);
  expect([0, -1, null, 5000].map((count) => rounds(count).length)).toEqual([0, 0, 0, 100]);
});

test("49. rotates the rounds and caps their number", () => {
  const seen = overSeeds(80, PAGES, looped({ over: "USED", rotate: "random", max: 2 }), (i) =>
    i
      .pass({ USED: ["a", "b", "c"] })
      .remainingPages()
      .join("")
      .replace(/[^a-d]/g, ""),
  );
  expect(Object.keys(tally(seen)).sort()).toEqual(["ab", "ac", "ba", "bc", "ca", "cb"]);
});

test("49. repeats and skips no round when the language changes under an alphabetical loop", () => {
  const fruit = [
    { code: "p", label: { en: "Pear", de: "Birne" } },
    { code: "c", label: { en: "Cherry", de: "Kirsche" } },
  ];
  const i = interview([numeric("RATE")], {
    languages: ["en", "de"],
    lists: { fruit },
    ...looped({ over: "fruit", rotate: "alphabetical" }),
  });
  i.pass({ RATE: 1 }).run.setLanguage("de");
  expect(i.page().round).toEqual({ code: "p", label: "Birne", number: 2, count: 2 });
});

test("50. uses the current item in text and conditions", () => {
  const cars = options({ code: "a", attributes: { electric: true } }, "b");
  const questions = [
    numeric("RATE", { text: "Car {{roundNumber}}: {{item}}, rated {{FIRST[item]}}" }),
    open("RANGE", { showIf: "item.electric" }),
    open("WHY", { showIf: "RATE < 3 and item = 'b'" }),
  ];
  const i = interview([matrix("FIRST"), { id: "car", questions }], {
    lists: { cars },
    ...looped({ over: "cars" }, ["car"]),
  });
  i.pass({ FIRST: { a: "1", b: "3" } }).give({ RATE: 1 });
  expect(i.shown()).toEqual(["RATE", "RANGE"]);
  expect(i.pass().view().plainText).toBe("Car 2: B, rated 3");
  expect(i.shown()).toEqual(["RATE"]);
  expect(i.give({ RATE: 2 }).shown()).toEqual(["RATE", "WHY"]);
});

test("51. uses one round's answer, or all of them, after the loop", () => {
  const summary = open("END", {
    text: "{{RATE}}; mean {{mean(RATE)}}; C got {{inRound(RATE, 'c')}}",
    showIf: "RATE > 4",
  });
  const i = interview([multi("USED"), numeric("RATE"), summary], looped({ over: "USED" }));
  i.pass({ USED: ["a", "c"] }, { RATE: 2 }, { RATE: 5 });
  expect(i.view().plainText).toBe("2 and 5; mean 3.5; C got 5");
  expect(
    i
      .back(3)
      .pass({ USED: ["a"] }, {})
      .content().outcome,
  ).toBe("complete");
});

test("51. offers after the loop what an option's condition on the item let be chosen", () => {
  const rivals = options("a", "b", "c").map((rival) => ({ ...rival, showIf: "option != item" }));
  const i = interview(
    [
      multi("USED"),
      single("RIVAL", { options: rivals }),
      single("BEST", { options: [], optionsFrom: "RIVAL" }),
    ],
    { blocks: [{ id: "each", pages: ["RIVAL"], loop: { over: "USED" } }] },
  );
  expect(i.pass({ USED: ["a", "b"] }).codes()).toEqual(["b", "c"]);
  expect(i.pass({ RIVAL: "c" }, { RIVAL: "a" }).codes()).toEqual(["a", "c"]);
});

test.each([
  ["count(AGE >= 18)", 2],
  ["count(AGE >= 18 and USES = 'b')", 1],
  ["count(USES != 'a')", 1],
  ["count(USES)", 3],
  ["count(answered(USES))", 2],
  ["count(AGE > mean(AGE))", 2],
  ["sum(AGE * TRIPS)", 180],
  ["mean(band(AGE, 18, 45))", 2],
  ["max(sum(TRIPS), 1)", 4],
  ["sum(inRound(AGE, 1), inRound(AGE, '02'))", 90],
  ["inRound(count(USES), 2)", 2],
  ["if(USES.b, 1, 0)", 1],
  ["if(USES.c, 1, 0)", 0],
])("51. works out %s over the rounds", (value, expected) => {
  const person = { id: "person", questions: [numeric("AGE"), multi("USES"), numeric("TRIPS")] };
  const i = interview([person], {
    lists: { people: options("01", "02", "03") },
    variables: [{ id: "result", value }],
    ...looped({ over: "people" }, ["person"]),
  });
  i.pass({ AGE: 40, USES: ["a"], TRIPS: 2 }, { AGE: 50, USES: ["a", "b"], TRIPS: 2 }, { AGE: 6 });
  expect(i.content().variables.result).toBe(expected);
});

test("51. sums up one loop in each round of another", () => {
  const i = interview(
    [multi("USES"), open("WHY", { text: "{{count(USES = item)}} use {{item}}" })],
    {
      blocks: [
        { id: "people", pages: ["USES"], loop: { times: 2 } },
        { id: "brands", pages: ["WHY"], loop: { over: "USES" } },
      ],
    },
  );
  expect(i.pass({ USES: ["a"] }, { USES: ["a", "b"] }).view().plainText).toBe("2 use A");
  expect(i.pass().view().plainText).toBe("1 use B");
});
