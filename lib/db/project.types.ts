import type { Project, Quota } from "@/lib/engine";

export type CellTargets = Pick<Quota, "id" | "label" | "target" | "interviewerTarget">;

/** What the host may change during fieldwork. It applies whichever version the device holds. */
export type ProjectTerms = Readonly<
  Pick<Project, "status" | "fieldStart" | "fieldEnd" | "quotaTarget" | "interviewerTarget"> & {
    quotas: readonly CellTargets[];
  }
>;

export type FileTrouble =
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
  | { readonly kind: "file"; readonly ref: string; readonly trouble: FileTrouble }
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
  /** The device may be left on a stand. */
  readonly selfCompletion?: boolean;
}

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
  /** When an update last heard of it. Times are milliseconds since 1970. */
  readonly checkedAt: number;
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
