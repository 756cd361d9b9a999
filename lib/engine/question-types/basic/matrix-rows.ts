import { z } from "zod";
import { own } from "../../records";
import { code } from "../../schema/fields.schema";
import type { AnswerProblem, Asked } from "../question-type.types";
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
export type AskedMatrix = Asked<{ readonly multiple: boolean; readonly eachColumnOnce: boolean }>;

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

/** A row for "other" is there for those who have another, so it is never required. */
export function openRows(value: MatrixValue, question: AskedMatrix): AnswerProblem | null {
  const { required, options, columns } = question;
  if (!required) return null;
  const isDone = (row: MatrixRow | undefined) =>
    hasTypedColumns(columns) ? isTypedRowComplete(typedRowOf(row), columns) : !isBlank(row);
  const codes = options
    .filter((option) => !option.other && !isDone(own(value, option.code)))
    .map((option) => option.code);
  return codes.length > 0 ? { phrase: "rowsLeft", slots: { count: codes.length }, codes } : null;
}

/** A selection may bring more rows than columns, and those left over cannot be answered. */
function hasColumnLeft(value: MatrixValue, { columns }: AskedMatrix): boolean {
  const taken = Object.values(value).flatMap(chosenColumns);
  return columns.some(({ code, exclusive }) => exclusive || !taken.includes(code));
}

export function checkMatrix(value: MatrixValue, question: AskedMatrix): AnswerProblem | null {
  const refused = refusedRow(value, question);
  if (refused || !question.params.eachColumnOnce) return refused ?? openRows(value, question);
  return (
    repeatedColumn(value, question) ??
    (hasColumnLeft(value, question) ? openRows(value, question) : null)
  );
}
