import { textWidth, widthFor } from "@/components/ui/text-width";
import { space, stroke, target, typography } from "@/constants/tokens";
import type { ColumnView } from "@/lib/engine";
import { hasTypedColumns } from "@/lib/engine/question-types/basic/matrix-cells";

import { pointsPerRow } from "./even-rows";

export interface MatrixLayout {
  /** A true grid, or else a card for each row. */
  readonly grid: boolean;
  /** Each column's width. For the fields on a card, it is their least width. */
  readonly widths: readonly number[];
  /** How many choices stand side by side on a card, or how many fields fit its first line. */
  readonly perRow: number;
  /** The columns' names fit in the larger type. */
  readonly roomy: boolean;
}

interface MatrixSpace {
  readonly width: number;
  readonly fontScale: number;
  readonly isTablet: boolean;
  readonly opposites: boolean;
}

const FONT = { small: typography.pill.fontSize, large: typography.label.fontSize };
const LEAST = { rowLabel: 170, opposite: 136, number: 80, text: 160 };
const WIDEST_CELL = 180;
const CELLS_SHARE = 0.64;
const CARD_EDGES = 2 * stroke.card;
const FIELD_CARD_EDGES = 2 * space.md + CARD_EDGES;
const LONG_YES_OR_NO = "Nein";
const MOST_TILES = 3;
const LONGEST_TILE_LABEL = 10;
/** Points such as 1 to 10 may wrap. Words in wrapped rows would lose their order. */
const LONGEST_POINT_LABEL = 3;

/** Whether a column's choices are few and short enough to tap in place, with no list to open. */
export const showsTiles = ({ options = [] }: ColumnView) =>
  options.length <= MOST_TILES && options.every(({ label }) => label.length <= LONGEST_TILE_LABEL);

const nameWidth = (columns: readonly ColumnView[], fontScale: number) =>
  widthFor(columns, FONT.small * fontScale) + space.xs;

function leastWidth(column: ColumnView, fontScale: number): number {
  const tiles = (count: number, word: number) =>
    count * (Math.max(target.min, word + space.md) + space.xs);
  const head = nameWidth([column], fontScale);
  const { type, options = [] } = column;
  if (type === undefined) return Math.max(target.min, head);
  if (type === "yes_no")
    return Math.max(head, tiles(2, textWidth(LONG_YES_OR_NO, FONT.large * fontScale)));
  if (type === "single" && showsTiles(column)) {
    return Math.max(head, tiles(options.length, widthFor(options, FONT.large * fontScale)));
  }
  return Math.max(head, (type === "numeric" ? LEAST.number : LEAST.text) * fontScale);
}

export function matrixLayout(columns: readonly ColumnView[], room: MatrixSpace): MatrixLayout {
  const { width, fontScale, opposites } = room;
  const count = columns.length;
  const least = columns.map((column) => leastWidth(column, fontScale));
  const needed = least.reduce((sum, one) => sum + one, 0);
  const gaps = hasTypedColumns(columns) ? count * space.md : 0;
  const labels = (opposites ? 2 * LEAST.opposite : LEAST.rowLabel) * fontScale;
  const forCells = width - labels - gaps - 2 * space.lg;
  const fitsLarge = (column: ColumnView, cellWidth: number) =>
    widthFor([column], FONT.large * fontScale) + space.sm <= cellWidth;

  if (room.isTablet && needed <= forCells) {
    const spare = Math.max(0, Math.min(forCells, width * CELLS_SHARE) - needed);
    const even = Math.min(WIDEST_CELL, (needed + spare) / count);
    // Steps of one scale should look equal, so their widths differ only if a long word needs it.
    const widths = least.map((one) => (even >= Math.max(...least) ? even : one + spare / count));
    const roomy = columns.every((column, index) => fitsLarge(column, widths[index] ?? 0));
    return { grid: true, widths: widths.map(Math.floor), perRow: count, roomy };
  }

  if (hasTypedColumns(columns)) {
    let used = FIELD_CARD_EDGES - space.sm;
    const perRow = least.filter((one) => (used += one + space.sm) <= width).length;
    return { grid: false, widths: least, perRow, roomy: false };
  }

  const inner = width - CARD_EDGES;
  const arePoints = columns.every(({ label }) => label.length <= LONGEST_POINT_LABEL);
  const perRow = pointsPerRow(count, inner, nameWidth(columns, fontScale), 0);
  // A scale between two words loses its meaning when it wraps, so it is shown vertically instead.
  const mayWrap = arePoints && !opposites;
  const roomy = columns.every((column) => fitsLarge(column, inner / perRow));
  // One spare dp, since a phone's rounding of the border could otherwise wrap a point to the next
  // line.
  const widths = columns.map(() => (perRow < count ? inner - 1 : inner) / perRow);
  return { grid: false, widths, perRow: perRow === count || mayWrap ? perRow : 1, roomy };
}
