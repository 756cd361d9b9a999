import { rotates, type Orderable } from "../ordering/arrange";
import { seedFor } from "../ordering/random";
import { storeOrder, type StoredOrder } from "../ordering/stored-order";
import type { Candidate } from "../questionnaire/candidates";
import type { Rotation } from "../schema/fields.schema";
import type { Question } from "../schema/question.schema";
import type { InterviewState } from "./state.types";

type Items = readonly Orderable[];

/** The export knows the rows of all assignments, so it must be told which of them were shown. */
const hasAssignedRows = ({ questionnaire }: InterviewState, all: readonly Candidate[]) =>
  questionnaire.project.listRows && all.some(({ fromFile }) => fromFile === "assigned");

const isAsWritten = (shown: Items, all: Items) =>
  shown === all ||
  (shown.length === all.length && shown.every(({ code }, at) => code === all[at]?.code));

/** Undefined if the list was neither rotated nor filtered. `name` is that of its rotation's seed. */
function orderToStore(
  state: InterviewState,
  shown: Items,
  all: readonly Candidate[],
  rotation: Rotation | undefined,
  name: string,
): StoredOrder | undefined {
  const isImplied = !rotates(rotation) && isAsWritten(shown, all) && !hasAssignedRows(state, all);
  if (all.length === 0 || isImplied) return undefined;
  return storeOrder(shown, all, rotation === "random" ? seedFor(state.seed, name) : undefined);
}

export function storedOptionOrder(
  state: InterviewState,
  shown: Items,
  all: readonly Candidate[],
  { id, rotate, orderLike }: Question,
): StoredOrder | undefined {
  const model = orderLike && state.questionnaire.questions.get(orderLike);
  return model
    ? storedOptionOrder(state, shown, all, model.question)
    : orderToStore(state, shown, all, rotate, id);
}

export const storedColumnOrder = (
  state: InterviewState,
  shown: Items,
  all: readonly Candidate[],
  question: Question,
) => orderToStore(state, shown, all, question.rotateColumns, `columns:${question.id}`);
