import type { LayoutRectangle } from "react-native";
import { useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import useLatestCallback from "use-latest-callback";

import type { Point, Rect } from "@/components/gestures/geometry";
import { sidewaysPan } from "@/components/gestures/touch-slop";
import { useDragEcho } from "@/components/gestures/use-drag-echo";

import type { Stroke } from "./passage-marks";
import { nearestWord, selectionOf } from "./word-frames";

/** Turns a swipe over words, or a tap on one, into a stroke. */
export function useWordStroke(onStroke: (stroke: Stroke) => void) {
  const finish = useLatestCallback(onStroke);
  const { noteDragEnd, isEcho } = useDragEcho();
  const frames = useSharedValue<(Rect | undefined)[]>([]);
  const stroke = useSharedValue<Stroke>({ from: 0, to: 0 });
  const selection = useSharedValue<Rect[]>([]);

  const noteFrame = (index: number, { x, y, width, height }: LayoutRectangle) =>
    frames.modify((all) => {
      "worklet";
      all[index] = { x, y, width, height };
      return all;
    });
  const tapWord = (index: number) => isEcho() || finish({ from: index, to: index });

  const extend = (event: Point) => {
    "worklet";
    const to = nearestWord(frames.get(), event);
    if (to === stroke.get().to) return;
    stroke.set({ from: stroke.get().from, to });
    selection.set(selectionOf(frames.get(), stroke.get()));
  };
  const pan = sidewaysPan()
    .onBegin((event) => {
      "worklet";
      stroke.set({ from: nearestWord(frames.get(), event), to: -1 });
    })
    .onStart(extend)
    .onUpdate(extend)
    .onEnd((_event, released) => {
      "worklet";
      noteDragEnd();
      selection.set([]);
      if (released) scheduleOnRN(finish, stroke.get());
    });

  return { pan, selection, noteFrame, tapWord };
}
