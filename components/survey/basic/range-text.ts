import type { Phrases } from "@/lib/engine";

/** "From 1 to 5", for whichever of its limits a question has. */
export function rangeText<Limit>(
  { min, max }: { readonly min?: Limit; readonly max?: Limit },
  write: (limit: Limit) => string,
  phrases: Phrases,
): string | undefined {
  if (max === undefined) {
    return min === undefined ? undefined : phrases("rangeFrom", { min: write(min) });
  }
  return min === undefined
    ? phrases("rangeUpTo", { max: write(max) })
    : phrases("rangeBetween", { min: write(min), max: write(max) });
}
