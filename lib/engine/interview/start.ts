import { keyOf } from "../round-path";
import { NONE } from "../records";
import type { Project } from "../schema/project.schema";
import { EMPTY_MEMORY, type InterviewContent, type PageVisit } from "./content.types";
import { arrive, showPage } from "./navigation";
import { createPageClock } from "./page-clock";
import { goOn, retrace } from "./routing";
import { createRun } from "./run";
import type { InterviewRun, StartOptions, RunInputs } from "./run.types";
import type { Session } from "./session.types";
import { carryOver, createState, restoreState } from "./state";
import type { InterviewState } from "./state.types";

function createSession(
  state: InterviewState,
  { clock, memory = EMPTY_MEMORY, fullCells = NONE }: RunInputs,
  visits: readonly PageVisit[],
): Session {
  const quotas = state.questionnaire.project.quotas ?? NONE;
  return {
    state,
    clock: createPageClock(clock, visits),
    fullCells: quotas.filter(
      ({ id, whenFull }) => whenFull !== "continue" && fullCells.includes(id),
    ),
    passedCells: new Set(),
    usedLabels: memory.labels,
    page: undefined,
    pageError: null,
    editing: null,
    advance: false,
    isTimeUp: false,
    hasAuditConsent: false,
    note: null,
    ending: null,
    result: null,
    view: null,
    viewIsStale: true,
    endingView: null,
  };
}

/** The project must have come from `checkProject`. */
export function startInterview(project: Project, options: StartOptions): InterviewRun {
  const { rotationSeed: seed, today, interviewer, language, memory = EMPTY_MEMORY } = options;
  const state = createState(project, {
    seed,
    today,
    interviewer,
    assignment: options.assignment,
    language,
    balance: memory.balance,
  });
  const session = createSession(state, options, NONE);
  carryOver(state, memory.carried, session.clock.timestamp());
  arrive(session, goOn(state));
  return createRun(session);
}

/** Goes on where `content` was stored, with the project that the interview began with. */
export function resumeInterview(
  project: Project,
  content: InterviewContent,
  runInputs: RunInputs,
): InterviewRun {
  const { working, outcome } = content;
  const state = restoreState(project, content);
  const session = createSession(state, runInputs, working.visits);
  session.note = content.note;
  for (const id of working.passedCells ?? content.cells) session.passedCells.add(id);
  session.page = retrace(
    state,
    session.clock.wasShown,
    keyOf(content.currentPageId, working.currentRound),
  );

  if (outcome) {
    session.ending = { outcome, reason: content.endReason };
    session.result = content;
  } else if (session.page) showPage(session, session.page);
  else arrive(session, goOn(state));
  return createRun(session);
}
