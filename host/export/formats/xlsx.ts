import path from "node:path";

import { HostError } from "../../host-error";
import {
  WORKBOOK_LIMITS,
  writeWorkbook,
  type WrittenCell,
  type WrittenSheet,
} from "../../sheets/write-workbook";
import { plainCell } from "../gaps";
import type { Cell, FilledField, FilledTable, Table, WriteTables } from "../table.types";
import { createNamer } from "../unique-names";

const ROWS_IN_SHEET = WORKBOOK_LIMITS.rows - 1;
/** Spreadsheet programs number the days before this one differently. */
const FIRST_SHEET_DAY = "1900-03-01";

export function requireRoomInSheets(tables: readonly Table[]): void {
  const widest = Math.max(...tables.map(({ fields }) => fields.length));
  if (widest <= WORKBOOK_LIMITS.columns) return;
  throw new HostError(
    `A sheet holds ${WORKBOOK_LIMITS.columns} columns and this project has ${widest}. Export it as csv or sav.`,
  );
}

function sheetCell(field: FilledField, cell?: Cell): WrittenCell {
  const isDay = field.kind === "day" && !field.profile.isText && typeof cell === "string";
  return isDay && cell >= FIRST_SHEET_DAY ? new Date(cell) : plainCell(field, cell);
}

/** A table that is too long for one sheet goes on in the next. */
function sheetsOf(table: FilledTable, nameOf: (wanted: string) => string): WrittenSheet[] {
  const { fields, rowCount } = table;
  const rows = table.rows()[Symbol.asyncIterator]();
  async function* nextRows() {
    for (let taken = 0; taken < ROWS_IN_SHEET; taken++) {
      const next = await rows.next();
      if (next.done) return;
      yield fields.map((field, at) => sheetCell(field, next.value[at]));
    }
  }
  const columns = fields.map(({ name, kind }) => ({
    name,
    width: Math.max(name.length + 3, kind === "text" || kind === "moment" ? 26 : 12),
  }));
  const length = Math.max(1, Math.ceil(rowCount / ROWS_IN_SHEET));
  return Array.from({ length }, () => ({ name: nameOf(table.name), columns, rows: nextRows() }));
}

export const writeXlsx: WriteTables = async ({ tables, codebook }, folder) => {
  const nameOf = createNamer(WORKBOOK_LIMITS.nameLength);
  const inOrder = [...tables.slice(0, 1), codebook, ...tables.slice(1)];
  await writeWorkbook(
    path.join(folder, `${tables[0]?.name}.xlsx`),
    inOrder.flatMap((table) => sheetsOf(table, nameOf)),
  );
};
