import { NONE } from "../records";
import type { Call, Expression, Operation, Reference, Scope } from "./expression.types";
import { findFunction } from "./functions";
import { namesByRound, namesIn } from "./rounds";
import { doArithmetic, holdsForAny, isTrue } from "./values";

export function pathOf({ path }: Reference, scope: Scope): readonly string[] {
  return path.length === 0 ? NONE : path.map((key) => String(evaluate(key, scope)));
}

function operate({ operator, left, right }: Operation, scope: Scope): unknown {
  const first = evaluate(left, scope);
  switch (operator) {
    case "and":
      return isTrue(first) && isTrue(evaluate(right, scope));
    case "or":
      return isTrue(first) || isTrue(evaluate(right, scope));
    case "+":
    case "-":
    case "*":
    case "/":
      return doArithmetic(operator, first, evaluate(right, scope));
    default:
      return holdsForAny(operator, first, evaluate(right, scope));
  }
}

const inEachRound = (expression: Expression, scope: Scope) =>
  scope.eachRound(namesByRound(expression)).map((round) => evaluate(expression, round));

function inAllRounds({ args: [value, loop] }: Call, scope: Scope): unknown[] {
  if (!value) return [];
  const loopId = loop?.kind === "reference" ? loop.name : undefined;
  return scope.allRounds(namesIn(value), loopId).map((round) => evaluate(value, round));
}

function call(expression: Call, scope: Scope): unknown {
  const { name, args } = expression;
  const called = findFunction(name);
  return called?.call({
    scope,
    value(index, within = scope) {
      const arg = args[index];
      return arg ? evaluate(arg, within) : null;
    },
    values: (from) => args.slice(from).map((arg) => evaluate(arg, scope)),
    overRounds: (reduce) =>
      scope.once(expression, (within) => reduce(args.flatMap((arg) => inEachRound(arg, within)))),
    inAllRounds: (reduce) =>
      scope.once(expression, (within) => reduce(inAllRounds(expression, within))),
    references: () =>
      args
        .filter((arg) => arg.kind === "reference")
        .map((arg) => ({ name: arg.name, path: pathOf(arg, scope) })),
  });
}

/** Null is unanswered. */
export function evaluate(expression: Expression, scope: Scope): unknown {
  switch (expression.kind) {
    case "literal":
      return expression.value;
    case "reference":
      return scope.read(expression.name, pathOf(expression, scope));
    case "operation":
      return operate(expression, scope);
    case "not":
      return !isTrue(evaluate(expression.operand, scope));
    case "list":
      return expression.items.map((item) => evaluate(item, scope));
    case "call":
      return call(expression, scope) ?? null;
  }
}
