import type { InterviewSummary } from "@/lib/db/interview.types";

export type SendStep =
  | { readonly part: "queued" | "answers" }
  | { readonly part: "file"; readonly mediaId: string; readonly storedBytes: number };

export interface SendProgress {
  readonly running: boolean;
  /** By id, the interviews that the run has yet to finish with. */
  readonly steps: Readonly<Record<string, SendStep>>;
  /** Sent in this run, and in the failed runs that it follows. */
  readonly sent: readonly InterviewSummary[];
}

export const NOT_SENDING: SendProgress = { running: false, steps: {}, sent: [] };
