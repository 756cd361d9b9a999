import { stringify, type Options } from "csv-stringify";
import { createWriteStream } from "node:fs";
import path from "node:path";
import { pipeline } from "node:stream/promises";

import { codebookOf } from "../codebook";
import { plainCell } from "../gaps";
import type { Cell, FilledTable, WriteTables } from "../table.types";

/** The byte order mark is what makes Excel read UTF-8. */
const DIALECT: Options = { bom: true, record_delimiter: "windows", quoted_string: true };

/** A spreadsheet would run such a text as a formula. */
export const FORMULA_START = /^[=+\-@\t\r＝＋－＠]/;

export async function writeCsvFile(
  file: string,
  table: FilledTable,
  encode: (cell: Cell, column: number) => string | number | null,
): Promise<void> {
  async function* records() {
    yield table.fields.map(({ name }) => name);
    for await (const row of table.rows()) yield row.map(encode);
  }
  await pipeline(records, stringify(DIALECT), createWriteStream(file));
}

function spreadsheetCell(cell: Cell) {
  return typeof cell === "string" && FORMULA_START.test(cell) ? `'${cell}` : plainCell(cell);
}

export const writeCsv: WriteTables = async (tables, folder) => {
  for (const table of [...tables, codebookOf(tables)]) {
    await writeCsvFile(path.join(folder, `${table.name}.csv`), table, spreadsheetCell);
  }
};
