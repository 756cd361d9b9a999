import type { Command } from "@commander-js/extra-typings";

import { splitOption, wholeNumber } from "./options";

const actions = () => import("./simulate.actions");

const MAX_RESPONDENTS = 1_000_000;

export function addSimulateCommand(program: Command): void {
  program
    .command("simulate")
    .description("run random respondents and report routes, dead ends and quotas")
    .argument("<file>", "the questionnaire")
    .option("-n, --respondents <count>", "how many", wholeNumber(1, MAX_RESPONDENTS), 1000)
    .option(
      "--seed <number>",
      "the same seed gives the same respondents",
      wholeNumber(0, 2 ** 31 - 1),
      1,
    )
    .option("--report <folder>", "also write their results as a report, marked as simulated")
    .addOption(splitOption())
    .action(async (file, options) => (await actions()).simulate(file, options));
}
