import fc from "fast-check";

import { areaBetween } from "@/components/gestures/geometry";
import { touchTypes } from "@/lib/engine/question-types/touch";

import { applyStroke, readsRightToLeft } from "../marking/passage-marks";
import { movedTo, scaledArea } from "../marking/picture-marks";
import {
  boxesBeside,
  nearestFree,
  pointOnLine,
  scaleLine,
  shareOnLine,
  tickValues,
} from "../placing/scale-layout";

const SEEDED = { seed: 7, numRuns: 100 };
const share = fc.integer({ min: 0, max: 10_000 }).map((part) => part / 10_000);
const spot = fc.record({ x: share, y: share });

describe("a scale", () => {
  const board = { width: 342, height: 300 };
  const token = { width: 72, height: 72 };

  test("keeps every item on the board and none wholly under another, even 20 tied ones", () => {
    const places = fc.array(fc.constantFrom(0, 0.1, 0.5, 1), { maxLength: 20, size: "max" });
    fc.assert(
      fc.property(places, fc.boolean(), fc.boolean(), (shares, upright, mirrored) => {
        const line = scaleLine(board, upright, mirrored);
        const boxes = boxesBeside(
          shares.map((at) => pointOnLine(at, line)),
          line,
          token,
          board,
        );
        expect(new Set(boxes.map(({ x, y }) => `${x} ${y}`)).size).toBe(shares.length);
        const outside = ({ x, y }) =>
          x < 0 || y < 0 || x + token.width > board.width || y + token.height > board.height;
        expect(boxes.filter(outside)).toEqual([]);
      }),
      SEEDED,
    );
  });

  test("rises with the reading direction, or upward", () => {
    const topLeft = { x: 0, y: 0 };
    expect(shareOnLine(topLeft, scaleLine(board, false, false))).toBe(0);
    expect(shareOnLine(topLeft, scaleLine(board, false, true))).toBe(1);
    expect(shareOnLine(topLeft, scaleLine(board, true, true))).toBe(1);
  });

  test("finds a free place while there is one", () => {
    const scale = { min: 1, max: 5, step: 1 };
    fc.assert(
      fc.property(
        fc.subarray([1, 2, 3, 4, 5], { maxLength: 4 }),
        fc.integer({ min: 1, max: 5 }),
        (taken, wanted) => {
          const free = [1, 2, 3, 4, 5].filter((place) => !taken.includes(place));
          free.sort((a, b) => Math.abs(a - wanted) - Math.abs(b - wanted));
          expect(nearestFree(wanted, taken, scale)).toBe(free[0]);
        },
      ),
      SEEDED,
    );
    expect(nearestFree(3, [3, 4], scale, 1)).toBe(5);
    expect(nearestFree(5, [5], scale, 1)).toBeUndefined();
  });

  test("is numbered with round values and both ends", () => {
    expect(tickValues({ min: 0, max: 100, step: 1 }, 6)).toEqual([0, 20, 40, 60, 80, 100]);
    expect(tickValues({ min: 1, max: 4, step: 1 }, 10)).toEqual([1, 2, 3, 4]);
    expect(tickValues({ min: -1, max: 1, step: 0.1 }, 5)).toEqual([-1, -0.5, 0, 0.5, 1]);
  });
});

test("an area stays one that the engine takes, however it is drawn, moved and resized", () => {
  fc.assert(
    fc.property(
      spot,
      spot,
      spot,
      fc.constantFrom(0.1, 0.8, 1.25, 50),
      (from, to, target, factor) => {
        const drawn = scaledArea(areaBetween(from, to), 1);
        const areas = [drawn, movedTo(drawn, target), scaledArea(movedTo(drawn, target), factor)];
        expect(touchTypes.marker.value.safeParse({ areas }).error).toBeUndefined();
      },
    ),
    SEEDED,
  );
});

describe("a passage", () => {
  const passage = "Fresh, cold and never sweet.";
  const strokes = (...made) =>
    made
      .reduce((marks, [from, to, code]) => applyStroke(passage, marks, { from, to }, { code }), [])
      .map(({ start, end, text, code }) => `${code} ${start}-${end} ${text}`);

  test("joins neighbours of one pen, whichever way they were swiped", () => {
    expect(strokes([0, 0, "a"], [2, 1, "a"])).toEqual(["a 0-15 Fresh, cold and"]);
  });

  test("is split by another pen, and wiped by the same one", () => {
    expect(strokes([0, 4, "a"], [2, 2, "b"])).toEqual([
      "a 0-11 Fresh, cold",
      "b 12-15 and",
      "a 16-27 never sweet",
    ]);
    expect(strokes([0, 4, "a"], [1, 4, "a"])).toEqual(["a 0-5 Fresh"]);
  });

  test("runs in the direction of its own first letter", () => {
    expect(["«100 عصير» fresh", "Fresh عصير"].map(readsRightToLeft)).toEqual([true, false]);
  });
});
