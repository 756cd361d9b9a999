import { rotates, type Orderable } from "../ordering/arrange";
import { seedFor } from "../ordering/random";
import { storeOrder, type StoredOrder } from "../ordering/stored-order";
import type { Candidate } from "../questionnaire/candidates";
import { keyOf } from "../round-path";
import type { Rotation } from "../schema/fields.schema";
import type { Question } from "../schema/question.schema";
import type { Context, InterviewState } from "./state.types";

type Items = readonly Orderable[];

/** The export knows the rows of all assignments, so it must be told which of them were shown. */
const hasAssignedRows = ({ questionnaire }: InterviewState, all: readonly Candidate[]) =>
  questionnaire.project.listRows && all.some(({ fromFile }) => fromFile === "assigned");

const isAsWritten = (shown: Items, all: Items) =>
  shown === all ||
  (shown.length === all.length && shown.every(({ code }, at) => code === all[at]?.code));

/** Undefined if the list was neither rotated nor filtered. `name` is that of its rotation's seed. */
function orderToStore(
  { state, round }: Context,
  shown: Items,
  all: readonly Candidate[],
  rotation: Rotation | undefined,
  name: string,
): StoredOrder | undefined {
  const isImplied = !rotates(rotation) && isAsWritten(shown, all) && !hasAssignedRows(state, all);
  if (all.length === 0 || isImplied) return undefined;
  if (rotation === "random") return storeOrder(shown, all, { seed: seedFor(state.seed, name) });
  if (rotation !== "alphabetical") return storeOrder(shown, all);
  const language = state.sortedIn.get(keyOf(name, round?.path)) ?? state.language.code;
  return storeOrder(shown, all, { language });
}

export function storedOptionOrder(
  context: Context,
  shown: Items,
  all: readonly Candidate[],
  { id, rotate, orderLike }: Question,
): StoredOrder | undefined {
  const model = orderLike && context.state.questionnaire.questions.get(orderLike);
  return model
    ? storedOptionOrder(context, shown, all, model.question)
    : orderToStore(context, shown, all, rotate, id);
}

export const storedColumnOrder = (
  context: Context,
  shown: Items,
  all: readonly Candidate[],
  question: Question,
) => orderToStore(context, shown, all, question.rotateColumns, `columns:${question.id}`);
