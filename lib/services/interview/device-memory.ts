import type { AccountScope } from "@/lib/db/account-scope";
import { createDeviceMemoryRepository } from "@/lib/db/device-memory.repository";
import type { InterviewSummary } from "@/lib/db/interview.types";
import { countsTowardQuota, type DeviceMemory, type InterviewRun } from "@/lib/engine";

const reservesItsName = ({ practice, outcome }: InterviewSummary) =>
  !practice && (outcome === null || outcome === "complete");

export function createDeviceMemory(scope: AccountScope, unsent: () => readonly InterviewSummary[]) {
  const { read, save } = createDeviceMemoryRepository(scope);
  return {
    /** Includes the names of paused interviews, which are not in the stored memory yet. */
    async recall(projectId: string, interviewId: string): Promise<DeviceMemory> {
      const memory = await read(projectId);
      const unsentNames = unsent()
        .filter((other) => other.projectId === projectId && other.id !== interviewId)
        .filter(reservesItsName)
        .flatMap(({ label }) => label ?? []);
      return { ...memory, labels: [...memory.labels, ...unsentNames] };
    },

    /** What a respondent answered unattended is never carried into the next interview. */
    async remember(projectId: string, ended: InterviewRun, unattended: boolean) {
      const before = await read(projectId);
      const after = ended.remember(before);
      await save(projectId, unattended ? { ...after, carried: before.carried } : after);
    },

    /** A deleted interview gives up its name, so that doing it again raises no warning. */
    async forget(deleted: InterviewSummary) {
      const { projectId, label } = deleted;
      if (label === null || !countsTowardQuota(deleted)) return;
      const memory = await read(projectId);
      await save(projectId, { ...memory, labels: memory.labels.filter((name) => name !== label) });
    },
  };
}
