import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle, type DerivedValue } from "react-native-reanimated";

import { DirectionView } from "@/components/ui";

import type { Rect } from "./geometry";

/** A box is scaled from this size, since changing its width or height would need a layout pass. */
const SIDE = 100;
const NO_BOX: Rect = { x: 0, y: 0, width: 0, height: 0 };

interface DraftProps {
  /** From the top left of the parent, in every language. */
  readonly boxes: DerivedValue<Rect[]>;
  readonly color: string;
}

/** Shows what a finger would mark if it lifted now, without a render. */
export function DraftBoxes({ most, ...draft }: DraftProps & { readonly most: number }) {
  return (
    <DirectionView direction="ltr" style={[StyleSheet.absoluteFill, styles.layer]}>
      {Array.from({ length: most }, (_, index) => (
        <DraftBox key={index} {...draft} index={index} />
      ))}
    </DirectionView>
  );
}

function DraftBox({ boxes, color, index }: DraftProps & { readonly index: number }) {
  const placed = useAnimatedStyle(() => {
    const box = boxes.get()[index];
    const { x, y, width, height } = box ?? NO_BOX;
    return {
      opacity: box ? 1 : 0,
      transform: [
        { translateX: x + (width - SIDE) / 2 },
        { translateY: y + (height - SIDE) / 2 },
        { scaleX: Math.max(1, width) / SIDE },
        { scaleY: Math.max(1, height) / SIDE },
      ],
    };
  });
  return <Animated.View style={[styles.box, { backgroundColor: color }, placed]} testID="draft" />;
}

const styles = StyleSheet.create({
  layer: { pointerEvents: "none" },
  box: { position: "absolute", start: 0, top: 0, width: SIDE, height: SIDE },
});
