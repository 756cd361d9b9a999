import type { Command } from "@commander-js/extra-typings";

import { projectCommand } from "./options";

export function addAssignCommand(program: Command): void {
  projectCommand(program, "assign", "load a sheet that says who goes where")
    .argument("<file>", "the whole list, with the columns id, label and interviewer")
    .option("--sheet <name>", "the workbook's sheet (default: the first with those columns)")
    .option("--dry-run", "only say what would change")
    .option("-y, --yes", "do not ask before withdrawing assignments")
    .action(async (id, file, options) =>
      (await import("./assign.actions")).assign(id, file, options),
    );
}
