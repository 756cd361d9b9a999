import path from "node:path";

import type { Project } from "@/lib/engine";
import { createChunkStore } from "@/server/chunk-store";

import type { Host } from "../connection";
import { saveMediaFiles } from "../export/media-files";
import { requireRunnableProject, versionsOf } from "../questionnaire/project-versions";
import { readReviewLog } from "../review/reviewed-interviews";
import { readFieldStatus } from "../status/read-field-status";
import type { ReportProgress } from "../terminal/progress";
import {
  writeFieldwork,
  type FieldworkSource,
  type OnInterview,
} from "./fieldwork/write-fieldwork";
import { publishedStimuli } from "./page/stimuli";
import { openTheme } from "./page/theme";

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
  const versions = await versionsOf(host, projectId);
  const log = await readReviewLog(host, projectId);
  const store = createChunkStore(host.db);
  const stimuliOf = (version: Project) => publishedStimuli(store, projectId, [version]);
  const theme = await openTheme(project, stimuliOf(project));

  const readStatus = (onInterview?: OnInterview) =>
    readFieldStatus(host, project, { report, log, onInterview });

  if (request.clientOnly) await readStatus();
  else {
    const source: FieldworkSource = {
      project,
      versions,
      theme,
      log,
      stimuliOf,
      readStatus,
      firebase: request.firebase,
      saveMedia: (interview, folder) => saveMediaFiles(store, interview, folder, "data"),
    };
    written.push(await writeFieldwork(source, path.join(request.folder, "host"), report));
  }
  return { written };
}
