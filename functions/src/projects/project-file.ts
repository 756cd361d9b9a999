import { z } from "zod";

import { documentIdSchema, sha256Schema } from "@/lib/protocol/ids";
import { paths } from "@/lib/protocol/paths";
import { createChunkStore } from "@/server/chunk-store";
import { ACCESS_FIELDS, isAssigned } from "@/server/project-access";

import { db } from "../admin";
import { onCallerRequest } from "../auth/on-caller-request";
import { sendStoredFile } from "../files/send-stored-file";
import { parseRequest, refusal } from "../refuse";
import { findOwnRows } from "./assigned-rows";

const querySchema = z.object({
  projectId: documentIdSchema,
  sha256: sha256Schema,
  assignmentId: z.string().max(300).optional(),
});
const store = createChunkStore(db);

async function findFile(projectId: string, sha256: string) {
  const at = async (path: string) => ({ path, file: await store.stat(path) });
  const stimulus = await at(paths.publishedFile(projectId, sha256));
  return stimulus.file ? stimulus : at(paths.sharedList(projectId, sha256));
}

/** Serves one part of a picture, sound, video, font or list that the host published. */
export const projectFile = onCallerRequest(
  // Each request holds a few copies of its 4 MiB part.
  { memory: "1GiB", concurrency: 20, maxInstances: 10, timeoutSeconds: 60 },
  async (caller, request, response) => {
    const { projectId, sha256, assignmentId } = parseRequest(querySchema, request.query);
    if (assignmentId !== undefined) {
      const rows = await findOwnRows(caller, { projectId, sha256, assignmentIds: [assignmentId] });
      const part = rows.parts[0]?.[1];
      if (!part) throw refusal({ reason: "not-found" });
      return sendStoredFile(request, response, rows.path, rows.file, part);
    }
    const [[project], { path, file }] = await Promise.all([
      db.getAll(db.doc(paths.project(projectId)), { fieldMask: ACCESS_FIELDS }),
      findFile(projectId, sha256),
    ]);
    if (!isAssigned(caller, project?.data() ?? {}) || !file?.complete) {
      throw refusal({ reason: "not-found" });
    }

    response.set("ETag", `"${sha256}"`);
    await sendStoredFile(request, response, path, file);
  },
);
