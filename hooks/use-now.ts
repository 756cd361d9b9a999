import { useState } from "react";

import { useDevice } from "@/contexts/device-context";

import { useInterval } from "./use-interval";

const TICK_MS = 15_000;

/** The time, fresh enough for "5 min ago" and for a field period that ends at midnight. */
export function useNow(): number {
  const { clock } = useDevice();
  const [now, setNow] = useState(() => clock.now());
  useInterval(() => setNow(clock.now()), TICK_MS);
  return now;
}
