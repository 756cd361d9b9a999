import { daysBetween, toDay, yearsBetween } from "../days";
import { LIMITS } from "../limits";
import { add, roundTo, sum, tidy, toNumber } from "../numbers";
import { isRecord } from "../records";
import { containsText } from "../text/folding";
import type { Scope } from "./expression.types";
import { matchesPattern } from "./patterns";
import { finite, holdsForAny, isScalar, isTrue, matches, numbersOf, scalarsOf } from "./values";

/** A call's arguments, worked out only as far as the function asks for them. */
export interface Arguments {
  readonly scope: Scope;
  value(index: number, scope?: Scope): unknown;
  values(from?: number): unknown[];
  /** Reduces the values that the arguments have in each round below this one. */
  overRounds(reduce: (values: unknown[]) => unknown): unknown;
  /** Reduces the values that the arguments have in all rounds of the loop around them. */
  inAllRounds(reduce: (values: unknown[]) => unknown): unknown;
  /** The names themselves, as `Q5.row` gives `{ name: "Q5", path: ["row"] }`. */
  references(): { readonly name: string; readonly path: readonly string[] }[];
}

export interface ExpressionFunction {
  /** The fewest and the most arguments. */
  readonly takes: readonly [number, number];
  /** The first questionnaire format that has it. Left out for format 1. */
  readonly format?: number;
  /** Sums up many values. After a loop, each argument is worked out once for every round. */
  readonly gathers?: true;
  call(args: Arguments): unknown;
}

const overNumbers = (reduce: (numbers: number[]) => number): ExpressionFunction => ({
  takes: [1, Infinity],
  gathers: true,
  call: (args) =>
    args.overRounds((values) => {
      const numbers = numbersOf(values);
      return numbers.length > 0 ? finite(reduce(numbers)) : null;
    }),
});

const onNumber = (
  takes: ExpressionFunction["takes"],
  call: (number: number, args: Arguments) => number,
): ExpressionFunction => ({
  takes,
  call(args) {
    const number = toNumber(args.value(0));
    return number === null ? null : finite(call(number, args));
  },
});

function countOf(value: unknown): number {
  return typeof value === "object" && value
    ? Object.values(value).filter(isTrue).length
    : Number(isTrue(value));
}

/** The place in a ranking, or by size among numbers, where ties share the better place. */
export function rankOf(answer: unknown, code: unknown): number | null {
  if (Array.isArray(answer)) return answer.findIndex((item) => matches(item, code)) + 1 || null;
  const rows = isRecord(answer) ? Object.entries(answer) : [];
  const amount = toNumber(rows.find(([item]) => matches(item, code))?.[1]);
  return amount === null ? null : numbersOf(answer).filter((other) => other > amount).length + 1;
}

function contains(whole: unknown, part: unknown): boolean {
  if (!isScalar(whole) || !isScalar(part)) return matches(whole, part);
  return containsText(String(whole), String(part));
}

/** The remainder has the sign of the divisor, as in a spreadsheet. */
const mod = (number: number, divisor: number) =>
  add(number, -divisor * Math.floor(tidy(number / divisor)));

/** Variables that join one another could otherwise double a text a hundred times. */
const LONGEST_JOINED_TEXT = 100_000;

function concat(values: readonly unknown[]): string | null {
  const parts = scalarsOf(values).map((part) => (typeof part === "number" ? tidy(part) : part));
  return parts.join("").slice(0, LONGEST_JOINED_TEXT) || null;
}

function betweenDays(measure: (from: string, to: string) => number, from: unknown, to: unknown) {
  const first = toDay(from);
  const last = toDay(to);
  return first && last ? measure(first, last) : null;
}

function listOf(values: unknown[]): unknown[] | null {
  const answered = values.flat().filter((value) => value !== null);
  return answered.length > 0 ? answered : null;
}

const scoreOf = (args: Arguments) => args.scope.score(args.references().map(({ name }) => name));

export const FUNCTIONS = {
  answered: {
    takes: [1, 1],
    call: (args) => args.value(0) !== null,
  },
  shown: {
    takes: [1, 1],
    call: (args) => args.references().some(({ name, path }) => args.scope.isShown(name, path)),
  },
  count: {
    takes: [1, Infinity],
    gathers: true,
    call: (args) => args.overRounds((values) => sum(values.map(countOf))),
  },
  sum: overNumbers(sum),
  mean: overNumbers((numbers) => sum(numbers) / numbers.length),
  min: overNumbers((numbers) => numbers.reduce((a, b) => Math.min(a, b))),
  max: overNumbers((numbers) => numbers.reduce((a, b) => Math.max(a, b))),
  round: onNumber([1, 2], (number, args) => roundTo(number, toNumber(args.value(1)) ?? 0)),
  abs: onNumber([1, 1], (number) => Math.abs(number)),
  floor: { ...onNumber([1, 1], (number) => Math.floor(tidy(number))), format: 2 },
  ceil: { ...onNumber([1, 1], (number) => Math.ceil(tidy(number)) + 0), format: 2 },
  mod: {
    ...onNumber([2, 2], (number, args) => mod(number, toNumber(args.value(1)) ?? NaN)),
    format: 2,
  },
  if: { takes: [2, 3], call: (args) => args.value(isTrue(args.value(0)) ? 1 : 2) },
  rank: { takes: [2, 2], call: (args) => rankOf(args.value(0), args.value(1)) },
  length: {
    takes: [1, 1],
    call(args) {
      const text = args.value(0);
      return isScalar(text) ? [...String(text)].length : null;
    },
  },
  contains: { takes: [2, 2], call: (args) => contains(args.value(0), args.value(1)) },
  concat: { takes: [1, Infinity], format: 2, call: (args) => concat(args.values()) },
  matches: {
    takes: [2, 2],
    format: 2,
    call: (args) =>
      scalarsOf(args.value(0)).some((text) => matchesPattern(String(text), String(args.value(1)))),
  },
  today: { takes: [0, 0], call: (args) => args.scope.today },
  daysBetween: {
    takes: [2, 2],
    call: (args) => betweenDays(daysBetween, args.value(0), args.value(1)),
  },
  age: {
    takes: [1, 1],
    call: (args) => betweenDays(yearsBetween, args.value(0), args.scope.today),
  },
  band: onNumber([2, Infinity], (number, args) => {
    const bounds = numbersOf(args.values(1));
    return bounds.filter((bound) => holdsForAny(">=", number, bound)).length + 1;
  }),
  score: { takes: [0, Infinity], gathers: true, call: (args) => scoreOf(args)?.points ?? null },
  maxScore: { takes: [0, Infinity], gathers: true, call: (args) => scoreOf(args)?.most ?? null },
  inRound: {
    takes: [2, 1 + LIMITS.loopDepth],
    call: (args) => args.value(0, args.scope.inRound(args.values(1))),
  },
  allRounds: { takes: [1, 1], format: 2, call: (args) => args.inAllRounds(listOf) },
} satisfies Record<string, ExpressionFunction>;

const byLowerCase = new Map<string, ExpressionFunction>(
  Object.entries(FUNCTIONS).map(([name, definition]) => [name.toLowerCase(), definition]),
);

export const findFunction = (name: string) => byLowerCase.get(name.toLowerCase());
