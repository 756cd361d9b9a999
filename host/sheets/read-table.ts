import { HostError } from "../host-error";
import { oneLine } from "../terminal/output";
import { cellText, isEmptyCell, headerKey } from "./cells";
import { eachSheet } from "./read-sheets";
import type { SheetChoice } from "./read-xlsx";
import type { Sheet, SheetRow } from "./sheet.types";
import { Table } from "./table";
import { numberReadings } from "./written-numbers";

const MOST_TITLE_ROWS = 50;
const TOTAL = /^((grand )?totals?|sum|summe|gesamt|ergebnis):?$/i;

export interface TableRequest {
  /** The header is the first row that has all these columns. */
  readonly required: readonly string[];
  /** Without it, the first visible sheet that has the header is read. */
  readonly sheet?: string;
  /** Other headers that people use, each with the column that it stands for. */
  readonly aliases?: Readonly<Record<string, string>>;
}

const quoteAll = (names: readonly string[]) => names.map((name) => `"${name}"`).join(", ");

const chooseSheets =
  (wanted?: string): SheetChoice =>
  (sheets) => {
    if (wanted === undefined) return sheets.filter(({ hidden }) => !hidden);
    const found =
      sheets.find(({ name }) => name === wanted) ??
      sheets.find(({ name }) => headerKey(name) === headerKey(wanted));
    if (found) return [found];
    const names = quoteAll(sheets.map(({ name }) => name));
    throw new HostError(oneLine(`has no sheet "${wanted}", only ${names}`));
  };

/** A last row that holds the word "Total" and otherwise only numbers is not data. */
function isTotalRow({ cells }: SheetRow): boolean {
  const [first = "", ...others] = cells.map(cellText).filter((text) => text !== "");
  return TOTAL.test(first) && others.every((text) => numberReadings(text).length > 0);
}

function tableUnder(header: SheetRow, sheet: Sheet, source: string): Table {
  // Joined files and printed lists repeat their header.
  const isHeader = ({ cells }: SheetRow) => header.cells.every((name, at) => name === cells[at]);
  const rows = sheet.rows.filter((row) => row.number > header.number && !isHeader(row));
  if (rows.slice(-1).some(isTotalRow)) rows.pop();
  const table = new Table(source, header, rows, sheet.delimiter);
  if (!sheet.delimiter) return table;

  const width = header.cells.length;
  const cause = `has more cells than the header; put a text that contains ${JSON.stringify(sheet.delimiter)} in quotation marks`;
  for (const row of rows) {
    if (row.cells.length > width && !row.cells.slice(width).every(isEmptyCell))
      table.report(row, null, cause);
  }
  return table;
}

function withAliases(row: SheetRow, { aliases = {} }: TableRequest): SheetRow {
  const columns = new Map(Object.entries(aliases).map(([alias, name]) => [headerKey(alias), name]));
  return { ...row, cells: row.cells.map((cell) => columns.get(headerKey(cellText(cell))) ?? cell) };
}

/** Finds a table in an XLSX or CSV file. It throws if the file cannot be read or has no header. */
export async function readTable(file: string, request: TableRequest): Promise<Table> {
  let nearest = { missing: Infinity, width: 0, message: `${file}: is empty` };
  for await (const sheet of eachSheet(file, chooseSheets(request.sheet))) {
    const source = sheet.name ? `${file}, sheet "${sheet.name}"` : file;
    for (const written of sheet.rows.slice(0, MOST_TITLE_ROWS)) {
      const row = withAliases(written, request);
      const names = row.cells.map(cellText).filter((name) => name !== "");
      const keys = new Set(names.map(headerKey));
      const missing = request.required.filter((column) => !keys.has(headerKey(column)));
      if (missing.length === 0) return tableUnder(row, sheet, source);
      // A row with one text is a title, so the message names the row under it.
      const followsTitle = missing.length === nearest.missing && nearest.width < 2 && keys.size > 1;
      if (missing.length >= nearest.missing && !followsTitle) continue;
      const found = quoteAll(names).slice(0, 300);
      const message = `${source}: row ${row.number}: the header lacks ${quoteAll(missing)}; it has ${found}`;
      nearest = { missing: missing.length, width: keys.size, message };
    }
  }
  throw new HostError(oneLine(nearest.message));
}
