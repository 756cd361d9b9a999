import type { KeyValueStore } from "@/lib/device/device.types";

export interface MemoryStore extends KeyValueStore {
  readonly values: Map<string, string>;
}

export function memoryStore(values = new Map<string, string>()): MemoryStore {
  return {
    values,
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
    getAllKeys: async () => [...values.keys()],
  };
}
