import type { Point } from "@/components/gestures/geometry";
import type { Phrases } from "@/lib/engine";

const percent = (share: number) => Math.round(share * 100);

export function describeSpot(phrases: Phrases, label: string, { x, y }: Point): string {
  return phrases("itemAtSpot", { label, x: percent(x), y: percent(y) });
}

interface Axis {
  readonly low?: string;
  readonly high?: string;
}

/** A spot in the words of its axes, if all four ends have some. */
export function spotInWords(
  phrases: Phrases,
  { x, y }: Point,
  axes?: Record<"x" | "y", Axis>,
): string {
  const along = ({ low, high }: Axis = {}, share: number) =>
    low && high ? phrases("spotOnAxis", { low, high, share: percent(share) }) : null;
  const [across, upward] = [along(axes?.x, x), along(axes?.y, 1 - y)];
  return across && upward
    ? `${across}\n${upward}`
    : phrases("spotInWords", { x: percent(x), y: percent(y) });
}
