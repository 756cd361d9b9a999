import fc from "fast-check";

import { percent } from "../draw/figure-text";
import { binsFor } from "../kinds/bins";
import { meanOf } from "../statistics";
import { Tally } from "../tally";

const SEEDED = { seed: 26, numRuns: 200 };
const values = fc
  .tuple(
    fc.uniqueArray(fc.integer({ min: -5000, max: 5000 }), { minLength: 1, size: "large" }),
    fc.constantFrom(1, 10, 100, 0.001),
  )
  .map(([numbers, divisor]) => numbers.map((number) => number / divisor).sort((a, b) => a - b));

test("every number falls into exactly one of a few bins, which have different names", () => {
  fc.assert(
    fc.property(values, (numbers) => {
      const bins = binsFor(
        numbers.map((number) => [number, 1]),
        undefined,
      );
      const homes = numbers.map(
        (number) => bins.filter(({ from, to }) => number >= from && number < to).length,
      );
      expect(new Set(homes)).toEqual(new Set([1]));
      expect(new Set(bins.map(({ label }) => label)).size).toBe(bins.length);
      expect(bins.length).toBeLessThanOrEqual(13);
    }),
    SEEDED,
  );
});

test("one mistyped number goes into an open bin, and leaves the others their chart", () => {
  const ages = Array.from({ length: 60 }, (_, at) => [20 + at, 5]);
  const labels = binsFor([...ages, [4500, 1]], undefined).map(({ label }) => label);
  expect(labels).toEqual(["20–29", "30–39", "40–49", "50–59", "60–69", "70 or more"]);
});

test("a running mean and variance equal those of all the values", () => {
  fc.assert(
    fc.property(
      values.filter(({ length }) => length > 1),
      (numbers) => {
        const tally = new Tally();
        for (const number of numbers) tally.observe("", "", number);
        const [running, whole] = [
          tally.meanOf("", ""),
          meanOf(numbers.map((number) => [number, 1])),
        ];
        expect(running.value).toBeCloseTo(whole.value, 5);
        expect(running.variance / whole.variance).toBeCloseTo(1, 9);
      },
    ),
    SEEDED,
  );
});

test("rounding never turns some into none, or most into all", () => {
  expect([0, 0.004, 0.145, 0.996, 1, NaN].map(percent)).toEqual([
    "0%",
    "<1%",
    "15%",
    ">99%",
    "100%",
    "–",
  ]);
});
