import { toDay } from "../../days";
import type { Expression, Operation } from "../../expressions/expression.types";
import { toNumber } from "../../numbers";
import { questionType } from "../../question-types";
import type { Checker, Site } from "../checker";
import { literalsIn } from "./references.rule";

// These expressions have a documented meaning, which they keep. A host seldom intends it.

const isWord = (value: unknown) =>
  typeof value === "string" &&
  toNumber(value) === null &&
  !toDay(value) &&
  !/^\d+:\d+$/.test(value);

function checkEmptyText({ report }: Checker, site: Site, answer: Expression, other: Expression) {
  if (answer.kind !== "reference" || !literalsIn(other).includes("")) return;
  const { name } = answer;
  report.warning(
    site.path,
    `an empty ${name} is unanswered, so it never equals ''; write answered(${name}) or not answered(${name})`,
  );
}

export function checkMisleadingOperation(checker: Checker, site: Site, node: Operation): void {
  const { operator, left, right } = node;
  const questionOf = (side: Expression) =>
    side.kind === "reference"
      ? checker.questionnaire.questions.get(side.name)?.question
      : undefined;
  const isFreeText = (side: Expression) => {
    const question = side.kind === "reference" && side.path.length === 0 && questionOf(side);
    return question && questionType(question.type).kind === "text" && !question.params.mask;
  };
  if (operator === "=" && questionOf(left)) checkEmptyText(checker, site, left, right);
  if (operator === "=" && questionOf(right)) checkEmptyText(checker, site, right, left);

  if (operator === "+" && isFreeText(left) && isFreeText(right)) {
    checker.report.warning(site.path, "+ adds numbers; to join texts, use concat()");
  } else if ("+-*/".includes(operator) && [left, right].flatMap(literalsIn).some(isWord)) {
    const advice = operator === "+" ? "; to join texts, use concat()" : "";
    checker.report.warning(site.path, `${operator} with a text is always unanswered${advice}`);
  }
}
