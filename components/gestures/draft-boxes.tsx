import { StyleSheet, type StyleProp, type ViewStyle } from "react-native";
import Animated, { useAnimatedStyle, type DerivedValue } from "react-native-reanimated";

import { DirectionView, floating } from "@/components/ui";

import type { Rect } from "./geometry";

const NO_BOX: Rect = { x: 0, y: 0, width: 0, height: 0 };

interface DraftProps {
  /** From the top left of the parent, in every language. */
  readonly boxes: DerivedValue<Rect[]>;
  readonly style: StyleProp<ViewStyle>;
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

function DraftBox({ boxes, style, index }: DraftProps & { readonly index: number }) {
  const placed = useAnimatedStyle(() => {
    const box = boxes.get()[index];
    const { x, y, width, height } = box ?? NO_BOX;
    return {
      opacity: box ? 1 : 0,
      width,
      height,
      transform: [{ translateX: x }, { translateY: y }],
    };
  });
  return <Animated.View style={[styles.box, style, placed]} testID="draft" />;
}

const styles = StyleSheet.create({
  layer: { ...floating, pointerEvents: "none" },
  box: { position: "absolute", start: 0, top: 0 },
});
