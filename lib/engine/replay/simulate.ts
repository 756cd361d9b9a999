import type { InterviewRun } from "../interview/run.types";
import type { QuestionView, RosterView } from "../interview/view.types";
import { createRandom, type Random } from "../ordering/random";
import { questionType } from "../question-types";
import { openQuestionnaire, type Questionnaire } from "../questionnaire/questionnaire";
import { isRecord } from "../records";
import type { Project } from "../schema/project.schema";
import { guessAnswer } from "./guesses";
import { playThrough, type PlayedInterview, type Playing, type Respondent } from "./play-through";

/** How often a respondent gives a page new answers before it counts as a dead end. */
const ATTEMPTS = 300;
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
  const answered = new Set<string>();
  function answer(question: QuestionView, run: InterviewRun): void {
    const { key, error } = question;
    const isRetry = answered.has(key);
    answered.add(key);
    if (isRetry && !error && random.int(1, 3) > 1) return;

    const guesses = isRetry && random.int(1, 4) > 1;
    const guess = guesses ? guessAnswer(questionnaire, question, run.content(), random) : undefined;
    if (guess === undefined) answerAtRandom(question, run, random);
    else run.answer(key, guess);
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
  return playThrough(project, { interviewer: "simulated", ...playing }, respondent, ATTEMPTS);
}
