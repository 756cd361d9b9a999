import type { InterviewDocument } from "@/lib/protocol/interview-document";

import type { ReviewState } from "../review/review-steps";
import type { ListedAnswer } from "./listed-orders";

export interface NamedInterview extends InterviewDocument {
  readonly answers: ListedAnswer[];
  /** The user name, or the account's id when it has been deleted. */
  readonly interviewer: string;
  /** Absent until the host has reviewed it. */
  readonly review?: ReviewState;
}

/** Well above what a slow upload adds to the difference between the clocks. */
const CLOCK_TOLERANCE_SEC = 300;

/** The calendar day of a time, where the interview was held. */
export function localDay(time: Date, { utcOffsetMin }: InterviewDocument): string {
  return new Date(time.getTime() + utcOffsetMin * 60_000).toISOString().slice(0, 10);
}

export const fieldDay = (interview: InterviewDocument) =>
  localDay(interview.completedAt, interview);

/** Positive when the device's clock is ahead. It includes the time that sending took. */
export function clockErrorSec({ sentAt, receivedAt }: InterviewDocument): number {
  return Math.round((sentAt.getTime() - receivedAt.getTime()) / 1000);
}

export const hasWrongClock = (interview: InterviewDocument) =>
  Math.abs(clockErrorSec(interview)) > CLOCK_TOLERANCE_SEC;
