import { Timestamp, type DocumentSnapshot, type Firestore } from "firebase-admin/firestore";
import { createHash, randomUUID } from "node:crypto";
import { z } from "zod";

const CHUNK_BYTES = 256 * 1024;
const READ_WINDOW_BYTES = 16 * CHUNK_BYTES;

/** Each append is one transaction, which must stay well below Firestore's request limit. */
export const MAX_APPEND_BYTES = 8 * CHUNK_BYTES;

const storedFileSchema = z.object({
  formatVersion: z.literal(1),
  sizeBytes: z.int(),
  /**
   * MD5 detects damage in transit, not forgery. It is the only checksum that phones compute
   * natively.
   */
  md5: z.string(),
  contentType: z.string(),
  /** For a photo or recording. The rules read it. */
  interviewId: z.string().optional(),
  receivedBytes: z.int(),
  /** True once every byte is stored and the checksum has matched. It never changes after that. */
  complete: z.boolean(),
  /**
   * Chunks are stored under their attempt, so a late request cannot change those of a newer
   * attempt.
   */
  attempt: z.string(),
  /** When Firestore may remove the file and its chunks. Without it they are kept. */
  expiresAt: z.custom<Timestamp>((value) => value instanceof Timestamp).optional(),
});
const chunkSchema = z.object({ end: z.int(), bytes: z.instanceof(Uint8Array) });

export type StoredFile = z.infer<typeof storedFileSchema>;
export type FileFacts = Pick<
  StoredFile,
  "sizeBytes" | "md5" | "contentType" | "interviewId" | "expiresAt"
>;

type AppendResult =
  /** Carry on from `receivedBytes`. A part sent for any other offset was ignored. */
  | { readonly status: "partial"; readonly receivedBytes: number }
  | { readonly status: "complete" }
  /** The bytes did not match the size or the checksum. Nothing of them is kept. */
  | { readonly status: "corrupt" }
  /** A different file is already complete under this path. */
  | { readonly status: "conflict" };

export class MissingBytesError extends Error {}

export type ChunkStore = ReturnType<typeof createChunkStore>;

const fileOf = (snapshot: DocumentSnapshot) =>
  snapshot.exists ? storedFileSchema.parse(snapshot.data()) : null;

export const isSameFile = (a: FileFacts, b: FileFacts) =>
  a.md5 === b.md5 && a.sizeBytes === b.sizeBytes;

const expiryOf = ({ expiresAt }: FileFacts) => expiresAt && { expiresAt };

export async function md5Of(parts: AsyncIterable<Uint8Array> | Iterable<Uint8Array>) {
  const hash = createHash("md5");
  for await (const part of parts) hash.update(part);
  return hash.digest("hex");
}

/** Files as Firestore documents, since a function's disk does not last. `path` names a document. */
export function createChunkStore(db: Firestore) {
  const chunksOf = (path: string, file: StoredFile) =>
    db.collection(`${path}/attempts/${file.attempt}/chunks`);

  async function stat(path: string): Promise<StoredFile | null> {
    return fileOf(await db.doc(path).get());
  }

  /** The bytes from `start` up to, but not including, `end`, a few megabytes at a time. */
  async function* read(path: string, file: StoredFile, start = 0, end = file.sizeBytes) {
    let position = start;
    while (position < end) {
      const windowEnd = Math.min(end, position + READ_WINDOW_BYTES);
      const found = await chunksOf(path, file)
        .where("end", ">", position)
        .where("end", "<", windowEnd + CHUNK_BYTES)
        .orderBy("end")
        .get();
      for (const chunk of found.docs.map((doc) => chunkSchema.parse(doc.data()))) {
        const chunkStart = chunk.end - chunk.bytes.length;
        if (chunkStart > position || position >= end) break;
        yield chunk.bytes.subarray(position - chunkStart, end - chunkStart);
        position = chunk.end;
      }
      if (position < windowEnd)
        throw new MissingBytesError(`${path} lacks its bytes from ${position}`);
    }
  }

  function storePart(path: string, facts: FileFacts, offset: number, bytes: Uint8Array) {
    return db.runTransaction(async (transaction) => {
      const found = fileOf(await transaction.get(db.doc(path)));
      const { sizeBytes, md5, contentType, interviewId } = facts;
      const file: StoredFile =
        found && (found.complete || isSameFile(found, facts))
          ? found
          : {
              formatVersion: 1,
              sizeBytes,
              md5,
              contentType,
              ...(interviewId && { interviewId }),
              ...expiryOf(facts),
              receivedBytes: 0,
              complete: false,
              attempt: randomUUID(),
            };
      if (file.complete || offset !== file.receivedBytes) return { file, replaced: null };

      for (let at = 0; at < bytes.length; at += CHUNK_BYTES) {
        const chunk = bytes.subarray(at, at + CHUNK_BYTES);
        const end = offset + at + chunk.length;
        transaction.set(chunksOf(path, file).doc(String(end)), {
          end,
          bytes: chunk,
          ...expiryOf(file),
        });
      }
      const grown = { ...file, receivedBytes: offset + bytes.length };
      transaction.set(db.doc(path), grown);
      return { file: grown, replaced: file === found ? null : found };
    });
  }

  /** Returns whether the file is now complete. */
  async function seal(path: string, file: StoredFile, intact: boolean): Promise<boolean> {
    const sealed = await db.runTransaction(async (transaction) => {
      const current = fileOf(await transaction.get(db.doc(path)));
      if (current?.attempt !== file.attempt) return false;
      if (current.complete) return true;
      if (intact) transaction.update(db.doc(path), { complete: true });
      else transaction.delete(db.doc(path));
      return intact;
    });
    if (!sealed) await db.recursiveDelete(chunksOf(path, file));
    return sealed;
  }

  /** Safe to repeat and to race. The last part has the whole file read back and checked. */
  async function append(
    path: string,
    facts: FileFacts,
    offset: number,
    bytes: Uint8Array,
  ): Promise<AppendResult> {
    if (bytes.length > MAX_APPEND_BYTES) throw new RangeError("The part is too large");
    if (offset + bytes.length > facts.sizeBytes) return { status: "corrupt" };

    const { file, replaced } = await storePart(path, facts, offset, bytes);
    if (replaced) await db.recursiveDelete(chunksOf(path, replaced));
    if (file.complete) return { status: isSameFile(file, facts) ? "complete" : "conflict" };
    if (file.receivedBytes < file.sizeBytes) {
      return { status: "partial", receivedBytes: file.receivedBytes };
    }
    const intact = (await md5Of(read(path, file))) === file.md5;
    return { status: (await seal(path, file, intact)) ? "complete" : "corrupt" };
  }

  /** The file's document goes first, so that it never names chunks that are gone. */
  async function remove(path: string, file: StoredFile) {
    await db.doc(path).delete();
    await db.recursiveDelete(chunksOf(path, file));
  }

  return { stat, read, append, remove };
}
