import { distanceTo, toSpot, type Point, type Rect } from "./geometry";

/** A drop this far outside a zone still lands on its edge, so the extremes are easy to reach. */
const NEAR_MISS = 32;

export interface ZoneFrame extends Rect {
  readonly id: string;
}

export interface DropTarget {
  readonly zone: string;
  /** From 0 to 1 of the zone, from its top left. */
  readonly spot: Point;
}

export function findDropTarget(zones: readonly ZoneFrame[], point: Point): DropTarget | null {
  "worklet";
  let nearest: ZoneFrame | null = null;
  for (const zone of zones) {
    if (distanceTo(zone, point) < (nearest ? distanceTo(nearest, point) : NEAR_MISS))
      nearest = zone;
  }
  return nearest && { zone: nearest.id, spot: toSpot(point, nearest) };
}
