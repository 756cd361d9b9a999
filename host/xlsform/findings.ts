import type { Problem } from "@/lib/engine";

import { oneLine } from "../terminal/output";
import type { FormRow } from "./form-row";

export type Finding = Pick<Problem, "severity" | "place" | "cause">;

export type Findings = ReturnType<typeof createFindings>;

/** What was changed or left out (a warning), and what keeps the form from converting (an error). */
export function createFindings() {
  const found = new Map<string, Finding & { readonly row: FormRow }>();
  const reporter =
    (severity: Finding["severity"]) =>
    (row: FormRow, column: string | null, cause: string): void => {
      const place = row.place(column);
      found.set(place + cause, { severity, place, cause: oneLine(cause), row });
    };

  return {
    error: reporter("error"),
    warning: reporter("warning"),
    /** In the order of the sheets' rows. */
    list: (): Finding[] =>
      [...found.values()]
        .sort(({ row: a }, { row: b }) =>
          a.table === b.table
            ? a.source.number - b.source.number
            : b.table.source.localeCompare(a.table.source),
        )
        .map(({ severity, place, cause }) => ({ severity, place, cause })),
  };
}
