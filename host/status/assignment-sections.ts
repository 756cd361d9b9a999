import { ASSIGNMENT_STATES } from "@/lib/protocol/assignment-state";

import {
  isDouble,
  type AssignmentOverview,
  type AssignmentProgress,
} from "../assignments/assignment-tally";
import { entryOf } from "../maps";
import { section } from "../terminal/table";

/** Each interviewer's assignments by state. Withdrawn ones are only counted in the title. */
export function assignmentSection({ assignments }: AssignmentOverview): string[] {
  const standing = assignments.filter(({ withdrawn }) => !withdrawn);
  if (standing.length === 0) return ['Nobody has an assignment. The command "assign" loads them.'];

  const byInterviewer = new Map<string, AssignmentProgress[]>();
  for (const assignment of standing)
    entryOf(byInterviewer, assignment.interviewer, () => []).push(assignment);
  const groups = [...byInterviewer].sort(([a], [b]) => a.localeCompare(b));
  const rows = [...groups, ...(groups.length > 1 ? [["All", standing] as const] : [])].map(
    ([name, own]) => [
      name,
      ...ASSIGNMENT_STATES.map((wanted) => own.filter(({ state }) => state === wanted).length),
    ],
  );
  const withdrawn = assignments.length - standing.length;
  const title = withdrawn > 0 ? `Assignments (without ${withdrawn} withdrawn)` : "Assignments";
  return section(title, ["Interviewer", "Open", "Tried", "Done", "Failed"], rows);
}

export const doublesOf = (overview: AssignmentOverview | undefined) =>
  overview?.assignments.filter(isDouble) ?? [];
