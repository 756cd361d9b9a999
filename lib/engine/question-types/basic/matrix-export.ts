import { own } from "../../records";
import type { ColumnView, ExportCell, ExportColumn, ExportField } from "../question-type.types";
import { CHOSEN_LABELS, YES_NO_LABELS } from "../toolkit";
import { cellApplies, hasTypedColumns } from "./matrix-cells";
import {
  chosenColumns,
  roomForRows,
  typedRowOf,
  type AskedMatrix,
  type MatrixRow,
  type MatrixValue,
} from "./matrix-rows";

function cellFormat({ type, options }: ColumnView): Pick<ExportField, "kind" | "valueLabels"> {
  if (type === "single") return { kind: "code", valueLabels: options };
  if (type === "open") return { kind: "text" };
  if (type === "numeric") return { kind: "number" };
  return { kind: "number", valueLabels: type === "yes_no" ? YES_NO_LABELS : CHOSEN_LABELS };
}

function readCell(row: MatrixRow | undefined, column: ColumnView): ExportCell {
  if (row === undefined) return null;
  if (!column.type) return Number(chosenColumns(row).includes(column.code));
  const cell = own(typedRowOf(row), column.code) ?? null;
  return typeof cell === "boolean" ? Number(cell) : cell;
}

export function matrixColumns({
  options,
  columns,
  params,
}: AskedMatrix): ExportColumn<MatrixValue>[] {
  /** A row was not skipped if the other rows took every column that was shown. */
  function couldBeAnswered(row: string, value: MatrixValue, shown: readonly string[] | undefined) {
    if (!params.eachColumnOnce || own(value, row) !== undefined) return true;
    const offered = columns.filter(({ code }) => shown?.includes(code) ?? true);
    return roomForRows(value, { columns: offered, params }) > 0;
  }

  if (!params.multiple && !hasTypedColumns(columns)) {
    return options.map((row) => ({
      name: row.code,
      label: row.oppositeLabel ? `${row.label} – ${row.oppositeLabel}` : row.label,
      kind: "code",
      valueLabels: columns,
      option: row.code,
      applies: (value, { columnOrder }) => couldBeAnswered(row.code, value, columnOrder),
      read: (value) => chosenColumns(own(value, row.code))[0] ?? null,
    }));
  }
  return options.flatMap((row) =>
    columns.map((column): ExportColumn<MatrixValue> => ({
      name: `${row.code}_${column.code}`,
      label: `${row.label} – ${column.label}`,
      ...cellFormat(column),
      option: row.code,
      column: column.code,
      applies: (value, { columnOrder }) =>
        couldBeAnswered(row.code, value, columnOrder) &&
        cellApplies(column, typedRowOf(own(value, row.code))),
      read: (value) => readCell(own(value, row.code), column),
    })),
  );
}
