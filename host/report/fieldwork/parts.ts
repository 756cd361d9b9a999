import { clamp, round } from "es-toolkit/math";

import { html, type Html } from "../page/html";
import { scrollingTable } from "../page/parts";
import { interviewName, OUTCOME_NAMES, pageFile, type InterviewSummary } from "./listed-interview";
import { figure } from "./words";

/** A card of the fieldwork page. */
export interface Section {
  readonly id: string;
  readonly title: string;
  readonly body: Html;
  /** The rows of the `longTable` in the body, if it has one. */
  readonly rows?: Iterable<string>;
}

export type Tone = "success" | "warning" | "danger" | "info";
export type TableCell = string | number | Html;

export const cssShare = (share: number) => `${round(clamp(share || 0, 0, 1) * 100, 2)}%`;

export const pill = (text: string, tone?: Tone) => html`<span class="pill ${tone}">${text}</span>`;

export const lead = (text: string) => html`<p class="lead">${text}</p>`;

export const note = (text: string | Html) => html`<p class="note">${text}</p>`;

export const meter = (share: number) =>
  html`<span class="meter" style="--share:${cssShare(share)}"></span>`;

/** Each key is a name and the class that draws its sign. */
export const legend = (keys: readonly (readonly [string, string] | false)[]) =>
  html`<p class="keys">
    ${keys.map((key) => key && html`<span class="${key[1]}">${key[0]}</span>`)}
  </p>`;

export const columnHeads = (names: readonly string[]) =>
  html`${names.map((name) => html`<th scope="col">${name}</th>`)}`;

/** The first column names the rows. A column without a name holds meters. */
export function figureTable(
  name: string,
  head: readonly string[],
  rows: readonly (readonly TableCell[])[],
  cellKind: "number" | "text" = "number",
): Html {
  const classes = head.map((title, column) => column > 0 && (title ? cellKind : "meters"));
  const heads = head.map((title, at) =>
    title ? html`<th scope="col" class="${classes[at]}">${title}</th>` : html`<td></td>`,
  );
  const body = rows.map(
    ([first, ...cells]) =>
      html`<tr>
        <th scope="row"><bdi>${first}</bdi></th>
        ${cells.map((cell, at) => html`<td class="${classes[at + 1]}">${typeof cell === "number" ? figure(cell) : cell}</td>`)}
      </tr>`,
  );
  return scrollingTable(
    name,
    html`<thead>
        <tr>
          ${heads}
        </tr>
      </thead>
      <tbody>
        ${body}
      </tbody>`,
  );
}

export const interviewLink = (interview: Pick<InterviewSummary, "id" | "label">, root = "") =>
  html`<a href="${root + pageFile(interview.id)}"><bdi>${interviewName(interview)}</bdi></a>`;

/** Its outcome, and where it stands in the review. */
export function statesOf({ outcome, practice, decision, isCorrected, flags }: InterviewSummary) {
  const states: ([name: string, tone?: Tone] | false)[] = [
    [practice ? "Practice" : OUTCOME_NAMES[outcome]],
    flags.length > 0 && ["Flagged", "warning"],
    decision === "accepted" && ["Accepted", "success"],
    decision === "rejected" && ["Rejected", "danger"],
    isCorrected && ["Corrected", "info"],
  ];
  return states.filter((state) => state !== false);
}

/** A flag's reason may end in the id of another interview, which becomes a link. */
export function linkedReason(
  why: string,
  interviews: ReadonlyMap<string, InterviewSummary>,
  root = "",
) {
  const start = why.lastIndexOf(" ") + 1;
  const other = interviews.get(why.slice(start));
  return other ? html`${why.slice(0, start)}${interviewLink(other, root)}` : why;
}
