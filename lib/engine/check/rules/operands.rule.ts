import type { Call, Expression, Reference } from "../../expressions/expression.types";
import { findFunction, FUNCTIONS } from "../../expressions/functions";
import { ANSWER_DETAILS } from "../../interview/read-answer";
import { questionType } from "../../question-types";
import type { PlacedQuestion } from "../../questionnaire/questionnaire";
import type { Checker, Site } from "../checker";
import { isComparison } from "./comparisons.rule";
import { keysOf } from "./references.rule";
import { meansOneRound } from "./rounds.rule";

/** What a calculation can work with. A `value` is any one; an `answer` may also have many parts. */
export type Wanted = "number" | "day" | "time" | "value" | "answer";

const WANTED_BY = new Map<unknown, Wanted>([
  [FUNCTIONS.round, "number"],
  [FUNCTIONS.abs, "number"],
  [FUNCTIONS.floor, "number"],
  [FUNCTIONS.ceil, "number"],
  [FUNCTIONS.mod, "number"],
  [FUNCTIONS.band, "number"],
  [FUNCTIONS.age, "day"],
  [FUNCTIONS.daysBetween, "day"],
  [FUNCTIONS.length, "value"],
  [FUNCTIONS.contains, "answer"],
  [FUNCTIONS.rank, "answer"],
]);

const USE_ROUNDS = "put the calculation in sum(), count() or inRound()";
const MEASURES = new Set<unknown>(["number", "day", "time"]);

const meansAllRounds = (checker: Checker, site: Site, { loop }: Pick<Site, "loop">) =>
  !site.byRound && !meansOneRound(checker, site, loop);

function hasManyParts(checker: Checker, placed: PlacedQuestion, reference: Reference): boolean {
  const { kind } = questionType(placed.question.type);
  if (kind !== "codes" && kind !== "byOption" && kind !== "list") return false;
  const [key] = keysOf(reference);
  if (key === undefined) return true;
  if (key === null || Object.hasOwn(ANSWER_DETAILS, key)) return false;
  const options = checker.questionnaire.candidates.options(placed.question);
  return !options.some(({ code }) => code === key);
}

function questionOf(checker: Checker, operand: Expression | undefined) {
  if (operand?.kind !== "reference") return undefined;
  const placed = checker.questionnaire.questions.get(operand.name);
  if (!placed || checker.isPatched(placed)) return undefined;
  const kind = operand.path.length === 0 ? questionType(placed.question.type).kind : undefined;
  return { id: operand.name, placed, kind, isMany: hasManyParts(checker, placed, operand) };
}

/** A calculation with an answer of the wrong kind would be unanswered for everybody. */
export function checkOperand(checker: Checker, site: Site, operand: Expression, wanted: Wanted) {
  const variable =
    operand.kind === "reference" && checker.questionnaire.variables.get(operand.name);
  if (variable && meansAllRounds(checker, site, variable))
    checker.report.error(site.path, `${variable.id} has a value in each round; ${USE_ROUNDS}`);
  const found = questionOf(checker, operand);
  if (!found) return;
  const { id, placed, kind, isMany } = found;
  const error = (cause: string) => checker.report.error(site.path, `${id} ${cause}`);

  if (meansAllRounds(checker, site, placed)) {
    error(`has an answer in each round; ${USE_ROUNDS}`);
  } else if (isMany && wanted !== "answer") {
    error("has several values; name one of them, or use count(), sum() or mean()");
  } else if (kind !== wanted && MEASURES.has(kind) && MEASURES.has(wanted)) {
    error(`is a ${String(kind)}, but a ${wanted} is needed`);
  }
}

/** A host who writes `count(Q9 = 3)` probably means the number of rows with a 3. */
function checkLoneCondition(checker: Checker, site: Site, counted: Expression): void {
  if (counted.kind === "not") return checkLoneCondition(checker, site, counted.operand);
  if (counted.kind !== "operation" || !isComparison(counted)) return;
  const found = questionOf(checker, counted.left);
  if (!found?.isMany || meansAllRounds(checker, { ...site, byRound: false }, found.placed)) return;
  if (found.kind === "codes" && counted.right.kind !== "list") return;
  const cause = `count() of one condition is at most 1; write a condition for each part of ${found.id}`;
  checker.report.error(site.path, cause);
}

export function checkArguments(checker: Checker, site: Site, { name, args }: Call): void {
  const called = findFunction(name);
  const wanted = WANTED_BY.get(called);
  for (const arg of args) {
    if (wanted) checkOperand(checker, site, arg, wanted);
    if (called !== FUNCTIONS.count) continue;
    if (args.length === 1) checkLoneCondition(checker, site, arg);
    const { id, kind } = questionOf(checker, arg) ?? {};
    if (typeof kind === "object" && kind.holdMarks) {
      const lists = kind.fields.map((field) => `${id}.${field}`).join(", ");
      checker.report.error(site.path, `to count marks, write count(${lists})`);
    }
  }
}
