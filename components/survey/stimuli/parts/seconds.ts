import type { Phrases } from "@/lib/engine";

/** "2.4 s". The phrase holds the decimal mark, which differs by language. */
export function inSeconds(phrases: Phrases, ms: number): string {
  const tenths = Math.round(ms / 100);
  return phrases("stimulusSeconds", { whole: Math.floor(tenths / 10), tenths: tenths % 10 });
}
