import jsep from "jsep";
import { LIMITS } from "../limits";

// jsep tries every length up to its longest operator, so `not in` is shortened to `!in`.
const PRECEDENCE = [
  ["or"],
  ["and"],
  ["not"],
  ["=", "==", "!=", "<>", "<", "<=", ">", ">=", "in", "!in"],
  ["+", "-"],
  ["*", "/"],
];

const WORD = String.raw`[\w.$\u00c0-\u1fff]`;
const STARTS_WITH_NOT = new RegExp(`^not(?!${WORD})`);
const NAME = /^(?!\d|(?:and|or|not|in|true|false)$)[\w$\u0080-\uffff]+$/i;
const PIECES = new RegExp(
  [
    String.raw`"(?:[^"\\]|\\.)*"|'(?:[^'\\]|\\.)*'`,
    String.raw`[“„]([^"“”]*)[”“]`,
    String.raw`(?<!${WORD})(not\s+in|and|or|not|in|true|false)(?!${WORD})`,
    String.raw`[()[\]\u00a0]`,
  ].join("|"),
  "gi",
);

/**
 * A dummy left operand for `not`. jsep must treat `not` as binary to give it lower precedence than
 * `=`.
 */
export const NOTHING: jsep.Expression = { type: "Nothing" };

jsep.removeAllBinaryOps();
PRECEDENCE.forEach((operators, level) => {
  for (const operator of operators) jsep.addBinaryOp(operator, level + 1, operator === "not");
});
jsep.removeAllUnaryOps();
jsep.addUnaryOp("-");
jsep.removeLiteral("null");
// A row's code may be a number, so `Q9.1` is read as one name and split afterwards.
jsep.addIdentifierChar(".");

jsep.hooks.add("gobble-token", function (found) {
  if (this.char === "n" && STARTS_WITH_NOT.test(this.expr.slice(this.index))) found.node = NOTHING;
});
// By default, jsep would read `Q1 = 1 Q2` and `[1 2]` as lists.
jsep.hooks.add("after-expression", function () {
  if (!",)]".includes(this.char)) {
    this.throwError(`unexpected "${this.expr.slice(this.index).split(" ")[0]}"`);
  }
});

/** Normalises the case of keywords, and the quotes and spaces that word processors insert. */
function normalise(source: string): string {
  let depth = 0;
  return source.replace(PIECES, (piece, quoted?: string, keyword?: string) => {
    if (keyword)
      return keyword
        .toLowerCase()
        .replace(/not\s+/, "!")
        .padEnd(keyword.length);
    if (quoted !== undefined) return `"${quoted}"`;
    if (piece === ")" || piece === "]") depth -= 1;
    if (piece === "(" || piece === "[") assertDepth(++depth);
    return piece === "\u00a0" ? " " : piece;
  });
}

/** Whether an expression would read this id as one name. */
export const isReadableName = (id: string) => NAME.test(id);

export function assertDepth(depth: number): void {
  if (depth > LIMITS.expressionDepth) {
    throw new RangeError("is nested too deeply: the limit is 50 levels an expression");
  }
}

export function readSyntax(source: string): jsep.Expression {
  if (source.length > LIMITS.expressionLength) {
    throw new RangeError("is too long: the limit is 2,000 characters an expression");
  }
  if (/^[,;]|,$/.test(source)) throw new SyntaxError("a separator has nothing beside it");
  return jsep(normalise(source));
}
