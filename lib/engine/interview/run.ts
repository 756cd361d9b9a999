import { LIMITS } from "../limits";
import type { PhraseKey } from "../phrases";
import { cleanText } from "../text/clean-text";
import { auditStatus } from "./audit-status";
import { buildContent, NO_CONSENT } from "./content";
import type { Outcome } from "./content.types";
import { answer, findTarget, setMissing, setOther } from "./editing";
import { setLanguage } from "./language";
import { next, timeUp } from "./leave-page";
import { remember } from "./memory";
import { breakOff, timeLeft } from "./navigation";
import { pageView } from "./page-view";
import { addRound, goBack, openRound, removeRound } from "./roster";
import type { InterviewRun } from "./run.types";
import type { Ending, Session } from "./session.types";
import type { EndingView } from "./view.types";
import { richWording } from "./wording";

const CLOSING_PHRASES: Record<Outcome, PhraseKey> = {
  complete: "closingComplete",
  screened_out: "closingScreenedOut",
  quota_full: "closingQuotaFull",
  broken_off: "closingBrokenOff",
};

function endingView({ state, page }: Session, { outcome, reason, text }: Ending): EndingView {
  if (text) return { outcome, text: richWording(page?.context ?? { state }, text) };
  const refused = outcome === "screened_out" && reason === NO_CONSENT;
  const phrase = refused ? "closingNoConsent" : CLOSING_PHRASES[outcome];
  return { outcome, text: [{ text: state.language.phrases(phrase) }] };
}

export function createRun(session: Session): InterviewRun {
  const { state } = session;
  const content = () =>
    session.result ? { ...session.result, note: session.note } : buildContent(session);

  return {
    page: () => pageView(session),
    language: () => state.language,
    ending: () => session.ending && (session.endingView ??= endingView(session, session.ending)),

    answer(question, value, details) {
      const target = findTarget(session, question);
      return target !== null && answer(target, value, details);
    },
    setOther(question, code, text) {
      const target = findTarget(session, question);
      return target !== null && setOther(target, code, text);
    },
    setMissing(question, reason) {
      const target = findTarget(session, question);
      return target !== null && setMissing(target, reason);
    },
    setProgress(question, progress) {
      const slot = findTarget(session, question)?.slot;
      if (!slot) return;
      state.progress.set(slot.key, { ...state.progress.get(slot.key), ...progress });
      slot.stale = true;
      session.viewIsStale = true;
    },

    next: (options) => next(session, options),
    back: () => goBack(session),
    timeLeft: () => timeLeft(session, session.page),
    timeUp: () => timeUp(session),
    breakOff: (reason) => breakOff(session, reason),

    addRound: () => addRound(session),
    openRound: (code) => openRound(session, code),
    removeRound: (code) => removeRound(session, code),

    setLanguage: (code) => setLanguage(session, code),
    setNote(note) {
      session.note = cleanText(note, LIMITS.noteLength) || null;
    },
    setPaused: session.clock.setPaused,

    auditStatus: () => auditStatus(session),
    setAuditConsent(given) {
      session.hasAuditConsent = given;
    },
    content,
    remember: (memory) => remember(memory, state, content()),
  };
}
