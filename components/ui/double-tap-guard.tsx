import type { ReactNode } from "react";
import { StyleSheet, View, type GestureResponderEvent } from "react-native";

import { duration } from "@/constants/tokens";
import { useSignal } from "@/hooks/use-signal";
import { createSignal } from "@/utils/signal";

import { DirectionView } from "./direction-view";

/** How far the second half of a double tap lands from the first. */
const SAME_SPOT_DISTANCE = 32;

type Spot = { readonly x: number; readonly y: number };

const covered = createSignal<Spot | "window" | null>(null);
let lastTap: Spot | null = null;
let uncovering: ReturnType<typeof setTimeout> | undefined;

function cover(area: Spot | "window") {
  covered.set(area);
  clearTimeout(uncovering);
  uncovering = setTimeout(() => covered.set(null), duration.doubleTap);
}

/**
 * For a moment, a tap on the spot of the last one does nothing. The rest of the screen keeps
 * working, so a quick hand is never held up. `Touchable` and the buttons call this by themselves.
 */
export function ignoreSecondTap() {
  if (lastTap && covered.get() !== "window") cover(lastTap);
}

/** For a screen that has changed without a tap: a finger may be on its way to any spot of it. */
export function ignoreAllTaps() {
  cover("window");
}

/** Wraps a press handler, so that a double tap counts as one press. */
export const singleTap = (onPress: () => unknown) => () => {
  ignoreSecondTap();
  onPress();
};

/** A busy phone delivers a second tap that landed before the cover was drawn. It is taken here. */
function capturesTouch({ nativeEvent: { pageX: x, pageY: y } }: GestureResponderEvent) {
  const area = covered.get();
  lastTap = { x, y };
  if (area === null) return false;
  return (
    area === "window" || Math.max(Math.abs(x - area.x), Math.abs(y - area.y)) < SAME_SPOT_DISTANCE
  );
}

function Cover() {
  const area = useSignal(covered);
  if (area === null) return null;
  const place =
    area === "window"
      ? StyleSheet.absoluteFill
      : [styles.spot, { start: area.x - SAME_SPOT_DISTANCE, top: area.y - SAME_SPOT_DISTANCE }];
  return (
    <DirectionView direction="ltr" style={[StyleSheet.absoluteFill, styles.layer]}>
      <View testID="tap-cover" collapsable={false} style={place} />
    </DirectionView>
  );
}

/** Fills a window: the app's own, or a modal's. */
export function DoubleTapGuard({ children }: { readonly children: ReactNode }) {
  return (
    <View testID="tap-guard" onStartShouldSetResponderCapture={capturesTouch} style={styles.window}>
      {children}
      <Cover />
    </View>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, overflow: "hidden" },
  layer: { pointerEvents: "box-none" },
  spot: { position: "absolute", width: 2 * SAME_SPOT_DISTANCE, height: 2 * SAME_SPOT_DISTANCE },
});
