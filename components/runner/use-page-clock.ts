import { useEffect, useSyncExternalStore } from "react";

import type { LiveInterview } from "@/lib/services/interview/live-interview";

import { mayGoOn } from "./page-state";
import { useLive } from "./use-live";

const TICK_MS = 100;
/** Long enough to see the mark, and to correct a slip. */
const ADVANCE_DELAY_MS = 380;

const inSeconds = (ms: number) => Math.max(0, Math.ceil(ms / 1000));

/** The seconds until Next is allowed, or until the page turns by itself. Null when it never does. */
export function useSecondsLeft(live: LiveInterview, until: "untilNext" | "untilTimeUp") {
  const timedPage = useLive(live, ({ page }) => (page.timed ? page.key : null));

  function subscribe(onTick: () => void) {
    if (timedPage === null) return () => undefined;
    const timer = setInterval(onTick, TICK_MS);
    return () => clearInterval(timer);
  }
  return useSyncExternalStore(subscribe, () => {
    const left = live.timeLeft()[until];
    return left === null ? null : inSeconds(left);
  });
}

/** Counts down a page's least and most time, and turns the page when the most is up. */
export function usePageClock(live: LiveInterview) {
  const timedPage = useLive(live, ({ page }) => (page.timed ? page.key : null));
  const untilNext = useSecondsLeft(live, "untilNext") ?? 0;
  const untilTimeUp = useSecondsLeft(live, "untilTimeUp");

  const saveFailed = useLive(live, (state) => state.saveFailed);
  // If Next is already running when the time is up, this call is ignored, and that Next may be
  // refused.
  const refusal = useLive(live, (state) => state.refusal);
  useEffect(() => {
    if (untilTimeUp === 0 && !saveFailed) void live.timeUp();
  }, [live, timedPage, untilTimeUp, saveFailed, refusal]);

  return { untilNext, untilTimeUp };
}

/** Turns an `autoNext` page shortly after it is answered. A new answer restarts the wait. */
export function useAutoAdvance(live: LiveInterview): void {
  const answeredPage = useLive(live, (state) =>
    state.page.advance && mayGoOn(state) ? state.page : null,
  );
  useEffect(() => {
    if (!answeredPage) return undefined;
    const timer = setTimeout(live.advance, ADVANCE_DELAY_MS + live.timeLeft().untilNext);
    return () => clearTimeout(timer);
  }, [live, answeredPage]);
}
