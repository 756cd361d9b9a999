import { own } from "./records";
import type { Project, Quota } from "./schema/project.schema";

type CellCounts = Readonly<Record<string, number>>;
type CellTargets = Pick<Quota, "id" | "target" | "interviewerTarget">;

/** The cells in which the team, or this interviewer, has all the completes that are wanted. */
export function fullCells(
  quotas: readonly CellTargets[] | undefined,
  counts: { readonly team?: CellCounts; readonly own?: CellCounts },
): string[] {
  const isFull = ({ id, target = Infinity, interviewerTarget = Infinity }: CellTargets) =>
    (own(counts.team, id) ?? 0) >= target || (own(counts.own, id) ?? 0) >= interviewerTarget;
  return (quotas ?? []).filter(isFull).map((quota) => quota.id);
}

export function countsTowardQuota(interview: { outcome: string | null; practice: boolean }) {
  return interview.outcome === "complete" && !interview.practice;
}

/** Whether a new interview may start on this calendar day, and if not, why. */
export function fieldState(
  { status, fieldStart, fieldEnd }: Pick<Project, "status" | "fieldStart" | "fieldEnd">,
  today: string,
): "open" | "closed" | "not_started" | "ended" {
  if (status === "closed") return "closed";
  if (today < fieldStart) return "not_started";
  return today > fieldEnd ? "ended" : "open";
}
