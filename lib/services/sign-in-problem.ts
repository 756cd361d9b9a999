import { toFailure } from "@/lib/api/failure";

/** `spaces`: it has one at either end. `outdated`: it used to be right. `offline`: no server saw it. */
export type PasswordHint = "spaces" | "outdated" | "offline";

export type SignInProblem =
  | { readonly kind: "refused"; readonly hint?: PasswordHint }
  | { readonly kind: "disabled" | "connection" | "server" | "not-deployed" | "device" }
  | { readonly kind: "throttled"; readonly retryAfterSec: number };

/** Only a refusal of the login itself is called wrong login data. Any other is the server's fault. */
export function signInProblem(error: unknown, password: string): SignInProblem {
  const { kind, reason, retryAfterSec = 1 } = toFailure(error);
  function refused(otherHint?: PasswordHint): SignInProblem {
    const hint = password === password.trim() ? otherHint : "spaces";
    return { kind: "refused", ...(hint && { hint }) };
  }
  if (reason === "login-refused") return refused();
  if (reason === "password-outdated") return refused("outdated");
  if (reason === "wrong-offline") return refused("offline");
  if (reason === "account-disabled") return { kind: "disabled" };
  if (reason === "login-throttled") return { kind: "throttled", retryAfterSec };
  if (reason === "not-deployed") return { kind: reason };
  return { kind: kind === "connection" || kind === "device" ? kind : "server" };
}
