import type { InterviewState } from "@/lib/db/interview.types";
import type { Outcome } from "@/lib/engine";
import { countOf } from "@/utils/format";

export type InterviewFilter = InterviewState | "all";

export const filterLabels: Record<InterviewFilter, string> = {
  all: "All",
  in_progress: "In progress",
  complete: "Complete",
  sent: "Sent",
  error: "Error",
};

/** Beside the outcome, the state `complete` is told as what it means for sending. */
export const stateLabels: Record<InterviewState, string> = { ...filterLabels, complete: "Unsent" };

export const outcomeLabels: Record<Outcome, string> = {
  complete: "Complete",
  screened_out: "Screened out",
  quota_full: "Quota full",
  broken_off: "Broken off",
};

export const emptyInterviews: Record<InterviewFilter, { title: string; message: string }> = {
  all: {
    title: "No interviews on this device",
    message: "Go back and tap New interview. Each one appears here from its first answer.",
  },
  in_progress: {
    title: "Nothing in progress",
    message: "An interview that you pause waits here until you resume it.",
  },
  complete: {
    title: "Nothing waits to be sent",
    message: "A finished interview stays here until the server has it.",
  },
  sent: {
    title: "No sent interviews on this device",
    message: "To send finished ones now, use Send data in the menu of Projects.",
  },
  error: { title: "No errors", message: "An interview that cannot be sent shows here, with why." },
};

export const interviewsWording = {
  title: "Interviews",
  filter: "Show",
  answers: (count: number) => countOf(count, "answer"),
  files: (count: number) => countOf(count, "file"),
  practice: "Practice",
  note: "Note",
  tooFast: "Too fast",
  straightLine: "Straight-lined",
  resume: "Resume",
  review: "Review",
  retry: "Retry",
  delete: "Delete",
  deleteNamed: (name: string) => `Delete ${name}`,
} as const;

export const deleteWording = {
  title: "Delete this interview?",
  unsent: (name: string) =>
    `“${name}” has not been sent. Its answers, photos and recordings will be gone for good.`,
  partlySent: (name: string) => `“${name}” will be gone from this device for good.`,
  onServerTitle: "Part of it may already be on the server",
  onServer: "Deleting it here does not remove that part. Tell your project host.",
  failed: "The interview could not be deleted. Try again.",
  deleted: "Interview deleted",
  alreadySent: "It was sent just now, so it was not deleted",
} as const;

export const damagedWording = {
  title: (count: number) => `${countOf(count, "interview")} on this device cannot be read`,
  kept: "Nothing was deleted, and the others are not affected. Please tell your project host.",
  hasCopy: "A backup from the last pause, or from the end of the interview, can be restored.",
  restore: "Restore from backup",
  failed: "The backup could not be restored. Free some space and try again.",
} as const;
