import Table from "cli-table3";

import { oneLine } from "./output";

const BORDERS = ["top", "bottom", "left", "right", "mid"].flatMap((edge) =>
  ["", "-mid", "-left", "-right"].map((joint) => [edge + joint, ""] as const),
);

const LONGEST_CELL = 300;

const shortened = (text: string) =>
  text.length > LONGEST_CELL ? `${text.slice(0, LONGEST_CELL)}…` : text;

export function table(head: string[], rows: readonly (readonly (string | number)[])[]): string {
  const layout = new Table({
    head,
    chars: { ...Object.fromEntries(BORDERS), middle: "" },
    style: { head: [], border: [], "padding-left": 2, "padding-right": 0 },
    colAligns: head.map((_, column) =>
      rows.some((row) => typeof row[column] === "number") ? "right" : "left",
    ),
  });
  for (const row of rows) layout.push(row.map((cell) => shortened(oneLine(String(cell)))));
  return layout.toString().replace(/ +$/gm, "");
}

/** A table under a heading, or nothing when it has no rows. */
export function section(
  title: string,
  head: string[],
  rows: readonly (readonly (string | number)[])[],
): string[] {
  return rows.length === 0 ? [] : [`${title}\n${table(head, rows)}`];
}
