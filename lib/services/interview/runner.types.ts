import type { Interview } from "@/lib/db/interview.types";
import type { Project, ReviewView } from "@/lib/engine";

import type { Evidence } from "../evidence/evidence";
import type { StartBlock } from "../start-block";
import type { LiveInterview } from "./live-interview";
import type { MediaLibrary } from "./live-interview.types";
import type { Stimuli } from "./open-files";

export interface NewInterview {
  readonly projectId: string;
  readonly assignmentId?: string;
  readonly practice?: boolean;
  readonly language?: string;
  /** No interviewer is there, so nothing about other interviews may show. */
  readonly unattended?: boolean;
}

export interface OpenedInterview {
  readonly status: "open";
  readonly id: string;
  readonly practice: boolean;
  readonly assignmentId: string | undefined;
  readonly project: Project;
  readonly stimuli: Stimuli;
  /** Each film's displayed width divided by its height, by its local address. */
  readonly filmShapes: Readonly<Record<string, number>>;
  readonly fontUri: string | null;
  readonly live: LiveInterview;
  readonly evidence: Evidence | null;
}

export type FailedOpening =
  | { readonly status: "blocked"; readonly block: StartBlock }
  | { readonly status: "needs-location" }
  | { readonly status: "needs-assignment" | "assignment-gone" | "needs-rows" }
  | { readonly status: "ended" }
  | { readonly status: "unreadable" };

export type Opening = OpenedInterview | FailedOpening;

export interface OpenedReview extends ReviewView {
  readonly interview: Interview;
  readonly project: Project;
  readonly stimuli: Stimuli;
  readonly media: MediaLibrary;
}
