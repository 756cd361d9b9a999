import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import Animated, { useReducedMotion } from "react-native-reanimated";

import { duration, radius } from "@/constants/tokens";
import { useTheme } from "@/contexts/theme-context";

interface ProgressBarProps {
  /** From 0 to 1. */
  readonly value: number;
  readonly label: string;
  readonly color?: string;
  readonly style?: StyleProp<ViewStyle>;
}

/** Fills from the start of the line, which Paper's bar does only for a whole right-to-left app. */
export function ProgressBar({ value, label, color, style }: ProgressBarProps) {
  const { colors } = useTheme();
  const still = useReducedMotion();
  const percent = Math.round(Math.min(1, Math.max(0, value || 0)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: colors.track }, style]}
    >
      <Animated.View
        style={[
          styles.bar,
          value > 0 && styles.begun,
          {
            width: `${percent}%`,
            backgroundColor: color ?? colors.accent,
            transitionProperty: "width",
            transitionDuration: still ? 0 : duration.progress,
          },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, flexDirection: "row", borderRadius: radius.round, overflow: "hidden" },
  bar: { borderRadius: radius.round },
  begun: { minWidth: 6 },
});
