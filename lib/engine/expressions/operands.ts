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

/** The expression with each of its operands changed. */
export function mapOperands(
  node: Expression,
  change: (operand: Expression) => Expression,
): Expression {
  switch (node.kind) {
    case "literal":
      return node;
    case "reference":
      return node.path.length === 0
        ? node
        : { kind: "reference", name: node.name, path: node.path.map(change) };
    case "operation":
      return {
        kind: "operation",
        operator: node.operator,
        left: change(node.left),
        right: change(node.right),
      };
    case "not":
      return { kind: "not", operand: change(node.operand) };
    case "list":
      return { kind: "list", items: node.items.map(change) };
    case "call":
      return { kind: "call", name: node.name, args: node.args.map(change) };
  }
}
