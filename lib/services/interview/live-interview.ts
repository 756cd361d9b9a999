import type { InterviewRun } from "@/lib/engine";
import type { Signal } from "@/utils/signal";

import { autosaveRun, type EarlierWork, type AutosavedRun } from "./autosave-run";
import type { InterviewStore, LiveState } from "./live-interview.types";
import { createPageTurns } from "./page-turns";
import { createSpokenAnswers } from "./spoken-answers";

export type LiveInterview = ReturnType<typeof createLiveInterview>;

/** The interview that is on the screen. Whatever changes it is saved at once. */
export function createLiveInterview(
  run: InterviewRun,
  interviewStore: InterviewStore,
  earlier?: EarlierWork,
) {
  const autosaved = autosaveRun(run, interviewStore, earlier);
  const turns = createPageTurns(run, autosaved);
  const state: Signal<LiveState> = autosaved.state;

  const answering =
    <Given extends unknown[]>(change: (...given: Given) => unknown) =>
    (...given: Given) => {
      change(...given);
      if (run.page() !== state.get().page) autosaved.changed({ turnedBy: null });
    };

  const attach: AutosavedRun["attach"] = (...given) => {
    const attaching = autosaved.attach(...given);
    return attaching.finally(turns.beforeLeaving(() => attaching));
  };

  // Routing can leave a respondent with no page at all.
  if (run.ending()) autosaved.changed();

  return {
    ...turns,
    state,
    attach,
    question: autosaved.question,
    saved: autosaved.saved,
    spokenAnswer: createSpokenAnswers(run, autosaved, interviewStore),
    timeLeft: run.timeLeft,
    answer: answering(run.answer),
    setOther: answering(run.setOther),
    setMissing: answering(run.setMissing),
    setProgress: answering(run.setProgress),

    /** Saves a change that was no answer. An interview that nobody has touched is still not stored. */
    saveNow() {
      if (state.get().begun) autosaved.changed();
      return autosaved.saved();
    },

    setLanguage(code: string) {
      run.setLanguage(code);
      if (state.get().begun) autosaved.changed();
      else autosaved.publish();
    },

    setNote(note: string) {
      run.setNote(note);
      autosaved.changed({ note });
    },

    /** Time away from the app is not interview time. */
    setInFront(inFront: boolean) {
      autosaved.setPaused(!inFront);
      if (!inFront && state.get().begun && !run.ending()) autosaved.changed();
    },
  };
}
