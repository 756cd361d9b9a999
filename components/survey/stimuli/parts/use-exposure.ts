import { useEffect, useEffectEvent } from "react";
import { useAnimatedStyle, useSharedValue, type SharedValue } from "react-native-reanimated";
import { scheduleOnRN, scheduleOnUI } from "react-native-worklets";

const SLOWEST_FRAME_MS = 1000 / 60;

/** Counts the display's own frames, and hides on the one that is nearest to the duration. */
function expose(
  opacity: SharedValue<number>,
  durationMs: number,
  onHidden: (shownMs: number) => void,
) {
  "worklet";
  requestAnimationFrame((shownAt) => {
    let lastFrameAt = shownAt;
    const onFrame = (now: number) => {
      const frameMs = Math.min(now - lastFrameAt, SLOWEST_FRAME_MS);
      lastFrameAt = now;
      if (now - shownAt + frameMs / 2 < durationMs) {
        requestAnimationFrame(onFrame);
      } else {
        opacity.set(0);
        scheduleOnRN(onHidden, Math.round(now - shownAt));
      }
    };
    opacity.set(1);
    requestAnimationFrame(onFrame);
  });
}

/** The style of a picture that shows once. It is timed on the UI thread, which no save can delay. */
export function useExposure(
  running: boolean,
  durationMs: number,
  onHidden: (shownMs: number) => void,
) {
  const opacity = useSharedValue(0);
  const report = useEffectEvent(onHidden);
  useEffect(() => {
    if (!running) return;
    const reportOnce = (shownMs: number) => report(shownMs);
    scheduleOnUI(expose, opacity, durationMs, reportOnce);
  }, [running, durationMs, opacity]);
  return useAnimatedStyle(() => ({ opacity: opacity.get() }));
}
