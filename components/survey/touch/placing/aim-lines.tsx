import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import { useDrag } from "@/components/gestures/drag-context";
import { fromSpot, MIDDLE, type Size } from "@/components/gestures/geometry";
import { useTheme } from "@/contexts/theme-context";

import { boxStyle } from "../parts/box-style";

export const BOARD = "board";

interface AimLinesProps {
  readonly size: Size;
  /** A scale has one line, which moves along this axis. An area has a cross. */
  readonly axis: "x" | "y" | undefined;
  /** Moves with the lines. */
  readonly children: ReactNode;
}

function linesOf({ width, height }: Size, axis: AimLinesProps["axis"]) {
  if (axis === "x") return [{ x: 0, y: 0, width: 1, height }];
  if (axis === "y") return [{ x: 0, y: 0, width, height: 1 }];
  return [
    { x: 0, y: -height, width: 1, height: 2 * height },
    { x: -width, y: 0, width: 2 * width, height: 1 },
  ];
}

/** A finger and the item under it hide the spot that counts. These lines run through that spot. */
export function AimLines({ size, axis, children }: AimLinesProps) {
  const { colors } = useTheme();
  const { over } = useDrag();
  const following = useAnimatedStyle(() => {
    const target = over.get();
    const { x, y } = fromSpot(target?.zone === BOARD ? target.spot : MIDDLE, size);
    return {
      opacity: target?.zone === BOARD ? 1 : 0,
      transform: [{ translateX: axis === "y" ? 0 : x }, { translateY: axis === "x" ? 0 : y }],
    };
  });
  const paint = { backgroundColor: colors.accent };
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.layer, !axis && styles.clipped]}>
      <Animated.View style={[styles.point, following]}>
        {linesOf(size, axis).map((line, index) => (
          <View key={index} style={[boxStyle(line), styles.line, paint]} />
        ))}
        {children}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { pointerEvents: "none" },
  clipped: { overflow: "hidden" },
  point: boxStyle({ x: 0, y: 0, width: 1, height: 1 }),
  line: { opacity: 0.6 },
});
