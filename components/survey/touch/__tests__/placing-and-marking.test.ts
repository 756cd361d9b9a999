import fc from "fast-check";

import { areaBetween, centerOf, distanceTo } from "@/components/gestures/geometry";
import { ticksAlong } from "@/components/gestures/scale-steps";
import { touchTypes } from "@/lib/engine/question-types/touch";

import { applyStroke, readsRightToLeft } from "../marking/passage-marks";
import { movedTo, scaledArea } from "../marking/picture-marks";
import { MOST_SELECTION_BOXES, selectionOf } from "../marking/word-frames";
import { overlap, spreadMarks } from "../placing/crowd";
import {
  boxesAbove,
  boxesBeside,
  itemArea,
  nearestFree,
  pointOnLine,
  rungSize,
  scaleLine,
  shareOnLine,
} from "../placing/scale-layout";
import { trayLayout } from "../placing/tray-layout";

const SEEDED = { seed: 7, numRuns: 100 };
const share = fc.integer({ min: 0, max: 10_000 }).map((part) => part / 10_000);
const spot = fc.record({ x: share, y: share });

describe("a scale", () => {
  const board = { width: 342, height: 300 };
  const token = { width: 72, height: 72 };

  const places = fc.array(fc.oneof(fc.constantFrom(0, 0.1, 0.5, 1), share), {
    maxLength: 50,
    size: "max",
  });
  const isOutside = ({ x, y, width, height }) =>
    x < 0 || y < 0 || x + width > board.width || y + height > board.height;

  test("keeps every item on the board and clear of all others, as a token or else as a mark", () => {
    fc.assert(
      fc.property(places, fc.boolean(), fc.boolean(), (shares, upright, mirrored) => {
        const line = scaleLine(board, upright, mirrored, 24);
        const area = itemArea(line, board);
        const feet = shares.map((at) => pointOnLine(at, line));
        const rung = rungSize(feet.length, token.height, area);
        const named = upright
          ? rung && boxesBeside(feet, rung, area)
          : boxesAbove(
              feet.map((foot) => ({ ...token, foot })),
              line,
              board,
            );
        const boxes = named ?? spreadMarks(feet, area);
        expect(boxes).toHaveLength(shares.length);
        expect(boxes.filter((a) => boxes.some((b) => a !== b && overlap(a, b)))).toEqual([]);
        expect(boxes.filter(isOutside)).toEqual([]);
      }),
      SEEDED,
    );
  });

  test("rises with the reading direction, or upward", () => {
    const topLeft = { x: 0, y: 0 };
    expect(shareOnLine(topLeft, scaleLine(board, false, false, 24))).toBe(0);
    expect(shareOnLine(topLeft, scaleLine(board, false, true, 24))).toBe(1);
    expect(shareOnLine(topLeft, scaleLine(board, true, true, 24))).toBe(1);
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
    expect([3.4, 2.6].map((wanted) => nearestFree(wanted, [3], scale))).toEqual([4, 2]);
    expect(nearestFree(3, [3, 4], scale, 1)).toBe(5);
    expect(nearestFree(5, [5], scale, 1)).toBeUndefined();
  });

  test("is numbered with round values and both ends", () => {
    expect(ticksAlong(280, { min: 0, max: 100, step: 1 })).toEqual([0, 20, 40, 60, 80, 100]);
    expect(ticksAlong(900, { min: 1, max: 4, step: 1 })).toEqual([1, 2, 3, 4]);
    expect(ticksAlong(280, { min: -1, max: 1, step: 0.1 })).toEqual([-1, -0.5, 0, 0.5, 1]);
  });
});

describe("a tray", () => {
  const packs = (count) =>
    Array.from({ length: count }, (_, at) => ({ label: `Pack ${at}`, imageRef: "pack.jpg" }));

  test("shows a few items at once, and 20 on a tablet", () => {
    expect(trayLayout(packs(4), { width: 288, height: 180, beside: false }, 1).perPage).toBe(4);
    expect(trayLayout(packs(20), { width: 772, height: 320, beside: false }, 1).perPage).toBe(20);
  });

  test("always offers a tile that a finger can hit and the screen can hold", () => {
    const items = fc.array(
      fc.record({
        label: fc.lorem({ maxCount: 8 }),
        imageRef: fc.constantFrom("a.jpg", undefined),
      }),
      { minLength: 1, maxLength: 30, size: "max" },
    );
    const rooms = fc.record({
      width: fc.integer({ min: 264, max: 1120 }),
      height: fc.integer({ min: 0, max: 900 }),
      beside: fc.boolean(),
    });
    fc.assert(
      fc.property(items, rooms, fc.constantFrom(1, 2), (offered, room, fontScale) => {
        const { tile, perPage } = trayLayout(offered, room, fontScale);
        expect(perPage).toBeGreaterThanOrEqual(1);
        expect(tile.width).toBeGreaterThanOrEqual(48);
        expect(tile.width).toBeLessThan(room.width - (perPage < offered.length ? 48 : 0));
      }),
      SEEDED,
    );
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

  test("shows a stroke over its words alone, and over each just once", () => {
    const LINE = 300;
    const setInLines = (widths, mirrored) => {
      const pen = { x: 0, y: 0 };
      return widths.map((width) => {
        if (pen.x + width > LINE) Object.assign(pen, { x: 0, y: pen.y + 48 });
        pen.x += width;
        return { x: mirrored ? LINE - pen.x : pen.x - width, y: pen.y, width, height: 48 };
      });
    };
    const words = fc.array(fc.integer({ min: 10, max: LINE }), { minLength: 30, maxLength: 30 });
    fc.assert(
      fc.property(words, fc.boolean(), fc.nat(29), fc.nat(29), (widths, mirrored, from, to) => {
        const frames = setInLines(widths, mirrored);
        const boxes = selectionOf(frames, { from, to });
        const coats = (frame) =>
          boxes.filter((box) => distanceTo(box, centerOf(frame)) === 0).length;
        expect(frames.map(coats)).toEqual(
          frames.map((_, at) => Number((at - from) * (at - to) <= 0)),
        );
        expect(boxes.length).toBeLessThanOrEqual(MOST_SELECTION_BOXES);
      }),
      SEEDED,
    );
  });

  test("runs in the direction of its own first letter", () => {
    expect(["«100 عصير» fresh", "Fresh عصير"].map(readsRightToLeft)).toEqual([true, false]);
  });
});
