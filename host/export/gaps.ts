import type { Cell, FilledField, GapReason } from "./table.types";

export const NOT_ASKED_LABEL = "Not asked";

export const GAP_LABELS: Readonly<Record<GapReason, string>> = {
  skipped: "Asked, but left empty",
  dont_know: "Don't know",
  refused: "No answer",
  unplayable: "The stimulus could not be played",
  interrupted: "The showing was interrupted",
  file_missing: "The file has not arrived",
};

/** A gap is a word, because a spreadsheet would take a number such as -99 into every average. */
export function plainCell({ profile }: FilledField, cell: Cell = null): string | number | null {
  if (typeof cell === "number") return profile.isText ? String(cell) : cell;
  return cell === null || typeof cell === "string" ? cell : `[${cell.gap}]`;
}
