import fc from "fast-check";

import { LIMITS, storedSize } from "..";
import { shownCodes, storeOrder } from "../ordering/stored-order";
import { fractionFor, seedFor } from "../ordering/random";
import { interview, seeds, single } from "./scenario";

const BRANDS = ["Zeta", "école", "Émile", "apfel", "Ärger", "Eden", "Молоко", "айран"];
const products = seeds(5000).map((number) => ({
  code: `P${number}`,
  label: `${BRANDS[number % BRANDS.length]} ${seedFor(number, "size") % 9000} g`,
  attributes: { stocked: fractionFor(number, "stocked") < 0.5 },
}));
const STOCKED = { list: "products", where: "option.stocked" };

function inRounds(times, more) {
  const blocks = [{ id: "b", pages: ["Q"], loop: { times } }];
  return interview([single("Q", { options: [], ...more }), { id: "end", text: "End" }], {
    lists: { products },
    blocks,
  });
}

test("a list that is shown as it is stores no order", () => {
  expect(inRounds(1, { optionsFrom: "products" }).entry("Q[1]")).not.toHaveProperty("order");
});

test.each(["none", "random", "reverse", "cyclic", "alphabetical"])(
  "half of 5,000 items, rotated by %s, are stored exactly in 3 kB",
  (rotate) => {
    const i = inRounds(1, { optionsFrom: STOCKED, rotate });
    const { order } = i.entry("Q[1]");
    expect(shownCodes(order, products)).toEqual(i.codes());
    expect(storedSize(order)).toBeLessThan(3000);
  },
);

test.each(["random", "alphabetical"])(
  "a list in 100 groups, rotated by %s, is as short",
  (rotate) => {
    const grouped = products.map((item, at) => ({ ...item, group: `Shelf ${at % 100}` }));
    const asked = single("Q", { options: [], optionsFrom: STOCKED, rotate, rotateGroups: rotate });
    const i = interview([asked], { lists: { products: grouped } });
    expect(shownCodes(i.entry("Q").order, grouped)).toEqual(i.codes());
    expect(storedSize(i.entry("Q").order)).toBeLessThan(3200);
  },
);

test("100 rounds over a filtered and sorted list of 5,000 items fit in an interview", () => {
  const i = inRounds(100, { optionsFrom: STOCKED, rotate: "alphabetical" });
  expect(i.remainingPages()).toHaveLength(101);
  expect(storedSize(i.content().answers)).toBeLessThan(LIMITS.interviewBytes / 3);
});

test("any part of a list, in any order, is read back as it was shown", () => {
  const all = products.slice(0, 200);
  const part = fc.oneof(
    fc.subarray(all, { minLength: 45 }),
    fc.shuffledSubarray(all, { minLength: 45 }),
  );
  const anyBase = fc.record({ seed: fc.nat(), language: fc.constant("en") }, { requiredKeys: [] });
  const property = fc.property(part, anyBase, (shown, base) => {
    expect(shownCodes(storeOrder(shown, all, base), all)).toEqual(shown.map(({ code }) => code));
  });
  fc.assert(property, { seed: 1 });
  expect(() => shownCodes(storeOrder(products, products), all)).toThrow(RangeError);
});
