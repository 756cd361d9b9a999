import {
  BackgroundTaskResult,
  BackgroundTaskStatus,
  getStatusAsync,
  registerTaskAsync,
  unregisterTaskAsync,
} from "expo-background-task";
import { defineTask } from "expo-task-manager";
import { AppState } from "react-native";

import type { Background } from "./background.types";

const TASK_NAME = "send-data";
/** This is the shortest interval that Android allows. Without one it waits a day. */
const INTERVAL_MINUTES = 15;

export const expoBackground: Background = {
  watch(listener) {
    AppState.addEventListener("change", (state) => listener(state === "background"));
  },

  defineTask: (work) =>
    defineTask(TASK_NAME, () => work().then(() => BackgroundTaskResult.Success)),

  async setScheduled(wanted) {
    if ((await getStatusAsync()) !== BackgroundTaskStatus.Available) return;
    if (wanted) await registerTaskAsync(TASK_NAME, { minimumInterval: INTERVAL_MINUTES });
    else await unregisterTaskAsync(TASK_NAME);
  },
};
