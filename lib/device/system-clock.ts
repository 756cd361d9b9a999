import type { Clock } from "./device.types";

export const systemClock: Clock = {
  now: () => Date.now(),
  monotonic: () => performance.now(),
};
