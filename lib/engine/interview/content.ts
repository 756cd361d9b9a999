import { questionType } from "../question-types";
import { keyOf } from "../round-path";
import { NONE } from "../records";
import type { InterviewContent, PageTime, PageVisit, StoredAnswer } from "./content.types";
import { joinNames } from "./interview-label";
import { pageContent } from "./page-content";
import { isPageShown } from "./pages";
import { cellsDecided } from "./quota-cells";
import type { Session } from "./session.types";
import type { InterviewState, OpenPage } from "./state.types";
import { variablesOf } from "./variables";

export const NO_CONSENT = "no_consent";

function contentOfPages({ clock }: Session, pages: readonly OpenPage[]) {
  const answers: StoredAnswer[] = [];
  const mediaIds: string[] = [];
  const flags: string[] = [];
  const names: string[] = [];
  let shownAt: string | undefined;
  for (const page of pages) {
    shownAt = clock.shownAt(page) ?? shownAt ?? clock.timestamp();
    const content = pageContent(page, shownAt);
    answers.push(...content.answers);
    mediaIds.push(...content.mediaIds);
    flags.push(...content.flags);
    names.push(...content.names);
  }
  return { answers, mediaIds, flags, names };
}

/** The answers as given, where they cannot be restored from the entries that would be sent. */
function setAsideOf(state: InterviewState): StoredAnswer[] {
  const setAside: StoredAnswer[] = [];
  state.given.forEach((given, key) => {
    const live = state.live.get(key);
    const isSentAsGiven =
      live?.given === given && given.value !== null && given.value === live.value;
    if (!isSentAsGiven || given.other) setAside.push(given);
  });
  // `given` is in the order of answering, which a relaunch does not keep.
  const keyOfEntry = (entry: StoredAnswer) => keyOf(entry.questionId, entry.round);
  return setAside.sort((a, b) => (keyOfEntry(a) < keyOfEntry(b) ? -1 : 1));
}

function mediaIdsOf({ questionnaire }: InterviewState, { questionId, value }: StoredAnswer) {
  const placed = Array.isArray(value) ? questionnaire.questions.get(questionId) : undefined;
  return (placed && questionType(placed.question.type).mediaIds?.(value)) ?? NONE;
}

function timesOf({ state, clock }: Session) {
  const byPage = clock.visits();
  const visits: PageVisit[] = [];
  byPage.forEach((visit) => visits.push({ ...visit, ms: Math.round(visit.ms) }));

  const pageTimes: PageTime[] = [];
  for (const page of state.route) {
    const visit = byPage.get(page.key);
    if (!visit || !isPageShown(page)) continue;
    const { pageId, round } = visit;
    const ms = Math.round(visit.ms);
    pageTimes.push(round ? { pageId, ms, round } : { pageId, ms });
  }
  return { visits, pageTimes, durationMs: visits.reduce((total, visit) => total + visit.ms, 0) };
}

export function buildContent(session: Session): InterviewContent {
  const { state, page, ending } = session;
  const { project } = state.questionnaire;
  const outcome = ending?.outcome ?? null;
  const isKept = !(outcome === "screened_out" && ending?.reason === NO_CONSENT);
  const { answers, mediaIds, flags, names } = contentOfPages(session, isKept ? state.route : NONE);
  const setAside = ending ? [] : setAsideOf(state);
  const { visits, pageTimes, durationMs } = timesOf(session);
  const isTooFast = outcome === "complete" && durationMs < (project.minDurationSec ?? 0) * 1000;
  const reached = outcome === "complete" ? Infinity : (ending?.reached ?? page?.part.first ?? 0);
  const cells = isKept ? cellsDecided(state, project.quotas ?? NONE, 0, reached) : [];

  return {
    rotationSeed: state.seed,
    currentPageId: (page?.part.page ?? project.pages[0])?.id ?? "",
    language: state.language.code,
    outcome,
    endReason: ending?.reason ?? null,
    answers,
    variables: isKept ? variablesOf(state, ending ? reached : Infinity, page?.context.round) : {},
    cells: cells.map((cell) => cell.id),
    mediaIds: [...new Set([...mediaIds, ...setAside.flatMap((entry) => mediaIdsOf(state, entry))])],
    durationMs,
    pageTimes: isKept ? pageTimes : [],
    flags: isTooFast ? ["too_fast", ...flags] : flags,
    label: joinNames(names),
    note: session.note,
    working: {
      today: state.today,
      ...(state.interviewer !== undefined && { interviewer: state.interviewer }),
      ...(state.assignment && { assignment: state.assignment }),
      currentRound: (isKept && page?.cursor.round?.path) || null,
      balance: state.balance,
      sortedIn: Object.fromEntries(state.sortedIn),
      visits: isKept ? visits : [],
      setAside,
      ...(!ending && project.quotas && { passedCells: [...session.passedCells] }),
      progress: ending ? {} : Object.fromEntries(state.progress),
      ...(isKept &&
        state.rosters.size > 0 && {
          rosters: Object.fromEntries(state.rosters),
          rosterPages: Object.fromEntries(state.rosterPages),
        }),
    },
  };
}
