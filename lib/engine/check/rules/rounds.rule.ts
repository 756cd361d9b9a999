import type { Candidate } from "../../questionnaire/candidates";
import type { BlockPart } from "../../questionnaire/outline";
import { loopOf } from "../../questionnaire/names";
import type { Checker, Site } from "../checker";

type Within = Pick<Site, "loop" | "options">;

/** The loop whose rounds these options or items are, if they come from `roundsOf`. */
export const loopBehind = ({ questionnaire }: Checker, items: readonly Candidate[] | undefined) =>
  questionnaire.outline.blocksById.get(items?.find((item) => item.fromLoop)?.fromLoop ?? "");

/** Whether a name of this loop means one round here. With no loop, there is only one value anyway. */
export function meansOneRound(
  checker: Checker,
  site: Within,
  loop: BlockPart | undefined,
): boolean {
  if (!loop || loop === site.loop) return true;
  const { candidates } = checker.questionnaire;
  const known = [site.loop, loopBehind(checker, site.options)].flatMap((each) => each?.loops ?? []);
  return loop.loops.every((level) => known.some((each) => candidates.sameItems(each, level)));
}

/** What may follow the dot after something that stands for a round of this loop, as in `WHO.AGE`. */
export function namesInRound(checker: Checker, loop: BlockPart): string[] {
  const { questionnaire } = checker;
  const names = [...questionnaire.questions.keys(), ...questionnaire.variables.keys()].filter(
    (name) =>
      loopOf(questionnaire, name)?.loops.some((level) =>
        questionnaire.candidates.sameItems(level, loop),
      ),
  );
  return ["roundNumber", ...names];
}
