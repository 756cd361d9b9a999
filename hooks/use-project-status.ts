import type { ProjectCard } from "@/lib/db/project.types";
import { quotaProgress } from "@/lib/services/quota/quota-progress";
import { startBlock } from "@/lib/services/start-block";
import { projectSyncedAt } from "@/lib/services/update/sync-times";
import { useAppSelector } from "@/store/hooks";
import { selectInterviewCounts, selectLastSentAt, selectUnsentIn } from "@/store/interviews.slice";
import { selectLedgers, selectUpdateTimes } from "@/store/projects.slice";

import { useNow } from "./use-now";

export type ProjectStatus = ReturnType<typeof useProjectStatus>;

/** Where a project stands right now, for its card and its detail screen. */
export function useProjectStatus(project: ProjectCard) {
  const now = useNow();
  const ledgers = useAppSelector(selectLedgers);
  const times = useAppSelector(selectUpdateTimes);
  const unsent = useAppSelector((state) => selectUnsentIn(state, project.id));
  const counts = useAppSelector((state) => selectInterviewCounts(state, project.id));
  const lastSentAt = useAppSelector((state) => selectLastSentAt(state, project.id));
  return {
    now,
    counts,
    block: startBlock(project, now),
    quota: quotaProgress(project.id, project.terms, ledgers, unsent),
    lastSyncAt: Math.max(projectSyncedAt(project, times), lastSentAt ?? 0) || null,
  };
}
