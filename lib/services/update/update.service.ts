import pLimit from "p-limit";

import { toFailure } from "@/lib/api/failure";
import {
  createUpdateTimesRepository,
  NEVER_UPDATED,
  type UpdateTimes,
} from "@/lib/db/update-times.repository";
import { createSignal } from "@/utils/signal";

import { cleanUp } from "./clean-up";
import { runUpdate, type UpdateDependencies } from "./run-update";
import { lostConnection } from "./sync-times";
import { createUpdateReport } from "./update-report";
import type { UpdateState, UpdateStop } from "./update.types";

export const NO_UPDATE: UpdateState = { phase: "idle", automatic: false, projects: [], stop: null };

export type UpdateService = ReturnType<typeof createUpdateService>;

interface Run {
  readonly automatic: boolean;
  readonly controller: AbortController;
  readonly ended: Promise<UpdateState>;
}

function stopOf(error: unknown): UpdateStop {
  const { kind, reason } = toFailure(error);
  if (reason === "timeout" || reason === "account-disabled" || reason === "not-deployed")
    return reason;
  return kind === "refused" ? "server" : kind;
}

export function createUpdateService(dependencies: UpdateDependencies) {
  const { scope, device, projects } = dependencies;
  const storedTimes = createUpdateTimesRepository(scope);
  const state = createSignal(NO_UPDATE);
  const times = createSignal(NEVER_UPDATED);
  const inTurn = pLimit(1);
  let newest: AbortController | undefined;
  let running: Run | undefined;
  let cardsAtLastCleanUp: unknown;

  // A failed clean-up only leaves some files for the next one to remove.
  const tidy = () => cleanUp(dependencies).catch(() => undefined);

  async function saveTimes(changed: Partial<UpdateTimes>) {
    times.set({ ...times.get(), ...changed });
    await storedTimes.save(times.get()).catch(() => undefined);
  }

  function recordEnd(ended: UpdateState) {
    const now = device.clock.now();
    return saveTimes({
      listedAt: now,
      endedAt: now,
      ...(!lostConnection(ended) && { syncedAt: now }),
    });
  }

  function start(automatic: boolean): Run {
    const controller = new AbortController();
    newest = controller;
    const report = createUpdateReport(automatic, (next) => {
      if (newest === controller) state.set(next);
    });
    const ended = inTurn(async () => {
      const stop = await runUpdate(dependencies, {
        report,
        signal: controller.signal,
        times: times.get(),
        // If the app is closed before the end, this makes the next launch carry on.
        onListed: () => saveTimes({ listedAt: device.clock.now() }),
      })
        .then(projects.removeDamagedCards)
        .then(() => null, stopOf);
      if (report.hasListed()) {
        if (!stop) await recordEnd(report.state(null));
        if (projects.cards.get() !== cardsAtLastCleanUp) await tidy();
        cardsAtLastCleanUp = projects.cards.get();
      }
      if (newest === controller) running = undefined;
      return report.end(stop);
    });
    return { automatic, controller, ended };
  }

  return {
    state,
    times,
    load: async () => times.set(await storedTimes.read().catch(() => NEVER_UPDATED)),

    /** During an update it is queued, and the caller does not wait for it. */
    async cleanUp() {
      const done = inTurn(tidy);
      if (!running) await done;
    },

    /** Never rejects: the state that it ends with says what happened. */
    run({ automatic = false } = {}): Promise<UpdateState> {
      // A manual update must fetch the current list, so it does not reuse an automatic one's.
      if (running?.automatic && !automatic) running.controller.abort();
      if (!running || running.controller.signal.aborted) running = start(automatic);
      return running.ended;
    },

    /** What has arrived is kept, and the next update carries on from there. */
    async cancel() {
      running?.controller.abort();
      await running?.ended;
    },
  };
}
