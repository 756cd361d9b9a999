import { useEffect, useRef, useState } from "react";

import { useDevice } from "@/contexts/device-context";
import { useBeforeLeaving } from "@/contexts/page-controls-context";
import { useForegroundChange } from "@/hooks/use-foreground-change";
import { useInterval } from "@/hooks/use-interval";

const SAVE_EVERY_MS = 2000;

/**
 * Hands over the time for which a page has been in view, in pieces, so that a kill loses little.
 * Returns the way to hand over the last piece before the page is turned.
 */
export function useLeafClock(inView: boolean, onTime: (ms: number) => void): () => void {
  const { clock } = useDevice();
  const [inFront, setInFront] = useState(true);
  const countedTo = useRef(0);
  const counting = inView && inFront;

  useEffect(() => {
    countedTo.current = clock.monotonic();
  }, [counting, clock]);

  function count() {
    if (!counting) return;
    const now = clock.monotonic();
    onTime(now - countedTo.current);
    countedTo.current = now;
  }

  useInterval(count, counting ? SAVE_EVERY_MS : null);
  useBeforeLeaving(count);
  useForegroundChange((nowInFront) => {
    if (!nowInFront) count();
    countedTo.current = clock.monotonic();
    setInFront(nowInFront);
  });
  return count;
}
