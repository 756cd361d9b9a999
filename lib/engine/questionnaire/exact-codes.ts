import type { Expression } from "../expressions/expression.types";
import { findFunction, FUNCTIONS } from "../expressions/functions";
import { operandsOf } from "../expressions/operands";
import { parseExpression } from "../expressions/parse";
import { toNumber } from "../numbers";
import { NONE } from "../records";
import { dependenciesOf } from "./dependencies";
import type { BlockPart } from "./outline";
import type { PlacedQuestion, Questionnaire } from "./questionnaire";

type Coded = readonly { readonly code: string }[];

/** Only a code such as 01 or 1.10 can be the same number as another. */
const SPARE_ZERO = /^0\d|\.\d*0$/;
const TAKE_CODES = new Set<unknown>([FUNCTIONS.rank, FUNCTIONS.contains, FUNCTIONS.inRound]);
const twinsByList = new WeakMap<Coded, readonly string[]>();

/** The codes that are the same number as another code of the list, as 1.1 and 1.10 are. */
function twinsIn(list: Coded): readonly string[] {
  if (!list.some(({ code }) => SPARE_ZERO.test(code))) return NONE;
  let twins = twinsByList.get(list);
  if (!twins) {
    const counts = new Map<number | null, number>();
    for (const { code } of list) counts.set(toNumber(code), (counts.get(toNumber(code)) ?? 0) + 1);
    counts.delete(null);
    twins = list.map(({ code }) => code).filter((code) => (counts.get(toNumber(code)) ?? 0) > 1);
    twinsByList.set(list, twins);
  }
  return twins;
}

function tryParse(source: string): Expression | null {
  try {
    return parseExpression(source);
  } catch {
    return null;
  }
}

const mentions = (node: Expression, word: string): boolean =>
  (node.kind === "reference" && node.name === word) ||
  operandsOf(node).some((operand) => mentions(operand, word));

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

function mapOperands(node: Expression, change: (operand: Expression) => Expression): Expression {
  switch (node.kind) {
    case "literal":
      return node;
    case "reference":
      return node.path.length === 0 ? node : { ...node, path: node.path.map(change) };
    case "operation":
      return { ...node, left: change(node.left), right: change(node.right) };
    case "not":
      return { ...node, operand: change(node.operand) };
    case "list":
      return { ...node, items: node.items.map(change) };
    case "call":
      return { ...node, args: node.args.map(change) };
  }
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
  const twins = matchesCodes(node) ? listsRead(questionnaire, node).flatMap(twinsIn) : NONE;
  return twins.length > 0 ? mapOperands(node, (operand) => withTexts(operand, twins)) : node;
}
