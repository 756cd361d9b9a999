import type { OptionView, VariableValue } from "@/lib/engine";
import type { DescribedVariable } from "@/lib/engine/questionnaire/describe-project";

import { claimPlaces, joined, type RowWriter, type VersionTables } from "./column-places";
import { codeCell } from "./numerals";
import type { TableBuilder } from "./table-builder";
import type { Cell } from "./table.types";

/** Puts a variable's value into its columns. False when it has none for that round. */
export type VariableReader = (
  codes: readonly string[],
  value: VariableValue,
  writer: RowWriter,
) => boolean;

function variableCell(value: VariableValue): Cell {
  if (typeof value === "boolean") return Number(value);
  if (typeof value === "string") return codeCell(value);
  return value === null || typeof value === "number" ? value : value.join(" | ");
}

export function createVariableReader(
  tables: VersionTables,
  variable: DescribedVariable,
): VariableReader {
  const { id, label, valueLabels } = variable;
  return claimPlaces(tables, variable, (table: TableBuilder, round?: OptionView) => {
    const slot = table.slot({
      name: joined("_", id, round?.code),
      label: joined(" – ", label, round?.label),
      valueLabels,
      // Labels that are added later must not give the variable a new column.
      kind: "number",
      group: "variables",
      identity: round && [round.code],
      question: { id, type: "variable" },
      version: tables.version,
    });
    return (row, value: VariableValue) => (row[slot.index] = variableCell(value));
  });
}
