import { useState } from "react";
import { View, type ViewProps } from "react-native";
import { Gesture, GestureDetector, State, type PanGesture } from "react-native-gesture-handler";
import { useSharedValue, type SharedValue } from "react-native-reanimated";
import { useReorderableDrag } from "react-native-reorderable-list";
import { scheduleOnRN } from "react-native-worklets";

import { freePan } from "@/components/gestures/touch-slop";
import { haptics } from "@/components/ui";

export interface ListGrip {
  readonly listPan: PanGesture;
  readonly holding: SharedValue<boolean>;
  /**
   * The system cancelled the touch, or a second finger joined it. The list would still drop the
   * row.
   */
  readonly cancelled: SharedValue<boolean>;
  readonly liftedIndex: SharedValue<number | null>;
}

/** The list's own pan waits for a handle. Otherwise it would take every swipe from the page. */
export function useListGrip(): ListGrip {
  const holding = useSharedValue(false);
  const cancelled = useSharedValue(false);
  const liftedIndex = useSharedValue<number | null>(null);
  const [listPan] = useState(() =>
    Gesture.Pan()
      .manualActivation(true)
      .onTouchesDown(({ numberOfTouches }) => {
        "worklet";
        cancelled.set(numberOfTouches > 1);
      })
      .onTouchesMove(({ state }, manager) => {
        "worklet";
        if (holding.get() && state !== State.ACTIVE) manager.activate();
      })
      .onTouchesCancelled(() => {
        "worklet";
        cancelled.set(true);
      }),
  );
  return { listPan, holding, cancelled, liftedIndex };
}

/** Lifts its row at once, with no long press. A swipe anywhere else on the row scrolls the page. */
export function RowHandle({ grip, ...view }: ViewProps & { readonly grip: ListGrip }) {
  const { listPan, holding } = grip;
  const startDrag = useReorderableDrag();
  // A row that is lifted after the finger has left would never drop, and the page would stay
  // locked.
  const lift = () => {
    if (!holding.get()) return;
    haptics.light();
    startDrag();
  };
  const pan = freePan()
    .simultaneousWithExternalGesture(listPan)
    .onStart(() => {
      "worklet";
      holding.set(true);
      scheduleOnRN(lift);
    })
    .onEnd(() => {
      "worklet";
      holding.set(false);
    });
  return (
    <GestureDetector gesture={pan}>
      <View {...view} collapsable={false} />
    </GestureDetector>
  );
}
