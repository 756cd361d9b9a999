import { formatDistanceStrict } from "date-fns/formatDistanceStrict";

import type { Project } from "@/lib/engine";
import { countOf } from "@/utils/format";

import { section } from "../terminal/table";
import { describeFieldState } from "./field-state";
import type { FieldStatus } from "./field-status";

const LISTED_AT_MOST = 25;

const against = (count: number, target: number | undefined) =>
  target === undefined ? count : `${count} of ${target}`;

function headline(project: Project, { outcomes }: FieldStatus): string {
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
  const interviewerRows = [...status.byInterviewer]
    .sort(([a], [b]) => a.localeCompare(b))
    .map(([name, count]) => [
      name,
      against(count, interviewerTarget),
      ...ownCells.map((cell) =>
        against(status.byInterviewerAndCell.get(name)?.get(cell.id) ?? 0, cell.interviewerTarget),
      ),
    ]);

  return [
    ...section(
      "By quota cell",
      ["Cell", "Completes", "Target", "Still needed"],
      [...cellRows, ...formerCellRows],
    ),
    ...section(
      "By interviewer",
      ["Interviewer", "Completes", ...ownCells.map(({ id }) => id)],
      interviewerRows,
    ),
    ...section(
      "By day",
      ["Day", "Completes"],
      [...status.byDay].sort(([a], [b]) => a.localeCompare(b)),
    ),
  ];
}

function findings(title: string, head: string[], rows: (string | number)[][]): string[] {
  const shown = rows.length > LISTED_AT_MOST ? `, of which the first ${LISTED_AT_MOST}` : "";
  return section(title + shown, head, rows.slice(0, LISTED_AT_MOST));
}

function troubles({ flagged, wrongClocks, missingFiles, malformed }: FieldStatus): string[] {
  const files = missingFiles.reduce((sum, { missing }) => sum + missing, 0);
  const found = [
    ...findings(
      countOf(flagged.length, "flagged interview"),
      ["Interview", "Label", "Interviewer", "Flags"],
      flagged.map(({ id, label, interviewer, flags }) => [
        id,
        label ?? "",
        interviewer,
        flags.join(", "),
      ]),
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

export function statusReport(project: Project, status: FieldStatus): string {
  return [headline(project, status), ...progress(project, status), ...troubles(status)].join(
    "\n\n",
  );
}
