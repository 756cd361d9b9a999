import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { space, target } from "@/constants/tokens";
import { useRoom } from "@/contexts/survey-context";
import { useAnnouncement } from "@/hooks/use-announcement";

import { Hint } from "../../hint";
import { StatusPill, type LiveStatus } from "./status-pill";
import { UndoButton } from "./undo-button";
import type { Undo } from "./use-undo";

const ONE_ROW_FROM = 700;

interface TouchFrameProps extends LiveStatus {
  readonly hint: string;
  readonly undo: Undo;
  readonly children: ReactNode;
}

/** How to answer, what is left and the way back, above every touch question. */
export function TouchFrame({ hint, undo, children, ...live }: TouchFrameProps) {
  const { status } = live;
  const oneRow = useRoom().width >= ONE_ROW_FROM;
  // On arrival a screen reader is busy with the question itself.
  const [firstStatus] = useState(status);
  useAnnouncement(status === firstStatus ? null : status);
  return (
    <View style={styles.frame}>
      <View style={oneRow && styles.row}>
        <View style={oneRow && styles.grow}>
          <Hint icon="hand-left-outline" text={hint} />
        </View>
        <View style={styles.row}>
          <StatusPill {...live} testID="status" />
          <UndoButton {...undo} />
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: space.sm },
  row: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: space.sm,
    minHeight: target.min,
  },
  grow: { flex: 1 },
});
