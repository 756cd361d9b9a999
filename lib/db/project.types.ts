import type { Project, Quota } from "@/lib/engine";
import type { ProjectNote } from "@/lib/protocol/project-list";

export type CellTargets = Pick<Quota, "id" | "label" | "target" | "interviewerTarget">;

/** What the host may change during fieldwork. It applies whichever version the device holds. */
export type ProjectTerms = Readonly<
  Pick<Project, "status" | "fieldStart" | "fieldEnd" | "quotaTarget" | "interviewerTarget"> & {
    quotas: readonly CellTargets[];
  }
>;

export type DownloadCause =
  | "connection"
  | "web-page"
  | "missing"
  | "forbidden"
  | "server"
  | "too-large"
  | "damaged"
  | "not-https";

/** Why a project's newest version is not on the device. */
export type ProjectProblem =
  | { readonly kind: "invalid"; readonly firstError: string; readonly errorCount: number }
  | { readonly kind: "needs-newer-app" }
  | { readonly kind: "being-edited" }
  | { readonly kind: "id-taken" }
  | { readonly kind: "file"; readonly ref: string; readonly trouble: DownloadCause }
  | { readonly kind: "no-space"; readonly missingBytes: number }
  | { readonly kind: "not-saved" };

/** The version that new interviews start on. */
export interface CurrentVersion {
  readonly id: string;
  readonly version: number;
  readonly contentHash: string;
  readonly downloadedAt: number;
  readonly primaryColor: string | null;
  readonly backgroundColor: string | null;
  /** For `files.uri()`. */
  readonly logoPath: string | null;
  /** Every update checks its files: it has web addresses or assignments' rows, or lacks its font. */
  readonly checkFiles?: boolean;
  /** The device may be left on a stand. */
  readonly selfCompletion?: boolean;
  readonly assignments?: Project["assignments"];
  readonly maxDistanceM?: number;
  /** What its interviews collect beside the answers. */
  readonly location?: boolean;
  readonly audioAudit?: boolean;
}

export type UnseenChange = "new" | "updated" | "closed" | "reopened" | "withdrawn";

/** All that Projects and Project detail show, so that a launch reads no questionnaire. */
export interface ProjectCard {
  readonly id: string;
  readonly title: string;
  readonly description: string;
  /** Null for a project that has been broken ever since it was first seen. */
  readonly terms: ProjectTerms | null;
  /** Null until one version has arrived whole. */
  readonly snapshot: CurrentVersion | null;
  readonly problem: ProjectProblem | null;
  /** The host no longer assigns it. It stays, closed, while it has unsent interviews. */
  readonly withdrawn: boolean;
  /** It was withdrawn and has left the list. The card stays only to report that. */
  readonly removed?: boolean;
  /** A time at which it was up to date, or 0. `projectSyncedAt` gives the latest such time. */
  readonly checkedAt: number;
  /** The last update failed for this project. */
  readonly behind?: boolean;
  /** The server's document that the card was made from, and the app that made it. */
  readonly source?: { readonly revision: string; readonly appVersion: string };
  readonly unseenChange?: UnseenChange;
  readonly unreadNotes?: readonly ProjectNote[];
  /** The time of the newest note that has arrived, whether or not it was read. */
  readonly lastNoteAt?: number;
}

/** One questionnaire with one set of stimuli. It never changes. */
export interface DownloadedVersion {
  /** Differs from `contentHash` in that it also covers the version and each file's bytes. */
  readonly id: string;
  readonly contentHash: string;
  readonly project: Project;
  /** Paths for `files.uri()`, by the name or address in the questionnaire. A font may be missing. */
  readonly files: Readonly<Record<string, string>>;
  /** Each published film's displayed width divided by its height, by its name. */
  readonly filmShapes?: Readonly<Record<string, number>>;
}
