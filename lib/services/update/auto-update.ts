import type { DeviceCore } from "@/lib/device/device.types";

import { createBackOff, SETTLE_MS } from "../back-off";
import { lostConnection } from "./sync-times";
import type { UpdateService } from "./update.service";

/** The waits grow to minutes, because someone may be filling in a Wi-Fi login page. */
const WAITS_MS = [30_000, 120_000, 600_000];
/**
 * The app cannot see a reconnection while it is closed, so a project list this old also starts an
 * update.
 */
const STALE_AFTER_MS = 3_600_000;

/** However often the connection comes and goes, automatic updates stay this far apart. */
const REST_MS = 300_000;

type Updates = Pick<UpdateService, "state" | "run" | "cancel" | "times">;

/** After the first manual update, updates whenever a connection returns, between interviews. */
export function startAutoUpdate(
  updates: Updates,
  device: Pick<DeviceCore, "connectivity" | "clock">,
) {
  const backOff = createBackOff({ device, waitAfter: (tries) => WAITS_MS[tries - 1] ?? Infinity });
  let held = false;
  let failures = 0;
  let restsUntil = 0;
  let due: "if-stale" | "yes" | "no" = "if-stale";
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function run() {
    const { listedAt, endedAt } = updates.times.get();
    const stale = Math.abs(device.clock.now() - listedAt) > STALE_AFTER_MS;
    const unfinished = listedAt > endedAt;
    const wanted = listedAt > 0 && (due === "yes" || stale || unfinished);
    due = "no";
    if (!wanted) return;

    const ended = await updates.run({ automatic: true });
    failures = lostConnection(ended) ? failures + 1 : 0;
    if (failures > 0) {
      due = "yes";
      backOff.lengthen();
    }
    if (ended.stop !== "cancelled") {
      restsUntil = device.clock.monotonic() + Math.min(REST_MS, WAITS_MS[failures - 1] ?? REST_MS);
    }
    schedule();
  }

  function schedule() {
    clearTimeout(timer);
    const waitMs = Math.max(
      SETTLE_MS,
      backOff.remainingMs(),
      restsUntil - device.clock.monotonic(),
    );
    if (!held && due !== "no" && waitMs < Infinity) timer = setTimeout(run, waitMs);
  }

  const stopWatchingUpdates = updates.state.subscribe(() => {
    const { phase, automatic } = updates.state.get();
    if (phase !== "listing" || automatic) return;
    due = "no";
    schedule();
  });

  const stopWatchingConnection = backOff.watch(({ reconnected }) => {
    if (reconnected) due = "yes";
    schedule();
  });

  return {
    /** Checking a questionnaire blocks the thread, which would spoil a timed stimulus. */
    hold(interviewing: boolean) {
      held = interviewing;
      const { phase, automatic } = updates.state.get();
      if (held && automatic && phase !== "ended") {
        due = "yes";
        void updates.cancel();
      }
      schedule();
    },

    stop() {
      held = true;
      schedule();
      stopWatchingUpdates();
      stopWatchingConnection();
    },
  };
}
