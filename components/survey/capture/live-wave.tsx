import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { barsThatFit, WaveformBars } from "@/components/media/waveform-bars";
import { DirectionView } from "@/components/ui";
import { radius, space } from "@/constants/tokens";
import { useTheme } from "@/contexts/theme-context";

/** Bars grow towards the recording head until it has come this far. Then they scroll past it. */
const HEAD_RESTS_AT = 0.85;

interface LiveWaveProps {
  /** The latest input levels, oldest first. */
  readonly levels: readonly number[];
  readonly live: boolean;
  readonly height: number;
  /** How much of the time limit is gone, from 0 to 1. */
  readonly used: number;
  readonly usedColor: string;
}

export function LiveWave({ levels, live, height, used, usedColor }: LiveWaveProps) {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const count = barsThatFit(width);
  const heard = levels.slice(-Math.max(1, Math.round(count * HEAD_RESTS_AT)));
  const head = {
    left: (heard.length * width) / Math.max(1, count),
    backgroundColor: live ? colors.danger.ink : colors.controlOutline,
  };
  return (
    <DirectionView
      aria-hidden
      direction="ltr"
      style={[styles.well, { height, backgroundColor: colors.cardTint }]}
    >
      <View onLayout={(event) => setWidth(event.nativeEvent.layout.width)} style={styles.drawing}>
        <WaveformBars
          bars={Array.from({ length: count }, (_, at) => heard[at] ?? 0)}
          width={width}
          height={height - 2 * space.md}
          splitAt={heard.length}
          colors={[live ? colors.accent : colors.controlOutline, colors.controlOutline]}
        />
        {heard.length > 0 && <View style={[styles.head, head]} />}
      </View>
      <View style={[styles.used, { width: `${used * 100}%`, backgroundColor: usedColor }]} />
    </DirectionView>
  );
}

const styles = StyleSheet.create({
  well: { borderRadius: radius.field, overflow: "hidden" },
  drawing: { position: "absolute", inset: space.md },
  head: { position: "absolute", top: 0, bottom: 0, width: 2, borderRadius: 1 },
  used: { position: "absolute", bottom: 0, left: 0, height: 4 },
});
