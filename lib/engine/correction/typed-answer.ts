import type { StoredAnswer } from "../interview/content.types";
import type { LiveQuestion } from "../interview/state.types";
import type { OptionView } from "../question-types/question-type.types";
import { isRecord, own } from "../records";
import { fold } from "../text/folding";

/** What a correction replaces in an answer. */
export type AnswerEdit = Pick<StoredAnswer, "value" | "other" | "missing">;

const SKIPPED = "[skipped]";
const MISSING = { "[dont_know]": "dont_know", "[refused]": "refused" } as const;
const YES_OR_NO = { yes: true, true: true, 1: true, no: false, false: false, 0: false };

/** An answer in the form in which it would be typed. */
export function answerAsTyped({ value, other = {}, missing }: AnswerEdit): string {
  if (missing) return `[${missing}]`;
  if (value === null) return SKIPPED;
  const parts = [value].flat();
  if (parts.some((part) => typeof part === "object")) return JSON.stringify(value);
  const withText = (code: string) => (own(other, code) ? `${code}=${own(other, code)}` : code);
  return parts.map(String).map(withText).join(", ");
}

/** One row or cell of a grid, in the form in which it would be typed. */
export function partAsTyped(answer: AnswerEdit, path: readonly string[]): string {
  const partOf = (whole: unknown, key: string) => (isRecord(whole) ? own(whole, key) : undefined);
  return answerAsTyped({
    value: path.reduce(partOf, answer.value) ?? null,
    missing: answer.missing,
  });
}

/** A code may also be typed in another case, or as its label. */
function codeOf(typed: string, items: readonly OptionView[]): string {
  if (items.some(({ code }) => code === typed)) return typed;
  const named = items.filter(({ code, label }) => [code, label].map(fold).includes(fold(typed)));
  const [code = typed, another] = new Set(named.map((item) => item.code));
  return another === undefined ? code : typed;
}

function jsonReadings(text: string): unknown[] {
  const numbersAsCodes = (_key: string, value: unknown) =>
    typeof value === "number" ? String(value) : value;
  try {
    return /^[[{]/.test(text) ? [JSON.parse(text, numbersAsCodes), JSON.parse(text)] : [];
  } catch {
    return [];
  }
}

function valueReadings(text: string, items: readonly OptionView[]): unknown[] {
  const codes = text.split(/[,;|]/).map((part) => codeOf(part.trim(), items));
  const number = /^[+-]?\d*[.,]?\d+$/.test(text) ? [Number(text.replace(",", "."))] : [];
  const yesOrNo = own(YES_OR_NO, text.toLowerCase()) ?? [];
  const whole = codeOf(text, items);
  return [...jsonReadings(text), whole, codes, [whole], ...number, ...[yesOrNo].flat()];
}

/** `path` names a row of a grid, or a row and a column. An undefined part is removed. */
function withPart(whole: unknown, [key, ...inner]: readonly string[], part: unknown): unknown {
  if (key === undefined) return part;
  const { [key]: before, ...others } = isRecord(whole) ? whole : {};
  const after = withPart(before, inner, part);
  return after === undefined ? others : { ...others, [key]: after };
}

/** All that a typed text can mean for this question, likeliest first. */
export function answerReadings(
  { asked, value, other }: LiveQuestion,
  path: readonly string[],
  typed: string,
): AnswerEdit[] {
  const text = typed.trim();
  const isEmpty = text === "" || text.toLowerCase() === SKIPPED;
  if (path.length > 0) {
    const column = asked.columns.find(({ code }) => code === path[1]);
    const parts = isEmpty
      ? [undefined]
      : valueReadings(text, column ? (column.options ?? []) : asked.columns);
    return parts.map((part) => ({ value: withPart(value, path, part), other }));
  }

  const missing = own(MISSING, text.toLowerCase());
  if (missing || isEmpty) return [{ value: null, missing }];
  if (asked.type.kind === "text") return [{ value: text }];
  const readingsOf = (written: string) => valueReadings(written, asked.options);
  const plain = readingsOf(text).map((reading) => ({ value: reading, other }));

  const [, codes, last = "", otherText = ""] =
    /^((?:[^=]*[,;|])?([^=,;|]+))=(.*)$/s.exec(text) ?? [];
  const item = asked.options.find(({ code }) => code === codeOf(last.trim(), asked.options));
  if (!codes || !item?.other) return plain;
  const texts = { ...other, [item.code]: otherText.trim() };
  return readingsOf(codes.trim()).map((reading) => ({ value: reading, other: texts }));
}
