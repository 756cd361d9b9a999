import { tidy } from "../numbers";
import { questionType, type AnyQuestionType } from "../question-types";
import type { ParamResolver } from "../question-types/question-type.types";
import type { Candidate } from "../questionnaire/candidates";
import type { Item } from "../questionnaire/item";
import { NONE } from "../records";
import type { Question } from "../schema/question.schema";
import { orderColumns, orderOptions } from "./item-order";
import { offeredItems } from "./items";
import { calculate, holds } from "./scope";
import type { AskedQuestion, Context } from "./state.types";
import { picturesFrom } from "./wording";

const isRealChoice = (item: Pick<Item, "exclusive" | "other">) => !item.exclusive && !item.other;

/** "Other" and "None of these" are not worth asking when filters have taken all the rest. */
function hasNothingLeft(offered: readonly Item[], candidates: readonly Candidate[]): boolean {
  if (offered.length === candidates.length) return false;
  return candidates.some(isRealChoice) ? !offered.some(isRealChoice) : offered.length === 0;
}

function presetValue(context: Context, { preset, presetFrom }: Question, type: AnyQuestionType) {
  const value = presetFrom ? calculate(context, presetFrom) : preset;
  if (value === null) return undefined;
  const tidied = typeof value === "number" ? tidy(value) : value;
  return type.value.safeParse(type.kind === "codes" ? [tidied].flat() : tidied).data;
}

function standingAnswer(
  context: Context,
  question: Question,
  type: AnyQuestionType,
  options: readonly Item[],
): AskedQuestion["standing"] {
  const only = question.autoAnswer && options.length === 1 ? options[0] : undefined;
  if (only && !only.other) {
    return { value: type.kind === "codes" ? [only.code] : only.code, source: "auto" };
  }
  if (question.preset === undefined && !question.presetFrom) return undefined;
  const value = presetValue(context, question, type);
  return value === undefined ? undefined : { value, source: "preset" };
}

/** The question as the answers so far shape it, or null if they hide it. */
export function ask(
  context: Context,
  question: Question,
  resolver: ParamResolver,
): AskedQuestion | null {
  if (!holds(context, question.showIf)) return null;
  const { id, requiredIf, imageFrom, mediaRefs } = question;
  const { candidates } = context.state.questionnaire;
  const type = questionType(question.type);
  const params = type.resolve(question.params, resolver);
  if (type.allowsNoAnswer?.(params)) return null;

  let options: readonly Item[] = NONE;
  if (question.optionsFrom || question.options.length > 0) {
    const all = candidates.options(question);
    options = offeredItems(context, all, question.optionsFrom, `options:${id}`);
    if (hasNothingLeft(options, all)) return null;
    options = orderOptions(context, options, question);
  }

  let columns: readonly Item[] = NONE;
  if (question.columnsFrom || question.params.columns) {
    const all = candidates.columns(question);
    columns = offeredItems(context, all, question.columnsFrom, `columns:${id}`);
    if (hasNothingLeft(columns, all)) return null;
    columns = orderColumns(context, columns, question);
  }

  return {
    id,
    question,
    type,
    required: requiredIf ? holds(context, requiredIf) : question.required,
    options,
    columns,
    mediaRefs: imageFrom ? [...picturesFrom(context, imageFrom), ...mediaRefs] : mediaRefs,
    params,
    standing: standingAnswer(context, question, type, options),
  };
}
