import type { ParamsOf, Phrases } from "@/lib/engine";

export function remainderText(
  phrases: Phrases,
  left: number,
  { totalPoints }: ParamsOf<"point_allocation">,
): string {
  if (left === 0) return phrases("pointsDone", { count: totalPoints });
  return phrases(left > 0 ? "pointsLeft" : "pointsOver", { count: Math.abs(left) });
}
