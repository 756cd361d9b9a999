import { formatNumber } from "@/lib/engine/text/formats";

import { useLanguageCode } from "./survey-context";

/** Writes a number with the decimal sign of the interview's language. Typed text stays as it is. */
export function useNumberText(): (value: number | string) => string {
  const language = useLanguageCode();
  return (value) => (typeof value === "number" ? formatNumber(value, language) : value);
}
