import { toEntry } from "../interview/answers";
import type { InterviewContent, StoredAnswer } from "../interview/content.types";
import { interviewLabel } from "../interview/interview-label";
import { closePagesAbove, isSlotShown } from "../interview/pages";
import { cellsDecided } from "../interview/quota-cells";
import { goOn, type Destination } from "../interview/routing";
import { contentOfSent, type SentInterview } from "../interview/sent-content";
import { restoreState } from "../interview/state";
import type { InterviewState, LiveQuestion, OpenPage } from "../interview/state.types";
import { variablesOf } from "../interview/variables";
import { NONE } from "../records";
import { keyOf } from "../round-path";
import type { Project } from "../schema/project.schema";

/** All of an interview that follows from its answers. */
export type CorrectedContent = Pick<
  InterviewContent,
  "outcome" | "endReason" | "answers" | "variables" | "cells" | "label" | "mediaIds"
>;

/** A sent interview, taken through the questionnaire again with some answers replaced. */
export interface Retraced {
  readonly state: InterviewState;
  readonly ending: Pick<InterviewContent, "outcome" | "endReason">;
  readonly refusesConsent: boolean;
  /** The first page that the interview did not pass. */
  readonly reached: number;
  /** The keys of the questions that are on the route and were never asked. */
  readonly unasked: ReadonlySet<string>;
}

export const keyOfAnswer = ({ questionId, round }: Pick<StoredAnswer, "questionId" | "round">) =>
  keyOf(questionId, round);

/** Nobody saw a question that a correction brings onto the route, so its preset must not count. */
function emptyNewQuestions(state: InterviewState, unasked: Set<string>): boolean {
  const known = unasked.size + state.rosterPages.size;
  for (const page of state.route) {
    // The engine hides the pages of a roster that it has no record of.
    if (page.context.round && !state.rosterPages.has(page.key))
      state.rosterPages.set(page.key, null);
    for (const { key, question, live } of page.slots.filter(isSlotShown)) {
      if (state.given.has(key)) continue;
      unasked.add(key);
      state.given.set(key, {
        questionId: question.id,
        round: live?.round,
        value: null,
        answeredAt: "",
      });
    }
  }
  return unasked.size + state.rosterPages.size > known;
}

function walkToEnd(state: InterviewState): Destination {
  closePagesAbove(state, 0);
  for (;;) {
    const destination = goOn(state);
    if (destination.end) return destination;
  }
}

export function retraceSent(
  project: Project,
  sent: SentInterview,
  corrections: readonly StoredAnswer[],
): Retraced {
  const state = restoreState(project, contentOfSent(project, sent));
  state.retracing = true;
  for (const entry of corrections) state.given.set(keyOfAnswer(entry), entry);
  const unasked = new Set<string>();
  let destination = walkToEnd(state);
  while (emptyNewQuestions(state, unasked)) destination = walkToEnd(state);

  const { end, by } = destination;
  const timed = new Set(sent.pageTimes.map(({ pageId, round }) => keyOf(pageId, round)));
  const wasAsked = ({ key, slots }: OpenPage) =>
    timed.has(key) || slots.some((slot) => isSlotShown(slot) && !unasked.has(slot.key));
  const retraced = { state, unasked, refusesConsent: end === "no_consent" };
  const endsAs = (outcome: InterviewContent["outcome"], reached: number): Retraced => ({
    ...retraced,
    reached,
    ending: { outcome, endReason: outcome === sent.outcome ? sent.endReason : null },
  });

  const stoppedOn = state.questionnaire.outline.pagesById.get(sent.currentPageId);
  const wasCutShort = sent.outcome === "broken_off" || sent.outcome === "quota_full";
  const wasPassed = (page: OpenPage) =>
    wasAsked(page) && !(sent.outcome === "broken_off" && page.part === stoppedOn);
  const afterEnd = by ? by.part.last + 1 : Infinity;
  if (end !== "complete" && by && (wasPassed(by) || sent.outcome === "complete"))
    return endsAs("screened_out", afterEnd);
  if (sent.outcome === "complete") return endsAs("complete", Infinity);

  // An interview that ended early cannot become complete while pages lie ahead of where it ended.
  const length = state.route.map(wasAsked).lastIndexOf(true) + 1;
  const hasPagesAhead = state.route.slice(length).some(({ slots }) => slots.some(isSlotShown));
  if (!wasCutShort && !hasPagesAhead)
    return end === "complete" ? endsAs("complete", Infinity) : endsAs("screened_out", afterEnd);
  closePagesAbove(state, length);
  const last = state.route.at(-1)?.part;
  const reached = last ? (sent.outcome === "broken_off" ? last.first : last.last + 1) : 0;
  return endsAs(wasCutShort ? sent.outcome : "broken_off", reached);
}

function offersMore({ asked: now }: LiveQuestion, { asked: before }: LiveQuestion): boolean {
  return (["options", "columns"] as const).some((list) => {
    const shown = new Set(before[list].map(({ code }) => code));
    return now[list].some(({ code }) => !shown.has(code));
  });
}

export function correctedContent(
  sent: SentInterview,
  original: Retraced,
  { state, ending, reached, unasked }: Retraced,
): CorrectedContent {
  function entryOf(live: LiveQuestion): StoredAnswer {
    const before = original.state.live.get(live.key);
    const stored = original.state.given.get(live.key);
    const entry = toEntry(live, stored?.answeredAt ?? sent.answers[0]?.answeredAt ?? sent.today);
    if (!before || live.given !== stored || !offersMore(live, before)) return entry;
    // An option that the respondent never saw must be exported as not asked.
    const { order: _options, columnOrder: _columns, ...unordered } = entry;
    const { order, columnOrder } = stored ?? {};
    return { ...unordered, ...(order && { order }), ...(columnOrder && { columnOrder }) };
  }

  const droppedFiles = [...original.state.live.values()].flatMap(({ key, asked, value }) =>
    value === null || state.live.has(key) ? NONE : (asked.type.mediaIds?.(value) ?? NONE),
  );
  const quotas = state.questionnaire.project.quotas ?? NONE;
  return {
    ...ending,
    answers: state.route
      .flatMap((page) => page.shownOrder)
      .flatMap(({ live, key }) => (live && !unasked.has(key) ? entryOf(live) : NONE)),
    variables: variablesOf(state, reached, state.route.at(-1)?.context.round),
    cells: cellsDecided(state, quotas, 0, reached).map(({ id }) => id),
    label: interviewLabel(state),
    mediaIds: sent.mediaIds.filter((id) => !droppedFiles.includes(id)),
  };
}
