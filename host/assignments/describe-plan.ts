import { SHEET_COLUMNS } from "@/lib/engine/assignments/assignment-values";
import { countOf } from "@/utils/format";

import { oneLine } from "../terminal/output";
import { section } from "../terminal/table";
import { CHANGE_KINDS, type AssignmentChange, type AssignmentPlan } from "./plan-assignments";

const LISTED_OF_A_KIND = 25;
const IGNORED_COLUMNS = `Not loaded, since they are not in assignments.fields, nor named ${SHEET_COLUMNS.optional.join(", ")}`;

/** `names` has each user's name by their id. */
export function describePlan(plan: AssignmentPlan, names: ReadonlyMap<string, string>): string {
  function rowOf({ kind, before, after, columns }: AssignmentChange) {
    const owners = new Set([before?.interviewerId, after.interviewerId]);
    const interviewer = [...owners].flatMap((id) => (id ? (names.get(id) ?? id) : [])).join(" to ");
    return [after.id, after.label, interviewer, kind === "add" ? "" : columns.join(", ")];
  }

  const ofKind = (kind: string) => plan.changes.filter((change) => change.kind === kind);
  const tables = CHANGE_KINDS.flatMap((kind) => {
    const changes = ofKind(kind);
    const rows = changes.slice(0, LISTED_OF_A_KIND).map(rowOf);
    const shown = changes.length > rows.length ? ` (the first ${rows.length})` : "";
    const differs = rows.some((row) => row.at(-1)) ? "Differs in" : "";
    return section(`To ${kind}${shown}`, ["Id", "Label", "Interviewer", differs], rows);
  });
  const remark = (title: string, items: readonly string[]) =>
    items.length > 0 ? oneLine(`${title}: ${items.join(", ")}`) : [];
  const counts = CHANGE_KINDS.map((kind) => `${ofKind(kind).length} to ${kind}`).join(", ");
  return [
    tables,
    remark(IGNORED_COLUMNS, plan.ignoredColumns),
    remark("Not loaded, since they were erased; delete their rows", plan.erasedIds),
    plan.changes.length > 0
      ? `${counts}, ${plan.unchanged} unchanged.`
      : `Nothing to change in ${countOf(plan.unchanged, "assignment")}.`,
  ]
    .flat()
    .join("\n\n");
}
