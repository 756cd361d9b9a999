import { pick } from "es-toolkit/object";
import { createHash } from "node:crypto";

import type { Outcome } from "@/lib/engine";
import { coordinatesOf, distanceM } from "@/lib/protocol/assignment";
import { fixOf } from "@/lib/protocol/evidence";

import type { AssignmentProgress } from "../../assignments/assignment-tally";
import { PAGE_FOLDERS } from "../../export/export-folder";
import type { NamedInterview } from "../../fieldwork/interview-facts";
import type { FieldStatus, Flag } from "../../status/field-status.types";
import { storedFlags } from "../../status/flags/stored-flags";
import { OTHER_OUTCOMES } from "../../status/status-tables";
import { positionsOf } from "./positions";

export const OUTCOME_NAMES: Record<Outcome, string> = { complete: "Complete", ...OTHER_OUTCOMES };

/**
 * The little that stays in memory of each interview. Such records never begin with a spread,
 * because Node 20 then gives each a hidden class of its own, which doubles their size.
 */
export const summaryOf = (interview: NamedInterview) => ({
  id: interview.id,
  ...pick(interview, [
    "interviewer",
    "outcome",
    "practice",
    "startedAt",
    "utcOffsetMin",
    "durationMs",
    "note",
  ]),
  label: interview.label ?? interview.assignment?.label ?? null,
  assignmentId: interview.assignment?.id,
  decision: interview.review?.decision ?? null,
  isCorrected: Boolean(interview.review?.corrected.length),
  hasAudit: Boolean(interview.audit?.parts.length),
  flags: storedFlags(interview) as readonly Flag[],
  positions: positionsOf(interview),
  start: fixOf(interview.location?.start),
});
export type InterviewSummary = ReturnType<typeof summaryOf>;

export interface ListedInterview extends InterviewSummary {
  readonly assignment?: AssignmentProgress;
  /** From its assignment to where it began. */
  readonly distanceM?: number;
}

/** Adds what is known only once all interviews have been read. The newest comes first. */
export function listInterviews(
  summaries: readonly InterviewSummary[],
  status: FieldStatus,
): ListedInterview[] {
  const flags = new Map(status.flagged.map((interview) => [interview.id, interview.flags]));
  const assignments = new Map(status.assignments?.assignments.map((it) => [it.id, it]));
  return summaries
    .map((summary) => {
      const assignment = assignments.get(summary.assignmentId ?? "");
      const place = assignment && coordinatesOf(assignment);
      return {
        assignment,
        distanceM: place && summary.start && Math.round(distanceM(place, summary.start)),
        ...summary,
        flags: flags.get(summary.id) ?? summary.flags,
      };
    })
    .sort((a, b) => b.startedAt.getTime() - a.startedAt.getTime());
}

export const interviewName = ({ id, label }: Pick<InterviewSummary, "id" | "label">) =>
  label || `Interview ${id.replace(/^([\da-f]{8})-[\da-f-]{27}$/, "$1")}`;

/** A device chooses the id, so only a plain one becomes a file's name as it is. */
export function pageFile(id: string): string {
  const name = /^[a-z\d-]{1,80}$/.test(id)
    ? id
    : `_${createHash("sha256").update(id).digest("hex").slice(0, 24)}`;
  return `${PAGE_FOLDERS.interviews}/${name}.html`;
}
