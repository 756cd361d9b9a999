import { Readable } from "node:stream";

import { GAP_LABELS, NOT_ASKED_LABEL } from "./gaps";
import type { Field, FilledTable, Row, Table } from "./table.types";

const FIELDS = ["table", "column", "question", "type", "label", "value", "value_label"].map(
  (name): Field => ({ name, label: name, kind: "text", valueLabels: new Map() }),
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
export function codebookOf(tables: readonly Table[]): FilledTable {
  return { name: "codebook", fields: FIELDS, rows: () => Readable.from(entries(tables)) };
}
