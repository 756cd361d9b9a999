import { stringify } from "csv-stringify/sync";
import { randomInt } from "node:crypto";
import { existsSync } from "node:fs";
import { appendFile } from "node:fs/promises";
import pMap from "p-map";

import { MAX_NAME_LENGTH, nameKey } from "@/lib/protocol/login";
import { userIdOf } from "@/server/account";
import type { Owner } from "@/server/project-access";

import type { Host } from "../connection";
import { guardFormulas } from "../export/formula-guard";
import { HostError } from "../host-error";
import { readTable } from "../sheets/read-table";
import { addUser, listUsers } from "./user-accounts";

const MAX_USERS = 5000;
const PASSWORD_COLUMNS = ["licensee", "company", "user", "password"];
/** No two of these look alike, and none needs the shift key. */
const PASSWORD_CHARACTERS = "abcdefghjkmnpqrstuvwxyz23456789";

/** Three groups of four characters, which is 59 bits. */
function newPassword(): string {
  const character = () => PASSWORD_CHARACTERS[randomInt(PASSWORD_CHARACTERS.length)];
  return Array.from({ length: 3 }, () => Array.from({ length: 4 }, character).join("")).join("-");
}

export async function readUserNames(file: string): Promise<string[]> {
  const table = await readTable(file, { required: ["user"] });
  if (table.rows.length > MAX_USERS) {
    throw new HostError(`${file} has ${table.rows.length} rows, and the limit is ${MAX_USERS}.`);
  }
  const firstRows = new Map<string, number>();
  const names = table.rows.map((row) => {
    const name = table.code(row, "user");
    const firstRow = firstRows.get(nameKey(name));
    if (!name) table.report(row, "user", "is empty");
    else if (/\p{Cc}/u.test(name)) table.report(row, "user", "holds a line break or a tab");
    else if (name.length > MAX_NAME_LENGTH)
      table.report(row, "user", `is longer than ${MAX_NAME_LENGTH} characters`);
    else if (firstRow) table.report(row, "user", `"${name}" is already in row ${firstRow}`);
    else firstRows.set(nameKey(name), row.number);
    return name;
  });
  table.throwIfProblems();
  return names;
}

/** The passwords that earlier runs wrote, by user id. */
async function readPasswords(file: string): Promise<Map<string, string>> {
  if (!existsSync(file)) return new Map();
  const table = await readTable(file, { required: PASSWORD_COLUMNS });
  return new Map(
    table.rows.map((row) => {
      const licensee = Number(table.code(row, "licensee"));
      const name = {
        licensee,
        company: table.text(row, "company"),
        userName: table.text(row, "user"),
      };
      return [userIdOf(name), table.text(row, "password")];
    }),
  );
}

/**
 * Creates the users that do not exist yet, and returns how many. Passwords are written first, so a
 * run that is cut off leaves no account without one, and the next run uses the same passwords.
 */
export async function importUsers(
  host: Host,
  { licensee, company }: Owner,
  userNames: readonly string[],
  passwordFile: string,
): Promise<number> {
  const { users, damagedIds } = await listUsers(host, { licensee, company });
  const existing = new Set([...users.map(userIdOf), ...damagedIds]);
  const written = await readPasswords(passwordFile);
  const logins = userNames
    .map((userName) => ({ licensee, company, userName }))
    .filter((name) => !existing.has(userIdOf(name)))
    .map((name) => ({ ...name, password: written.get(userIdOf(name)) || newPassword() }));

  const unwritten = logins.filter((login) => !written.get(userIdOf(login)));
  if (unwritten.length > 0) {
    const isNew = !existsSync(passwordFile);
    const text = stringify(
      unwritten.map(({ userName, password }) => [
        licensee,
        guardFormulas(company),
        guardFormulas(userName),
        password,
      ]),
      { columns: PASSWORD_COLUMNS, header: isNew, bom: isNew, quoted: true },
    );
    await appendFile(passwordFile, text, { mode: 0o600, flush: true });
  }
  await pMap(logins, (login) => addUser(host, login), { concurrency: 8 });
  return logins.length;
}
