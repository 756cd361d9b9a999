import pLimit from "p-limit";

import type { InterviewRun, NextResult } from "@/lib/engine";

import type { KeptRun } from "./kept-run";
import type { LiveState } from "./live-interview.types";

type Finisher = () => Promise<void> | void;

/** Every way of leaving a page. Each first lets the page's questions finish what they are doing. */
export function createPageTurns(run: InterviewRun, kept: KeptRun) {
  const finishers = new Set<Finisher>();
  const inTurn = pLimit(1);
  let holds = 0;

  const finishQuestions = () => Promise.allSettled([...finishers].map(async (finish) => finish()));

  /** A second tap while the first is still at work is dropped. */
  async function leavePage(leave: () => Promise<void> | void) {
    if (inTurn.activeCount + inTurn.pendingCount > 0) return;
    await inTurn(() => finishQuestions().then(leave));
  }

  const goOn = (step: () => NextResult, turnedBy: LiveState["turnedBy"]) =>
    leavePage(async () => {
      if (!(await kept.saved()) || run.ending()) return;
      const result = step();
      if (result.status === "blocked") kept.publish({ warnings: null, refusal: { ...result } });
      else if (result.status === "warned") kept.publish({ warnings: result.warnings });
      else kept.changed({ warnings: null, refusal: null, turnedBy });
    });

  function addHolds(count: number) {
    holds += count;
    kept.publish({ held: holds > 0 });
  }

  return {
    finishQuestions,
    next: () => goOn(() => run.next(), "tap"),
    confirmWarnings: () => goOn(() => run.next({ confirmed: true }), "tap"),
    dismissWarnings: () => kept.publish({ warnings: null }),
    advance: () => goOn(() => run.next(), "itself"),
    timeUp: () => goOn(() => run.timeUp(), "itself"),

    back: () =>
      leavePage(() => {
        if (run.back()) kept.changed({ refusal: null, turnedBy: "tap" });
      }),

    breakOff: (reason: string) =>
      inTurn(async () => {
        await finishQuestions();
        run.breakOff(reason);
        kept.changed();
      }),

    /** Whether the interview is safe to leave. */
    pause: () =>
      inTurn(async () => {
        await finishQuestions();
        kept.setPaused(true);
        kept.changed();
        const saved = await kept.saved();
        if (!saved) kept.setPaused(false);
        return saved;
      }),

    beforeLeaving(finish: Finisher) {
      finishers.add(finish);
      return () => void finishers.delete(finish);
    },

    holdNext() {
      addHolds(1);
      return () => addHolds(-1);
    },
  };
}
