import { useEffect, useState, type RefObject } from "react";
import type { View } from "react-native";
import { useAnimatedReaction } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { usePageControls } from "@/components/survey/page-controls";

import { useDrag } from "./drag-context";

const REST_MS = 500;

/** Scrolls the zone on which a carried item rests into sight, and so brings the next one near. */
export function ZoneRevealer({ zones }: { readonly zones: RefObject<Map<string, View>> }) {
  const { zone: aimedAt } = useDrag();
  const { reveal } = usePageControls();
  const [zone, setZone] = useState<string | null>(null);
  useAnimatedReaction(
    () => aimedAt.get(),
    (now, before) => {
      if (now !== before) scheduleOnRN(setZone, now);
    },
  );
  useEffect(() => {
    if (zone === null) return;
    const timer = setTimeout(() => reveal(zones.current.get(zone) ?? null), REST_MS);
    return () => clearTimeout(timer);
  }, [reveal, zone, zones]);
  return null;
}
