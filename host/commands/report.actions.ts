import path from "node:path";

import { countOf } from "@/utils/format";

import { safeName } from "../export/unique-names";
import { describeWritten } from "../report/describe-written";
import { reportProject } from "../report/report-project";
import { note } from "../terminal/output";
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
  const result = await withProgressBar((report) =>
    reportProject(host, { ...options, projectId, folder, report }),
  );
  if (result.malformed > 0)
    note(`Left out ${countOf(result.malformed, "malformed interview")}. See "status".`);
  describeWritten(result);
}
