import { rotates } from "../../ordering/arrange";
import { blocksAround, isWithin, type BlockPart, type Part } from "../../questionnaire/outline";
import type { PlacedQuestion } from "../../questionnaire/questionnaire";
import type { Checker, Site } from "../checker";

/** The block whose rotation can put `later` ahead of `earlier`, if there is one. */
function blockThatSwaps(earlier: Part, later: Part): BlockPart | undefined {
  const shared = blocksAround(later).find((block) => isWithin(earlier, block));
  if (!shared || !rotates(shared.block.rotate)) return undefined;

  const { parts } = shared;
  const from = parts.findIndex((part) => isWithin(earlier, part));
  const to = parts.findIndex((part) => isWithin(later, part));
  const stayPut = (some: readonly (Part | undefined)[]) => some.every((part) => part?.anchor);
  const isSafe =
    from === to ||
    stayPut(parts.slice(0, from + 1)) ||
    stayPut(parts.slice(to)) ||
    stayPut([parts[from], parts[to]]);
  return isSafe ? undefined : shared;
}

export function checkIsEarlier(
  { report }: Checker,
  site: Site,
  { question, ordinal, page }: PlacedQuestion,
): void {
  const { id } = question;
  if (ordinal === site.before && site.path[2] === "questions" && page === site.part) {
    report.error(site.path, `${id} depends on itself, which is a cycle`);
  } else if (ordinal >= site.before) {
    report.error(site.path, `${id} comes later, so it has no answer yet`);
  } else {
    const block = site.part && blockThatSwaps(page, site.part);
    if (block) report.error(site.path, `${id} may come later, since block "${block.code}" rotates`);
  }
}

/** A loop's rounds can be read from inside it, and once it is behind. */
export function checkLoopIsEarlier(
  { report }: Checker,
  { part, loop: around, path }: Site,
  loop: BlockPart,
): void {
  if (!part || around?.loops.includes(loop)) return;
  const block = blockThatSwaps(loop, part);
  const isBehind = loop.last < part.first || (around === part && isWithin(loop, part));
  if (!isBehind) report.error(path, `the loop "${loop.code}" comes later, so it has no rounds yet`);
  else if (block)
    report.error(path, `"${loop.code}" may come later, since block "${block.code}" rotates`);
}

/** The question that a property names, if it exists. */
export function checkEarlierQuestion(
  checker: Checker,
  site: Site,
  id: string,
): PlacedQuestion | undefined {
  const { questions } = checker.questionnaire;
  const placed = questions.get(id);
  if (placed) checkIsEarlier(checker, site, placed);
  else checker.report.unknown(site.path, `${id} does not exist`, id, questions.keys());
  return placed;
}
