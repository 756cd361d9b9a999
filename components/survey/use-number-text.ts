import { formatNumber } from "@/lib/engine/text/formats";

import { useLanguageCode } from "./survey-context";

/** Writes a number with the decimal sign of the interview's language. */
export function useNumberText(): (value: number) => string {
  const language = useLanguageCode();
  return (value) => formatNumber(value, language);
}
