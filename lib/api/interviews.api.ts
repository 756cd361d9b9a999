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

type SendTo = (projectId: string) => Promise<void>;
type Named = Pick<SentPlace, "id" | "projectId">;

const interviewPlace = ({ id, projectId }: Named): SentPlace => ({
  projectId,
  collection: "interviews",
  id,
});

const wireBytes = (fields: object) => storedSize(fields) * WIRE_BYTES_PER_STORED_BYTE;

/** The same interview always gives the same bytes, so a later attempt can resume the upload. */
export function packInterview({ sentAt, ...interview }: OutgoingInterview) {
  return gzipSync(new TextEncoder().encode(encodeDocument(interview)), { mtime: 0 });
}

/** Documents are named by their local ids, so sending one again adds nothing. */
export function createInterviewsApi(backend: AccountBackend, uplink: Uplink, role: Role) {
  const { db, userId } = backend;
  const server = createUploadFunction(backend, uplink);

  /**
   * A sent document is final, so a refusal can mean that it has arrived before. If its project
   * cannot take it, the server names another id to send it under.
   */
  async function deliver(place: SentPlace, signal: AbortSignal, sendTo: SendTo) {
    try {
      await sendTo(place.projectId);
    } catch (error) {
      const { kind, reason } = toFailure(error);
      if (kind !== "refused" || reason === "account-disabled") throw error;
      const { exists, holdingId } = await server.find(place, signal);
      if (holdingId) await sendTo(holdingId);
      else if (!exists) throw error;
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
    return deliver(place, signal, (projectId) => {
      const sent = place.mediaId ? fields : { ...fields, projectId };
      return uplink.send(wireBytes(sent), () => commit({ ...place, projectId }, sent), signal);
    });
  }

  function writeDocument(collection: SentCollection, document: Named, options: WriteOptions) {
    const place = { projectId: document.projectId, collection, id: document.id };
    return write(place, { ...document, receivedAt: serverTimestamp() }, options);
  }

  async function uploadInParts(interview: OutgoingInterview, options: InterviewOptions) {
    const { signal, isRepeat, onReply } = options;
    const { id, sentAt } = interview;
    const place = interviewPlace(interview);

    const sendTo: SendTo = (projectId) => {
      const bytes = packInterview({ ...interview, projectId });
      const upload = {
        query: { projectId, interviewId: id, sentAt: sentAt.toISOString() },
        sizeBytes: bytes.length,
        md5: bytesToHex(md5(bytes)),
        read: (offset: number, length: number) => bytes.slice(offset, offset + length),
      };
      return server.upload(upload, { signal, onProgress: onReply });
    };

    const found = isRepeat ? await server.find(place, signal) : undefined;
    // Trying the project first would discard the parts that have arrived under the other id.
    if (found?.holdingId) await sendTo(found.holdingId);
    else if (!found?.exists) await deliver(place, signal, sendTo);
  }

  return {
    writeDocument,

    writeInterview: (interview: OutgoingInterview, options: InterviewOptions) =>
      wireBytes(interview) > uplink.partBytes()
        ? uploadInParts(interview, options)
        : writeDocument("interviews", interview, options),

    hasInterview: async (interview: Named, { signal }: WriteOptions) =>
      (await server.find(interviewPlace(interview), signal)).exists,

    writeMediaRecord(projectId: string, record: MediaDocument, options: WriteOptions) {
      const { interviewId: id, id: mediaId } = record;
      return write({ ...interviewPlace({ projectId, id }), mediaId }, record, options);
    },
  };
}
