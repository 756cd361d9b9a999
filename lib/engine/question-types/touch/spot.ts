import { z } from "zod";
import type { Random } from "../../ordering/random";

export const share = z.number().min(0).max(1);

/** From 0 to 1 of the picture itself, from its top left, in every language. */
export const spot = z.object({ x: share, y: share });

export const AXES = ["x", "y"] as const;

export const AXIS_LABELS = { x: "x (0 left, 1 right)", y: "y (0 top, 1 bottom)" } as const;

export function randomSpot(random: Random) {
  return { x: random.fraction(), y: random.fraction() };
}
