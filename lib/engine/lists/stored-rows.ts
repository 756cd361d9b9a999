import type { Candidate } from "../questionnaire/candidates";
import type { Text } from "../schema/fields.schema";
import type { FileList } from "../schema/file-list.schema";

/** An empty cell is "", so that a column is known even if all its cells are empty. */
export type Attribute = string | number | boolean;

/** A list as it is published and as a device keeps it. Columns compress better than rows. */
export interface StoredRows {
  readonly formatVersion: 1;
  readonly codes: readonly string[];
  /** Without it, each row is labelled with its code. */
  readonly labels?: readonly Text[];
  readonly groups?: readonly string[];
  readonly attributes: readonly (readonly [key: string, values: readonly Attribute[]])[];
}

export function itemsOfRows(rows: StoredRows, { assignmentColumn }: FileList): Candidate[] {
  const fromFile = assignmentColumn ? "assigned" : "shared";
  const { labels, groups } = rows;
  const attributes = rows.codes.map((): Record<string, Attribute> => ({}));
  for (const [key, values] of rows.attributes)
    attributes.forEach((ofRow, at) => (ofRow[key] = values[at] ?? ""));
  return rows.codes.map((code, at) => ({
    code,
    label: labels?.[at] ?? code,
    group: groups?.[at] || undefined,
    attributes: attributes[at],
    fromFile,
  }));
}
