import { stringify, type Options } from "csv-stringify";
import { createWriteStream } from "node:fs";
import path from "node:path";
import { pipeline } from "node:stream/promises";

import { guardFormulas } from "../formula-guard";
import { plainCell } from "../gaps";
import type { Cell, FilledField, Row, WriteTables } from "../table.types";

/** The byte order mark is what makes Excel read UTF-8. */
const DIALECT: Options = { bom: true, record_delimiter: "windows", quoted_string: true };

export interface CsvColumn {
  readonly name: string;
  read(row: Row): string | number | null;
}

export async function writeCsvFile(
  file: string,
  columns: readonly CsvColumn[],
  rows: AsyncIterable<Row>,
): Promise<void> {
  async function* records() {
    yield columns.map(({ name }) => name);
    for await (const row of rows) yield columns.map((column) => column.read(row));
  }
  await pipeline(records, stringify(DIALECT), createWriteStream(file));
}

const spreadsheetCell = (field: FilledField, cell?: Cell) =>
  typeof cell === "string" ? guardFormulas(cell) : plainCell(field, cell);

export const writeCsv: WriteTables = async ({ tables, codebook }, folder) => {
  for (const table of [...tables, codebook]) {
    const columns = table.fields.map((field, at): CsvColumn => ({
      name: field.name,
      read: (row) => spreadsheetCell(field, row[at]),
    }));
    await writeCsvFile(path.join(folder, `${table.name}.csv`), columns, table.rows());
  }
};
