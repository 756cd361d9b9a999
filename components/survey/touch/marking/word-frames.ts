import { boundsOf, distanceTo, type Point, type Rect } from "@/components/gestures/geometry";

import type { Stroke } from "./passage-marks";

/** By word number. A word has none until it is laid out. */
export type WordFrames = readonly (Rect | undefined)[];

export const MOST_SELECTION_BOXES = 3;

export function nearestWord(frames: WordFrames, point: Point): number {
  "worklet";
  const distances = Array.from(frames, (frame) => (frame ? distanceTo(frame, point) : Infinity));
  return distances.indexOf(Math.min(...distances));
}

/** The words of a stroke as a text selection: its first line, the lines between, and its last. */
export function selectionOf(frames: WordFrames, { from, to }: Stroke): Rect[] {
  "worklet";
  const words = frames
    .slice(Math.min(from, to), Math.max(from, to) + 1)
    .filter((frame) => frame !== undefined);
  const firstLine = words[0]?.y;
  const lastLine = words[words.length - 1]?.y;
  const later = words.filter(({ y }) => y !== firstLine);
  return [
    words.filter(({ y }) => y === firstLine),
    later.filter(({ y }) => y !== lastLine),
    later.filter(({ y }) => y === lastLine),
  ].flatMap((part) => (part.length > 0 ? boundsOf(part) : []));
}
