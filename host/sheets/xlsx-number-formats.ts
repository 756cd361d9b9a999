import { isRounded } from "./cells";
import type { Cell } from "./sheet.types";
import type { XlsxPackage } from "./xlsx-package";

/** Excel stores a date, and a code such as 00123, as a plain number with a format. */
export type NumberFormat = (value: number) => Cell;

const DAY_SECONDS = 86_400;
const DAYS_TO_1970 = { from1900: 25_569, from1904: 24_107 };
const LAST_DAY = 2_958_465;

const within = (id: number, first: number, last: number) => id >= first && id <= last;

/** A workbook names the built-in formats by id alone. Only their kind matters here. */
function builtInPattern(id: number): string {
  if (within(id, 18, 21) || within(id, 32, 33) || within(id, 45, 47)) return "h";
  return within(id, 14, 22) || within(id, 27, 36) || within(id, 50, 58) ? "d" : "";
}

function numberFormat(pattern: string, daysTo1970: number): NumberFormat {
  if (/^00+$/.test(pattern)) {
    return (value) =>
      /^\d+$/.test(String(value)) && String(value).length < pattern.length && !isRounded(value)
        ? String(value).padStart(pattern.length, "0")
        : value;
  }
  const symbols = pattern.replace(/"[^"]*"|\[[^\]]*\]|[\\_*]./g, "");
  if (!/[ymdhs]/i.test(symbols)) return (value) => value;

  return (value) => {
    if (value < 0 || value > LAST_DAY) return value;
    const moment = new Date(Math.round((value - daysTo1970) * DAY_SECONDS) * 1000).toISOString();
    const [day, time] = [moment.slice(0, 10), moment.slice(11, 19).replace(/:00$/, "")];
    if (value < 1) return { date: time };
    return { date: time === "00:00" ? day : `${day} ${time}` };
  };
}

/** The format of each cell style, by the style's index. */
export async function readNumberFormats(
  xlsx: XlsxPackage,
  name: string,
  countsFrom1904: boolean,
): Promise<NumberFormat[]> {
  const daysTo1970 = countsFrom1904 ? DAYS_TO_1970.from1904 : DAYS_TO_1970.from1900;
  const patterns = new Map<string | undefined, string | undefined>();
  const formats: NumberFormat[] = [];
  let inCellStyles = false;
  await xlsx.read(name, {
    open(tag, { numFmtId, formatCode }) {
      if (tag === "numFmt") patterns.set(numFmtId, formatCode);
      if (tag === "cellXfs") inCellStyles = true;
      if (tag === "xf" && inCellStyles) {
        const pattern = patterns.get(numFmtId) ?? builtInPattern(Number(numFmtId));
        formats.push(numberFormat(pattern, daysTo1970));
      }
    },
    close(tag) {
      if (tag === "cellXfs") inCellStyles = false;
    },
  });
  return formats;
}
