import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { Size } from "@/components/gestures/geometry";
import { space } from "@/constants/tokens";
import { useRoom } from "@/contexts/survey-context";

/** Kept free for the question's wording and hint. */
export const HEADING = 220;
/** Kept free for one row of a panel above the board. */
const PANEL_ROW = { narrow: 110, wide: 175 };
const PANEL_BESIDE = { least: 264, most: 520 };
const BESIDE_FROM = 560;
const LEAST_HEIGHT = 290;
const REVIEW_HEIGHT = 440;

/**
 * The room for a board that leaves its panel in view. A `level` board wants width, not height.
 * A `crowded` one needs height more than it needs the heading in sight.
 */
export function useBoardRoom({ level = false, crowded = false } = {}): Size {
  const { width, height } = useRoom();
  const row = width >= BESIDE_FROM ? PANEL_ROW.wide : PANEL_ROW.narrow;
  const below = height - row - (crowded ? row : HEADING);
  const beside = width >= BESIDE_FROM && (level ? below < LEAST_HEIGHT : width > height);
  const least = Math.min(LEAST_HEIGHT, height - space.lg);
  return beside
    ? { width: width - PANEL_BESIDE.least - space.lg, height: Math.max(height - HEADING, least) }
    : { width, height: Math.max(below, least) };
}

export function useReviewRoom(): Size {
  return { width: useRoom().width, height: REVIEW_HEIGHT };
}

/** The panel stands beside the board wherever the board leaves room for it. */
export function usePanel(board: Size) {
  const { width, height } = useRoom();
  const spare = Math.round(width - board.width - space.lg);
  return spare >= PANEL_BESIDE.least
    ? { beside: true, width: Math.min(spare, PANEL_BESIDE.most), height: board.height }
    : { beside: false, width, height: height - board.height - space.lg };
}

interface BoardLayoutProps {
  readonly board: Size;
  /** What is used on the board. It comes first, so that it is seen before any scrolling. */
  readonly supplies?: ReactNode;
  /** About what lies on the board. It comes last, so that it moves nothing when it grows. */
  readonly details: ReactNode;
  readonly children: ReactNode;
}

export function BoardLayout({ board, supplies, details, children }: BoardLayoutProps) {
  const { beside, width } = usePanel(board);
  return (
    <View style={beside ? styles.beside : styles.stacked}>
      {!beside && supplies ? <View style={{ width }}>{supplies}</View> : null}
      {children}
      <View style={[styles.panel, { width }]}>
        {beside && supplies}
        {details}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  beside: {
    flexDirection: "row",
    alignItems: "flex-start",
    justifyContent: "center",
    gap: space.lg,
  },
  stacked: { alignItems: "center", gap: space.sm },
  panel: { gap: space.sm },
});
