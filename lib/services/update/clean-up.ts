import type { AccountScope } from "@/lib/db/account-scope";
import { createVersionRepository } from "@/lib/db/version.repository";
import { createStimulusRepository } from "@/lib/db/stimulus.repository";

import type { ProjectService } from "../project.service";
import type { LocalWork } from "./update.types";

interface CleanUpContext {
  readonly scope: AccountScope;
  readonly projects: ProjectService;
  readonly work: LocalWork;
}

/**
 * Removes the versions and stimuli that nothing points to. While any record is unreadable it may
 * be the one that points, so then nothing goes.
 */
export async function cleanUp({ scope, projects, work }: CleanUpContext): Promise<void> {
  const versions = createVersionRepository(scope);
  const isCurrent = (id: string) => projects.currentVersionIds()?.includes(id) ?? true;

  const superseded = (await versions.ids()).filter((id) => !isCurrent(id));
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
}
