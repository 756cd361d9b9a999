import { colord } from "colord";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, type SharedValue } from "react-native-reanimated";

import { Icon } from "@/components/ui";
import { iconSize, radius, shadow, space, stroke, target } from "@/constants/tokens";
import { useTheme } from "@/contexts/theme-context";

export const THUMB = 32;
const TRACK = 12;
const TICK = 4;

export interface Travel {
  readonly position: SharedValue<number>;
  /** The width of the whole slider. It is 0 until the slider is laid out. */
  readonly width: number;
}

export const useForward = () => (useTheme().direction === "rtl" ? -1 : 1);

interface SliderRailProps extends Travel {
  readonly answered: boolean;
  readonly movable: boolean;
  readonly held: SharedValue<boolean>;
  readonly ticks: number;
  /** How far the thumb can go, from 0 to 1, where that may be short of the end. */
  readonly reach: number | undefined;
}

export function SliderRail(props: SliderRailProps) {
  return (
    <View style={styles.rail}>
      <SliderTrack {...props} />
      {props.width > 0 && <SliderThumb {...props} />}
    </View>
  );
}

/** It stretches from the round start of the track to under the thumb, and so needs no clipping. */
function SliderFill({ position, width, answered, held }: SliderRailProps) {
  const { colors } = useTheme();
  const forward = useForward();
  const stretched = useAnimatedStyle(() => {
    const length = (THUMB - TRACK) / 2 + position.get() * (width - THUMB);
    const shift = (forward * (length - width)) / 2;
    return { transform: [{ translateX: shift }, { scaleX: length / width }] };
  });
  const shown = useAnimatedStyle(() => ({ opacity: answered || held.get() ? 1 : 0 }));
  const paint = { backgroundColor: colors.accent };
  return (
    <>
      <Animated.View style={[styles.part, styles.cap, paint, shown]} />
      <Animated.View style={[styles.bar, { width }, paint, shown, stretched]} />
    </>
  );
}

function SliderTrack(props: SliderRailProps) {
  const { width, ticks, reach } = props;
  const { colors } = useTheme();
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
      {width > 0 && <SliderFill {...props} />}
    </View>
  );
}

/**
 * The thumb is hollow until it is touched, so that nobody mistakes its starting place for an
 * answer.
 */
function SliderThumb({ position, width, answered, held, movable }: SliderRailProps) {
  const { colors } = useTheme();
  const forward = useForward();
  const placed = useAnimatedStyle(() => ({
    transform: [{ translateX: forward * position.get() * (width - THUMB) }],
  }));
  const lit = useAnimatedStyle(() => ({ opacity: held.get() ? 1 : 0 }));
  const paint = {
    backgroundColor: answered ? colors.accent : colors.raised,
    borderColor: answered ? colors.raised : colors.controlOutline,
  };
  const glow = { backgroundColor: colors.accent, borderColor: colors.selected };
  return (
    <Animated.View style={[styles.thumb, paint, placed]}>
      {movable && (
        <Icon
          name="code-outline"
          size={iconSize.small}
          color={answered ? colors.onAccent : colors.textMuted}
        />
      )}
      <Animated.View style={[styles.halo, glow, lit]} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  rail: { height: target.min, justifyContent: "center", pointerEvents: "none" },
  track: {
    height: TRACK,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    paddingHorizontal: (THUMB - TICK) / 2,
    borderRadius: radius.round,
  },
  part: { position: "absolute", start: 0, height: TRACK, borderRadius: radius.round },
  cap: { width: TRACK },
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
    boxShadow: shadow.low,
  },
  halo: {
    position: "absolute",
    width: THUMB + 2 * space.sm,
    height: THUMB + 2 * space.sm,
    borderRadius: radius.round,
    borderWidth: space.sm,
  },
});
