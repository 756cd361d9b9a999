import type { PhraseKey } from "../phrases";
import type { AnswerProblem } from "../question-types/question-type.types";
import { isBlank } from "../question-types/toolkit";
import { NONE, own, sameJson } from "../records";
import { formatDay, formatNumber } from "../text/formats";
import { chosenItems } from "./live-questions";
import { brokenRows } from "./row-checks";
import { holds } from "./scope";
import type { Context, InterviewState, LiveQuestion, Message, OpenPage, Slot } from "./state.types";
import { isSlotShown } from "./pages";
import { plainWording } from "./wording";

function toMessage(
  { language }: InterviewState,
  { phrase, slots = {}, where, codes, decimals }: AnswerProblem,
): Message {
  const spelled = Object.entries(slots).map(([name, value = ""]) => {
    if (typeof value === "string") return [name, formatDay(value, language.code)];
    const isPlain = Number.isInteger(value) && !decimals;
    return [name, isPlain ? value : formatNumber(value, language.code, decimals)];
  });
  const text = language.phrases(phrase, Object.fromEntries(spelled));
  return { text: where ? `${where}: ${text}` : text, codes: codes ?? NONE };
}

export const messageOf = (state: InterviewState, phrase: PhraseKey) => toMessage(state, { phrase });

function untypedOther(live: LiveQuestion): AnswerProblem | null {
  if (!live.asked.type.asksOther || !live.asked.options.some((item) => item.other)) return null;
  const item = chosenItems(live).find(({ other, code }) => other && !own(live.other, code));
  return item ? { phrase: "otherNeeded", slots: { label: item.label }, codes: [item.code] } : null;
}

function answerProblem(live: LiveQuestion): AnswerProblem | null {
  const { asked, draft, value } = live;
  const refused = isBlank(draft) ? null : asked.type.check(draft, asked);
  if (refused || value !== null) return refused ?? untypedOther(live);
  return asked.type.unanswered?.(asked) ?? (asked.required ? { phrase: "required" } : null);
}

const LIMIT_PHRASE =
  /^(number(Between|TooSmall|TooLarge)|dayToo|textToo|too(Few|Many)Choices|timeToo)/;

/** What the host has written for this problem in place of the app's message. */
function hostMessage({ asked: { question }, draft }: LiveQuestion, { phrase }: AnswerProblem) {
  if (isBlank(draft) || phrase === "required") return question.requiredMessage;
  return LIMIT_PHRASE.test(phrase) ? question.limitMessage : undefined;
}

function brokenRules(
  context: Context,
  { asked, value }: LiveQuestion,
  warn: boolean,
): readonly string[] {
  if (!asked.question.checks || value === null) return NONE;
  return asked.question.checks
    .filter((check) => Boolean(check.warn) === warn && !holds(context, check.rule))
    .map((check) => plainWording(context, check.message));
}

/** Why Next would refuse this question. */
export function errorOf(context: Context, slot: Slot): Message | null {
  const { live } = slot;
  if (!live || !isSlotShown(slot) || live.given?.missing) return null;
  const rows = live.asked.question.rowChecks ? brokenRows(context, live, false) : NONE;
  if (rows[0]) return { text: rows[0].text, codes: rows.map(({ code }) => code) };
  const problem = answerProblem(live);
  const ownMessage = problem && hostMessage(live, problem);
  if (ownMessage) return { text: plainWording(context, ownMessage), codes: problem.codes ?? NONE };
  if (problem) return toMessage(context.state, problem);
  const text = brokenRules(context, live, false)[0];
  return text === undefined ? null : { text, codes: NONE };
}

const MOST_ROW_WARNINGS = 5;

function rowWarnings(context: Context, live: LiveQuestion): string[] {
  const texts = brokenRows(context, live, true).map(({ text }) => text);
  const count = texts.length - MOST_ROW_WARNINGS;
  if (count <= 1) return texts;
  const more = context.state.language.phrases("moreRowsQueried", { count });
  return [...texts.slice(0, MOST_ROW_WARNINGS), more];
}

export function warningsOf({ context, shownOrder }: OpenPage): string[] {
  const warnings: string[] = [];
  for (const slot of shownOrder) {
    if (!slot.live || !isSlotShown(slot)) continue;
    if (slot.question.checks) warnings.push(...brokenRules(context, slot.live, true));
    if (slot.question.rowChecks) warnings.push(...rowWarnings(context, slot.live));
  }
  return warnings;
}

function setError(slot: Slot, error: Message | null): void {
  slot.stale ||= !sameJson(slot.refusal ?? slot.error, error);
  slot.refusal = null;
  slot.error = error;
}

/** Puts the errors on the page's questions, and returns the first that has one. */
export function showErrors({ context, shownOrder }: OpenPage): Slot | undefined {
  let first: Slot | undefined;
  for (const slot of shownOrder) {
    const error = (slot.live && slot.refusal) ?? errorOf(context, slot);
    setError(slot, error);
    if (error) first ??= slot;
  }
  return first;
}

/** Updates or clears the errors that are showing. New errors appear only on Next. */
export function updateErrors({ context, slots }: OpenPage): void {
  for (const slot of slots) if (slot.error && !slot.refusal) setError(slot, errorOf(context, slot));
}
