import { clamp, type Point, type Rect, type Size } from "@/components/gestures/geometry";
import type { Scale } from "@/components/gestures/scale-steps";
import { snapToStep } from "@/lib/engine/question-types/number-scale";

/** From the board's edge to the ends of the line, and to the line itself past its numbers. */
const END_INSET = 28;
const LINE_INSET = { level: 34, upright: 24 };
const STEM = { level: 14, upright: 20 };
const GAP = 6;
/** A badge stands out over the top of an item. */
const HEADROOM = 14;
const RUNG = { lowest: 40, widest: 300 };

export interface ScaleLine {
  readonly low: Point;
  readonly high: Point;
  readonly upright: boolean;
}

/**
 * A horizontal line runs in the reading direction. A vertical one rises on the side where reading
 * starts.
 */
export function scaleLine(
  { width, height }: Size,
  upright: boolean,
  mirrored: boolean,
  numberWidth: number,
): ScaleLine {
  const across = (x: number) => (mirrored ? width - x : x);
  if (upright) {
    const x = across(LINE_INSET.upright + numberWidth);
    return { low: { x, y: height - END_INSET }, high: { x, y: END_INSET }, upright };
  }
  const y = height - LINE_INSET.level;
  const inset = Math.max(END_INSET, numberWidth / 2 + GAP);
  return { low: { x: across(inset), y }, high: { x: across(width - inset), y }, upright };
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

/** The part of the board where items lie, clear of the line and its numbers. */
export function itemArea({ low, upright }: ScaleLine, { width, height }: Size): Rect {
  if (!upright) return { x: GAP, y: GAP, width: width - 2 * GAP, height: low.y - STEM.level - GAP };
  const inset = Math.min(low.x, width - low.x) + STEM.upright;
  return {
    x: low.x < width / 2 ? inset : GAP,
    y: GAP,
    width: width - inset - GAP,
    height: height - 2 * GAP,
  };
}

/** Gives each item the first lane in which it overlaps no other. */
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

/** A box above each foot on a level line. Null when they cannot all be clear of one another. */
export function boxesAbove(
  tokens: readonly (Size & { readonly foot: Point })[],
  line: ScaleLine,
  board: Size,
): Rect[] | null {
  const boxes = tokens.map(({ foot, width, height }) => ({
    x: clamp(foot.x - width / 2, GAP, board.width - width - GAP),
    width,
    height,
  }));
  const lanes = assignLanes(boxes);
  const highest = Math.max(...boxes.map(({ height }) => height));
  const floor = line.low.y - STEM.level;
  const pitch = highest + HEADROOM;
  if (lanes.some((lane) => (lane + 1) * pitch > floor)) return null;
  return boxes.map((box, at) => ({ ...box, y: floor - box.height - (lanes[at] ?? 0) * pitch }));
}

/** Moves ascending positions apart until they are at least `pitch` apart, within their limits. */
function spreadOut(wanted: readonly number[], pitch: number, least: number, most: number) {
  // After subtracting each position's multiple of the pitch, the only rule left is that they never
  // decrease.
  const slack = wanted.map((value, at) => value - at * pitch);
  return slack.map((_, at) => {
    const even = (Math.max(...slack.slice(0, at + 1)) + Math.min(...slack.slice(at))) / 2;
    return clamp(even, least, most - (wanted.length - 1) * pitch) + at * pitch;
  });
}

/** The size of a row for each of that many items beside an upright line. Null when they do not fit. */
export function rungSize(count: number, highest: number, area: Rect): Size | null {
  const height = Math.min(highest, (area.height + GAP) / count - GAP);
  return height < RUNG.lowest ? null : { width: Math.min(area.width, RUNG.widest), height };
}

/** A row beside each foot on an upright line, in their order. */
export function boxesBeside(feet: readonly Point[], rung: Size, area: Rect): Rect[] {
  const falling = [...feet].sort((a, b) => a.y - b.y);
  const wanted = falling.map(({ y }) => y - rung.height / 2);
  const tops = spreadOut(wanted, rung.height + GAP, area.y, area.y + area.height - rung.height);
  return feet.map((foot) => ({
    ...rung,
    x: clamp(foot.x, area.x, area.x + area.width - rung.width),
    y: tops[falling.indexOf(foot)] ?? 0,
  }));
}

/** The nearest free step. If `heading` is 1 or -1, it searches only in that direction. */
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
