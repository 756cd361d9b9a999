import type { InterviewRun } from "@/lib/engine";
import type { Signal } from "@/utils/signal";

import { keepRun, type EarlierWork, type KeptRun } from "./kept-run";
import type { InterviewKeeper, LiveState } from "./live-interview.types";
import { createPageTurns } from "./page-turns";

export type LiveInterview = ReturnType<typeof createLiveInterview>;

/** The interview that is on the screen. Whatever changes it is saved at once. */
export function createLiveInterview(
  run: InterviewRun,
  keeper: InterviewKeeper,
  earlier?: EarlierWork,
) {
  const kept = keepRun(run, keeper, earlier);
  const turns = createPageTurns(run, kept);
  const state: Signal<LiveState> = kept.state;

  const answering =
    <Given extends unknown[]>(change: (...given: Given) => unknown) =>
    (...given: Given) => {
      change(...given);
      if (run.page() !== state.get().page) kept.changed({ turnedBy: null });
    };

  const attach: KeptRun["attach"] = (...given) => {
    const attaching = kept.attach(...given);
    return attaching.finally(turns.beforeLeaving(() => attaching));
  };

  // Routing can leave a respondent with no page at all.
  if (run.ending()) kept.changed();

  return {
    ...turns,
    state,
    attach,
    question: kept.question,
    saved: kept.saved,
    timeLeft: run.timeLeft,
    answer: answering(run.answer),
    setOther: answering(run.setOther),
    setMissing: answering(run.setMissing),
    setProgress: answering(run.setProgress),

    setLanguage(code: string) {
      run.setLanguage(code);
      if (state.get().begun) kept.changed();
      else kept.publish();
    },

    setNote(note: string) {
      run.setNote(note);
      kept.changed({ note });
    },

    /** Time away from the app is not interview time. */
    setInFront(inFront: boolean) {
      kept.setPaused(!inFront);
      if (!inFront && state.get().begun && !run.ending()) kept.changed();
    },
  };
}
