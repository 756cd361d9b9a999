import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { Size } from "@/components/gestures/geometry";
import { space } from "@/constants/tokens";

import { useRoom } from "../../survey-context";

/** Kept free for the question's wording and hint, and for the first row of a panel below. */
const HEADING = 220;
const PANEL_BELOW = 130;
const PANEL_BESIDE = { least: 264, most: 520 };
const BESIDE_FROM = 560;
const LEAST_HEIGHT = 260;
const REVIEW_HEIGHT = 440;

/** The room for a board that leaves its panel in view. A `level` board wants width, not height. */
export function useBoardRoom({ level = false } = {}): Size {
  const { width, height } = useRoom();
  const above = height - HEADING - PANEL_BELOW;
  const beside = width >= BESIDE_FROM && (level ? above < LEAST_HEIGHT : width > height);
  const least = Math.min(LEAST_HEIGHT, height - space.lg);
  return beside
    ? { width: width - PANEL_BESIDE.least - space.lg, height: Math.max(height - HEADING, least) }
    : { width, height: Math.max(above, least) };
}

export function useReviewRoom(): Size {
  return { width: useRoom().width, height: REVIEW_HEIGHT };
}

/** The panel stands beside the board wherever the board leaves room for it. */
export function usePanel(board: Size) {
  const { width } = useRoom();
  const spare = Math.round(width - board.width - space.lg);
  const beside = spare >= PANEL_BESIDE.least;
  return { beside, width: beside ? Math.min(spare, PANEL_BESIDE.most) : width };
}

interface BoardLayoutProps {
  readonly board: Size;
  readonly panel: ReactNode;
  readonly children: ReactNode;
}

export function BoardLayout({ board, panel, children }: BoardLayoutProps) {
  const { beside, width } = usePanel(board);
  return (
    <View style={beside ? styles.beside : styles.stacked}>
      {children}
      <View style={[styles.panel, { width }]}>{panel}</View>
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
  stacked: { alignItems: "center", gap: space.md },
  panel: { gap: space.sm },
});
