import type { Phrases } from "@/lib/engine";

export function marksStatus(phrases: Phrases, count: number, max: number): string {
  if (count === 0) return phrases("marksAllowed", { count: max });
  return phrases(count < max ? "marksUsed" : "marksFull", { count, max });
}
