import { useSharedValue, type SharedValue } from "react-native-reanimated";

import type { Point } from "./geometry";
import { slowTap } from "./touch-slop";

/** The tap and the drag can receive the same touch in either order. */
const SAME_TOUCH_MS = 50;

function stamp(time: SharedValue<number>) {
  "worklet";
  time.set(performance.now());
}

/**
 * A tap on a view that also takes drags. A second finger cancels a drag, and would then count as a
 * tap of its own. `onTap` is a worklet.
 */
export function useLoneTap(onTap: (point: Point) => void) {
  const touchedAt = useSharedValue(0);
  const cancelledAt = useSharedValue(-Infinity);
  const noteCancelledDrag = () => {
    "worklet";
    stamp(cancelledAt);
  };
  const tap = slowTap()
    .onBegin(() => {
      "worklet";
      stamp(touchedAt);
    })
    .onEnd((event, released) => {
      "worklet";
      if (released && touchedAt.get() > cancelledAt.get() + SAME_TOUCH_MS) onTap(event);
    });
  return { tap, noteCancelledDrag };
}
