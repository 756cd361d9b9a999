import { chunk } from "es-toolkit/array";
import { pMapIterable } from "p-map";

import type { Project } from "@/lib/engine";
import { paths } from "@/lib/protocol/paths";

import { openAssignmentTally } from "../assignments/assignment-tally";
import type { Host } from "../connection";
import type { NamedInterview } from "../fieldwork/interview-facts";
import {
  isRejected,
  readReviewLog,
  reviewedInterviews,
  type ReviewLog,
} from "../review/reviewed-interviews";
import type { ReportProgress } from "../terminal/progress";
import type { FieldStatus } from "./field-status.types";
import { readTeam } from "./read-team";
import { createStatusTally } from "./status-tally";

const FILES_IN_REQUEST = 1000;

async function countMissingFiles({ db }: Host, { interviewerId, mediaIds }: NamedInterview) {
  let missing = 0;
  for (const ids of chunk(mediaIds, FILES_IN_REQUEST)) {
    const places = ids.map((id) => db.doc(paths.uploadedFile(interviewerId, id)));
    const files = await db.getAll(...places, { fieldMask: ["complete"] });
    missing += files.filter((file) => !file.get("complete")).length;
  }
  return missing;
}

interface StatusOptions {
  readonly report?: ReportProgress;
  /** For a caller who has read it already. */
  readonly log?: ReviewLog;
  /** Is shown each reviewed interview, so that other work can share the one pass over them. */
  readonly onInterview?: (interview: NamedInterview) => void | Promise<void>;
}

export async function readFieldStatus(
  host: Host,
  project: Project,
  { report, log, onInterview }: StatusOptions = {},
): Promise<FieldStatus> {
  const tally = createStatusTally(project);
  const assignments = await openAssignmentTally(host, project);
  log ??= await readReviewLog(host, project.id);
  const interviews = pMapIterable(
    reviewedInterviews(host, project.id, { log, report }),
    async (stored) => ({
      stored,
      missing: "cause" in stored ? 0 : await countMissingFiles(host, stored),
    }),
    { concurrency: 16 },
  );
  for await (const { stored, missing } of interviews) {
    if ("cause" in stored) {
      if (!isRejected(stored)) tally.addMalformed(stored.id, stored.cause);
      continue;
    }
    tally.add(stored, missing);
    assignments?.add(stored);
    await onInterview?.(stored);
  }
  return { ...tally.finish(await readTeam(host, project)), assignments: assignments?.result() };
}
