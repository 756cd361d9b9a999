import type { DeviceCore } from "@/lib/device/device.types";
import { accountKey } from "@/lib/protocol/login";
import { shortHash } from "@/utils/short-hash";

import { deviceKey } from "./account-scope";
import { recordKind, storedRecord } from "./record";
import type { Identity } from "./session.repository";

export type LoginName = Pick<Identity, "licensee" | "company" | "userName">;

/** What it takes to check a user's password with no server. It does not hold the password. */
export interface PasswordCheck {
  readonly identity: Identity;
  readonly salt: string;
  readonly cost: { readonly N: number; readonly r: number; readonly p: number };
  readonly wrongTries: number;
}

const CHECK_RECORD = recordKind<PasswordCheck>();

/**
 * The hash lies in the system's keychain, and the rest in the store. iOS keeps the keychain when
 * the app is removed, so a fresh install must not be able to use the hash alone.
 */
export function createPasswordCheckRepository(
  { store, secrets }: Pick<DeviceCore, "store" | "secrets">,
  name: LoginName,
) {
  const id = shortHash(accountKey(name));
  const stored = storedRecord(CHECK_RECORD, store, deviceKey(`password-checks/${id}`));
  const hashKey = `password-check-${id}`;

  return {
    read: async () => (await stored.read()).record,
    readHash: () => secrets.getItem(hashKey),
    save: stored.write,
    saveHash: (hash: string) => secrets.setItem(hashKey, hash),
    async remove() {
      await stored.remove();
      await secrets.removeItem(hashKey);
    },
  };
}
