import { z } from "zod";
import { own } from "../../records";
import { code } from "../../schema/fields.schema";
import type { AnswerProblem, Asked, RowNotes } from "../question-type.types";
import { isBlank } from "../toolkit";
import {
  hasTypedColumns,
  isTypedRowComplete,
  typedRowProblem,
  type TypedRow,
} from "./matrix-cells";

const typedRow = z.record(z.string(), z.union([z.boolean(), z.number(), z.string()]));
export const matrixValue = z.record(z.string(), z.union([code, z.array(code), typedRow]));

export type MatrixValue = z.output<typeof matrixValue>;
export type MatrixRow = MatrixValue[string];
export type AskedMatrix = Asked<{
  readonly multiple: boolean;
  readonly eachColumnOnce: boolean;
  readonly search?: boolean;
  readonly scan?: boolean;
}>;

export function typedRowOf(row: MatrixRow | undefined): TypedRow | undefined {
  return typeof row === "object" && !Array.isArray(row) ? row : undefined;
}

/** The columns chosen in a row that is not typed. */
export function chosenColumns(row: MatrixRow | undefined): readonly string[] {
  if (typeof row === "string") return [row];
  return Array.isArray(row) ? row : [];
}

function rowProblem(row: MatrixRow, { columns, params }: AskedMatrix): AnswerProblem | null {
  if (hasTypedColumns(columns)) {
    const cells = typedRowOf(row);
    return cells ? typedRowProblem(cells, columns) : { phrase: "invalidAnswer" };
  }
  const fits = params.multiple ? Array.isArray(row) : typeof row === "string";
  return fits ? null : { phrase: "invalidAnswer" };
}

function refusedRow(value: MatrixValue, question: AskedMatrix): AnswerProblem | null {
  for (const option of question.options) {
    const row = own(value, option.code);
    const problem = row === undefined ? null : rowProblem(row, question);
    if (!problem) continue;
    const where = problem.where ? `${option.label} – ${problem.where}` : option.label;
    return { ...problem, where, codes: [option.code] };
  }
  return null;
}

function repeatedColumn(value: MatrixValue, { columns }: AskedMatrix): AnswerProblem | null {
  // An exclusive column, such as "Does not apply", may be chosen in any number of rows.
  for (const column of columns.filter(({ exclusive }) => !exclusive)) {
    const codes = Object.keys(value).filter((row) =>
      chosenColumns(value[row]).includes(column.code),
    );
    if (codes.length > 1)
      return { phrase: "columnRepeated", slots: { label: column.label }, codes };
  }
  return null;
}

const NO_CELLS: TypedRow = {};

const isRowFilled = (row: MatrixRow | undefined, columns: AskedMatrix["columns"]) =>
  hasTypedColumns(columns)
    ? isTypedRowComplete(typedRowOf(row) ?? NO_CELLS, columns)
    : !isBlank(row);

/** Not everybody has an "other", so that row is never required. */
export function openRows(value: MatrixValue, question: AskedMatrix): AnswerProblem | null {
  const { required, options, columns } = question;
  if (!required) return null;
  const codes = options
    .filter((option) => !option.other && !isRowFilled(own(value, option.code), columns))
    .map((option) => option.code);
  return codes.length > 0 ? { phrase: "rowsLeft", slots: { count: codes.length }, codes } : null;
}

/** How many more rows can be answered. With `eachColumnOnce` there may be more rows than columns. */
export function roomForRows(
  value: MatrixValue,
  { columns, params }: Pick<AskedMatrix, "columns" | "params">,
): number {
  if (!params.eachColumnOnce || columns.some((column) => column.exclusive || column.type))
    return Infinity;
  const taken = Object.values(value).flatMap(chosenColumns);
  return columns.filter(({ code }) => !taken.includes(code)).length;
}

type CheckedMatrix = AskedMatrix & { readonly rowNotes?: RowNotes };

/** Whether the row is filled in, and neither its columns nor a hard check refuse it. */
export function isRowDone(value: MatrixValue, code: string, question: CheckedMatrix): boolean {
  const row = own(value, code);
  if (row === undefined || own(question.rowNotes, code)?.warn === false) return false;
  return isRowFilled(row, question.columns) && !rowProblem(row, question);
}

/** The rows that Next would accept, and the rows that can be answered. */
export function rowProgress(value: MatrixValue, question: CheckedMatrix) {
  const { options, params } = question;
  const repeated = params.eachColumnOnce ? repeatedColumn(value, question)?.codes : undefined;
  const rows = options.filter((option) => !option.other).map((option) => option.code);
  const accepted = rows.filter((code) => isRowDone(value, code, question));
  return {
    done: accepted.filter((code) => !repeated?.includes(code)).length,
    total: Math.min(rows.length, accepted.length + roomForRows(value, question)),
  };
}

export function checkMatrix(value: MatrixValue, question: AskedMatrix): AnswerProblem | null {
  const refused = refusedRow(value, question);
  if (refused || !question.params.eachColumnOnce) return refused ?? openRows(value, question);
  return (
    repeatedColumn(value, question) ??
    (roomForRows(value, question) > 0 ? openRows(value, question) : null)
  );
}
