import type { DecodedIdToken } from "firebase-admin/auth";
import { error as logError } from "firebase-functions/logger";

import type { Role } from "@/lib/protocol/login";
import { paths } from "@/lib/protocol/paths";
import { accountSchema, type AccountName } from "@/server/account";
import { grantEarlierProjects } from "@/server/grants";

import { db } from "../admin";
import { refusal } from "../refuse";

export interface Caller extends AccountName {
  readonly userId: string;
  readonly role: Role;
}

/** Reads the account on every call: a token stays valid for an hour after its user is disabled. */
export async function activeCaller(token: DecodedIdToken | undefined): Promise<Caller> {
  if (!token) throw refusal({ reason: "not-signed-in" });
  const stored = await db.doc(paths.user(token.uid)).get();
  const account = stored.exists ? accountSchema.parse(stored.data()) : null;
  if (!account || account.disabled) throw refusal({ reason: "account-disabled" });
  if (token.passwordVersion !== account.passwordVersion) {
    throw refusal({ reason: "sign-in-lapsed" });
  }
  const { licensee, company, userName, role } = account;
  const caller = { userId: token.uid, licensee, company, userName, role };
  // This fails while its index is being built. The next call tries again.
  if (!account.hasGrants) await grantEarlierProjects(db, caller).catch(logError);
  return caller;
}
