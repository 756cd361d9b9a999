import { colord } from "colord";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, type SharedValue } from "react-native-reanimated";

import { useNumberText } from "@/components/survey/use-number-text";
import { Icon, Text } from "@/components/ui";
import { iconSize, radius, shadow, space, stroke, target } from "@/constants/tokens";
import { useTheme } from "@/contexts/theme-context";
import { useSignal } from "@/hooks/use-signal";
import type { Signal } from "@/utils/signal";

import { clamp } from "./geometry";

export const THUMB = 32;
const TRACK = 12;
const TICK = 4;
const BUBBLE = 120;
const DIGIT = 10;

interface PartProps {
  readonly position: SharedValue<number>;
  /** Of the whole slider; 0 until it is laid out. */
  readonly width: number;
}

const useForward = () => (useTheme().direction === "rtl" ? -1 : 1);

interface SliderTrackProps extends PartProps {
  readonly touched: boolean;
  readonly held: boolean;
  /** The value at rest, from 0 to 1. */
  readonly rest: number;
  readonly ticks: number;
  /** How far the thumb can go, from 0 to 1, where that may be short of the end. */
  readonly reach: number | undefined;
}

const lengthAt = (share: number, width: number) => {
  "worklet";
  return THUMB / 2 + share * (width - THUMB);
};

/** It stretches from the round start of the track to under the thumb, and so needs no clipping. */
function MovingFill({ position, width }: PartProps) {
  const { colors } = useTheme();
  const forward = useForward();
  const stretched = useAnimatedStyle(() => {
    const length = lengthAt(position.get(), width) - TRACK / 2;
    const shift = (forward * (length - width)) / 2;
    return { transform: [{ translateX: shift }, { scaleX: length / width }] };
  });
  return (
    <Animated.View style={[styles.bar, { width, backgroundColor: colors.accent }, stretched]} />
  );
}

export function SliderTrack(props: SliderTrackProps) {
  const { position, width, touched, held, rest, ticks, reach } = props;
  const { colors } = useTheme();
  const fill = { width: held ? TRACK : lengthAt(rest, width), backgroundColor: colors.accent };
  const faint = colord(colors.accent).alpha(0.2).toRgbString();
  return (
    <View style={[styles.track, { backgroundColor: colors.track }]}>
      {reach !== undefined && width > 0 && (
        <View
          style={[styles.part, { width: THUMB + reach * (width - THUMB), backgroundColor: faint }]}
        />
      )}
      {Array.from({ length: ticks }, (_, index) => (
        <View key={index} style={[styles.tick, { backgroundColor: colors.controlOutline }]} />
      ))}
      {touched && width > 0 && <View style={[styles.part, fill]} />}
      {held && <MovingFill position={position} width={width} />}
    </View>
  );
}

interface SliderThumbProps extends PartProps {
  readonly touched: boolean;
  readonly held: boolean;
  readonly movable: boolean;
}

/** Hollow until it is touched, so that nobody takes its resting place for an answer. */
export function SliderThumb({ position, width, touched, held, movable }: SliderThumbProps) {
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
      {movable && (
        <Icon
          name="code-outline"
          size={iconSize.small}
          color={touched ? colors.onAccent : colors.textMuted}
        />
      )}
    </Animated.View>
  );
}

interface SliderBubbleProps extends PartProps {
  readonly value: number | null;
  /** The value under the finger. A signal, so that each frame redraws the bubble alone. */
  readonly sliding: Signal<number | null>;
}

export function SliderBubble({ position, width, value, sliding }: SliderBubbleProps) {
  const numberText = useNumberText();
  const shown = useSignal(sliding) ?? value;
  const text = shown === null ? null : numberText(shown);
  const { colors } = useTheme();
  const forward = useForward();
  const overhang = (BUBBLE - (text?.length ?? 0) * DIGIT) / 2;
  const placed = useAnimatedStyle(() => {
    const start = position.get() * (width - THUMB) + (THUMB - BUBBLE) / 2;
    const within = clamp(start, -overhang, width - BUBBLE + overhang);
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
  },
  part: { position: "absolute", start: 0, height: TRACK, borderRadius: radius.round },
  bar: { position: "absolute", start: TRACK / 2, height: TRACK },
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
