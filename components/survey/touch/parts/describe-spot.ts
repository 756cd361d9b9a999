import type { Point } from "@/components/gestures/geometry";
import type { Phrases } from "@/lib/engine";

export function describeSpot(phrases: Phrases, label: string, { x, y }: Point): string {
  return phrases("itemAtSpot", { label, x: Math.round(x * 100), y: Math.round(y * 100) });
}
