import path from "node:path";

import type { Role } from "@/lib/protocol/login";
import type { AccountName } from "@/server/account";
import { countOf } from "@/utils/format";

import { note, print } from "../terminal/output";
import { askNewPassword } from "../terminal/prompts";
import { table } from "../terminal/table";
import { importUsers, readUserNames } from "../users/import-users";
import {
  addUser,
  describeUser,
  disableUser,
  enableUser,
  listUsers,
  setPassword,
} from "../users/user-accounts";
import { openHost, type FirebaseOption } from "./open-host";

type UserOptions = FirebaseOption & Omit<AccountName, "userName">;

export async function add(userName: string, options: UserOptions & { readonly role: Role }) {
  const host = await openHost(options);
  const user = { ...options, userName, password: await askNewPassword() };
  await addUser(host, user);
  print(`Added ${describeUser(user)}.`);
}

export async function importSheet(file: string, options: UserOptions & { readonly out?: string }) {
  const userNames = await readUserNames(file);
  const { dir, name } = path.parse(file);
  const passwordFile = options.out ?? path.join(dir, `${name}-passwords.csv`);
  const added = await importUsers(await openHost(options), options, userNames, passwordFile);
  const kept = userNames.length - added;
  print(`Added ${countOf(added, "user")}.${kept > 0 ? ` ${kept} already existed.` : ""}`);
  if (added > 0) print(`Their passwords are in ${passwordFile}. Hand them out, then delete it.`);
}

export async function disable(userName: string, options: UserOptions) {
  const name = { ...options, userName };
  await disableUser(await openHost(options), name);
  print(`Disabled ${describeUser(name)}. Unsent interviews stay on their device.`);
}

export async function enable(userName: string, options: UserOptions) {
  const name = { ...options, userName };
  await enableUser(await openHost(options), name);
  print(`Enabled ${describeUser(name)}.`);
}

export async function password(userName: string, options: UserOptions) {
  const name = { ...options, userName };
  await setPassword(await openHost(options), name, await askNewPassword());
  print(`Changed the password of ${describeUser(name)}. Their devices will ask for it.`);
}

export async function list(options: FirebaseOption & Partial<AccountName>) {
  const { users, damagedIds } = await listUsers(await openHost(options), options);
  for (const id of damagedIds)
    note(`users/${id} is not a valid account. Delete it and add the user again.`);
  const rows = users.map((user) => [
    user.licensee,
    user.company,
    user.userName,
    user.role,
    user.disabled ? "disabled" : "active",
  ]);
  print(
    rows.length > 0
      ? table(["Licensee", "Company", "User", "Role", "State"], rows)
      : 'No users. Add one with "user add".',
  );
}
