import { clamp, type Point, type Rect, type Size } from "@/components/gestures/geometry";
import type { Scale } from "@/components/gestures/scale-steps";
import { target } from "@/constants/tokens";
import { snapToStep } from "@/lib/engine/question-types/number-scale";

/** From the board's edge to the ends of the line, and to the line itself past its numbers. */
const END_INSET = 28;
const LINE_INSET = { level: 40, upright: 56 };
const STEM = { level: 18, upright: 28 };
const GAP = 6;
/** A badge stands out over the top of an item. */
const HEADROOM = 14;
const RUNG = { lowest: target.min, widest: 300 };

export interface ScaleLine {
  readonly low: Point;
  readonly high: Point;
  readonly upright: boolean;
}

/** A level line runs with the reading direction. An upright one rises on the side it starts on. */
export function scaleLine({ width, height }: Size, upright: boolean, mirrored: boolean): ScaleLine {
  const across = (x: number) => (mirrored ? width - x : x);
  if (upright) {
    const x = across(LINE_INSET.upright);
    return { low: { x, y: height - END_INSET }, high: { x, y: END_INSET }, upright };
  }
  const y = height - LINE_INSET.level;
  return { low: { x: across(END_INSET), y }, high: { x: across(width - END_INSET), y }, upright };
}

export function pointOnLine(share: number, { low, high }: ScaleLine): Point {
  "worklet";
  return { x: low.x + share * (high.x - low.x), y: low.y + share * (high.y - low.y) };
}

export function shareOnLine(point: Point, { low, high, upright }: ScaleLine): number {
  "worklet";
  const axis = upright ? "y" : "x";
  return clamp((point[axis] - low[axis]) / (high[axis] - low[axis]), 0, 1);
}

/** For each stretch, the first lane in which it covers nothing else. */
function assignLanes(stretches: readonly Pick<Rect, "x" | "width">[]): number[] {
  const laneEnds: number[] = [];
  const lanes = stretches.map(() => 0);
  for (const [index, { x, width }] of [...stretches.entries()].sort((a, b) => a[1].x - b[1].x)) {
    const free = laneEnds.findIndex((end) => end <= x);
    const lane = free < 0 ? laneEnds.length : free;
    laneEnds[lane] = x + width + GAP;
    lanes[index] = lane;
  }
  return lanes;
}

/** A box above each foot on a level line. When the lanes run out they fan, so each keeps an edge. */
export function boxesAbove(
  tokens: readonly (Size & { readonly foot: Point })[],
  line: ScaleLine,
  board: Size,
): Rect[] {
  const boxes = tokens.map(({ foot, width, height }) => ({
    x: clamp(foot.x - width / 2, GAP, board.width - width - GAP),
    width,
    height,
  }));
  const lanes = assignLanes(boxes);
  const highest = Math.max(...boxes.map(({ height }) => height));
  const floor = line.low.y - STEM.level;
  const pitch = Math.min(highest + HEADROOM, (floor - highest - HEADROOM) / Math.max(1, ...lanes));
  return boxes.map((box, at) => ({ ...box, y: floor - box.height - (lanes[at] ?? 0) * pitch }));
}

/** Moves rising numbers apart until they are a pitch from one another, within their limits. */
function spreadOut(wanted: readonly number[], pitch: number, least: number, most: number) {
  // With each one's share of the pitch taken off, all that is left to ask is that none falls.
  const slack = wanted.map((value, at) => value - at * pitch);
  return slack.map((_, at) => {
    const even = (Math.max(...slack.slice(0, at + 1)) + Math.min(...slack.slice(at))) / 2;
    return clamp(even, least, most - (wanted.length - 1) * pitch) + at * pitch;
  });
}

/** A rung beside each foot on an upright line, in their order. A crowd takes several columns. */
export function boxesBeside(
  feet: readonly Point[],
  line: ScaleLine,
  highest: number,
  board: Size,
): Rect[] {
  const length = board.height - GAP;
  const columns = Math.ceil(feet.length / Math.max(1, Math.floor(length / (RUNG.lowest + GAP))));
  const height = Math.min(highest, length / Math.ceil(feet.length / columns) - GAP);
  const start = LINE_INSET.upright + STEM.upright;
  const span = board.width - start - GAP;
  const width = clamp((span + GAP) / columns - GAP, target.min, RUNG.widest);
  const stride = Math.min(width + GAP, (span - width) / Math.max(1, columns - 1));

  const falling = [...feet].sort((a, b) => a.y - b.y);
  const tops = Array.from({ length: columns }, (_, column) => {
    const own = falling.filter((_foot, rank) => rank % columns === column);
    const wanted = own.map(({ y }) => y - height / 2);
    return spreadOut(wanted, height + GAP, GAP, length - height);
  });
  return feet.map((foot) => {
    const rank = falling.indexOf(foot);
    const out = start + (rank % columns) * stride;
    const x = line.low.x < board.width / 2 ? out : board.width - out - width;
    return { x, y: tops[rank % columns]?.[Math.floor(rank / columns)] ?? 0, width, height };
  });
}

/** The nearest step that nobody has. It looks one way only when `heading` is 1 or -1. */
export function nearestFree(wanted: number, taken: readonly number[], scale: Scale, heading = 0) {
  "worklet";
  const nearest = snapToStep(wanted, scale);
  const side = wanted > nearest ? 1 : -1;
  for (let distance = 0; distance <= taken.length; distance++) {
    for (const sign of heading ? [heading] : [side, -side]) {
      const value = snapToStep(nearest + sign * distance * scale.step, scale);
      if (!taken.includes(value)) return value;
    }
  }
  return undefined;
}

/** The value for an item that is let go at this point. */
export function valueAtPoint(
  point: Point,
  line: ScaleLine,
  taken: readonly number[],
  scale: Scale,
) {
  "worklet";
  return nearestFree(scale.min + shareOnLine(point, line) * (scale.max - scale.min), taken, scale);
}
