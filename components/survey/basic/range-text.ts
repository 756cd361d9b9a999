import type { Phrases } from "@/lib/engine";

type Limit = number | string | undefined;

export function rangeText(min: Limit, max: Limit, phrases: Phrases): string | undefined {
  if (min === undefined) return max === undefined ? undefined : phrases("rangeUpTo", { max });
  return max === undefined ? phrases("rangeFrom", { min }) : phrases("rangeBetween", { min, max });
}
