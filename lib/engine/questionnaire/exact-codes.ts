import type { Expression } from "../expressions/expression.types";
import { findFunction, FUNCTIONS } from "../expressions/functions";
import { mapOperands } from "../expressions/operands";
import { parseExpression } from "../expressions/parse";
import { namesIn } from "../expressions/rounds";
import { toNumber } from "../numbers";
import { NONE } from "../records";
import { dependenciesOf } from "./dependencies";
import type { BlockPart } from "./outline";
import type { PlacedQuestion, Questionnaire } from "./questionnaire";

type Coded = readonly { readonly code: string }[];

/** Only a code such as 01 or 1.10 can be the same number as another. */
const SPARE_ZERO = /^(0\d+(\.\d+)?|\d+\.\d*0)$/;
const TAKE_CODES = new Set<unknown>([FUNCTIONS.rank, FUNCTIONS.contains, FUNCTIONS.inRound]);
const exactByList = new WeakMap<Coded, readonly string[]>();

/** The codes with a spare zero, and those that are the same number, as 1.1 is beside 1.10. */
function exactCodesIn(list: Coded): readonly string[] {
  let exact = exactByList.get(list);
  if (!exact) {
    const padded = list.filter(({ code }) => SPARE_ZERO.test(code));
    const numbers = padded.length > 0 && new Set(padded.map(({ code }) => toNumber(code)));
    exact = numbers
      ? list.map(({ code }) => code).filter((code) => numbers.has(toNumber(code)))
      : NONE;
    exactByList.set(list, exact);
  }
  return exact;
}

function tryParse(source: string): Expression | null {
  try {
    return parseExpression(source);
  } catch {
    return null;
  }
}

const mentions = (node: Expression, name: string) => namesIn(node).includes(name);

/** The lists from which the codes in an expression may come. */
function listsRead(questionnaire: Questionnaire, node: Expression): Coded[] {
  const { candidates, project, outline, questions } = questionnaire;
  const listsOf = ({ question }: PlacedQuestion) => {
    const columns = candidates.columns(question);
    return [candidates.options(question), columns, ...columns.map(({ options = NONE }) => options)];
  };
  const roundsOf = ({ block }: BlockPart) => (block.loop ? candidates.rounds(block.loop) : NONE);
  const read = dependenciesOf(questionnaire, node, tryParse);
  const hasOption = mentions(node, "option");
  return [
    ...[...(hasOption ? questions.values() : read.questions)].flatMap(listsOf),
    ...[...(mentions(node, "item") ? outline.blocksById.values() : read.loops)].map(roundsOf),
    ...(hasOption ? Object.keys(project.lists ?? {}).map(candidates.selected) : NONE),
    ...(project.splits ?? NONE).filter(({ id }) => mentions(node, id)).map(({ groups }) => groups),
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
export function withExactCodes(questionnaire: Questionnaire, written: Expression): Expression {
  const node = mapOperands(written, (operand) => withExactCodes(questionnaire, operand));
  const exact = matchesCodes(node) ? listsRead(questionnaire, node).flatMap(exactCodesIn) : NONE;
  return exact.length > 0 ? mapOperands(node, (operand) => withTexts(operand, exact)) : node;
}
