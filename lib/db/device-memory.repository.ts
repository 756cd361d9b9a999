import { EMPTY_MEMORY, type DeviceMemory } from "@/lib/engine";

import type { AccountScope } from "./account-scope";
import { recordKind, storedRecord } from "./record";

const MEMORY_RECORD = recordKind<DeviceMemory>();

/** What one interview of a project leaves for the next: balance counts, carried answers, names. */
export function createDeviceMemoryRepository({ store, key }: AccountScope) {
  const memoryOf = (projectId: string) =>
    storedRecord(MEMORY_RECORD, store, key(`memory/${projectId}`));
  return {
    read: async (projectId: string) => (await memoryOf(projectId).read()).record ?? EMPTY_MEMORY,
    save: (projectId: string, memory: DeviceMemory) => memoryOf(projectId).write(memory),
  };
}
