import type { InterviewRun } from "../interview/run.types";
import type { QuestionView } from "../interview/view.types";
import { createRandom, type Random } from "../ordering/random";
import { questionType } from "../question-types";
import { isRecord } from "../records";
import type { Project } from "../schema/project.schema";
import { playThrough, type PlayedInterview, type Playing } from "./play-through";

/** How often a respondent gives a page new answers before it counts as a dead end. */
const ATTEMPTS = 50;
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

/** One respondent who gives valid answers at random. */
export function simulateInterview(project: Project, playing: Playing): PlayedInterview {
  const random = createRandom(playing.seed);
  return playThrough(
    project,
    playing,
    (question, run) => answerAtRandom(question, run, random),
    ATTEMPTS,
  );
}
