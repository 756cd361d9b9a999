import { MAX_UPLOAD_PART_BYTES, type UploadReply } from "@/lib/protocol/media-upload";
import { createChunkStore, isSameFile, type FileFacts } from "@/server/chunk-store";

import { db } from "../admin";
import type { Caller } from "../auth/caller";
import { chargeUpload } from "../demo/allowances";
import { refusal } from "../refuse";

interface Part {
  readonly path: string;
  readonly facts: FileFacts;
  readonly offset: number;
  readonly bytes: Buffer;
  /** Throws unless the caller may begin this upload. */
  admit(): Promise<void>;
}

export const store = createChunkStore(db);

/** Stores the part if it is the next one, and says how far the upload has come. */
export async function storePart(caller: Caller, part: Part): Promise<UploadReply> {
  const { path, facts, offset, admit } = part;
  if (facts.sizeBytes === 0 || part.bytes.length > MAX_UPLOAD_PART_BYTES) {
    throw refusal({ reason: "bad-request" });
  }
  const found = await store.stat(path);
  const begun = found && isSameFile(found, facts) ? found : null;
  if (!begun) await admit();
  if (!begun && found?.complete) throw refusal({ reason: "file-conflict" });
  if (offset + part.bytes.length > facts.sizeBytes) throw refusal({ reason: "file-damaged" });

  const receivedBytes = begun?.receivedBytes ?? 0;
  const bytes = offset === receivedBytes ? part.bytes : Buffer.alloc(0);
  if (bytes.length === 0 && receivedBytes < facts.sizeBytes) {
    return { status: "partial", receivedBytes };
  }
  if (caller.role === "demo" && bytes.length > 0) {
    await chargeUpload(db, caller.userId, { bytes: bytes.length, files: begun ? 0 : 1 });
  }

  const result = await store.append(path, facts, receivedBytes, bytes);
  if (result.status === "corrupt") throw refusal({ reason: "file-damaged" });
  if (result.status === "conflict") throw refusal({ reason: "file-conflict" });
  return result.status === "complete" ? { status: "complete", md5: facts.md5 } : result;
}
