import { StyleSheet, View } from "react-native";

import { LiveText } from "@/components/gestures/live-text";
import { flat } from "@/components/ui";
import { useTheme } from "@/contexts/theme-context";
import { useSignal } from "@/hooks/use-signal";
import { mapSignal, type Signal } from "@/utils/signal";

import { useNumberText } from "../../use-number-text";

interface RowPointsProps {
  readonly held: number;
  readonly total: number;
  readonly sliding: Signal<number | null>;
}

export function RowPoints({ held, total, sliding }: RowPointsProps) {
  const numberText = useNumberText();
  const { colors } = useTheme();
  const text = mapSignal(sliding, (reached) => numberText(reached ?? held));
  const given = useSignal(mapSignal(sliding, (reached) => (reached ?? held) > 0));
  const color = given ? colors.link : colors.textMuted;
  return (
    <View aria-hidden style={styles.figure}>
      <LiveText variant="figure" digits={String(total).length} color={color} text={text} />
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { ...flat, minWidth: 48, alignItems: "center" },
});
