import { fieldStatus } from "../fieldwork/field-status";
import { checkDocument, requireProjectDocument } from "../fieldwork/published-projects";
import { statusReport } from "../fieldwork/status-report";
import { HostError } from "../host-error";
import { print } from "../terminal/output";
import { withProgressBar } from "../terminal/progress";
import { openHost, type FirebaseOption } from "./open-host";

export async function status(projectId: string, options: FirebaseOption) {
  const host = await openHost(options);
  const checked = checkDocument(await requireProjectDocument(host, projectId));
  if (!checked.ok) {
    throw new HostError(
      `"${projectId}" has to be fixed or published again: ${checked.problems[0]?.message}`,
    );
  }
  print(
    statusReport(
      checked.project,
      await withProgressBar((report) => fieldStatus(host, projectId, report)),
    ),
  );
}
