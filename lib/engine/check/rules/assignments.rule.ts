import { SHEET_COLUMNS } from "../../assignments/assignment-values";
import { isReadableName } from "../../expressions/syntax";
import { fileListsOf } from "../../lists/file-lists";
import type { Checker } from "../checker";
import { checkUnique } from "./unique-names.rule";

const RESERVED = [...SHEET_COLUMNS.required, ...SHEET_COLUMNS.optional];

export function checkAssignments({ questionnaire: { project }, report }: Checker): void {
  if (!project.assignments) {
    for (const [name, list] of fileListsOf(project)) {
      const cause = 'the project has no "assignments", so no interview sees these rows';
      if (list.assignmentColumn) report.warning(["lists", name, "assignmentColumn"], cause);
    }
    return;
  }

  const { fields = {}, only, outcomes } = project.assignments;
  for (const field of Object.keys(fields)) {
    const path = ["assignments", "fields", field];
    if (RESERVED.includes(field.toLowerCase()))
      report.error(path, `every sheet has the column ${field}; choose another name for the field`);
    else if (!isReadableName(field))
      report.error(path, "a field's name is a letter, then letters, digits and _");
  }

  checkUnique(report, ["assignments", "outcomes"], outcomes, "code");
  outcomes?.forEach(({ final, appointment }, index) => {
    if (final && appointment)
      report.error(["assignments", "outcomes", index], "an appointment cannot be final");
  });

  if (only && project.selfCompletion) {
    const cause = "a stand has no assignment, so with assignments.only it is not offered";
    report.warning(["selfCompletion"], cause);
  }
}
