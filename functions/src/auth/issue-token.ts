import { onCall, type CallableRequest, type Request } from "firebase-functions/https";

import { FUNCTIONS_REGION } from "@/lib/protocol/functions";
import { issueTokenRequestSchema, nameKey, type IssueTokenReply } from "@/lib/protocol/login";
import { paths } from "@/lib/protocol/paths";
import { accountSchema, userIdOf } from "@/server/account";
import { DECOY_HASH, verifyPassword } from "@/server/password";

import { auth, db } from "../admin";
import { withCrashMarker, refusal } from "../refuse";
import { loginThrottle } from "./login-throttle";

/** Google's front end appends the last entry; a client can write any before it. */
function addressOf(request: Request): string {
  return request.get("X-Forwarded-For")?.split(",").at(-1)?.trim() ?? "";
}

function refuseWhileWaiting(waitMs: number): void {
  if (waitMs > 0) {
    throw refusal({ reason: "login-throttled", retryAfterSec: Math.ceil(waitMs / 1000) });
  }
}

export const issueToken = onCall(
  {
    region: FUNCTIONS_REGION,
    memory: "512MiB",
    concurrency: 8,
    maxInstances: 10,
    timeoutSeconds: 30,
  },
  withCrashMarker(
    async ({ data, rawRequest }: CallableRequest<unknown>): Promise<IssueTokenReply> => {
      const login = issueTokenRequestSchema.safeParse(data).data;
      if (!login) throw refusal({ reason: "login-refused" });

      const userId = userIdOf(login);
      const throttle = loginThrottle(db, userId, addressOf(rawRequest));
      const [stored, waitMs] = await Promise.all([
        db.doc(paths.user(userId)).get(),
        throttle.waitMs(),
      ]);
      refuseWhileWaiting(waitMs);

      const account = stored.exists ? accountSchema.parse(stored.data()) : null;
      const matches = await verifyPassword(login.password, account?.passwordHash ?? DECOY_HASH);
      const accepted = account !== null && matches;
      refuseWhileWaiting(await throttle.record(accepted ? "accepted" : "refused"));
      if (!accepted) throw refusal({ reason: "login-refused" });
      if (account.disabled) throw refusal({ reason: "login-refused", disabled: true });

      const { licensee, company, userName, role, passwordVersion } = account;
      const claims = { licensee, company: nameKey(company), userId, passwordVersion };
      const token = await auth.createCustomToken(userId, claims);
      return { token, userId, licensee, company, userName, role };
    },
  ),
);
