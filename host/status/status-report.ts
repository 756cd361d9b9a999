import { formatDistanceStrict } from "date-fns/formatDistanceStrict";

import type { Project } from "@/lib/engine";
import { countOf } from "@/utils/format";

import { describeFieldState } from "../fieldwork/field-state";
import { section } from "../terminal/table";
import { assignmentSection, doublesOf } from "./assignment-sections";
import type { FieldStatus, InterviewerStatus } from "./field-status.types";

const LISTED_AT_MOST = 25;
const OTHER_OUTCOMES = {
  screened_out: "Screened out",
  quota_full: "Quota full",
  broken_off: "Broken off",
};

const against = (count: number, target: number | undefined) =>
  target === undefined ? count : `${count} of ${target}`;

function inMinutes(ms: number): string {
  const seconds = Math.round(ms / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, "0")} min`;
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

function headline(project: Project, { outcomes, review }: FieldStatus): string {
  const { title, id, version, fieldStart, fieldEnd, quotaTarget } = project;
  const completes = outcomes.get("complete") ?? 0;
  const share = quotaTarget ? ` (${Math.floor((completes * 100) / quotaTarget)}%)` : "";
  const others = [...outcomes]
    .filter(([outcome]) => outcome !== "complete")
    .map(([outcome, count]) => `${count} ${outcome.replace("_", " ")}`);
  return [
    `${title} (${id}), version ${version}: ${describeFieldState(project)}, ${fieldStart} to ${fieldEnd}`,
    `Completes: ${against(completes, quotaTarget)}${share}`,
    ...(others.length > 0 ? [`Not counted: ${others.join(", ")}`] : []),
    ...(review.accepted + review.corrected > 0
      ? [`Reviewed: ${review.accepted} accepted, ${review.corrected} corrected`]
      : []),
  ].join("\n");
}

function progress({ quotas = [], interviewerTarget }: Project, status: FieldStatus): string[] {
  const cellRows = quotas.map(({ id, label, target }) => {
    const count = status.byCell.get(id) ?? 0;
    return [
      label ?? id,
      count,
      target ?? "",
      target === undefined ? "" : Math.max(0, target - count) || "full",
    ];
  });
  const formerCellRows = [...status.byCell]
    .filter(([id]) => !quotas.some((cell) => cell.id === id))
    .map(([id, count]) => [`${id} (removed)`, count, "", ""]);

  const ownCells = quotas.filter((cell) => cell.interviewerTarget !== undefined);
  const interviewerRows = status.interviewers.map(({ name, outcomes, byCell, ...work }) => [
    name,
    against(outcomes.get("complete") ?? 0, interviewerTarget),
    ...ownCells.map((cell) => against(byCell.get(cell.id) ?? 0, cell.interviewerTarget)),
    ...Object.keys(OTHER_OUTCOMES).map((outcome) => outcomes.get(outcome) ?? 0),
    work.rejections,
    work.deletions,
    work.medianDurationMs === null ? "" : inMinutes(work.medianDurationMs),
  ]);

  return [
    ...section(
      "By quota cell",
      ["Cell", "Completes", "Target", "Still needed"],
      [...cellRows, ...formerCellRows],
    ),
    ...section(
      "By interviewer",
      [
        "Interviewer",
        "Completes",
        ...ownCells.map(({ id }) => id),
        ...Object.values(OTHER_OUTCOMES),
        "Rejected",
        "Deleted",
        "Median",
      ],
      interviewerRows,
    ),
    ...(status.assignments ? assignmentSection(status.assignments) : []),
    ...section(
      "Devices",
      ["Interviewer", "Last contact", "App", "Unsent"],
      status.interviewers.map(deviceRow),
    ),
    ...section(
      "By day",
      ["Day", "Completes"],
      [...status.byDay].sort(([a], [b]) => a.localeCompare(b)),
    ),
  ];
}

function troubles(status: FieldStatus, listedAtMost: number): string[] {
  const { wrongClocks, missingFiles, malformed } = status;
  function findings(title: string, head: string[], rows: (string | number)[][]): string[] {
    const shown = rows.length > listedAtMost ? ` (${listedAtMost} rows; --all shows the rest)` : "";
    return section(title + shown, head, rows.slice(0, listedAtMost));
  }

  const undecided = status.flagged.filter(({ decision }) => decision === null);
  const files = missingFiles.reduce((sum, { missing }) => sum + missing, 0);
  const doubles = doublesOf(status.assignments);
  const found = [
    ...findings(
      `${countOf(doubles.length, "double")}: reject all but one interview of each`,
      ["Assignment", "Label", "Interview", "Interviewer"],
      doubles.flatMap(({ id, label, completes }) =>
        completes.map((interview) => [id, label, interview.id, interview.interviewer]),
      ),
    ),
    ...findings(
      `${countOf(undecided.length, "flagged interview")} to accept or reject`,
      ["Interview", "Label", "Interviewer", "Flag", "Why"],
      undecided.flatMap(({ id, label, interviewer, flags }) =>
        flags.map(({ code, why }) => [id, label ?? "", interviewer, code, why]),
      ),
    ),
    ...findings(
      countOf(wrongClocks.size, "wrong device clock"),
      ["Device", "Interviewer", "Clock", "Interviews"],
      [...wrongClocks].map(([device, { interviewer, errorSec, interviews }]) => [
        device,
        interviewer,
        `${formatDistanceStrict(0, errorSec * 1000)} ${errorSec > 0 ? "ahead" : "behind"}`,
        interviews,
      ]),
    ),
    ...findings(
      `${countOf(files, "file")} still missing, in ${countOf(missingFiles.length, "interview")}`,
      ["Interview", "Label", "Interviewer", "Missing"],
      missingFiles.map(({ id, label, interviewer, missing, of }) => [
        id,
        label ?? "",
        interviewer,
        against(missing, of),
      ]),
    ),
    ...findings(
      countOf(malformed.length, "malformed interview"),
      ["Interview", "Cause"],
      malformed.map(({ id, cause }) => [id, cause]),
    ),
  ];
  return found.length > 0 ? found : ["No flagged interview, wrong device clock or missing file."];
}

export function statusReport(project: Project, status: FieldStatus, { all = false } = {}): string {
  return [
    headline(project, status),
    ...progress(project, status),
    ...troubles(status, all ? Infinity : LISTED_AT_MOST),
  ].join("\n\n");
}
