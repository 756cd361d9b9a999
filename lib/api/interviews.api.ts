import { doc, increment, serverTimestamp, writeBatch } from "firebase/firestore/lite";

import { storedSize } from "@/lib/engine/stored-size";
import type { InterviewDocument, MediaDocument } from "@/lib/protocol/interview-document";
import type { Role } from "@/lib/protocol/login";
import { paths } from "@/lib/protocol/paths";

import type { AccountBackend } from "./account-backend";
import type { Uplink } from "./uplink";

/** Firestore's JSON wraps every value in its type, which about triples it. */
const WIRE_BYTES_PER_STORED_BYTE = 3;

export type OutgoingInterview = Omit<InterviewDocument, "receivedAt">;
export type InterviewsApi = ReturnType<typeof createInterviewsApi>;

/** Documents are named by their local ids, so writing one again replaces it. */
export function createInterviewsApi({ db, userId }: AccountBackend, uplink: Uplink, role: Role) {
  function write(
    path: string,
    fields: object,
    signal: AbortSignal,
    newBatch = () => writeBatch(db),
  ) {
    const bytes = storedSize(fields) * WIRE_BYTES_PER_STORED_BYTE;
    return uplink.send(bytes, () => newBatch().set(doc(db, path), fields).commit(), signal);
  }

  /** The rules take a demonstration interview only together with a tick on its daily allowance. */
  function batchFor({ id: interviewId, projectId }: OutgoingInterview) {
    const batch = writeBatch(db);
    if (role !== "demo") return batch;
    const tick = { count: increment(1), projectId, interviewId, at: serverTimestamp() };
    return batch.set(doc(db, paths.interviewAllowance(userId)), tick, { merge: true });
  }

  return {
    writeInterview(interview: OutgoingInterview, signal: AbortSignal) {
      const path = paths.interview(interview.projectId, interview.id);
      const fields = { ...interview, receivedAt: serverTimestamp() };
      return write(path, fields, signal, () => batchFor(interview));
    },
    writeMediaRecord: (projectId: string, record: MediaDocument, signal: AbortSignal) =>
      write(paths.mediaRecord(projectId, record.interviewId, record.id), record, signal),
  };
}
