import { referencedFiles, replayCase } from "../../..";
import {
  checked,
  interview,
  multi,
  NONE_OF_THESE,
  open,
  options,
  overSeeds,
  problemsOf,
  seeds,
  tally,
  TODAY,
} from "../../../__tests__/scenario";
import { withChoice } from "../best-worst";
import { designSets, fewestSets } from "../best-worst-design";
import { bestWorst, conjoint } from "./trade-off-questions";

const designs = (count, asked) => overSeeds(count, [asked], {}, (i) => i.view().params.design);
const play = (asked, Q) => replayCase(checked([asked]), { answers: { Q } }, TODAY);

function spread(values) {
  const counts = Object.values(tally(values));
  return { kinds: counts.length, least: Math.min(...counts), most: Math.max(...counts) };
}

describe("best_worst", () => {
  test("every size of design is even and connected, and repeats no more than it must", () => {
    const faults = [];
    for (const count of [...seeds(18).slice(1), 24, 25, 40]) {
      for (const perSet of seeds(Math.min(8, count)).slice(1)) {
        for (let sets = fewestSets(count, perSet); sets <= (5 * count) / perSet; sets++) {
          const design = designSets(options(...seeds(count).map(String)), perSet, sets, 1);
          const { kinds, least, most } = spread(design.flatMap((set) => [...new Set(set)]));
          const linked = new Set(design[0]);
          for (const code of linked)
            design
              .filter((set) => set.includes(code))
              .flat()
              .forEach((other) => linked.add(other));
          const repeats = design
            .slice(1)
            .map((set, at) => set.filter((code) => design[at].includes(code)).length);
          // Three sets cannot be connected without neighbours that overlap.
          const needed =
            sets <= 3 ? perSet : count === 2 * perSet ? 1 : Math.max(0, 2 * perSet - count);
          if (
            kinds < count ||
            most - least > 1 ||
            linked.size < count ||
            repeats.some((each) => each > needed)
          )
            faults.push({ count, perSet, sets });
        }
      }
    }
    expect(faults).toEqual([]);
  });

  test("across interviews, pairs and positions are even", () => {
    const sets = designs(1000, bestWorst(10)).flat();
    const pairs = spread(
      sets.flatMap((set) => set.flatMap((a) => set.filter((b) => a < b).map((b) => [a, b]))),
    );
    const positions = spread(sets.flatMap((set) => [...set.entries()]));
    expect([sets.length, pairs.kinds, positions.kinds]).toEqual([8000, 45, 40]);
    for (const { least, most } of [pairs, positions]) expect(most / least).toBeLessThan(1.15);
  });

  test("a carried list gets a design of its own, and the answers come back with the list", () => {
    const known = multi("KNOWN", { options: options(...seeds(9)) });
    const i = interview([known, bestWorst(0, {}, { optionsFrom: "KNOWN" }), open("END")]);
    const six = ["1", "2", "3", "5", "8", "9"];
    const { design } = i.pass({ KNOWN: six }).view().params;
    expect([design.length, [...new Set(design.flat())].sort()]).toEqual([5, six]);
    const first = [{ shown: design[0], best: design[0][0], worst: design[0][1] }];
    expect(i.refusal({ Q: first })).toBe("4 sets left");
    expect(
      i
        .back()
        .pass({ KNOWN: ["4", "6", "7"] })
        .view(),
    ).toMatchObject({ value: [], params: { design: [expect.anything()] } });
    expect(
      i
        .back()
        .pass({ KNOWN: ["4"] })
        .page().id,
    ).toBe("END");
    i.back().pass({ KNOWN: six }).relaunch().run.breakOff("");
    expect(i.sent().Q).toEqual(first);
  });

  test('no set shows "None of these"', () => {
    const [sets] = designs(1, bestWorst(0, {}, { options: options(...seeds(5), NONE_OF_THESE) }));
    expect(Object.keys(tally(sets.flat()))).toEqual(["1", "2", "3", "4", "5"]);
  });

  test("an option is never both the most and the least", () => {
    const tap = (value, end, code) => withChoice(value, { index: 0, shown: ["a", "b"], end, code });
    const moved = tap(tap(null, "best", "a"), "worst", "a");
    expect(moved).toEqual([{ shown: ["a", "b"], best: null, worst: "a" }]);
    expect(tap(moved, "worst", "a")).toBeNull();
  });

  test("a case gives all options, best first", () => {
    const { Q } = play(bestWorst(5), [5, 4, 3, 2, 1]).answers;
    expect(Q).toEqual(
      Q.map(({ shown }) => ({
        shown,
        best: String(Math.max(...shown)),
        worst: String(Math.min(...shown)),
      })),
    );
    expect([Q.length, play(bestWorst(5), [5, 4]).outcome]).toEqual([4, "blocked"]);
  });
});

describe("conjoint", () => {
  test.each([
    [{ a: 4, b: 5, c: 2 }, []],
    [{ a: 2, b: 2 }, []],
    [
      { a: 4, b: 4, c: 3 },
      [
        { a: "1", b: "4" },
        { a: "4", b: "1" },
        { b: "3", c: "1" },
      ],
    ],
    [{ a: 3, b: 3 }, seeds(3).map((level) => ({ a: String(level), b: String(level) }))],
  ])("levels %j are balanced, on different cards, without %j", (levels, prohibit) => {
    for (const design of designs(60, conjoint(levels, { prohibit }))) {
      expect(design.map((set) => new Set(set.map((card) => JSON.stringify(card))).size)).toEqual(
        Array(8).fill(3),
      );
      for (const [code, count] of Object.entries(levels)) {
        expect(spread(design.flat().map((card) => card[code]))).toEqual({
          kinds: count,
          least: Math.floor(24 / count),
          most: Math.ceil(24 / count),
        });
      }
      for (const pair of prohibit)
        expect(design.flat()).not.toContainEqual(expect.objectContaining(pair));
    }
  });

  test("prohibitions that allow no balance are still kept, with a warning", () => {
    const asked = conjoint({ a: 2, b: 4 }, { prohibit: seeds(3).map((b) => ({ a: 1, b })) });
    expect(problemsOf([asked])[0]).toContain("cannot be shown equally often");
    expect(
      designs(5, asked)
        .flat(2)
        .filter(({ a, b }) => a === "1" && b !== "4"),
    ).toEqual([]);
  });

  test("a case gives the card of each set, and 0 only where none is offered", () => {
    const asked = (none) => conjoint({ a: 3, b: 3 }, { sets: 3, none });
    expect(
      play(asked(true), [2, 0, 3]).answers.Q.map(({ cards, chosen }) => [cards.length, chosen]),
    ).toEqual([
      [3, 2],
      [3, 0],
      [3, 3],
    ]);
    for (const wrong of [[2, 0, 3], [1, 4, 1], [1], [1, 1, 1, 1]])
      expect(play(asked(false), wrong).outcome).toBe("blocked");
  });

  test("the levels' pictures are published", () => {
    const asked = conjoint({ a: 2, b: 2 });
    asked.params.attributes[0].levels[1].imageRef = "b.jpg";
    expect(referencedFiles(checked([asked]))).toMatchObject([{ ref: "b.jpg" }]);
  });
});

// A stored interview is resumed and reviewed against the design that its seed gives.
test("a seed always gives the same design", () => {
  const [sets] = designs(1, bestWorst(9));
  const [cards] = designs(
    1,
    conjoint(
      { a: 3, b: 4 },
      {
        sets: 4,
        prohibit: [
          { a: 1, b: 1 },
          { a: 2, b: 2 },
        ],
      },
    ),
  );
  expect(sets.map((set) => set.join("")).join(" ")).toBe("3761 5842 9376 1584 2937 6158 4293");
  expect(cards.map((set) => set.map(({ a, b }) => a + b).join()).join(" ")).toBe(
    "13,21,31 32,21,14 12,32,23 34,24,13",
  );
});

test.each([
  ["2 cannot connect 12 options", bestWorst(12, { sets: 2 })],
  ["5 is more than the 4 options", bestWorst(4, { perSet: 5 })],
  ["only 4 can be made", conjoint({ a: 2, b: 2 }, { cards: 5 })],
  [
    "only 2 can be made",
    conjoint(
      { a: 2, b: 2 },
      {
        prohibit: [
          { a: 1, b: 1 },
          { a: 2, b: 2 },
        ],
      },
    ),
  ],
  [
    "tell their effects apart",
    conjoint(
      { a: 2, b: 2, c: 3 },
      {
        prohibit: [
          { a: 1, b: 1 },
          { a: 2, b: 2 },
        ],
      },
    ),
  ],
  [
    "can show level 1 of a",
    conjoint(
      { a: 3, b: 2 },
      {
        prohibit: [
          { a: 1, b: 1 },
          { a: 1, b: 2 },
        ],
      },
    ),
  ],
  ["b has no level 7", conjoint({ a: 3, b: 2 }, { prohibit: [{ a: 1, b: 7 }] })],
])("check refuses: %s", (cause, asked) => {
  expect(() => checked([asked])).toThrow(cause);
});
