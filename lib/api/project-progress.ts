import { httpsCallable } from "firebase/functions";

import { FUNCTION_NAMES } from "@/lib/protocol/functions";
import {
  MAX_PROGRESS_PROJECTS,
  projectProgressReplySchema,
  type ProjectProgressReply,
  type ProjectProgressRequest,
} from "@/lib/protocol/project-progress";

import type { AccountBackend } from "./account-backend";
import { readReply } from "./http";

/** Gets quota counts and the host's notices. It makes one request even for no projects. */
export async function fetchProjectProgress(
  backend: AccountBackend,
  { projects: asked, device, noticesSince }: Required<ProjectProgressRequest>,
  signal?: AbortSignal,
): Promise<ProjectProgressReply> {
  const call = httpsCallable(backend.functions, FUNCTION_NAMES.projectProgress);
  async function fetchFrom(from: number) {
    const projects = asked.slice(from, from + MAX_PROGRESS_PROJECTS);
    const request = { projects, device, ...(from === 0 && { noticesSince }) };
    const reply = await backend.request(() => call(request), { signal });
    return readReply(projectProgressReplySchema, reply.data);
  }

  const reply = await fetchFrom(0);
  for (let from = MAX_PROGRESS_PROJECTS; from < asked.length; from += MAX_PROGRESS_PROJECTS)
    reply.projects.push(...(await fetchFrom(from)).projects);
  return reply;
}
