import { daysBetween, toDay } from "@/lib/engine/days";

import type { FormNode } from "../form-tree";
import {
  and,
  answered,
  arithmetic,
  BLANK,
  calculated,
  compare,
  FALSE,
  literal,
  not,
  orElse,
  TRUE,
  when,
  type Formula,
} from "./formula";
import { Unconvertible } from "./unconvertible";

/**
 * `flag` is a condition that a calculate row has stored, so it can be blank. `moment` is a day with
 * its time, of which we know only the day. `opaque` is a photo or the like.
 */
export type Kind =
  "boolean" | "flag" | "number" | "text" | "codes" | "day" | "time" | "moment" | "opaque";

/** How a value ranges over the rounds of a repeat. */
export interface Rounds {
  readonly repeats: readonly FormNode[];
  /** The number of rounds in which the condition holds. */
  count(condition?: Formula): Formula;
  /** What to put into `sum` and its like. */
  each(value: Formula): Formula;
  first(value: Formula): Formula;
}

/** An XPath value. ODK's empty text and its NaN are both our "unanswered". */
export interface Value {
  readonly kind: Kind;
  readonly formula: Formula;
  readonly constant?: string | number;
  readonly isWhole?: boolean;
  readonly isNeverBlank?: boolean;
  /** Every text that it can be, if that is known. */
  readonly codes?: ReadonlySet<string>;
  /** The name of the row that it is, as opposed to a result of a calculation. */
  readonly row?: string;
  /** An empty cell of the choices sheet is no node at all, so no comparison with it holds. */
  readonly isAbsentWhenBlank?: boolean;
  /** `if` and `coalesce` give a text, so a blank number from them equals `''`. */
  readonly isChosen?: boolean;
  /** A text that may spell a day, which then calculates as one. */
  readonly mayBeDay?: boolean;
  /** It divides by what may be 0. ODK has Infinity then, and we have a blank. */
  readonly mayBeInfinite?: boolean;
  /** A part of an answer, such as a grid's column, which may hold several values. */
  readonly isPart?: boolean;
  readonly rounds?: Rounds;
}

const EPOCH = "1970-01-01";
const NUMBER = /^\s*-?(\d+\.?\d*|\.\d+)\s*$/;

export const condition = (formula: Formula): Value => ({
  kind: "boolean",
  formula,
  isNeverBlank: true,
});
export const number = (formula: Formula, isWhole = false): Value =>
  typeof formula.constant === "number"
    ? constant(formula.constant)
    : { kind: "number", formula, isWhole };
export const tally = (formula: Formula): Value => ({
  ...number(formula, true),
  isNeverBlank: true,
});
export const text = (formula: Formula): Value =>
  formula.constant === undefined ? { kind: "text", formula } : constant(String(formula.constant));

export function constant(value: string | number): Value {
  if (typeof value === "number") {
    if (!Number.isFinite(value)) return number(BLANK);
    return {
      kind: "number",
      formula: literal(value),
      isWhole: Number.isInteger(value),
      constant: value,
      isNeverBlank: true,
    };
  }
  if (value === "") return { ...text(BLANK), constant: value, codes: new Set() };
  const kind = toDay(value) ? "day" : "text";
  return {
    kind,
    formula: literal(value),
    constant: value,
    codes: new Set([value]),
    isNeverBlank: true,
  };
}

/** As XPath reads a text, with NaN for what is no number. */
export const numberIn = (written: string) => (NUMBER.test(written) ? Number(written) : NaN);

/** Where one value is needed, XPath takes that of the first round. */
export const single = ({ rounds, ...value }: Value): Value =>
  rounds ? { ...value, formula: rounds.first(value.formula), isNeverBlank: false } : value;

export const isGiven = (value: Value) => (value.isNeverBlank ? TRUE : answered(value.formula));

function unknown({ kind, row = "a value" }: Value): never {
  throw new Unconvertible(
    kind === "moment"
      ? "it needs a date with its time of day, and only the date is known"
      : `it calculates with ${row}, which can only be tested for being empty`,
  );
}

export function asCondition(value: Value): Formula {
  if (value.rounds) return compare(">", value.rounds.count(), literal(0));
  if (value.row && !value.isAbsentWhenBlank) return TRUE;
  if (value.kind === "boolean") return value.formula;
  if (value.constant !== undefined) return value.constant ? TRUE : FALSE;
  const isZero = value.kind === "number" ? compare("=", value.formula, literal(0)) : FALSE;
  return and(isGiven(value), not(isZero));
}

export function asText(given: Value): Formula {
  const value = single(given);
  const { kind, formula } = value;
  if (kind === "moment" || kind === "opaque") return unknown(value);
  if (kind === "codes") return calculated("join", literal(" "), formula);
  if (kind !== "boolean" && kind !== "flag") return formula;
  return when(formula, literal("true"), when(isGiven(value), literal("false")));
}

/** A day counts as the days since 1970. Our own arithmetic reads the number in a text. */
export function asNumber(given: Value): Value {
  const value = single(given);
  const { kind, formula, constant: written } = value;
  if (kind === "number") return { ...value, row: undefined };
  if (typeof written === "string")
    return constant(kind === "day" ? daysBetween(EPOCH, written) : numberIn(written));
  const days = () => calculated("daysBetween", literal(EPOCH), formula);
  if (kind === "day") return number(days(), true);
  if (kind === "text" && value.mayBeDay)
    return number(orElse(days(), arithmetic("*", formula, literal(1))));
  if (kind === "boolean" || kind === "flag")
    return number(when(formula, literal(1), when(isGiven(value), literal(0))), true);
  return number(asText(value));
}

export function asDay(given: Value): Value {
  const value = single(given);
  const { kind, formula } = value;
  if (kind === "day" || kind === "moment")
    return { kind: "day", formula, constant: value.constant };
  if (kind !== "number")
    return {
      kind: "day",
      formula: calculated("substring", asText(value), literal(1), literal(10)),
    };
  const days = value.isWhole ? formula : calculated("floor", formula);
  return { kind: "day", formula: arithmetic("+", literal(EPOCH), days) };
}

/** A value that is one or the other of two, as `choose` decides. */
export function either(
  one: Value,
  other: Value,
  choose: (a: Formula, b: Formula) => Formula,
): Value {
  const [a, b] = [single(one), single(other)];
  const known = [a, b].find(({ formula }) => formula === choose(a.formula, b.formula));
  if (known) return { ...known, row: undefined, isChosen: true };
  const given = [a, b].filter(({ formula }) => formula !== BLANK);
  const isNeverBlank = a.isNeverBlank && b.isNeverBlank;
  const codes = a.codes && b.codes && new Set([...a.codes, ...b.codes]);
  const kind = given[0]?.kind ?? "text";
  const mayBeDay = given.some((value) => value.kind === "day" || value.mayBeDay);
  if (given.some((value) => value.kind !== kind))
    return { ...text(choose(asText(a), asText(b))), isNeverBlank, mayBeDay };
  return {
    kind: kind === "boolean" && !isNeverBlank ? "flag" : kind,
    formula: choose(a.formula, b.formula),
    isWhole: given.every((value) => value.isWhole),
    isNeverBlank,
    isChosen: true,
    mayBeDay,
    codes,
  };
}
