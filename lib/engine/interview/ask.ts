import { trimFloatError } from "../numbers";
import type { StoredOrder } from "../ordering/stored-order";
import { seedFor } from "../ordering/random";
import { questionType, type AnyQuestionType } from "../question-types";
import type { ParamResolver } from "../question-types/question-type.types";
import type { Candidate } from "../questionnaire/candidates";
import { jumpsOrEnds, type Item } from "../questionnaire/item";
import { NONE } from "../records";
import { keyOf } from "../round-path";
import type { Question } from "../schema/question.schema";
import type { Selection } from "../schema/selection.schema";
import { orderBytes } from "./answers";
import { orderColumns, orderOptions } from "./item-order";
import { offeredItems } from "./items";
import { calculate, holds } from "./scope";
import { storedColumnOrder, storedOptionOrder } from "./shown-order";
import type { AskedQuestion, Context } from "./state.types";
import { picturesFrom } from "./wording";

const isRealChoice = (item: Pick<Item, "exclusive" | "other">) => !item.exclusive && !item.other;

/** "Other" and "None of these" are not worth asking when filters have taken all the rest. */
function hasNothingLeft(offered: readonly Item[], candidates: readonly Candidate[]): boolean {
  if (offered.length === candidates.length) return false;
  return candidates.some(isRealChoice) ? !offered.some(isRealChoice) : offered.length === 0;
}

/** A list may have no rows for this interview's assignment. */
function hasNoRows({ state }: Context, selection: Selection | undefined, offered: readonly Item[]) {
  const isEmpty = selection && state.questionnaire.candidates.selected(selection).length === 0;
  return isEmpty && !offered.some(isRealChoice);
}

/** A calculated number is rounded to what the question takes. Outside its limits it is left out. */
function calculatedPreset(context: Context, asked: AskedQuestion, source: string): unknown {
  const { type, params } = asked;
  let value = calculate(context, source);
  if (typeof value === "number") value = type.fromNumber?.(value, params) ?? trimFloatError(value);
  const preset = parsePreset(value, type);
  const hasLimits = type.kind === "number" || type.kind === "day" || type.kind === "time";
  return hasLimits && preset !== undefined && type.check(preset, asked) ? undefined : preset;
}

function parsePreset(value: unknown, type: AnyQuestionType): unknown {
  if (value === null || value === undefined) return undefined;
  return type.value.safeParse(type.kind === "codes" ? [value].flat() : value).data;
}

function defaultAnswerOf(context: Context, asked: AskedQuestion): AskedQuestion["standing"] {
  const { question, type, options } = asked;
  const only = question.autoAnswer && options.length === 1 ? options[0] : undefined;
  if (only && !only.other) {
    return { value: type.kind === "codes" ? [only.code] : only.code, source: "auto" };
  }
  const value = question.presetFrom
    ? calculatedPreset(context, asked, question.presetFrom)
    : parsePreset(question.preset, type);
  return value === undefined ? undefined : { value, source: "preset" };
}

/** The question as the answers so far shape it, or null if they leave nothing to ask. */
export function ask(
  context: Context,
  question: Question,
  resolver: ParamResolver,
): AskedQuestion | null {
  const { id, requiredIf, imageFrom, mediaRefs } = question;
  const { state } = context;
  const { candidates } = state.questionnaire;
  const type = questionType(question.type);
  const params = type.resolve(question.params, resolver);
  if (type.allowsNoAnswer?.(params)) return null;
  const hasSelection = question.optionsFrom ?? question.columnsFrom;
  const given = hasSelection ? state.given.get(keyOf(id, context.round?.path)) : undefined;
  const earlier = given?.source === "carried" ? undefined : given;

  let options: readonly Item[] = NONE;
  let order: StoredOrder | undefined;
  if (question.optionsFrom || question.options.length > 0) {
    const all = candidates.options(question);
    options = offeredItems(context, all, question.optionsFrom, `options:${id}`, earlier?.order);
    if (hasNothingLeft(options, all) || hasNoRows(context, question.optionsFrom, options))
      return null;
    options = orderOptions(context, options, question);
    order = storedOptionOrder(context, options, all, question);
  }

  let columns: readonly Item[] = NONE;
  let columnOrder: StoredOrder | undefined;
  if (question.columnsFrom || question.params.columns) {
    const all = candidates.columns(question);
    columns = offeredItems(
      context,
      all,
      question.columnsFrom,
      `columns:${id}`,
      earlier?.columnOrder,
    );
    if (hasNothingLeft(columns, all) || hasNoRows(context, question.columnsFrom, columns))
      return null;
    columns = orderColumns(context, columns, question);
    columnOrder = storedColumnOrder(context, columns, all, question);
  }

  const asked = {
    id,
    question,
    type,
    required: requiredIf ? holds(context, requiredIf) : question.required,
    options,
    columns,
    order,
    columnOrder,
    orderBytes: orderBytes(order) + orderBytes(columnOrder),
    jumpsOrEnds: options.some(jumpsOrEnds),
    mediaRefs: imageFrom ? [...picturesFrom(context, imageFrom), ...mediaRefs] : mediaRefs,
    params,
    standing: undefined,
  };
  if (type.design) {
    asked.params = type.design(asked, seedFor(state.seed, keyOf(id, context.round?.path)));
    if (asked.params === null) return null;
  }
  const standing = defaultAnswerOf(context, asked);
  return standing ? { ...asked, standing } : asked;
}
