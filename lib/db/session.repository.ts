import type { KeyValueStore } from "@/lib/device/device.types";
import type { IssueTokenReply } from "@/lib/protocol/login";

import { deviceKey } from "./account-scope";
import { recordKind, storedRecord } from "./record";

export type Identity = Readonly<Omit<IssueTokenReply, "token">>;

/** Who is signed in on this device. It holds neither password nor token. */
export interface Session extends Identity {
  readonly signedInAt: number;
  /** The user signed in offline, and the server has not accepted them since. */
  readonly unconfirmed?: boolean;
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
