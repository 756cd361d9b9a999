import { colord } from "colord";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { useAnimatedReaction, useDerivedValue, useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import useLatestCallback from "use-latest-callback";

import { ignoreSecondTap } from "@/components/ui";
import type { MarkColor } from "@/constants/mark-colors";

import { DraftBoxes } from "./draft-boxes";
import { useDrag } from "./drag-context";
import {
  areaBetween,
  fromSpot,
  MIDDLE,
  toSpot,
  type Point,
  type Rect,
  type Size,
} from "./geometry";
import { freePan } from "./touch-slop";
import { useLoneTap } from "./use-lone-tap";

/** A stroke shorter than this both ways is a tap by an unsteady finger. */
const LEAST_STROKE = 16;
const DRAFT_TINT = 0.5;

interface TouchSurfaceProps {
  readonly size: Size;
  readonly onTap: (spot: Point) => void;
  /** Lets a finger draw a box. Without it, a swipe over the surface scrolls the page. */
  readonly onDraw?: (area: Rect) => void;
  readonly pen?: MarkColor;
}

/** Lies over a picture or a board, under its marks, and reports touches from 0 to 1 of it. */
export function TouchSurface({ size, onTap, onDraw, pen }: TouchSurfaceProps) {
  const { width, height } = size;
  const surface = { x: 0, y: 0, width, height };
  const corner = useSharedValue(MIDDLE);
  const draft = useSharedValue<Rect | null>(null);
  // Another finger may have changed the answer since these gestures were made.
  const reportTap = useLatestCallback((spot: Point) => {
    ignoreSecondTap();
    onTap(spot);
  });
  const reportArea = useLatestCallback((area: Rect) => onDraw?.(area));

  // While an item is being dragged, any other touch here is taken to be the side of the hand.
  const { holder } = useDrag();
  const stray = useSharedValue(false);
  useAnimatedReaction(
    () => holder.get() !== null,
    (carrying) => carrying && stray.set(true),
  );

  const { tap: loneTap, noteCancelledDrag } = useLoneTap((point) => {
    "worklet";
    if (!stray.get()) scheduleOnRN(reportTap, toSpot(point, surface));
  });
  const tap = loneTap.onTouchesDown(() => {
    "worklet";
    stray.set(holder.get() !== null);
  });

  const stretch = (event: Point) => {
    "worklet";
    draft.set(areaBetween(corner.get(), toSpot(event, surface)));
  };
  const pan = freePan()
    .onBegin((event) => {
      "worklet";
      corner.set(toSpot(event, surface));
    })
    .onStart(stretch)
    .onUpdate(stretch)
    .onEnd((_event, released) => {
      "worklet";
      const area = draft.get();
      draft.set(null);
      if (!released) noteCancelledDrag();
      if (!released || !area || stray.get()) return;
      const drawn = Math.max(area.width * width, area.height * height) >= LEAST_STROKE;
      if (drawn) scheduleOnRN(reportArea, area);
      else scheduleOnRN(reportTap, corner.get());
    });

  const drafted = useDerivedValue(() => {
    const area = draft.get();
    if (!area) return [];
    return [
      { ...fromSpot(area, surface), width: area.width * width, height: area.height * height },
    ];
  });

  return (
    <GestureDetector
      gesture={onDraw ? Gesture.Race(tap, pan) : tap}
      touchAction={onDraw ? "none" : "pan-y"}
    >
      <View
        collapsable={false}
        // A browser follows a tap with a click, which would hit the mark that the tap just made.
        onTouchEnd={(event) => event.cancelable && event.preventDefault()}
        style={StyleSheet.absoluteFill}
        testID="surface"
      >
        {pen && (
          <DraftBoxes
            most={1}
            boxes={drafted}
            color={colord(pen.solid).alpha(DRAFT_TINT).toRgbString()}
          />
        )}
      </View>
    </GestureDetector>
  );
}
