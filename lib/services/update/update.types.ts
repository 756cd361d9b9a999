import type { ProjectProblem, UnseenChange } from "@/lib/db/project.types";
import type { ProjectNote } from "@/lib/protocol/project-list";

import type { LocalInterview } from "../quota/quota-counts";

/** What an update must know of the interviews on the device, so that it harms none. */
export interface LocalWork {
  unsent(): readonly LocalInterview[];
  /** Includes sent interviews. It is not `complete` while any record is unreadable. */
  versionsInUse(): Promise<{ readonly ids: ReadonlySet<string>; readonly complete: boolean }>;
}

export type ProjectChange = UnseenChange | "unchanged" | "failed";

export interface FileProgress {
  /** The name or web address in the questionnaire. */
  readonly ref: string;
  readonly receivedBytes: number;
  /** Null when the web server does not say. */
  readonly sizeBytes: number | null;
}

/** Of the files that have to be fetched. Those already on the device are not counted. */
export interface DownloadProgress {
  readonly filesDone: number;
  readonly filesTotal: number;
  readonly bytesDone: number;
  readonly bytesTotal: number;
  /** The files that are being downloaded now. */
  readonly active: readonly FileProgress[];
}

export interface ProjectOutcome {
  readonly change: ProjectChange;
  /** The version now on the device, which after a failure is the last good one. */
  readonly version: number | null;
  /** A project can be new, or fail, and be closed as well. */
  readonly closed: boolean;
  readonly problem: ProjectProblem | null;
  /** The font could not be fetched, so the project runs in the system font. */
  readonly fontMissing: boolean;
  /** A withdrawn project stays on the device while this is above 0. */
  readonly unsentCount: number;
  /** The host's notes that the interviewer has not read. */
  readonly notes: readonly ProjectNote[];
}

export interface ProjectUpdate {
  readonly id: string;
  readonly title: string;
  readonly download: DownloadProgress | null;
  /** Null until the project is done. It stays null if the update stops before that. */
  readonly outcome: ProjectOutcome | null;
}

/** Why an update as a whole did not run to its end. */
export type UpdateStop =
  | "cancelled"
  | "connection"
  | "timeout"
  | "lapsed"
  | "account-disabled"
  | "server"
  | "not-deployed"
  | "device";

export interface UpdateState {
  /** While "listing", the projects are not known yet. */
  readonly phase: "idle" | "listing" | "downloading" | "ended";
  /** The update started automatically, so it opens no sheet. */
  readonly automatic: boolean;
  readonly projects: readonly ProjectUpdate[];
  readonly stop: UpdateStop | null;
}
