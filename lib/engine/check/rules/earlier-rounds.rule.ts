import type { Call, Expression } from "../../expressions/expression.types";
import { findFunction, FUNCTIONS } from "../../expressions/functions";
import { mapOperands } from "../../expressions/operands";
import { namesByRound } from "../../expressions/rounds";
import { hasNumberCodes } from "../../interview/rounds-meant";
import { rotates } from "../../ordering/arrange";
import { questionType } from "../../question-types";
import { loopOf } from "../../questionnaire/names";
import type { Checker, Site } from "../checker";

const SINGLE_VALUES = new Set<unknown>(["number", "code", "text", "day", "time"]);

/** The word from which `inRound(X, roundNumber - 1)` or `inRound(X, item - 1)` counts back. */
function countsBackFrom(node: Expression): string | undefined {
  if (node.kind !== "call" || findFunction(node.name) !== FUNCTIONS.inRound) return undefined;
  const round = node.args.length === 2 ? node.args[1] : undefined;
  if (round?.kind !== "operation" || round.operator !== "-") return undefined;
  const { left, right } = round;
  const isBack = left.kind === "reference" && right.kind === "literal" && Number(right.value) >= 1;
  return isBack && ["roundNumber", "item"].includes(left.name) ? left.name : undefined;
}

/** The expression without what it reads in earlier rounds, where every question is behind. */
export function withoutEarlierRounds(
  checker: Checker,
  site: Site,
  node: Expression,
  isEarlier = false,
): Expression {
  const loop = isEarlier && node.kind === "reference" && loopOf(checker.questionnaire, node.name);
  if (loop && loop === site.loop) return { kind: "literal", value: true };
  const inside = isEarlier || countsBackFrom(node) !== undefined;
  return mapOperands(node, (operand) => withoutEarlierRounds(checker, site, operand, inside));
}

function checkRoundNumber(checker: Checker, site: Site): void {
  const loop = site.loop?.block.loop;
  if (!loop || !(loop.over || rotates(loop.rotate))) return;
  if (hasNumberCodes(checker.questionnaire, loop)) {
    const cause = "inRound() takes a round's code, which in this loop need not be its roundNumber";
    checker.report.warning(site.path, cause);
  } else checker.formats.add(2);
}

/** Inside a loop, `sum(X)` looks like a total over the rounds, but X is this round's one answer. */
function checkOneValueGathered({ questionnaire, report }: Checker, site: Site, call: Call): void {
  const [only, ...more] = call.args;
  if (!only || more.length > 0 || only.kind === "list") return;
  const read = namesByRound(only).flatMap((name) => questionnaire.questions.get(name) ?? []);
  const isOneValue = read.every(
    ({ loop, question }) =>
      (!loop || site.loop?.loops.includes(loop)) &&
      SINGLE_VALUES.has(questionType(question.type).kind),
  );
  const id = read.find(({ loop }) => loop === site.loop)?.question.id;
  if (id && isOneValue) {
    const cause = `inside its loop, ${call.name}() sees ${id} of this round only; for all rounds so far, write ${call.name}(allRounds(${id}))`;
    report.warning(site.path, cause);
  }
}

export function checkCallInLoop(checker: Checker, site: Site, call: Call): void {
  if (countsBackFrom(call) === "roundNumber") checkRoundNumber(checker, site);
  if (findFunction(call.name)?.gathers) checkOneValueGathered(checker, site, call);
}
