import type { Expression } from "../expressions/expression.types";
import { findFunction, FUNCTIONS } from "../expressions/functions";
import { mapOperands, operandsOf } from "../expressions/operands";
import { parseExpression } from "../expressions/parse";
import { memoizeWeakly } from "../memoize";
import { toNumber } from "../numbers";
import { NONE } from "../records";
import { dependenciesOf } from "./dependencies";
import type { BlockPart } from "./outline";
import type { PlacedQuestion, Questionnaire } from "./questionnaire";

type Coded = readonly { readonly code: string }[];

/** Only a code such as 01 or 1.10 can be the same number as another. */
const SPARE_ZERO = /^(0\d+(\.\d+)?|\d+\.\d*0)$/;
const TAKE_CODES = new Set<unknown>([FUNCTIONS.rank, FUNCTIONS.contains, FUNCTIONS.inRound]);

const hasSpareZero = ({ code }: Coded[number]) => code.length > 1 && SPARE_ZERO.test(code);

/** The codes with a spare zero, and those that are the same number, as 1.1 is beside 1.10. */
const exactCodesIn = memoizeWeakly((list: Coded): readonly string[] => {
  if (!list.some(hasSpareZero)) return NONE;
  const numbers = new Set(list.filter(hasSpareZero).map(({ code }) => toNumber(code)));
  return list.map(({ code }) => code).filter((code) => numbers.has(toNumber(code)));
});

function tryParse(source: string): Expression | null {
  try {
    return parseExpression(source);
  } catch {
    return null;
  }
}

function listsOf({ candidates }: Questionnaire, { question }: PlacedQuestion): Coded[] {
  const options = candidates.options(question);
  const columns = candidates.columns(question);
  return columns.length === 0
    ? [options]
    : [options, columns, ...columns.map((column) => column.options ?? NONE)];
}

/** The lists from which the codes in an expression may come. */
function listsRead(questionnaire: Questionnaire, node: Expression): readonly Coded[] {
  const { candidates, project, outline, questions } = questionnaire;
  if (node.kind === "literal") return NONE;
  const placed = node.kind === "reference" && node.path.length === 0 && questions.get(node.name);
  if (placed) return listsOf(questionnaire, placed);
  if (node.kind !== "reference")
    return operandsOf(node).flatMap((operand) => listsRead(questionnaire, operand));

  const { name } = node;
  const read = dependenciesOf(questionnaire, node, tryParse);
  const roundsOf = ({ block }: BlockPart) => (block.loop ? candidates.rounds(block.loop) : NONE);
  return [
    ...[...(name === "option" ? questions.values() : read.questions)].flatMap((each) =>
      listsOf(questionnaire, each),
    ),
    ...[...(name === "item" ? outline.blocksById.values() : read.loops)].map(roundsOf),
    ...(name === "option" ? Object.keys(project.lists ?? {}).map(candidates.selected) : NONE),
    questionnaire.splits.get(name)?.groups ?? NONE,
  ];
}

function withTexts(node: Expression, codes: readonly string[]): Expression {
  if (node.kind === "literal")
    return node.digits && codes.includes(node.digits)
      ? { kind: "literal", value: node.digits }
      : node;
  return node.kind === "list" ? mapOperands(node, (item) => withTexts(item, codes)) : node;
}

function matchesCodes(node: Expression): boolean {
  if (node.kind === "call") return TAKE_CODES.has(findFunction(node.name));
  return node.kind === "operation"
    ? node.operator === "="
    : node.kind === "reference" && node.path.length > 0;
}

/**
 * A number matches any code of the same value. Where a list has two such codes, this turns the
 * number into the code that is written like it, so that `S = 1.1` does not hold for 1.10.
 */
export function withExactCodes(questionnaire: Questionnaire, node: Expression): Expression {
  if (node.kind === "literal" || (node.kind === "reference" && node.path.length === 0)) return node;
  let exact: readonly string[] = NONE;
  if (matchesCodes(node)) {
    for (const part of node.kind === "reference" ? [node] : operandsOf(node)) {
      for (const list of listsRead(questionnaire, part)) exact = exact.concat(exactCodesIn(list));
    }
  }
  return mapOperands(node, (operand) =>
    withExactCodes(questionnaire, exact.length > 0 ? withTexts(operand, exact) : operand),
  );
}
