import type { InterviewContent, Outcome } from "@/lib/engine/interview/content.types";
import type { Assignment } from "@/lib/protocol/assignment";
import type { AuditPart, InterviewAudit, InterviewLocation } from "@/lib/protocol/evidence";
import type { MediaKind } from "@/lib/protocol/media-upload";

// Times are milliseconds since 1970.

export const INTERVIEW_STATES = ["in_progress", "complete", "sent", "error"] as const;
export type InterviewState = (typeof INTERVIEW_STATES)[number];

/** Why an interview, or one of its files, did not get through. */
export type SendCause =
  | "offline"
  | "timeout"
  | "web-page"
  | "server"
  | "lapsed"
  | "account-disabled"
  | "answers-refused"
  | "file-refused"
  | "file-too-large"
  | "file-damaged"
  | "file-missing"
  | "daily-cap"
  | "device";

/** `unconfirmed`: the answers went out and no reply came, so the server may or may not have them. */
type Delivery = "unsent" | "unconfirmed" | "confirmed";

export interface MediaFile {
  readonly id: string;
  readonly interviewId: string;
  readonly questionId: string;
  /** In a loop, the item's code. */
  readonly round?: string;
  readonly kind: MediaKind;
  readonly contentType: string;
  /** Relative, for `files.uri()`. */
  readonly localPath: string;
  readonly sizeBytes: number;
  /** A recording's levels, for its player. It stays on the device. */
  readonly waveform?: readonly number[];
  /** Set once the server has confirmed the bytes. */
  readonly remoteUrl: string | null;
  /** True once the media record is confirmed too. */
  readonly uploaded: boolean;
  readonly cause?: SendCause;
}

/** A photo or recording that still lies in the cache. */
export interface Capture extends Pick<
  MediaFile,
  "interviewId" | "questionId" | "round" | "contentType" | "waveform"
> {
  readonly sourceUri: string;
}

interface InterviewIdentity {
  readonly id: string;
  readonly projectId: string;
  readonly projectTitle: string;
  readonly projectVersion: number;
  /** The questionnaire with its stimuli on this device. */
  readonly snapshotId: string;
  readonly practice: boolean;
  /** A respondent began it on a stand, with no interviewer there. */
  readonly unattended?: boolean;
  /** As it was at the start. A practice interview has none. */
  readonly assignment?: Pick<Assignment, "id" | "label" | "latitude" | "longitude">;
  readonly startedAt: number;
}

export interface StoredAudit extends InterviewAudit {
  /** The file that is being recorded. It is noted before the microphone opens, and never sent. */
  readonly openPart?: AuditPart;
}

/** What the runner saves. It is complete once `content.outcome` is set. */
export interface InterviewDraft extends InterviewIdentity {
  readonly contentHash: string;
  readonly content: InterviewContent;
  readonly media: readonly MediaFile[];
  readonly location?: InterviewLocation;
  readonly audit?: StoredAudit;
}

interface SendState {
  readonly state: InterviewState;
  readonly completedAt: number | null;
  readonly sentAt: number | null;
  readonly delivery: Delivery;
  /** Set in the state `error`. Screens word `cause`, since format 1 stored English here. */
  readonly lastError: string | null;
  readonly cause: SendCause | null;
}

export interface Interview extends InterviewDraft, SendState {
  readonly appVersion: string;
  readonly utcOffsetMin: number;
}

export type MediaSummary = Pick<
  MediaFile,
  "id" | "questionId" | "kind" | "sizeBytes" | "uploaded" | "cause"
>;

/** All that a list shows. For a running interview it is as of its start, or its last Pause. */
export interface InterviewSummary extends InterviewIdentity, SendState {
  readonly outcome: Outcome | null;
  /** Only an interview on an assignment has it here. */
  readonly endReason?: string | null;
  readonly label: string | null;
  readonly cells: readonly string[];
  readonly answerCount: number;
  readonly durationMs: number;
  readonly hasNote: boolean;
  readonly media: readonly MediaSummary[];
}

/** A record that cannot be read. It is left in place, with its files. */
export interface DamagedInterview {
  readonly id: string;
  /** Whether `recover` has a file copy to go back to. */
  readonly hasCopy: boolean;
  /** It is whole, and a newer version of the app stored it. */
  readonly newer?: true;
}

export interface SentTotals {
  /** Those still on the device. */
  readonly count: number;
  /** Those that "Delete sent local data" has removed. */
  readonly purged?: number;
  readonly lastSentAt: number;
}

/** What the app loads at launch. Its size does not depend on how many interviews were sent. */
export interface InterviewOverview {
  /** Paused, complete and failed ones, newest first. */
  readonly unsent: readonly InterviewSummary[];
  readonly damaged: readonly DamagedInterview[];
  /** By project id. */
  readonly sent: Readonly<Record<string, SentTotals>>;
}
