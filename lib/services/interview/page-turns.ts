import pLimit from "p-limit";

import type { InterviewRun, NextResult } from "@/lib/engine";

import type { AutosavedRun } from "./autosave-run";
import type { Finisher, LiveState } from "./live-interview.types";

/** Every way of leaving a page. Each first lets the page's questions finish what they are doing. */
export function createPageTurns(run: InterviewRun, autosaved: AutosavedRun) {
  const finishers = new Set<Finisher>();
  const inTurn = pLimit(1);
  let holds = 0;

  /** Tells whether a question has asked to stay on the page. */
  async function finishQuestions(): Promise<boolean> {
    const results = await Promise.allSettled([...finishers].map(async (finish) => finish()));
    return results.some((result) => result.status === "fulfilled" && result.value === "stay");
  }

  /** A second tap is ignored while the first is still being handled. */
  async function leavePage(leave: (askedToStay: boolean) => Promise<void> | void) {
    if (inTurn.activeCount + inTurn.pendingCount > 0) return;
    await inTurn(() => finishQuestions().then(leave));
  }

  const goOn = (step: () => NextResult, turnedBy: LiveState["turnedBy"], mayStay = true) =>
    leavePage(async (askedToStay) => {
      if (askedToStay && mayStay) return;
      if (!(await autosaved.saved()) || run.ending()) return;
      const result = step();
      if (result.status === "blocked")
        autosaved.publish({ warnings: null, refusal: { ...result } });
      else if (result.status === "warned") autosaved.publish({ warnings: result });
      else autosaved.changed({ warnings: null, refusal: null, turnedBy });
    });

  /** A move that checks no answer. One that fails may leave a message on the page. */
  const move = (step: () => boolean) =>
    leavePage(() => {
      if (step()) autosaved.changed({ refusal: null, turnedBy: "tap" });
      else autosaved.publish();
    });

  function addHolds(count: number) {
    holds += count;
    autosaved.publish({ held: holds > 0 });
  }

  return {
    finishQuestions,
    next: () => goOn(() => run.next(), "tap"),
    confirmWarnings: () => goOn(() => run.next({ confirmed: true }), "tap"),
    settleRetyped: (keepAnswers: boolean) => goOn(() => run.next({ keepAnswers }), "tap"),
    dismissWarnings: () => autosaved.publish({ warnings: null }),
    advance: () => goOn(() => run.next(), "itself"),
    timeUp: () => goOn(() => run.timeUp(), "itself", false),

    back: () => move(run.back),
    addRound: () => move(run.addRound),
    openRound: (code: string) => move(() => run.openRound(code)),
    removeRound: (code: string) => move(() => run.removeRound(code)),

    breakOff: (reason: string) =>
      inTurn(async () => {
        await finishQuestions();
        run.breakOff(reason);
        autosaved.changed();
      }),

    /** Resolves with true if the interview was saved, so that it is safe to leave. */
    pause: () =>
      inTurn(async () => {
        await finishQuestions();
        autosaved.setPaused(true);
        autosaved.changed({ paused: true });
        const saved = await autosaved.saved();
        if (!saved) {
          autosaved.setPaused(false);
          autosaved.publish({ paused: false });
        }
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
