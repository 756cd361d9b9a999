import { StyleSheet, View } from "react-native";

import { LiveText } from "@/components/gestures/live-text";
import { flat } from "@/components/ui";
import { space } from "@/constants/tokens";
import { useTheme } from "@/contexts/theme-context";
import { useSignal } from "@/hooks/use-signal";
import { mapSignal, type Signal } from "@/utils/signal";

import { useNumberText } from "../../use-number-text";
import { StatusPill, type LiveStatus } from "../parts/status-pill";

interface PointsProps {
  readonly held: number;
  readonly total: number;
  readonly sliding: Signal<number | null>;
}

export function Points({ held, total, sliding }: PointsProps) {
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

interface RowRemainderProps {
  readonly code: string;
  readonly lastTouched: Signal<string | null>;
  readonly remainder: LiveStatus;
}

export function RowRemainder({ code, lastTouched, remainder }: RowRemainderProps) {
  const shown = useSignal(mapSignal(lastTouched, (touched) => touched === code));
  return (
    shown && (
      <View aria-hidden style={styles.remainder}>
        <StatusPill {...remainder} />
      </View>
    )
  );
}

const styles = StyleSheet.create({
  figure: { ...flat, minWidth: 48, alignItems: "center" },
  remainder: { position: "absolute", top: -20, end: space.md, pointerEvents: "none" },
});
