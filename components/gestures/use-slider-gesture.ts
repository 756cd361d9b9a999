import { useEffect } from "react";
import { Gesture } from "react-native-gesture-handler";
import { useSharedValue, type SharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { useLayout } from "@/hooks/use-layout";

import { clamp } from "./geometry";
import { shareOf, valueAt, type Scale } from "./scale-steps";
import { sidewaysPan } from "./touch-slop";
import { useLoneTap } from "./use-lone-tap";

interface SliderGestureOptions {
  readonly scale: Scale;
  readonly ceiling: number;
  /** Where the least and the greatest value lie in the touched view. */
  readonly minX: number;
  readonly maxX: number;
  readonly enabled: boolean;
  /** The thumb's place, from 0 to 1. */
  readonly position: SharedValue<number>;
  readonly onSlide: (value: number) => void;
  readonly onRelease: (value: number) => void;
  readonly onCancel: () => void;
}

export function useSliderGesture(options: SliderGestureOptions) {
  const { scale, ceiling, minX, maxX, enabled, position, onSlide, onRelease, onCancel } = options;
  const reached = useSharedValue<number | null>(null);
  const held = useSharedValue(false);
  // Turning the device moves the track under the finger, so the value waits until the finger moves.
  const screenWidth = useLayout().width;
  useEffect(() => reached.set(null), [reached, screenWidth]);

  const moveTo = (x: number) => {
    "worklet";
    const share = clamp((x - minX) / (maxX - minX), 0, shareOf(ceiling, scale));
    position.set(share);
    return Math.min(valueAt(share, scale), ceiling);
  };

  const follow = ({ x }: { x: number }) => {
    "worklet";
    const value = moveTo(x);
    if (value === reached.get()) return;
    reached.set(value);
    scheduleOnRN(onSlide, value);
  };

  const { tap, noteCancelledDrag } = useLoneTap(({ x }) => {
    "worklet";
    scheduleOnRN(onRelease, moveTo(x));
  });

  const pan = sidewaysPan()
    .enabled(enabled)
    .onStart((event) => {
      "worklet";
      held.set(true);
      follow(event);
    })
    .onUpdate(follow)
    .onEnd((_event, released) => {
      "worklet";
      const value = reached.get();
      reached.set(null);
      if (!released) noteCancelledDrag();
      if (released && value !== null) scheduleOnRN(onRelease, value);
      else scheduleOnRN(onCancel);
    });

  /**
   * Called once the new value is drawn. If it came sooner, a first answer would flicker as
   * unanswered.
   */
  const settleAt = (share: number) => {
    if (reached.get() !== null) return;
    held.set(false);
    position.set(share);
  };

  return { gesture: Gesture.Race(tap.enabled(enabled), pan), held, settleAt };
}
