import type { InterviewRun } from "../interview/run.types";
import type { QuestionView } from "../interview/view.types";
import { createRandom, type Random } from "../ordering/random";
import { questionType } from "../question-types";
import { isRecord } from "../records";
import type { Project } from "../schema/project.schema";
import { playThrough, type PlayedInterview, type Playing, type Respondent } from "./play-through";

/** How often a respondent gives a page new answers before it counts as a dead end. */
const ATTEMPTS = 300;
const RECENT_NUMBERS = 6;
const ONE_IN = 15;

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
function randomRespondent(random: Random): Respondent {
  const answered = new Set<string>();
  return (question, run) => {
    const { key, error, params } = question;
    const isRetry = answered.has(key);
    answered.add(key);
    if (isRetry && !error && random.int(1, 3) > 1) return;

    if (isRetry && question.type === "numeric" && random.int(1, 3) > 1) {
      const least = ("min" in params && params.min) || 0;
      const given = run
        .content()
        .answers.flatMap(({ value }) => (typeof value === "number" ? value : []));
      run.answer(key, random.pick([least, random.pick([least, ...given.slice(-RECENT_NUMBERS)])]));
    } else answerAtRandom(question, run, random);
  };
}

/** One respondent who gives valid answers at random. */
export function simulateInterview(project: Project, playing: Playing): PlayedInterview {
  return playThrough(project, playing, randomRespondent(createRandom(playing.seed)), ATTEMPTS);
}
