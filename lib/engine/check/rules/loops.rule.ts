import { LIMITS } from "../../limits";
import type { BlockPart } from "../../questionnaire/outline";
import type { Loop } from "../../schema/block.schema";
import { asTemplate } from "../../text/template";
import { at, type Checker, type Site } from "../checker";
import { checkExpression } from "./expressions.rule";
import { checkSelection } from "./selections.rule";
import { checkPipes, checkText, checkTranslations } from "./texts.rule";

const ROSTER_TEXTS = ["title", "text", "instruction", "addLabel"] as const;

function mostRounds({ questionnaire: { candidates } }: Checker, loop: Loop): number {
  if (!loop.over) return candidates.mostTimes(loop);
  const { pick = Infinity, topOf, top = 1, always = [], roundsOf } = candidates.rules(loop.over);
  const drawn = Math.min(pick, topOf ? top : Infinity) + always.length;
  const cap = Math.min(loop.max ?? Infinity, roundsOf ? LIMITS.loopRounds : Infinity);
  return Math.min(candidates.rounds(loop).length, drawn, cap);
}

/** How often the loop runs for everybody, or 1 if answers decide that. */
function certainRounds(checker: Checker, { block: { loop } }: BlockPart): number {
  const isWholeList =
    typeof loop?.over === "string" && checker.questionnaire.candidates.rules(loop.over).list;
  return loop && (isWholeList || typeof loop.times === "number") ? mostRounds(checker, loop) : 1;
}

function checkNesting(checker: Checker, { path }: Site, { loops }: BlockPart): void {
  checker.formats.add(2);
  const rounds = loops.reduce((product, loop) => product * certainRounds(checker, loop), 1);
  if (loops.length > LIMITS.loopDepth) {
    checker.report.error(path, `lies inside ${loops.length - 1} loops: the limit is 3 loops deep`);
  } else if (rounds > LIMITS.nestedRounds) {
    checker.report.error(
      path,
      `runs ${rounds} times with the loops around it: the limit is 5,000 rounds`,
    );
  }
}

function checkRoster(
  { questionnaire: { outline }, report }: Checker,
  site: Site,
  part: BlockPart,
  loop: Loop,
): void {
  const { min = 0, max = LIMITS.loopRounds } = loop;
  if (min > max) report.error(at(site, "min").path, `${min} is above max ${max}`);
  if (loop.rotate && loop.rotate !== "none")
    report.error(
      at(site, "rotate").path,
      "a roster keeps the order in which its rounds were added",
    );

  const pages = outline.pages.slice(part.first, part.last + 1);
  const namesake = outline.pagesById.get(part.code);
  if (namesake && !pages.includes(namesake))
    report.error(
      site.path,
      `its page of cards takes the id "${part.code}", which another page has`,
    );
  for (const { page, first } of pages) {
    for (const key of ["noReturn", "maxSec"] as const) {
      if (page[key])
        report.error(
          ["pages", first, key],
          `does not work in the roster "${part.code}", whose rounds can be reopened`,
        );
    }
  }
}

function checkLabel(checker: Checker, site: Site, part: BlockPart, { label }: Loop): void {
  if (!label) return;
  const inRound = { ...checker.siteAfter(part, at(site, "label").path), loop: part };
  checkTranslations(checker, inRound.path, label);
  for (const written of typeof label === "string" ? [label] : Object.values(label))
    checkPipes(checker, inRound, asTemplate(written));
}

export function checkLoop(checker: Checker, site: Site, part: BlockPart, loop: Loop): void {
  const { report } = checker;
  const kinds = [loop.over !== undefined, loop.times !== undefined, loop.open];
  if (kinds.filter(Boolean).length !== 1)
    report.error(site.path, "needs either over or times, or else open");
  checkSelection(checker, at(site, "over"), loop.over);
  if (typeof loop.times === "string")
    checkExpression(checker, at(site, "times"), loop.times, "number");

  checkLabel(checker, site, part, loop);
  for (const key of ["itemName", ...ROSTER_TEXTS] as const)
    checkText(checker, at(site, key), loop[key]);
  if (loop.over && loop.itemName)
    report.error(at(site, "itemName").path, "does not work with over, whose items have labels");
  if (loop.open) checkRoster(checker, site, part, loop);
  for (const key of ["min", ...ROSTER_TEXTS] as const) {
    if (!loop.open && loop[key] !== undefined) report.error(at(site, key).path, "needs open");
  }

  if (part.loops.length > 1) checkNesting(checker, site, part);
  const rounds = mostRounds(checker, loop);
  if (rounds > LIMITS.loopRounds)
    report.error(
      site.path,
      `can run ${rounds} times: the limit is 100 rounds a loop, so give it a max`,
    );
}
