import type { Command } from "@commander-js/extra-typings";

import { ownedFileCommand } from "./options";

export function addConvertCommand(program: Command): void {
  ownedFileCommand(program, "convert", "write an XLSForm workbook as a JSON questionnaire")
    .requiredOption("--out <file>", "the JSON file to write")
    .action(async (file, options) => (await import("./convert.actions")).convert(file, options));
}
