import { memoizeWeakly } from "../../memoize";
import type { Random } from "../../ordering/random";
import { own } from "../../records";
import { cleanText } from "../../text/clean-text";
import type { AnswerProblem, ColumnView } from "../question-type.types";
import { isOffered, keepEntries } from "../toolkit";
import { allowsNoNumber, randomNumber, readNumber } from "./typed-number";

/** A yes or no, a code, text, or a number (as typed until it is sent). */
export type Cell = boolean | number | string;
export type TypedRow = Record<string, Cell>;

const INVALID: AnswerProblem = { phrase: "invalidAnswer" };

export const hasTypedColumns = (columns: readonly ColumnView[]) => columns[0]?.type !== undefined;

/** A column with `onlyIf` is asked only in the rows that say yes in that other column. */
export function cellApplies(column: ColumnView, row: TypedRow | undefined): boolean {
  if (allowsNoNumber(column)) return false;
  return !column.onlyIf || own(row, column.onlyIf) === true;
}

/** The cell as it is sent, null if it is empty, or why it is refused. */
function readCell(cell: Cell | undefined, column: ColumnView): Cell | AnswerProblem | null {
  if (cell === undefined || String(cell).trim() === "") return null;
  if (typeof cell === "boolean") return column.type === "yes_no" ? cell : INVALID;
  if (column.type === "numeric") return readNumber(cell, column);
  if (column.type === "open") return cleanText(String(cell));
  return isOffered(String(cell), column.options ?? []) ? String(cell) : INVALID;
}

/** A row keeps its identity until it is edited, so a keystroke in a large grid works on one row. */
export function oncePerRow<Result>(
  compute: (row: TypedRow, columns: readonly ColumnView[]) => Result,
) {
  const under = memoizeWeakly((columns: readonly ColumnView[]) =>
    memoizeWeakly((row: TypedRow) => compute(row, columns)),
  );
  return (row: TypedRow, columns: readonly ColumnView[]) => under(columns)(row);
}

export const settleTypedRow = oncePerRow((row, columns): TypedRow =>
  keepEntries(row, (cell, code) => {
    const column = columns.find((candidate) => candidate.code === code);
    const read = column && cellApplies(column, row) ? readCell(cell, column) : null;
    return typeof read === "object" ? null : read;
  }),
);

/** The first cell that is refused, with its column as `where`. */
export const typedRowProblem = oncePerRow((row, columns) => {
  for (const column of columns) {
    const read = cellApplies(column, row) ? readCell(own(row, column.code), column) : null;
    if (read && typeof read === "object") return { ...read, where: column.label };
  }
  return null;
});

export const isTypedRowComplete = oncePerRow((row, columns) =>
  columns.every(
    (column) =>
      column.optional ||
      !cellApplies(column, row) ||
      readCell(own(row, column.code), column) !== null,
  ),
);

function randomCell(column: ColumnView, random: Random): Cell {
  if (column.type === "yes_no") return random.int(0, 3) > 0;
  if (column.type === "numeric") return randomNumber(column, random);
  return column.type === "open" ? "No remarks" : random.pick(column.options ?? []).code;
}

export function randomTypedRow(columns: readonly ColumnView[], random: Random): TypedRow {
  const cells = columns.map((column) => [column.code, randomCell(column, random)] as const);
  return settleTypedRow(Object.fromEntries(cells), columns);
}
