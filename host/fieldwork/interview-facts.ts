import type { InterviewDocument } from "@/lib/protocol/interview-document";

import type { ListedAnswer } from "./listed-orders";

export interface NamedInterview extends InterviewDocument {
  readonly answers: ListedAnswer[];
  /** The user name, or the account's id when it has been deleted. */
  readonly interviewer: string;
}

/** The calendar day on which it ended, where it was held. */
export function fieldDay({ completedAt, utcOffsetMin }: InterviewDocument): string {
  return new Date(completedAt.getTime() + utcOffsetMin * 60_000).toISOString().slice(0, 10);
}

/** Positive when the device's clock is ahead. It includes the time that sending took. */
export function clockErrorSec({ sentAt, receivedAt }: InterviewDocument): number {
  return Math.round((sentAt.getTime() - receivedAt.getTime()) / 1000);
}
