import type { Command } from "@commander-js/extra-typings";

import { projectCommand, splitOption } from "./options";

const actions = () => import("./report.actions");

export function addReportCommand(program: Command): void {
  projectCommand(program, "report", "write the client's results and the host's fieldwork pages")
    .option("-o, --out <folder>", "where to write (default: reports/<project>)")
    .addOption(splitOption())
    .option("--client-only", "leave out the host's pages, with their photos and recordings")
    .action(async (id, options) => (await actions()).report(id, options));
}
