import type { Host } from "@/host/connection";
import { createAccount, type NewUser } from "@/host/users/user-accounts";
import { hashPassword } from "@/server/password";

const LOW_COST = { N: 16, r: 8, p: 1 };

/** As `addUser`, but with a hash that is quick to make and to check. Tests add hundreds of users. */
export async function addTestUser(host: Host, { password, ...user }: NewUser) {
  return createAccount(host, user, await hashPassword(password, LOW_COST));
}
