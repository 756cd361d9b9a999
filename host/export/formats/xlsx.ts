import ExcelJS, { type Workbook, type Worksheet } from "exceljs";
import path from "node:path";
import { setImmediate } from "node:timers/promises";

import { toDay } from "@/lib/engine/days";

import { HostError } from "../../host-error";
import { codebookOf } from "../codebook";
import { plainCell } from "../gaps";
import type { Cell, Field, FilledTable, Table, WriteTables } from "../table.types";
import { createNamer } from "../unique-names";

const SHEET = { rows: 1_048_576, columns: 16_384, nameLength: 31 };
/** Spreadsheets disagree on the days before it. */
const FIRST_SHEET_DAY = "1900-03-01";

/** The format writes a control character as `_x000D_`, so text of that form needs escaping too. */
const NEEDS_ESCAPE = /_(?=x[0-9a-f]{4}_)|(?![\t\n])[\p{Cc}\ufffe\uffff]/giu;
const escaped = (character: string) =>
  `_x${character.charCodeAt(0).toString(16).toUpperCase().padStart(4, "0")}_`;

function sheetCell(cell: Cell, field: Field | undefined) {
  if (typeof cell !== "string") return plainCell(cell);
  const isDay = field?.kind === "day" && toDay(cell) && cell >= FIRST_SHEET_DAY;
  return isDay ? new Date(cell) : cell.replace(NEEDS_ESCAPE, escaped);
}

function startSheet(workbook: Workbook, name: string, { fields }: Table): Worksheet {
  const sheet = workbook.addWorksheet(name, { views: [{ state: "frozen", xSplit: 1, ySplit: 1 }] });
  sheet.columns = fields.map((field) => ({
    width: Math.max(field.name.length + 3, field.kind === "text" ? 26 : 12),
    style: field.kind === "day" ? { numFmt: "yyyy-mm-dd" } : {},
  }));
  const heading = sheet.addRow(fields.map((field) => field.name));
  heading.font = { bold: true };
  heading.commit();
  return sheet;
}

/** A table that is too long for one sheet goes on in the next. */
async function addSheets(
  workbook: Workbook,
  table: FilledTable,
  nameOf: (wanted: string) => string,
) {
  let sheet = startSheet(workbook, nameOf(table.name), table);
  let used = 1;
  for await (const row of table.rows()) {
    if (used === SHEET.rows) {
      sheet.commit();
      sheet = startSheet(workbook, nameOf(table.name), table);
      used = 1;
    }
    sheet.addRow(row.map((cell, column) => sheetCell(cell, table.fields[column]))).commit();
    used++;
    // The writer has no back pressure; without a turn for the zip stream, rows pile up in memory.
    await setImmediate();
  }
  sheet.commit();
}

export const writeXlsx: WriteTables = async (tables, folder) => {
  const widest = Math.max(...tables.map(({ fields }) => fields.length));
  if (widest > SHEET.columns) {
    throw new HostError(
      `A sheet holds ${SHEET.columns} columns and this project has ${widest}. Export it as csv or spss.`,
    );
  }
  const filename = path.join(folder, "interviews.xlsx");
  const workbook = new ExcelJS.stream.xlsx.WorkbookWriter({ filename, useStyles: true });
  workbook.creator = "Fieldlark";

  const nameOf = createNamer(SHEET.nameLength);
  for (const table of [...tables.slice(0, 1), codebookOf(tables), ...tables.slice(1)]) {
    await addSheets(workbook, table, nameOf);
  }
  await workbook.commit();
};
