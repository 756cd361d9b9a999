import type { Command } from "@commander-js/extra-typings";

export function addPrintCommand(program: Command): void {
  program
    .command("print")
    .description("write a questionnaire as a Word document for the client's sign-off")
    .argument("<file>", "the questionnaire")
    .requiredOption("--out <file>", "the DOCX file to write")
    .option("--language <code>", "one of the questionnaire's languages; the first unless given")
    .action(async (file, options) =>
      (await import("./print.actions")).printQuestionnaire(file, options),
    );
}
