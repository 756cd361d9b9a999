import type { ProjectCard } from "@/lib/db/project.types";
import type { Clock } from "@/lib/device/device.types";

import type { ProjectService } from "../project.service";
import type { LocalInterview } from "../quota/quota-counts";
import type { LocalWork, ProjectUpdate } from "./update.types";

interface WithdrawalContext {
  readonly projects: ProjectService;
  readonly work: LocalWork;
  readonly clock: Clock;
}

/** An interview can outlive its card, as when it is restored after the loss of the store. */
function cardFor({ projectId: id, projectTitle: title }: LocalInterview): ProjectCard {
  const nothing = { terms: null, snapshot: null, problem: null };
  return { id, title, description: "", ...nothing, withdrawn: false, checkedAt: 0 };
}

/** Takes away the projects that are no longer assigned. One with unsent work stays, closed. */
export async function withdrawProjects(
  assignedIds: readonly string[],
  context: WithdrawalContext,
): Promise<ProjectUpdate[]> {
  const { projects, work, clock } = context;
  const unsent = work.unsent().filter(({ projectId }) => !assignedIds.includes(projectId));
  const gone = projects.cards.get().filter(({ id }) => !assignedIds.includes(id));
  for (const interview of unsent) {
    if (!gone.some(({ id }) => id === interview.projectId)) gone.push(cardFor(interview));
  }

  const news: ProjectUpdate[] = [];
  for (const card of gone) {
    const unsentCount = unsent.filter(({ projectId }) => projectId === card.id).length;
    if (unsentCount === 0) {
      await projects.removeCard(card.id);
    } else {
      const terms = card.terms && { ...card.terms, status: "closed" as const };
      const checkedAt = clock.now();
      await projects.saveCards([{ ...card, terms, problem: null, withdrawn: true, checkedAt }]);
    }
    if (card.withdrawn && unsentCount > 0) continue;
    news.push({
      id: card.id,
      title: card.title,
      download: null,
      outcome: {
        change: "withdrawn",
        version: card.snapshot?.version ?? null,
        closed: true,
        problem: null,
        fontMissing: false,
        unsentCount,
      },
    });
  }
  return news;
}
