import type { AccountScope } from "@/lib/db/account-scope";
import { createSnapshotRepository } from "@/lib/db/snapshot.repository";
import { createStimulusRepository } from "@/lib/db/stimulus.repository";

import type { ProjectService } from "../project.service";
import type { LocalWork } from "./update.types";

interface CleanUpContext {
  readonly scope: AccountScope;
  readonly projects: ProjectService;
  readonly work: LocalWork;
}

/**
 * Removes the snapshots and stimuli that nothing points to. While any record is unreadable it may
 * be the one that points, so then nothing goes.
 */
export async function cleanUp({ scope, projects, work }: CleanUpContext): Promise<void> {
  const snapshots = createSnapshotRepository(scope);
  const isCurrent = (id: string) => projects.currentSnapshotIds()?.includes(id) ?? true;

  const superseded = (await snapshots.ids()).filter((id) => !isCurrent(id));
  if (superseded.length > 0) {
    const inUse = await work.snapshotsInUse();
    if (!inUse.complete) return;
    for (const id of superseded) {
      if (!inUse.ids.has(id) && !isCurrent(id)) await snapshots.remove(id);
    }
  }

  const fileLists = await Promise.all((await snapshots.ids()).map(snapshots.readFiles));
  if (fileLists.includes(null)) return;
  const pathsInUse = fileLists.flatMap((paths) => Object.values(paths ?? {}));
  await createStimulusRepository(scope).removeAllBut(pathsInUse);
}
