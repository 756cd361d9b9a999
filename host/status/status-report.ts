import type { Project } from "@/lib/engine";
import { hasFieldPeriod } from "@/lib/engine/field-period";

import { describeFieldState } from "../fieldwork/field-state";
import { section } from "../terminal/table";
import type { FieldStatus } from "./field-status.types";
import {
  against,
  assignmentTable,
  cellTable,
  completesByDay,
  deviceTable,
  interviewerTable,
  NO_ASSIGNMENTS,
  percentOfTarget,
  troubleTables,
  type StatusTable,
} from "./status-tables";

const LISTED_AT_MOST = 25;

const printed = ({ title, head, rows }: StatusTable) => section(title, head, rows);

function headline(project: Project, { outcomes, review }: FieldStatus): string {
  const { title, id, version, fieldStart, fieldEnd, quotaTarget } = project;
  const completes = outcomes.get("complete") ?? 0;
  const share = quotaTarget ? ` (${percentOfTarget(completes, quotaTarget)}%)` : "";
  const others = [...outcomes]
    .filter(([outcome]) => outcome !== "complete")
    .map(([outcome, count]) => `${count} ${outcome.replace("_", " ")}`);
  return [
    `${title} (${id}), version ${version}: ${describeFieldState(project)}${hasFieldPeriod(project) ? `, ${fieldStart} to ${fieldEnd}` : ""}`,
    `Completes: ${against(completes, quotaTarget)}${share}`,
    ...(others.length > 0 ? [`Not counted: ${others.join(", ")}`] : []),
    ...(review.accepted + review.corrected > 0
      ? [`Reviewed: ${review.accepted} accepted, ${review.corrected} corrected`]
      : []),
  ].join("\n");
}

function progress(project: Project, status: FieldStatus): string[] {
  const assignments = status.assignments && printed(assignmentTable(status.assignments));
  return [
    ...printed(cellTable(project, status)),
    ...printed(interviewerTable(project, status)),
    ...(assignments ? [assignments[0] ?? NO_ASSIGNMENTS] : []),
    ...printed(deviceTable(status)),
    ...section("By day", ["Day", "Completes"], completesByDay(status)),
  ];
}

function problemSections(status: FieldStatus, listedAtMost: number): string[] {
  const found = Object.values(troubleTables(status)).flatMap(({ title, head, rows }) => {
    const shown = rows.length > listedAtMost ? ` (${listedAtMost} rows; --all shows the rest)` : "";
    return section(title + shown, head, rows.slice(0, listedAtMost));
  });
  return found.length > 0 ? found : ["No flagged interview, wrong device clock or missing file."];
}

export function statusReport(project: Project, status: FieldStatus, { all = false } = {}): string {
  return [
    headline(project, status),
    ...progress(project, status),
    ...problemSections(status, all ? Infinity : LISTED_AT_MOST),
  ].join("\n\n");
}
