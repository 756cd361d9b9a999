import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector, State, type PanGesture } from "react-native-gesture-handler";
import { useSharedValue, type SharedValue } from "react-native-reanimated";
import { useReorderableDrag } from "react-native-reorderable-list";
import { scheduleOnRN } from "react-native-worklets";

import { freePan } from "@/components/gestures/touch-slop";
import { haptics } from "@/components/ui";
import { space, target } from "@/constants/tokens";

export interface ListGrip {
  readonly listPan: PanGesture;
  readonly holding: SharedValue<boolean>;
}

/** The list's own pan waits for a handle. Left to itself it would take every swipe from the page. */
export function useListGrip(): ListGrip {
  const holding = useSharedValue(false);
  const [listPan] = useState(() =>
    Gesture.Pan()
      .manualActivation(true)
      .onTouchesMove(({ state }, manager) => {
        "worklet";
        if (holding.get() && state !== State.ACTIVE) manager.activate();
      }),
  );
  return { listPan, holding };
}

interface RowHandleProps {
  readonly grip: ListGrip;
  readonly testID?: string;
  readonly children: ReactNode;
}

/** Lifts its row at once, with no long press. A swipe anywhere else on the row scrolls the page. */
export function RowHandle({ grip: { listPan, holding }, testID, children }: RowHandleProps) {
  const startDrag = useReorderableDrag();
  // A row lifted after the finger has gone would stay in the air, with the page locked.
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
      <View aria-hidden collapsable={false} style={styles.handle} testID={testID}>
        {children}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  handle: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    minWidth: target.option,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
  },
});
