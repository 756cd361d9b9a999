import { today } from "../fieldwork/field-state";
import { readProject } from "../questionnaire/check-file";
import { simulateFieldwork, type SimulationRequest } from "../simulate/simulate-fieldwork";
import { simulationReport } from "../simulate/simulation-report";
import { print } from "../terminal/output";
import { withProgressBar } from "../terminal/progress";

export async function simulate(
  file: string,
  options: Pick<SimulationRequest, "respondents" | "seed">,
) {
  const { project } = await readProject(file);
  const simulation = await withProgressBar((report) =>
    simulateFieldwork(project, { ...options, today: today(), report }),
  );
  print(simulationReport(project, simulation));
  if (simulation.deadEnds.size > 0) process.exitCode = 1;
}
