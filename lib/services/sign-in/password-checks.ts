import { scryptAsync } from "@noble/hashes/scrypt.js";
import { bytesToHex } from "@noble/hashes/utils.js";
import pLimit from "p-limit";

import type { Login } from "@/lib/api/backend.types";
import {
  createPasswordCheckRepository,
  type LoginName,
  type PasswordCheck,
} from "@/lib/db/password-check.repository";
import type { Identity } from "@/lib/db/session.repository";
import type { DeviceCore } from "@/lib/device/device.types";
import { memoize } from "@/lib/engine/memoize";

import { createTryTimer } from "../wrong-tries";

/** A phone interprets this hash in JavaScript, which takes about a second at this cost. */
const COST = { N: 2 ** 12, r: 8, p: 1 };

export type Verdict =
  | { readonly status: "right"; readonly identity: Identity }
  | { readonly status: "wrong" | "unknown-user" }
  | { readonly status: "throttled"; readonly retryAfterSec: number };

async function hashOf(password: string, { salt, cost }: PasswordCheck): Promise<string> {
  // The server normalises a password in the same way.
  return bytesToHex(
    await scryptAsync(password.normalize("NFKC"), salt, { ...cost, asyncTick: 25 }),
  );
}

export type PasswordChecks = ReturnType<typeof createPasswordChecks>;

/** Lets the users whom the server has accepted on this device sign in again without it. */
export function createPasswordChecks(device: DeviceCore) {
  const inTurn = pLimit(1);
  const repositoryOf = (name: LoginName) => createPasswordCheckRepository(device, name);
  const launchedAt = device.clock.monotonic();
  const timerOf = memoize((_userId: string) => createTryTimer(device.clock, launchedAt));

  async function read(name: LoginName) {
    const repository = repositoryOf(name);
    const check = await repository.read().catch(() => null);
    const hash = check && (await repository.readHash().catch(() => null));
    return check && hash ? { check, hash, repository } : null;
  }

  async function remember(login: Login, identity: Identity) {
    const repository = repositoryOf(login);
    const check = { identity, salt: device.randomId(), cost: COST, wrongTries: 0 };
    const hash = await hashOf(login.password, check);
    await repository.remove();
    await repository.saveHash(hash);
    await repository.save(check);
  }

  async function verify(login: Login): Promise<Verdict> {
    const stored = await read(login);
    if (!stored) return { status: "unknown-user" };
    const { check, hash, repository } = stored;
    const timer = timerOf(check.identity.userId);
    const retryAfterSec = timer.secondsToWait(check.wrongTries);
    if (retryAfterSec > 0) return { status: "throttled", retryAfterSec };

    // The try is counted first, so that closing the app during the check gains nothing.
    await repository.save({ ...check, wrongTries: check.wrongTries + 1 });
    timer.noteTry();
    if ((await hashOf(login.password, check)) !== hash) return { status: "wrong" };
    await repository.save({ ...check, wrongTries: 0 });
    return { status: "right", identity: check.identity };
  }

  async function forgetPassword(login: Login): Promise<boolean> {
    const stored = await read(login);
    if (!stored || (await hashOf(login.password, stored.check)) !== stored.hash) return false;
    await stored.repository.remove();
    return true;
  }

  return {
    has: async (name: LoginName) => (await inTurn(read, name)) !== null,
    verify: (login: Login) => inTurn(verify, login),
    /** It runs in the background. If it fails, the next sign-in needs a connection. */
    remember: (login: Login, identity: Identity) =>
      void inTurn(remember, login, identity).catch(() => undefined),
    forget: (name: LoginName) => void inTurn(repositoryOf(name).remove).catch(() => undefined),
    /** Forgets the check only if it is of this password, so a typo changes nothing. */
    forgetPassword: (login: Login) => inTurn(forgetPassword, login),
    /** Resolves when the work in the background is done. */
    settled: () => inTurn(() => undefined),
  };
}
