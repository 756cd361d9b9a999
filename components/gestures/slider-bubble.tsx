import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import { radius, space, stroke } from "@/constants/tokens";
import { useTheme } from "@/contexts/theme-context";
import { useScaleText } from "@/hooks/use-number-text";
import { useSignal } from "@/hooks/use-signal";
import { mapSignal, type Signal } from "@/utils/signal";

import { clamp } from "./geometry";
import { LiveText } from "./live-text";
import { THUMB, useForward, type Travel } from "./slider-parts";

const BUBBLE = 200;
const DIGIT = 9;

interface SliderBubbleProps extends Travel {
  readonly value: number | null;
  /**
   * The value under the finger. It is a signal, so that a drag redraws only the components that
   * show it.
   */
  readonly sliding: Signal<number | null>;
}

export function SliderBubble({ position, width, value, sliding }: SliderBubbleProps) {
  const numberText = useScaleText();
  const text = mapSignal(sliding, (reached) => {
    const shown = reached ?? value;
    return shown === null ? "" : numberText(shown);
  });
  const length = useSignal(mapSignal(text, (shown) => shown.length && Math.max(2, shown.length)));
  const { colors } = useTheme();
  const forward = useForward();
  const overhang = (BUBBLE - length * DIGIT - space.lg) / 2;
  const placed = useAnimatedStyle(() => {
    const start = position.get() * (width - THUMB) + (THUMB - BUBBLE) / 2;
    const within = clamp(start, -overhang, width - BUBBLE + overhang);
    return { transform: [{ translateX: forward * within }] };
  });
  return (
    <Animated.View aria-hidden style={[styles.bubble, length === 0 && styles.unseen, placed]}>
      <View
        style={[styles.pill, { backgroundColor: colors.fill, borderColor: colors.fillOutline }]}
      >
        <LiveText variant="strong" text={text} color={colors.onFill} maxFontSizeMultiplier={1.3} />
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  bubble: { width: BUBBLE, alignItems: "center" },
  unseen: { opacity: 0 },
  pill: {
    minWidth: 40,
    paddingHorizontal: space.sm,
    paddingVertical: space.xxs,
    borderRadius: radius.round,
    borderWidth: stroke.card,
  },
});
