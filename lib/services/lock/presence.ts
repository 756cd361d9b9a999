import type { Clock } from "@/lib/device/device.types";
import type { Signal } from "@/utils/signal";

import type { LiveState } from "../interview/live-interview.types";

/** How long "Are you still there?" waits for an answer. */
export const ASKING_SEC = 20;
/** How long the closing page stays. */
const CLOSING_SEC = 15;

interface PresenceSettings {
  readonly state: Signal<LiveState>;
  readonly idleSec: number;
  readonly clock: Pick<Clock, "monotonic">;
  /** Whether anything is playing or recording. */
  isBusy(): boolean;
}

export type Presence = ReturnType<typeof watchPresence>;

/** Tells whether the respondent of one interview is still at the device. */
export function watchPresence({ state, idleSec, clock, isBusy }: PresenceSettings) {
  let { page, ending } = state.get();
  let activeAt = clock.monotonic();
  let touched = false;

  function touch() {
    touched = true;
    activeAt = clock.monotonic();
  }

  // A keyboard or a screen reader changes answers without a touch on the page.
  state.subscribe(() => {
    const next = state.get();
    if (next.ending !== ending) activeAt = clock.monotonic();
    if (next.page !== page && next.turnedBy !== "itself") touch();
    ({ page, ending } = next);
  });

  return {
    touch,
    wasTouched: () => touched,

    /** Seconds until the respondent counts as gone. Call it every second. */
    secondsLeft(): number {
      if (isBusy()) activeAt = clock.monotonic();
      const allowed = ending ? CLOSING_SEC : idleSec + ASKING_SEC;
      const idleMs = clock.monotonic() - activeAt;
      return Math.max(0, Math.ceil(allowed - idleMs / 1000));
    },
  };
}
