import { useLanguageCode, usePhrases } from "@/contexts/survey-context";
import { memoize } from "@/lib/engine/memoize";
import { formatNumber } from "@/lib/engine/text/formats";

const GROUPED_FROM = 10_000;
const groupedFormat = memoize(
  (language: string) =>
    new Intl.NumberFormat(`${language}-u-nu-latn`, { maximumFractionDigits: 9 }),
);

/** Writes a number with the decimal sign of the interview's language. Typed text stays as it is. */
export function useNumberText(): (value: number | string) => string {
  const language = useLanguageCode();
  return (value) => (typeof value === "number" ? formatNumber(value, language) : value);
}

/** The same for a value on a scale, with its thousands grouped. Four digits may be a year, and are not. */
export function useScaleText(): (value: number) => string {
  const language = useLanguageCode();
  return (value) =>
    Math.abs(value) < GROUPED_FROM
      ? formatNumber(value, language)
      : groupedFormat(language).format(value);
}

/** Writes a time to a tenth of a second. */
export function useSecondsText(): (ms: number) => string {
  const phrases = usePhrases();
  const numberText = useNumberText();
  return (ms) => phrases("stimulusSeconds", { seconds: numberText(Math.round(ms / 100) / 10) });
}
