import { TEST_PASSWORDS } from "@/dev/test-logins";
import { disableUser, enableUser, setPassword } from "@/host/users/user-accounts";

import { loginThrottle } from "../auth/login-throttle";
import { call, host, newUser, signedInUser, signIn, unique } from "./support";

const reasonFor = async (idToken) =>
  (await call("projectProgress", { projects: [] }, idToken)).error?.details.reason;

test("company and user ignore case and outer spaces, and the token carries the claims", async () => {
  const { login, userId } = await newUser({
    userName: "Jürgen",
    password: TEST_PASSWORDS.accented,
  });
  const typed = {
    ...login,
    company: ` ${login.company.toUpperCase()} `,
    userName: "JU\u0308RGEN ",
    password: TEST_PASSWORDS.accented.normalize("NFD"),
  };

  const claims = await host.auth.verifyIdToken(await signIn(typed));

  expect(claims).toMatchObject({
    uid: userId,
    userId,
    licensee: 7,
    company: login.company.toLowerCase(),
  });
});

test("a password is stored only as a salted scrypt hash", async () => {
  const users = await Promise.all([newUser(), newUser()]);
  const [first, second] = await Promise.all(
    users.map(async ({ userId }) => (await host.db.doc(`users/${userId}`).get()).data()),
  );

  expect(first.passwordHash).toMatch(/^scrypt\$16384\$8\$5\$/);
  expect(first.passwordHash).not.toBe(second.passwordHash);
  expect(JSON.stringify(first)).not.toContain(TEST_PASSWORDS.first);
});

test("every kind of wrong login gets the same reply", async () => {
  const { login } = await newUser();
  const mistakes = [
    { licensee: 8 },
    { company: unique("nobody") },
    { userName: "nobody" },
    { password: TEST_PASSWORDS.first.toUpperCase() },
    { password: null },
  ];

  for (const mistake of mistakes) {
    expect(await call("issueToken", { ...login, ...mistake })).toEqual({
      status: 401,
      error: {
        status: "UNAUTHENTICATED",
        message: "Login data not accepted",
        details: { reason: "login-refused" },
      },
    });
  }
});

test("a fault of the server is not passed off as a wrong login", async () => {
  const { login, userId } = await newUser();
  await host.db.doc(`users/${userId}`).update({ passwordHash: login.password });

  expect((await call("issueToken", login)).error.details).toEqual({ reason: "server-fault" });
});

test("disabling in the console stops a signed-in user at once, and enabling lets them on", async () => {
  const { login, userId, idToken } = await signedInUser();
  expect(await reasonFor(undefined)).toBe("not-signed-in");
  expect(await reasonFor(idToken)).toBeUndefined();

  await host.db.doc(`users/${userId}`).update({ disabled: true });
  expect(await reasonFor(idToken)).toBe("account-disabled");
  const replyTo = async (password) =>
    (await call("issueToken", { ...login, password })).error.details;
  expect(await replyTo(login.password)).toEqual({ reason: "login-refused", disabled: true });
  expect(await replyTo(TEST_PASSWORDS.wrong)).toEqual({ reason: "login-refused" });

  await enableUser(host, login);
  expect(await reasonFor(idToken)).toBeUndefined();
  await disableUser(host, login);
  expect(await reasonFor(idToken)).toBe("account-disabled");
});

test("a new password ends the old sign-in and keeps the user's id", async () => {
  const { login, userId, idToken } = await signedInUser();
  await setPassword(host, login, TEST_PASSWORDS.changed);

  expect(await reasonFor(idToken)).toBe("sign-in-lapsed");
  expect((await call("issueToken", login)).status).toBe(401);
  expect(
    (await call("issueToken", { ...login, password: TEST_PASSWORDS.changed })).result.userId,
  ).toBe(userId);
});

describe("repeated failures", () => {
  function account() {
    const userId = unique("user");
    const clock = { now: Date.now() };
    return { clock, from: (address) => loginThrottle(host.db, userId, address, () => clock.now) };
  }

  test("make even the right password wait", async () => {
    const { login, userId } = await newUser();
    await call("issueToken", { ...login, password: TEST_PASSWORDS.wrong });
    const { lastAt } = (await host.db.doc(`loginFailures/${userId}`).get()).data();
    const records = await host.db.collection("loginFailures").where("lastAt", "==", lastAt).get();
    await Promise.all(records.docs.map(({ ref }) => ref.update({ count: 10 })));

    expect((await call("issueToken", login)).error.details).toEqual({
      reason: "login-throttled",
      retryAfterSec: expect.any(Number),
    });
  });

  test("bring growing waits of at most a minute, for that address alone", async () => {
    const { clock, from } = account();
    const waits = [];
    for (let failure = 0; failure < 10; failure++) {
      clock.now += waits.at(-1) ?? 0;
      await from("stranger").record("refused");
      waits.push(await from("stranger").waitMs());
    }

    expect(waits).toEqual([0, 0, 0, 0, 5000, 10_000, 20_000, 40_000, 60_000, 60_000]);
    expect(await from("stranger").record("accepted")).toBe(60_000);
    expect(await from("interviewer").record("accepted")).toBe(0);

    clock.now += 15 * 60_000;
    await from("stranger").record("refused");
    expect(await from("stranger").waitMs()).toBe(0);
  });

  test("from many addresses leave each only one free try", async () => {
    const { from } = account();
    for (let address = 0; address < 30; address++) await from(`bot ${address}`).record("refused");

    expect(await from("bot 0").waitMs()).toBe(5000);
    expect(await from("interviewer").waitMs()).toBe(0);
  });
});
