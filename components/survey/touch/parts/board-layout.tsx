import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { Size } from "@/components/gestures/geometry";
import { space } from "@/constants/tokens";
import { useRoom } from "@/contexts/survey-context";

const LEAST_HEIGHT = 140;
const REVIEW_HEIGHT = 440;
/** Kept free under a board that a list will follow, so that "More below" hides none of the board. */
export const STRIP_ROOM = 16;

/** How a control's room is shared between a board and the tray or pens that are used on it. */
export interface BoardRoom extends Size {
  /** Of the panel beside the board. Null when the panel stands above it. */
  readonly panelWidth: number | null;
}

export function roomBeside({ width, height }: Size, panelWidth: number): BoardRoom {
  return { width: width - panelWidth - space.md, height, panelWidth };
}

export function roomUnder({ width, height }: Size, panelHeight: number): BoardRoom {
  const free = panelHeight > 0 ? height - panelHeight - space.sm : height;
  return { width, height: Math.max(LEAST_HEIGHT, free), panelWidth: null };
}

export function useReviewRoom(): Size {
  return { width: useRoom().width, height: REVIEW_HEIGHT };
}

interface BoardLayoutProps {
  readonly room: BoardRoom;
  /** The tools for the board. They come first, so that they are seen without scrolling. */
  readonly supplies?: ReactNode;
  /** Details of what is on the board. They come last, so that they move nothing when they grow. */
  readonly details: ReactNode;
  readonly children: ReactNode;
}

export function BoardLayout({ room, supplies, details, children }: BoardLayoutProps) {
  const beside = room.panelWidth !== null;
  const width = room.panelWidth ?? room.width;
  return (
    <View style={beside ? styles.beside : styles.stacked}>
      {!beside && supplies ? <View style={{ width }}>{supplies}</View> : null}
      {children}
      {beside || details ? (
        <View style={[styles.panel, { width }]}>
          {beside && supplies}
          {details}
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  beside: {
    flexDirection: "row",
    alignItems: "flex-start",
    justifyContent: "center",
    gap: space.md,
  },
  stacked: { alignItems: "center", gap: space.sm },
  panel: { gap: space.sm },
});
