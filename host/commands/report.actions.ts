import path from "node:path";

import { safeName } from "../export/unique-names";
import { reportProject } from "../report/report-project";
import { print } from "../terminal/output";
import { withProgressBar } from "../terminal/progress";
import { openHost, type FirebaseOption } from "./open-host";

interface ReportOptions extends FirebaseOption {
  readonly out?: string;
  readonly by?: readonly string[];
  readonly clientOnly?: boolean;
}

export async function report(projectId: string, options: ReportOptions) {
  const host = await openHost(options);
  const folder = options.out ?? path.join("reports", safeName(projectId, 80, "-"));
  const { written } = await withProgressBar((report) =>
    reportProject(host, { ...options, projectId, folder, report }),
  );
  for (const file of written) print(`  ${file}`);
}
