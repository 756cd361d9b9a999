import { FieldValue, GrpcStatus, Timestamp, type DocumentData } from "firebase-admin/firestore";
import { isDeepStrictEqual } from "node:util";

import { acceptedInterviewSchema } from "@/lib/protocol/accepted-interview";
import { paths } from "@/lib/protocol/paths";
import { maySend } from "@/server/grants";
import { isErased } from "@/server/notices";

import { db } from "../admin";
import type { Caller } from "../auth/caller";
import { countDocument } from "../demo/allowances";
import { parseRequest, refusal } from "../refuse";

export async function requireMaySend(caller: Caller, projectId: string): Promise<void> {
  if (!(await maySend(db, caller, projectId))) throw refusal({ reason: "not-found" });
}

const finalPart = ({ sentAt, receivedAt, ...fields }: DocumentData) => fields;

/** Writes an interview for its owner. It refuses what firestore.rules would refuse. */
export async function writeInterview(
  caller: Caller,
  { projectId, interviewId }: { readonly projectId: string; readonly interviewId: string },
  fields: DocumentData,
): Promise<void> {
  await requireMaySend(caller, projectId);
  const checked = parseRequest(acceptedInterviewSchema, { ...fields, receivedAt: Timestamp.now() });
  const isInPlace = checked.id === interviewId && checked.projectId === projectId;
  if (!isInPlace || checked.interviewerId !== caller.userId)
    throw refusal({ reason: "bad-request" });

  const doc = db.doc(paths.interview(projectId, interviewId));
  const writing = db.runTransaction(async (transaction) => {
    const erasure = db.doc(paths.erasure(projectId, interviewId));
    const [stored, erased] = (await transaction.getAll(doc, erasure)).map((found) => found.data());
    if (erased || (await isErased(db, caller.userId, interviewId)))
      throw refusal({ reason: "bad-request" });
    if (stored && !isDeepStrictEqual(finalPart(stored), finalPart(fields))) {
      throw refusal({ reason: "bad-request" });
    }
    if (caller.role === "demo") await countDocument(db, transaction, caller.userId);
    transaction.set(doc, { ...fields, receivedAt: FieldValue.serverTimestamp() });
  });
  await writing.catch((error) => {
    // Firestore itself refuses a document above 1 MiB, or one with a list directly inside a list.
    throw error.code === GrpcStatus.INVALID_ARGUMENT ? refusal({ reason: "bad-request" }) : error;
  });
}
