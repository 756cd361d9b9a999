import type { OutgoingInterview } from "@/lib/api/interviews.api";
import type { Interview, MediaFile } from "@/lib/db/interview.types";
import { INTERVIEW_FORMAT_VERSION, type MediaDocument } from "@/lib/protocol/interview-document";

export interface Sender {
  readonly interviewerId: string;
  readonly deviceId: string;
}

/** `JSON.stringify` escapes a surrogate only when it stands alone. Other escapes are stepped over. */
const LONE_SURROGATE_OR_ESCAPE = /\\(?:(ud[89a-f][0-9a-f]{2})|.)/g;

/** Half an emoji, as a length limit can leave, is not UTF-8, and Firestore takes only UTF-8. */
function wellFormed<T>(json: T): T {
  const text = JSON.stringify(json);
  const repaired = text.replace(LONE_SURROGATE_OR_ESCAPE, (escape, half) =>
    half ? "\ufffd" : escape,
  );
  return repaired === text ? json : JSON.parse(repaired);
}

export function interviewDocument(
  interview: Interview,
  sender: Sender,
  sentAt: number,
): OutgoingInterview {
  const { working, ...content } = interview.content;
  const { answers, ...header } = wellFormed(content);
  return {
    ...header,
    ...sender,
    formatVersion: INTERVIEW_FORMAT_VERSION,
    id: interview.id,
    projectId: interview.projectId,
    projectVersion: interview.projectVersion,
    contentHash: interview.contentHash,
    state: "complete",
    outcome: header.outcome ?? "broken_off",
    practice: interview.practice,
    startedAt: new Date(interview.startedAt),
    completedAt: new Date(interview.completedAt ?? sentAt),
    sentAt: new Date(sentAt),
    appVersion: interview.appVersion,
    utcOffsetMin: interview.utcOffsetMin,
    answers: answers.map((answer) => ({
      ...answer,
      interviewId: interview.id,
      answeredAt: new Date(answer.answeredAt),
    })),
  };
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
