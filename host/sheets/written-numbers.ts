import { withLatinDigits } from "@/lib/engine/text/digits";

export type DecimalMark = "." | ",";

const pattern = (decimal: string, thousands: string) =>
  new RegExp(
    `^[+-]?(?=[${decimal}]?\\d)(\\d*|[1-9]\\d{0,2}([${thousands}\\s'’])\\d{3}(\\2\\d{3})*)([${decimal}]\\d*)?(e[+-]?\\d{1,2})?$`,
    "i",
  );
const PATTERNS = { ".": pattern(".", ","), ",": pattern(",", ".") };
/** A spreadsheet saves a price in a CSV file as it shows it, with its currency sign. */
const CURRENCY_SIGN = /^\p{Sc}\s*|\s*\p{Sc}$/u;
const MARKS = [".", ","] as const;

export interface NumberReading {
  readonly mark: DecimalMark;
  readonly value: number;
}

/** What the text means with a decimal point and with a decimal comma. "1,234" has two readings. */
export function numberReadings(text: string): NumberReading[] {
  const written = withLatinDigits(text).replace(CURRENCY_SIGN, "");
  return MARKS.filter((mark) => PATTERNS[mark].test(written)).map((mark) => {
    const digits = written.replace(mark === "." ? /[,\s'’]/g : /[.\s'’]/g, "");
    return { mark, value: Number(digits.replace(",", ".")) };
  });
}

/** The decimal mark that the clear numbers of a column agree on, or that the delimiter implies. */
export function findDecimalMark(texts: readonly string[], delimiter?: string): DecimalMark | null {
  const seen = new Set<DecimalMark>();
  for (const text of texts) {
    const [reading, other] = numberReadings(text);
    if (reading && !other) seen.add(reading.mark);
  }
  if (seen.size > 1) return null;
  const [mark = delimiter === "," ? "." : delimiter === ";" ? "," : null] = seen;
  return mark;
}
