import { InvalidArgumentError, Option, type Command } from "@commander-js/extra-typings";

export const wholeNumber = (least: number, most: number) => (typed: string) => {
  if (/^\d+$/.test(typed.trim()) && Number(typed) >= least && Number(typed) <= most)
    return Number(typed);
  throw new InvalidArgumentError(`It must be a whole number from ${least} to ${most}.`);
};

export const licenseeNumber = wholeNumber(0, 999_999_999);

export const firebaseOption = () =>
  new Option("--firebase <project-id>", "the Firebase project to work on; it is never guessed")
    .env("FIELDLARK_FIREBASE")
    .makeOptionMandatory();

/** A command whose first argument is a published project. */
export const projectCommand = (program: Command, name: string, description: string) =>
  program
    .command(name)
    .description(description)
    .argument("<project>", "the questionnaire's id")
    .addOption(firebaseOption());

/** A command that takes a questionnaire and may say whose it is, which an XLSForm does not. */
export const ownedFileCommand = (program: Command, name: string, description: string) =>
  program
    .command(name)
    .description(description)
    .argument("<file>", "the questionnaire")
    .option("--licensee <number>", "instead of the file's licensee", licenseeNumber)
    .option("--company <name>", "instead of the file's company");

export const splitOption = () =>
  new Option(
    "--by <name>",
    "split the results by a question, variable, split or assignment field; may be repeated",
  ).argParser((name, earlier: string[] | undefined) => [...(earlier ?? []), name]);
