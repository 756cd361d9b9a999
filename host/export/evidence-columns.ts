import type { Project } from "@/lib/engine";
import { recordedMs } from "@/lib/engine/question-types/capture/audio-record";
import { YES_NO_LABELS } from "@/lib/engine/question-types/toolkit";
import { fixOf, type AuditGapReason, type AuditPage } from "@/lib/protocol/evidence";

import type { NamedInterview } from "../fieldwork/interview-facts";
import { columnOf, listed, moment, number, text, type FixedColumn } from "./header-columns";
import type { FileCell } from "./column-places";
import type { Cell } from "./table.types";

type HeaderColumn = FixedColumn<NamedInterview>;

function placeColumns(end: "start" | "end", label: string): HeaderColumn[] {
  const fix = ({ location }: NamedInterview) => fixOf(location?.[end]);
  return [
    number(`${end}_latitude`, `${label}: latitude`, (it) => fix(it)?.latitude),
    number(`${end}_longitude`, `${label}: longitude`, (it) => fix(it)?.longitude),
    number(`${end}_accuracy_m`, `${label}: accuracy in metres`, (it) => fix(it)?.accuracyM),
    moment(`${end}_located_at`, `${label}: time of the position (UTC)`, (it) => fix(it)?.at),
    {
      ...number<NamedInterview>(
        `${end}_mocked`,
        `${label}: an app made the position up`,
        (it) => fix(it) && Number(fix(it)?.mocked),
      ),
      valueLabels: YES_NO_LABELS,
    },
    text(`${end}_no_location`, `${label}: why there is no position`, ({ location }) => {
      const place = location?.[end];
      return place && "missing" in place ? place.missing : null;
    }),
  ];
}

function auditState({ audit }: NamedInterview): string | null {
  if (!audit) return null;
  if (audit.withdrawn) return "withdrawn";
  if (!audit.drawn) return "not_drawn";
  return audit.parts.length > 0 ? "recorded" : "not_recorded";
}

const AUDIT_HEADER_COLUMNS: readonly HeaderColumn[] = [
  text("audit_state", "Audit recording, if the respondent consented", auditState),
  number(
    "audit_sec",
    "Seconds of audit recording",
    ({ audit }) => audit && recordedMs(audit.parts) / 1000,
  ),
  text("audit_gaps", "Why the audit recording has gaps", ({ audit }) =>
    listed([...new Set(audit?.gaps.map(({ reason }) => reason))]),
  ),
];

/** Only a project that collects a location or an audit, in any version, has columns for it. */
export function evidenceColumns(projects: readonly Project[]): HeaderColumn[] {
  return [
    ...(projects.some(({ location }) => location)
      ? [...placeColumns("start", "Start"), ...placeColumns("end", "End")]
      : []),
    ...(projects.some(({ audioAudit }) => audioAudit) ? AUDIT_HEADER_COLUMNS : []),
  ];
}

/** A page that opened in an audit's file, or the beginning of a gap. */
interface AuditEvent extends AuditPage {
  readonly interviewId: string;
  readonly at: string;
  readonly file?: Cell;
  readonly atMs?: number;
  readonly reason?: AuditGapReason;
}

export const AUDIT_COLUMNS: readonly FixedColumn<AuditEvent>[] = [
  text("interview_id", "Interview", (event) => event.interviewId),
  moment("time", "Time, by the device's clock (UTC)", (event) => event.at),
  text("page", "Page", (event) => event.pageId),
  text("round", "Loop round", (event) => event.round),
  columnOf("media")("file", "File", (event) => event.file),
  number(
    "at_sec",
    "Where in the file the page begins, in seconds",
    ({ atMs }) => atMs && atMs / 1000,
  ),
  text("gap", "Why nothing was recorded from here on", (event) => event.reason),
];

export function auditEvents({ id, audit }: NamedInterview, fileCell: FileCell): AuditEvent[] {
  const pages = audit?.parts.flatMap(({ mediaId, startedAt, pages }) =>
    pages.map((page) => {
      const at = new Date(Date.parse(startedAt) + page.atMs).toISOString();
      return { ...page, at, file: mediaId ? fileCell(mediaId) : null };
    }),
  );
  return [...(pages ?? []), ...(audit?.gaps ?? [])]
    .map((event) => ({ ...event, interviewId: id }))
    .sort((a, b) => Date.parse(a.at) - Date.parse(b.at));
}
