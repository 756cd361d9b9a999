import type { KeyValueStore } from "@/lib/device/device.types";
import type { AppLanguage } from "@/lib/engine/text/catalogue.types";
import { toAppLanguage } from "@/utils/app-language";

import { deviceKey } from "./account-scope";
import { recordKind, storedRecord } from "./record";

const LANGUAGE_RECORD = recordKind<{ readonly chosen: string | null }>();

/** The choice belongs to the device, since Sign-in needs it. Null follows the device's language. */
export function createLanguageRepository(store: KeyValueStore) {
  const stored = storedRecord(LANGUAGE_RECORD, store, deviceKey("language"));
  return {
    read: async () => toAppLanguage((await stored.read()).record?.chosen) ?? null,
    save: (chosen: AppLanguage | null) => stored.write({ chosen }),
  };
}
