import * as library from "xpath";

import { LIMITS } from "@/lib/engine";
import { isLongNumber } from "@/lib/engine/expressions/values";

import { Mistake, Unconvertible } from "./unconvertible";

const OPERATIONS = [
  [library.OrOperation, "or"],
  [library.AndOperation, "and"],
  [library.EqualsOperation, "="],
  [library.NotEqualOperation, "!="],
  [library.LessThanOperation, "<"],
  [library.LessThanOrEqualOperation, "<="],
  [library.GreaterThanOperation, ">"],
  [library.GreaterThanOrEqualOperation, ">="],
  [library.PlusOperation, "+"],
  [library.MinusOperation, "-"],
  [library.MultiplyOperation, "*"],
  [library.DivOperation, "/"],
  [library.ModOperation, "mod"],
] as const;

export type XPathOperator = (typeof OPERATIONS)[number][1];

export type XPath =
  | { readonly kind: "constant"; readonly value: string | number }
  | { readonly kind: "call"; readonly name: string; readonly args: readonly XPath[] }
  | {
      readonly kind: "operation";
      readonly operator: XPathOperator;
      readonly left: XPath;
      readonly right: XPath;
    }
  /** `${name}` */
  | { readonly kind: "row"; readonly name: string }
  /** `.` and `/` */
  | { readonly kind: "here" | "root" }
  | { readonly kind: "parent"; readonly of: XPath }
  | { readonly kind: "child"; readonly of: XPath; readonly name: string }
  | { readonly kind: "filtered"; readonly of: XPath; readonly test: XPath };

export const startOf = (path: XPath): XPath => ("of" in path ? startOf(path.of) : path);

/** Whether it reads `.`, which in square brackets is the round or the choice that is being tested. */
export function readsHere(expression: XPath): boolean {
  const start = startOf(expression);
  if (start.kind === "operation") return readsHere(start.left) || readsHere(start.right);
  return start.kind === "call" ? start.args.some(readsHere) : start.kind === "here";
}

const LONGEST_SOURCE = 4 * LIMITS.expressionLength;
const PIECES =
  /'[^']*'|"[^"]*"|[‘’‚]([^'‘’]*)[‘’']|[“”„]([^"“”]*)[“”"]|\$\{\s*([^{}\s]+)\s*\}|\d*\.\d*|([\w:-]+)(\s*\()?|\s/g;
const OPERATOR_WORD = /^(and|or|div|mod)$/i;

/** Evens out what ODK takes or a word processor makes, and what the parser would refuse. */
function normalise(source: string): string {
  return source.replace(
    PIECES,
    (piece, single?: string, double?: string, row?: string, word?: string, bracket?: string) => {
      if (single !== undefined) return `'${single}'`;
      if (double !== undefined) return `"${double}"`;
      if (row?.startsWith("last-saved#"))
        throw new Unconvertible("last-saved works only as a question's own default");
      if (row) return ` $${row} `;
      if (!word) return piece.trim() || " ";
      // The parser would round a long code, so it is read as a text.
      if (isLongNumber(piece)) return `'${piece}'`;
      if (OPERATOR_WORD.test(word)) return ` ${word.toLowerCase()} ${bracket ?? ""}`;
      return bracket ? `${word.toLowerCase()}(` : word;
    },
  );
}

const filtered = (of: XPath, tests: readonly object[] = []) =>
  tests.reduce<XPath>((inner, test) => ({ kind: "filtered", of: inner, test: convert(test) }), of);

function takeStep(of: XPath, { axis, nodeTest: { name }, predicates }: library.Step): XPath {
  if (axis === library.Step.SELF) return filtered(of, predicates);
  if (axis === library.Step.PARENT) return filtered({ kind: "parent", of }, predicates);
  if (axis === library.Step.CHILD && name) return filtered({ kind: "child", of, name }, predicates);
  throw new Unconvertible('a path can hold only names, "." and ".."');
}

function convert(node: object): XPath {
  if (node instanceof library.XString) return { kind: "constant", value: node.str };
  if (node instanceof library.XNumber) return { kind: "constant", value: node.num };
  if (node instanceof library.VariableReference) return { kind: "row", name: node.variable };
  if (node instanceof library.FunctionCall)
    return { kind: "call", name: node.functionName, args: node.arguments.map(convert) };
  if (node instanceof library.PathExpr) {
    const { filter, filterPredicates, locationPath } = node;
    const start: XPath = filter
      ? filtered(convert(filter), filterPredicates)
      : { kind: locationPath?.absolute ? "root" : "here" };
    return (locationPath?.steps ?? []).reduce(takeStep, start);
  }
  for (const [operation, operator] of OPERATIONS) {
    if (node instanceof operation)
      return { kind: "operation", operator, left: convert(node.lhs), right: convert(node.rhs) };
  }
  if (!(node instanceof library.UnaryMinusOperation))
    throw new Unconvertible('the operator "|" has no counterpart');
  const left = { kind: "constant", value: 0 } as const;
  return { kind: "operation", operator: "-", left, right: convert(node.rhs) };
}

export function parseXPath(source: string): XPath {
  if (source.length > LONGEST_SOURCE) throw new Unconvertible("it is longer than 8,000 characters");
  const [, yes, no] = /^(?:(yes|true)|(no|false))$/i.exec(source) ?? [];
  if (yes || no) return { kind: "call", name: String(Boolean(yes)), args: [] };
  try {
    return convert(library.parse(normalise(source)).expression.expression);
  } catch (error) {
    if (error instanceof Unconvertible) throw error;
    throw new Mistake(`\`${source.slice(0, 80)}\` is not an expression that ODK can read`);
  }
}
