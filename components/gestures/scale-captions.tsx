import { StyleSheet, View } from "react-native";

import { Text } from "@/components/ui";
import { textWidth } from "@/components/ui/text-width";
import { space, typography } from "@/constants/tokens";
import { useScaleText } from "@/hooks/use-number-text";

import { clamp } from "./geometry";
import { numberWidth, shareOf, ticksAlong, type Scale } from "./scale-steps";
import { THUMB } from "./slider-parts";

/** Round numbers under a slider, each where the thumb would stand for it. */
export function ScaleNumbers({ scale, width }: { readonly scale: Scale; readonly width: number }) {
  const numberText = useScaleText();
  const length = width - THUMB;
  const box = 1.5 * numberWidth(scale);
  function startOf(value: number) {
    const half = textWidth(numberText(value), typography.pill.fontSize) / 2;
    return clamp(THUMB / 2 + shareOf(value, scale) * length, half, width - half) - box / 2;
  }
  return (
    <View aria-hidden style={styles.numbers}>
      {length > 0 &&
        ticksAlong(length, scale).map((value) => (
          <View key={value} style={[styles.number, { start: startOf(value), width: box }]}>
            <Text variant="pill" muted center tabular maxFontSizeMultiplier={1.2}>
              {numberText(value)}
            </Text>
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  numbers: { height: space.xl, marginTop: -space.xs, pointerEvents: "none" },
  number: { position: "absolute" },
});
