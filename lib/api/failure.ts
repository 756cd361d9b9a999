import { FirebaseError } from "firebase/app";
import { FunctionsError } from "firebase/functions";

import { readRefusal, type Refusal } from "@/lib/protocol/refusal";

type FailureKind =
  /** No network, no reply in time, or a reply from something else, such as a Wi-Fi login page. */
  | "connection"
  /** The server was reached, and it failed. */
  | "server"
  /** The server refused, and trying again will not help. */
  | "refused"
  /** The account must give its password again. */
  | "lapsed"
  | "cancelled"
  /** Nothing to do with the network: a full disk, a missing file. */
  | "device";

/** The reason that our functions gave for a refusal. The rules give none, so theirs is `denied`. */
export type FailureReason =
  | Refusal["reason"]
  | "denied"
  | "timeout"
  | "web-page"
  | "too-large"
  | "damaged"
  | "not-https"
  | "not-deployed"
  | "password-outdated"
  | "wrong-offline";

interface FailureDetails {
  readonly reason?: FailureReason;
  readonly retryAfterSec?: number;
  readonly cause?: unknown;
}

export class Failure extends Error {
  readonly kind: FailureKind;
  readonly reason?: FailureReason;
  readonly retryAfterSec?: number;

  constructor(kind: FailureKind, { reason, retryAfterSec, cause }: FailureDetails = {}) {
    super(cause instanceof Error ? cause.message : (reason ?? kind), { cause });
    this.kind = kind;
    this.reason = reason;
    this.retryAfterSec = retryAfterSec;
  }
}

/** Codes without a prefix are Firestore's. Both SDKs report an HTML reply as a network failure. */
const SDK_CODES: Readonly<Record<string, readonly [FailureKind, FailureReason?]>> = {
  unknown: ["connection"],
  cancelled: ["connection"],
  "deadline-exceeded": ["connection", "timeout"],
  "auth/network-request-failed": ["connection"],
  "auth/user-token-expired": ["lapsed"],
  "auth/invalid-user-token": ["lapsed"],
  "auth/invalid-refresh-token": ["lapsed"],
  "auth/user-disabled": ["lapsed"],
  unauthenticated: ["refused", "not-signed-in"],
  "permission-denied": ["refused", "denied"],
  "invalid-argument": ["refused", "bad-request"],
  "failed-precondition": ["refused", "bad-request"],
  "not-found": ["refused", "not-found"],
};

/** Status 511 is left out, because a Wi-Fi network asks for its login with it. */
export const isServerFailure = (status: number) =>
  status === 429 || (status >= 500 && status !== 511);

/** Google answers with a page of its own for a function that is missing, has crashed or is busy. */
export function failureOfGooglePage(status: number, cause?: unknown): Failure | undefined {
  if (status === 404) return new Failure("server", { reason: "not-deployed", cause });
  return isServerFailure(status) ? new Failure("server", { cause }) : undefined;
}

/** Only the marker in `details` shows that one of our functions wrote the reply. */
export function failureOfReply(status: number, details: unknown, cause?: unknown): Failure {
  const refusal = readRefusal(details);
  if (!refusal) return failureOfGooglePage(status, cause) ?? new Failure("connection", { cause });
  if (refusal.disabled) return new Failure("refused", { reason: "account-disabled", cause });
  if (refusal.reason === "server-fault") return new Failure("server", { ...refusal, cause });
  if (refusal.reason === "sign-in-lapsed") return new Failure("lapsed", { ...refusal, cause });
  return new Failure("refused", { ...refusal, cause });
}

/** Auth and Firestore parse every reply as JSON. Of a web page they keep only the parser's error. */
export const isUnreadableReply = (error: unknown) =>
  error instanceof FirebaseError &&
  String(error.customData?.message ?? error.message).startsWith("SyntaxError");

export function toFailure(cause: unknown): Failure {
  if (cause instanceof Failure) return cause;
  if (cause instanceof FunctionsError) {
    // Firebase rejects a bad token before our function runs, so that reply has no marker.
    const badToken = cause.code === "functions/unauthenticated" && { reason: "not-signed-in" };
    // The code is the same for a 500 and for no network. The SDK puts the status in the message.
    const status = Number(/\[(\d+)\]$/.exec(cause.message)?.[1]);
    return failureOfReply(status, cause.details ?? badToken, cause);
  }
  if (cause instanceof FirebaseError) {
    const [kind, reason] = SDK_CODES[cause.code] ?? ["server"];
    return new Failure(kind, { reason, cause });
  }
  return new Failure("device", { cause });
}
