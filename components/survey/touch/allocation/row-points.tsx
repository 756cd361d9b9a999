import { StyleSheet, View } from "react-native";

import { LiveText } from "@/components/gestures/live-text";
import { useTheme } from "@/contexts/theme-context";
import { useNumberText } from "@/hooks/use-number-text";
import { useSignal } from "@/hooks/use-signal";
import { mapSignal, type Signal } from "@/utils/signal";

interface RowPointsProps {
  readonly held: number;
  readonly sliding: Signal<number | null>;
}

export function RowPoints({ held, sliding }: RowPointsProps) {
  const numberText = useNumberText();
  const { colors } = useTheme();
  const text = mapSignal(sliding, (reached) => numberText(reached ?? held));
  const given = useSignal(mapSignal(sliding, (reached) => (reached ?? held) > 0));
  const color = given ? colors.link : colors.textMuted;
  return (
    <View aria-hidden style={styles.figure}>
      <LiveText variant="figure" color={color} text={text} />
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { minWidth: 48, alignItems: "center" },
});
