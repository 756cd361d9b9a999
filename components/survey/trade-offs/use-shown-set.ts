import { useEffect, useState } from "react";

/** Long enough to see the mark, and over while the second half of a double tap is still ignored. */
const PAUSE_MS = 280;

export type ShownSet = ReturnType<typeof useShownSet>;

/** Which set is on the screen. It starts at the first that is open, and never passes one. */
export function useShownSet(answered: readonly boolean[]) {
  const total = answered.length;
  const firstOpen = answered.indexOf(false);
  const furthest = firstOpen < 0 ? total - 1 : firstOpen;
  const [place, setPlace] = useState({ index: furthest, leaving: false });
  const index = Math.min(place.index, furthest);
  const goesOn = place.leaving && index < furthest;

  useEffect(() => {
    if (!goesOn) return;
    const timer = setTimeout(() => setPlace({ index: index + 1, leaving: false }), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [goesOn, index, place]);

  return {
    index,
    total,
    furthest,
    done: answered.filter(Boolean).length,
    show: (wanted: number) => setPlace({ index: wanted, leaving: false }),
    /** After each tap: whether that tap finished the set, so that the next one follows. */
    afterTap: (leaving: boolean) => setPlace({ index, leaving }),
  };
}
