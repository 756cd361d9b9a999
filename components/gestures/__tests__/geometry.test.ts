import fc from "fast-check";

import { offScale } from "@/lib/engine/question-types/number-scale";

import { findDropTarget } from "../drop-target";
import { fitInside, fromSpot, toSpot } from "../geometry";
import { shareOf, valueAt } from "../scale-steps";

const SEEDED = { seed: 7, numRuns: 200 };
const share = fc.double({ min: 0, max: 1, noNaN: true });
const side = fc.integer({ min: 200, max: 1400 });

test("a spot is the same on a picture of any shape in any room", () => {
  const aspect = fc.double({ min: 0.2, max: 5, noNaN: true });
  fc.assert(
    fc.property(share, share, aspect, side, side, (x, y, shape, width, height) => {
      const picture = fitInside(shape, { width, height });
      expect(picture.width / picture.height).toBeCloseTo(shape);
      expect(Math.max(picture.width / width, picture.height / height)).toBeCloseTo(1);
      const point = fromSpot({ x, y }, picture);
      const spot = toSpot({ x: point.x + 24, y: point.y + 310 }, { x: 24, y: 310, ...picture });
      expect(spot).toEqual({ x: expect.closeTo(x, 3), y: expect.closeTo(y, 3) });
    }),
    SEEDED,
  );
});

test("wherever a finger is, a slider gives a value that the engine takes", () => {
  const finger = fc.double({ min: -1, max: 2, noNaN: true });
  const steps = fc.constantFrom(0.01, 0.1, 0.25, 1, 3, 5);
  fc.assert(
    fc.property(
      finger,
      fc.integer({ min: -50, max: 50 }),
      fc.integer({ min: 5, max: 500 }),
      steps,
      (at, min, range, step) => {
        const scale = { min, max: min + range, step };
        const value = valueAt(at, scale);
        expect(offScale(value, scale)).toBeNull();
        expect(String(value)).toMatch(/^-?\d+(\.\d\d?)?$/);
        expect(valueAt(shareOf(value, scale), scale)).toBe(value);
      },
    ),
    SEEDED,
  );
});

test("a near miss lands on the edge of the nearest zone, and a wide one nowhere", () => {
  const zones = [
    { id: "board", x: 0, y: 0, width: 200, height: 100 },
    { id: "tray", x: 0, y: 120, width: 200, height: 50 },
  ];
  expect(findDropTarget(zones, { x: 210, y: 25 })).toEqual({
    zone: "board",
    spot: { x: 1, y: 0.25 },
  });
  expect(findDropTarget(zones, { x: 50, y: 115 }).zone).toBe("tray");
  expect(findDropTarget(zones, { x: 300, y: 50 })).toBeNull();
});
