import { deviceKey, type AccountScope } from "./account-scope";
import { recordKind, storedRecord } from "./record";

export interface Settings {
  readonly autoSend: boolean;
}

export const DEFAULT_SETTINGS: Settings = { autoSend: true };

const SETTINGS_RECORD = recordKind<Settings>();

export function createSettingsRepository({ store, key }: AccountScope) {
  const own = storedRecord(SETTINGS_RECORD, store, key("settings"));
  // The first release kept one choice for the whole device. It holds until an account makes its own.
  const shared = storedRecord(SETTINGS_RECORD, store, deviceKey("settings"));
  return {
    async read(): Promise<Settings> {
      const stored = (await own.read()).record ?? (await shared.read()).record;
      return { ...DEFAULT_SETTINGS, ...stored };
    },
    save: own.write,
  };
}
