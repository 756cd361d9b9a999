import type { Expression } from "./expression.types";
import { findFunction, FUNCTIONS } from "./functions";
import { operandsOf } from "./operands";

/** Whether this is a call such as `sum` or `inRound`, which reads a loop one round at a time. */
export function choosesRounds(expression: Expression): boolean {
  const called = expression.kind === "call" ? findFunction(expression.name) : undefined;
  return called?.gathers ?? (called === FUNCTIONS.inRound || called === FUNCTIONS.allRounds);
}

/** The names that take their round from outside. In `LIKE > mean(LIKE)`, only the first does. */
export function namesByRound(expression: Expression): string[] {
  if (choosesRounds(expression)) return [];
  const inner = operandsOf(expression).flatMap(namesByRound);
  return expression.kind === "reference" ? [expression.name, ...inner] : inner;
}

const namesFound = new WeakMap<Expression, readonly string[]>();

/** Every name in an expression, also inside calls. */
export function namesIn(expression: Expression): readonly string[] {
  let names = namesFound.get(expression);
  if (!names) {
    const inner = operandsOf(expression).flatMap(namesIn);
    names = expression.kind === "reference" ? [expression.name, ...inner] : inner;
    namesFound.set(expression, names);
  }
  return names;
}
