import { Command, InvalidArgumentError, Option } from "@commander-js/extra-typings";

import { EXPORT_FORMATS } from "./export/export-format";

// Each group loads when it is run, so that help and the offline commands never wait for Firebase.
const questionnaire = () => import("./commands/questionnaire.command");
const simulating = () => import("./commands/simulate.command");
const publishing = () => import("./commands/publish.command");
const fieldwork = () => import("./commands/fieldwork.command");
const exporting = () => import("./commands/export.command");
const users = () => import("./commands/user.command");

const MAX_RESPONDENTS = 1_000_000;

const wholeNumber = (least: number, most: number) => (typed: string) => {
  if (/^\d+$/.test(typed.trim()) && Number(typed) >= least && Number(typed) <= most)
    return Number(typed);
  throw new InvalidArgumentError(`It must be a whole number from ${least} to ${most}.`);
};
const licenseeNumber = wholeNumber(0, 999_999_999);

const firebase = () =>
  new Option("--firebase <project-id>", "the Firebase project to work on; it is never guessed")
    .env("FIELDLARK_FIREBASE")
    .makeOptionMandatory();

function addQuestionnaireCommands(program: Command): void {
  program.commandsGroup("Write and try (no Firebase needed):");
  program
    .command("check")
    .description("list every problem of these questionnaires")
    .argument("<files...>")
    .action(async (files) => (await questionnaire()).check(files));
  program
    .command("replay")
    .description("play scripted respondents through a questionnaire")
    .argument("<file>", "the questionnaire")
    .argument("<cases>", 'a file such as [{"seed": 1, "answers": {"Q1": "2"}}]')
    .option("--json", "print the results as JSON")
    .action(async (file, cases, options) => (await questionnaire()).replay(file, cases, options));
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
    .action(async (file, options) => (await simulating()).simulate(file, options));
  program
    .command("schema")
    .description("print the JSON Schema that gives editors completion and help")
    .action(async () => (await questionnaire()).schema());
}

function addFieldworkCommands(program: Command): void {
  const onProject = (name: string, description: string) =>
    program
      .command(name)
      .description(description)
      .argument("<project>", "the questionnaire's id")
      .addOption(firebase());

  program.commandsGroup("Run and export:");
  program
    .command("publish")
    .description("check a questionnaire and put it, with its files, in the field")
    .argument("<file>", "the questionnaire")
    .addOption(firebase())
    .option("-y, --yes", "agree to changes that alter the meaning of collected answers")
    .action(async (file, options) => {
      const sound = await (await questionnaire()).requireSound(file);
      await (await publishing()).publish(sound, options);
    });
  program
    .command("projects")
    .description("list the published projects")
    .addOption(firebase())
    .action(async (options) => (await fieldwork()).projects(options));
  onProject("status", "show completes, flags, wrong clocks and missing files").action(
    async (id, options) => (await fieldwork()).status(id, options),
  );
  onProject("close", "allow no new interviews").action(async (id, options) =>
    (await fieldwork()).close(id, options),
  );
  onProject("open", "allow new interviews again").action(async (id, options) =>
    (await fieldwork()).open(id, options),
  );
  onProject("export", "write the interviews as a labelled data set, with their media")
    .addOption(
      new Option("-f, --format <format>", "the kind of files")
        .choices(EXPORT_FORMATS)
        .default("csv" as const),
    )
    .option("-o, --out <folder>", "where to write (default: exports/<project>)")
    .option("--practice", "include practice interviews")
    .option("--no-media", "leave photos and recordings on the server")
    .action(async (id, options) => (await exporting()).exportData(id, options));
}

function addAccountCommands(program: Command): void {
  program.commandsGroup("Accounts (passwords are typed at a prompt or piped in):");
  const user = program
    .command("user")
    .description("add, disable, enable or list users, or set a password");
  const onUser = (name: string, description: string) =>
    user
      .command(name)
      .description(description)
      .argument("<user>", "the user name")
      .requiredOption("--licensee <number>", "the licensee number", licenseeNumber)
      .requiredOption("--company <name>", "the company")
      .addOption(firebase());

  onUser("add", "create an account")
    .addOption(
      new Option("--role <role>", "demo is for a login that is made public")
        .choices(["interviewer", "demo"] as const)
        .default("interviewer" as const),
    )
    .action(async (name, options) => (await users()).add(name, options));
  onUser("disable", "lock an account at once").action(async (name, options) =>
    (await users()).disable(name, options),
  );
  onUser("enable", "unlock an account").action(async (name, options) =>
    (await users()).enable(name, options),
  );
  onUser("password", "set a new password and end every sign-in").action(async (name, options) =>
    (await users()).password(name, options),
  );
  user
    .command("list")
    .description("list the accounts")
    .option("--licensee <number>", "only those of this licensee", licenseeNumber)
    .option("--company <name>", "only those of this company")
    .addOption(firebase())
    .action(async (options) => (await users()).list(options));

  program
    .command("demo")
    .description("set up the demonstration company, with the samples")
    .addOption(firebase())
    .action(async (options) => (await publishing()).demo(options));
}

export function createProgram(): Command {
  const program = new Command("npm run host --")
    .description("Fieldlark's tool for the host: from a questionnaire file to a labelled data set.")
    .helpCommand(false);
  addQuestionnaireCommands(program);
  addFieldworkCommands(program);
  addAccountCommands(program);
  return program;
}
