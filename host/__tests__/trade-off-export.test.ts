import { createRandom } from "@/lib/engine";
import { file, overSeeds } from "@/lib/engine/__tests__/scenario";
import {
  bestWorst,
  conjoint,
} from "@/lib/engine/question-types/trade-offs/__tests__/trade-off-questions";

import { exported } from "./exported";

/** Each of 300 respondents ranks what a set shows by its known worth, with the noise of a logit model. */
async function choicesOf(asked, answerSet) {
  const random = createRandom(7);
  const noise = () => -Math.log(-Math.log(random.int(1, 9999) / 10_000));
  const rank = (items, worth) =>
    items
      .map((item) => ({ item, felt: worth(item) + noise() }))
      .sort((a, b) => b.felt - a.felt)
      .map(({ item }) => item);
  const interviews = overSeeds(300, [asked], {}, (i) => {
    const Q = i.view().params.design.map((set) => answerSet(set, rank));
    return { answers: i.pass({ Q }).content().answers };
  });
  const { table, unplaced } = await exported({ hash: file([asked]) }, interviews);
  expect(unplaced).toEqual([]);
  return table("Q_choices");
}

/** The codes in one column, from the highest mean of `points` to the lowest. */
function orderOf(rows, column, points) {
  const mean = (code) => {
    const own = rows.filter((row) => row[column] === code);
    return own.reduce((total, row) => total + points(row), 0) / own.length;
  };
  return [...new Set(rows.map((row) => row[column]))]
    .filter(Boolean)
    .sort((a, b) => mean(b) - mean(a));
}

test("the order of known preferences is recovered from a best_worst export", async () => {
  const order = ["7", "1", "9", "3", "10", "2", "8", "5", "4", "6"];
  const rows = await choicesOf(bestWorst(10), (shown, rank) => {
    const ranked = rank(shown, (code) => -0.4 * order.indexOf(code));
    return { shown, best: ranked[0], worst: ranked.at(-1) };
  });

  expect(rows).toHaveLength(300 * 8 * 4);
  expect(orderOf(rows, "option", ({ best, worst }) => best - worst)).toEqual(order);
});

test("the order of known part-worths is recovered from a conjoint export", async () => {
  const orders = {
    brand: ["3", "1", "4", "2"],
    price: ["1", "2", "3", "4"],
    size: ["2", "3", "1"],
  };
  const asked = conjoint(
    { brand: 4, price: 4, size: 3 },
    { none: true, prohibit: [{ brand: 1, size: 3 }] },
  );
  const worth = (card) =>
    card
      ? Object.keys(orders).reduce((sum, key) => sum - 0.5 * orders[key].indexOf(card[key]), 0)
      : -2;
  const rows = await choicesOf(asked, (cards, rank) => ({
    cards,
    chosen: rank([0, 1, 2, 3], (number) => worth(cards[number - 1]))[0],
  }));

  expect(rows).toHaveLength(300 * 8 * 4);
  expect(rows.filter(({ chosen }) => chosen === "1")).toHaveLength(300 * 8);
  expect(rows[3]).toMatchObject({ set: "1", card: "0", none: "1", brand: "" });
  for (const [attribute, order] of Object.entries(orders))
    expect(orderOf(rows, attribute, ({ chosen }) => Number(chosen))).toEqual(order);
});
