import { LIMITS } from "@/lib/engine";
import { SHEET_COLUMNS } from "@/lib/engine/assignments/assignment-values";
import type { AssignmentSettings, FieldType } from "@/lib/engine/schema/assignments.schema";
import { cleanText } from "@/lib/engine/text/clean-text";
import type { Assignment } from "@/lib/protocol/assignment";

import { headerKey } from "../sheets/cells";
import { readTable } from "../sheets/read-table";
import type { SheetRow } from "../sheets/sheet.types";
import type { Table } from "../sheets/table";

export type AssignmentDetails = Omit<Assignment, "position">;

export interface AssignmentSheet {
  /** It holds the problems found so far. */
  readonly table: Table;
  readonly entries: readonly {
    readonly row: SheetRow;
    readonly interviewer: string;
    readonly details: AssignmentDetails;
  }[];
  readonly ignoredColumns: readonly string[];
}

function readRow(table: Table, row: SheetRow, declared: readonly [string, FieldType][]) {
  function within(column: string, text: string, most: number = LIMITS.assignmentTextLength) {
    if (text.length > most) table.report(row, column, `is longer than ${most} characters`);
    return cleanText(text) || undefined;
  }
  const filled = (column: string, text: string | undefined) =>
    text ?? table.report(row, column, "is empty") ?? "";
  const readers: Record<FieldType, (column: string) => string | number | null | undefined> = {
    text: (column) => within(column, table.code(row, column)),
    number: (column) => table.number(row, column),
    date: (column) => table.date(row, column),
  };
  function coordinate(column: string, other: string, most: number) {
    if (!table.text(row, column) && table.text(row, other))
      table.report(row, column, `is empty, but the row has a ${other}`);
    return table.number(row, column, { min: -most, max: most }) ?? undefined;
  }

  const id = filled("id", within("id", table.code(row, "id"), LIMITS.assignmentIdLength));
  const label = filled("label", within("label", table.text(row, "label")));
  const interviewer = filled("interviewer", within("interviewer", table.text(row, "interviewer")));
  const details: AssignmentDetails = {
    id,
    label,
    address: within("address", table.text(row, "address")),
    latitude: coordinate("latitude", "longitude", 90),
    longitude: coordinate("longitude", "latitude", 180),
    phone: within("phone", table.code(row, "phone")),
    due: table.date(row, "due") ?? undefined,
    note: within("note", table.text(row, "note"), LIMITS.noteLength),
    fields: Object.fromEntries(
      declared.flatMap(([name, type]) => {
        const value = readers[type](name) ?? null;
        return value === null ? [] : [[name, value]];
      }),
    ),
  };
  return { row, interviewer, details };
}

/** Reads every row. Call `table.throwIfProblems` before acting on any. */
export async function readAssignmentSheet(
  file: string,
  { fields = {} }: AssignmentSettings,
  sheet?: string,
): Promise<AssignmentSheet> {
  const required = [...SHEET_COLUMNS.required, ...Object.keys(fields)];
  const table = await readTable(file, { required, sheet });
  const firstRows = new Map<string, number>();
  const entries = table.rows.slice(0, LIMITS.assignments).map((row) => {
    const entry = readRow(table, row, Object.entries(fields));
    const { id } = entry.details;
    const first = firstRows.get(id);
    if (first) table.report(row, "id", `"${id}" is repeated from row ${first}`);
    else firstRows.set(id, row.number);
    return entry;
  });
  const beyond = table.rows[LIMITS.assignments];
  if (beyond) table.report(beyond, null, "a project may have at most 100,000 assignments");

  const known = new Set([...required, ...SHEET_COLUMNS.optional].map(headerKey));
  const ignoredColumns = table.columns.filter((column) => !known.has(headerKey(column)));
  return { table, entries, ignoredColumns };
}
