import { evaluate, pathOf } from "../expressions/evaluate";
import type { Expression, Reference, Scalar } from "../expressions/expression.types";
import { findFunction, FUNCTIONS } from "../expressions/functions";
import { isTrue, scalarsOf } from "../expressions/values";
import { roundTo } from "../numbers";
import { drawGroup } from "../ordering/draws";
import { NONE, own } from "../records";
import type { Text } from "../schema/fields.schema";
import { formatDay, formatList, formatNumber } from "../text/formats";
import { firstLanguage, translate } from "../text/languages";
import { fillPipes, hasPipes, toRichText } from "../text/template";
import { chosenItems, liveQuestions } from "./live-questions";
import { readAnswer } from "./read-answer";
import { read, scopeOf } from "./scope";
import type { Context, InterviewState, LiveQuestion } from "./state.types";
import type { RichText } from "./view.types";

const CALCULATED_DECIMALS = 2;

function inLanguage({ language, questionnaire }: InterviewState, text: Text): string {
  return typeof text === "string"
    ? text
    : translate(text, language.code, firstLanguage(questionnaire.project));
}

function spell({ language }: InterviewState, value: Scalar): string {
  if (typeof value === "boolean") return language.phrases(value ? "yes" : "no");
  return typeof value === "number"
    ? formatNumber(value, language.code)
    : formatDay(value, language.code);
}

function spellCalculated(state: InterviewState, value: unknown): string[] {
  return scalarsOf(value).map((one) =>
    spell(state, typeof one === "number" ? roundTo(one, CALCULATED_DECIMALS) : one),
  );
}

function answerInWords(
  live: LiveQuestion,
  path: readonly string[],
  state: InterviewState,
): string[] {
  const chosen = path.length === 0 ? chosenItems(live) : NONE;
  if (chosen.length > 0) return chosen.map((item) => own(live.other, item.code) ?? item.label);

  const { columns } = live.asked;
  const labelled = columns[0]?.type
    ? columns.find(({ code }) => code === path.at(-1))?.options
    : columns;
  return scalarsOf(readAnswer(live, path, state, state.language.code)).map(
    (value) => labelled?.find(({ code }) => code === value)?.label ?? spell(state, value),
  );
}

function referenceInWords(context: Context, reference: Reference): string[] {
  const { state, round } = context;
  const { name } = reference;
  const path = pathOf(reference, scopeOf(context));
  if (state.questionnaire.questions.has(name)) {
    return liveQuestions(context, name).flatMap((live) => answerInWords(live, path, state));
  }
  const split = state.questionnaire.splits.get(name);
  const group = split && drawGroup(split, state);
  if (group) return [inLanguage(state, group.label ?? group.code)];
  if (name === "item" && round && path.length === 0) return [round.item.label];
  return spellCalculated(state, read(context, name, path, state.language.code));
}

/** A code reads as its label, also when it comes out of `if` or `inRound`. */
function inWords(context: Context, expression: Expression | undefined): string[] {
  if (!expression) return [];
  if (expression.kind === "reference") return referenceInWords(context, expression);

  const valueOf = (part: Expression | undefined) =>
    part ? evaluate(part, scopeOf(context)) : null;
  if (expression.kind === "call") {
    const [first, second, third] = expression.args;
    const called = findFunction(expression.name);
    if (called === FUNCTIONS.if) return inWords(context, isTrue(valueOf(first)) ? second : third);
    if (called === FUNCTIONS.inRound)
      return inWords({ ...context, roundCode: String(valueOf(second)) }, first);
  }
  return spellCalculated(context.state, valueOf(expression));
}

function piped(context: Context, source: string): string {
  const { questionnaire, language } = context.state;
  return formatList(inWords(context, questionnaire.parse(source)), language.phrases);
}

/** For labels and messages, which take no markup. */
export function plainWording(context: Context, text: Text): string {
  const template = inLanguage(context.state, text);
  return hasPipes(template) ? fillPipes(template, (source) => piped(context, source)) : template;
}

export function richWording(context: Context, text: Text): RichText {
  const template = inLanguage(context.state, text);
  if (!hasPipes(template) && !template.includes("*")) return [{ text: template }];
  return toRichText(template, (source) => piped(context, source));
}

export function picturesFrom(context: Context, imageFrom: string | undefined): readonly string[] {
  if (!imageFrom) return NONE;
  const items = context.state.questionnaire.questions.has(imageFrom)
    ? liveQuestions(context, imageFrom).flatMap(chosenItems)
    : [context.round?.item];
  return items.flatMap((item) => item?.imageRef || []);
}
