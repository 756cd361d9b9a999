import { usePreventRemove } from "@react-navigation/native";
import { useEffect, useEffectEvent, useState } from "react";

import { useLocked } from "@/contexts/locked-context";

/**
 * Keeps the calling screen in front while the device is locked. If it was opened locked, it is
 * left as soon as it is unlocked and has nothing to show the interviewer.
 */
export function useLockedScreen(hasNothingToShow: boolean, leave: () => void): boolean {
  const locked = useLocked();
  const [openedLocked] = useState(locked);
  const leaveNow = useEffectEvent(leave);
  const done = openedLocked && !locked && hasNothingToShow;

  usePreventRemove(locked, () => undefined);
  useEffect(() => {
    if (done) leaveNow();
  }, [done]);
  return locked || done;
}
