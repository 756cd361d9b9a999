import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle, type SharedValue } from "react-native-reanimated";

import { DirectionView } from "@/components/ui";

import { useDrag, type DraggedItem } from "./drag-context";

interface CopyProps {
  readonly lifted: SharedValue<DraggedItem | null>;
  readonly render: (item: string) => ReactNode;
}

/**
 * Each item has a hidden copy ready, so that starting a drag needs no render and loads no picture.
 */
export function CarriedCopies({ items, ...copy }: CopyProps & { readonly items: string[] }) {
  const { lifted } = copy;
  const { reach } = useDrag();
  const following = useAnimatedStyle(() => {
    const origin = lifted.get()?.origin;
    const translateX = origin ? origin.x + reach.get().x : 0;
    const translateY = origin ? origin.y + reach.get().y : 0;
    return { transform: [{ translateX }, { translateY }] };
  });
  return (
    <DirectionView aria-hidden direction="ltr" style={[StyleSheet.absoluteFill, styles.layer]}>
      <Animated.View style={[styles.point, following]}>
        {items.map((item) => (
          <Copy key={item} {...copy} item={item} />
        ))}
      </Animated.View>
    </DirectionView>
  );
}

function Copy({ item, lifted, render }: CopyProps & { readonly item: string }) {
  const shown = useAnimatedStyle(() => ({ opacity: lifted.get()?.item === item ? 1 : 0 }));
  return (
    <Animated.View style={[styles.copy, shown]} testID="carried">
      {render(item)}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  layer: { pointerEvents: "none" },
  point: { position: "absolute", start: 0, top: 0, width: 1, height: 1 },
  copy: {
    position: "absolute",
    start: 0,
    top: 0,
    transform: [{ translateX: "-50%" }, { translateY: "-50%" }, { scale: 1.08 }],
  },
});
