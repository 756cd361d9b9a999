import { StyleSheet, View } from "react-native";

import { Text } from "@/components/ui";
import { space } from "@/constants/tokens";
import { useNumberText } from "@/hooks/use-number-text";

import { shareOf, ticksAlong, type Scale } from "./scale-steps";
import { THUMB } from "./slider-parts";

const NUMBER_WIDTH = 64;

/** Round numbers under a slider, each where the thumb would stand for it. */
export function ScaleNumbers({ scale, width }: { readonly scale: Scale; readonly width: number }) {
  const numberText = useNumberText();
  const length = width - THUMB;
  const startOf = (value: number) => (THUMB - NUMBER_WIDTH) / 2 + shareOf(value, scale) * length;
  return (
    <View aria-hidden style={styles.numbers}>
      {length > 0 &&
        ticksAlong(length, scale).map((value) => (
          <View key={value} style={[styles.number, { start: startOf(value) }]}>
            <Text variant="pill" muted center tabular maxFontSizeMultiplier={1.2}>
              {numberText(value)}
            </Text>
          </View>
        ))}
    </View>
  );
}

export function ScaleEnds({ low, high }: { readonly low?: string; readonly high?: string }) {
  if (!low && !high) return null;
  return (
    <View style={styles.ends}>
      <Text variant="label" style={styles.end}>
        {low}
      </Text>
      <Text variant="label" atEnd style={styles.end}>
        {high}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  numbers: { height: space.xl, marginTop: -space.xs, pointerEvents: "none" },
  number: { position: "absolute", width: NUMBER_WIDTH },
  ends: { flexDirection: "row", gap: space.lg },
  end: { flex: 1 },
});
