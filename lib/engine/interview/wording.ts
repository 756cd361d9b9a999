import { evaluate, pathOf } from "../expressions/evaluate";
import type { Expression, Scalar } from "../expressions/expression.types";
import { findFunction, FUNCTIONS } from "../expressions/functions";
import { isTrue, scalarsOf } from "../expressions/values";
import { LIMITS } from "../limits";
import { roundTo, toNumber } from "../numbers";
import { drawGroup } from "../ordering/draws";
import { dependenciesOf } from "../questionnaire/dependencies";
import { NONE, own } from "../records";
import type { Text } from "../schema/fields.schema";
import { cleanText } from "../text/clean-text";
import { formatDay, formatList, formatNumber } from "../text/formats";
import { firstLanguage, translate } from "../text/languages";
import { asTemplate, fillPipes, hasMarkup, hasPipes, toRichText } from "../text/template";
import { chosenItems, liveQuestions } from "./live-questions";
import { lookUp } from "./look-up";
import { readAnswer } from "./read-answer";
import { contextsBehind } from "./round-references";
import { roundsMeant } from "./rounds-meant";
import { inRound, read, scopeOf } from "./scope";
import type { Context, InterviewState, LiveQuestion, Round } from "./state.types";
import type { RichText } from "./view.types";

const CALCULATED_DECIMALS = 2;

/** What "{{NAME}}, {{AGE}}" leaves at either end while one of the two is unanswered. */
const LOOSE_SEPARATORS = /^[\s,،;:·]+|[\s,،;:·]+$|\s\(\)/g;

function inLanguage({ language, questionnaire }: InterviewState, text: Text): string {
  return typeof text === "string"
    ? text
    : translate(text, language.code, firstLanguage(questionnaire.project));
}

function formatValue({ language }: InterviewState, value: Scalar, decimals?: number): string {
  if (typeof value === "boolean") return language.phrases(value ? "yes" : "no");
  return typeof value === "number"
    ? formatNumber(value, language.code, decimals)
    : formatDay(value, language.code);
}

/** The most decimals that the host has set for any number that the expression reads. */
function decimalsRead({ questionnaire }: InterviewState, expression: Expression): number {
  const limits = [...dependenciesOf(questionnaire, expression).questions].flatMap(
    ({ question: { params } }) => [params, ...(params.columns ?? NONE)],
  );
  return Math.max(0, ...limits.map(({ decimals }) => toNumber(decimals) ?? 0));
}

/** A whole result may be a count, so only a fraction is written like the prices it comes from. */
function formatCalculated({ state, row }: Context, value: unknown, from: Expression): string[] {
  const source: Expression = row
    ? { kind: "reference", name: row.grid.asked.id, path: NONE }
    : from;
  return scalarsOf(value).map((one) => {
    if (typeof one !== "number") return formatValue(state, one);
    const rounded = roundTo(one, CALCULATED_DECIMALS);
    return formatValue(state, rounded, Number.isInteger(rounded) ? 0 : decimalsRead(state, source));
  });
}

function answerInWords(
  live: LiveQuestion,
  path: readonly string[],
  state: InterviewState,
): string[] {
  const chosen = path.length === 0 ? chosenItems(live) : NONE;
  if (chosen.length > 0) return chosen.map((item) => own(live.other, item.code) ?? item.label);

  const { columns, question } = live.asked;
  const field = columns.find(({ type, code }) => type && code === path.at(-1));
  const labelled = columns[0]?.type ? field?.options : columns;
  const decimals = toNumber((path.length === 0 ? question.params : field)?.decimals) ?? 0;
  return scalarsOf(readAnswer(live, path, state, state.language.code)).map(
    (value) =>
      labelled?.find(({ code }) => code === value)?.label ?? formatValue(state, value, decimals),
  );
}

function referenceInWords(context: Context, name: string, path: readonly string[]): string[] {
  const { state, round, row, option } = context;
  const key = path[0];
  const behind = key === undefined ? NONE : contextsBehind(context, name, key);
  if (key && behind.length > 0)
    return behind.flatMap((within) => referenceInWords(within, key, path.slice(1)));
  if (state.questionnaire.questions.has(name)) {
    return liveQuestions(context, name).flatMap((live) => answerInWords(live, path, state));
  }
  const split = state.questionnaire.splits.get(name);
  const group = split && drawGroup(split, state);
  if (group) return [inLanguage(state, group.label ?? group.code)];
  const loop = state.questionnaire.loops.get(name);
  if (loop && !key) return roundsMeant(context, loop).map((each) => roundName(context, each));
  if (name === "item" && round && !key) return [roundName(context, round)];
  if (row && option && name === "row")
    return answerInWords(row.grid, [option.code, ...path], state);
  if (row && option && name === "option" && !key) return [inLanguage(state, option.label)];
  const value = read(context, name, path, state.language.code);
  return formatCalculated(context, value, { kind: "reference", name, path: NONE });
}

/** A code is written as its label, also when `if` or `inRound` returns it. */
function inWords(context: Context, expression: Expression | undefined): string[] {
  if (!expression) return [];
  const scope = scopeOf(context);
  if (expression.kind === "reference") {
    return referenceInWords(context, expression.name, pathOf(expression, scope));
  }

  const valueOf = (part: Expression | undefined) => (part ? evaluate(part, scope) : null);
  if (expression.kind === "call") {
    const [first, second, third] = expression.args;
    const called = findFunction(expression.name);
    if (called === FUNCTIONS.if) return inWords(context, isTrue(valueOf(first)) ? second : third);
    if (called === FUNCTIONS.lookup) {
      const found = lookUp(
        context.state,
        expression.args.map(valueOf),
        context.state.language.code,
      );
      return formatCalculated(context, found, expression);
    }
    if (called === FUNCTIONS.inRound)
      return inWords(inRound(context, expression.args.slice(1).map(valueOf)), first);
  }
  return formatCalculated(context, valueOf(expression), expression);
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
  if (!hasPipes(template) && !hasMarkup(template)) return [{ text: template }];
  return toRichText(template, (source) => piped(context, source));
}

/** A round's `label`, or until the answers in it are given, the label of its item. */
export function roundName({ state, page, naming = NONE }: Context, round: Round): string {
  const label = round.loop.block.loop?.label;
  if (!label || naming.includes(round.loop)) return round.item.label;
  const context = { state, page, round, naming: [...naming, round.loop] };
  let hasAnswer = false;
  const name = fillPipes(asTemplate(inLanguage(state, label)), (source) => {
    const words = piped(context, source);
    hasAnswer ||= words !== "";
    return words;
  });
  return (
    (hasAnswer && cleanText(name, LIMITS.labelLength).replace(LOOSE_SEPARATORS, "")) ||
    round.item.label
  );
}

export function picturesFrom(context: Context, imageFrom: string | undefined): readonly string[] {
  if (!imageFrom) return NONE;
  const items = context.state.questionnaire.questions.has(imageFrom)
    ? liveQuestions(context, imageFrom).flatMap(chosenItems)
    : [context.round?.item];
  return items.flatMap((item) => item?.imageRef || []);
}
