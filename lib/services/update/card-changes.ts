import type { ProjectCard, UnseenChange } from "@/lib/db/project.types";
import type { ProjectNote } from "@/lib/protocol/project-list";

import type { LocalInterview } from "../quota/quota-counts";
import type { ProjectOutcome, ProjectUpdate } from "./update.types";

export function emptyCard(id: string, title: string): ProjectCard {
  const nothing = { terms: null, snapshot: null, problem: null };
  return { id, title, description: "", ...nothing, withdrawn: false, checkedAt: 0 };
}

export const isClosed = ({ terms }: Pick<ProjectCard, "terms">) => terms?.status === "closed";

function changeBetween(before: ProjectCard, after: ProjectCard): UnseenChange | undefined {
  if (!before.snapshot && after.snapshot) return "new";
  if (before.withdrawn !== after.withdrawn || isClosed(before) !== isClosed(after)) {
    return isClosed(after) ? "closed" : "reopened";
  }
  const shown = ({ title, description, terms, snapshot, lastNoteAt }: ProjectCard) =>
    JSON.stringify([title, description, terms, snapshot?.id, lastNoteAt]);
  // An earlier change that has not been seen says more than "updated" does.
  return (
    before.unseenChange ??
    (after.snapshot && shown(before) !== shown(after) ? "updated" : undefined)
  );
}

/** Applies `changes`, and records in the same card what the interviewer has yet to see. */
export function changedCard(before: ProjectCard, changes: Partial<ProjectCard>): ProjectCard {
  const after = { ...before, ...changes };
  return { ...after, unseenChange: changeBetween(before, after) };
}

/** Someone who is new to a project needs only the latest of its notes. */
export function addedNotes(
  before: ProjectCard,
  notes: readonly ProjectNote[],
): Partial<ProjectCard> {
  const added = before.snapshot ? notes : notes.slice(-1);
  const last = added.at(-1);
  return last
    ? { unreadNotes: [...(before.unreadNotes ?? []), ...added], lastNoteAt: last.at }
    : {};
}

export function outcomeOf(card: ProjectCard, unsentCount = 0): ProjectOutcome {
  return {
    change: card.unseenChange ?? "unchanged",
    version: card.snapshot?.version ?? null,
    closed: isClosed(card),
    problem: card.problem,
    fontMissing: false,
    unsentCount,
    notes: card.unreadNotes ?? [],
  };
}

/** The row that reports a card's unseen change. */
export function rowOf(card: ProjectCard, unsent: readonly LocalInterview[]): ProjectUpdate {
  const unsentCount = unsent.filter(({ projectId }) => projectId === card.id).length;
  return { id: card.id, title: card.title, download: null, outcome: outcomeOf(card, unsentCount) };
}
