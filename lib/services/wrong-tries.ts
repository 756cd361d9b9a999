import type { Clock } from "@/lib/device/device.types";

const FREE_TRIES = 5;
const FIRST_WAIT_SEC = 30;
const LONGEST_WAIT_SEC = 900;

/**
 * Times the wait after wrong tries of a secret. Whoever holds the device can set its date, so only
 * the monotonic clock counts, and a restart begins the wait again. The caller stores the count.
 */
export function createTryTimer(clock: Pick<Clock, "monotonic">, launchedAt = clock.monotonic()) {
  let lastTryAt = launchedAt;
  return {
    noteTry: () => void (lastTryAt = clock.monotonic()),

    /** The wait doubles with each wrong try since the last right one. */
    secondsToWait(wrongTries: number): number {
      if (wrongTries < FREE_TRIES) return 0;
      const wait = Math.min(LONGEST_WAIT_SEC, FIRST_WAIT_SEC * 2 ** (wrongTries - FREE_TRIES));
      return Math.max(0, Math.ceil(wait - (clock.monotonic() - lastTryAt) / 1000));
    },
  };
}
