import { toDay } from "../days";
import { memoize } from "../memoize";
import { trimFloatError } from "../numbers";
import type { Phrases } from "../phrases";

const numberFormat = memoize((language: string) => new Intl.NumberFormat(language));
/** Plain "en" means American dates to Intl, but the app's English is British. */
const dayLocale = (language: string) => (language === "en" ? "en-GB" : language);
const dayFormat = memoize(
  (language: string) =>
    new Intl.DateTimeFormat(`${dayLocale(language)}-u-ca-gregory-nu-latn`, {
      day: "numeric",
      month: "long",
      year: "numeric",
      timeZone: "UTC",
    }),
);

const PRICE_DECIMALS = 2;

/**
 * Writes a number as it would be typed, with no thousands separator, since it may be a year. With
 * two `decimals` it is a price, and keeps both: 1.50. It is never rounded.
 */
export function formatNumber(number: number, language: string, decimals?: number): string {
  const tidied = trimFloatError(number);
  const padded = decimals === PRICE_DECIMALS && tidied.toFixed(decimals);
  const plain = padded && Number(padded) === tidied ? padded : String(tidied);
  const usesComma = plain.includes(".") && numberFormat(language).format(0.5).includes(",");
  return usesComma ? plain.replace(".", ",") : plain;
}

/** A day in words; any other text as it is. */
export function formatDay(text: string, language: string): string {
  return toDay(text) ? dayFormat(language).format(Date.parse(text)) : text;
}

/** "A, B and C". */
export function formatList(items: readonly string[], phrases: Phrases): string {
  if (items.length < 2) return items[0] ?? "";
  return items.slice(0, -1).join(phrases("listComma")) + phrases("listAnd") + items.at(-1);
}
