import { readFile } from "node:fs/promises";
import { parse } from "papaparse";

import { HostError } from "../host-error";
import { isEmptyCell } from "./cells";
import { createSizeGuard } from "./limits";
import type { Sheet, SheetRow } from "./sheet.types";

const DELIMITERS = ["\t", ";", ","];
const SAMPLE = { characters: 100_000, rows: 100 };
const DELIMITER_LINE = /^"?sep=(.)"?\n/i;
/** Programs write `="007"` so that Excel keeps the zeros. People type a space before a quote. */
const STILL_QUOTED = /^(?:=| +)"([^"]*)" *$/;

async function readText(file: string): Promise<string> {
  const bytes = await readFile(file);
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes);
  } catch {
    throw new HostError('not UTF-8 text; save it again as "CSV UTF-8" or as an XLSX workbook');
  }
}

/** The right delimiter splits the header and the rows below it, and splits them equally. */
function delimiterScore(sample: string, delimiter: string): number {
  const { data } = parse<string[]>(sample, { delimiter, preview: SAMPLE.rows });
  let [best, run, widthAbove] = [0, 0, 0];
  for (const cells of data) {
    if (!/[^\s,;]/.test(cells.join(""))) continue;
    run = cells.length < 2 ? 0 : run + (cells.length === widthAbove ? 1.001 : 1);
    widthAbove = cells.length;
    best = Math.max(best, run);
  }
  return best;
}

function findDelimiter(text: string): string {
  const sample = text.slice(0, SAMPLE.characters);
  return DELIMITERS.reduce((best, next) =>
    delimiterScore(sample, next) > delimiterScore(sample, best) ? next : best,
  );
}

export async function readCsv(file: string): Promise<Sheet> {
  const whole = (await readText(file)).replace(/\r\n?/g, "\n");
  const [firstLine = "", declared] = DELIMITER_LINE.exec(whole) ?? [];
  const text = whole.slice(firstLine.length);
  const delimiter = declared ?? findDelimiter(text);

  const rows: SheetRow[] = [];
  const guardSize = createSizeGuard();
  let number = 0;
  parse<string[]>(text, {
    delimiter,
    newline: "\n",
    // The fast mode splits the whole text before the first row can be counted.
    fastMode: false,
    step({ data, errors }) {
      number += 1;
      guardSize(data.length);
      if (errors.length > 0) {
        throw new HostError(
          `row ${number}: a cell begins with a quotation mark and does not end with one`,
        );
      }
      if (!data.every(isEmptyCell))
        rows.push({ number, cells: data.map((cell) => STILL_QUOTED.exec(cell)?.[1] ?? cell) });
    },
  });
  return { name: "", delimiter, rows };
}
