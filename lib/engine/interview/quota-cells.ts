import { decidingPage } from "../questionnaire/deciding-page";
import type { Quota } from "../schema/project.schema";
import { holds } from "./scope";
import type { InterviewState } from "./state.types";

/** The cells that the interview falls in, of those decided by the pages from `from` up to `to`. */
export function cellsDecided(
  state: InterviewState,
  quotas: readonly Quota[],
  from: number,
  to: number,
): Quota[] {
  return quotas.filter((quota) => {
    const page = decidingPage(state.questionnaire, quota.when);
    return from <= page && page < to && holds({ state }, quota.when);
  });
}
