import type { Attribute } from "@/lib/engine/lists/stored-rows";

import type { SheetRow } from "../sheets/sheet.types";
import type { Table } from "../sheets/table";
import { dateReadings } from "../sheets/written-dates";
import { numberReadings } from "../sheets/written-numbers";

/** A postcode, a barcode or a phone number, also after a spreadsheet has shortened it. */
const CODE = /^(0\d+|\+?\d{8,}|\d([.,]\d+)?E\+[1-9]\d)$/i;
const TRUE_OR_FALSE = /^(true|false)$/i;

type ReadCell = (row: SheetRow, text: string) => Attribute | null;

/** Decides by the column's different texts what it holds. A stray "n/a" among numbers stays text. */
function cellReader(table: Table, column: string, texts: readonly string[]): ReadCell {
  const isNumber = (text: string) => numberReadings(text).length > 0;
  const isDate = (text: string) => dateReadings(text).length > 0;
  const mostAre = (test: (text: string) => boolean) =>
    2 * texts.filter(test).length >= texts.length;

  if (
    mostAre((text) => /^\+?\d+$/.test(text) || CODE.test(text)) &&
    texts.some((text) => CODE.test(text))
  )
    return (row) => table.code(row, column);
  if (mostAre(isNumber)) return (row, text) => (isNumber(text) ? table.number(row, column) : text);
  if (mostAre(isDate)) return (row, text) => (isDate(text) ? table.date(row, column) : text);
  if (texts.every((text) => TRUE_OR_FALSE.test(text))) return (_, text) => /^t/i.test(text);
  return (_, text) => text;
}

/** One value for each of the table's rows. A CSV file gives the same values as its workbook. */
export function readAttributeColumn(table: Table, column: string): Attribute[] {
  const texts = table.rows.map((row) => table.text(row, column));
  const read = cellReader(table, column, [...new Set(texts)].filter(Boolean));
  const known = new Map<unknown, Attribute>();
  return table.rows.map((row, at) => {
    const [cell, text = ""] = [table.cell(row, column), texts[at]];
    const value = text === "" ? "" : (known.get(cell) ?? read(row, text));
    if (value !== null && value !== "") known.set(cell, value);
    return value ?? "";
  });
}
