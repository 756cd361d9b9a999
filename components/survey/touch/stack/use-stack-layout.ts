import { clamp } from "@/components/gestures/geometry";
import { widthFor } from "@/components/ui/text-width";
import { space, target, typography } from "@/constants/tokens";
import { useRoom } from "@/contexts/survey-context";
import { useLayout } from "@/hooks/use-layout";
import type { QuestionView } from "@/lib/engine";

import { pointsPerRow } from "../../basic/even-rows";
import { STRIP_ROOM } from "../parts/board-layout";

const PILE_GAP = 6;
const PILE_HEIGHT = { inRow: 72, lowest: 36 };
const PICTURE_CARD = { least: 130, most: 380 };
const WORDS_CARD = { least: 64, most: 130, widest: 400 };
/** Around the stack, for the tilted cards under the top one. */
const STACK_EDGES = space.lg;
const STACK_SHARE = 0.42;

/** Every rating is in view, since a hidden end of a scale is never chosen. The card gets the rest. */
export function useStackLayout({ options, columns }: QuestionView<"stack_matrix">) {
  const room = useRoom();
  const { fontScale } = useLayout();
  const pictured = options.some((item) => item.imageRef);
  const limits = pictured ? PICTURE_CARD : WORDS_CARD;

  const word = widthFor(columns, typography.label.fontSize * fontScale) + space.md;
  const fitting = pointsPerRow(columns.length, room.width, word, PILE_GAP);
  const inRow = fitting === columns.length;
  const spare = room.width - columns.length * Math.max(target.point, word);
  const gap = inRow ? Math.min(PILE_GAP, spare / columns.length) : PILE_GAP;
  // A long scale of plain numbers wraps. Ratings in words become a list.
  const perRow = inRow || columns.every(({ label }) => label.length <= 2) ? fitting : 1;
  const rows = Math.ceil(columns.length / perRow);
  const usual = inRow ? PILE_HEIGHT.inRow : target.min;
  const above = room.height - rows * (usual + PILE_GAP) - STACK_EDGES - STRIP_ROOM;

  const beside = perRow === 1 && !inRow && above < limits.least;
  const widest = (beside ? room.width * STACK_SHARE : room.width) - STACK_EDGES;
  const free = beside ? room.height - STACK_EDGES : above;
  const height = clamp(free, limits.least, Math.min(widest * 1.3, limits.most));
  return {
    beside,
    perRow,
    gap,
    card: { width: Math.min(widest, pictured ? height * 1.2 : WORDS_CARD.widest), height },
    pileHeight: beside
      ? clamp((room.height + PILE_GAP) / rows - PILE_GAP, PILE_HEIGHT.lowest, usual)
      : usual,
    pileWidth: inRow ? (room.width + gap) / perRow - gap : null,
  };
}
