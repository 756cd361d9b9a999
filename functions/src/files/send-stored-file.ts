import type { Request } from "firebase-functions/https";
import { buffer } from "node:stream/consumers";

import { MAX_FILE_PART_BYTES } from "@/lib/protocol/project-file";
import { createChunkStore, type StoredFile } from "@/server/chunk-store";

import { db } from "../admin";
import type { Response } from "../auth/on-caller-request";

const store = createChunkStore(db);

/** A function's reply is capped, so a large file comes a range at a time, asked for or not. */
export async function sendStoredFile(
  request: Request,
  response: Response,
  path: string,
  file: StoredFile,
) {
  response.set({
    "Accept-Ranges": "bytes",
    "Access-Control-Expose-Headers": "Content-Range, ETag",
  });
  const ranges = request.range(file.sizeBytes);
  if (typeof ranges === "number") {
    response.status(416).set("Content-Range", `bytes */${file.sizeBytes}`).end();
    return;
  }
  const asked = ranges?.[0] ?? { start: 0, end: file.sizeBytes - 1 };
  const end = Math.min(asked.end + 1, asked.start + MAX_FILE_PART_BYTES);
  const bytes = await buffer(store.read(path, file, asked.start, end));
  if (ranges || end < file.sizeBytes) {
    response.status(206).set("Content-Range", `bytes ${asked.start}-${end - 1}/${file.sizeBytes}`);
  }
  response.type(file.contentType).send(bytes);
}
