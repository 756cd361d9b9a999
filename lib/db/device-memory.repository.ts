import { EMPTY_MEMORY, type DeviceMemory } from "@/lib/engine";

import type { AccountScope } from "./account-scope";
import { decodeRecord, encodeRecord } from "./record";

/** What one interview of a project leaves for the next: balance counts, carried answers, names. */
export function createDeviceMemoryRepository({ store, key }: AccountScope) {
  const keyOf = (projectId: string) => key(`memory/${projectId}`);
  return {
    read: async (projectId: string) =>
      decodeRecord<DeviceMemory>(await store.getItem(keyOf(projectId))) ?? EMPTY_MEMORY,
    save: (projectId: string, memory: DeviceMemory) =>
      store.setItem(keyOf(projectId), encodeRecord(memory)),
  };
}
