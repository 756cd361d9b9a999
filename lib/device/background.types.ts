/** What the system offers an app that is not on the screen. */
export interface Background {
  /** Calls back when the app goes into the background, and when it returns. */
  watch(listener: (inBackground: boolean) => void): void;
  /** Sets the work of the background task. An entry point calls it, since no view may be mounted. */
  defineTask(work: () => Promise<void>): void;
  /** Asks the system to run the task from time to time, or to stop. It may never run it. */
  setScheduled(wanted: boolean): Promise<void>;
}
