import type { BlockPart, Part } from "../../questionnaire/outline";
import { at, type Checker, type Site } from "../checker";
import { checkCondition } from "./expressions.rule";
import { checkLoop } from "./loops.rule";

function checkMembers(
  { report }: Checker,
  site: Site,
  owner: BlockPart,
  key: "pages" | "blocks",
  known: ReadonlyMap<string, Part>,
) {
  const { path } = at(site, key);
  for (const id of owner.block[key] ?? []) {
    const part = known.get(id);
    if (!part) report.unknown(path, `"${id}" does not exist`, id, known.keys());
    else if (!part.parent) report.error(path, `"${id}" also contains this block, which is a cycle`);
    else if (part.parent !== owner)
      report.error(path, `"${id}" is already in block "${part.parent.code}"`);
  }
}

function checkBlock(checker: Checker, site: Site, part: BlockPart): void {
  const { report } = checker;
  const { outline } = checker.questionnaire;
  const { block, parts } = part;
  checkMembers(checker, site, part, "pages", outline.pagesById);
  checkMembers(checker, site, part, "blocks", outline.blocksById);
  if (!block.pages?.length && !block.blocks?.length)
    report.error(site.path, "has no pages and no blocks");
  if (part.first < 0) return;

  const beforeGap = parts.find((inner, index) => (parts[index + 1]?.first ?? 0) > inner.last + 1);
  const stranger = beforeGap && outline.pages[beforeGap.last + 1];
  if (stranger)
    report.error(
      site.path,
      `its pages must follow one another, but page "${stranger.code}" lies between them`,
    );

  const drawable = parts.filter((inner) => !inner.anchor).length;
  if (block.pick && block.pick > drawable)
    report.error(at(site, "pick").path, `cannot pick ${block.pick} of ${drawable}`);
  if (block.pickBy && !block.pick) report.error(site.path, "pickBy needs pick");
  checkCondition(checker, at(site, "showIf"), block.showIf);
  if (block.loop) checkLoop(checker, at(site, "loop"), part, block.loop);
}

export function checkBlocks(checker: Checker): void {
  const { project, outline } = checker.questionnaire;
  project.blocks?.forEach((block, index) => {
    const part = outline.blocksById.get(block.id);
    if (part?.block === block)
      checkBlock(checker, checker.siteBefore(part, ["blocks", index]), part);
  });
}
