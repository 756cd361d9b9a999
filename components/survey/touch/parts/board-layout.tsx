import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { Size } from "@/components/gestures/geometry";
import { space } from "@/constants/tokens";

import { useRoom } from "../../survey-context";

/** Kept free for the question's wording and hint, and for the first row of a panel below. */
const HEADING = 220;
const PANEL_BELOW = 140;
const PANEL_BESIDE = { least: 264, share: 0.28 };
const BESIDE_FROM = 560;
const LEAST_HEIGHT = 260;

export interface BoardRoom {
  readonly board: Size;
  readonly panelWidth: number;
  readonly beside: boolean;
}

/** Shares the screen so that a board and its panel are in view together. */
export function useBoardRoom(): BoardRoom {
  const { width, height } = useRoom();
  const beside = width >= BESIDE_FROM && width > height;
  const panelWidth = beside ? Math.max(PANEL_BESIDE.least, width * PANEL_BESIDE.share) : width;
  const free = height - HEADING - (beside ? 0 : PANEL_BELOW);
  const least = Math.min(LEAST_HEIGHT, height - space.lg);
  return {
    beside,
    panelWidth,
    board: { width: beside ? width - panelWidth - space.lg : width, height: Math.max(free, least) },
  };
}

const REVIEW_HEIGHT = 440;

export function useReviewRoom(): Size {
  return { width: useRoom().width, height: REVIEW_HEIGHT };
}

interface BoardLayoutProps {
  readonly panel: ReactNode;
  readonly children: ReactNode;
}

export function BoardLayout({ panel, children }: BoardLayoutProps) {
  const { beside, panelWidth } = useBoardRoom();
  return (
    <View style={beside ? styles.beside : styles.stacked}>
      {children}
      <View style={[styles.panel, { width: panelWidth }]}>{panel}</View>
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
