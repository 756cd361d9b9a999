import { buffer } from "node:stream/consumers";
import { z } from "zod";

import { documentIdSchema, sha256Schema } from "@/lib/protocol/ids";
import { paths } from "@/lib/protocol/paths";
import { MAX_FILE_PART_BYTES } from "@/lib/protocol/project-file";

import { db } from "../admin";
import { isAssigned } from "../auth/caller";
import { onCallerRequest } from "../auth/on-caller-request";
import { createChunkStore } from "../files/chunk-store";
import { parseRequest, refusal } from "../refuse";

const querySchema = z.object({ projectId: documentIdSchema, sha256: sha256Schema });
const store = createChunkStore(db);

/** Serves one part of a picture, sound, video or font that the host published. */
export const projectFile = onCallerRequest(
  { memory: "512MiB", concurrency: 20, timeoutSeconds: 60 },
  async (caller, request, response) => {
    const { projectId, sha256 } = parseRequest(querySchema, request.query);
    const path = paths.publishedFile(projectId, sha256);
    const [[project], file] = await Promise.all([
      db.getAll(db.doc(paths.project(projectId)), { fieldMask: ["licensee", "company"] }),
      store.stat(path),
    ]);
    if (!isAssigned(caller, project?.data() ?? {}) || !file?.complete) {
      throw refusal({ reason: "not-found" });
    }

    response.set({
      "Accept-Ranges": "bytes",
      "Access-Control-Expose-Headers": "Content-Range, ETag",
      ETag: `"${sha256}"`,
    });
    const ranges = request.range(file.sizeBytes);
    if (typeof ranges === "number") {
      response.status(416).set("Content-Range", `bytes */${file.sizeBytes}`).end();
      return;
    }
    const asked = ranges?.[0] ?? { start: 0, end: file.sizeBytes - 1 };
    const end = Math.min(asked.end + 1, asked.start + MAX_FILE_PART_BYTES);
    const bytes = await buffer(store.read(path, file, asked.start, end));
    response
      .status(206)
      .set("Content-Range", `bytes ${asked.start}-${end - 1}/${file.sizeBytes}`)
      .type(file.contentType)
      .send(bytes);
  },
);
