import type { Phrases } from "@/lib/engine";

import type { Status } from "../../status-pill";

export function remainderOf(phrases: Phrases, left: number, total: number): Status {
  if (left === 0) return { status: phrases("pointsDone", { count: total }), done: true };
  const status = phrases(left > 0 ? "pointsLeft" : "pointsOver", { count: Math.abs(left) });
  return { status, done: false };
}
