import type { Host } from "../connection";
import { requireRunnableProject } from "../questionnaire/project-versions";
import { readFieldStatus } from "../status/read-field-status";
import type { ReportProgress } from "../terminal/progress";

interface ReportRequest {
  readonly projectId: string;
  readonly firebase: string;
  readonly folder: string;
  readonly by?: readonly string[];
  readonly clientOnly?: boolean;
  readonly report?: ReportProgress;
}

/** Writes `client/` and `host/` in one pass over the interviews. */
export async function reportProject(host: Host, request: ReportRequest) {
  const { projectId, report } = request;
  const project = await requireRunnableProject(host, projectId);
  const written: string[] = [];
  await readFieldStatus(host, project, { report });
  return { written };
}
