import type { DecodedIdToken } from "firebase-admin/auth";
import type { DocumentData } from "firebase-admin/firestore";

import { companySpellings, type Role } from "@/lib/protocol/login";
import { paths } from "@/lib/protocol/paths";
import { accountSchema } from "@/server/account";

import { db } from "../admin";
import { refusal } from "../refuse";

export interface Caller {
  readonly userId: string;
  readonly licensee: number;
  readonly company: string;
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
  const { licensee, company, role } = account;
  return { userId: token.uid, licensee, company, role };
}

/** The rules' test for reading a project. The Admin SDK skips the rules. */
export function isAssigned(caller: Caller, project: DocumentData): boolean {
  return (
    project.licensee === caller.licensee &&
    companySpellings(caller.company).some((spelling) => spelling === project.company)
  );
}
