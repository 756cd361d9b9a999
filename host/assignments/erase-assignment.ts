import { pick } from "es-toolkit/object";
import type { Firestore } from "firebase-admin/firestore";

import { paths } from "@/lib/protocol/paths";
import { assignmentRef, openAssignmentWriter, storedAssignmentSchema } from "@/server/assignments";

/**
 * Removes an assignment's personal details from it, its visits and its other interviews, and takes
 * it off its owner's devices. It is safe to repeat.
 */
export async function eraseAssignment(db: Firestore, projectId: string, id: string): Promise<void> {
  await db.runTransaction(async (transaction) => {
    const doc = await transaction.get(assignmentRef(db, projectId, id));
    const writer = await openAssignmentWriter(db, transaction, projectId);
    if (!doc.exists || doc.get("erased")) return;
    const before = storedAssignmentSchema.parse(doc.data());
    const kept = pick(before, ["id", "fields", "due", "position", "holders", "reassigned"]);
    writer.write([{ ...kept, label: "", interviewerId: null, erased: true }]);
  });

  const visits = db.collection(paths.visits(projectId)).where("assignmentId", "==", id);
  for (const { ref } of (await visits.select().get()).docs) await ref.update({ note: null });
  const interviews = db.collection(paths.interviews(projectId)).where("assignment.id", "==", id);
  for (const { ref } of (await interviews.select().get()).docs)
    await ref.update({ "assignment.label": "" });
}
