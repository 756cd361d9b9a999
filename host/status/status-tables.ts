// The tables that `status` prints and that the fieldwork report shows.
import { formatDistanceStrict } from "date-fns/formatDistanceStrict";
import { sumBy } from "es-toolkit/math";

import type { Project } from "@/lib/engine";
import { ASSIGNMENT_STATES } from "@/lib/protocol/assignment-state";
import { countOf } from "@/utils/format";

import {
  isDouble,
  type AssignmentOverview,
  type AssignmentProgress,
} from "../assignments/assignment-tally";
import { entryOf } from "../maps";
import type { FieldStatus, InterviewerStatus } from "./field-status.types";

export interface StatusTable {
  readonly title: string;
  readonly head: string[];
  readonly rows: readonly (readonly (string | number)[])[];
}

export const OTHER_OUTCOMES = {
  screened_out: "Screened out",
  quota_full: "Quota full",
  broken_off: "Broken off",
};

export const NO_ASSIGNMENTS = 'Nobody has an assignment. The command "assign" loads them.';

export const against = (count: number, target: number | undefined) =>
  target === undefined ? count : `${count} of ${target}`;

/** Minutes and seconds, as in `12:05`. */
export function inMinutes(ms: number): string {
  const seconds = Math.round(ms / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, "0")}`;
}

/** Rounded down, so that 100% means that the target is met. */
export const percentOfTarget = (count: number, target: number) =>
  Math.floor((count * 100) / target);

export const completesByDay = ({ byDay }: FieldStatus) =>
  [...byDay].sort(([a], [b]) => a.localeCompare(b));

export function cellTable({ quotas = [] }: Project, { byCell }: FieldStatus) {
  const cells = quotas.map(({ id, label, target }) => {
    const count = byCell.get(id) ?? 0;
    const needed = target === undefined ? "" : Math.max(0, target - count) || "full";
    return [label ?? id, count, target ?? "", needed] as const;
  });
  const formerCells = [...byCell]
    .filter(([id]) => !quotas.some((cell) => cell.id === id))
    .map(([id, count]) => [`${id} (removed)`, count, "", ""] as const);
  return {
    title: "By quota cell",
    head: ["Cell", "Completes", "Target", "Still needed"],
    rows: [...cells, ...formerCells],
  } satisfies StatusTable;
}

/** Its rows are in the order of `status.interviewers`. */
export function interviewerTable(project: Project, status: FieldStatus): StatusTable {
  const ownCells = project.quotas?.filter((cell) => cell.interviewerTarget !== undefined) ?? [];
  return {
    title: "By interviewer",
    head: [
      "Interviewer",
      "Completes",
      ...ownCells.map(({ id }) => id),
      ...Object.values(OTHER_OUTCOMES),
      "Rejected",
      "Deleted",
      "Median",
    ],
    rows: status.interviewers.map(({ name, outcomes, byCell, ...work }) => [
      name,
      against(outcomes.get("complete") ?? 0, project.interviewerTarget),
      ...ownCells.map((cell) => against(byCell.get(cell.id) ?? 0, cell.interviewerTarget)),
      ...Object.keys(OTHER_OUTCOMES).map((outcome) => outcomes.get(outcome) ?? 0),
      work.rejections,
      work.deletions,
      work.medianDurationMs === null ? "" : `${inMinutes(work.medianDurationMs)} min`,
    ]),
  };
}

/** Each interviewer's assignments by state. Withdrawn ones are only counted in the title. */
export function assignmentTable({ assignments }: AssignmentOverview): StatusTable {
  const standing = assignments.filter(({ withdrawn }) => !withdrawn);
  const byInterviewer = new Map<string, AssignmentProgress[]>();
  for (const assignment of standing)
    entryOf(byInterviewer, assignment.interviewer, () => []).push(assignment);
  const groups = [...byInterviewer].sort(([a], [b]) => a.localeCompare(b));
  const withdrawn = assignments.length - standing.length;
  return {
    title: withdrawn > 0 ? `Assignments (without ${withdrawn} withdrawn)` : "Assignments",
    head: ["Interviewer", "Open", "Tried", "Done", "Failed"],
    rows: [...groups, ...(groups.length > 1 ? [["All", standing] as const] : [])].map(
      ([name, own]) => [
        name,
        ...ASSIGNMENT_STATES.map((wanted) => own.filter(({ state }) => state === wanted).length),
      ],
    ),
  };
}

function deviceRow({ name, disabled, lastContact, appVersion, unsent }: InterviewerStatus) {
  const work = Object.entries(unsent ?? {}).flatMap(([state, count]) =>
    count > 0 ? `${count} ${state}` : [],
  );
  return [
    disabled ? `${name} (disabled)` : name,
    lastContact
      ? `${formatDistanceStrict(lastContact, Math.max(lastContact, Date.now()))} ago`
      : "never",
    appVersion ?? "",
    unsent ? work.join(", ") || "nothing" : "not reported",
  ];
}

export const deviceTable = ({ interviewers }: FieldStatus): StatusTable => ({
  title: "Devices",
  head: ["Interviewer", "Last contact", "App", "Unsent"],
  rows: interviewers.map(deviceRow),
});

export const undecidedFlags = ({ flagged }: FieldStatus) =>
  flagged.filter(({ decision }) => decision === null);

export const describeClockError = (errorSec: number) =>
  `${formatDistanceStrict(0, errorSec * 1000)} ${errorSec > 0 ? "ahead" : "behind"}`;

/** What the host should look into. Each table may have no rows. */
export function troubleTables(status: FieldStatus) {
  const { wrongClocks, missingFiles, malformed } = status;
  const undecided = undecidedFlags(status);
  const files = sumBy(missingFiles, ({ missing }) => missing);
  const doubles = status.assignments?.assignments.filter(isDouble) ?? [];
  return {
    doubles: {
      title: `${countOf(doubles.length, "double")}: reject all but one interview of each`,
      head: ["Assignment", "Label", "Interview", "Interviewer"],
      rows: doubles.flatMap(({ id, label, completes }) =>
        completes.map((interview) => [id, label, interview.id, interview.interviewer]),
      ),
    },
    flags: {
      title: `${countOf(undecided.length, "flagged interview")} to accept or reject`,
      head: ["Interview", "Label", "Interviewer", "Flag", "Why"],
      rows: undecided.flatMap(({ id, label, interviewer, flags }) =>
        flags.map(({ code, why }) => [id, label ?? "", interviewer, code, why]),
      ),
    },
    clocks: {
      title: countOf(wrongClocks.size, "wrong device clock"),
      head: ["Device", "Interviewer", "Clock", "Interviews"],
      rows: [...wrongClocks].map(([device, { interviewer, errorSec, interviews }]) => [
        device,
        interviewer,
        describeClockError(errorSec),
        interviews,
      ]),
    },
    files: {
      title: `${countOf(files, "file")} still missing, in ${countOf(missingFiles.length, "interview")}`,
      head: ["Interview", "Label", "Interviewer", "Missing"],
      rows: missingFiles.map(({ id, label, interviewer, missing, of }) => [
        id,
        label ?? "",
        interviewer,
        against(missing, of),
      ]),
    },
    malformed: {
      title: countOf(malformed.length, "malformed interview"),
      head: ["Interview", "Cause"],
      rows: malformed.map(({ id, cause }) => [id, cause]),
    },
  } satisfies Record<string, StatusTable>;
}
