import {
  and,
  arithmetic,
  BLANK,
  calculated,
  call,
  compare,
  FALSE,
  isOneOf,
  literal,
  not,
  or,
  TRUE,
  type Formula,
} from "./formula";
import type { XPathOperator } from "./parse-xpath";
import { Unconvertible } from "./unconvertible";
import {
  asCondition,
  asNumber,
  asText,
  constant,
  isGiven,
  number,
  numberIn,
  single,
  type Value,
} from "./values";

export type Warn = (cause: string) => void;
export type Comparison = Extract<XPathOperator, "=" | "!=" | "<" | "<=" | ">" | ">=">;
type Ordering = Exclude<Comparison, "=" | "!=">;
type Arithmetic = Exclude<XPathOperator, Comparison | "and" | "or">;

export const MIRRORED = {
  "=": "=",
  "!=": "!=",
  "<": ">",
  "<=": ">=",
  ">": "<",
  ">=": "<=",
} as const;

export const isComparison = (operator: string): operator is Comparison => operator in MIRRORED;

/** ODK Collect stores a condition as 1 or 0, and ODK Web Forms as true or false. */
const FLAG_TEXTS = new Map([
  ["true", TRUE],
  ["1", TRUE],
  ["false", FALSE],
  ["0", FALSE],
]);

/** Our times have no seconds and no zone. */
const timeOf = ({ formula, constant: written }: Value) =>
  typeof written === "string" && written ? literal(written.slice(0, 5)) : formula;

/** Whether the value is, or among several includes, a text or a number that is written out. */
export function includes(value: Value, written: string | number, warn: Warn): Formula {
  const { kind, formula, codes, row } = value;
  const wanted = constant(written);
  let result: Formula;
  if (codes) {
    const matching =
      typeof written === "number"
        ? [...codes].filter((code) => numberIn(code) === written)
        : [written];
    result = isOneOf(
      formula,
      matching.filter((code) => codes.has(code)),
    );
  } else if (kind === "flag")
    result = compare("=", formula, FLAG_TEXTS.get(String(written)) ?? BLANK);
  else if (kind === "time") result = compare("=", formula, timeOf(wanted));
  else if (kind === "codes" || kind === wanted.kind) result = compare("=", formula, wanted.formula);
  else if (kind === "text" && wanted.kind === "day") result = compare("=", formula, wanted.formula);
  else if (kind === "text")
    result = compare("=", arithmetic("+", formula, literal(0)), wanted.formula);
  else result = compare("=", asNumber(value).formula, asNumber(wanted).formula);

  // Forms test for 'NaN' because one older program stored it for a calculation without a result.
  if (result === FALSE && formula !== BLANK && row && written !== "NaN")
    warn(`${row} is never ${wanted.formula.text}, so this comparison is the same for everybody`);
  return result;
}

/** Compares two values as texts. A number or a day becomes one first, or `check` would object. */
export function sameText(left: Value, right: Value): Formula {
  const read = (value: Value) =>
    left.kind !== right.kind && ["number", "day", "time"].includes(value.kind)
      ? calculated("concat", asText(value))
      : asText(value);
  return compare("=", read(left), read(right));
}

function equals(left: Value, right: Value, warn: Warn): Formula {
  if (left.kind === "boolean" || right.kind === "boolean") {
    const [a, b] = [asCondition(left), asCondition(right)];
    return b === TRUE ? a : b === FALSE ? not(a) : compare("=", a, b);
  }
  if (left.constant !== undefined && right.constant === undefined) return equals(right, left, warn);
  // A calculation without a result is NaN, which equals nothing. A row stores it as empty text.
  const results = [left, right].filter(({ kind, row }) => kind === "number" && !row);
  const comparesNumbers = results.length > 0;
  const canBeBothBlank =
    results.every(({ isChosen }) => isChosen) &&
    !left.isAbsentWhenBlank &&
    !right.isAbsentWhenBlank;
  const bothBlank = canBeBothBlank ? and(not(isGiven(left)), not(isGiven(right))) : FALSE;
  if (right.formula === BLANK || left.formula === BLANK) return bothBlank;

  if (
    right.constant === undefined ||
    (left.kind === "codes" && /\s/.test(String(right.constant)))
  ) {
    const same = comparesNumbers
      ? compare("=", asNumber(left).formula, asNumber(right).formula)
      : sameText(left, right);
    return or(same, bothBlank);
  }
  const isAlone =
    left.kind === "codes" ? compare("=", call("count", left.formula), literal(1)) : TRUE;
  return and(includes(left, right.constant, warn), isAlone);
}

function ordered(operator: Ordering, left: Value, right: Value): Formula {
  const kinds = [left.kind, right.kind];
  if (left.kind === "moment" && right.kind === "day")
    return ordered(MIRRORED[operator], right, left);
  // A day begins before every moment of it.
  if (left.kind === "day" && right.kind === "moment")
    return compare(operator.startsWith("<") ? "<=" : ">", left.formula, right.formula);
  if (kinds.includes("time")) return compare(operator, timeOf(left), timeOf(right));
  if (kinds.every((kind) => kind === "day")) return compare(operator, left.formula, right.formula);

  const mayBeDay = ({ kind, constant: written }: Value) =>
    kind === "day" || (kind === "text" && written === undefined);
  if (!mayBeDay(left) || !mayBeDay(right))
    return compare(operator, asNumber(left).formula, asNumber(right).formula);
  // We would order two words by the alphabet, where ODK orders only numbers and days.
  return compare(operator, arithmetic("+", left.formula, literal(0)), right.formula);
}

/** A comparison with the rounds of a repeat holds if it holds for any of them. */
export function compareValues(
  operator: Comparison,
  left: Value,
  right: Value,
  warn: Warn,
): Formula {
  if (left.rounds && right.rounds)
    throw new Unconvertible("it compares all rounds with all rounds");
  if (right.rounds) return compareValues(MIRRORED[operator], right, left, warn);
  if (left.rounds) {
    const inRound = compareValues(operator, { ...left, rounds: undefined }, right, warn);
    return compare(">", left.rounds.count(inRound), literal(0));
  }
  if (
    (operator.startsWith(">") && left.mayBeInfinite) ||
    (operator.startsWith("<") && right.mayBeInfinite)
  )
    warn("changed: after a division by 0 this does not hold, where ODK compares with Infinity");
  if (operator === "=") return equals(left, right, warn);
  if (operator !== "!=") return ordered(operator, left, right);
  const present = [left, right].filter((value) => value.isAbsentWhenBlank).map(isGiven);
  return and(...present, not(equals(left, right, warn)));
}

const WORKED_OUT: Record<Arithmetic, (a: number, b: number) => number> = {
  "+": (a, b) => a + b,
  "-": (a, b) => a - b,
  "*": (a, b) => a * b,
  "/": (a, b) => a / b,
  mod: (a, b) => a % b,
};

export function calculate(operator: Arithmetic, one: Value, other: Value): Value {
  const read = (value: Value, beside: Value) =>
    single(beside.kind === "day" && operator === "-" ? { ...value, mayBeDay: true } : value);
  const [left, right] = [read(one, other), read(other, one)];
  if (left.kind === "day" && right.kind === "day" && operator === "-")
    return number(arithmetic("-", left.formula, right.formula), true);
  if (
    left.kind === "day" &&
    right.kind === "number" &&
    right.isWhole &&
    (operator === "+" || operator === "-")
  )
    return { kind: "day", formula: arithmetic(operator, left.formula, right.formula) };

  const [a, b] = [asNumber(left), asNumber(right)];
  if (typeof a.constant === "number" && typeof b.constant === "number")
    return constant(WORKED_OUT[operator](a.constant, b.constant));
  const isWhole = operator !== "/" && a.isWhole && b.isWhole;
  if (operator !== "mod") return number(arithmetic(operator, a.formula, b.formula), isWhole);
  // XPath's remainder has the sign of the first number, and that of our `mod` has the second's.
  const times = calculated("trunc", arithmetic("/", a.formula, b.formula));
  return number(arithmetic("-", a.formula, arithmetic("*", b.formula, times)), isWhole);
}
