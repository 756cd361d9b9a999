import { rotates } from "../../ordering/arrange";
import { blocksAround, findPart, isRoster, isWithin, type Part } from "../../questionnaire/outline";
import type { Checker, Site } from "../checker";

export function checkJump(
  { questionnaire: { outline }, report }: Checker,
  { path }: Site,
  from: Part,
  id: string,
): void {
  const target = findPart(outline, id);
  if (!target) {
    return report.unknown(path, `the page or block "${id}" does not exist`, id, [
      ...outline.pagesById.keys(),
      ...outline.blocksById.keys(),
    ]);
  }
  if (target.first <= from.last) {
    return report.error(path, `"${id}" does not come later, and jumping back would make a cycle`);
  }

  const left = blocksAround(from).find((block) => isRoster(block) && !isWithin(target, block));
  if (left) {
    return report.error(
      path,
      `"${id}" lies outside the roster "${left.code}", which only its page of cards can leave`,
    );
  }

  const around = blocksAround(target);
  const shared = around.find((block) => isWithin(from, block));
  const entered = around.filter((block) => !isWithin(from, block));
  const unsteady =
    entered.find(({ block }) => block.loop) ??
    [...entered, shared].find((part) => part && (rotates(part.block.rotate) || part.block.pick));
  if (unsteady) {
    const cause = `"${id}" has no fixed place, since block "${unsteady.code}" rotates, picks or repeats`;
    report.add("error", path, cause, {
      suggestion: unsteady === shared ? undefined : unsteady.code,
    });
  }
}
