import { useEffect, useEffectEvent } from "react";

/** Calls the latest `tick` again and again, until `everyMs` is null. */
export function useInterval(tick: () => void, everyMs: number | null): void {
  const onTick = useEffectEvent(tick);
  useEffect(() => {
    if (everyMs === null) return;
    const timer = setInterval(() => onTick(), everyMs);
    return () => clearInterval(timer);
  }, [everyMs]);
}
