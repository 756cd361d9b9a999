import { randomAssignment } from "../assignments/random-assignment";
import type { InterviewRun } from "../interview/run.types";
import type { QuestionView, RosterView } from "../interview/view.types";
import { createRandom, type Random } from "../ordering/random";
import { questionType } from "../question-types";
import { openQuestionnaire, type Questionnaire } from "../questionnaire/questionnaire";
import { isRecord } from "../records";
import type { Project } from "../schema/project.schema";
import { guessAnswers } from "./guesses";
import { playThrough, type PlayedInterview, type Playing, type Respondent } from "./play-through";
import { redoRefusedRows } from "./redo-rows";

/** How often a respondent gives a page new answers before it counts as a dead end. */
const ATTEMPTS = 500;
/** Random answers come first and last. In between, the respondent guesses from the rules. */
const RANDOM_ATTEMPTS = 20;
const LAST_RANDOM_ATTEMPTS = 200;
const MOST_GUESSES = 90;
const ONE_IN = 15;
const MOST_EXTRA_ROUNDS = 4;

export function answerAtRandom(question: QuestionView, run: InterviewRun, random: Random): void {
  const { key, missingChoices, options } = question;
  const type = questionType(question.type);
  const isRare = () => random.int(1, ONE_IN) === 1;

  if (missingChoices.length > 0 && isRare()) run.setMissing(key, random.pick(missingChoices));
  else if (!question.required && !type.measured && isRare()) run.answer(key, null);
  else {
    const value = type.random(question, random);
    const isTimed = isRecord(value) && value.recognized === true;
    run.answer(key, value, isTimed ? { timingMs: random.int(300, 9000) } : undefined);
    for (const option of options)
      if (option.other) run.setOther(key, option.code, "Something else");
  }
}

/** Tries again as a person would, so that a rule such as `Q6 + Q7 = Q5` is no false dead end. */
function randomRespondent(questionnaire: Questionnaire, random: Random): Respondent {
  const attempts = new Map<string, number>();
  /** The answers still to be tried for a refused question. Meanwhile the page's others stay. */
  let search: { readonly key: string; readonly guesses: unknown[] } | undefined;

  function guess(question: QuestionView, run: InterviewRun): void {
    const { key } = question;
    search ??= {
      key,
      guesses: guessAnswers(questionnaire, question, run.content(), random).slice(0, MOST_GUESSES),
    };
    if (search.guesses.length > 0) run.answer(key, search.guesses.shift());
    else answerAtRandom(question, run, random);
    if (search.guesses.length === 0) search = undefined;
  }

  function answer(question: QuestionView, run: InterviewRun): void {
    const { key, error, params } = question;
    const attempt = attempts.get(key) ?? 0;
    attempts.set(key, attempt + 1);
    if (attempt === 0) return answerAtRandom(question, run, random);
    const redone = error && redoRefusedRows(question, random);
    if (redone) return void run.answer(key, redone);
    const isRefused = (other: QuestionView) => other.key === search?.key && other.error;
    if (search && !run.page().questions.some(isRefused)) search = undefined;
    if (search && search.key !== key) return;

    const isGuessing = attempt > RANDOM_ATTEMPTS && attempt < ATTEMPTS - LAST_RANDOM_ATTEMPTS;
    const isNumber = questionType(question.type).kind === "number";
    if (error && (isGuessing || search)) guess(question, run);
    else if (isGuessing && isNumber) run.answer(key, ("min" in params && params.min) || 0);
    else if (error || random.int(1, 3) === 1) answerAtRandom(question, run, random);
  }

  const sizes = new Map<string, number>();
  function rounds(key: string, { min, max }: RosterView): number {
    const size = sizes.get(key) ?? random.int(min, Math.min(max, min + MOST_EXTRA_ROUNDS));
    sizes.set(key, size);
    return size;
  }
  return { answer, rounds };
}

/** One respondent who gives valid answers at random. */
export function simulateInterview(project: Project, playing: Playing): PlayedInterview {
  const respondent = randomRespondent(openQuestionnaire(project), createRandom(playing.seed));
  const assignment = project.assignments && randomAssignment(project, playing.seed, playing.today);
  const simulated = { interviewer: "simulated", assignment, ...playing };
  return playThrough(project, simulated, respondent, ATTEMPTS);
}
