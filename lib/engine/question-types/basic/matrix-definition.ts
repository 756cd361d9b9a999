import type { ColumnView, DefinitionProblem } from "../question-type.types";
import type { AskedMatrix } from "./matrix-rows";
import { numberRuleProblems } from "./typed-number";

function typedColumnCauses(column: ColumnView, columns: readonly ColumnView[]): string[] {
  const causes = numberRuleProblems(column).map((problem) => problem.cause);
  if (!column.type) causes.push("needs a type, since other columns have one");
  if (column.type === "single" && !column.options?.length) causes.push("needs options");
  const gate = columns.find((candidate) => candidate.code === column.onlyIf);
  if (column.onlyIf && (gate?.type !== "yes_no" || gate.onlyIf)) {
    causes.push(`onlyIf must name a yes_no column that is always asked, not ${column.onlyIf}`);
  }
  return causes;
}

export function matrixDefinitionProblems(question: AskedMatrix): DefinitionProblem[] {
  const { required, options, columns, params } = question;
  if (columns.some((column) => column.type)) {
    return columns.flatMap((column) =>
      typedColumnCauses(column, columns).map((cause) => ({
        property: `column ${column.code}`,
        cause,
      })),
    );
  }
  const rows = options.filter((option) => !option.other).length;
  const hasRoom = rows <= columns.length || columns.some((column) => column.exclusive);
  if (!params.eachColumnOnce || !required || hasRoom) return [];
  const cause = `${rows} required rows cannot each get one of ${columns.length} columns`;
  return [{ property: "params.eachColumnOnce", cause }];
}
