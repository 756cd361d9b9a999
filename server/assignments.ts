import type { Firestore, Transaction } from "firebase-admin/firestore";
import { z } from "zod";

import { assignmentSchema } from "@/lib/protocol/assignment";
import { paths } from "@/lib/protocol/paths";

/** `projects/{id}/assignments/{id}`. No client reads or writes it, and it is never deleted. */
export const storedAssignmentSchema = assignmentSchema.extend({
  /** Null once it is withdrawn or erased. */
  interviewerId: z.string().nullable(),
  /** Everyone who has had it, the latest last. Their devices must learn when it leaves them. */
  holders: z.array(z.string()),
  /** It was moved, or withdrawn and given back, so it may have a history that a device lacks. */
  reassigned: z.boolean(),
  /** Its personal details were erased, and no sheet brings them back. */
  erased: z.boolean(),
});
export type StoredAssignment = z.infer<typeof storedAssignmentSchema>;

/** Every write of an assignment takes the next revision, so a device can ask for what came after. */
export const revisionSchema = z
  .object({
    revision: z.int(),
    /** For each user, those from whom an assignment was moved to them. */
    predecessors: z.record(z.string(), z.array(z.string())),
  })
  .default({ revision: 0, predecessors: {} });

/** A client's id may hold a slash, or be one of the names that Firestore reserves. */
export function assignmentRef(db: Firestore, projectId: string, id: string) {
  const escaped = encodeURIComponent(id).replace(/^\./, "%2E").replace(/^_/, "%5F");
  return db.collection(paths.assignments(projectId)).doc(escaped);
}

/** Reads the revision in a transaction. Call `write` once, after the transaction's other reads. */
export async function openAssignmentWriter(
  db: Firestore,
  transaction: Transaction,
  projectId: string,
) {
  const ref = db.doc(paths.assignmentRevision(projectId));
  const before = revisionSchema.parse((await transaction.get(ref)).data());

  function write(assignments: readonly StoredAssignment[]) {
    const predecessors = { ...before.predecessors };
    let { revision } = before;
    for (const assignment of assignments) {
      const filled = Object.entries(assignment).filter(([, value]) => value !== undefined);
      const document = { ...Object.fromEntries(filled), revision: ++revision };
      transaction.set(assignmentRef(db, projectId, assignment.id), document);

      const { interviewerId: owner, holders } = assignment;
      if (owner && holders.length > 1)
        predecessors[owner] = [
          ...new Set([...(predecessors[owner] ?? []), ...holders.slice(0, -1)]),
        ];
    }
    transaction.set(ref, { revision, predecessors });
  }
  return { revision: before.revision, write };
}
