import type { ProjectCard } from "@/lib/db/project.types";

import type { ProjectService } from "../project.service";
import type { LocalInterview } from "../quota/quota-counts";
import { emptyCard, rowOf } from "./card-changes";
import type { ProjectUpdate } from "./update.types";

function withdrawnCard(card: ProjectCard, hasUnsent: boolean): ProjectCard {
  const withdrawal = { withdrawn: true, unseenChange: "withdrawn" } as const;
  if (!hasUnsent) return { ...emptyCard(card.id, card.title), ...withdrawal, removed: true };
  if (card.withdrawn && !card.removed) return card;
  const terms = card.terms && { ...card.terms, status: "closed" as const };
  return { ...card, ...withdrawal, terms, problem: null, source: undefined, removed: undefined };
}

/** Removes the projects that are no longer assigned. One with unsent work stays, and is closed. */
export async function withdrawProjects(
  ids: readonly string[],
  projects: ProjectService,
  unsent: () => readonly LocalInterview[],
): Promise<ProjectUpdate[]> {
  for (const id of ids) {
    await projects.changeCard(id, (card) => {
      const interview = unsent().find(({ projectId }) => projectId === id);
      // An interview has no card when it was restored after the loss of the store.
      const known = card ?? (interview && emptyCard(id, interview.projectTitle));
      return known && withdrawnCard(known, interview !== undefined);
    });
  }
  const unseen = projects.unseen.get();
  return unseen.filter((card) => card.withdrawn).map((card) => rowOf(card, unsent()));
}
