import { partition } from "es-toolkit/array";

import type { InterviewSummary, MediaSummary, SendCause } from "@/lib/db/interview.types";
import { isAuditFile } from "@/lib/protocol/evidence";

import type { SendProgress, SendStep } from "./send.types";

/** In the order in which they are listed. */
const SEND_STATUSES = ["failed", "sending", "waiting", "sent"] as const;
export type SendStatus = (typeof SEND_STATUSES)[number];

/** In the overall progress, an interview's answers count as a file of this size. */
const ANSWERS_BYTES = 30_000;

export interface FileReport {
  readonly file: MediaSummary;
  readonly status: SendStatus;
  readonly storedBytes: number;
}

export interface InterviewReport {
  readonly interview: InterviewSummary;
  readonly status: SendStatus;
  /** Audit recordings count as part of the answers, so that nobody sees which interviews have one. */
  readonly answers: SendStatus;
  readonly files: readonly FileReport[];
}

export interface VisitProgress {
  readonly waiting: number;
  /** Those that were confirmed since the last time that none was waiting. */
  readonly sent: number;
  readonly running: boolean;
  readonly causes: readonly SendCause[];
}

export const NO_VISITS: VisitProgress = { waiting: 0, sent: 0, running: false, causes: [] };

export interface SendReport {
  readonly status: SendStatus | "empty";
  readonly interviews: readonly InterviewReport[];
  readonly counts: Readonly<Record<SendStatus, number>>;
  readonly visits: VisitProgress;
  readonly causes: readonly SendCause[];
  /**
   * The share that the server has confirmed, from 0 to 1. It is 0 while work waits and nothing is
   * sent.
   */
  readonly fraction: number;
}

function statusOf(sent: boolean, failed: boolean, sending: boolean): SendStatus {
  if (sent) return "sent";
  if (failed) return "failed";
  return sending ? "sending" : "waiting";
}

function fileReport(file: MediaSummary, step?: SendStep): FileReport {
  const moving = step?.part === "file" && step.mediaId === file.id ? step : null;
  return {
    file,
    status: statusOf(file.uploaded, file.cause !== undefined, moving !== null),
    storedBytes: file.uploaded ? file.sizeBytes : (moving?.storedBytes ?? 0),
  };
}

function interviewReport(interview: InterviewSummary, step?: SendStep): InterviewReport {
  const failed = interview.state === "error" && !step;
  const [audit, files] = partition(interview.media, isAuditFile);
  const answersSent = interview.delivery === "confirmed" && audit.every((file) => file.uploaded);
  const isSendingAudit = step?.part === "file" && audit.some(({ id }) => id === step.mediaId);
  return {
    interview,
    status: statusOf(interview.state === "sent", failed, !!step && step.part !== "queued"),
    answers: statusOf(answersSent, failed, step?.part === "answers" || isSendingAudit),
    files: files.map((file) => fileReport(file, step)),
  };
}

function fractionOf(reports: readonly InterviewReport[]): number {
  let stored = 0;
  let total = 0;
  for (const { answers, files } of reports) {
    stored += answers === "sent" ? ANSWERS_BYTES : 0;
    total += ANSWERS_BYTES;
    for (const { file, storedBytes } of files) {
      stored += storedBytes;
      total += file.sizeBytes;
    }
  }
  return total && stored / total;
}

/** Where every visit and finished interview stands: those that wait, and those just sent. */
export function sendReport(
  waiting: readonly InterviewSummary[],
  progress: SendProgress,
  visits = NO_VISITS,
): SendReport {
  const all = [...progress.sent, ...waiting]
    .sort((a, b) => a.startedAt - b.startedAt)
    .map((interview) => interviewReport(interview, progress.steps[interview.id]));
  const having = (wanted: SendStatus) => all.filter(({ status }) => status === wanted);
  const counts = {
    failed: having("failed").length,
    sending: having("sending").length,
    waiting: having("waiting").length,
    sent: having("sent").length,
  };
  const causes = having("failed").flatMap(({ interview }) =>
    [interview, ...interview.media].flatMap(({ cause }) => cause ?? []),
  );
  const ofVisits = { ...visits, failed: visits.causes.length, sending: 0 };
  const worst = SEND_STATUSES.find((each) => counts[each] + ofVisits[each] > 0);
  const isIdle = !progress.running && waiting.length + visits.waiting > 0;
  const visitsSent = visits.sent && visits.sent / (visits.sent + visits.waiting);
  return {
    status: progress.running || visits.running ? "sending" : (worst ?? "empty"),
    interviews: SEND_STATUSES.flatMap(having),
    counts,
    visits,
    causes: [...new Set([...causes, ...visits.causes])],
    fraction: all.length === 0 ? visitsSent : isIdle ? 0 : fractionOf(all),
  };
}
