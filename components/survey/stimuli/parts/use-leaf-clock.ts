import { useEffect, useEffectEvent, useRef } from "react";

import { useCanBeSeen } from "@/components/ui";
import { useDevice } from "@/contexts/device-context";
import { useBeforeLeaving } from "@/contexts/page-controls-context";
import { useInterval } from "@/hooks/use-interval";

const SAVE_EVERY_MS = 2000;

/**
 * Reports the time for which a page has been in view, in pieces, so that a kill loses little.
 * Returns a function that reports the last piece before the page is turned.
 */
export function useLeafClock(shown: boolean, onTime: (ms: number) => void): () => void {
  const { clock } = useDevice();
  const counting = useCanBeSeen() && shown;
  /** Null while the clock stands. */
  const countedTo = useRef<number | null>(null);

  function count() {
    const now = clock.monotonic();
    if (countedTo.current !== null && shown) onTime(now - countedTo.current);
    countedTo.current = counting ? now : null;
  }

  const startOrStop = useEffectEvent(count);
  useEffect(() => startOrStop(), [counting]);
  useInterval(count, counting ? SAVE_EVERY_MS : null);
  useBeforeLeaving(count);
  return count;
}
