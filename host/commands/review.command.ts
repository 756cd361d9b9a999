import { Option, type Command } from "@commander-js/extra-typings";

import { projectCommand } from "./options";

const actions = () => import("./review.actions");

const NAMING = "an id, the start of one, or a label";
const AGREE = "agree to corrections that change the route or draw a warning";

const reviewCommand = (program: Command, name: string, description: string) =>
  projectCommand(program, name, description).addOption(
    new Option("--reviewer <name>", "who decides (default: your user name on this computer)").env(
      "FIELDLARK_REVIEWER",
    ),
  );

export function addReviewCommands(program: Command): void {
  reviewCommand(program, "accept", "vouch for interviews")
    .argument("<interviews...>", NAMING)
    .option("--reason <text>", "why", "")
    .action(async (id, names, options) => (await actions()).decide("accept", id, names, options));
  reviewCommand(program, "reject", "take interviews out of the quotas and the data set")
    .argument("<interviews...>", NAMING)
    .requiredOption("--reason <text>", "why; the interviewer reads it")
    .action(async (id, names, options) => (await actions()).decide("reject", id, names, options));
  reviewCommand(program, "correct", "correct one answer, and keep the original")
    .argument("<interview>", NAMING)
    .argument("<question>", "such as Q5, AGE[2] in a loop, or Q9.cola.price in a grid")
    .argument("<value>", 'such as 41, "1, 3", "98=Tea", [dont_know] or [skipped]')
    .requiredOption("--reason <text>", "why")
    .option("-y, --yes", AGREE)
    .action(async (id, interview, question, typed, options) =>
      (await actions()).correct(id, { interview, question, typed }, options),
    );
  reviewCommand(program, "review", "apply the decisions and corrections of a sheet")
    .argument("<file>", "with the columns interview, decision, reason, question and value")
    .option("-y, --yes", AGREE)
    .action(async (id, file, options) => (await actions()).review(id, file, options));
  reviewCommand(program, "undo", "take back the last decision or correction")
    .argument("<interviews...>", NAMING)
    .option("--question <id>", "the last correction of this answer")
    .addOption(new Option("--decision", "the last accept or reject").conflicts("question"))
    .option("--reason <text>", "why", "")
    .option("-y, --yes", AGREE)
    .action(async (id, names, options) => (await actions()).decide("undo", id, names, options));
  reviewCommand(program, "erase", "remove respondents' data for good")
    .argument("<interviews...>", NAMING)
    .option("--reason <text>", "why; it is kept, so do not name the respondent", "")
    .option("-y, --yes", "do not ask")
    .action(async (id, names, options) => (await actions()).erase(id, names, options));
}
