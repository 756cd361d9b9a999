import { own } from "../../records";
import type { ColumnView } from "../question-type.types";
import type { Measure, Summary } from "../summary.types";
import { hasTypedColumns } from "./matrix-cells";
import { typedRowOf, type AskedMatrix, type MatrixValue } from "./matrix-rows";

const cellOf = (value: MatrixValue, row: string, column: string) =>
  own(typedRowOf(own(value, row)), column);

function measuresOf({ code, label, type, unit, options = [] }: ColumnView): Measure<MatrixValue>[] {
  const reading = (toNumber: (cell: unknown) => number) => (value: MatrixValue, row: string) => {
    const cell = cellOf(value, row, code);
    return cell === undefined ? null : toNumber(cell);
  };
  if (type === "open") return [];
  if (type !== "single")
    return [{ code, label, unit, isShare: type === "yes_no", read: reading(Number) }];
  return options.map((option) => ({
    code: `${code} ${option.code}`,
    label: `${label}: ${option.label}`,
    isShare: true,
    read: reading((cell) => Number(cell === option.code)),
  }));
}

export function matrixSummary({ options, columns, params }: AskedMatrix): Summary<MatrixValue>[] {
  if (!hasTypedColumns(columns)) {
    const { multiple: several, eachColumnOnce: isUnordered } = params;
    return [{ kind: "grid", options, columns, several, isUnordered, chosen: (value) => value }];
  }
  const texts = columns
    .filter(({ type }) => type === "open")
    .map(({ code, label }): Summary<MatrixValue> => ({
      kind: "texts",
      code,
      title: label,
      options,
      texts: (value) =>
        Object.keys(value).map((row) => ({
          option: row,
          text: String(cellOf(value, row, code) ?? ""),
        })),
    }));
  return [
    { kind: "measures", options, measures: columns.flatMap(measuresOf), codes: Object.keys },
    ...texts,
  ];
}
