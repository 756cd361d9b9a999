import { groupBy } from "es-toolkit/array";

import type { HeldAssignments } from "@/lib/db/assignment.repository";
import type { InterviewSummary } from "@/lib/db/interview.types";
import { memoizeWeakly } from "@/lib/engine/memoize";
import type { VisitOutcome } from "@/lib/engine/schema/assignments.schema";
import type { Assignment, AssignmentEvent } from "@/lib/protocol/assignment";
import {
  appointmentOf,
  assignmentStatus,
  eventOutcome,
  UNTOUCHED,
  type AssignmentState,
  type AssignmentStatus,
} from "@/lib/protocol/assignment-state";

export interface AssignmentRow extends AssignmentStatus {
  readonly id: string;
  readonly assignment: Assignment;
  /** Its newest interview that has not ended. */
  readonly paused?: InterviewSummary;
}

export interface AssignmentList {
  /** Paused interviews, then appointments, then by due day. Failed and done ones come last. */
  readonly rows: readonly AssignmentRow[];
  readonly counts: Readonly<Record<AssignmentState, number>>;
}

/** What the device knows beyond the stored events. */
export interface LocalFacts {
  readonly unsent: readonly InterviewSummary[];
  readonly unsentVisits: readonly AssignmentEvent[];
  readonly rejectedIds: ReadonlySet<string>;
  readonly outcomes: readonly VisitOutcome[];
}

/** Practice and paused interviews have none. */
export function interviewEvent(interview: InterviewSummary): AssignmentEvent | undefined {
  const { id, assignment, outcome, endReason, completedAt, startedAt } = interview;
  if (!assignment || !outcome) return undefined;
  return {
    id,
    assignmentId: assignment.id,
    kind: "interview",
    at: completedAt ?? startedAt,
    outcome: eventOutcome({ outcome, endReason }),
  };
}

export const isFinished = ({ state }: AssignmentStatus) => state === "done" || state === "failed";

/** Sorts after every day. */
const NEVER_DUE = "~";

/** It is sorted once for each change of the list, and not for each visit. */
const untouchedRows = memoizeWeakly((assignments: HeldAssignments["assignments"]) => {
  const inSheetOrder = [...assignments.values()].sort((a, b) => a.position - b.position);
  const byDue = groupBy(inSheetOrder, ({ due }) => due ?? NEVER_DUE);
  return Object.keys(byDue)
    .sort()
    .flatMap((due) => byDue[due] ?? [])
    .map((assignment): AssignmentRow => {
      return { id: assignment.id, assignment, state: UNTOUCHED.state, events: UNTOUCHED.events };
    });
});

function eventsByAssignment(held: HeldAssignments, facts: LocalFacts) {
  const local = [...facts.unsentVisits, ...facts.unsent.flatMap((it) => interviewEvent(it) ?? [])];
  const all = [...held.events.values(), ...local.filter(({ id }) => !held.events.has(id))];
  const grouped = new Map<string, AssignmentEvent[]>();
  for (const event of all) {
    const isRejected = !event.cancelled && facts.rejectedIds.has(event.id);
    const judged = isRejected ? { ...event, cancelled: "rejected" as const } : event;
    grouped.set(event.assignmentId, [...(grouped.get(event.assignmentId) ?? []), judged]);
  }
  return grouped;
}

export function buildList(held: HeldAssignments, facts: LocalFacts): AssignmentList {
  const events = eventsByAssignment(held, facts);
  const running = facts.unsent.filter(({ state }) => state === "in_progress").reverse();
  const pausedAt = new Map(running.map((interview) => [interview.assignment?.id, interview]));
  const counts = { open: 0, tried: 0, done: 0, failed: 0 };
  const groups: Record<"paused" | "appointed" | "due" | "failed" | "done", AssignmentRow[]> = {
    paused: [],
    appointed: [],
    due: [],
    failed: [],
    done: [],
  };

  function groupOf(row: AssignmentRow) {
    if (row.paused) return groups.paused;
    if (row.state === "done" || row.state === "failed") return groups[row.state];
    return appointmentOf(row) === undefined ? groups.due : groups.appointed;
  }

  for (const untouched of untouchedRows(held.assignments)) {
    const history = events.get(untouched.id);
    const paused = pausedAt.get(untouched.id);
    const row =
      history || paused
        ? { ...untouched, ...assignmentStatus(history ?? [], facts.outcomes), paused }
        : untouched;
    counts[row.state]++;
    (row === untouched ? groups.due : groupOf(row)).push(row);
  }
  groups.appointed.sort((a, b) => (appointmentOf(a) ?? 0) - (appointmentOf(b) ?? 0));
  const { paused, appointed, due, failed, done } = groups;
  return { rows: paused.concat(appointed, due, failed, done), counts };
}
