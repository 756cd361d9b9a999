import { useEffect, useEffectEvent, useId, useState, type ReactNode } from "react";
import { Pressable, StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { singleTap } from "@/components/ui";
import { opacity } from "@/constants/tokens";
import { useLayout } from "@/hooks/use-layout";

import { useDrag } from "./drag-context";
import type { Point } from "./geometry";
import { freePan, sidewaysPan } from "./touch-slop";
import { useDragEcho } from "./use-drag-echo";

const DRAGGED_SOURCE_OPACITY = 0.25;
/** A drag that never gets further than this is a tap by an unsteady finger. */
const LEAST_DRAG = 12;

interface DraggableProps {
  readonly item: string;
  readonly label: string;
  /** Selects the item, for people who cannot drag. Left out when the drop zones are buttons. */
  readonly onPress?: () => void;
  readonly selected?: boolean;
  /** The point of this view that marks its place. Without one, that is where the finger is. */
  readonly anchor?: Point;
  /** An upward or downward swipe that starts here scrolls the page, and lifts nothing. */
  readonly scrolls?: boolean;
  readonly style?: StyleProp<ViewStyle>;
  readonly testID?: string;
  readonly children: ReactNode;
}

export function Draggable(props: DraggableProps) {
  const { item, onPress, selected = false } = props;
  // The point is split into numbers, so that an equal point does not create a new gesture.
  const { x: anchorX, y: anchorY } = props.anchor ?? {};
  const { holder, reach, addItem, lift, drop } = useDrag();
  const { noteDragEnd, isEcho } = useDragEcho();
  const id = useId();
  const [view, setView] = useState<View | null>(null);
  const grip = useSharedValue<Point>({ x: 0, y: 0 });
  const touched = useSharedValue(false);
  /** Where the finger landed, until it has moved far enough to mean a drag. */
  const landing = useSharedValue<Point | null>(null);
  useEffect(() => addItem(item), [addItem, item]);

  // During a drag, a second finger can remove this item, as with Undo, and turning the device can
  // move the zones.
  const screenWidth = useLayout().width;
  const letGo = useEffectEvent(() => {
    if (holder.get() !== id) return;
    holder.set(null);
    drop(item, null);
  });
  useEffect(() => () => letGo(), [item, screenWidth]);

  const liftThis = () => view && lift(item, view);
  const press = singleTap(() => onPress?.());
  const follow = ({ x, y }: Point) => {
    "worklet";
    const from = landing.get();
    if (from && Math.hypot(x - from.x, y - from.y) > LEAST_DRAG) landing.set(null);
    if (holder.get() === id) reach.set({ x: x + grip.get().x, y: y + grip.get().y });
  };

  const pan = (props.scrolls ? sidewaysPan() : freePan())
    .onBegin(({ x, y }) => {
      "worklet";
      touched.set(true);
      landing.set({ x, y });
      grip.set({ x: (anchorX ?? x) - x, y: (anchorY ?? y) - y });
    })
    .onStart((event) => {
      "worklet";
      if (holder.get() !== null) return;
      holder.set(id);
      follow(event);
      scheduleOnRN(liftThis);
    })
    .onUpdate(follow)
    .onEnd((_event, released) => {
      "worklet";
      noteDragEnd();
      if (holder.get() !== id) return;
      holder.set(null);
      const carried = landing.get() === null;
      scheduleOnRN(drop, item, released && carried ? reach.get() : null);
      if (released && !carried) scheduleOnRN(press);
    })
    .onFinalize(() => {
      "worklet";
      touched.set(false);
    });

  const dimmed = useAnimatedStyle(() => {
    if (holder.get() === id) return { opacity: DRAGGED_SOURCE_OPACITY };
    return { opacity: touched.get() ? opacity.pressed : 1 };
  });

  const face = {
    ref: setView,
    "aria-label": props.label,
    style: styles.fill,
    testID: props.testID,
    children: <View style={[styles.fill, styles.inert]}>{props.children}</View>,
  };
  return (
    <GestureDetector gesture={pan} touchAction={props.scrolls ? "pan-y" : "none"}>
      <Animated.View style={[props.style, dimmed]}>
        {onPress ? (
          <Pressable
            {...face}
            role="button"
            aria-pressed={selected}
            accessibilityState={{ selected }}
            onPress={() => isEcho() || press()}
          />
        ) : (
          <View {...face} accessible role="img" />
        )}
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  inert: { pointerEvents: "none" },
});
