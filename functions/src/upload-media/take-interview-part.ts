import { Timestamp, type DocumentData } from "firebase-admin/firestore";
import { buffer } from "node:stream/consumers";
import { gunzipSync } from "node:zlib";

import {
  MAX_PACKED_INTERVIEW_BYTES,
  MAX_UNPACKED_INTERVIEW_BYTES,
  type InterviewPart,
} from "@/lib/protocol/interview-upload";
import type { UploadReply } from "@/lib/protocol/media-upload";
import { paths } from "@/lib/protocol/paths";
import { decodeDocument } from "@/lib/protocol/sent-documents";
import { isSameFile } from "@/server/chunk-store";

import type { Caller } from "../auth/caller";
import { refusal } from "../refuse";
import { store, storePart } from "./store-part";
import { requireMaySend, writeInterview } from "./write-interview";

/** Firestore removes the parts of an upload that is not finished in this time. */
const UNFINISHED_MS = 7 * 24 * 3_600_000;

function unpack(packed: Buffer): DocumentData {
  try {
    const json = gunzipSync(packed, { maxOutputLength: MAX_UNPACKED_INTERVIEW_BYTES });
    return decodeDocument(json.toString(), Timestamp.fromMillis);
  } catch {
    throw refusal({ reason: "bad-request" });
  }
}

/** Collects a large interview's parts, and with the last one writes its document. */
export async function takeInterviewPart(
  caller: Caller,
  part: InterviewPart,
  bytes: Buffer,
): Promise<UploadReply> {
  const { projectId, interviewId, md5, sizeBytes, offset } = part;
  if (sizeBytes > MAX_PACKED_INTERVIEW_BYTES) throw refusal({ reason: "bad-request" });
  const path = paths.interviewParts(caller.userId, interviewId);
  const expiresAt = Timestamp.fromMillis(Date.now() + UNFINISHED_MS);
  const facts = { md5, sizeBytes, contentType: "application/gzip", expiresAt };

  const earlier = await store.stat(path);
  const hasExpired = earlier?.expiresAt && earlier.expiresAt.toMillis() <= Date.now();
  if (earlier && (hasExpired || !isSameFile(earlier, facts))) await store.remove(path, earlier);

  const admit = () => requireMaySend(caller, projectId);
  const reply = await storePart(caller, { path, facts, offset, bytes, admit });
  if (reply.status === "partial") return reply;

  const file = await store.stat(path);
  // A repeat of this request has taken the parts. The app asks whether the interview has arrived.
  if (!file) throw refusal({ reason: "not-found" });
  const packed = await buffer(store.read(path, file));
  try {
    const sentAt = Timestamp.fromDate(new Date(part.sentAt));
    await writeInterview(caller, part, { ...unpack(packed), sentAt });
  } finally {
    await store.remove(path, file);
  }
  return reply;
}
