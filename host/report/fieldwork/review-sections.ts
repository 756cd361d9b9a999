import { countOf } from "@/utils/format";

import { troubleTables, type StatusTable } from "../../status/status-tables";
import { html } from "../page/html";
import { longTable, type SearchableRow } from "../page/searchable";
import type { Fieldwork } from "./fieldwork.types";
import type { ListedInterview } from "./listed-interview";
import {
  columnHeads,
  figureTable,
  interviewLink,
  lead,
  linkedReason,
  note,
  pill,
  statesOf,
  type Section,
} from "./parts";
import { duration, inWords, moment } from "./words";

const MOST_OPEN_ROWS = 10;

function troubleTable({ title, head, rows }: StatusTable, { byId }: Fieldwork) {
  const linked = rows.map((row) =>
    row.map((cell, column) => {
      const interview = head[column] === "Interview" && byId.get(String(cell));
      return interview ? interviewLink({ id: interview.id, label: null }) : cell;
    }),
  );
  return (
    rows.length > 0 &&
    html`<details ${rows.length <= MOST_OPEN_ROWS && "open"}>
      <summary>${title}</summary>
      ${figureTable(title, head, linked, "text")}
    </details>`
  );
}

function flagRow(interview: Fieldwork["toReview"][number], { byId }: Fieldwork): SearchableRow {
  const { id, interviewer, flags } = interview;
  const reasons = flags.map(
    ({ code, why }) => html`<p><b>${inWords(code)}.</b> ${linkedReason(why, byId)}</p>`,
  );
  return {
    words: [id, ...flags.map(({ code }) => code)].join(" "),
    tags: flags.map(({ code }) => inWords(code)),
    cells: html`<th scope="row">${interviewLink(interview)}</th>
      <td>${interviewer}</td>
      <td>${reasons}</td>`,
  };
}

export function flagSection(fieldwork: Fieldwork): Section | null {
  const { status, byId, toReview } = fieldwork;
  if (byId.size + status.malformed.length === 0) return null;
  const {
    flags: { title },
    ...troubles
  } = troubleTables(status);
  const accepted = status.flagged.length - toReview.length;
  const head = columnHeads(["Interview", "Interviewer", "Why"]);
  const list =
    toReview.length > 0 ? longTable("flags", head, toReview, (it) => flagRow(it, fieldwork)) : null;
  const waiting = list
    ? [lead(`${title}. A flag is a reason to look, and no proof.`), list.table]
    : lead("No flagged interview waits for a decision.");
  return {
    id: "flags",
    title: "Flags",
    rows: list?.rows,
    body: html`${waiting}${accepted > 0 && note(`You have accepted ${countOf(accepted, "flagged interview")}.`)}${Object.values(troubles).map((table) => troubleTable(table, fieldwork))}`,
  };
}

function interviewRow(interview: ListedInterview): SearchableRow {
  const { id, assignmentId, assignment, interviewer, startedAt, utcOffsetMin, durationMs, flags } =
    interview;
  const states = statesOf(interview);
  if (interview.hasAudit) states.push(["Audit"]);
  return {
    words: [
      id,
      assignmentId,
      assignment?.label,
      interview.note,
      ...flags.map(({ code }) => code),
    ].join(" "),
    tags: states.map(([name]) => name),
    cells: html`<th scope="row">${interviewLink(interview)}</th>
      <td>${interviewer}</td>
      <td>${moment(startedAt, utcOffsetMin)}</td>
      <td>${duration(durationMs)}</td>
      <td>${states.map((state) => pill(...state))}</td>`,
  };
}

export function interviewSection({ interviews }: Fieldwork): Section {
  const section = { id: "interviews", title: "Interviews" };
  if (interviews.length === 0)
    return {
      ...section,
      body: lead(
        "None has arrived yet. Each will have a page of its own, with its answers, photos and recordings.",
      ),
    };
  const head = columnHeads(["Interview", "Interviewer", "Began", "Length", "State"]);
  const { table, rows } = longTable("interviews", head, interviews, interviewRow);
  return { ...section, body: table, rows };
}
