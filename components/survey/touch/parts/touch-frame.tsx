import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Button, Icon, Text } from "@/components/ui";
import { iconSize, radius, space, target } from "@/constants/tokens";
import { useTheme } from "@/contexts/theme-context";

import { Hint } from "../../hint";
import { usePhrases, useRoom } from "../../survey-context";
import type { Undo } from "./use-undo";

const ONE_ROW_FROM = 700;

interface TouchFrameProps {
  readonly hint: string;
  /** What is left to do. */
  readonly status: string;
  readonly done: boolean;
  readonly undo: Undo;
  readonly children: ReactNode;
}

/** How to answer, what is left and the way back, above every touch question. */
export function TouchFrame({ hint, status, done, undo, children }: TouchFrameProps) {
  const phrases = usePhrases();
  const oneRow = useRoom().width >= ONE_ROW_FROM;
  const { ink, fill } = useTheme().colors[done ? "success" : "brand"];
  const startsOver = undo.offer === "startOver";
  return (
    <View style={styles.frame}>
      <View style={oneRow && styles.row}>
        <View style={oneRow && styles.grow}>
          <Hint icon="hand-left-outline" text={hint} />
        </View>
        <View style={styles.row}>
          <View aria-live="polite" style={[styles.status, { backgroundColor: fill }]}>
            {done && <Icon name="checkmark-circle" size={iconSize.small} color={ink} />}
            <Text variant="label" tabular color={ink} style={styles.shrink} testID="status">
              {status}
            </Text>
          </View>
          <Button
            compact
            variant="plain"
            icon={startsOver ? "refresh-outline" : "arrow-undo-outline"}
            label={phrases(startsOver ? "startOver" : "undoStep")}
            disabled={undo.offer === null}
            onPress={undo.takeBack}
            style={styles.undo}
          />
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
  shrink: { flexShrink: 1 },
  status: {
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.card,
  },
  undo: { maxWidth: "50%", marginEnd: -space.md },
});
