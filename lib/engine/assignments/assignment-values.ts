import type { Expression } from "../expressions/expression.types";
import type { Questionnaire } from "../questionnaire/questionnaire";
import { own } from "../records";
import type { AssignmentValues } from "../schema/assignments.schema";

/** The columns that every sheet of assignments may have. No declared field takes their names. */
export const SHEET_COLUMNS = {
  required: ["id", "label", "interviewer"],
  optional: ["address", "latitude", "longitude", "phone", "due", "note"],
};

export function readAssignment(assignment: AssignmentValues | undefined, key = "id") {
  if (!assignment) return null;
  return (key === "id" || key === "label" ? assignment[key] : own(assignment.fields, key)) ?? null;
}

/** For `assignment.chain` this is `chain`. It is null for a key that is calculated. */
export function assignmentKey(
  { questions, variables, splits, loops }: Questionnaire,
  node: Expression,
): string | null | undefined {
  if (node.kind !== "reference" || node.name !== "assignment") return undefined;
  if ([questions, variables, splits, loops].some((ids) => ids.has(node.name))) return undefined;
  const [key] = node.path;
  if (!key) return "id";
  return key.kind === "literal" ? String(key.value) : null;
}
