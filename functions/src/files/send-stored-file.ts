import type { Request } from "firebase-functions/https";
import { buffer } from "node:stream/consumers";

import { MAX_FILE_PART_BYTES } from "@/lib/protocol/project-file";
import { createChunkStore, type StoredFile } from "@/server/chunk-store";

import { db } from "../admin";
import type { Response } from "../auth/on-caller-request";

const store = createChunkStore(db);

/**
 * A function's reply has a size limit, so a large file is sent in ranges even if none was
 * requested.
 */
export async function sendStoredFile(
  request: Request,
  response: Response,
  path: string,
  file: StoredFile,
  /** Serves these bytes of the file as if they were all of it. */
  { offset, sizeBytes } = { offset: 0, sizeBytes: file.sizeBytes },
) {
  response.set({
    "Accept-Ranges": "bytes",
    "Access-Control-Expose-Headers": "Content-Range, ETag",
  });
  const ranges = request.range(sizeBytes);
  if (typeof ranges === "number") {
    response.status(416).set("Content-Range", `bytes */${sizeBytes}`).end();
    return;
  }
  const asked = ranges?.[0] ?? { start: 0, end: sizeBytes - 1 };
  const end = Math.min(asked.end + 1, asked.start + MAX_FILE_PART_BYTES);
  const bytes = await buffer(store.read(path, file, offset + asked.start, offset + end));
  if (ranges || end < sizeBytes) {
    response.status(206).set("Content-Range", `bytes ${asked.start}-${end - 1}/${sizeBytes}`);
  }
  response.type(file.contentType).send(bytes);
}
