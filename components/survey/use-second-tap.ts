import { useRef } from "react";

import { duration } from "@/constants/tokens";

export const DOUBLE_TAP_MS = duration.doubleTap;

/**
 * For one choice among several: what a tap leaves chosen. A tap on the chosen one takes it back
 * where that is allowed, unless it is only the second half of a double tap.
 */
export function useSecondTap() {
  const lastTapAt = useRef(-Infinity);
  return <Choice>(tapped: Choice, chosen: unknown, mayClear: boolean): Choice | null => {
    const now = performance.now();
    const deliberate = now - lastTapAt.current > DOUBLE_TAP_MS;
    lastTapAt.current = now;
    return mayClear && deliberate && tapped === chosen ? null : tapped;
  };
}
