import { own } from "../../records";
import type { ColumnView, ExportCell, ExportColumn, ExportField } from "../question-type.types";
import { CHOSEN_LABELS, YES_NO_LABELS } from "../toolkit";
import { cellApplies, hasTypedColumns } from "./matrix-cells";
import {
  chosenColumns,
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
  if (!params.multiple && !hasTypedColumns(columns)) {
    return options.map((row) => ({
      name: row.code,
      label: row.oppositeLabel ? `${row.label} – ${row.oppositeLabel}` : row.label,
      kind: "code",
      valueLabels: columns,
      option: row.code,
      read: (value) => chosenColumns(own(value, row.code))[0] ?? null,
    }));
  }
  return options.flatMap((row) =>
    columns.map((column) => ({
      name: `${row.code}_${column.code}`,
      label: `${row.label} – ${column.label}`,
      ...cellFormat(column),
      option: row.code,
      column: column.code,
      applies: (value: MatrixValue) => cellApplies(column, typedRowOf(own(value, row.code))),
      read: (value: MatrixValue) => readCell(own(value, row.code), column),
    })),
  );
}
