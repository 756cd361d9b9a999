import type { Dispatch } from "@reduxjs/toolkit";

import { NO_VISITS } from "@/lib/services/sync/send-report";

import { interviewsChanged } from "./interviews.slice";
import type { AccountLink } from "./link-account";
import { selectInterviewing } from "./session.slice";
import { settingsChanged } from "./settings.slice";
import { sendProgressed, tracesFailed, visitsProgressed } from "./sync.slice";

const WATCHED_PACE_MS = 150;

/**
 * Sending changes many times a second, so updates to the store are throttled, and wait during an
 * interview.
 */
export function followSync({ account, mirror, watch }: AccountLink, dispatch: Dispatch): void {
  const { overview } = account.interviews;
  const { sending, outbox, settings, deviceId } = account.sync;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let shownRunning = false;
  let interviewing = false;

  function report() {
    clearTimeout(timer);
    timer = undefined;
    shownRunning = sending.progress.get().running;
    dispatch(interviewsChanged(overview.get()));
    dispatch(sendProgressed(sending.progress.get()));
  }

  function onChange() {
    if (interviewing) return;
    if (shownRunning && sending.progress.get().running)
      timer ??= setTimeout(report, WATCHED_PACE_MS);
    else report();
  }

  mirror(settings, (chosen) => settingsChanged({ ...chosen, deviceId }));
  mirror(outbox.state, ({ waiting }) => {
    const traces = waiting.filter(({ collection }) => collection === "deletions");
    return tracesFailed(waiting.some(({ cause }) => cause) ? traces.length : 0);
  });
  let visits = NO_VISITS;
  mirror(outbox.state, ({ waiting, running }) => {
    const left = waiting.filter(({ collection }) => collection === "visits");
    const isNewRun = visits.waiting === 0 && left.length > 0;
    visits = {
      waiting: left.length,
      sent: isNewRun ? 0 : visits.sent + Math.max(0, visits.waiting - left.length),
      running: running && left.length > 0,
      causes: left.flatMap(({ cause }) => cause ?? []),
    };
    return visitsProgressed(visits);
  });
  watch(selectInterviewing, (value) => {
    interviewing = value;
    sending.setInterviewing(value);
    report();
  });
  account.onClose(overview.subscribe(onChange));
  account.onClose(sending.progress.subscribe(onChange));
  account.onClose(() => clearTimeout(timer));
}
