import type { DeviceMemory, InterviewContent, Outcome } from "../interview/content.types";
import type { InterviewRun, NextResult } from "../interview/run.types";
import { startInterview } from "../interview/start";
import type { PageView, QuestionView, RosterView } from "../interview/view.types";
import type { AssignmentValues } from "../schema/assignments.schema";
import type { Project } from "../schema/project.schema";

const USUAL_SECONDS_A_PAGE = 20;

export interface Playing {
  readonly seed: number;
  readonly today: string;
  readonly interviewer?: string;
  readonly assignment?: AssignmentValues;
  readonly language?: string;
  readonly fullCells?: readonly string[];
  readonly memory?: DeviceMemory;
  /** Left out, the respondent keeps within each page's least and most time. */
  readonly secondsPerPage?: number;
}

export interface PlayedInterview {
  readonly outcome: Outcome | "blocked";
  /** The keys of the pages shown. A roster's page of cards is listed once, after its rounds. */
  readonly pages: readonly string[];
  /** Each question as it was when its page was left. */
  readonly questions: readonly QuestionView[];
  /** By question key, or by page key when no question is the cause. */
  readonly errors: Readonly<Record<string, string>>;
  readonly warnings: readonly string[];
  /** A blocked interview is broken off where it stands. */
  readonly content: InterviewContent;
  readonly run: InterviewRun;
}

export interface Respondent {
  answer(question: QuestionView, run: InterviewRun): void;
  /** How many rounds the roster with this key gets. */
  rounds(key: string, roster: RosterView): number;
}

/** An answer may show or change the questions after it, so the page is read again after each. */
function answerPage(run: InterviewRun, respondent: Respondent): void {
  const done = new Set<string>();
  const isOpen = (question: QuestionView | undefined) => question && !done.has(question.key);
  for (;;) {
    const { questions } = run.page();
    const following = questions[done.size];
    const question = isOpen(following) ? following : questions.find(isOpen);
    if (!question) return;
    done.add(question.key);
    respondent.answer(question, run);
  }
}

function errorsOn(run: InterviewRun): Record<string, string> {
  const page = run.page();
  if (page.roster && !page.error) {
    return { [page.key]: run.language().phrases("rosterFull", { count: page.roster.max }) };
  }
  const entries = [page, ...page.questions].flatMap(({ key, error }) =>
    error ? [[key, error]] : [],
  );
  return Object.fromEntries(entries);
}

/** Runs a whole interview as the runner would, and confirms every warning. */
export function playThrough(
  project: Project,
  playing: Playing,
  respondent: Respondent,
  attempts = 1,
): PlayedInterview {
  const { seed, secondsPerPage, ...runInputs } = playing;
  const noon = Date.parse(`${playing.today}T12:00:00Z`);
  let elapsed = 0;
  const clock = { now: () => noon + elapsed, monotonic: () => elapsed };
  const run = startInterview(project, { ...runInputs, rotationSeed: seed, clock });
  const shown: PageView[] = [];
  const warnings: string[] = [];

  function leavePage(): NextResult {
    const { untilNext, untilTimeUp } = run.timeLeft();
    const usual = Math.min(
      Math.max(untilNext, USUAL_SECONDS_A_PAGE * 1000),
      untilTimeUp ?? Infinity,
    );
    const spent = secondsPerPage === undefined ? usual : secondsPerPage * 1000;
    elapsed += Math.ceil(Math.min(spent, untilTimeUp ?? Infinity));

    const result = spent > (untilTimeUp ?? Infinity) ? run.timeUp() : run.next();
    if (result.status !== "warned") return result;
    // A script never goes back, so only refusing consent asks this, and a script means it.
    if (result.about !== "ending") warnings.push(...result.warnings);
    return run.next({ confirmed: true });
  }

  for (let failures = 0; !run.ending() && failures < attempts;) {
    const { key, roster } = run.page();
    if (roster && roster.cards.length < respondent.rounds(key, roster)) {
      if (run.addRound()) continue;
      shown.push(run.page());
      break;
    }
    answerPage(run, respondent);
    if (failures > 0) shown.pop();
    shown.push(run.page());
    failures = leavePage().status === "blocked" ? failures + 1 : 0;
  }
  const outcome = run.ending()?.outcome ?? "blocked";
  const errors = outcome === "blocked" ? errorsOn(run) : {};
  run.breakOff("");
  return {
    outcome,
    pages: shown.map((page) => page.key),
    questions: shown.flatMap((page) => page.questions),
    errors,
    warnings,
    content: run.content(),
    run,
  };
}
