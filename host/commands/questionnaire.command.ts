import type { Command } from "@commander-js/extra-typings";

const actions = () => import("./questionnaire.actions");

export function addQuestionnaireCommands(program: Command): void {
  program
    .command("check")
    .description("list every problem of these questionnaires")
    .argument("<files...>")
    .action(async (files) => (await actions()).check(files));
  program
    .command("replay")
    .description("play scripted respondents through a questionnaire")
    .argument("<file>", "the questionnaire")
    .argument("<cases>", 'a file such as [{"seed": 1, "answers": {"Q1": "2"}}]')
    .option("--json", "print the results as JSON")
    .action(async (file, cases, options) => (await actions()).replay(file, cases, options));
  program
    .command("schema")
    .description("print the JSON Schema that gives editors completion and help")
    .action(async () => (await actions()).schema());
}
