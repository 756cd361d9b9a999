import { checkCases, replayCase } from "@/lib/engine";

import { today } from "../fieldwork/field-state";
import { HostError } from "../host-error";
import { checkFile, readProject } from "../questionnaire/check-file";
import { questionnaireJsonSchema } from "../questionnaire/json-schema";
import { readJsonFile } from "../questionnaire/read-json-file";
import { replayReport } from "../questionnaire/replay-report";
import { note, print } from "../terminal/output";

export async function check(files: readonly string[]) {
  let problems = 0;
  for (const file of files) {
    const { valid, lines } = await checkFile(file);
    for (const line of lines) print(line);
    problems += lines.length;
    if (!valid) process.exitCode = 1;
  }
  if (problems === 0) note("No problems found.");
}

export async function replay(
  file: string,
  casesFile: string,
  { json }: { readonly json?: boolean },
) {
  const { project } = await readProject(file);
  const checked = checkCases(await readJsonFile(casesFile, "cases"), project);
  if (!checked.ok)
    throw new HostError(
      checked.problems.map(({ message }) => `${casesFile}: ${message}`).join("\n"),
    );

  for (const { message } of checked.problems) note(`${casesFile}: warning: ${message}`);

  const day = today();
  const results = checked.cases.map((script) => replayCase(project, script, day));
  print(json ? JSON.stringify(results, null, 2) : replayReport(results));
}

export function schema() {
  print(JSON.stringify(questionnaireJsonSchema(), null, 2));
}
