import { useEffect, useState } from "react";

import { useDevice } from "@/contexts/device-context";

const TICK_MS = 15_000;

/** The time, fresh enough for "5 min ago" and for a field period that ends at midnight. */
export function useNow(): number {
  const { clock } = useDevice();
  const [now, setNow] = useState(() => clock.now());
  useEffect(() => {
    const timer = setInterval(() => setNow(clock.now()), TICK_MS);
    return () => clearInterval(timer);
  }, [clock]);
  return now;
}
