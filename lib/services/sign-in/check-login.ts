import type { Backend } from "@/lib/api/backend";
import type { Login } from "@/lib/api/backend.types";
import { withDeadline } from "@/lib/api/deadline";
import { Failure, toFailure } from "@/lib/api/failure";
import type { Identity } from "@/lib/db/session.repository";

import type { PasswordChecks, Verdict } from "./password-checks";

/** A known user waits only this long for a network that does not answer. */
const SERVER_WAIT_MS = 8000;

interface Accepted {
  readonly identity: Identity;
  /** Left out when only the device has checked the password. */
  readonly token?: string;
}

function offlineRefusal(verdict: Verdict): Failure | undefined {
  if (verdict.status === "wrong") return new Failure("refused", { reason: "wrong-offline" });
  if (verdict.status !== "throttled") return undefined;
  return new Failure("refused", {
    reason: "login-throttled",
    retryAfterSec: verdict.retryAfterSec,
  });
}

/** A busy or faulty server says no more about the login than one that is out of reach. */
const isUnanswered = (error: unknown) => ["connection", "server"].includes(toFailure(error).kind);

/** Both functions throw a `Failure` when the login is not accepted. */
export function createLoginChecker(backend: Pick<Backend, "issueToken">, checks: PasswordChecks) {
  /** The server's refusal also ends offline sign-in with this password. */
  async function askServer(login: Login): Promise<Required<Accepted>> {
    try {
      const { token, ...identity } = await backend.issueToken(login);
      return { token, identity };
    } catch (error) {
      const { reason } = toFailure(error);
      if (reason === "account-disabled") checks.forget(login);
      const wasRight = reason === "login-refused" && (await checks.forgetPassword(login));
      throw wasRight ? new Failure("refused", { reason: "password-outdated" }) : error;
    }
  }

  async function askServerOrDevice(login: Login): Promise<Accepted> {
    const reply = askServer(login);
    try {
      return await withDeadline(() => reply, { deadlineMs: SERVER_WAIT_MS });
    } catch (error) {
      if (!isUnanswered(error)) throw error;
    }

    const verdict = await checks.verify(login);
    if (verdict.status === "right") return { identity: verdict.identity };
    // A slow server may still accept a password that the device does not know.
    return reply.catch((error: unknown) => {
      throw (isUnanswered(error) && offlineRefusal(verdict)) || error;
    });
  }

  return { askServer, askServerOrDevice };
}
