import { pick } from "es-toolkit/object";
import type { Firestore } from "firebase-admin/firestore";

import { erasureNotice } from "@/lib/protocol/host-notice";
import { documentIdSchema } from "@/lib/protocol/ids";
import { assignmentRef, openAssignmentWriter, storedAssignmentSchema } from "@/server/assignments";
import { clearErasedAssignments } from "@/server/erased-assignments";
import { postNotice } from "@/server/notices";

interface Erasure {
  readonly projectId: string;
  readonly interviewId: string;
  readonly assignmentId: string;
}

/**
 * Removes the personal details of an erased interview's assignment from the server, and tells the
 * devices of everyone who has had it to do the same. It is safe to repeat.
 */
export async function eraseAssignment(db: Firestore, erasure: Erasure): Promise<void> {
  const { projectId, assignmentId } = erasure;
  const holders = await db.runTransaction(async (transaction) => {
    const doc = await transaction.get(assignmentRef(db, projectId, assignmentId));
    const writer = await openAssignmentWriter(db, transaction, projectId);
    if (!doc.exists) return [];
    const before = storedAssignmentSchema.parse(doc.data());
    const kept = pick(before, ["id", "fields", "due", "position", "holders", "reassigned"]);
    if (!before.erased) writer.write([{ ...kept, label: "", interviewerId: null, erased: true }]);
    return before.holders;
  });

  const senders = await clearErasedAssignments(db, projectId, [assignmentId]);
  await db.runTransaction(async (transaction) => {
    for (const userId of new Set([...holders, ...senders])) {
      if (documentIdSchema.safeParse(userId).success)
        postNotice(db, transaction, userId, erasureNotice(erasure));
    }
  });
}
