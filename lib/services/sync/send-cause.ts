import type { Failure, FailureReason } from "@/lib/api/failure";
import type { InterviewSummary, SendCause } from "@/lib/db/interview.types";

const BY_REASON: Partial<Record<FailureReason, SendCause>> = {
  timeout: "timeout",
  "web-page": "web-page",
  "account-disabled": "account-disabled",
  "file-too-large": "file-too-large",
  "file-damaged": "file-damaged",
  "daily-cap": "daily-cap",
};

const RETRYABLE: readonly SendCause[] = ["offline", "timeout", "web-page", "server", "lapsed"];

export function causeOf({ kind, reason }: Failure, part: "answers" | "file"): SendCause {
  const known = reason && BY_REASON[reason];
  if (known) return known;
  if (kind === "refused") return `${part}-refused`;
  if (kind === "connection") return "offline";
  // A run cancels what is left once the network has been silent for a whole deadline.
  return kind === "cancelled" ? "timeout" : kind;
}

/** Whether simply trying again later can succeed. */
export const isRetryable = (cause: SendCause) => RETRYABLE.includes(cause);

/** Whether a sign-in or an update that has succeeded shows this cause to be over. */
export const endsWithContact = (cause: SendCause | null) =>
  cause !== null && (isRetryable(cause) || cause === "account-disabled");

/** What automatic sending takes. A refusal waits for Send data or Retry. */
export function isReadyToSend({ state, cause }: InterviewSummary): boolean {
  return state === "complete" || (state === "error" && cause !== null && isRetryable(cause));
}
