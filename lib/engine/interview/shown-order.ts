import { rotates, type Orderable } from "../ordering/arrange";
import { seedFor } from "../ordering/random";
import { storeOrder, type StoredOrder } from "../ordering/stored-order";
import type { Rotation } from "../schema/fields.schema";
import type { Question } from "../schema/question.schema";
import type { InterviewState } from "./state.types";

type Items = readonly Orderable[];

const isAsWritten = (shown: Items, all: Items) =>
  shown === all ||
  (shown.length === all.length && shown.every(({ code }, at) => code === all[at]?.code));

/** Undefined if the list was neither rotated nor filtered. `name` is that of its rotation's seed. */
function orderToStore(
  { seed }: InterviewState,
  shown: Items,
  all: Items,
  rotation: Rotation | undefined,
  name: string,
): StoredOrder | undefined {
  if (all.length === 0 || (!rotates(rotation) && isAsWritten(shown, all))) return undefined;
  return storeOrder(shown, all, rotation === "random" ? seedFor(seed, name) : undefined);
}

export function storedOptionOrder(
  state: InterviewState,
  shown: Items,
  all: Items,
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
  all: Items,
  question: Question,
) => orderToStore(state, shown, all, question.rotateColumns, `columns:${question.id}`);
