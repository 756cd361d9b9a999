import { toFailure } from "@/lib/api/failure";

export type SignInProblem =
  | { readonly kind: "refused" | "connection" | "server" | "device" }
  | { readonly kind: "throttled"; readonly retryAfterSec: number };

/** Only the server's own word makes it wrong login data; any other refusal is its fault. */
export function signInProblem(error: unknown): SignInProblem {
  const { kind, reason, retryAfterSec = 1 } = toFailure(error);
  if (reason === "login-refused") return { kind: "refused" };
  if (reason === "login-throttled") return { kind: "throttled", retryAfterSec };
  return { kind: kind === "connection" || kind === "device" ? kind : "server" };
}
