import path from "node:path";
import { pathToFileURL } from "node:url";

import { readProject } from "@/host/questionnaire/check-file";
import { openSimulatedReport } from "@/host/report/simulated-report";
import { sampleFile } from "@/host/samples-folder";
// Playwright cannot compile a module that is first loaded by import(), as this one would be.
import "@/host/xlsform/convert-form";
import { simulateInterview } from "@/lib/engine";

/** Writes a sample's results for this many simulated completes, and returns the page's address. */
export async function sampleResults(
  name,
  completes,
  out,
  { by = [], adjust = (content) => content } = {},
) {
  const { project, folder } = await readProject(sampleFile(name));
  const report = openSimulatedReport(project, { folder, out, by });
  for (let seed = 1, done = 0; done < completes; seed++) {
    const { outcome, content } = simulateInterview(project, {
      seed,
      today: "2027-03-28",
      fullCells: [],
    });
    if (outcome !== "complete") continue;
    report.add(adjust(content));
    done++;
  }
  await report.write();
  return pathToFileURL(path.join(out, "client", "results.html")).href;
}
