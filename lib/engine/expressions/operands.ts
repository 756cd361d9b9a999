import type { Expression } from "./expression.types";

/** The expressions directly inside this one. */
export function operandsOf(expression: Expression): readonly Expression[] {
  switch (expression.kind) {
    case "literal":
      return [];
    case "reference":
      return expression.path;
    case "operation":
      return [expression.left, expression.right];
    case "not":
      return [expression.operand];
    case "list":
      return expression.items;
    case "call":
      return expression.args;
  }
}
