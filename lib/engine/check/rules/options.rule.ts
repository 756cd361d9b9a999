import type { Candidate } from "../../questionnaire/candidates";
import type { PlacedQuestion } from "../../questionnaire/questionnaire";
import { questionType } from "../../question-types";
import type { Selection } from "../../schema/selection.schema";
import { at, type Checker, type Site } from "../checker";
import { checkCondition, checkExpression } from "./expressions.rule";
import { checkJump } from "./jumps.rule";
import { checkEarlierQuestion } from "./order.rule";
import { checkCodes } from "./references.rule";
import { checkSelection } from "./selections.rule";
import { checkText } from "./texts.rule";
import { checkUnique } from "./unique-names.rule";

function checkItems(
  checker: Checker,
  site: Site,
  items: readonly Candidate[],
  selection: Selection | undefined,
): void {
  const selected = selection ? checker.questionnaire.candidates.selected(selection) : [];
  checkUnique(checker.report, site.path, items, "code", new Set(selected.map((item) => item.code)));

  items.forEach((item, index) => {
    const within = (key: string) => ({ ...at(site, index, key), options: items });
    if (item.showIf) checkCondition(checker, within("showIf"), item.showIf);
    for (const key of ["label", "oppositeLabel", "unit"] as const) {
      if (item[key]) checkText(checker, at(site, index, key), item[key]);
    }
    for (const key of ["min", "max"] as const) {
      const limit = item[key];
      if (limit && typeof limit === "string")
        checkExpression(checker, at(site, index, key), limit, "number");
    }
    if (!item.options) return;
    checkItems(checker, at(site, index, "options"), item.options, undefined);
  });
}

export function checkOptions(
  checker: Checker,
  site: Site,
  { question, page }: PlacedQuestion,
): void {
  const { options, optionsFrom, columnsFrom, groups, orderLike } = question;
  checkSelection(checker, at(site, "optionsFrom"), optionsFrom);
  checkSelection(checker, at(site, "columnsFrom"), columnsFrom);
  checkItems(checker, at(site, "options"), options, optionsFrom);
  checkItems(checker, at(site, "params", "columns"), question.params.columns ?? [], columnsFrom);
  checkItems(checker, at(site, "groups"), groups ?? [], undefined);
  if (orderLike) checkEarlierQuestion(checker, at(site, "orderLike"), orderLike);

  for (const { goTo } of optionsFrom
    ? checker.questionnaire.candidates.selected(optionsFrom)
    : []) {
    if (goTo) checkJump(checker, at(site, "optionsFrom"), page, goTo);
  }
  options.forEach(({ goTo, group, other }, index) => {
    if (goTo) checkJump(checker, at(site, "options", index, "goTo"), page, goTo);
    if (group) checkCodes(checker, at(site, "options", index, "group"), "groups", groups, [group]);
    if (other && !questionType(question.type).asksOther) {
      checker.report.warning(
        at(site, "options", index, "other").path,
        `${question.type} asks for no text`,
      );
    }
  });
}
