import { variableSchema } from "@/lib/engine/schema/variable.schema";

import type { Conversion, Written } from "./conversion.types";
import type { FormNode } from "./form-tree";
import { withOwnProperties } from "./own-properties";
import { BLANK } from "./xpath/formula";
import { parseXPath } from "./xpath/parse-xpath";
import { asText } from "./xpath/values";

/** The variable of a row that calculates, unless it is left out. */
export function readVariable(conversion: Conversion, node: FormNode): Written | undefined {
  const { expressions, findings } = conversion;
  const { row, id } = node;
  const column = row.text("calculation") || !row.text("default") ? "calculation" : "default";
  if (row.text("trigger"))
    findings.warning(row, "trigger", "changed: the calculation always follows the answers");

  const formula = expressions.attempt(row, column, "other", () => {
    const { value } = expressions.calculationOf(node);
    const isDaySum =
      value.kind === "day" &&
      column === "calculation" &&
      parseXPath(row.text(column)).kind === "operation";
    if (isDaySum && node.type.kind !== "day")
      findings.warning(
        row,
        column,
        "changed: it is a day, where ODK has the days since 1970; put it in date()",
      );
    return value.kind === "moment" || value.kind === "opaque" ? asText(value) : value.formula;
  });
  if (formula === BLANK && node.type.role === "calculation")
    findings.warning(row, column, "left out: it is always empty");
  if (!formula || formula === BLANK) return undefined;
  const label = row.text("label").includes("${") ? "" : row.text("label");
  const variable = { id, label: label || undefined, value: formula.text };
  return withOwnProperties(
    conversion,
    { row, node },
    variableSchema,
    variable,
    (key) => key in variable,
  );
}
