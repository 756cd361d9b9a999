import { Readable } from "node:stream";

import { withProfile } from "./column-profile";
import { GAP_LABELS, NOT_ASKED_LABEL } from "./gaps";
import type { FilledTable, Row, Table } from "./table.types";

const FIELDS = ["table", "column", "question", "type", "label", "value", "value_label"].map(
  (name) => withProfile({ name, label: name, kind: "text", valueLabels: new Map() }),
);

function* entries(tables: readonly Table[]): Generator<Row> {
  const anywhere = ["any", "any", null, null, "Why there is no value"];
  yield [...anywhere, "(empty)", NOT_ASKED_LABEL];
  for (const [reason, label] of Object.entries(GAP_LABELS))
    yield [...anywhere, `[${reason}]`, label];

  for (const table of tables) {
    for (const { name, question, kind, label, valueLabels } of table.fields) {
      const column = [table.name, name, question?.id ?? null, question?.type ?? kind, label];
      if (valueLabels.size === 0) yield [...column, null, null];
      for (const valueLabel of valueLabels) yield [...column, ...valueLabel];
    }
  }
}

/** One row for each column, or for each of its values where they have labels. */
export function codebookOf(name: string, tables: readonly Table[]): FilledTable {
  const rows = [...entries(tables)];
  return { name, fields: FIELDS, rowCount: rows.length, rows: () => Readable.from(rows) };
}
