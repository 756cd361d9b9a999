import { omit } from "es-toolkit/object";
import { buffer } from "node:stream/consumers";

import {
  assignedRowsRequestSchema,
  type AssignedRowsReply,
  type AssignedRowsRequest,
} from "@/lib/protocol/assigned-rows";
import { paths } from "@/lib/protocol/paths";
import { createChunkStore, type StoredFile } from "@/server/chunk-store";
import { INDEX_LENGTH_BYTES, indexEnd, readIndex, type PackPart } from "@/server/list-packs";
import { ownAssignmentIds } from "@/server/own-assignments";
import { ACCESS_FIELDS, isAssigned } from "@/server/project-access";

import { db } from "../admin";
import type { Caller } from "../auth/caller";
import { onCallerCall } from "../auth/on-caller-call";
import { parseRequest, refusal } from "../refuse";

const KEPT_INDEXES = 8;
const store = createChunkStore(db);

/** A published list never changes, and a device asks for one part after the other. */
const indexes = new Map<string, ReadonlyMap<string, PackPart>>();

async function indexOf(path: string, file: StoredFile) {
  const known = indexes.get(path);
  if (known) return known;
  const readUpTo = (end: number) => buffer(store.read(path, file, 0, end));
  const { byAssignment } = readIndex(await readUpTo(indexEnd(await readUpTo(INDEX_LENGTH_BYTES))));
  if (indexes.size >= KEPT_INDEXES) indexes.clear();
  indexes.set(path, byAssignment);
  return byAssignment;
}

/** Where in a list the rows of these assignments lie, as far as they are the caller's now. */
export async function findOwnRows(
  caller: Caller,
  { projectId, sha256, assignmentIds }: AssignedRowsRequest,
) {
  const path = paths.assignedList(projectId, sha256);
  const [[project], file, ownIds] = await Promise.all([
    db.getAll(db.doc(paths.project(projectId)), { fieldMask: ACCESS_FIELDS }),
    store.stat(path),
    ownAssignmentIds(db, caller.userId, projectId, assignmentIds),
  ]);
  if (!isAssigned(caller, project?.data() ?? {}) || !file?.complete)
    throw refusal({ reason: "not-found" });
  const index = await indexOf(path, file);
  return { path, file, parts: ownIds.map((id) => [id, index.get(id)] as const) };
}

/** Names the checksums of the caller's own rows of a list. `projectFile` then serves them. */
export const assignedRows = onCallerCall(async (caller, data): Promise<AssignedRowsReply> => {
  const { parts } = await findOwnRows(caller, parseRequest(assignedRowsRequestSchema, data));
  return {
    parts: parts.map(([assignmentId, part]) => ({
      assignmentId,
      rows: part ? omit(part, ["offset"]) : null,
    })),
  };
});
