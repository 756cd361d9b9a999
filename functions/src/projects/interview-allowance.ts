import type { Firestore } from "firebase-admin/firestore";

import { paths } from "@/lib/protocol/paths";

/** The rules cap a demonstration account's count of interviews. This clears it once a UTC day. */
export function renewInterviewAllowance(db: Firestore, userId: string, now: Date): Promise<void> {
  const doc = db.doc(paths.interviewAllowance(userId));
  const day = now.toISOString().slice(0, 10);
  return db.runTransaction(async (transaction) => {
    if ((await transaction.get(doc)).get("day") !== day) transaction.set(doc, { day, count: 0 });
  });
}
