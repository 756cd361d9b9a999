export interface Point {
  readonly x: number;
  readonly y: number;
}

export interface Size {
  readonly width: number;
  readonly height: number;
}

export interface Rect extends Point, Size {}

export const MIDDLE: Point = { x: 0.5, y: 0.5 };

// A worklet captures its helpers when it is defined, so each helper must come before its callers.

export function clamp(value: number, least: number, most: number): number {
  "worklet";
  return Math.max(least, Math.min(value, most));
}

/** A share from 0 to 1, to four decimals: finer than any finger, and short in an export. */
export function toShare(value: number): number {
  "worklet";
  return Math.round(clamp(value, 0, 1) * 10_000) / 10_000;
}

/** Where a point lies on a surface, from 0 to 1 on both axes, from its top left. */
export function toSpot(point: Point, surface: Rect): Point {
  "worklet";
  return {
    x: toShare((point.x - surface.x) / surface.width),
    y: toShare((point.y - surface.y) / surface.height),
  };
}

export function fromSpot(spot: Point, surface: Size): Point {
  "worklet";
  return { x: spot.x * surface.width, y: spot.y * surface.height };
}

export function shiftSpot(spot: Point, direction: Point, distance: number): Point {
  return {
    x: toShare(spot.x + direction.x * distance),
    y: toShare(spot.y + direction.y * distance),
  };
}

/** 0 for a point inside the rectangle. */
export function distanceTo(rect: Rect, point: Point): number {
  "worklet";
  return Math.hypot(
    point.x - clamp(point.x, rect.x, rect.x + rect.width),
    point.y - clamp(point.y, rect.y, rect.y + rect.height),
  );
}

/** The area between two opposite corners, all in shares of the surface. */
export function areaBetween(a: Point, b: Point): Rect {
  "worklet";
  return {
    x: Math.min(a.x, b.x),
    y: Math.min(a.y, b.y),
    width: toShare(Math.abs(a.x - b.x)),
    height: toShare(Math.abs(a.y - b.y)),
  };
}

/** The smallest rectangle that contains them all. */
export function boundsOf(rects: readonly Rect[]): Rect {
  "worklet";
  const x = Math.min(...rects.map((rect) => rect.x));
  const y = Math.min(...rects.map((rect) => rect.y));
  return {
    x,
    y,
    width: Math.max(...rects.map((rect) => rect.x + rect.width)) - x,
    height: Math.max(...rects.map((rect) => rect.y + rect.height)) - y,
  };
}

export function centerOf(rect: Rect): Point {
  return { x: rect.x + rect.width / 2, y: rect.y + rect.height / 2 };
}

/** A box around a point, moved just far enough to lie wholly inside the bounds. */
export function boxAround(center: Point, size: Size, bounds: Size): Rect {
  return {
    x: clamp(center.x - size.width / 2, 0, bounds.width - size.width),
    y: clamp(center.y - size.height / 2, 0, bounds.height - size.height),
    width: size.width,
    height: size.height,
  };
}

/** An area of the given shares around a spot, kept on the surface. */
export function areaAround(spot: Point, size: Size): Rect {
  const shares = { width: toShare(size.width), height: toShare(size.height) };
  const { x, y } = boxAround(spot, shares, { width: 1, height: 1 });
  return { x: toShare(x), y: toShare(y), ...shares };
}

/** The largest size of that shape (width over height) that the room holds. */
export function fitInside(aspect: number, room: Size): Size {
  const width = Math.min(room.width, room.height * aspect);
  return { width, height: width / aspect };
}
