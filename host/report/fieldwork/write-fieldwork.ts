import { createWriteStream } from "node:fs";
import { mkdir } from "node:fs/promises";
import path from "node:path";
import { pipeline } from "node:stream/promises";
import pMap from "p-map";

import type { Project } from "@/lib/engine";

import { PAGE_FOLDERS, writeExportFolder } from "../../export/export-folder";
import type { NamedInterview } from "../../fieldwork/interview-facts";
import type { FieldStatus } from "../../status/field-status.types";
import { undecidedFlags } from "../../status/status-tables";
import type { ReportProgress } from "../../terminal/progress";
import { createInterviewWriter, type InterviewSource } from "../interview/write-interview";
import { writeThemeFiles } from "../page/page";
import type { ReportTheme } from "../page/theme";
import { INTERVIEW_STYLES } from "../interview/interview-styles";
import { FIELDWORK_FILE, fieldworkPage } from "./fieldwork-page";
import type { Fieldwork } from "./fieldwork.types";
import { geoJson, GEOJSON_FILE } from "./geojson";
import { openInterviewSpool } from "./interview-spool";
import { listInterviews, summaryOf, type InterviewSummary } from "./listed-interview";
import { createPageTally } from "./page-tally";

const INTERVIEWS_AT_ONCE = 8;

export type OnInterview = (interview: NamedInterview) => Promise<void>;

export interface FieldworkSource extends InterviewSource {
  readonly project: Project;
  readonly theme: ReportTheme;
  /** Shows `onInterview` each reviewed interview, and gives the figures of `status`. */
  readStatus(onInterview: OnInterview): Promise<FieldStatus>;
}

async function readFieldwork(source: FieldworkSource, keep: OnInterview): Promise<Fieldwork> {
  const { project, theme } = source;
  const pages = createPageTally(project.pages.map(({ id }) => id));
  const summaries: InterviewSummary[] = [];
  const status = await source.readStatus((interview) => {
    pages.add(interview);
    summaries.push(summaryOf(interview));
    return keep(interview);
  });
  const interviews = listInterviews(summaries, status);
  const byId = new Map(interviews.map((interview) => [interview.id, interview]));
  return {
    project,
    theme,
    status,
    pages: pages.result(),
    interviews,
    byId,
    toReview: undecidedFlags(status),
  };
}

/**
 * Writes the host's pages, and removes those of an earlier report that no longer belong, such as
 * the page of an erased interview. Returns the path of the first page.
 */
export async function writeFieldwork(
  source: FieldworkSource,
  target: string,
  report?: ReportProgress,
): Promise<string> {
  await writeExportFolder(target, async (folder) => {
    const spool = await openInterviewSpool(path.join(folder.scratch, "interviews"));
    try {
      const fieldwork = await readFieldwork(source, spool.add);
      const { interviews, status } = fieldwork;
      for (const inner of Object.values(PAGE_FOLDERS))
        await mkdir(path.join(target, inner), { recursive: true });

      const writeInterview = createInterviewWriter(source, fieldwork, folder);
      let done = 0;
      const writeAndReport = async (interview: NamedInterview) => {
        await writeInterview(interview);
        report?.("Writing a page for each interview", ++done, interviews.length);
      };
      await pMap(spool.read(), writeAndReport, { concurrency: INTERVIEWS_AT_ONCE });

      await writeThemeFiles(source.theme, folder.finished, INTERVIEW_STYLES);
      const fileOf = (name: string) => createWriteStream(path.join(folder.finished, name));
      await pipeline(geoJson(interviews, status.assignments?.assignments), fileOf(GEOJSON_FILE));
      await pipeline(fieldworkPage(fieldwork), fileOf(FIELDWORK_FILE));
    } finally {
      await spool.close();
    }
  });
  return path.join(target, FIELDWORK_FILE);
}
