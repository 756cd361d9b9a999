import type { KeyValueStore } from "@/lib/device/device.types";

import { deviceKey } from "./account-scope";
import { recordKind, storedRecord } from "./record";

export interface Settings {
  readonly autoSend: boolean;
}

export const DEFAULT_SETTINGS: Settings = { autoSend: true };

const SETTINGS_RECORD = recordKind<Settings>();

/** They belong to the device, since its data plan does not change with who signs in. */
export function createSettingsRepository(store: KeyValueStore) {
  const stored = storedRecord(SETTINGS_RECORD, store, deviceKey("settings"));
  return {
    read: async () => ({ ...DEFAULT_SETTINGS, ...(await stored.read()).record }),
    save: stored.write,
  };
}
