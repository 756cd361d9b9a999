import { clamp, type Point, type Rect, type Size } from "@/components/gestures/geometry";
import { snapToStep, type Scale } from "@/components/gestures/scale-steps";

/** From the board's edge to the ends of the line, and to the line itself past its numbers. */
const END_INSET = 28;
const LINE_INSET = { level: 40, upright: 56 };
const STEM = 18;
const GAP = 6;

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

/** For each start, the first lane in which something of that length covers nothing else. */
function assignLanes(starts: readonly number[], length: number): number[] {
  const laneEnds: number[] = [];
  const lanes = starts.map(() => 0);
  for (const [index, start] of [...starts.entries()].sort((a, b) => a[1] - b[1])) {
    const free = laneEnds.findIndex((end) => end <= start);
    const lane = free < 0 ? laneEnds.length : free;
    laneEnds[lane] = start + length;
    lanes[index] = lane;
  }
  return lanes;
}

/** A box beside each point of the line. When the lanes run out they fan, so each keeps an edge. */
export function boxesBeside(
  points: readonly Point[],
  line: ScaleLine,
  token: Size,
  board: Size,
): Rect[] {
  const { upright } = line;
  const [along, length] = upright ? (["y", "height"] as const) : (["x", "width"] as const);
  const [across, depth] = upright ? (["x", "width"] as const) : (["y", "height"] as const);

  const starts = points.map((point) =>
    clamp(point[along] - token[length] / 2, GAP, board[length] - token[length] - GAP),
  );
  const lanes = assignLanes(starts, token[length] + GAP);

  const lineAt = line.low[across];
  const outward = lineAt < board[depth] / 2 ? 1 : -1;
  const first = outward > 0 ? lineAt + STEM : lineAt - STEM - token[depth];
  const last = outward > 0 ? board[depth] - GAP - token[depth] : GAP;
  const pitch = Math.min(token[depth] + GAP, Math.abs(last - first) / Math.max(1, ...lanes));

  return starts.map((start, index) => {
    const offset = first + outward * (lanes[index] ?? 0) * pitch;
    return { x: upright ? offset : start, y: upright ? start : offset, ...token };
  });
}

/** Both ends, and at most about `most` round numbers between them. */
export function tickValues({ min, max, step }: Scale, most: number): number[] {
  const rough = Math.max(step, (max - min) / most);
  const magnitude = 10 ** Math.floor(Math.log10(rough));
  const interval = ([1, 2, 5].find((factor) => factor * magnitude >= rough) ?? 10) * magnitude;
  const between = Array.from({ length: most + 1 }, (_, index) =>
    Number(((Math.ceil(min / interval) + index) * interval).toFixed(9)),
  ).filter((value) => value - min > interval * 0.6 && max - value > interval * 0.6);
  return [min, ...between, max];
}

/** The nearest step that nobody has. It looks one way only when `heading` is 1 or -1. */
export function nearestFree(wanted: number, taken: readonly number[], scale: Scale, heading = 0) {
  for (let distance = 0; distance <= taken.length; distance++) {
    for (const sign of heading ? [heading] : [-1, 1]) {
      const value = snapToStep(wanted + sign * distance * scale.step, scale);
      if (!taken.includes(value)) return value;
    }
  }
  return undefined;
}
