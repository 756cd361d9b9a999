import { add, roundTo, trimFloatError, toNumber } from "../numbers";
import type { Arguments, ExpressionFunction } from "./expression.types";
import { finite, holdsForAny, numbersOf } from "./values";

const onNumber = (
  takes: ExpressionFunction["takes"],
  call: (number: number, args: Arguments) => number,
): ExpressionFunction => ({
  takes,
  call(args) {
    const number = toNumber(args.value(0));
    // Adding 0 turns -0 into 0.
    return number === null ? null : finite(call(number, args) + 0);
  },
});

const ofOne = (call: (number: number) => number): ExpressionFunction => ({
  ...onNumber([1, 1], (number) => call(number)),
  format: 2,
});

const ofTwo = (call: (first: number, second: number) => number): ExpressionFunction => ({
  ...onNumber([2, 2], (number, args) => call(number, toNumber(args.value(1)) ?? NaN)),
  format: 2,
});

export const NUMBER_FUNCTIONS = {
  round: onNumber([1, 2], (number, args) => roundTo(number, toNumber(args.value(1)) ?? 0)),
  abs: onNumber([1, 1], (number) => Math.abs(number)),
  band: onNumber([2, Infinity], (number, args) => {
    const bounds = numbersOf(args.values(1));
    return bounds.filter((bound) => holdsForAny(">=", number, bound)).length + 1;
  }),
  floor: ofOne((number) => Math.floor(trimFloatError(number))),
  ceil: ofOne((number) => Math.ceil(trimFloatError(number))),
  trunc: ofOne((number) => Math.trunc(trimFloatError(number))),
  /** The remainder has the sign of the divisor, as in a spreadsheet. */
  mod: ofTwo((number, divisor) =>
    add(number, -divisor * Math.floor(trimFloatError(number / divisor))),
  ),
  power: ofTwo(Math.pow),
  sqrt: ofOne(Math.sqrt),
  exp: ofOne(Math.exp),
  log: ofOne(Math.log),
  sin: ofOne(Math.sin),
  cos: ofOne(Math.cos),
  tan: ofOne(Math.tan),
  asin: ofOne(Math.asin),
  acos: ofOne(Math.acos),
  atan: ofOne(Math.atan),
} satisfies Record<string, ExpressionFunction>;
