import { fractionFor } from "../ordering/random";
import { decidingPage } from "../questionnaire/deciding-page";
import { dependenciesOf } from "../questionnaire/dependencies";
import { findPart } from "../questionnaire/outline";
import { sourceOf } from "./answers";
import { liveQuestions } from "./live-questions";
import { holds } from "./scope";
import type { Session } from "./session.types";
import type { InterviewState, OpenPage } from "./state.types";

export interface AuditStatus {
  /** The consent condition holds, and the respondent has answered a question that it reads. */
  readonly consents: boolean;
  /** The pages that the condition reads are behind. Only then does the consent count. */
  readonly pastConsent: boolean;
  /** This interview falls in the share that is recorded. */
  readonly drawn: boolean;
  /** The current page is one of those to record. */
  readonly coversPage: boolean;
}

/** `REC != 2` also holds for a skipped question, and a preset is not the respondent's own answer. */
function isAnsweredByRespondent(state: InterviewState, consent: string): boolean {
  const { questions } = dependenciesOf(state.questionnaire, state.questionnaire.parse(consent));
  return [...questions].some(({ question }) =>
    liveQuestions({ state }, question.id).some((live) => live.value !== null && !sourceOf(live)),
  );
}

const consents = (state: InterviewState, consent: string) =>
  holds({ state }, consent) && isAnsweredByRespondent(state, consent);

/** Whether a consent that was given no longer holds on arriving at this page, or at the end. */
export function losesAuditConsent({ state, hasAuditConsent }: Session, page?: OpenPage): boolean {
  const consent = hasAuditConsent && state.questionnaire.project.audioAudit?.consent;
  if (!consent) return false;
  const isPast = !page || page.part.first > decidingPage(state.questionnaire, consent);
  return isPast && !consents(state, consent);
}

/** Null if the project has no audit. */
export function auditStatus({ state, page }: Session): AuditStatus | null {
  const { project, outline } = state.questionnaire;
  if (!project.audioAudit) return null;
  const { consent, share, pages } = project.audioAudit;
  const here = page?.part.first ?? -1;
  const isHere = (id: string) => {
    const part = findPart(outline, id);
    return part !== undefined && part.first <= here && here <= part.last;
  };
  return {
    consents: consents(state, consent),
    pastConsent: here > decidingPage(state.questionnaire, consent),
    drawn: fractionFor(state.seed, "audioAudit") < share,
    coversPage: pages?.some(isHere) ?? true,
  };
}
