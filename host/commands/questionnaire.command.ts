import { checkCases, replayCase } from "@/lib/engine";

import { today } from "../fieldwork/field-state";
import { HostError } from "../host-error";
import { checkFile } from "../questionnaire/check-file";
import { questionnaireJsonSchema } from "../questionnaire/json-schema";
import { readJsonFile } from "../questionnaire/read-json-file";
import { replayReport } from "../questionnaire/replay-report";
import { requireValid } from "../questionnaire/require-valid";
import { simulateFieldwork, type SimulationRequest } from "../simulate/simulate-fieldwork";
import { simulationReport } from "../simulate/simulation-report";
import { note, print } from "../terminal/output";
import { withProgressBar } from "../terminal/progress";

export async function check(files: readonly string[]) {
  let problems = 0;
  for (const file of files) {
    const { ok, lines } = await checkFile(file);
    for (const line of lines) print(line);
    problems += lines.length;
    if (!ok) process.exitCode = 1;
  }
  if (problems === 0) note("No problems found.");
}

export async function replay(
  file: string,
  casesFile: string,
  { json }: { readonly json?: boolean },
) {
  const project = requireValid(await readJsonFile(file), file);
  const checked = checkCases(await readJsonFile(casesFile));
  if (!checked.ok)
    throw new HostError(
      checked.problems.map(({ message }) => `${casesFile}: ${message}`).join("\n"),
    );

  const day = today();
  const results = checked.cases.map((script) => replayCase(project, script, day));
  print(json ? JSON.stringify(results, null, 2) : replayReport(results));
}

export async function simulate(
  file: string,
  options: Pick<SimulationRequest, "respondents" | "seed">,
) {
  const project = requireValid(await readJsonFile(file), file);
  const simulation = await withProgressBar((report) =>
    simulateFieldwork(project, { ...options, today: today(), report }),
  );
  print(simulationReport(project, simulation));
  if (simulation.deadEnds.size > 0) process.exitCode = 1;
}

export function schema() {
  print(JSON.stringify(questionnaireJsonSchema(), null, 2));
}
