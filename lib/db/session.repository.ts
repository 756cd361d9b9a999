import type { KeyValueStore } from "@/lib/device/device.types";
import type { IssueTokenReply } from "@/lib/protocol/login";

import { deviceKey } from "./account-scope";
import { decodeRecord, encodeRecord } from "./record";

/** Who is signed in on this device. It holds neither password nor token. */
export interface Session extends Readonly<Omit<IssueTokenReply, "token">> {
  readonly signedInAt: number;
}

const KEY = deviceKey("session");

export function createSessionRepository(store: KeyValueStore) {
  return {
    read: async () => decodeRecord<Session>(await store.getItem(KEY)),
    save: (session: Session) => store.setItem(KEY, encodeRecord(session)),
    remove: () => store.removeItem(KEY),
  };
}
