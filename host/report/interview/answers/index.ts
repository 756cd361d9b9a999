import type { QuestionTypeName, QuestionView } from "@/lib/engine";

import type { AnswerContext, AnswerDrawings } from "./answer.types";
import { basicAnswers } from "./basic";
import { captureAnswers } from "./capture";
import { gridAnswers } from "./grids";
import { markAnswers } from "./marks";
import { stimulusAnswers } from "./stimuli";

const DRAWINGS: AnswerDrawings = {
  ...basicAnswers,
  ...captureAnswers,
  ...gridAnswers,
  ...markAnswers,
  ...stimulusAnswers,
};

export const drawAnswer = <T extends QuestionTypeName>(
  question: QuestionView<T>,
  context: AnswerContext,
) => question.value !== null && DRAWINGS[question.type](question.value, question, context);
