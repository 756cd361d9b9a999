import type { AccountScope } from "@/lib/db/account-scope";
import type { InterviewRepository } from "@/lib/db/interview.repository";
import type { InterviewDraft, InterviewSummary } from "@/lib/db/interview.types";
import { createErasedAssignmentRepository } from "@/lib/db/notice.repository";
import { createVersionRepository } from "@/lib/db/version.repository";
import { mayRouteByLabel, withoutLabelCopies } from "@/lib/engine/assignments/erased-label";
import { memoize } from "@/lib/engine/memoize";

import type { AssignmentService } from "./assignment.service";

/** An id is needed only until the work that was begun at its assignment has been sent. */
const MOST_KEPT = 2000;

interface Dependencies {
  readonly scope: AccountScope;
  readonly interviews: InterviewRepository;
  readonly assignments: Pick<AssignmentService, "remove">;
}

export type ErasedAssignments = ReturnType<typeof createErasedAssignments>;

const keyOf = (projectId: string, assignmentId: string) => `${projectId}/${assignmentId}`;

/** Removes an erased assignment's personal details from the device, and keeps them from coming back. */
export function createErasedAssignments({ scope, interviews, assignments }: Dependencies) {
  const repository = createErasedAssignmentRepository(scope);
  const versionOf = memoize(createVersionRepository(scope).read);
  let keys = new Set<string>();

  const has = (projectId: string, assignmentId: string) => keys.has(keyOf(projectId, assignmentId));

  /** Returns the same object if the interview's assignment was not erased. */
  async function withoutDetails<Draft extends InterviewDraft>(draft: Draft): Promise<Draft> {
    const { content } = draft;
    const values = content.working.assignment;
    if (!values || !has(draft.projectId, values.id)) return draft;

    const header = draft.assignment && { assignment: { id: values.id, label: "" } };
    const project = (await versionOf(draft.snapshotId))?.project;
    // Another route would drop answers, so such an interview keeps the label until it ends.
    const needsLabel = content.outcome === null && (!project || mayRouteByLabel(project));
    if (needsLabel) return { ...draft, ...header };

    const working = { ...content.working, assignment: { ...values, label: "" } };
    const results = project && withoutLabelCopies(project, content);
    return { ...draft, ...header, content: { ...content, ...results, working } };
  }

  return {
    has,
    withoutDetails,

    async load() {
      keys = new Set((await repository.read()).record);
    },

    /** Resolves with the ids of the sent interviews that may have changed. It is safe to repeat. */
    async erase(projectId: string, assignmentId: string) {
      await repository.write([...keys.add(keyOf(projectId, assignmentId))].slice(-MOST_KEPT));
      await assignments.remove(projectId, assignmentId);
      // A practice interview's summary does not say which assignment it borrowed.
      const idsIn = (summaries: readonly InterviewSummary[]) =>
        summaries.flatMap((it) => (it.practice || it.assignment?.id === assignmentId ? it.id : []));
      const unsentIds = idsIn(interviews.overview.get().unsent);
      const sentIds = idsIn(await interviews.listSent(projectId, Infinity));
      for (const id of [...unsentIds, ...sentIds]) await interviews.rewrite(id, withoutDetails);
      return sentIds;
    },
  };
}
