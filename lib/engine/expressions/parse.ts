import type jsep from "jsep";
import { NONE } from "../records";
import {
  OPERATORS,
  type Expression,
  type Literal,
  type Operator,
  type Reference,
} from "./expression.types";
import { assertDepth, NOTHING, readSyntax } from "./syntax";
import { isLongNumber } from "./values";

const OWN_OPERATORS = new Map<string, Operator>(OPERATORS.map((sign) => [sign, sign]));
const ORDERINGS = new Set(["<", "<=", ">", ">="]);
const NEGATED = new Set(["!=", "<>", "!in"]);
const ZERO: Expression = { kind: "literal", value: 0 };

function toLiteral({ value, raw }: jsep.Literal): Literal {
  if (value instanceof RegExp || isLongNumber(raw)) return { kind: "literal", value: raw };
  if (typeof value === "number") return { kind: "literal", value, digits: raw };
  return { kind: "literal", value: value ?? "" };
}

/** An ordinary text drops the backslash of `\d`. A pattern keeps it, and reads `\\d` the same. */
function toPattern(quoted: string): Literal {
  return { kind: "literal", value: quoted.slice(1, -1).replace(/\\([\\'"])/g, "$1") };
}

function toReference(dotted: string): Reference {
  if (!dotted.includes(".")) return { kind: "reference", name: dotted, path: NONE };
  const [name = "", ...keys] = dotted.split(".");
  if (keys.includes("")) throw new SyntaxError(`a code must follow each dot of "${dotted}"`);
  return { kind: "reference", name, path: keys.map((value) => ({ kind: "literal", value })) };
}

function toOperation(node: jsep.BinaryExpression, depth: number): Expression {
  const written = node.operator;
  if (written === "not") {
    if (node.left !== NOTHING) throw new SyntaxError('"not" must stand ahead of a condition');
    return { kind: "not", operand: convert(node.right, depth + 1) };
  }
  const left = convert(node.left, depth);
  const right = convert(node.right, depth);
  if (ORDERINGS.has(written) && left.kind === "operation" && ORDERINGS.has(left.operator)) {
    throw new SyntaxError('join two comparisons with "and", as in Q5 > 1 and Q5 < 9');
  }
  if (written.endsWith("in") && right.kind === "literal") {
    throw new SyntaxError('"in" needs a list, such as [1,2]');
  }
  const operator = OWN_OPERATORS.get(written) ?? "=";
  const operation: Expression = { kind: "operation", operator, left, right };
  return NEGATED.has(written) ? { kind: "not", operand: operation } : operation;
}

/** `depth` counts nested `not` and minus signs. Brackets are counted before parsing. */
function convert(written: jsep.Expression | null, depth: number): Expression {
  assertDepth(depth);
  const node = written as jsep.CoreExpression | null;
  switch (node?.type) {
    case "Literal":
      return toLiteral(node);
    case "Identifier":
      return toReference(node.name);
    case "BinaryExpression":
      return toOperation(node, depth);
    case "ArrayExpression":
      return { kind: "list", items: node.elements.map((item) => convert(item, depth)) };
    case "UnaryExpression": {
      const right = convert(node.argument, depth + 1);
      return right.kind === "literal" && typeof right.value === "number"
        ? { kind: "literal", value: -right.value }
        : { kind: "operation", operator: "-", left: ZERO, right };
    }
    case "MemberExpression": {
      const owner = convert(node.object, depth);
      if (owner.kind !== "reference") throw new SyntaxError("only an answer has rows");
      const keys = node.computed
        ? [convert(node.property, depth)]
        : toReference(`_.${String(node.property.name)}`).path;
      return { ...owner, path: [...owner.path, ...keys] };
    }
    case "CallExpression": {
      const { name } = node.callee;
      if (typeof name !== "string") throw new SyntaxError('an operator is missing before "("');
      const args = node.arguments.map((arg, index) => {
        // The name of a list is no answer, so nothing that follows references must see it.
        if (index === 0 && name.toLowerCase() === "lookup" && typeof arg.name === "string")
          return { kind: "literal", value: arg.name } as const;
        const isPattern =
          index === 1 && name.toLowerCase() === "matches" && typeof arg.value === "string";
        return isPattern ? toPattern(String(arg.raw)) : convert(arg, depth);
      });
      return { kind: "call", name, args };
    }
    case "Compound":
    case "SequenceExpression":
      throw new SyntaxError("expected one expression; write decimals as 2.5 and lists as [1,2]");
    default:
      throw new SyntaxError("a value is missing or misplaced");
  }
}

/** Throws a RangeError past a limit, and any other Error for bad syntax. */
export function parseExpression(source: string): Expression {
  return convert(readSyntax(source), 0);
}
