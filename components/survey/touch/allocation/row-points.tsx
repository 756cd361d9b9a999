import { StyleSheet, View } from "react-native";

import { LiveText } from "@/components/gestures/live-text";
import { useTheme } from "@/contexts/theme-context";
import { useScaleText } from "@/hooks/use-number-text";
import { useSignal } from "@/hooks/use-signal";
import { mapSignal, type Signal } from "@/utils/signal";

interface RowPointsProps {
  readonly held: number;
  readonly small: boolean;
  readonly sliding: Signal<number | null>;
}

export function RowPoints({ held, small, sliding }: RowPointsProps) {
  const numberText = useScaleText();
  const { colors } = useTheme();
  const text = mapSignal(sliding, (reached) => numberText(reached ?? held));
  const given = useSignal(mapSignal(sliding, (reached) => (reached ?? held) > 0));
  const color = given ? colors.link : colors.textMuted;
  return (
    <View aria-hidden style={styles.figure}>
      <LiveText variant={small ? "strong" : "figure"} color={color} text={text} />
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { minWidth: 36, alignItems: "center" },
});
