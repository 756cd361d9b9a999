import type { DocumentData, DocumentReference, Firestore } from "firebase-admin/firestore";

import type { Project } from "@/lib/engine";
import { withoutLabelCopies } from "@/lib/engine/assignments/erased-label";
import { memoize } from "@/lib/engine/memoize";
import { isRecord } from "@/lib/engine/records";
import { sha256Schema } from "@/lib/protocol/ids";
import { paths } from "@/lib/protocol/paths";

import { readArchivedQuestionnaire } from "./archive";
import { whereIn } from "./where-in";

/** A malformed interview, or one whose questionnaire is unknown, loses only the label itself. */
function clearedFields(project: Project | undefined, { answers, variables, label }: DocumentData) {
  const isReadable = Array.isArray(answers) && answers.every(isRecord) && isRecord(variables);
  return project && isReadable
    ? withoutLabelCopies(project, { answers, variables, label: label ?? null } as never)
    : {};
}

/**
 * Removes the personal details of erased assignments from their visits and interviews. Work can
 * arrive after the erasure, so this is repeated. Returns the ids of the users who sent the work.
 */
export async function clearErasedAssignments(
  db: Firestore,
  projectId: string,
  assignmentIds: readonly string[],
): Promise<string[]> {
  const having = (path: typeof paths.visits, detail: string) =>
    db.collection(path(projectId)).select("interviewerId", "contentHash", detail);
  const [visits, interviews] = await Promise.all([
    whereIn(having(paths.visits, "note"), "assignmentId", assignmentIds),
    whereIn(having(paths.interviews, "assignment.label"), "assignment.id", assignmentIds),
  ]);
  const projectAt = memoize(async (hash: string) =>
    sha256Schema.safeParse(hash).success
      ? readArchivedQuestionnaire(db, projectId, hash)
      : undefined,
  );

  const clearInterview = (ref: DocumentReference, project: Project | undefined) =>
    db.runTransaction(async (transaction) => {
      const recount = db.doc(paths.recount(projectId, ref.id));
      const [sent, counted] = (await transaction.getAll(ref, recount)).map((doc) => doc.data());
      if (!sent) return;
      transaction.update(ref, { ...clearedFields(project, sent), "assignment.label": "" });
      const corrected = counted?.review?.corrected;
      if (!corrected) return;
      const cleared = { ...corrected, ...clearedFields(project, corrected) };
      transaction.update(recount, { "review.corrected": cleared });
    });

  for (const visit of visits) if (visit.get("note")) await visit.ref.update({ note: null });
  for (const interview of interviews) {
    if (interview.get("assignment.label"))
      await clearInterview(interview.ref, await projectAt(interview.get("contentHash")));
  }
  return [...visits, ...interviews].map((doc) => doc.get("interviewerId"));
}
