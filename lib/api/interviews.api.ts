import { md5 } from "@noble/hashes/legacy.js";
import { bytesToHex } from "@noble/hashes/utils.js";
import { gzipSync } from "fflate";
import { doc, increment, serverTimestamp, setDoc, writeBatch } from "firebase/firestore/lite";

import { storedSize } from "@/lib/engine/stored-size";
import type { InterviewDocument, MediaDocument } from "@/lib/protocol/interview-document";
import type { Role } from "@/lib/protocol/login";
import { paths } from "@/lib/protocol/paths";
import {
  encodeDocument,
  sentPath,
  type SentCollection,
  type SentPlace,
} from "@/lib/protocol/sent-documents";

import type { AccountBackend } from "./account-backend";
import { toFailure } from "./failure";
import type { Uplink } from "./uplink";
import { createUploadFunction } from "./upload-function";

/** Firestore's JSON wraps every value in its type, which about triples it. */
const WIRE_BYTES_PER_STORED_BYTE = 3;

export type OutgoingInterview = Omit<InterviewDocument, "receivedAt">;
export type InterviewsApi = ReturnType<typeof createInterviewsApi>;

interface WriteOptions {
  readonly signal: AbortSignal;
}

interface InterviewOptions extends WriteOptions {
  /** An earlier attempt got no reply, so the server may already have the interview. */
  readonly isRepeat: boolean;
  /** The server has stored a part of a large interview. */
  onReply(): void;
}

const wireBytes = (fields: object) => storedSize(fields) * WIRE_BYTES_PER_STORED_BYTE;

/** The same interview always gives the same bytes, so a later attempt can resume the upload. */
export function packInterview({ sentAt, ...interview }: OutgoingInterview) {
  return gzipSync(new TextEncoder().encode(encodeDocument(interview)), { mtime: 0 });
}

/** Documents are named by their local ids, so sending one again adds nothing. */
export function createInterviewsApi(backend: AccountBackend, uplink: Uplink, role: Role) {
  const { db, userId } = backend;
  const server = createUploadFunction(backend, uplink);

  /** A sent document is final, so a refusal can mean that it has arrived before. */
  async function deliver(place: SentPlace, signal: AbortSignal, writing: Promise<void>) {
    try {
      await writing;
    } catch (error) {
      const { kind, reason } = toFailure(error);
      const canAsk = kind === "refused" && reason !== "account-disabled";
      if (!canAsk || !(await server.exists(place, signal))) throw error;
    }
  }

  /** The rules take a demonstration document only together with a tick on the daily allowance. */
  function commit(place: SentPlace, fields: object) {
    const target = doc(db, sentPath(place));
    if (role !== "demo" || place.mediaId) return setDoc(target, fields);
    const { projectId, id: interviewId } = place;
    const tick = { count: increment(1), projectId, interviewId, at: serverTimestamp() };
    return writeBatch(db)
      .set(doc(db, paths.interviewAllowance(userId)), tick, { merge: true })
      .set(target, fields)
      .commit();
  }

  function write(place: SentPlace, fields: object, { signal }: WriteOptions) {
    const writing = uplink.send(wireBytes(fields), () => commit(place, fields), signal);
    return deliver(place, signal, writing);
  }

  function writeDocument(
    collection: SentCollection,
    document: Pick<SentPlace, "id" | "projectId">,
    options: WriteOptions,
  ) {
    const place = { projectId: document.projectId, collection, id: document.id };
    return write(place, { ...document, receivedAt: serverTimestamp() }, options);
  }

  async function uploadInParts(interview: OutgoingInterview, options: InterviewOptions) {
    const { signal, isRepeat, onReply } = options;
    const { projectId, id, sentAt } = interview;
    const place: SentPlace = { projectId, collection: "interviews", id };
    if (isRepeat && (await server.exists(place, signal))) return;

    const bytes = packInterview(interview);
    const upload = {
      query: { projectId, interviewId: id, sentAt: sentAt.toISOString() },
      sizeBytes: bytes.length,
      md5: bytesToHex(md5(bytes)),
      read: (offset: number, length: number) => bytes.slice(offset, offset + length),
    };
    await deliver(place, signal, server.upload(upload, { signal, onProgress: onReply }));
  }

  return {
    writeDocument,

    writeInterview: (interview: OutgoingInterview, options: InterviewOptions) =>
      wireBytes(interview) > uplink.partBytes()
        ? uploadInParts(interview, options)
        : writeDocument("interviews", interview, options),

    writeMediaRecord(projectId: string, record: MediaDocument, options: WriteOptions) {
      const { interviewId: id, id: mediaId } = record;
      return write({ projectId, collection: "interviews", id, mediaId }, record, options);
    },
  };
}
