import type { Command } from "@commander-js/extra-typings";

import { projectCommand } from "./options";

const actions = () => import("./status.actions");

export function addStatusCommand(program: Command): void {
  projectCommand(program, "status", "show completes, flags, wrong clocks and missing files").action(
    async (id, options) => (await actions()).status(id, options),
  );
}
