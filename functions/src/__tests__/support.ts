import { createHash, randomBytes } from "node:crypto";

import { EMULATOR_PROJECT_ID, EMULATORS } from "@/dev/emulator-settings";
import { addTestUser } from "@/dev/test-accounts";
import { TEST_PASSWORDS } from "@/dev/test-logins";
import { pointAtEmulators } from "@/dev/tools/environment";
import { connectHost } from "@/host/connection";
import { addUser } from "@/host/users/user-accounts";
import { FUNCTIONS_REGION } from "@/lib/protocol/functions";

pointAtEmulators();
export const host = connectHost({ projectId: EMULATOR_PROJECT_ID });
afterAll(() => host.db.terminate());

export const unique = (prefix) => `${prefix}-${randomBytes(5).toString("hex")}`;

export const factsOf = (bytes, contentType = "image/jpeg") => ({
  sizeBytes: bytes.length,
  md5: createHash("md5").update(bytes).digest("hex"),
  contentType,
});

export const functionUrl = (name) =>
  `http://${EMULATORS.host}:${EMULATORS.functionsPort}/${EMULATOR_PROJECT_ID}/${FUNCTIONS_REGION}/${name}`;

async function post(url, body, idToken?) {
  const headers = {
    "Content-Type": "application/json",
    ...(idToken && { Authorization: `Bearer ${idToken}` }),
  };
  const reply = await fetch(url, { method: "POST", headers, body: JSON.stringify(body) });
  return { status: reply.status, ...(await reply.json()) };
}

/** `{ status, result }` or `{ status, error }`. */
export const call = (name, data, idToken?) => post(functionUrl(name), { data }, idToken);

export async function signIn(login) {
  const { result } = await call("issueToken", login);
  const { idToken } = await post(
    `http://${EMULATORS.host}:${EMULATORS.authPort}/identitytoolkit.googleapis.com/v1/accounts:signInWithCustomToken?key=emulator`,
    { token: result.token, returnSecureToken: true },
  );
  return idToken;
}

export async function newUser({ role = "interviewer", ...changes } = {}, add = addUser) {
  const login = {
    licensee: 7,
    company: unique("Agency"),
    userName: "Anna",
    password: TEST_PASSWORDS.first,
    ...changes,
  };
  return { login, ...(await add(host, { ...login, role })) };
}

export async function signedInUser(changes?) {
  const user = await newUser(changes, addTestUser);
  return { ...user, idToken: await signIn(user.login) };
}
