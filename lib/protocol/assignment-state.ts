import { NOT_ELIGIBLE, REFUSED } from "@/lib/engine/assignments/visit-outcomes";
import { NO_CONSENT } from "@/lib/engine/interview/content";
import type { VisitOutcome } from "@/lib/engine/schema/assignments.schema";

import type { AssignmentEvent } from "./assignment";
import type { VisitDocument } from "./visit-document";

// No state is stored. The device and the host's tool both work it out from the same events.

export const ASSIGNMENT_STATES = ["open", "tried", "done", "failed"] as const;
export type AssignmentState = (typeof ASSIGNMENT_STATES)[number];

export interface AssignmentStatus {
  readonly state: AssignmentState;
  /** The event that decides the state. */
  readonly decidedBy?: AssignmentEvent;
  /** Oldest first. */
  readonly events: readonly AssignmentEvent[];
}

export const UNTOUCHED: AssignmentStatus = { state: "open", events: [] };

export const appointmentOf = ({ state, decidedBy }: AssignmentStatus) =>
  state === "tried" ? decidedBy?.appointmentAt : undefined;

type Ending = { readonly outcome: string; readonly endReason?: string | null };

export const eventOutcome = ({ outcome, endReason }: Ending) =>
  outcome === "screened_out" && endReason === NO_CONSENT ? NO_CONSENT : outcome;

export function visitEvent(
  visit: Omit<VisitDocument, "interviewerId" | "deviceId" | "sentAt" | "receivedAt">,
): AssignmentEvent {
  const { id, assignmentId, outcome, final, visitedAt, appointmentAt, note } = visit;
  return {
    id,
    assignmentId,
    kind: "visit",
    at: visitedAt.getTime(),
    outcome,
    final,
    appointmentAt: appointmentAt?.getTime(),
    note: note ?? undefined,
  };
}

const isComplete = ({ kind, outcome }: AssignmentEvent) =>
  kind === "interview" && outcome === "complete";

/** An interview that ends early is as final as the visit that says the same. */
const LIKE_VISIT = new Map([
  [NO_CONSENT, REFUSED],
  ["screened_out", NOT_ELIGIBLE],
]);

function isFinal({ kind, outcome, final }: AssignmentEvent, outcomes: readonly VisitOutcome[]) {
  const code = kind === "visit" ? outcome : LIKE_VISIT.get(outcome);
  const defined = outcomes.find((each) => each.code === code);
  if (defined) return defined.final;
  return kind === "visit" ? final : outcome !== "broken_off";
}

export function assignmentStatus(
  unordered: readonly AssignmentEvent[],
  outcomes: readonly VisitOutcome[],
): AssignmentStatus {
  const events = [...unordered].sort((a, b) => a.at - b.at || (a.id < b.id ? -1 : 1));
  const complete = events.find((event) => isComplete(event) && !event.cancelled);
  if (complete) return { state: "done", decidedBy: complete, events };
  const decidedBy = events.filter(({ cancelled }) => cancelled !== "deleted").at(-1);
  if (!decidedBy || decidedBy.cancelled) return { state: "open", decidedBy, events };
  return { state: isFinal(decidedBy, outcomes) ? "failed" : "tried", decidedBy, events };
}
