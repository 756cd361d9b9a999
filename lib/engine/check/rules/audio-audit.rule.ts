import { namesByRound } from "../../expressions/rounds";
import { decidingPage } from "../../questionnaire/deciding-page";
import { dependenciesOf } from "../../questionnaire/dependencies";
import { findPart } from "../../questionnaire/outline";
import type { PlacedQuestion } from "../../questionnaire/questionnaire";
import type { Checker } from "../checker";
import { checkExpression } from "./expressions.rule";

const isFilledIn = ({ question }: PlacedQuestion) =>
  question.preset !== undefined || Boolean(question.presetFrom || question.carry);

export function checkAudioAudit(checker: Checker): void {
  const { questionnaire, report } = checker;
  const { audioAudit, pages } = questionnaire.project;
  if (!audioAudit) return;

  const path = ["audioAudit", "consent"];
  checkExpression(checker, { path, before: Infinity }, audioAudit.consent);
  // The checks below follow variables, which needs every expression to be sound.
  if (report.problems()[0]?.severity === "error") return;

  const read = [
    ...dependenciesOf(questionnaire, questionnaire.parse(audioAudit.consent)).questions,
  ];
  if (read.every(isFilledIn)) {
    const cause = "must read a question that the respondent answers, with no preset and no carry";
    return report.error(path, cause);
  }

  for (const name of namesByRound(questionnaire.parse(audioAudit.consent))) {
    const cause = `${name} is asked in a loop, where one yes would count for all; ask it outside the loop`;
    if (questionnaire.questions.get(name)?.loop) return report.error(path, cause);
  }

  const consentPage = decidingPage(questionnaire, audioAudit.consent);
  if (consentPage === pages.length - 1) report.error(path, "no page follows the consent");
  audioAudit.pages?.forEach((id, index) => {
    const place = ["audioAudit", "pages", index];
    const part = findPart(questionnaire.outline, id);
    const known = pages.map((page) => page.id);
    if (!part) report.unknown(place, `the page or block ${id} does not exist`, id, known);
    else if (part.last <= consentPage) report.error(place, `${id} does not come after the consent`);
  });
}
