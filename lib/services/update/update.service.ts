import pLimit from "p-limit";

import { toFailure } from "@/lib/api/failure";
import { createSignal } from "@/utils/signal";

import { cleanUp } from "./clean-up";
import { runUpdate, type UpdateDependencies } from "./run-update";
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
  if (reason === "timeout" || reason === "account-disabled") return reason;
  return kind === "refused" ? "server" : kind;
}

export function createUpdateService(dependencies: UpdateDependencies) {
  const { scope, clock } = dependencies;
  const lastListedKey = scope.key("last-update");
  const state = createSignal(NO_UPDATE);
  const inTurn = pLimit(1);
  let newest: AbortController | undefined;
  let running: Run | undefined;

  // A clean-up that fails has only left files for the next one.
  const tidy = () => cleanUp(dependencies).catch(() => undefined);

  function start(automatic: boolean): Run {
    const controller = new AbortController();
    newest = controller;
    const report = createUpdateReport(automatic, (next) => {
      if (newest === controller) state.set(next);
    });
    const ended = inTurn(async () => {
      const stop = await runUpdate(dependencies, report, controller.signal).then(
        () => null,
        stopOf,
      );
      if (report.hasListed()) {
        await scope.store.setItem(lastListedKey, String(clock.now())).catch(() => undefined);
        await tidy();
      }
      if (newest === controller) running = undefined;
      return report.end(stop);
    });
    return { automatic, controller, ended };
  }

  return {
    state,

    /** Behind a running update it takes its turn without making the caller wait. */
    async cleanUp() {
      const done = inTurn(tidy);
      if (!running) await done;
    },

    /** Never rejects: the state that it ends with says what happened. */
    run({ automatic = false } = {}): Promise<UpdateState> {
      // Whoever asks wants the list as it is now, not as an automatic update found it.
      if (running?.automatic && !automatic) running.controller.abort();
      if (!running || running.controller.signal.aborted) running = start(automatic);
      return running.ended;
    },

    /** What has arrived is kept, and the next update carries on from there. */
    async cancel() {
      running?.controller.abort();
      await running?.ended;
    },

    /** When an update last got the list of projects. Null before the first. */
    async lastListedAt(): Promise<number | null> {
      return Number(await scope.store.getItem(lastListedKey)) || null;
    },
  };
}
