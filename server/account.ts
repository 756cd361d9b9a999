import { createHash } from "node:crypto";
import { z } from "zod";

import { accountKey, ROLES } from "@/lib/protocol/login";

/** The document `users/{userId}`. */
export const accountSchema = z.object({
  formatVersion: z.literal(1),
  licensee: z.int(),
  company: z.string(),
  userName: z.string(),
  passwordHash: z.string(),
  role: z.enum(ROLES),
  /**
   * As in the rules, anything but `false` means disabled, so that "true" typed as a string also
   * locks.
   */
  disabled: z.boolean().catch(true),
  /** When the password was set. Tokens carry it, so a new password ends older sign-ins at once. */
  passwordVersion: z.int(),
  /** Missing in an account of release 1.0, until `grantEarlierProjects` has run for it. */
  hasGrants: z.boolean().optional(),
});
export type Account = z.infer<typeof accountSchema>;

export type AccountName = Pick<Account, "licensee" | "company" | "userName">;

/** Derived from the name, so sign-in needs no query and one name can never exist twice. */
export function userIdOf(name: AccountName): string {
  return createHash("sha256").update(accountKey(name)).digest("hex").slice(0, 32);
}
