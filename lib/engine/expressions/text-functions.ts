import { trimFloatError, toNumber } from "../numbers";
import { containsText } from "../text/folding";
import type { ExpressionFunction, Scalar } from "./expression.types";
import { matchesPattern } from "./patterns";
import { isScalar, matches, scalarsOf } from "./values";

/** Variables that join one another could otherwise double a text a hundred times. */
const LONGEST_JOINED_TEXT = 100_000;

const textOf = (value: Scalar) => String(typeof value === "number" ? trimFloatError(value) : value);

function join(separator: unknown, values: readonly unknown[]): string | null {
  const between = isScalar(separator) ? textOf(separator) : "";
  return scalarsOf(values).map(textOf).join(between).slice(0, LONGEST_JOINED_TEXT) || null;
}

function contains(whole: unknown, part: unknown): boolean {
  if (!isScalar(whole) || !isScalar(part)) return matches(whole, part);
  return containsText(String(whole), String(part));
}

/** Characters are counted from 1, and 0 means that the part is not there. */
function indexOf(whole: unknown, part: unknown): number | null {
  if (!isScalar(whole) || !isScalar(part)) return null;
  const at = textOf(whole).indexOf(textOf(part));
  return at < 0 ? 0 : [...textOf(whole).slice(0, at)].length + 1;
}

function substring([whole, ...range]: readonly unknown[]): string | null {
  const [first = null, length = Infinity] = range.map(toNumber);
  if (!isScalar(whole) || first === null || length === null) return null;
  const [start, end] = [first - 1, first - 1 + length].map((at) => Math.max(0, at));
  return [...textOf(whole)].slice(start, end).join("") || null;
}

export const TEXT_FUNCTIONS = {
  length: {
    takes: [1, 1],
    call(args) {
      const text = args.value(0);
      return isScalar(text) ? [...String(text)].length : null;
    },
  },
  contains: { takes: [2, 2], call: (args) => contains(args.value(0), args.value(1)) },
  concat: { takes: [1, Infinity], format: 2, call: (args) => join("", args.values()) },
  join: { takes: [2, Infinity], format: 2, call: (args) => join(args.value(0), args.values(1)) },
  indexOf: { takes: [2, 2], format: 2, call: (args) => indexOf(args.value(0), args.value(1)) },
  substring: { takes: [2, 3], format: 2, call: (args) => substring(args.values()) },
  matches: {
    takes: [2, 2],
    format: 2,
    call: (args) =>
      scalarsOf(args.value(0)).some((text) => matchesPattern(String(text), String(args.value(1)))),
  },
} satisfies Record<string, ExpressionFunction>;
