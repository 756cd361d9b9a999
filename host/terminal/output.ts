import Table from "cli-table3";

/** Results go to standard output, so that they can be piped. */
export function print(text = ""): void {
  process.stdout.write(`${text}\n`);
}

/** Everything about the run itself goes to standard error. */
export function note(text: string): void {
  process.stderr.write(`${text}\n`);
}

/** Text from a device could otherwise carry escape sequences into the host's terminal. */
export function oneLine(text: string): string {
  return text.replace(/\p{Cc}+/gu, " ");
}

const BORDERS = ["top", "bottom", "left", "right", "mid"].flatMap((edge) =>
  ["", "-mid", "-left", "-right"].map((joint) => [edge + joint, ""] as const),
);

export function table(head: string[], rows: readonly (readonly (string | number)[])[]): string {
  const layout = new Table({
    head,
    chars: { ...Object.fromEntries(BORDERS), middle: "" },
    style: { head: [], border: [], "padding-left": 2, "padding-right": 0 },
    colAligns: head.map((_, column) =>
      rows.some((row) => typeof row[column] === "number") ? "right" : "left",
    ),
  });
  for (const row of rows) layout.push(row.map((cell) => oneLine(String(cell))));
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
