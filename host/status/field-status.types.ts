import type { UnsentWork } from "@/lib/protocol/device-report";

import type { AssignmentOverview } from "../assignments/assignment-tally";
import type { NamedInterview } from "../fieldwork/interview-facts";
import type { Counts } from "../maps";
import type { Decision } from "../review/review-steps";

export type InterviewName = Pick<NamedInterview, "id" | "label" | "interviewer">;

export interface Flag {
  /** Such as `too_fast` or `similar_answers`. */
  readonly code: string;
  readonly why: string;
}

/** Looks at interviews one at a time, and at the end says which of them it flags. */
export interface Detector {
  add(interview: NamedInterview): void;
  flags(): Iterable<readonly [interviewId: string, flag: Flag]>;
}

/** What is known of an interviewer without reading their interviews. */
export interface TeamMember {
  readonly userId: string;
  readonly name: string;
  readonly disabled: boolean;
  /** In milliseconds since 1970, by the server's clock. */
  readonly lastContact: number | null;
  readonly appVersion: string | null;
  /** As their devices last reported it. Null if none has reported. */
  readonly unsent: Omit<UnsentWork, "projectId"> | null;
  readonly deletions: number;
}

export interface InterviewerStatus extends TeamMember {
  /** Real interviews that were not rejected. */
  readonly outcomes: Counts;
  readonly byCell: Counts;
  readonly rejections: number;
  /** Of their completes. */
  readonly medianDurationMs: number | null;
}

export interface FieldStatus {
  /** Practice and rejected interviews count as `practice` and `rejected`, and nowhere else. */
  readonly outcomes: Counts;
  /** Completes, as is `byDay`. */
  readonly byCell: Counts;
  readonly byDay: Counts;
  readonly review: { accepted: number; corrected: number };
  readonly interviewers: readonly InterviewerStatus[];
  /** Absent in a project that has no assignments. */
  readonly assignments?: AssignmentOverview;
  /** Rejected interviews are not judged. */
  readonly flagged: readonly (InterviewName & {
    readonly flags: readonly Flag[];
    readonly decision: Decision | null;
  })[];
  readonly missingFiles: (InterviewName & { readonly missing: number; readonly of: number })[];
  /** By device, with its largest error. */
  readonly wrongClocks: Map<
    string,
    { readonly interviewer: string; errorSec: number; interviews: number }
  >;
  readonly malformed: { readonly id: string; readonly cause: string }[];
}
