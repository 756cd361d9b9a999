import type { Command } from "@commander-js/extra-typings";

import { firebaseOption, ownedFileCommand } from "./options";

const actions = () => import("./publish.actions");

export function addPublishCommand(program: Command): void {
  ownedFileCommand(
    program,
    "publish",
    "check a questionnaire and put it, with its files, in the field",
  )
    .addOption(firebaseOption())
    .option("--note <text>", "tell interviewers what changed")
    .option("-y, --yes", "agree to changes that alter the meaning of collected answers")
    .action(async (file, options) => {
      const valid = await (
        await import("../questionnaire/check-file")
      ).requireValidFile(file, options);
      await (await actions()).publish(valid, options);
    });
}

export function addDemoCommand(program: Command): void {
  program
    .command("demo")
    .description("set up the demonstration company, with the samples")
    .addOption(firebaseOption())
    .action(async (options) => (await actions()).demo(options));
}
