import type { Dispatch } from "@reduxjs/toolkit";

import type { InterviewRepository } from "@/lib/db/interview.repository";
import type { SyncServices } from "@/lib/services/sync/open-sync";
import { NOT_SENDING } from "@/lib/services/sync/send.types";

import { interviewsChanged, NO_INTERVIEWS } from "./interviews.slice";
import { settingsChanged } from "./settings.slice";
import { sendProgressed, syncSheetClosed } from "./sync.slice";

const WATCHED_PACE_MS = 150;
const QUIET_PACE_MS = 5000;

interface Account {
  readonly interviews: InterviewRepository;
  readonly sync: SyncServices;
}

/**
 * Copies an account's interviews and sending into the store. Returns the way to stop. A run changes
 * both many times a second, so its changes are paced, and slowly while the runner covers the lists.
 */
export function mirrorSync({ interviews, sync }: Account, dispatch: Dispatch) {
  const { progress, quiet } = sync.sending;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let shownRunning = false;

  function copyNow() {
    clearTimeout(timer);
    timer = undefined;
    shownRunning = progress.get().running;
    dispatch(interviewsChanged(interviews.overview.get()));
    dispatch(sendProgressed(progress.get()));
  }

  function copy() {
    if (!shownRunning || !progress.get().running) copyNow();
    else timer ??= setTimeout(copyNow, quiet.get() ? QUIET_PACE_MS : WATCHED_PACE_MS);
  }

  dispatch(settingsChanged({ ...sync.settings.get(), deviceId: sync.deviceId, storage: null }));
  copyNow();
  const subscriptions = [
    interviews.overview.subscribe(copy),
    progress.subscribe(copy),
    quiet.subscribe(copyNow),
  ];

  return () => {
    clearTimeout(timer);
    subscriptions.forEach((stop) => stop());
    dispatch(interviewsChanged(NO_INTERVIEWS));
    dispatch(sendProgressed(NOT_SENDING));
    dispatch(syncSheetClosed());
  };
}
