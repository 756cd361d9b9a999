import { concatBytes } from "@noble/hashes/utils.js";
import { httpsCallable } from "firebase/functions";
import type { z } from "zod";

import {
  assignedRowsReplySchema,
  type AssignedRowsReply,
  type AssignedRowsRequest,
} from "@/lib/protocol/assigned-rows";
import { assignmentChangesSchema } from "@/lib/protocol/assignment";
import { FUNCTION_NAMES } from "@/lib/protocol/functions";
import {
  listProjectsReplySchema,
  projectContentSchema,
  type ListProjectsReply,
  type ListProjectsRequest,
} from "@/lib/protocol/project-list";

import type { AccountBackend } from "./account-backend";
import { fetchOrFail, overNetwork, readReply } from "./http";

export async function listProjects(
  backend: AccountBackend,
  request: ListProjectsRequest,
  signal: AbortSignal,
): Promise<ListProjectsReply> {
  const call = httpsCallable(backend.functions, FUNCTION_NAMES.listProjects);
  const reply = await backend.request(() => call(request), { signal });
  return readReply(listProjectsReplySchema, reply.data);
}

export async function fetchAssignedRows(
  backend: AccountBackend,
  request: AssignedRowsRequest,
  signal: AbortSignal,
): Promise<AssignedRowsReply> {
  const call = httpsCallable(backend.functions, FUNCTION_NAMES.assignedRows);
  const reply = await backend.request(() => call(request), { signal });
  return readReply(assignedRowsReplySchema, reply.data);
}

async function readJson(response: Response, onBytes: () => void): Promise<unknown> {
  const reader = response.body?.getReader();
  const chunks: Uint8Array[] = [];
  for (let chunk = await reader?.read(); chunk?.value; chunk = await reader?.read()) {
    chunks.push(chunk.value);
    onBytes();
  }
  return JSON.parse(new TextDecoder().decode(concatBytes(...chunks)));
}

/** The deadline applies to each pause in the bytes, so a slow network still finishes. */
function getJson<Reply>(
  backend: AccountBackend,
  url: string,
  schema: z.ZodType<Reply>,
  signal: AbortSignal,
): Promise<Reply> {
  return backend.request(
    async ({ token, ...attempt }) => {
      const headers = { Authorization: `Bearer ${token}` };
      const response = await fetchOrFail(url, { headers, signal: attempt.signal });
      const reply = await overNetwork(readJson(response, attempt.keepAlive));
      return readReply(schema, reply);
    },
    { signal },
  );
}

export function fetchProjectContent(
  backend: AccountBackend,
  projectId: string,
  signal: AbortSignal,
) {
  const url = `${backend.functionUrl(FUNCTION_NAMES.projectContent)}?projectId=${encodeURIComponent(projectId)}`;
  return getJson(backend, url, projectContentSchema, signal);
}

export function fetchAssignmentChanges(
  backend: AccountBackend,
  { projectId, cursor }: Record<"projectId" | "cursor", string>,
  signal: AbortSignal,
) {
  const query = `projectId=${encodeURIComponent(projectId)}&cursor=${encodeURIComponent(cursor)}`;
  const url = `${backend.functionUrl(FUNCTION_NAMES.assignmentChanges)}?${query}`;
  return getJson(backend, url, assignmentChangesSchema, signal);
}
