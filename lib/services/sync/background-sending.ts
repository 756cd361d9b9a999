import pLimit from "p-limit";

import type { Background } from "@/lib/device/background.types";

import type { AccountServices } from "../open-account";

/**
 * Sends what waits when the app is left, and again from the system's background task. `start`
 * gives the signed-in account, so both use the services that the screens use.
 */
export function sendInBackground(
  background: Background,
  start: () => Promise<Pick<AccountServices, "sync"> | null>,
): void {
  const inTurn = pLimit(1);

  async function sendWhatWaits() {
    const autoSend = (await start())?.sync.autoSend;
    // Sending goes ahead even if the system refuses the task.
    const schedule = () =>
      inTurn(() => background.setScheduled(autoSend?.hasWork() ?? false)).catch(() => undefined);
    // The task is asked for at once, because the system may suspend the app within seconds.
    await Promise.all([schedule(), autoSend?.sendNow()]);
    await schedule();
  }

  async function follow(inBackground: boolean) {
    (await start())?.sync.sending.setInBackground(inBackground);
    if (inBackground) await sendWhatWaits();
  }

  background.defineTask(sendWhatWaits);
  // If the account cannot be opened, the screen reports that.
  background.watch((inBackground) => void follow(inBackground).catch(() => undefined));
}
