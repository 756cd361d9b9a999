import { pMapIterable } from "p-map";

import { createChunkStore } from "@/server/chunk-store";

import { openAssignmentTally } from "../assignments/assignment-tally";
import type { Host } from "../connection";
import type { NamedInterview } from "../fieldwork/interview-facts";
import { versionsOf } from "../questionnaire/project-versions";
import { isRejected, readReviewLog, reviewedInterviews } from "../review/reviewed-interviews";
import type { ReportProgress } from "../terminal/progress";
import { assignmentTables } from "./assignment-tables";
import { writeDataSet, type DataSetWriter } from "./data-set";
import type { ExportFormat } from "./export-format";
import { createLayout } from "./layout";
import { saveMediaFiles } from "./media-files";
import type { Part } from "./personal";

const INTERVIEWS_AT_ONCE = 8;

interface ExportRequest {
  readonly projectId: string;
  readonly format: ExportFormat;
  readonly folder: string;
  /** Includes practice interviews. */
  readonly practice?: boolean;
  /** Includes rejected interviews. */
  readonly rejected?: boolean;
  /** Also writes the personal answers, to files of their own. */
  readonly personal?: boolean;
  /** False leaves photos and recordings on the server; their cells then hold media ids. */
  readonly media?: boolean;
  readonly report?: ReportProgress;
}

interface ExportSummary {
  interviews: number;
  practiceLeftOut: number;
  rejectedLeftOut: number;
  savedFiles: number;
  missingFiles: number;
  readonly hasPersonalAnswers: boolean;
  readonly setAside: { readonly id: string; readonly cause: string }[];
}

export async function exportProject(
  host: Host,
  { projectId, format, folder, practice, rejected, personal, media = true, report }: ExportRequest,
): Promise<ExportSummary & { readonly written: readonly string[] }> {
  const versions = await versionsOf(host, projectId);
  const layout = createLayout(versions);
  const assigned = versions.flatMap(({ project }) => (project.assignments ? project : []));
  const assignments =
    assigned[0] && (await openAssignmentTally(host, { ...assigned[0], id: projectId }));
  const log = await readReviewLog(host, projectId);
  const store = createChunkStore(host.db);
  const summary: ExportSummary = {
    interviews: 0,
    practiceLeftOut: 0,
    rejectedLeftOut: 0,
    savedFiles: 0,
    missingFiles: 0,
    hasPersonalAnswers: !layout.filter.isEmpty,
    setAside: [],
  };

  async function* wanted() {
    for await (const stored of reviewedInterviews(host, projectId, { log, report })) {
      if (!("cause" in stored)) assignments?.add(stored);
      const isPractice = "cause" in stored ? stored.document.practice === true : stored.practice;
      if (isPractice && !practice) summary.practiceLeftOut++;
      else if (isRejected(stored) && !rejected) summary.rejectedLeftOut++;
      else yield stored;
    }
  }

  async function saveFiles(interview: NamedInterview, writer: DataSetWriter) {
    const saving = writer.parts.map((part) =>
      saveMediaFiles(store, layout.filter.keep(part, interview), writer.folder, part),
    );
    const results = await Promise.all(saving);
    for (const { saved, missing } of results) {
      summary.savedFiles += saved.size;
      summary.missingFiles += missing;
    }
    return new Map(results.flatMap(({ saved }) => [...saved]));
  }

  const moreTables = (part: Part) =>
    assignments ? assignmentTables(assigned, assignments.result(), part) : [];
  const request = { layout, format, folder, personal, log, moreTables };
  const written = await writeDataSet(request, async (writer) => {
    const withFiles = pMapIterable(
      wanted(),
      async (stored) => ({
        stored,
        files: media && !("cause" in stored) ? await saveFiles(stored, writer) : null,
      }),
      { concurrency: INTERVIEWS_AT_ONCE },
    );
    function setAside(id: string, cause: string, document: object) {
      summary.setAside.push({ id, cause });
      return writer.setAside(id, cause, document);
    }

    for await (const { stored, files } of withFiles) {
      if ("cause" in stored) {
        await setAside(stored.id, `it is malformed (${stored.cause})`, stored.document);
        continue;
      }
      const unplaced = await writer.add(stored, files);
      if (unplaced.length > 0) await setAside(stored.id, unplaced.join("; "), stored);
      summary.interviews++;
    }
  });
  return { ...summary, written };
}
