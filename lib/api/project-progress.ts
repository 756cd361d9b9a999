import { httpsCallable } from "firebase/functions";

import { FUNCTION_NAMES } from "@/lib/protocol/functions";
import {
  MAX_PROGRESS_PROJECTS,
  projectProgressReplySchema,
  type ProjectProgress,
  type ProjectProgressRequest,
} from "@/lib/protocol/project-progress";

import type { AccountBackend } from "./account-backend";
import { readReply } from "./http";

/** Gets quota counts. The server also archives each questionnaire, for the export. */
export async function fetchProjectProgress(
  backend: AccountBackend,
  asked: ProjectProgressRequest["projects"],
  signal?: AbortSignal,
): Promise<ProjectProgress[]> {
  const call = httpsCallable(backend.functions, FUNCTION_NAMES.projectProgress);
  const progress: ProjectProgress[] = [];
  for (let from = 0; from < asked.length; from += MAX_PROGRESS_PROJECTS) {
    const projects = asked.slice(from, from + MAX_PROGRESS_PROJECTS);
    const reply = await backend.request(() => call({ projects }), { signal });
    progress.push(...readReply(projectProgressReplySchema, reply.data).projects);
  }
  return progress;
}
