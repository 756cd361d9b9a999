import { assignmentKey } from "../../assignments/assignment-values";
import { toDay } from "../../days";
import type { Expression, Operation } from "../../expressions/expression.types";
import { toNumber } from "../../numbers";
import { questionType } from "../../question-types";
import { own } from "../../records";
import { toTime } from "../../times";
import type { Checker, Site } from "../checker";
import { checkMisleadingOperation } from "./misleading.rule";
import { checkCodes, literalsIn, possibleCodes } from "./references.rule";

const COMPARISONS = new Set(["=", "<", "<=", ">", ">="]);

export const isComparison = ({ operator }: Operation) => COMPARISONS.has(operator);

/** `1-3` and `2027-03-28` look like a range and a day, but would be calculated. */
function isDashedNumbers(expression: Expression): boolean {
  if (expression.kind !== "operation" || expression.operator !== "-") return false;
  const { left, right } = expression;
  return right.kind === "literal" && (left.kind === "literal" || isDashedNumbers(left));
}

function kindOf({ questionnaire }: Checker, answer: Expression) {
  const field = assignmentKey(questionnaire, answer);
  const type = field && own(questionnaire.project.assignments?.fields, field);
  if (type) return type === "date" ? "day" : type;
  if (answer.kind !== "reference" || answer.path.length > 0) return undefined;
  const placed = questionnaire.questions.get(answer.name);
  if (placed) return questionType(placed.question.type).kind;
  return answer.name.toLowerCase() === "today" ? "day" : undefined;
}

function checkSide(checker: Checker, site: Site, node: Operation, answer: Expression): void {
  if (answer.kind !== "reference") return;
  const error = (cause: string) => checker.report.error(site.path, cause);
  const other = answer === node.left ? node.right : node.left;
  const written = literalsIn(other);
  const kind = kindOf(checker, answer);
  const { assignmentLiterals: literals, questionnaire } = checker;
  const field = assignmentKey(questionnaire, answer);
  if (field) literals.set(field, new Set([...(literals.get(field) ?? []), ...written]));
  const name = field ? `assignment.${field}` : answer.name;

  if (kind === "day" && (isDashedNumbers(other) || !written.every(toDay))) {
    error(`${name} is a day; compare it with a day in quotes, such as '2027-03-28'`);
  } else if (kind === "time" && !written.every(toTime)) {
    error(`${name} is a time; compare it with a time in quotes, such as '09:30'`);
  } else if (other.kind === "list" && other.items.some(isDashedNumbers)) {
    error("a list takes no range; write each value, as in [1,2,3]");
  } else if (kind === "number" && written.some((value) => toNumber(value) === null)) {
    error(`${name} is a number, so it cannot be compared with a text`);
  } else if (node.operator === "=") {
    checkCodes(checker, site, answer.name, possibleCodes(checker, site, answer), written);
  }
}

/** Reports conditions that are well formed, but would always be true or always be false. */
export function checkOperation(checker: Checker, site: Site, node: Operation): void {
  checkMisleadingOperation(checker, site, node);
  for (const side of [node.left, node.right]) {
    if (isComparison(node)) checkSide(checker, site, node, side);
    const isJoined = node.operator === "and" || node.operator === "or";
    if (isJoined && side.kind === "literal" && typeof side.value !== "boolean") {
      const cause = `${side.value} alone is no condition; for several codes write Q1 in [1,2]`;
      checker.report.error(site.path, cause);
    }
  }
}
