import type { KeyValueStore } from "@/lib/device/device.types";
import type { IssueTokenReply } from "@/lib/protocol/login";

import { deviceKey } from "./account-scope";
import { recordKind, storedRecord } from "./record";

/** Who is signed in on this device. It holds neither password nor token. */
export interface Session extends Readonly<Omit<IssueTokenReply, "token">> {
  readonly signedInAt: number;
}

const SESSION_RECORD = recordKind<Session>();

export function createSessionRepository(store: KeyValueStore) {
  const stored = storedRecord(SESSION_RECORD, store, deviceKey("session"));
  return {
    read: async () => (await stored.read()).record,
    /** Beside a newer app's session, signing in still works, and lasts until the app closes. */
    async save(session: Session) {
      if (!(await stored.isNewer())) await stored.write(session);
    },
    remove: stored.remove,
  };
}
