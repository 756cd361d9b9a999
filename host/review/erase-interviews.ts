import { FieldValue, type DocumentSnapshot, type Firestore } from "firebase-admin/firestore";
import pMap from "p-map";
import { z } from "zod";

import { LIMITS } from "@/lib/engine";
import { erasureNotice } from "@/lib/protocol/host-notice";
import { documentIdSchema } from "@/lib/protocol/ids";
import { paths } from "@/lib/protocol/paths";
import { postNotice } from "@/server/notices";

import { eraseAssignment } from "../assignments/erase-assignment";
import type { Host } from "../connection";
import { reviewDocument, type ReviewStep } from "./review-steps";

const AT_ONCE = { concurrency: 8 };

/** A malformed interview must be erasable too. */
const ownerSchema = documentIdSchema.nullable().catch(null);
const assignmentIdSchema = z.string().min(1).max(LIMITS.assignmentIdLength).nullable().catch(null);
const fileIdsSchema = z
  .array(ownerSchema)
  .catch([])
  .transform((ids) => ids.filter((id) => id !== null));

/**
 * Puts the record `erasures/{id}` in the place of the interview and its review. Until the files are
 * gone too, the record keeps their ids and the label, so that the same command can finish the work.
 */
function replaceWithRecord(
  db: Firestore,
  projectId: string,
  interviewId: string,
  step: ReviewStep,
) {
  const at = (path: typeof paths.erasure) => db.doc(path(projectId, interviewId));
  return db.runTransaction(async (transaction) => {
    const interview = (await transaction.get(at(paths.interview))).data();
    if (!interview) return;
    const interviewerId = ownerSchema.parse(interview.interviewerId);
    transaction.set(at(paths.erasure), {
      ...reviewDocument([step]),
      interviewerId,
      finished: false,
      // A practice interview only borrowed its assignment.
      ...(interview.assignment &&
        !interview.practice && { assignmentId: assignmentIdSchema.parse(interview.assignment.id) }),
      label: interview.label ?? interview.assignment?.label ?? null,
      mediaIds: fileIdsSchema.parse(interview.mediaIds),
    });
    for (const path of [paths.interview, paths.review, paths.recount]) transaction.delete(at(path));
    if (interviewerId)
      postNotice(db, transaction, interviewerId, erasureNotice({ projectId, interviewId }));
  });
}

/** Removes all that lies outside the interview's own document. It is safe to repeat. */
async function removeRemains(db: Firestore, projectId: string, record: DocumentSnapshot) {
  await db.recursiveDelete(db.doc(paths.interview(projectId, record.id)));
  const userId = ownerSchema.parse(record.get("interviewerId"));
  if (!userId) return;

  const uploads = db.collection(paths.uploadedFiles(userId));
  const { docs } = await uploads.where("interviewId", "==", record.id).select().get();
  const fileIds = new Set([
    ...fileIdsSchema.parse(record.get("mediaIds")),
    ...docs.map(({ id }) => id),
  ]);
  async function removeFile(id: string) {
    // An interview may list a file that belongs to another one.
    const owner: unknown = (await uploads.doc(id).get()).get("interviewId") ?? record.id;
    if (owner === record.id) await db.recursiveDelete(uploads.doc(id));
  }
  await pMap(fileIds, removeFile, AT_ONCE);
  await db.recursiveDelete(db.doc(paths.interviewParts(userId, record.id)));
}

export const unfinishedErasures = (db: Firestore, projectId: string) =>
  db.collection(paths.erasures(projectId)).where("finished", "==", false);

/** Erases these interviews, and finishes every erasure of the project that was cut off. */
export async function eraseInterviews(
  { db }: Host,
  {
    projectId,
    reviewer,
    reason,
  }: Pick<ReviewStep, "reviewer" | "reason"> & { readonly projectId: string },
  interviewIds: readonly string[],
): Promise<void> {
  const at = new Date().toISOString();
  const step: ReviewStep = { action: "erase", at, reviewer, reason, before: "", after: "" };
  await pMap(interviewIds, (id) => replaceWithRecord(db, projectId, id, step), AT_ONCE);

  const { docs } = await unfinishedErasures(db, projectId).select().get();
  const records = [...new Set([...interviewIds, ...docs.map(({ id }) => id)])].map((id) =>
    db.doc(paths.erasure(projectId, id)),
  );
  const found = await pMap(records, (record) => record.get(), AT_ONCE);
  await pMap(found, (record) => removeRemains(db, projectId, record), AT_ONCE);
  for (const record of found) {
    const assignmentId: string | undefined = record.get("assignmentId");
    if (assignmentId)
      await eraseAssignment(db, { projectId, interviewId: record.id, assignmentId });
  }

  const batch = db.batch();
  const gone = FieldValue.delete();
  for (const record of records)
    batch.update(record, { finished: true, label: gone, mediaIds: gone, assignmentId: gone });
  await batch.commit();
}
