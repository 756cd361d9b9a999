import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { Point } from "@/components/gestures/geometry";
import { DirectionView, IconButton } from "@/components/ui";
import { usePhrases } from "@/contexts/survey-context";
import { useTheme } from "@/contexts/theme-context";

/** How far one press moves a spot, as a share of its picture. */
export const NUDGE = 0.05;

// These are carets, because arrow icons are mirrored in right-to-left languages and a picture is
// not.
const ARROWS = [
  { phrase: "moveLeft", icon: "caret-back", direction: { x: -1, y: 0 } },
  { phrase: "moveUp", icon: "caret-up", direction: { x: 0, y: -1 } },
  { phrase: "moveDown", icon: "caret-down", direction: { x: 0, y: 1 } },
  { phrase: "moveRight", icon: "caret-forward", direction: { x: 1, y: 0 } },
] as const;

interface NudgeBarProps {
  readonly label: string;
  /** Defaults to both directions. */
  readonly axis?: "x" | "y";
  readonly onNudge: (direction: Point) => void;
  readonly onRemove: () => void;
  /** More buttons, after the arrows. */
  readonly children?: ReactNode;
}

/** Moves and removes the chosen thing without dragging. */
export function NudgeBar({ label, axis, onNudge, onRemove, children }: NudgeBarProps) {
  const phrases = usePhrases();
  const { colors } = useTheme();
  const arrows = ARROWS.filter(({ direction }) => !axis || direction[axis] !== 0);
  return (
    <View style={styles.bar}>
      <View>
        <DirectionView direction="ltr" style={styles.arrows}>
          {arrows.map(({ phrase, icon, direction }) => (
            <IconButton
              repeats
              key={phrase}
              icon={icon}
              color={colors.link}
              label={phrases(phrase, { label })}
              onPress={() => onNudge(direction)}
            />
          ))}
        </DirectionView>
      </View>
      {children}
      <IconButton
        icon="trash-outline"
        color={colors.danger.ink}
        label={phrases("takeOff", { label })}
        onPress={onRemove}
        style={styles.last}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 1, flexShrink: 1, flexDirection: "row", flexWrap: "wrap" },
  arrows: { flexDirection: "row" },
  last: { marginStart: "auto" },
});
