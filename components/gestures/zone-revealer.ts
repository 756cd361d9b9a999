import { useEffect, useRef, type RefObject } from "react";
import type { View } from "react-native";
import { useAnimatedReaction } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { usePageControls } from "@/contexts/page-controls-context";

import { useDrag } from "./drag-context";

const REST_MS = 500;

/** Scrolls the zone under a dragged item into view, which also brings the next zone within reach. */
export function ZoneRevealer({ zones }: { readonly zones: RefObject<Map<string, View>> }) {
  const { zone: aimedAt } = useDrag();
  const { reveal } = usePageControls();
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const restOn = (zone: string | null) => {
    clearTimeout(timer.current);
    if (zone === null) return;
    timer.current = setTimeout(() => reveal(zones.current.get(zone) ?? null), REST_MS);
  };
  useAnimatedReaction(
    () => aimedAt.get(),
    (now, before) => {
      if (now !== before) scheduleOnRN(restOn, now);
    },
  );
  useEffect(() => () => clearTimeout(timer.current), []);
  return null;
}
