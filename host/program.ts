import { Command } from "@commander-js/extra-typings";

import { addAssignCommand } from "./commands/assign.command";
import { addConvertCommand } from "./commands/convert.command";
import { addExportCommand } from "./commands/export.command";
import { addFieldworkCommands } from "./commands/fieldwork.command";
import { addPrintCommand } from "./commands/print.command";
import { addDemoCommand, addPublishCommand } from "./commands/publish.command";
import { addQuestionnaireCommands } from "./commands/questionnaire.command";
import { addReportCommand } from "./commands/report.command";
import { addReviewCommands } from "./commands/review.command";
import { addSimulateCommand } from "./commands/simulate.command";
import { addStatusCommand } from "./commands/status.command";
import { addTranslateCommand } from "./commands/translate.command";
import { addUserCommands } from "./commands/user.command";

/**
 * A `.command.ts` file declares commands, and loads its `.actions.ts` file only when one runs. Help
 * and the offline commands therefore never wait for Firebase to load.
 */
export function createProgram(): Command {
  const program = new Command("npm run host --")
    .description("Fieldlark's tool for the host: from a questionnaire file to a labelled data set.")
    .helpCommand(false);

  program.commandsGroup("Write and try (no Firebase needed):");
  addQuestionnaireCommands(program);
  addSimulateCommand(program);
  addConvertCommand(program);
  addTranslateCommand(program);
  addPrintCommand(program);

  program.commandsGroup("Run:");
  addPublishCommand(program);
  addAssignCommand(program);
  addFieldworkCommands(program);
  addStatusCommand(program);

  program.commandsGroup("Review and deliver:");
  addReviewCommands(program);
  addReportCommand(program);
  addExportCommand(program);

  program.commandsGroup("Accounts (passwords are typed at a prompt or piped in):");
  addUserCommands(program);
  addDemoCommand(program);
  return program;
}
