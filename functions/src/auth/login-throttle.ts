import { Timestamp, type DocumentSnapshot, type Firestore } from "firebase-admin/firestore";
import { createHash } from "node:crypto";
import { z } from "zod";

import { paths } from "@/lib/protocol/paths";

const FREE_FAILURES = 5;
/**
 * After this many failures from all addresses together, each address must wait after its first
 * failure.
 */
const ACCOUNT_FAILURES = 30;
const FIRST_WAIT_MS = 5_000;
const LONGEST_WAIT_MS = 60_000;
const FORGET_AFTER_MS = 15 * 60_000;

const failuresSchema = z.object({ count: z.int(), lastAt: z.number() });
type Failures = z.infer<typeof failuresSchema>;

function recentFailures(snapshot: DocumentSnapshot | undefined, now: number): Failures {
  const stored = failuresSchema.safeParse(snapshot?.data()).data;
  return stored && now - stored.lastAt < FORGET_AFTER_MS ? stored : { count: 0, lastAt: now };
}

function waitAfter(fromAddress: Failures, onAccount: Failures, now: number): number {
  const free = onAccount.count >= ACCOUNT_FAILURES ? 1 : FREE_FAILURES;
  if (fromAddress.count < free) return 0;
  const wait = Math.min(LONGEST_WAIT_MS, FIRST_WAIT_MS * 2 ** (fromAddress.count - free));
  return Math.max(0, fromAddress.lastAt + wait - now);
}

/**
 * Only the address that failed has to wait, so a stranger elsewhere locks nobody out. Names that
 * do not exist are treated alike, or the waits would tell which ones do.
 */
export function loginThrottle(db: Firestore, userId: string, address: string, clock = Date.now) {
  const addressKey = createHash("sha256").update(`${userId} ${address}`).digest("hex");
  const addressDoc = db.doc(paths.loginFailures(addressKey));
  const accountDoc = db.doc(paths.loginFailures(userId));

  async function waitMs(): Promise<number> {
    const [byAddress, byAccount] = await db.getAll(addressDoc, accountDoc);
    const now = clock();
    return waitAfter(recentFailures(byAddress, now), recentFailures(byAccount, now), now);
  }

  /**
   * Returns any wait that began during the attempt. The attempt then fails, so parallel guesses
   * gain nothing.
   */
  function record(outcome: "accepted" | "refused"): Promise<number> {
    return db.runTransaction(async (transaction) => {
      const [byAddress, byAccount] = await transaction.getAll(addressDoc, accountDoc);
      const now = clock();
      const fromAddress = recentFailures(byAddress, now);
      const onAccount = recentFailures(byAccount, now);
      const wait = waitAfter(fromAddress, onAccount, now);
      if (wait > 0) return wait;

      if (outcome === "refused") {
        const stamp = { lastAt: now, expiresAt: Timestamp.fromMillis(now + FORGET_AFTER_MS) };
        transaction.set(addressDoc, { count: fromAddress.count + 1, ...stamp });
        transaction.set(accountDoc, { count: onAccount.count + 1, ...stamp });
      } else if (byAddress?.exists) {
        transaction.delete(addressDoc);
      }
      return 0;
    });
  }

  return { waitMs, record };
}
