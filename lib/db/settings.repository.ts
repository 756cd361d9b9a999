import type { KeyValueStore } from "@/lib/device/device.types";

import { deviceKey } from "./account-scope";
import { decodeRecord, encodeRecord } from "./record";

export interface Settings {
  readonly autoSend: boolean;
}

export const DEFAULT_SETTINGS: Settings = { autoSend: true };

const KEY = deviceKey("settings");

/** They belong to the device, since its data plan does not change with who signs in. */
export function createSettingsRepository(store: KeyValueStore) {
  return {
    read: async () => ({
      ...DEFAULT_SETTINGS,
      ...decodeRecord<Settings>(await store.getItem(KEY)),
    }),
    save: (settings: Settings) => store.setItem(KEY, encodeRecord(settings)),
  };
}
