import { toDay } from "@/lib/engine/days";
import { withLatinDigits } from "@/lib/engine/text/digits";

const MONTHS =
  "january february march april may june july august september october november december".split(
    " ",
  );
const TIME_OF_DAY = /(T|,? )\d{1,2}:\d\d(:\d\d(\.\d+)?)?(\s?[ap]m|Z|[+-]\d\d:?\d\d)?$/i;
const LONGEST = 40;

function monthNumber(month: string): string {
  if (/^\d+$/.test(month)) return month;
  return String(MONTHS.findIndex((name) => month.length >= 3 && name.startsWith(month)) + 1);
}

const dayOf = (year: string, month: string, day: string) =>
  toDay(`${year}-${monthNumber(month).padStart(2, "0")}-${day.padStart(2, "0")}`);

/** The days that the text can mean, as "2027-03-04". "03/04/2027" has two readings. */
export function dateReadings(text: string): string[] {
  if (text.length > LONGEST) return [];
  const written = withLatinDigits(text)
    .replace(TIME_OF_DAY, "")
    .replace(/^(\d{4})(\d\d)(\d\d)$/, "$1-$2-$3")
    .replace(/(?<=\d)(st|nd|rd|th)\b/i, "");
  const parts = written.toLowerCase().split(/[\s,./-]+/);
  const [first = "", second = "", third = ""] = parts;
  if (parts.length !== 3) return [];

  const readings = [dayOf(first, second, third), dayOf(third, second, first)];
  // Wherever dates are written with dots, the day comes before the month.
  if (!/^\d+\./.test(written)) readings.push(dayOf(third, first, second));
  return [...new Set(readings.filter((day) => day !== null))];
}
