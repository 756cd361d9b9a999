import { today } from "../fieldwork/field-state";
import { HostError } from "../host-error";
import { readProject } from "../questionnaire/check-file";
import { describeWritten } from "../report/describe-written";
import { simulateFieldwork, type SimulationRequest } from "../simulate/simulate-fieldwork";
import { simulationReport } from "../simulate/simulation-report";
import { print } from "../terminal/output";
import { withProgressBar } from "../terminal/progress";

interface SimulateOptions extends Pick<SimulationRequest, "respondents" | "seed"> {
  readonly report?: string;
  readonly by?: readonly string[];
}

export async function simulate(file: string, { report: out, by, ...options }: SimulateOptions) {
  if (by && !out) throw new HostError("--by splits a report. Add --report with a folder.");
  const { project, folder } = await readProject(file);
  // The chart library takes a second to load, so it is loaded only for a report.
  const results = out
    ? (await import("../report/simulated-report")).openSimulatedReport(project, { folder, out, by })
    : undefined;
  const simulation = await withProgressBar((report) =>
    simulateFieldwork(project, { ...options, today: today(), report, onComplete: results?.add }),
  );
  print(simulationReport(project, simulation));
  if (results) {
    print("");
    describeWritten(await withProgressBar(results.write));
  }
  if (simulation.deadEnds.size > 0) process.exitCode = 1;
}
