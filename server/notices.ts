import { FieldValue, Timestamp, type Firestore, type Transaction } from "firebase-admin/firestore";

import { hostNoticeSchema, type HostNotice, type NoticePage } from "@/lib/protocol/host-notice";
import { paths } from "@/lib/protocol/paths";

import { originalIdOf } from "./holding-ids";

/** A write can become visible a little after its timestamp, so the newest are sent once more. */
export const SETTLING_MS = 60_000;

/** A user has one notice for each interview. It lies outside the project, which may be deleted. */
export function postNotice(
  db: Firestore,
  transaction: Transaction,
  userId: string,
  notice: HostNotice,
): void {
  transaction.set(db.doc(paths.notice(userId, notice.interviewId)), {
    ...notice,
    projectId: originalIdOf(notice.projectId),
    changedAt: FieldValue.serverTimestamp(),
  });
}

/** Undefined if nothing has changed. */
export async function noticesSince(
  db: Firestore,
  userId: string,
  since: number,
): Promise<NoticePage | undefined> {
  const { docs, readTime } = await db
    .collection(paths.notices(userId))
    .where("changedAt", ">", Timestamp.fromMillis(since))
    .get();
  const notices = docs.flatMap((doc) => hostNoticeSchema.safeParse(doc.data()).data ?? []);
  return notices.length > 0 ? { notices, until: readTime.toMillis() - SETTLING_MS } : undefined;
}

export async function isErased(db: Firestore, userId: string, interviewId: string) {
  return (await db.doc(paths.notice(userId, interviewId)).get()).get("decision") === "erased";
}
