import pLimit from "p-limit";

import type { AccountBackend } from "@/lib/api/account-backend";
import { pause } from "@/lib/api/deadline";
import { toFailure } from "@/lib/api/failure";
import { fetchProjectContent } from "@/lib/api/projects.api";
import type { ProjectProblem } from "@/lib/db/project.types";
import type { Questionnaire } from "@/lib/db/version.repository";
import { checkProject, own } from "@/lib/engine";
import { FUNCTION_NAMES } from "@/lib/protocol/functions";
import type { ProjectContent } from "@/lib/protocol/project-list";

import { createRetrying } from "./retries";

const DOWNLOADS_AT_ONCE = 4;

/** A problem comes with a revision only if fetching that revision again would not help. */
export type Fetched =
  | { readonly revision: string; readonly questionnaire: Questionnaire }
  | { readonly revision?: string; readonly problem: ProjectProblem };

function check(
  id: string,
  { revision, contentHash, document, filmShapes }: ProjectContent,
): Fetched {
  // Interviews are sent to the document's own path, whatever its `id` field says.
  const checked = checkProject({ ...document, id });
  if (!checked.ok) {
    if (checked.needsNewerApp) return { revision, problem: { kind: "needs-newer-app" } };
    const errors = checked.problems.filter(({ severity }) => severity === "error");
    const firstError = errors[0]?.message ?? "";
    return { revision, problem: { kind: "invalid", firstError, errorCount: errors.length } };
  }

  const { project } = checked;
  const shapes = (project.files ?? []).flatMap(({ ref, sha256 }) => {
    const shape = own(filmShapes, sha256);
    return shape ? [[ref, shape] as const] : [];
  });
  return {
    revision,
    questionnaire: { contentHash, project, filmShapes: Object.fromEntries(shapes) },
  };
}

/** Downloads and checks the questionnaires of one update. */
export function createQuestionnaireFetcher(backend: AccountBackend, signal: AbortSignal) {
  const retrying = createRetrying(signal, backend.deadlineMs);
  const downloads = pLimit(DOWNLOADS_AT_ONCE);

  const download = (id: string) =>
    retrying(backend.functionUrl(FUNCTION_NAMES.projectContent), async (reportProgress) => {
      const content = await fetchProjectContent(backend, id, signal);
      reportProgress();
      return content;
    });

  return async function fetchQuestionnaire(id: string): Promise<Fetched> {
    try {
      const content = await downloads(download, id);
      // Checking a long questionnaire blocks the thread, so a tap on Cancel is handled first.
      await pause(0, signal);
      return check(id, content);
    } catch (error) {
      const { reason } = toFailure(error);
      if (reason === "id-taken") return { problem: { kind: reason } };
      if (reason !== "not-found") throw error;
      return { problem: { kind: "being-edited" } };
    }
  };
}
