import { Option, type Command } from "@commander-js/extra-typings";

export function addTranslateCommand(program: Command): void {
  program
    .command("translate")
    .description(
      "write a questionnaire's texts into a sheet for translators, or merge that sheet back",
    )
    .argument("<file>", "the questionnaire")
    .option("--out <sheet>", "the XLSX file to write")
    .option("--language <codes...>", "with --out, columns for languages that it does not have yet")
    .addOption(new Option("--from <sheet>", "the translated sheet").conflicts(["out", "language"]))
    .action(async (file, options) =>
      (await import("./translate.actions")).translate(file, options),
    );
}
