import type { Command } from "@commander-js/extra-typings";

import { firebaseOption, projectCommand } from "./options";

const actions = () => import("./fieldwork.actions");

export function addFieldworkCommands(program: Command): void {
  program
    .command("projects")
    .description("list the published projects")
    .addOption(firebaseOption())
    .action(async (options) => (await actions()).projects(options));
  projectCommand(program, "close", "allow no new interviews").action(async (id, options) =>
    (await actions()).close(id, options),
  );
  projectCommand(program, "retire", "close it, take it off devices and keep its data").action(
    async (id, options) => (await actions()).retire(id, options),
  );
  projectCommand(program, "open", "undo close or retire").action(async (id, options) =>
    (await actions()).open(id, options),
  );
}
