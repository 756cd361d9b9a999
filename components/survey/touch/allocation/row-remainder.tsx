import { useRef } from "react";
import { StyleSheet, type View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  type SharedValue,
} from "react-native-reanimated";

import { space } from "@/constants/tokens";

import { StatusPill, type LiveStatus } from "../../status-pill";

/** The index of the row that was touched last. */
export function useTouchedRow() {
  const rowsRef = useRef<View>(null);
  const row = useRef<View>(null);
  const top = useSharedValue(0);
  const measure = () => {
    if (rowsRef.current) row.current?.measureLayout(rowsRef.current, (_x, y) => top.set(y));
  };
  const touch = (view: View | null) => {
    if (view === row.current) return;
    row.current = view;
    measure();
  };
  return { rowsRef, top, touch, measure };
}

interface RowRemainderProps {
  readonly top: SharedValue<number>;
  readonly remainder: LiveStatus;
}

/** Repeats the remainder on a lower row, since the one above the rows may be out of sight. */
export function RowRemainder({ top, remainder }: RowRemainderProps) {
  const placed = useAnimatedStyle(() => ({
    opacity: top.get() > 0 ? 1 : 0,
    transform: [{ translateY: top.get() }],
  }));
  return (
    <Animated.View aria-hidden style={[styles.remainder, placed]} testID="row-remainder">
      <StatusPill {...remainder} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  remainder: { position: "absolute", top: -20, end: space.md, pointerEvents: "none" },
});
