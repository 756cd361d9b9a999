import { questionType } from "../../question-types";
import { selectionSources } from "../../questionnaire/candidates";
import { own } from "../../records";
import type { Selection, SelectionRules } from "../../schema/selection.schema";
import { at, type Checker, type Site } from "../checker";
import { checkCondition } from "./expressions.rule";
import { checkEarlierQuestion, checkLoopIsEarlier } from "./order.rule";
import { checkCodes } from "./references.rule";
import { loopBehind, meansOneRound } from "./rounds.rule";
import { checkPipes } from "./texts.rule";

function checkSource(checker: Checker, site: Site, id: string, rules: SelectionRules): void {
  const placed = checkEarlierQuestion(checker, site, id);
  if (!placed || checker.isPatched(placed)) return;
  const { kind } = questionType(placed.question.type);
  if (kind !== "code" && kind !== "codes" && kind !== "byOption") {
    checker.report.error(site.path, `${id} has no options to take`);
  } else if (id === rules.ratedIn && kind !== "byOption") {
    checker.report.error(site.path, `${id} has no rated rows`);
  } else if (id === rules.ratedIn) {
    const columns = checker.questionnaire.candidates
      .columns(placed.question)
      .filter(({ type }) => !type);
    checkCodes(checker, at(site, "ratings"), id, columns, rules.ratings ?? []);
  }
}

function checkRoundsOf(checker: Checker, site: Site, { roundsOf, list }: SelectionRules): void {
  if (!roundsOf) return;
  const { report, questionnaire } = checker;
  const loops = [...questionnaire.outline.blocksById.values()].filter(({ block }) => block.loop);
  const loop = loops.find(({ code }) => code === roundsOf);
  if (list) report.error(site.path, "takes either list or roundsOf");
  if (loop) checkLoopIsEarlier(checker, site, loop);
  else
    report.unknown(
      site.path,
      `the loop ${roundsOf} does not exist`,
      roundsOf,
      loops.map(({ code }) => code),
    );
}

export function checkSelection(
  checker: Checker,
  site: Site,
  selection: Selection | undefined,
): void {
  if (selection === undefined) return;
  const { report } = checker;
  const { project, candidates, questions } = checker.questionnaire;
  const lists = Object.keys(project.lists ?? {});
  if (typeof selection === "string" && !lists.includes(selection) && !questions.has(selection)) {
    const cause = `the list or question ${selection} does not exist`;
    return report.unknown(site.path, cause, selection, [...lists, ...questions.keys()]);
  }

  const rules = candidates.rules(selection);
  const sources = selectionSources(rules);
  if (rules.list && !own(project.lists, rules.list)) {
    report.unknown(site.path, `the list ${rules.list} does not exist`, rules.list, lists);
  }
  checkRoundsOf(checker, site, rules);
  if (!rules.list && !rules.roundsOf && sources.length === 0)
    report.error(site.path, "names neither a list nor a question");
  if (!rules.ratedIn !== !rules.ratings) report.error(site.path, "ratedIn and ratings go together");
  if (rules.top && !rules.topOf) report.error(site.path, "top needs topOf");
  if (rules.pickBy && !rules.pick) report.error(site.path, "pickBy needs pick");
  for (const id of sources) checkSource(checker, site, id, rules);

  const options = candidates.selected(selection);
  const inner = loopBehind(checker, options);
  const outer = inner?.loops.at(-2);
  if (inner && outer && !meansOneRound(checker, site, outer)) {
    report.error(
      site.path,
      `"${inner.code}" repeats in each round of "${outer.code}", so take its rounds inside that loop, or inside a loop over its rounds`,
    );
  }
  checkCodes(
    checker,
    at(site, "always"),
    rules.list ?? rules.roundsOf ?? sources.join(" or "),
    options,
    rules.always ?? [],
  );
  checkCondition(checker, { ...at(site, "where"), options }, rules.where);
  // A list's conditions and piped labels are worked out wherever the list is used.
  const itemSite = { ...site, options };
  for (const item of options.filter(({ fromLoop, fromFile }) => !fromLoop && !fromFile)) {
    checkCondition(checker, itemSite, item.showIf);
    for (const text of [item.label, item.oppositeLabel]) checkPipes(checker, itemSite, text);
  }
}
