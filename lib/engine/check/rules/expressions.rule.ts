import type { Call, Expression } from "../../expressions/expression.types";
import { findFunction, FUNCTIONS, type ExpressionFunction } from "../../expressions/functions";
import { operandsOf } from "../../expressions/operands";
import { dependenciesOf, hasPoints, isScoreCall } from "../../questionnaire/dependencies";
import { questionsNamed } from "../../questionnaire/questionnaire";
import type { Checker, Site } from "../checker";
import { checkOperation } from "./comparisons.rule";
import { checkIsEarlier } from "./order.rule";
import { checkCodes, checkReference, literalsIn } from "./references.rule";

function describeCount({ takes: [fewest, most] }: ExpressionFunction): string {
  if (most === Infinity) return `${fewest} or more values`;
  if (fewest !== most) return `${fewest} or ${most} values`;
  return most === 1 ? "1 value" : `${most} values`;
}

function checkScore({ questionnaire, report }: Checker, site: Site, { name, args }: Call): void {
  const names = args.map((arg) =>
    arg.kind === "reference" && arg.path.length === 0 ? arg.name : "",
  );
  if (names.includes(""))
    return report.error(site.path, `${name}() takes ids of questions, pages or blocks`);

  const unknown = names.find((id) => questionsNamed(questionnaire, [id]).length === 0);
  if (unknown)
    report.unknown(site.path, `${unknown} does not exist`, unknown, questionnaire.questions.keys());
  else if (
    !questionsNamed(questionnaire, names).some((placed) => hasPoints(questionnaire, placed))
  ) {
    report.error(site.path, `${name}() finds no option with points`);
  }
}

function checkCall(checker: Checker, site: Site, { name, args }: Call): void {
  const { report, questionnaire } = checker;
  const called = findFunction(name);
  if (!called)
    return report.unsupported(
      site.path,
      `the function ${name} does not exist`,
      name,
      Object.keys(FUNCTIONS),
    );
  if (args.length < called.takes[0] || args.length > called.takes[1]) {
    return report.error(site.path, `${name}() takes ${describeCount(called)}, not ${args.length}`);
  }

  const [first, second] = args;
  const placed = first?.kind === "reference" ? questionnaire.questions.get(first.name) : undefined;
  if (called === FUNCTIONS.shown && first?.kind !== "reference") {
    report.error(site.path, `${name}() takes a question, or an option such as Q4.2`);
  }
  if (called === FUNCTIONS.rank && placed) {
    const options = questionnaire.candidates.options(placed.question);
    checkCodes(checker, site, placed.question.id, options, literalsIn(second));
  }
  if (called === FUNCTIONS.inRound && placed) {
    const loop = placed.loop?.block.loop;
    if (!loop) return report.error(site.path, `${placed.question.id} is not in a loop`);
    checkCodes(
      checker,
      site,
      "the loop",
      questionnaire.candidates.rounds(loop),
      literalsIn(second),
    );
  }
}

function checkNode(checker: Checker, site: Site, node: Expression): void {
  if (node.kind === "call" && isScoreCall(node)) return checkScore(checker, site, node);
  if (node.kind === "call") checkCall(checker, site, node);
  if (node.kind === "reference") checkReference(checker, site, node);
  if (node.kind === "operation") checkOperation(checker, site, node);
  for (const operand of operandsOf(node)) checkNode(checker, site, operand);
}

function parse(
  { questionnaire, report }: Checker,
  site: Site,
  source: string,
): Expression | undefined {
  try {
    return questionnaire.parse(source);
  } catch (error) {
    if (!(error instanceof Error)) throw error;
    const cause = error.message.replace(/^[A-Z]/, (letter) => letter.toLowerCase());
    const excerpt = source.length > 60 ? `${source.slice(0, 60)}…` : source;
    report.error(
      site.path,
      error instanceof RangeError ? cause : `syntax error in \`${excerpt}\`: ${cause}`,
    );
    return undefined;
  }
}

export function checkExpression(checker: Checker, site: Site, source: string): void {
  if (source === "") return checker.report.error(site.path, "the expression is empty");
  const expression = parse(checker, site, source);
  if (!expression) return;
  checkNode(checker, site, expression);
  if (site.before === Infinity) return;
  for (const placed of dependenciesOf(checker.questionnaire, expression, checker.tryParse)
    .questions) {
    checkIsEarlier(checker, site, placed);
  }
}

/** An empty condition is no condition. */
export function checkCondition(checker: Checker, site: Site, source: string | undefined): void {
  if (source) checkExpression(checker, site, source);
}
