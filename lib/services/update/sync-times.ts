import type { ProjectCard, ProjectProblem } from "@/lib/db/project.types";
import type { UpdateTimes } from "@/lib/db/update-times.repository";

import type { UpdateState } from "./update.types";

/** When the device was last known to hold the project as the server has it, or 0 for never. */
export function projectSyncedAt(card: ProjectCard, { endedAt }: UpdateTimes): number {
  return card.behind || !card.snapshot ? card.checkedAt : Math.max(card.checkedAt, endedAt);
}

/** When an update last succeeded as a whole, or 0 for never. */
export function accountSyncedAt(cards: readonly ProjectCard[], times: UpdateTimes): number {
  // Release 1.0 kept its times on the cards alone, and gave no card a `source`.
  const earlier = cards.filter(({ source }) => !source).map(({ checkedAt }) => checkedAt);
  const latest = Math.max(0, ...cards.map((card) => projectSyncedAt(card, times)));
  return Math.min(latest, Math.max(times.syncedAt, ...earlier));
}

export const isConnectionProblem = (problem?: ProjectProblem | null) =>
  problem?.kind === "file" && problem.trouble === "connection";

export function lostConnection({ stop, projects }: UpdateState): boolean {
  const fileLost = projects.some(({ outcome }) => isConnectionProblem(outcome?.problem));
  return fileLost || stop === "connection" || stop === "timeout";
}
