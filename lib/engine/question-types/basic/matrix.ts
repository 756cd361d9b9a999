import { z } from "zod";
import type { Random } from "../../ordering/random";
import { flag } from "../../schema/fields.schema";
import { format2 } from "../../schema/formats";
import { typedColumnSchema } from "../../schema/option.schema";
import type { ColumnView } from "../question-type.types";
import {
  defineQuestionType,
  isOffered,
  keepEntries,
  keepOffered,
  keepOfferedKeys,
  MOST_RANDOM_ITEMS,
} from "../toolkit";
import { scan } from "./choice-display";
import { hasTypedColumns, oncePerRow, randomTypedRow, settleTypedRow } from "./matrix-cells";
import { matrixDefinitionProblems } from "./matrix-definition";
import { matrixColumns } from "./matrix-export";
import {
  checkMatrix,
  chosenColumns,
  matrixValue,
  openRows,
  typedRowOf,
  type AskedMatrix,
  type MatrixRow,
  type MatrixValue,
} from "./matrix-rows";
import { matrixSummary } from "./matrix-summary";
import { applyExclusive } from "./multi";

const pruneCells = oncePerRow((row, columns) => keepOfferedKeys(row, columns));

function pruneRow(row: MatrixRow, columns: readonly ColumnView[]): MatrixRow | null {
  if (typeof row === "string") return isOffered(row, columns) ? row : null;
  return Array.isArray(row) ? keepOffered(row, columns) : pruneCells(row, columns);
}

function randomMatrix(
  { options, columns, params, required }: AskedMatrix,
  random: Random,
): MatrixValue {
  const value: MatrixValue = {};
  let left = columns;
  for (const row of required ? options : options.slice(0, MOST_RANDOM_ITEMS)) {
    if (hasTypedColumns(columns)) value[row.code] = randomTypedRow(columns, random);
    else if (left.length > 0) {
      const chosen = random.pick(left);
      value[row.code] = params.multiple ? [chosen.code] : chosen.code;
      if (params.eachColumnOnce)
        left = left.filter((column) => column !== chosen || column.exclusive);
    }
  }
  return value;
}

export const matrix = defineQuestionType({
  description: "A grid: the options are its rows, and params.columns its columns.",
  params: z.strictObject({
    columns: z
      .array(typedColumnSchema)
      .default([])
      .describe("The choices, or the typed fields, of every row."),
    multiple: flag("Allows several columns in a row."),
    eachColumnOnce: flag("Each column may be chosen in one row only."),
    search: format2(
      flag("For many rows: a search, a filter for open rows, and a long table in the export."),
    ),
    scan,
  }),
  resolve: ({ multiple = false, eachColumnOnce = false, search, scan }) => ({
    multiple,
    eachColumnOnce,
    search,
    scan,
  }),
  value: matrixValue,
  kind: "byOption",
  asksOther: true,
  checksRows: true,
  needs: { options: 1, columns: 1 },
  checkDefinition: matrixDefinitionProblems,
  accept: (value, { columns, params }) =>
    params.multiple
      ? keepEntries(value, (row) => (Array.isArray(row) ? applyExclusive(row, columns) : row))
      : value,
  prune: (value, { options, columns }) =>
    keepOfferedKeys(value, options, (row) => pruneRow(row, columns)),
  settle: (value, { columns }) =>
    hasTypedColumns(columns)
      ? keepEntries(value, (row) => settleTypedRow(typedRowOf(row) ?? {}, columns))
      : value,
  check: checkMatrix,
  unanswered: (question) => openRows({}, question),
  replaces: (before, after) =>
    Object.keys(before).some((row) =>
      chosenColumns(before[row]).some((column) => !chosenColumns(after[row]).includes(column)),
    ),
  random: randomMatrix,
  exportColumns: matrixColumns,
  exportsLong: (params) => Boolean(params.search || params.scan),
  summary: matrixSummary,
});
