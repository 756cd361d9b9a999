import path from "node:path";

import type { Project } from "@/lib/engine";
import { createChunkStore } from "@/server/chunk-store";

import type { Host } from "../connection";
import { saveMediaFiles } from "../export/media-files";
import type { NamedInterview } from "../fieldwork/interview-facts";
import { requireRunnableProject, versionsOf } from "../questionnaire/project-versions";
import { isRejected, readReviewLog, reviewedInterviews } from "../review/reviewed-interviews";
import { readFieldStatus } from "../status/read-field-status";
import type { ReportProgress } from "../terminal/progress";
import {
  writeFieldwork,
  type FieldworkSource,
  type OnInterview,
} from "./fieldwork/write-fieldwork";
import { publishedStimuli } from "./page/stimuli";
import { openTheme } from "./page/theme";
import { collectResults } from "./results/collect-results";
import { createFieldworkFacts } from "./results/fieldwork-facts";
import { writeResults } from "./results/write-results";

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
  const results = collectResults(versions, request.by);
  const facts = createFieldworkFacts();
  let malformed = 0;

  function count(interview: NamedInterview): void {
    if (interview.outcome !== "complete" || interview.practice || isRejected(interview)) return;
    results.add(interview);
    facts.add(interview);
  }

  async function readStatus(writePage?: OnInterview) {
    function onInterview(interview: NamedInterview) {
      count(interview);
      return writePage?.(interview);
    }
    const status = await readFieldStatus(host, project, { report, log, onInterview });
    malformed = status.malformed.length;
    return status;
  }

  if (request.clientOnly) {
    for await (const stored of reviewedInterviews(host, projectId, { log, report })) {
      if (!("cause" in stored)) count(stored);
      else if (!isRejected(stored)) malformed++;
    }
  } else {
    const source: FieldworkSource = {
      project,
      versions,
      theme: await openTheme(project, stimuliOf(project)),
      log,
      stimuliOf,
      readStatus,
      firebase: request.firebase,
      saveMedia: (interview, folder) => saveMediaFiles(store, interview, folder, "data"),
    };
    written.push(await writeFieldwork(source, path.join(request.folder, "host"), report));
  }

  const readStimulus = publishedStimuli(
    store,
    projectId,
    versions.map((version) => version.project),
  );
  const client = await writeResults(results, {
    project,
    readStimulus,
    folder: request.folder,
    facts: facts.result(),
    progress: report,
  });
  return { ...client, malformed, written: [...client.written, ...written] };
}
