import type { DeviceCore } from "@/lib/device/device.types";

import { createBackOff, SETTLE_MS } from "../back-off";
import type { UpdateService } from "./update.service";
import type { UpdateState } from "./update.types";

/** The waits grow to minutes, because someone may be filling in a Wi-Fi login page. */
const WAITS_MS = [30_000, 120_000, 600_000];
/** The app cannot see a connection return while it is closed, so an older list counts as that. */
const STALE_AFTER_MS = 3_600_000;

type Updates = Pick<UpdateService, "state" | "run" | "cancel" | "lastListedAt">;

function lostConnection({ stop, projects }: UpdateState): boolean {
  const fileLost = projects.some(
    ({ outcome }) => outcome?.problem?.kind === "file" && outcome.problem.trouble === "connection",
  );
  return fileLost || stop === "connection" || stop === "timeout";
}

/** After the first manual update, updates whenever a connection returns, between interviews. */
export function startAutoUpdate(
  updates: Updates,
  device: Pick<DeviceCore, "connectivity" | "clock">,
) {
  const backOff = createBackOff({ device, waitAfter: (tries) => WAITS_MS[tries - 1] ?? Infinity });
  let held = false;
  let due: "if-stale" | "yes" | "no" = "if-stale";
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function run() {
    const listedAt = await updates.lastListedAt().catch(() => null);
    if (held) return;
    const stale = Math.abs(device.clock.now() - (listedAt ?? 0)) > STALE_AFTER_MS;
    const wanted = listedAt !== null && (due === "yes" || stale);
    due = "no";
    if (!wanted) return;

    const ended = await updates.run({ automatic: true });
    if (lostConnection(ended)) {
      due = "yes";
      backOff.lengthen();
    }
    schedule();
  }

  function schedule() {
    clearTimeout(timer);
    const waitMs = Math.max(SETTLE_MS, backOff.remainingMs());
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
    /** Checking a questionnaire keeps the thread busy, which a timed stimulus cannot afford. */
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
