import type { AccountBackend } from "@/lib/api/account-backend";
import { toFailure } from "@/lib/api/failure";
import { fetchAssignmentChanges } from "@/lib/api/projects.api";
import { FUNCTION_NAMES } from "@/lib/protocol/functions";

import type { AssignmentService } from "../assignments/assignment.service";
import type { ProjectService } from "../project.service";
import { createRetrying } from "./retries";

interface Dependencies {
  readonly backend: AccountBackend;
  readonly assignments: AssignmentService;
  readonly projects: ProjectService;
}

/** Fetches what has changed in a project's assignments. A changed list is reported as an update. */
export async function updateAssignments(
  { backend, assignments, projects }: Dependencies,
  projectId: string,
  signal: AbortSignal,
): Promise<void> {
  const retrying = createRetrying(signal, backend.deadlineMs);
  const fetchPage = (cursor: string) =>
    retrying(backend.functionUrl(FUNCTION_NAMES.assignmentChanges), () =>
      fetchAssignmentChanges(backend, { projectId, cursor }, signal),
    );
  const hasChanged = await assignments.refresh(projectId, fetchPage).catch((error: unknown) => {
    // The project was withdrawn just now, which the next update will say.
    if (toFailure(error).reason !== "not-found") throw error;
  });
  if (!hasChanged) return;
  await projects.changeCard(projectId, (card) =>
    card?.snapshot ? { ...card, unseenChange: card.unseenChange ?? "updated" } : card,
  );
}
