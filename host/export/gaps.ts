import type { Cell, GapReason } from "./table.types";

export const NOT_ASKED_LABEL = "Not asked";

export const GAP_LABELS: Readonly<Record<GapReason, string>> = {
  skipped: "Asked, but left empty",
  dont_know: "Don't know",
  refused: "No answer",
  unplayable: "The stimulus could not be played",
  file_missing: "The file has not arrived",
};

/** A word and not a number such as -99, which a spreadsheet would take into every average. */
export function plainCell(cell: Cell): string | number | null {
  return cell !== null && typeof cell === "object" ? `[${cell.gap}]` : cell;
}
