import { isEmptyCell } from "./cells";
import { createSizeGuard } from "./limits";
import type { Cell, SheetRow } from "./sheet.types";
import type { NumberFormat } from "./xlsx-number-formats";
import type { XlsxPackage } from "./xlsx-package";

/** What all sheets of a workbook share. */
export interface CellTables {
  readonly strings: readonly string[];
  readonly formats: readonly NumberFormat[];
}

const NOT_CALCULATED = { error: "a formula that was never calculated" };

/** XML cannot hold control characters, so Excel writes them as `_x000D_`. */
const unescape = (text: string) =>
  text
    .replace(/_x([0-9A-F]{4})_/g, (_, hex: string) => String.fromCharCode(parseInt(hex, 16)))
    .replace(/\r\n?/g, "\n");

/** Joins the differently styled parts of a text, without Japanese reading aids (`rPh`). */
function createTextJoiner() {
  let [joined, withoutLast] = ["", ""];
  return {
    close(tag: string, text: string) {
      if (tag === "t") [withoutLast, joined] = [joined, joined + text];
      else if (tag === "rPh") joined = withoutLast;
    },
    take(): string {
      const text = joined;
      joined = "";
      return unescape(text);
    },
  };
}

export async function readSharedStrings(xlsx: XlsxPackage, name: string): Promise<string[]> {
  const strings: string[] = [];
  const joiner = createTextJoiner();
  await xlsx.read(name, {
    open() {},
    close: (tag, text) => (tag === "si" ? strings.push(joiner.take()) : joiner.close(tag, text)),
  });
  return strings;
}

/** 27 for "AB12". A column has at most three letters. */
function columnIndex(address: string): number {
  let index = 0;
  for (let at = 0; at < 3 && address.charCodeAt(at) >= 65; at++)
    index = index * 26 + address.charCodeAt(at) - 64;
  return index - 1;
}

const rowNumber = (address: string) => Number(address.replace(/\D/g, ""));

function storedCell(type: string, style: number, stored: string, tables: CellTables): Cell {
  if (stored === "") return "";
  if (type === "s") return tables.strings[Number(stored)] ?? "";
  if (type === "b") return stored === "1" || stored === "true";
  if (type === "e") return { error: stored };
  if (type === "d") return { date: stored.slice(0, 16).replace("T00:00", "").replace("T", " ") };
  if (type !== "n" || !Number.isFinite(Number(stored))) return unescape(stored);
  return tables.formats[style]?.(Number(stored)) ?? Number(stored);
}

function putCell(cells: Cell[], column: number, cell: Cell): void {
  if (cell === "") return;
  while (cells.length < column) cells.push("");
  cells[column] = cell;
}

export async function readRows(
  xlsx: XlsxPackage,
  name: string,
  tables: CellTables,
): Promise<SheetRow[]> {
  const rows = new Map<number, Cell[]>();
  const guardSize = createSizeGuard();
  const joiner = createTextJoiner();
  let [number, column, type, style] = [0, -1, "n", 0];
  let cells: Cell[] = [];
  let cell: Cell = "";

  /** A cell that is merged over several rows is stored in the first, and is meant for all. */
  function fillMergedRows(range: string): void {
    const [first = "", last = first] = range.split(":");
    const merged = rows.get(rowNumber(first))?.[columnIndex(first)] ?? "";
    const lastRow = Math.min(rowNumber(last), number);
    for (let below = rowNumber(first) + 1; below <= lastRow; below++)
      putCell(rows.get(below) ?? [], columnIndex(first), merged);
  }

  await xlsx.read(name, {
    open(tag, attributes) {
      if (tag === "c") {
        column = attributes.r ? columnIndex(attributes.r) : column + 1;
        type = attributes.t ?? "n";
        style = Number(attributes.s ?? 0);
        cell = "";
      } else if (tag === "row") {
        number = Number(attributes.r ?? number + 1);
        column = -1;
        cells = [];
      } else if (tag === "mergeCell") fillMergedRows(attributes.ref ?? "");
    },
    close(tag, text) {
      if (tag === "v") {
        if (text !== "" || type === "str") cell = storedCell(type, style, text, tables);
      } else if (tag === "c") putCell(cells, column, cell);
      else if (tag === "f") cell = NOT_CALCULATED;
      else if (tag === "is") cell = joiner.take();
      else if (tag !== "row") joiner.close(tag, text);
      else if (!cells.every(isEmptyCell)) {
        guardSize(cells.length);
        // The copy has no spare capacity, which saves half the memory of a long list.
        rows.set(number, cells.slice());
      }
    },
  });
  return Array.from(rows, (row) => ({ number: row[0], cells: row[1] }));
}
