import { Option, type Command } from "@commander-js/extra-typings";

import { EXPORT_FORMATS } from "../export/export-format";
import { projectCommand } from "./options";

const actions = () => import("./export.actions");

export function addExportCommand(program: Command): void {
  projectCommand(program, "export", "write the interviews as a labelled data set, with their media")
    .addOption(
      new Option("-f, --format <format>", "the kind of files")
        .choices(EXPORT_FORMATS)
        .default("csv" as const),
    )
    .option("-o, --out <folder>", "where to write (default: exports/<project>)")
    .option("--practice", "include practice interviews")
    .option("--rejected", "include rejected interviews")
    .option("--personal", "also write the personal answers, to files of their own")
    .option("--no-media", "leave photos and recordings on the server")
    .action(async (id, options) => (await actions()).exportData(id, options));
}
