import type { AccountScope } from "@/lib/db/account-scope";
import { createListRepository } from "@/lib/db/list.repository";
import { createVersionRepository } from "@/lib/db/version.repository";
import { createStimulusRepository } from "@/lib/db/stimulus.repository";

import type { AssignmentService } from "../assignments/assignment.service";
import type { ProjectService } from "../project.service";
import type { LocalWork } from "./update.types";

interface CleanUpContext {
  readonly scope: AccountScope;
  readonly projects: ProjectService;
  readonly assignments: AssignmentService;
  readonly work: LocalWork;
}

/**
 * Removes the assignments, versions, stimuli and lists that nothing points to. An unreadable record
 * might point to any of them, so nothing is removed while there is one.
 */
export async function cleanUp({
  scope,
  projects,
  assignments,
  work,
}: CleanUpContext): Promise<void> {
  const versions = createVersionRepository(scope);
  const isCurrent = (id: string) => projects.currentVersionIds()?.includes(id) ?? true;

  if (projects.currentVersionIds()) {
    const cards = projects.cards.get().filter(({ withdrawn }) => !withdrawn);
    const assigned = cards.filter(({ snapshot, behind }) => snapshot?.assignments || behind);
    await assignments.keepOnly(assigned.map(({ id }) => id));
  }

  const stored = await versions.ids();
  const current = new Set(projects.currentVersionIds() ?? stored);
  const superseded = stored.filter((id) => !current.has(id));
  if (superseded.length > 0) {
    const inUse = await work.versionsInUse();
    if (!inUse.complete) return;
    for (const id of superseded) {
      if (!inUse.ids.has(id) && !isCurrent(id)) await versions.remove(id);
    }
  }

  const fileLists = await Promise.all((await versions.ids()).map(versions.readFiles));
  if (fileLists.includes(null)) return;
  const pathsInUse = fileLists.flatMap((paths) => Object.values(paths ?? {}));
  await createStimulusRepository(scope).removeAllBut(pathsInUse);
  await createListRepository(scope).removeAllBut(pathsInUse);
}
