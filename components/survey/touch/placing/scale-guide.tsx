import { useState } from "react";
import { StyleSheet } from "react-native";
import Animated, {
  useAnimatedReaction,
  useAnimatedStyle,
  useDerivedValue,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { useDrag } from "@/components/gestures/drag-context";
import { fromSpot, type Point, type Size } from "@/components/gestures/geometry";
import { useScaleText } from "@/hooks/use-number-text";
import { createSignal, mapSignal } from "@/utils/signal";

import { Badge } from "../parts/badge";
import { boxStyle } from "../parts/box-style";
import { BOARD } from "./aim-lines";
import type { ScaleProps } from "./scale-drawing";
import { pointOnLine, shareOnLine, valueAtPoint, type ScaleLine } from "./scale-layout";

const GUIDE = { width: 72, height: 30 };
const CLEAR_OF_ITEM = { x: 110, y: 80 };

/**
 * The value is shown on the line. If the dragged item would cover it, it moves to the item's other
 * side.
 */
function guideFor(finger: Point, line: ScaleLine, size: Size): Point {
  "worklet";
  const foot = pointOnLine(shareOnLine(finger, line), line);
  const across = line.upright ? "x" : "y";
  if (Math.abs(finger[across] - foot[across]) >= CLEAR_OF_ITEM[across]) return foot;
  return line.upright
    ? { x: finger.x + Math.sign(size.width / 2 - foot.x) * CLEAR_OF_ITEM.x, y: foot.y }
    : { x: foot.x, y: finger.y - CLEAR_OF_ITEM.y };
}

interface ScaleGuideProps extends ScaleProps {
  /** The steps that no other item may have, each with the code of its item. */
  readonly taken: readonly (readonly [code: string, value: number])[];
}

/** Follows the aim line during a drag, and shows the value that a drop would give. */
export function ScaleGuide({ size, line, scale, taken }: ScaleGuideProps) {
  const { over, lifted } = useDrag();
  const numberText = useScaleText();
  const [value] = useState(() => createSignal<number | null>(null));
  const show = value.set;
  const text = mapSignal(value, (reached) => (reached === null ? "" : numberText(reached)));
  const finger = useDerivedValue(() => {
    const target = over.get();
    return target?.zone === BOARD ? fromSpot(target.spot, size) : null;
  });
  useAnimatedReaction(
    () => {
      const point = finger.get();
      const others = taken.flatMap(([code, step]) => (code === lifted.get()?.item ? [] : step));
      return (point && valueAtPoint(point, line, others, scale)) ?? null;
    },
    (now, before) => {
      if (now !== before) scheduleOnRN(show, now);
    },
  );
  // Rounded to whole points from the aim line, so that most moves of the finger do not change it.
  const offset = useDerivedValue(() => {
    const point = finger.get() ?? line.low;
    const { x, y } = guideFor(point, line, size);
    return line.upright ? { x, y: y - point.y } : { x: x - point.x, y };
  });
  const translateX = useDerivedValue(() => Math.round(offset.get().x));
  const translateY = useDerivedValue(() => Math.round(offset.get().y));
  const placed = useAnimatedStyle(() => ({
    transform: [{ translateX: translateX.get() }, { translateY: translateY.get() }],
  }));
  return (
    <Animated.View style={[styles.guide, placed]}>
      <Badge large text={text} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  guide: {
    ...boxStyle({ x: -GUIDE.width / 2, y: -GUIDE.height / 2, ...GUIDE }),
    alignItems: "center",
    justifyContent: "center",
    pointerEvents: "none",
  },
});
