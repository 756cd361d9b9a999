import { pMapIterable } from "p-map";

import { countsTowardQuota } from "@/lib/engine";
import { paths } from "@/lib/protocol/paths";
import { createChunkStore } from "@/server/chunk-store";
import { readRecounts } from "@/server/recount";

import type { Host } from "../connection";
import { countUp, entryOf, type Counts } from "../maps";
import type { ReportProgress } from "../terminal/progress";
import { clockErrorSec, fieldDay, hasWrongClock, type NamedInterview } from "./interview-facts";
import { storedInterviews, type MalformedInterview } from "./stored-interviews";

type InterviewName = Pick<NamedInterview, "id" | "label" | "interviewer">;

export interface FieldStatus {
  /** By outcome. Practice interviews count as `practice`, and nowhere else. */
  readonly outcomes: Counts;
  /** Completes, as are the next three. */
  readonly byCell: Counts;
  readonly byDay: Counts;
  readonly byInterviewer: Counts;
  readonly byInterviewerAndCell: Map<string, Counts>;
  readonly flagged: (InterviewName & { readonly flags: readonly string[] })[];
  readonly missingFiles: (InterviewName & { readonly missing: number; readonly of: number })[];
  /** By device, with its largest error. */
  readonly wrongClocks: Map<
    string,
    { readonly interviewer: string; errorSec: number; interviews: number }
  >;
  readonly malformed: Omit<MalformedInterview, "document">[];
}

function add(status: FieldStatus, interview: NamedInterview, missing: number): void {
  const { id, label, interviewer, flags, practice } = interview;
  countUp(status.outcomes, practice ? "practice" : interview.outcome);

  const errorSec = clockErrorSec(interview);
  if (hasWrongClock(interview)) {
    const clock = entryOf(status.wrongClocks, interview.deviceId, () => ({
      interviewer,
      errorSec,
      interviews: 0,
    }));
    clock.interviews++;
    if (Math.abs(errorSec) > Math.abs(clock.errorSec)) clock.errorSec = errorSec;
  }
  if (practice) return;

  if (flags.length > 0) status.flagged.push({ id, label, interviewer, flags });
  if (missing > 0)
    status.missingFiles.push({ id, label, interviewer, missing, of: interview.mediaIds.length });
  if (!countsTowardQuota(interview)) return;

  countUp(status.byDay, fieldDay(interview));
  countUp(status.byInterviewer, interviewer);
  for (const cell of new Set(interview.cells)) {
    countUp(status.byCell, cell);
    countUp(
      entryOf(status.byInterviewerAndCell, interviewer, (): Counts => new Map()),
      cell,
    );
  }
}

export async function fieldStatus(
  host: Host,
  projectId: string,
  report?: ReportProgress,
): Promise<FieldStatus> {
  const store = createChunkStore(host.db);
  const status: FieldStatus = {
    outcomes: new Map(),
    byCell: new Map(),
    byDay: new Map(),
    byInterviewer: new Map(),
    byInterviewerAndCell: new Map(),
    flagged: [],
    missingFiles: [],
    wrongClocks: new Map(),
    malformed: [],
  };

  async function withMissingFiles(stored: NamedInterview | MalformedInterview) {
    if ("cause" in stored) return { stored, missing: 0 };
    const files = await Promise.all(
      stored.mediaIds.map((id) => store.stat(paths.uploadedFile(stored.interviewerId, id))),
    );
    return { stored, missing: files.filter((file) => !file?.complete).length };
  }

  const recounts = await readRecounts(host.db, projectId);
  const headers = storedInterviews(host, projectId, { report, headersOnly: true });
  const interviews = pMapIterable(headers, withMissingFiles, {
    concurrency: 16,
  });
  for await (const { stored, missing } of interviews) {
    if ("cause" in stored) status.malformed.push({ id: stored.id, cause: stored.cause });
    else add(status, { ...stored, cells: recounts.get(stored.id)?.cells ?? stored.cells }, missing);
  }
  return status;
}
