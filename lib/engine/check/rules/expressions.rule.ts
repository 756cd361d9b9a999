import type { Call, Expression, ExpressionFunction } from "../../expressions/expression.types";
import { findFunction, FUNCTIONS } from "../../expressions/functions";
import { operandsOf } from "../../expressions/operands";
import { patternFault } from "../../expressions/patterns";
import { choosesRounds, namesByRound } from "../../expressions/rounds";
import { dependenciesOf, hasPoints, isScoreCall } from "../../questionnaire/dependencies";
import { loopOf, questionsNamed } from "../../questionnaire/names";
import type { Checker, Site } from "../checker";
import { checkOperation } from "./comparisons.rule";
import { checkCallInLoop, withoutEarlierRounds } from "./earlier-rounds.rule";
import { checkLookup } from "./lookup.rule";
import { checkArguments, checkOperand, type Wanted } from "./operands.rule";
import { checkIsEarlier, checkLoopIsEarlier } from "./order.rule";
import { checkCodes, checkReference, literalsIn } from "./references.rule";
import { meansOneRound } from "./rounds.rule";

function describeCount({ takes: [fewest, most] }: ExpressionFunction): string {
  if (most === Infinity) return `${fewest} or more values`;
  if (fewest !== most) return `${fewest} ${most > fewest + 1 ? "to" : "or"} ${most} values`;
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

function checkRoundsNamed(checker: Checker, site: Site, { args: [first, ...codes] }: Call): void {
  const { questionnaire, report } = checker;
  if (codes.length > 1) checker.formats.add(2);
  if (first?.kind !== "reference") return;
  const { loops } = loopOf(questionnaire, first.name) ?? {};
  if (!loops) {
    if (questionnaire.questions.has(first.name))
      report.error(site.path, `${first.name} is not in a loop`);
    return;
  }
  if (codes.length > loops.length)
    return report.error(site.path, `${first.name} is not inside ${codes.length} loops`);

  const known = loops.filter((loop) => meansOneRound(checker, site, loop)).length;
  const named = loops.slice(Math.min(known, loops.length - codes.length));
  // Inside `sum` and its like, the levels that are already known differ from round to round.
  if (site.byRound && codes.length < loops.length) return;
  named.forEach(({ block: { loop } }, index) =>
    checkCodes(
      checker,
      site,
      "the loop",
      loop && questionnaire.candidates.rounds(loop),
      literalsIn(codes[index]),
    ),
  );
}

function checkPattern({ report }: Checker, site: Site, pattern: Expression | undefined): void {
  if (pattern?.kind !== "literal")
    return report.error(site.path, "matches() needs its pattern written out in quotes");
  const fault = patternFault(String(pattern.value));
  if (fault) report.error(site.path, `the pattern cannot be used: ${fault}`);
}

function checkCall(checker: Checker, site: Site, call: Call): void {
  const { name, args } = call;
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

  if (called.format) checker.formats.add(called.format);
  checkArguments(checker, site, call);
  if (site.loop) checkCallInLoop(checker, site, call);

  const [first, second] = args;
  const placed = first?.kind === "reference" ? questionnaire.questions.get(first.name) : undefined;
  if (called === FUNCTIONS.shown && first?.kind !== "reference") {
    report.error(site.path, `${name}() takes a question, or an option such as Q4.2`);
  }
  if (called === FUNCTIONS.lookup) checkLookup(checker, site, call);
  if (called === FUNCTIONS.matches) checkPattern(checker, site, second);
  if (called === FUNCTIONS.rank && placed) {
    const options = questionnaire.candidates.options(placed.question);
    checkCodes(checker, site, placed.question.id, options, literalsIn(second));
  }
  if (called === FUNCTIONS.inRound || called === FUNCTIONS.allRounds)
    checkRoundsNamed(checker, site, call);
  const namesLoop = second?.kind === "reference" && questionnaire.loops.has(second.name);
  if (called === FUNCTIONS.allRounds && second && !namesLoop)
    report.error(site.path, `${name}() takes a loop's id after the comma`);
}

function checkNode(checker: Checker, site: Site, node: Expression): void {
  if (node.kind === "call" && isScoreCall(node)) return checkScore(checker, site, node);
  if (node.kind === "call") checkCall(checker, site, node);
  if (node.kind === "reference") checkReference(checker, site, node);
  if (node.kind === "operation") checkOperation(checker, site, node);

  const isArithmetic = node.kind === "operation" && "+-*/".includes(node.operator);
  const inside = choosesRounds(node) ? { ...site, byRound: true } : site;
  for (const operand of operandsOf(node)) {
    if (isArithmetic) checkOperand(checker, site, operand, "value");
    checkNode(checker, inside, operand);
  }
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

/** A variable from outside the loop has one value for all rounds, though it looks like the round's. */
function checkVariableInLoop(checker: Checker, site: Site, id: string): void {
  const { questions, variables } = checker.questionnaire;
  const variable = variables.get(id);
  if (!variable || meansOneRound(checker, variable, site.loop)) return;
  const value = checker.tryParse(variable.value);
  const name = value && namesByRound(value).find((read) => questions.get(read)?.loop === site.loop);
  if (name)
    checker.report.warning(
      site.path,
      `${id} reads ${name} of all rounds so far, not only this one`,
    );
}

export function checkExpression(
  checker: Checker,
  site: Site,
  source: string,
  wanted?: Wanted,
): void {
  if (source === "") return checker.report.error(site.path, "the expression is empty");
  const expression = parse(checker, site, source);
  if (!expression) return;
  checkNode(checker, site, expression);
  if (wanted) checkOperand(checker, site, expression, wanted);
  if (site.before === Infinity) return;

  const readBy = (part: Expression) =>
    dependenciesOf(checker.questionnaire, part, checker.tryParse);
  let read = readBy(expression);
  if (site.loop && [...read.questions].some(({ ordinal }) => ordinal >= site.before)) {
    // Apps of format 1 refuse a later question even in an earlier round.
    checker.formats.add(2);
    read = readBy(withoutEarlierRounds(checker, site, expression));
  }
  for (const placed of read.questions) checkIsEarlier(checker, site, placed);
  for (const loop of read.loops) checkLoopIsEarlier(checker, site, loop);
  if (site.loop) for (const id of read.variables) checkVariableInLoop(checker, site, id);
}

/** An empty condition counts as left out. */
export function checkCondition(checker: Checker, site: Site, source: string | undefined): void {
  if (source) checkExpression(checker, site, source);
}
