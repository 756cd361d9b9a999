import { Option, type Command } from "@commander-js/extra-typings";

import { firebaseOption, licenseeNumber } from "./options";

const actions = () => import("./user.actions");

export function addUserCommands(program: Command): void {
  const user = program
    .command("user")
    .description("add, import, disable, enable or list users, or set a password");
  const onUser = (name: string, description: string) =>
    user
      .command(name)
      .description(description)
      .argument("<user>", "the user name")
      .requiredOption("--licensee <number>", "the licensee number", licenseeNumber)
      .requiredOption("--company <name>", "the company")
      .addOption(firebaseOption());

  onUser("add", "create an account")
    .addOption(
      new Option("--role <role>", "demo is for a login that is made public")
        .choices(["interviewer", "demo"] as const)
        .default("interviewer" as const),
    )
    .action(async (name, options) => (await actions()).add(name, options));
  user
    .command("import")
    .description("create the users of a sheet that do not exist yet")
    .argument("<file>", 'an XLSX or CSV file with a column "user"')
    .requiredOption("--licensee <number>", "the licensee number", licenseeNumber)
    .requiredOption("--company <name>", "the company")
    .option("-o, --out <file>", "where to add their passwords (default: <file>-passwords.csv)")
    .addOption(firebaseOption())
    .action(async (file, options) => (await actions()).importSheet(file, options));
  onUser("disable", "lock an account at once").action(async (name, options) =>
    (await actions()).disable(name, options),
  );
  onUser("enable", "unlock an account").action(async (name, options) =>
    (await actions()).enable(name, options),
  );
  onUser("password", "set a new password and end every sign-in").action(async (name, options) =>
    (await actions()).password(name, options),
  );
  user
    .command("list")
    .description("list the accounts")
    .option("--licensee <number>", "only those of this licensee", licenseeNumber)
    .option("--company <name>", "only those of this company")
    .addOption(firebaseOption())
    .action(async (options) => (await actions()).list(options));
}
