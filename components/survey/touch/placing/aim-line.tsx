import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import { useDrag } from "@/components/gestures/drag-context";
import { fromSpot, MIDDLE, type Size } from "@/components/gestures/geometry";
import { floating } from "@/components/ui";
import { useTheme } from "@/contexts/theme-context";

export const BOARD = "board";

/** A finger and the item under it hide the spot that counts. This line runs through that spot. */
export function AimLine({ size, axis }: { readonly size: Size; readonly axis: "x" | "y" }) {
  const { colors } = useTheme();
  const { over } = useDrag();
  const following = useAnimatedStyle(() => {
    const target = over.get();
    const { x, y } = fromSpot(target?.spot ?? MIDDLE, size);
    return {
      opacity: target?.zone === BOARD ? 0.6 : 0,
      transform: [axis === "x" ? { translateX: x } : { translateY: y }],
    };
  });
  const shape = axis === "x" ? { width: 1, height: size.height } : { width: size.width, height: 1 };
  return (
    <Animated.View style={[styles.line, shape, { backgroundColor: colors.accent }, following]} />
  );
}

const styles = StyleSheet.create({
  line: { ...floating, position: "absolute", start: 0, top: 0, pointerEvents: "none" },
});
