import { useLanguageCode, usePhrases } from "@/contexts/survey-context";
import { formatNumber } from "@/lib/engine/text/formats";

/** Writes a number with the decimal sign of the interview's language. Typed text stays as it is. */
export function useNumberText(): (value: number | string) => string {
  const language = useLanguageCode();
  return (value) => (typeof value === "number" ? formatNumber(value, language) : value);
}

/** Writes a time to a tenth of a second. */
export function useSecondsText(): (ms: number) => string {
  const phrases = usePhrases();
  const numberText = useNumberText();
  return (ms) => phrases("stimulusSeconds", { seconds: numberText(Math.round(ms / 100) / 10) });
}
