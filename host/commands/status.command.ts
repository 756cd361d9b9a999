import type { Command } from "@commander-js/extra-typings";

import { projectCommand, wholeNumber } from "./options";

const actions = () => import("./status.actions");

const percentage = (typed: string) => wholeNumber(1, 100)(typed.replace(/%$/, ""));

export function addStatusCommand(program: Command): void {
  projectCommand(program, "status", "show progress, every interviewer, and what needs a look")
    .option("--all", "list every finding, however many there are")
    .option(
      "--back-check <percent>",
      "draw this share of each interviewer's completes into a sheet",
      percentage,
    )
    .option("-o, --out <file>", "that sheet, as XLSX or CSV (default: back-check-<project>.xlsx)")
    .option("--personal", "put names and phone numbers in that sheet")
    .action(async (id, options) => (await actions()).status(id, options));
}
