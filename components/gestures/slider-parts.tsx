import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, type SharedValue } from "react-native-reanimated";

import { Icon, Text } from "@/components/ui";
import { iconSize, radius, shadow, space, stroke, target } from "@/constants/tokens";
import { useTheme } from "@/contexts/theme-context";

import { clamp } from "./geometry";

export const THUMB = 32;
const TRACK = 8;
const TICK = 4;
const BUBBLE = 72;

interface PartProps {
  readonly position: SharedValue<number>;
  /** Of the whole slider; 0 until it is laid out. */
  readonly width: number;
}

const useForward = () => (useTheme().direction === "rtl" ? -1 : 1);

interface SliderTrackProps extends PartProps {
  readonly touched: boolean;
  readonly ticks: number;
}

export function SliderTrack({ position, width, touched, ticks }: SliderTrackProps) {
  const { colors } = useTheme();
  const forward = useForward();
  const filled = useAnimatedStyle(() => ({
    transform: [{ translateX: forward * (THUMB / 2 + position.get() * (width - THUMB) - width) }],
  }));
  return (
    <View style={[styles.track, { backgroundColor: colors.track }]}>
      {Array.from({ length: ticks }, (_, index) => (
        <View key={index} style={[styles.tick, { backgroundColor: colors.controlOutline }]} />
      ))}
      {touched && width > 0 && (
        <Animated.View
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.accent }, filled]}
        />
      )}
    </View>
  );
}

interface SliderThumbProps extends PartProps {
  readonly touched: boolean;
  readonly held: boolean;
}

/** Hollow until it is touched, so that nobody takes its resting place for an answer. */
export function SliderThumb({ position, width, touched, held }: SliderThumbProps) {
  const { colors } = useTheme();
  const forward = useForward();
  const placed = useAnimatedStyle(() => ({
    transform: [{ translateX: forward * position.get() * (width - THUMB) }],
  }));
  const paint = {
    backgroundColor: touched ? colors.accent : colors.raised,
    borderColor: touched ? colors.raised : colors.controlOutline,
    boxShadow: held ? `0 0 0 ${space.sm}px ${colors.selected}` : shadow.low,
  };
  return (
    <Animated.View style={[styles.thumb, paint, placed]}>
      <Icon
        name="code-outline"
        size={iconSize.small}
        color={touched ? colors.onAccent : colors.textMuted}
      />
    </Animated.View>
  );
}

export function SliderBubble({ position, width, text }: PartProps & { text: string | null }) {
  const { colors } = useTheme();
  const forward = useForward();
  const placed = useAnimatedStyle(() => {
    const start = position.get() * (width - THUMB) + (THUMB - BUBBLE) / 2;
    const within = clamp(start, -space.lg, width - BUBBLE + space.lg);
    return { transform: [{ translateX: forward * within }] };
  });
  return (
    <Animated.View aria-hidden style={[styles.bubble, text === null && styles.unseen, placed]}>
      <View
        style={[styles.pill, { backgroundColor: colors.fill, borderColor: colors.fillOutline }]}
      >
        <Text variant="strong" tabular center color={colors.onFill} maxFontSizeMultiplier={1.3}>
          {text ?? "\u00A0"}
        </Text>
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: TRACK,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    paddingHorizontal: (THUMB - TICK) / 2,
    borderRadius: radius.round,
    overflow: "hidden",
  },
  tick: { width: TICK, height: TICK, borderRadius: radius.round },
  thumb: {
    position: "absolute",
    start: 0,
    top: (target.min - THUMB) / 2,
    width: THUMB,
    height: THUMB,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.round,
    borderWidth: stroke.chosen,
  },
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
