import type { PageContentView } from "@/lib/engine";
import { roundTrail } from "@/lib/engine/interview/page-view";
import { keyOf, parseKey, pathText } from "@/lib/engine/round-path";
import type { AuditGapReason, InterviewAudit } from "@/lib/protocol/evidence";

import { auditEvents } from "../../export/evidence-columns";
import { entryOf } from "../../maps";
import { inMinutes } from "../../status/status-tables";
import { html, type Html } from "../page/html";
import { recording } from "./answers/capture";
import { remark } from "./answers/parts";
import { card } from "./cards";
import type { ShownInterview } from "./shown-interview";

const GAP_CAUSES: Record<AuditGapReason, string> = {
  paused: "the interview was paused",
  background: "the app was in the background",
  spoken_answer: "a spoken answer was recorded",
  playback: "a sound or a film was played",
  killed: "the app was closed",
  denied: "the microphone was not allowed",
  disk_full: "the device was full",
  unavailable: "the microphone was not available",
  withdrawn: "the consent was withdrawn",
};

/** A page's key as an audit gives it, which is also its anchor. */
export const pageAnchor = ({ id, key }: PageContentView) =>
  anchorOf(id, pathText(parseKey(key).path));
const anchorOf = (pageId: string, round: string | undefined) => `page-${keyOf(pageId, round)}`;

export const pageName = (page: PageContentView) =>
  [...new Set([page.title ?? page.id, roundTrail(page)])].filter(Boolean).join(" · ");

function stateOf({ withdrawn, drawn, parts }: InterviewAudit): string | undefined {
  if (withdrawn) return "The respondent withdrew the consent.";
  if (!drawn) return "The respondent consented, but this interview was not drawn for the audit.";
  return parts.length === 0 ? "Nothing was recorded." : undefined;
}

/** The audit's card, and for each page's anchor the buttons that play the audit from there. */
export function auditOf({ interview, pages, files }: ShownInterview) {
  const { audit } = interview;
  const jumps = new Map<string, Html[]>();
  if (!audit) return { jumps, card: undefined };
  const names = new Map(pages.map((page) => [pageAnchor(page), pageName(page)]));

  const events = auditEvents(interview, (mediaId) => mediaId).map(
    ({ pageId, round, file, atMs = 0, reason }) => {
      const anchor = anchorOf(pageId, round);
      const name = names.get(anchor);
      if (reason)
        return html`<li class="remark">Gap on ${name ?? pageId}: ${GAP_CAUSES[reason]}</li>`;

      const part = audit.parts.findIndex(({ mediaId }) => mediaId === file) + 1;
      const place = `${audit.parts.length > 1 ? `Part ${part}, ` : ""}${inMinutes(atMs)}`;
      const jump = files.has(String(file))
        ? html`<button class="jump" data-media="${file}" value="${atMs / 1000}">
            <span class="unseen">Play the audit from </span>${place}
          </button>`
        : html`<span class="muted">${place}</span>`;
      entryOf(jumps, anchor, () => []).push(jump);
      return html`<li>
        ${jump}${name ? html`<a href="#${anchor}"><bdi>${name}</bdi></a>` : `${pageId} (no longer on the route)`}
      </li>`;
    },
  );

  const state = stateOf(audit);
  const players = audit.parts.map((part, at) =>
    recording(part, `Part ${at + 1} of the audit`, files),
  );
  return {
    jumps,
    card: card(
      "audit",
      "Audit",
      html`${state && remark(state)}${players}${
        events.length > 0 &&
        html`<ol class="chapters">
          ${events}
        </ol>`
      }`,
    ),
  };
}
