import { doc, increment, serverTimestamp, writeBatch } from "firebase/firestore/lite";

import { storedSize } from "@/lib/engine/stored-size";
import type { InterviewDocument, MediaDocument } from "@/lib/protocol/interview-document";
import type { Role } from "@/lib/protocol/login";
import { paths } from "@/lib/protocol/paths";

import type { AccountBackend } from "./account-backend";
import { extendWhileReachable, type Attempt } from "./deadline";
import type { Uplink } from "./uplink";

/** Firestore's JSON wraps every value in its type, which about triples it. */
const WIRE_BYTES_PER_STORED_BYTE = 3;
/** Half of what 100 kbit/s carry between two pings, since lists of short codes grow far more. */
const WIRE_BYTES_PER_PING = 60_000;

export type OutgoingInterview = Omit<InterviewDocument, "receivedAt">;
export type InterviewsApi = ReturnType<typeof createInterviewsApi>;

interface WriteOptions {
  readonly signal: AbortSignal;
  /** The server has answered a ping while a large document is on its way. */
  onReply?(): void;
}

/** Documents are named by their local ids, so writing one again replaces it. */
export function createInterviewsApi(backend: AccountBackend, uplink: Uplink, role: Role) {
  const { db, userId } = backend;

  function write(
    path: string,
    fields: object,
    { signal, onReply }: WriteOptions,
    newBatch = () => writeBatch(db),
  ) {
    const bytes = storedSize(fields) * WIRE_BYTES_PER_STORED_BYTE;
    function commit(attempt: Attempt) {
      function keepAlive() {
        attempt.keepAlive();
        onReply?.();
      }
      const pings = Math.floor(bytes / WIRE_BYTES_PER_PING);
      extendWhileReachable(backend, { signal: attempt.signal, keepAlive }, pings);
      return newBatch().set(doc(db, path), fields).commit();
    }
    return uplink.send(bytes, commit, signal);
  }

  /** The rules take a demonstration interview only together with a tick on its daily allowance. */
  function batchFor({ id: interviewId, projectId }: OutgoingInterview) {
    const batch = writeBatch(db);
    if (role !== "demo") return batch;
    const tick = { count: increment(1), projectId, interviewId, at: serverTimestamp() };
    return batch.set(doc(db, paths.interviewAllowance(userId)), tick, { merge: true });
  }

  return {
    writeInterview(interview: OutgoingInterview, options: WriteOptions) {
      const path = paths.interview(interview.projectId, interview.id);
      const fields = { ...interview, receivedAt: serverTimestamp() };
      return write(path, fields, options, () => batchFor(interview));
    },
    writeMediaRecord: (projectId: string, record: MediaDocument, options: WriteOptions) =>
      write(paths.mediaRecord(projectId, record.interviewId, record.id), record, options),
  };
}
