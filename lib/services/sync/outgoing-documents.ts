import type { OutgoingInterview } from "@/lib/api/interviews.api";
import type { Interview, MediaFile } from "@/lib/db/interview.types";
import { LIMITS, storedSize } from "@/lib/engine";
import type { PageTime, StoredAnswer } from "@/lib/engine/interview/content.types";
import {
  INTERVIEW_FORMAT_VERSION,
  type AnswerEntry,
  type MediaDocument,
} from "@/lib/protocol/interview-document";

/** What the document adds to the interview's content: its header, and its id in every answer. */
const HEADER_BYTES = 4096;
const ANSWER_ID_BYTES = 50;

export interface Sender {
  readonly interviewerId: string;
  readonly deviceId: string;
}

/** `JSON.stringify` escapes a surrogate only when it stands alone. Other escapes are stepped over. */
const LONE_SURROGATE_OR_ESCAPE = /\\(?:(ud[89a-f][0-9a-f]{2})|.)/g;

/** A length limit can leave half an emoji. That is not valid UTF-8, so Firestore would refuse it. */
function wellFormed<T>(json: T): T {
  const text = JSON.stringify(json);
  const repaired = text.replace(LONE_SURROGATE_OR_ESCAPE, (escape, half) =>
    half ? "\ufffd" : escape,
  );
  return repaired === text ? json : JSON.parse(repaired);
}

/**
 * The compiler demands a line for every field, so an optional one cannot be forgotten. Those that
 * are undefined are left out, because Firestore refuses them.
 */
function fields<T extends object>(all: { [Field in keyof Required<T>]: T[Field] }): T {
  return Object.fromEntries(Object.entries(all).filter(([, value]) => value !== undefined)) as T;
}

function answerEntry(answer: StoredAnswer, interviewId: string) {
  return fields<AnswerEntry>({
    interviewId,
    questionId: answer.questionId,
    value: answer.value,
    answeredAt: new Date(answer.answeredAt),
    timingMs: answer.timingMs,
    round: answer.round,
    other: answer.other,
    missing: answer.missing,
    source: answer.source,
    order: answer.order,
    columnOrder: answer.columnOrder,
    changes: answer.changes,
    takenEarlier: answer.takenEarlier,
    viewings: answer.viewings,
  });
}

function pageTimeEntry({ pageId, round, ms }: PageTime) {
  return fields<OutgoingInterview["pageTimes"][number]>({ pageId, round, ms });
}

/** The answers may fill the document, so the audit's lists of pages and gaps give way to them. */
function auditEntry({ audit, content }: Interview): OutgoingInterview["audit"] {
  if (!audit) return undefined;
  const { drawn, withdrawn, parts, gaps } = audit;
  const bytes =
    storedSize([audit, { ...content, working: content.working.assignment ?? null }]) +
    content.answers.length * ANSWER_ID_BYTES;
  return bytes < LIMITS.interviewBytes - HEADER_BYTES
    ? { drawn, withdrawn, parts, gaps }
    : { drawn, withdrawn, parts: parts.map((part) => ({ ...part, pages: [] })), gaps: [] };
}

/** Only what is named here leaves the device. */
export function interviewDocument(
  stored: Interview,
  sender: Sender,
  sentAt: number,
): OutgoingInterview {
  const interview = wellFormed(stored);
  const { content } = interview;
  return fields<OutgoingInterview>({
    formatVersion: INTERVIEW_FORMAT_VERSION,
    id: interview.id,
    projectId: interview.projectId,
    projectVersion: interview.projectVersion,
    contentHash: interview.contentHash,
    interviewerId: sender.interviewerId,
    state: "complete",
    outcome: content.outcome ?? "broken_off",
    endReason: content.endReason,
    practice: interview.practice,
    cells: content.cells,
    startedAt: new Date(interview.startedAt),
    completedAt: new Date(interview.completedAt ?? interview.startedAt),
    durationMs: content.durationMs,
    currentPageId: content.currentPageId,
    rotationSeed: content.rotationSeed,
    language: content.language,
    answers: content.answers.map((answer) => answerEntry(answer, interview.id)),
    variables: content.variables,
    mediaIds: content.mediaIds,
    pageTimes: content.pageTimes.map(pageTimeEntry),
    flags: content.flags,
    label: content.label,
    note: content.note,
    deviceId: sender.deviceId,
    appVersion: interview.appVersion,
    utcOffsetMin: interview.utcOffsetMin,
    sentAt: new Date(sentAt),
    location: interview.location,
    audit: auditEntry(interview),
    assignment: content.working.assignment,
  });
}

export function mediaDocument(file: MediaFile, remoteUrl: string, sender: Sender): MediaDocument {
  return {
    formatVersion: INTERVIEW_FORMAT_VERSION,
    id: file.id,
    interviewId: file.interviewId,
    interviewerId: sender.interviewerId,
    questionId: file.questionId,
    round: file.round ?? null,
    kind: file.kind,
    contentType: file.contentType,
    sizeBytes: file.sizeBytes,
    remoteUrl,
    uploaded: true,
  };
}
