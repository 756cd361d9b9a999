import {
  areaAround,
  centerOf,
  toShare,
  type Point,
  type Rect,
} from "@/components/gestures/geometry";

import type { PictureMark } from "./mark.types";

const LEAST_SIDE = 0.02;

/** An area stops at the picture's edge, and keeps its size. */
export function movedTo<Mark extends PictureMark>(mark: Mark, { x, y }: Point): Mark {
  const { width = 0, height = 0 } = mark;
  return { ...mark, x: toShare(Math.min(x, 1 - width)), y: toShare(Math.min(y, 1 - height)) };
}

/**
 * Grows or shrinks an area about its middle. A thin line, as from underlining, gets a minimum size.
 */
export function scaledArea(area: Rect, factor: number): Rect {
  return areaAround(centerOf(area), {
    width: Math.max(LEAST_SIDE, area.width * factor),
    height: Math.max(LEAST_SIDE, area.height * factor),
  });
}
