import type { AccountScope } from "./account-scope";
import { createProjectRecords } from "./project-records";
import type { ProjectCard } from "./project.types";
import { recordKind } from "./record";

/** Release 1.0 set `checkedAt` after a failure too. */
function fromFirstRelease(card: ProjectCard): ProjectCard {
  if (!card.problem) return card;
  return { ...card, behind: true, checkedAt: card.snapshot?.downloadedAt ?? 0 };
}

export function createProjectCardRepository(scope: AccountScope) {
  return createProjectRecords<ProjectCard>(scope, {
    name: "projects",
    kind: recordKind(),
    sharedKind: recordKind([
      (cards: ProjectCard[]) => cards.map((card) => [card.id, fromFirstRelease(card)]),
    ]),
  });
}
