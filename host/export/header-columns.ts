import type { ExportField } from "@/lib/engine";
import { pathText } from "@/lib/engine/round-path";
import { YES_NO_LABELS } from "@/lib/engine/question-types/toolkit";

import { clockErrorSec, fieldDay, type NamedInterview } from "../fieldwork/interview-facts";
import type { ListedAnswer } from "../fieldwork/listed-orders";
import type { Cell, FieldKind } from "./table.types";

export interface FixedColumn<Source> extends Omit<ExportField, "kind"> {
  readonly kind: FieldKind;
  /** Stands in the table of personal answers, and not in the data set. */
  readonly personal?: boolean;
  read(source: Source): Cell;
}

export const columnOf =
  (kind: FieldKind) =>
  <Source>(
    name: string,
    label: string,
    read: (source: Source) => Cell | undefined,
  ): FixedColumn<Source> => ({ name, label, kind, read: (source) => read(source) ?? null });
export const text = columnOf("text");
export const number = columnOf("number");
export const moment = columnOf("moment");

export const listed = (items: readonly string[] | undefined) =>
  items?.length ? items.join(" | ") : null;

export const HEADER_COLUMNS: readonly FixedColumn<NamedInterview>[] = [
  text("interview_id", "Interview", (it) => it.id),
  text("interview_label", "The answer that names the interview", (it) => it.label),
  text("interviewer", "Interviewer", (it) => it.interviewer),
  text("outcome", "Outcome", (it) => it.outcome),
  text("end_reason", "Why it ended early", (it) => it.endReason),
  {
    ...number<NamedInterview>("practice", "Practice interview", (it) => Number(it.practice)),
    valueLabels: YES_NO_LABELS,
  },
  columnOf("day")("field_day", "Day of completion, in the device's time zone", fieldDay),
  moment("started_at", "Start, by the device's clock (UTC)", (it) => it.startedAt.toISOString()),
  moment("completed_at", "End, by the device's clock (UTC)", (it) => it.completedAt.toISOString()),
  moment("received_at", "Arrival, by the server's clock (UTC)", (it) =>
    it.receivedAt.toISOString(),
  ),
  number(
    "utc_offset_min",
    "The device's time zone, in minutes east of UTC",
    (it) => it.utcOffsetMin,
  ),
  number(
    "clock_error_sec",
    "Seconds that the device's clock was ahead when sending",
    clockErrorSec,
  ),
  number(
    "duration_sec",
    "Duration in seconds, without pauses",
    (it) => Math.round(it.durationMs) / 1000,
  ),
  text("interview_language", "Language", (it) => it.language),
  text("quota_cells", "Quota cells", (it) => listed(it.cells)),
  text("quality_flags", "Quality flags", (it) => listed(it.flags)),
  text("review_decision", "The host's decision", (it) => it.review?.decision),
  text("corrected_answers", "Answers that the host corrected", (it) =>
    listed(it.review?.corrected),
  ),
  text("interviewer_note", "The interviewer's note", (it) => it.note),
  number("project_version", "Questionnaire version", (it) => it.projectVersion),
  text("content_hash", "The exact questionnaire", (it) => it.contentHash),
  number("rotation_seed", "Rotation seed", (it) => it.rotationSeed),
  text("device_id", "Device", (it) => it.deviceId),
  text("app_version", "App version", (it) => it.appVersion),
];

type PageTime = NamedInterview["pageTimes"][number] & {
  readonly interviewId: string;
  readonly position: number;
};

export const PAGE_TIME_COLUMNS: readonly FixedColumn<PageTime>[] = [
  text("interview_id", "Interview", (page) => page.interviewId),
  number("position", "Place in the order shown", (page) => page.position),
  text("page", "Page", (page) => page.pageId),
  text("round", "Loop round", (page) => pathText(page.round)),
  number("ms", "Milliseconds on the page", (page) => page.ms),
];

export const ANSWER_DETAIL_COLUMNS: readonly FixedColumn<ListedAnswer>[] = [
  text("interview_id", "Interview", (answer) => answer.interviewId),
  text("question", "Question", (answer) => answer.questionId),
  text("round", "Loop round", (answer) => pathText(answer.round)),
  moment("answered_at", "Time, by the device's clock (UTC)", (answer) =>
    answer.answeredAt.toISOString(),
  ),
  text("source", "Where it came from, if nobody entered it", (answer) => answer.source),
  number("changes", "How often it was changed", (answer) => answer.changes ?? 0),
  number("timing_ms", "Measured milliseconds", (answer) => answer.timingMs),
  text("option_order", "Options as shown, if rotated or filtered", (answer) =>
    listed(answer.order),
  ),
  text("column_order", "Columns as shown, if rotated or filtered", (answer) =>
    listed(answer.columnOrder),
  ),
];
