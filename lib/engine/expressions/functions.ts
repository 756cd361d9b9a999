import { daysBetween, toDay, yearsBetween } from "../days";
import { LIMITS } from "../limits";
import { sum, toNumber } from "../numbers";
import { isRecord } from "../records";
import type { Arguments, ExpressionFunction } from "./expression.types";
import { NUMBER_FUNCTIONS } from "./number-functions";
import { TEXT_FUNCTIONS } from "./text-functions";
import { finite, isTrue, matches, numbersOf, scalarsOf } from "./values";

const overNumbers = (reduce: (numbers: number[]) => number): ExpressionFunction => ({
  takes: [1, Infinity],
  gathers: true,
  call: (args) =>
    args.overRounds((values) => {
      const numbers = numbersOf(values);
      return numbers.length > 0 ? finite(reduce(numbers)) : null;
    }),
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
  ...NUMBER_FUNCTIONS,
  ...TEXT_FUNCTIONS,
  if: { takes: [2, 3], call: (args) => args.value(isTrue(args.value(0)) ? 1 : 2) },
  rank: { takes: [2, 2], call: (args) => rankOf(args.value(0), args.value(1)) },
  coalesce: {
    takes: [2, Infinity],
    format: 2,
    call: (args) => args.values().find((value) => value !== null),
  },
  nth: {
    takes: [2, 2],
    format: 2,
    call: (args) => scalarsOf(args.value(0))[(toNumber(args.value(1)) ?? 0) - 1],
  },
  lookup: { takes: [3, 3], format: 2, call: (args) => args.scope.lookUp(args.values()) },
  random: {
    takes: [1, Infinity],
    format: 2,
    call: (args) => args.scope.draw(args.values().join(" ")),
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
  score: { takes: [0, Infinity], gathers: true, call: (args) => scoreOf(args)?.points ?? null },
  maxScore: { takes: [0, Infinity], gathers: true, call: (args) => scoreOf(args)?.most ?? null },
  inRound: {
    takes: [2, 1 + LIMITS.loopDepth],
    call: (args) => args.value(0, args.scope.inRound(args.values(1))),
  },
  allRounds: { takes: [1, 2], format: 2, call: (args) => args.inAllRounds(listOf) },
} satisfies Record<string, ExpressionFunction>;

const byLowerCase = new Map<string, ExpressionFunction>(
  Object.entries(FUNCTIONS).map(([name, definition]) => [name.toLowerCase(), definition]),
);

export const findFunction = (name: string) => byLowerCase.get(name.toLowerCase());
