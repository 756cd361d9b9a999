import { questionType } from "../question-types";
import { keyOf } from "../round-path";
import { NONE } from "../records";
import { toEntry } from "./answers";
import type { InterviewContent, PageTime, PageVisit, StoredAnswer } from "./content.types";
import { flagsOf } from "./flags";
import { interviewLabel } from "./interview-label";
import { isPageShown } from "./pages";
import { cellsDecided } from "./quota-cells";
import type { Session } from "./session.types";
import type { InterviewState } from "./state.types";
import { variablesOf } from "./variables";

export const NO_CONSENT = "no_consent";

function answersOf({ state, clock }: Session): StoredAnswer[] {
  const answers: StoredAnswer[] = [];
  let shownAt: string | undefined;
  for (const page of state.route) {
    shownAt = clock.shownAt(page) ?? shownAt ?? clock.timestamp();
    for (const { live } of page.shownOrder)
      if (live && !live.asked.type.takesNoAnswer) answers.push(toEntry(live, shownAt));
  }
  return answers;
}

/** What was given and cannot be told from the entries that would be sent. */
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

function mediaIdsOf({ questionnaire }: InterviewState, answers: readonly StoredAnswer[]): string[] {
  const ids = new Set<string>();
  for (const { questionId, value } of answers) {
    const placed = Array.isArray(value) ? questionnaire.questions.get(questionId) : undefined;
    const found = placed && questionType(placed.question.type).mediaIds?.(value);
    if (found) for (const id of found) ids.add(id);
  }
  return [...ids];
}

function timesOf({ state, clock }: Session) {
  const byPage = clock.visits();
  const visits: PageVisit[] = [];
  byPage.forEach((visit) => visits.push({ ...visit, ms: Math.round(visit.ms) }));

  const pageTimes: PageTime[] = [];
  for (const page of state.route) {
    const visit = byPage.get(page.key);
    if (!visit || !isPageShown(page)) continue;
    const time = { pageId: visit.pageId, ms: Math.round(visit.ms) };
    pageTimes.push(visit.round ? { ...time, round: visit.round } : time);
  }
  return { visits, pageTimes, durationMs: visits.reduce((total, visit) => total + visit.ms, 0) };
}

export function buildContent(session: Session): InterviewContent {
  const { state, page, ending } = session;
  const { project } = state.questionnaire;
  const outcome = ending?.outcome ?? null;
  const isKept = !(outcome === "screened_out" && ending?.reason === NO_CONSENT);
  const answers = isKept ? answersOf(session) : [];
  const setAside = ending ? [] : setAsideOf(state);
  const { visits, pageTimes, durationMs } = timesOf(session);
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
    mediaIds: mediaIdsOf(state, setAside.length > 0 ? [...answers, ...setAside] : answers),
    durationMs,
    pageTimes: isKept ? pageTimes : [],
    flags: isKept ? flagsOf(state, outcome, durationMs) : [],
    label: isKept ? interviewLabel(state) : null,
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
