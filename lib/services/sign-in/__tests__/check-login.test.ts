import { memoryStore } from "@/dev/stand-ins/memory-store";
import { INTERVIEWER_LOGIN as login, TEST_PASSWORDS } from "@/dev/test-logins";
import { Failure } from "@/lib/api/failure";

import { createLoginChecker } from "../check-login";
import { createPasswordChecks } from "../password-checks";

const identity = { userId: "u1" };
const unreachable = () => Promise.reject(new Failure("connection"));

async function knownUser() {
  const device = {
    store: memoryStore(),
    secrets: memoryStore(),
    clock: { now: () => 0, monotonic: () => 0 },
    randomId: () => "salt",
  };
  let checks = createPasswordChecks(device);
  checks.remember(login, identity);
  await checks.settled();
  const signIn = (password, issueToken = unreachable) =>
    createLoginChecker({ issueToken }, checks)
      .askServerOrDevice({ ...login, password })
      .catch(({ kind, reason }) => reason ?? kind);
  return { device, signIn, restart: () => (checks = createPasswordChecks(device)) };
}

afterEach(() => jest.useRealTimers());

test("after five wrong tries even the right password must wait, whatever the date, also after a restart", async () => {
  const { device, signIn, restart } = await knownUser();
  for (let count = 0; count < 5; count++)
    expect(await signIn(TEST_PASSWORDS.wrong)).toBe("wrong-offline");
  expect(await signIn(login.password)).toBe("login-throttled");
  device.clock.now = () => 86_400_000;
  expect(await signIn(login.password)).toBe("login-throttled");
  restart();
  expect(await signIn(login.password)).toBe("login-throttled");
  device.clock.monotonic = () => 30_000;
  expect(await signIn(login.password)).toEqual({ identity });
});

test.each(["store", "secrets"])(
  "with its %s emptied, the device needs a connection",
  async (part) => {
    const { device, signIn } = await knownUser();
    device[part].values.clear();
    expect(await signIn(login.password)).toBe("connection");
  },
);

test("a faulty server does not end the field day of a known user", async () => {
  const { device, signIn } = await knownUser();
  const faulty = () => Promise.reject(new Failure("server"));
  expect(await signIn(login.password, faulty)).toEqual({ identity });
  expect(await signIn(TEST_PASSWORDS.wrong, faulty)).toBe("wrong-offline");
  device.secrets.values.clear();
  expect(await signIn(login.password, faulty)).toBe("server");
});

test("a network that never answers keeps a known user waiting for 8 s", async () => {
  const { signIn } = await knownUser();
  jest.useFakeTimers();
  const accepted = signIn(login.password, () => new Promise(() => {}));
  jest.advanceTimersByTime(8000);
  jest.useRealTimers();
  expect(await accepted).toEqual({ identity });
});
