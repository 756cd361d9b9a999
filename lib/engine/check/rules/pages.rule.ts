import { hasOwnContent } from "../../interview/pages";
import type { PagePart } from "../../questionnaire/outline";
import type { PlacedQuestion } from "../../questionnaire/questionnaire";
import { at, type Checker, type Site } from "../checker";
import { checkCondition, checkExpression } from "./expressions.rule";
import { checkJump } from "./jumps.rule";
import { checkOptions } from "./options.rule";
import { checkEarlierQuestion } from "./order.rule";
import { checkQuestionType } from "./question-type.rule";
import { checkText } from "./texts.rule";

function checkImageFrom(checker: Checker, site: Site, source: string | undefined): void {
  if (source && !(source === "item" && site.loop))
    checkEarlierQuestion(checker, at(site, "imageFrom"), source);
}

function checkQuestion(
  checker: Checker,
  site: Site,
  placed: PlacedQuestion,
  afterPage: number,
): void {
  const { question } = placed;
  for (const key of ["showIf", "requiredIf", "presetFrom"] as const) {
    if (question[key]) checkCondition(checker, at(site, key), question[key]);
  }
  for (const key of ["text", "instruction", "help", "requiredMessage", "limitMessage"] as const) {
    if (question[key]) checkText(checker, at(site, key), question[key]);
  }
  checkImageFrom(checker, site, question.imageFrom);
  checkOptions(checker, site, placed);
  checkQuestionType(checker, site, placed);

  question.checks?.forEach(({ rule, message }, index) => {
    const onNext = { ...at(site, "checks", index), before: afterPage };
    checkExpression(checker, at(onNext, "rule"), rule);
    checkText(checker, at(onNext, "message"), message);
  });
}

function checkPage(checker: Checker, part: PagePart): void {
  const { page } = part;
  const arriving = checker.siteBefore(part, ["pages", part.first]);
  const leaving = checker.siteAfter(part, arriving.path);

  checkCondition(checker, at(arriving, "showIf"), page.showIf);
  for (const key of ["title", "text", "instruction"] as const)
    checkText(checker, at(arriving, key), page[key]);
  checkImageFrom(checker, arriving, page.imageFrom);
  const hasJob = page.screenOutIf || page.endIf || page.jumps || part.parent?.block.variables;
  if (page.questions.length === 0 && !hasOwnContent(page) && !hasJob) {
    checker.report.warning(arriving.path, "has no question, text or picture, so it is never shown");
  }
  if (page.minSec && page.maxSec && page.minSec > page.maxSec) {
    checker.report.error(arriving.path, `minSec ${page.minSec} is above maxSec ${page.maxSec}`);
  }

  page.questions.forEach((question, index) => {
    const ordinal = arriving.before + index;
    const site = { ...at(arriving, "questions", index), before: ordinal };
    checkQuestion(
      checker,
      site,
      { question, page: part, loop: site.loop, ordinal },
      leaving.before,
    );
  });

  for (const key of ["screenOutIf", "endIf"] as const)
    checkCondition(checker, at(leaving, key), page[key]);
  checkText(checker, at(leaving, "closingText"), page.closingText);
  page.jumps?.forEach((jump, index) => {
    checkCondition(checker, at(leaving, "jumps", index, "if"), jump.if);
    checkJump(checker, at(leaving, "jumps", index, "to"), part, jump.to);
  });
}

export function checkPages(checker: Checker): void {
  for (const part of checker.questionnaire.outline.pages) checkPage(checker, part);
}
