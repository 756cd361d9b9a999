import { rotates } from "../ordering/arrange";
import type { ParamResolver } from "../question-types/question-type.types";
import type { Question } from "../schema/question.schema";
import type { Selection } from "../schema/selection.schema";
import { ask } from "./ask";
import { isWholeList } from "./items";
import type { AskedQuestion, Context } from "./state.types";

const isFiltered = (context: Context, selection: Selection | undefined) =>
  selection !== undefined && !isWholeList(context, selection);

/** These depend on answers, or on the round, without using an expression. */
const varies = (context: Context, { question, type }: AskedQuestion) =>
  type.design ||
  question.orderLike ||
  question.imageFrom ||
  isFiltered(context, question.optionsFrom) ||
  isFiltered(context, question.columnsFrom);

/**
 * As `ask`, but a question that no answer can change is worked out once. Later rounds and later
 * interviews get the same one, as long as the language and the seed of any rotation are the same.
 */
export function askOrReuse(
  context: Context,
  question: Question,
  resolver: ParamResolver,
): AskedQuestion | null {
  const { fixedQuestions, language, seed, evaluations } = context.state;
  const fixed = fixedQuestions.get(question);
  if (fixed?.language === language.code && (fixed.seed ?? seed) === seed) return fixed.asked;

  const asked = ask(context, question, resolver);
  if (!asked || context.state.evaluations !== evaluations || varies(context, asked)) return asked;
  const rotations = [question.rotate, question.rotateGroups, question.rotateColumns];
  // Each round records the language in which it was sorted.
  if (rotations.includes("alphabetical")) return asked;
  const usedSeed = rotations.some(rotates) ? seed : undefined;
  fixedQuestions.set(question, { asked, language: language.code, seed: usedSeed });
  return asked;
}
