import { addDays, daysBetween, toDay } from "../days";
import { add, nearlyEqual, toNumber } from "../numbers";
import { minutesOf, timeAt, toTime } from "../times";
import type { Scalar } from "./expression.types";

export function isScalar(value: unknown): value is Scalar {
  return typeof value === "string" || typeof value === "number" || typeof value === "boolean";
}

/** Every single value within an answer: the codes of a multiple choice, the cells of a grid. */
export function scalarsOf(value: unknown): readonly Scalar[] {
  if (isScalar(value)) return [value];
  if (Array.isArray(value) && value.every(isScalar)) return value;
  return typeof value === "object" && value ? Object.values(value).flatMap(scalarsOf) : [];
}

export function numbersOf(value: unknown): number[] {
  return scalarsOf(value)
    .map(toNumber)
    .filter((number) => number !== null);
}

/** Whether this is a whole number with more digits than a JavaScript number holds exactly. */
export const isLongNumber = (value: unknown): value is string =>
  typeof value === "string" &&
  value.length > 15 &&
  /^\d+$/.test(value) &&
  !Number.isSafeInteger(Number(value));

/** Below, at or above zero; NaN when the two cannot be compared. */
function compare(a: Scalar, b: Scalar): number {
  if (isLongNumber(a) && isLongNumber(b)) return Number(BigInt(a) - BigInt(b));
  const x = toNumber(a);
  const y = toNumber(b);
  if (x !== null && y !== null) return nearlyEqual(x, y) ? 0 : x - y;
  if (x !== null || y !== null) return NaN;
  return Number(a > b) - Number(a < b);
}

const COMPARISONS = {
  // Two texts are equal only letter for letter, so that the codes "01" and "1" stay apart.
  "=": (a: Scalar, b: Scalar) =>
    typeof a === "string" && typeof b === "string" ? a === b : compare(a, b) === 0,
  "<": (a: Scalar, b: Scalar) => compare(a, b) < 0,
  "<=": (a: Scalar, b: Scalar) => compare(a, b) <= 0,
  ">": (a: Scalar, b: Scalar) => compare(a, b) > 0,
  ">=": (a: Scalar, b: Scalar) => compare(a, b) >= 0,
};

/**
 * True if the test holds for any pair of a left and a right value. It is false if a side is
 * unanswered.
 */
export function holdsForAny(operator: keyof typeof COMPARISONS, left: unknown, right: unknown) {
  const holds = COMPARISONS[operator];
  if (isScalar(left) && isScalar(right)) return holds(left, right);
  const others = scalarsOf(right);
  return scalarsOf(left).some((a) => others.some((b) => holds(a, b)));
}

export const matches = (left: unknown, right: unknown) => holdsForAny("=", left, right);

/** Only unanswered, false and a list of those count as false. 0 is an answer like any other. */
export function isTrue(value: unknown): boolean {
  return Array.isArray(value) ? value.some(isTrue) : value !== null && value !== false;
}

const ARITHMETIC = {
  "+": add,
  "-": (x: number, y: number) => add(x, -y),
  "*": (x: number, y: number) => x * y,
  "/": (x: number, y: number) => (nearlyEqual(y, 0) ? NaN : x / y),
};

export function doArithmetic(operator: keyof typeof ARITHMETIC, left: unknown, right: unknown) {
  const x = toNumber(left);
  const y = toNumber(right);
  if (x !== null && y !== null) return finite(ARITHMETIC[operator](x, y));

  if (operator === "*" || operator === "/") return null;

  const [time, earlierTime] = [toTime(left), toTime(right)];
  if (time && y !== null) return timeAt(ARITHMETIC[operator](minutesOf(time), y));
  if (time && earlierTime && operator === "-") return minutesOf(time) - minutesOf(earlierTime);

  const day = toDay(left);
  if (day === null) return null;
  if (y !== null) return addDays(day, ARITHMETIC[operator](0, y));
  const earlier = toDay(right);
  return earlier !== null && operator === "-" ? daysBetween(earlier, day) : null;
}

export const finite = (number: number) => (Number.isFinite(number) ? number : null);
