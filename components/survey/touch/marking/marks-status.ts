import type { Phrases } from "@/lib/engine";

export function marksStatus(phrases: Phrases, count: number, max: number): string {
  return phrases(count < max ? "marksUsed" : "marksFull", { count, max });
}
