import { countOf } from "@/utils/format";

import { safeName } from "../export/unique-names";
import { requireRunnableProject } from "../questionnaire/project-versions";
import { unfinishedErasures } from "../review/erase-interviews";
import { createBackCheck } from "../status/back-check";
import { readFieldStatus } from "../status/read-field-status";
import { statusReport } from "../status/status-report";
import { print } from "../terminal/output";
import { withProgressBar } from "../terminal/progress";
import { openHost, type FirebaseOption } from "./open-host";

interface StatusOptions extends FirebaseOption {
  readonly all?: boolean;
  readonly backCheck?: number;
  readonly out?: string;
  readonly personal?: boolean;
}

export async function status(projectId: string, options: StatusOptions) {
  const host = await openHost(options);
  const project = await requireRunnableProject(host, projectId);
  const draw = options.backCheck ? createBackCheck(project, options.backCheck, options) : undefined;
  const figures = await withProgressBar((report) =>
    readFieldStatus(host, project, { report, onInterview: draw?.add }),
  );
  print(statusReport(project, figures, options));

  for (const { id } of (await unfinishedErasures(host.db, projectId).select().get()).docs)
    print(`\nThe erasure of ${id} was cut off. Run "erase" again to finish it.`);
  if (!draw) return;
  const file = options.out ?? `back-check-${safeName(projectId, 80, "-")}.xlsx`;
  const drawn = countOf(await draw.write(file), "interview");
  print(`\nDrew ${drawn} into ${file}. Fill in the decisions, then give it to "review".`);
}
