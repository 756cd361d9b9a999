import { formatNumber } from "@/lib/engine/text/formats";

import { useLanguageCode, usePhrases } from "../../survey-context";

/** Figures with the decimal mark of the interview's language. */
export function useNumbers() {
  const phrases = usePhrases();
  const language = useLanguageCode();
  const number = (value: number) => formatNumber(value, language);
  const seconds = (ms: number) =>
    phrases("stimulusSeconds", { seconds: number(Math.round(ms / 100) / 10) });
  return { number, seconds };
}
