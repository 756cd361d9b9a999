import { isFileList } from "../../lists/file-lists";
import type { Checker } from "../checker";
import { checkExpression } from "./expressions.rule";
import { checkText, checkTranslations } from "./texts.rule";

export function checkProjectFields(checker: Checker): void {
  const { fieldStart, fieldEnd, quotas, closingText, lists } = checker.questionnaire.project;
  if (fieldEnd < fieldStart) {
    checker.report.error(["fieldEnd"], `${fieldEnd} is before fieldStart ${fieldStart}`);
  }
  quotas?.forEach(({ when }, index) => {
    checkExpression(checker, { path: ["quotas", index, "when"], before: Infinity }, when);
  });
  checkText(checker, { path: ["closingText"], before: Infinity }, closingText);
  for (const [name, items] of Object.entries(lists ?? {})) {
    if (isFileList(items)) continue;
    items.forEach((item, index) =>
      checkTranslations(checker, ["lists", name, index, "label"], item.label),
    );
  }
}
