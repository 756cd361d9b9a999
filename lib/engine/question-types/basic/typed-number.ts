import { roundTo } from "../../numbers";
import type { Random } from "../../ordering/random";
import { withLatinDigits } from "../../text/digits";
import type { AnswerProblem, DefinitionProblem } from "../question-type.types";
import { crossedLimits } from "../toolkit";

export const DEFAULT_DECIMALS = 2;

/** A number with more digits would not be stored exactly. */
const MOST_DIGITS = 15;
const PLAIN_WHOLE = /^\d{1,15}$/;
const TYPED_NUMBER = /^([+-]?)(\d*)[.,]?(\d*)$/;
const WITH_THOUSANDS = /^[+-]?\d{1,3}([\s.,'’]\d{3})+([.,]\d*)?$/;
const LONGEST_TYPED = 40;

export interface NumberRules {
  readonly min?: number;
  readonly max?: number;
  readonly decimals?: number;
  readonly unit?: string;
}

/** A unit such as "000 €" could be part of the number, so it is not removed. */
function withoutUnit(typed: string, unit = ""): string {
  const [text, sign] = [typed.toLowerCase(), withLatinDigits(unit).trim().toLowerCase()];
  if (!sign || /[\d+-]/.test(sign)) return typed;
  if (text.endsWith(sign)) return text.slice(0, -sign.length).trim();
  return text.startsWith(sign) ? text.slice(sign.length).trim() : typed;
}

function outsideLimits(number: number, rules: NumberRules): AnswerProblem | null {
  const { min, max } = rules;
  if (number >= (min ?? number) && number <= (max ?? number)) return null;
  const decimals = [min ?? 0, max ?? 0].every(Number.isInteger) ? 0 : rules.decimals;
  if (min === undefined) return { phrase: "numberTooLarge", slots: { max }, decimals };
  if (max === undefined) return { phrase: "numberTooSmall", slots: { min }, decimals };
  return { phrase: "numberBetween", slots: { min, max }, decimals };
}

/** The number that was typed, with a comma or a point, or why it is refused. */
export function readNumber(given: number | string, rules: NumberRules): number | AnswerProblem {
  const { decimals = DEFAULT_DECIMALS } = rules;
  const typed = String(given).trim();
  if (PLAIN_WHOLE.test(typed)) return outsideLimits(Number(typed), rules) ?? Number(typed);
  const digits =
    typed.length > LONGEST_TYPED ? "" : withoutUnit(withLatinDigits(typed).trim(), rules.unit);
  const parts = TYPED_NUMBER.exec(digits);
  const whole = parts?.[2] ?? "";
  const fraction = parts?.[3] ?? "";

  if (parts ? fraction.length > decimals : WITH_THOUSANDS.test(digits)) {
    return { phrase: decimals ? "tooManyDecimals" : "wholeNumber", slots: { count: decimals } };
  }
  if (!parts || whole + fraction === "") {
    return { phrase: "notANumber", slots: { typed: typed.slice(0, LONGEST_TYPED) } };
  }
  const number = Number(`${parts[1]}0${whole}.${fraction}0`) || 0;
  const outside = outsideLimits(number, rules);
  if (outside) return outside;
  if (whole.length + fraction.length > MOST_DIGITS) {
    return { phrase: "tooManyDigits", slots: { count: MOST_DIGITS } };
  }
  return number;
}

/** The least and the greatest allowed number, in units of the last decimal. */
function unitRange(min: number, max: number, decimals: number) {
  const units = (limit: number) => roundTo(limit * 10 ** decimals, 3);
  return { least: Math.ceil(units(min)), most: Math.floor(units(max)) };
}

export function allowsNoNumber({ min, max, decimals = DEFAULT_DECIMALS }: NumberRules): boolean {
  if (min === undefined || max === undefined) return false;
  const { least, most } = unitRange(min, max, decimals);
  return least > most;
}

export function numberRuleProblems(rules: NumberRules): DefinitionProblem[] {
  const crossed = crossedLimits(rules, "min", "max");
  if (crossed.length > 0 || !allowsNoNumber(rules)) return crossed;
  const { min, max, decimals = DEFAULT_DECIMALS } = rules;
  const cause = `no number with ${decimals} decimals lies from min ${min} to max ${max}`;
  return [{ property: "params.decimals", cause }];
}

export function randomNumber(rules: NumberRules, random: Random): number {
  const min = rules.min ?? Math.min(0, rules.max ?? 0);
  const max = Math.min(rules.max ?? min + 100, min + 100_000);
  const decimals = max - min > 20 ? 0 : (rules.decimals ?? DEFAULT_DECIMALS);
  const { least, most } = unitRange(min, max, decimals);
  return random.int(least, most) / 10 ** decimals;
}
