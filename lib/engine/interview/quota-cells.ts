import { rotates } from "../ordering/arrange";
import { dependenciesOf } from "../questionnaire/dependencies";
import { blocksAround, type PagePart } from "../questionnaire/outline";
import type { Questionnaire } from "../questionnaire/questionnaire";
import type { Quota } from "../schema/project.schema";
import { holds } from "./scope";
import type { InterviewState } from "./state.types";

const decidedAfter = new WeakMap<Quota, number>();

/** Pages of a block that rotates or repeats are all behind only once the block is. */
function lastPageWith(page: PagePart): number {
  const mixed = blocksAround(page).filter(({ block }) => block.loop || rotates(block.rotate));
  return (mixed.at(-1) ?? page).last;
}

/** A cell is judged only once all that it reads was asked, since `Q1 != 1` holds before that too. */
function decidingPage(questionnaire: Questionnaire, quota: Quota): number {
  let last = decidedAfter.get(quota);
  if (last === undefined) {
    const { questions } = dependenciesOf(questionnaire, questionnaire.parse(quota.when));
    last = [...questions].reduce((latest, { page }) => Math.max(latest, lastPageWith(page)), 0);
    decidedAfter.set(quota, last);
  }
  return last;
}

/** The cells that the interview falls in, of those decided by the pages from `from` up to `to`. */
export function cellsDecided(
  state: InterviewState,
  quotas: readonly Quota[],
  from: number,
  to: number,
): Quota[] {
  return quotas.filter((quota) => {
    const page = decidingPage(state.questionnaire, quota);
    return from <= page && page < to && holds({ state }, quota.when);
  });
}
