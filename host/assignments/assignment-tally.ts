import type { Project } from "@/lib/engine";
import { visitOutcomes } from "@/lib/engine/assignments/visit-outcomes";
import type { Assignment, AssignmentEvent } from "@/lib/protocol/assignment";
import {
  assignmentStatus,
  eventOutcome,
  visitEvent,
  type AssignmentStatus,
} from "@/lib/protocol/assignment-state";
import { paths } from "@/lib/protocol/paths";
import { visitDocumentSchema, type VisitDocument } from "@/lib/protocol/visit-document";
import { clearErasedAssignments } from "@/server/erased-assignments";

import type { Host } from "../connection";
import { allDocuments } from "../fieldwork/all-documents";
import type { NamedInterview } from "../fieldwork/interview-facts";
import { userNames } from "../fieldwork/stored-interviews";
import { entryOf } from "../maps";
import { isRejected } from "../review/reviewed-interviews";
import { storedAssignments } from "./stored-assignments";

export interface AssignmentProgress extends Assignment, AssignmentStatus {
  /** The user name of its owner, or of its last one. */
  readonly interviewer: string;
  readonly withdrawn: boolean;
  /** An erased assignment is withdrawn too. */
  readonly erased: boolean;
  /** Its completes that are in the data set. More than one is a double. */
  readonly completes: readonly Pick<NamedInterview, "id" | "interviewer">[];
}

export interface NamedVisit extends VisitDocument {
  readonly interviewer: string;
}

export interface AssignmentOverview {
  readonly assignments: readonly AssignmentProgress[];
  /** Oldest first. */
  readonly visits: readonly NamedVisit[];
}

export const isDouble = ({ completes }: AssignmentProgress) => completes.length > 1;

/** Show it each reviewed interview, and it says where each assignment stands. */
export async function openAssignmentTally(host: Host, project: Project) {
  if (!project.assignments) return null;
  const documents = (path: typeof paths.visits) =>
    allDocuments(host.db.collection(path(project.id)));
  const [stored, names] = await Promise.all([storedAssignments(host, project.id), userNames(host)]);
  const nameOf = (userId = "") => names.get(userId) ?? userId;
  const erasedIds = stored.flatMap(({ id, erased }) => (erased ? id : []));
  // A device may have sent work after an erasure, and lost its connection before it was told.
  await clearErasedAssignments(host.db, project.id, erasedIds);
  const deletedIds = new Set<string>();
  for await (const { id } of documents(paths.deletions)) deletedIds.add(id);

  const visits: NamedVisit[] = [];
  const events = new Map<string, AssignmentEvent[]>();
  const completes = new Map<string, AssignmentProgress["completes"][number][]>();
  const addEvent = (event: AssignmentEvent) =>
    entryOf(events, event.assignmentId, () => []).push(event);
  for await (const { data } of documents(paths.visits)) {
    const visit = visitDocumentSchema.safeParse(data).data;
    if (!visit) continue;
    visits.push({ interviewer: nameOf(visit.interviewerId), ...visit });
    addEvent(visitEvent(visit));
  }

  return {
    add(interview: NamedInterview) {
      const { id, assignment, practice, interviewer, completedAt } = interview;
      if (!assignment || practice) return;
      const rejected = isRejected(interview) ? "rejected" : undefined;
      addEvent({
        id,
        assignmentId: assignment.id,
        kind: "interview",
        at: completedAt.getTime(),
        outcome: eventOutcome(interview),
        cancelled: deletedIds.has(id) ? "deleted" : rejected,
      });
      if (interview.outcome === "complete" && !rejected)
        entryOf(completes, assignment.id, () => []).push({ id, interviewer });
    },

    result: (): AssignmentOverview => ({
      assignments: stored.map(({ interviewerId, holders, reassigned: _, ...assignment }) => ({
        interviewer: nameOf(holders.at(-1)),
        ...assignment,
        ...assignmentStatus(events.get(assignment.id) ?? [], visitOutcomes(project.assignments)),
        withdrawn: interviewerId === null,
        completes: completes.get(assignment.id) ?? [],
      })),
      visits: visits.sort((a, b) => a.visitedAt.getTime() - b.visitedAt.getTime()),
    }),
  };
}
