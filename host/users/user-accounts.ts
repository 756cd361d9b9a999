import { FirebaseAuthError } from "firebase-admin/auth";
import { FieldValue, type UpdateData } from "firebase-admin/firestore";

import { issueTokenRequestSchema, nameKey, type Role } from "@/lib/protocol/login";
import { paths } from "@/lib/protocol/paths";
import { accountSchema, userIdOf, type Account, type AccountName } from "@/server/account";
import { hashPassword } from "@/server/password";

import type { Host } from "../connection";
import { HostError } from "../host-error";

export interface NewUser extends AccountName {
  readonly password: string;
  readonly role?: Role;
}

export function describeUser({ licensee, company, userName }: AccountName): string {
  return `user "${userName.trim()}" of company "${company.trim()}" (licensee ${licensee})`;
}

const accountDoc = (host: Host, name: AccountName) => host.db.doc(paths.user(userIdOf(name)));

/** Sign-in's own schema, so that no account is made that could never sign in. */
function checkedLogin(login: NewUser) {
  const { data, error } = issueTokenRequestSchema.safeParse(login);
  if (data) return data;
  throw new HostError(
    error.issues.map(({ path, message }) => `${path.join()}: ${message}`).join("; "),
  );
}

export async function findUser(host: Host, name: AccountName): Promise<Account | null> {
  const stored = await accountDoc(host, name).get();
  return stored.exists ? accountSchema.parse(stored.data()) : null;
}

export async function addUser(host: Host, user: NewUser) {
  const { password, ...name } = checkedLogin(user);
  return createAccount(host, { ...name, role: user.role }, await hashPassword(password));
}

export async function createAccount(
  host: Host,
  { role = "interviewer", ...name }: Omit<NewUser, "password">,
  passwordHash: string,
): Promise<{ readonly userId: string }> {
  const account: Account = {
    formatVersion: 1,
    ...name,
    passwordHash,
    passwordVersion: Date.now(),
    role,
    disabled: false,
    hasGrants: true,
  };
  const doc = accountDoc(host, name);
  if ((await doc.get()).exists) throw new HostError(`There already is a ${describeUser(name)}.`);
  await doc.create({ ...account, createdAt: FieldValue.serverTimestamp() });
  return { userId: doc.id };
}

async function updateUser(host: Host, name: AccountName, change: UpdateData<Account>) {
  const doc = accountDoc(host, name);
  if (!(await doc.get()).exists) throw new HostError(`There is no ${describeUser(name)}.`);
  await doc.update(change);
}

async function endSignIns(host: Host, name: AccountName): Promise<void> {
  try {
    await host.auth.revokeRefreshTokens(userIdOf(name));
  } catch (error) {
    const neverSignedIn =
      error instanceof FirebaseAuthError && error.code === "auth/user-not-found";
    if (!neverSignedIn) throw error;
  }
}

export async function disableUser(host: Host, name: AccountName): Promise<void> {
  await updateUser(host, name, { disabled: true });
  await endSignIns(host, name);
}

export function enableUser(host: Host, name: AccountName): Promise<void> {
  return updateUser(host, name, { disabled: false });
}

export async function setPassword(host: Host, name: AccountName, password: string): Promise<void> {
  checkedLogin({ ...name, password });
  await updateUser(host, name, {
    passwordHash: await hashPassword(password),
    passwordVersion: Date.now(),
  });
  await endSignIns(host, name);
}

interface UserList {
  readonly users: readonly Account[];
  /** User documents that were edited so that they are no longer valid. */
  readonly damagedIds: readonly string[];
}

export async function listUsers(host: Host, only: Partial<AccountName> = {}): Promise<UserList> {
  const { docs } = await host.db.collection(paths.users).get();
  const read = docs.map((doc) => ({
    id: doc.id,
    account: accountSchema.safeParse(doc.data()).data,
  }));
  const users = read
    .flatMap(({ account }) => account ?? [])
    .filter(({ licensee }) => licensee === (only.licensee ?? licensee))
    .filter(({ company }) => nameKey(company) === nameKey(only.company ?? company))
    .sort(
      (a, b) =>
        a.licensee - b.licensee ||
        nameKey(a.company).localeCompare(nameKey(b.company)) ||
        a.userName.localeCompare(b.userName),
    );
  return { users, damagedIds: read.filter(({ account }) => !account).map(({ id }) => id) };
}
