import type { Project } from "@/lib/engine";
import { shownCodes, type StoredOrder } from "@/lib/engine/ordering/stored-order";
import { openQuestionnaire } from "@/lib/engine/questionnaire/questionnaire";
import type { AnswerEntry } from "@/lib/protocol/interview-document";

/** An answer whose orders list their codes, also where the device packed them. */
export interface ListedAnswer extends AnswerEntry {
  readonly order?: readonly string[];
  readonly columnOrder?: readonly string[];
}

const isPacked = (order: StoredOrder | undefined) => order !== undefined && "steps" in order;

export const isListed = (answer: AnswerEntry): answer is ListedAnswer =>
  !isPacked(answer.order) && !isPacked(answer.columnOrder);

/** Throws if a packed order does not fit the project with which the interview was held. */
export function withListedOrders(answer: AnswerEntry, project: Project | undefined): ListedAnswer {
  if (isListed(answer)) return answer;
  const questionnaire = project && openQuestionnaire(project);
  const question = questionnaire?.questions.get(answer.questionId)?.question;
  if (!questionnaire || !question)
    throw new RangeError(`${answer.questionId} is not in the archived questionnaire`);

  const { options, columns } = questionnaire.candidates;
  const { order, columnOrder, ...rest } = answer;
  return {
    ...rest,
    ...(order && { order: shownCodes(order, options(question)) }),
    ...(columnOrder && { columnOrder: shownCodes(columnOrder, columns(question)) }),
  };
}
