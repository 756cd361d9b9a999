import { LIMITS } from "@/lib/engine";
import { isReadableName } from "@/lib/engine/expressions/syntax";

import { Unconvertible } from "./unconvertible";

/** One of our own expressions, as text. Whatever is known beforehand is worked out at once. */
export interface Formula {
  readonly text: string;
  /** How tightly it binds, which decides whether it needs brackets. */
  readonly level: number;
  /** The value, if it is one that is written out. */
  readonly constant?: string | number;
  /** A shorter way to say `not` of it. */
  readonly opposite?: () => Formula;
}

const LEVEL = { or: 1, and: 2, not: 3, comparison: 4, "+": 5, "-": 5, "*": 6, "/": 6, atom: 7 };

function formula(text: string, level = LEVEL.atom, opposite?: () => Formula): Formula {
  if (text.length > LIMITS.expressionLength)
    throw new Unconvertible("it comes to over 2,000 characters; move a part into a calculate row");
  return { text, level, opposite };
}

export const TRUE: Formula = formula("true", LEVEL.atom, () => FALSE);
export const FALSE: Formula = formula("false", LEVEL.atom, () => TRUE);
/** No answer. Our expressions have no word for it. */
export const BLANK = formula("if(false, 0)");

const within = (level: number, { text, level: own }: Formula) => (own < level ? `(${text})` : text);

export const word = (name: string) => formula(name);

export const literal = (value: string | number): Formula => ({
  ...formula(typeof value === "number" ? String(value) : `'${value.replace(/['\\]/g, "\\$&")}'`),
  constant: value,
});

export const member = (name: string, key: string) =>
  formula(isReadableName(key) ? `${name}.${key}` : `${name}[${literal(key).text}]`);

export const call = (name: string, ...args: readonly Formula[]) =>
  formula(`${name}(${args.map(({ text }) => text).join(", ")})`);

/** For a function that has no result when a value is missing. */
export const calculated = (name: string, ...args: readonly Formula[]) =>
  args.includes(BLANK) ? BLANK : call(name, ...args);

export const answered = (value: Formula) => (value === BLANK ? FALSE : call("answered", value));

export const orElse = (value: Formula, other: Formula) =>
  value === BLANK ? other : other === BLANK ? value : call("coalesce", value, other);

export const not = (condition: Formula): Formula =>
  condition.opposite?.() ??
  formula(`not ${within(LEVEL.atom, condition)}`, LEVEL.not, () => condition);

function joined(operator: "and" | "or", conditions: readonly Formula[]): Formula {
  const neutral = operator === "and" ? TRUE : FALSE;
  if (conditions.includes(not(neutral))) return not(neutral);
  const parts = conditions.filter((condition) => condition !== neutral);
  if (parts.length < 2) return parts[0] ?? neutral;
  const texts = parts.map((part) => within(LEVEL[operator], part));
  return formula(texts.join(` ${operator} `), LEVEL[operator]);
}

export const and = (...conditions: readonly Formula[]) => joined("and", conditions);
export const or = (...conditions: readonly Formula[]) => joined("or", conditions);

export function when(condition: Formula, then: Formula, otherwise = BLANK): Formula {
  if (condition === TRUE || then === otherwise) return then;
  if (condition === FALSE) return otherwise;
  return call("if", condition, then, ...(otherwise === BLANK ? [] : [otherwise]));
}

const OPPOSITES: Record<string, string> = { "=": "!=", "!=": "=", in: "not in", "not in": "in" };

function comparison(operator: string, left: Formula, right: Formula): Formula {
  const opposite = OPPOSITES[operator];
  const text = `${within(LEVEL["+"], left)} ${operator} ${within(LEVEL["+"], right)}`;
  return formula(
    text,
    LEVEL.comparison,
    opposite ? () => comparison(opposite, left, right) : undefined,
  );
}

/** It never holds for a missing value. */
export const compare = (operator: "=" | "<" | "<=" | ">" | ">=", left: Formula, right: Formula) =>
  left === BLANK || right === BLANK ? FALSE : comparison(operator, left, right);

export function isOneOf(value: Formula, [first, ...others]: readonly string[]): Formula {
  if (first === undefined || value === BLANK) return FALSE;
  if (others.length === 0) return compare("=", value, literal(first));
  const items = [first, ...others].map((code) => literal(code).text);
  return comparison("in", value, formula(`[${items.join(", ")}]`));
}

export function arithmetic(operator: "+" | "-" | "*" | "/", left: Formula, right: Formula) {
  if (left === BLANK || right === BLANK) return BLANK;
  const level = LEVEL[operator];
  return formula(`${within(level, left)} ${operator} ${within(level + 1, right)}`, level);
}
