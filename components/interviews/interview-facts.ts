import type { IconName, PillProps } from "@/components/ui";
import type { Tone } from "@/constants/palette.types";
import { formatDuration, formatMoment } from "@/constants/wording/formats";
import {
  interviewsWording as wording,
  outcomeLabels,
  stateLabels,
} from "@/constants/wording/interviews";
import { rejectionWording } from "@/constants/wording/rejections";
import type { InterviewState, InterviewSummary } from "@/lib/db/interview.types";
import type { Outcome } from "@/lib/engine";
import { isAuditFile } from "@/lib/protocol/evidence";

export const STATE_LOOKS: Record<InterviewState, { icon: IconName; tone: Tone }> = {
  in_progress: { icon: "play", tone: "info" },
  complete: { icon: "cloud-upload-outline", tone: "warning" },
  sent: { icon: "cloud-done", tone: "success" },
  error: { icon: "alert-circle", tone: "danger" },
};

export const PRACTICE_LOOK = { icon: "school-outline", tone: "brand" } as const;
export const REJECTED_LOOK = { icon: "close-circle", tone: "danger" } as const;

const OUTCOME_ICONS: Record<Outcome, IconName> = {
  complete: "checkmark",
  screened_out: "funnel-outline",
  quota_full: "people-outline",
  broken_off: "hand-left-outline",
};

/** The answer that names the interview, or its assignment, or else when it began. */
export function interviewName(
  { label, assignment, startedAt }: Pick<InterviewSummary, "label" | "assignment" | "startedAt">,
  now: number,
): string {
  return label ?? (assignment?.label || formatMoment(startedAt, now));
}

export function interviewDetails(interview: InterviewSummary, now: number): string {
  const { label, startedAt, answerCount, durationMs, media } = interview;
  // Counting the audit's files would tell the interviewer which interviews were recorded.
  const fileCount = media.filter((file) => !isAuditFile(file)).length;
  return [
    (label !== null || interview.assignment) && formatMoment(startedAt, now),
    wording.answers({ count: answerCount }),
    fileCount > 0 && wording.files({ count: fileCount }),
    formatDuration(durationMs),
  ]
    .filter(Boolean)
    .join(" · ");
}

/** Whether it is practice, and how it ended. Every list of interviews shows these. */
export function kindPills({ outcome, practice }: InterviewSummary): PillProps[] {
  const pills: PillProps[] = [];
  if (outcome) pills.push({ label: outcomeLabels[outcome], icon: OUTCOME_ICONS[outcome] });
  if (practice) pills.push({ label: wording.practice, ...PRACTICE_LOOK });
  return pills;
}

/** Where the interview stands in sending, how it ended, and what is special about it. */
export function interviewPills(interview: InterviewSummary, isRejected: boolean): PillProps[] {
  const { state, hasNote } = interview;
  const pills: PillProps[] = [
    { label: stateLabels[state], tone: STATE_LOOKS[state].tone },
    ...kindPills(interview),
  ];
  if (isRejected) pills.unshift({ label: rejectionWording.rejected, tone: REJECTED_LOOK.tone });
  if (hasNote) pills.push({ label: wording.note, icon: "create-outline" });
  return pills;
}
