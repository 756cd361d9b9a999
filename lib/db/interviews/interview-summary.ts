import type { Interview, InterviewSummary } from "../interview.types";

export function summarise(interview: Interview): InterviewSummary {
  const { content, media, location, audit, contentHash, appVersion, utcOffsetMin, ...header } =
    interview;
  return {
    ...header,
    outcome: content.outcome,
    ...(header.assignment && { endReason: content.endReason }),
    label: content.label,
    cells: content.cells,
    answerCount: content.answers.filter(({ value, missing }) => value !== null || missing).length,
    durationMs: content.durationMs,
    hasNote: content.note !== null,
    media: media.map(({ id, questionId, kind, sizeBytes, uploaded, cause }) => ({
      id,
      questionId,
      kind,
      sizeBytes,
      uploaded,
      cause,
    })),
  };
}

/** Whether an interview is finished and not yet sent. */
export function isWaiting({ state }: Pick<InterviewSummary, "state">): boolean {
  return state === "complete" || state === "error";
}

export function mayBeOnServer({ delivery }: Pick<InterviewSummary, "delivery">): boolean {
  return delivery !== "unsent";
}
