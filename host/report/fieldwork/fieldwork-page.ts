import { hasFieldPeriod } from "@/lib/engine/field-period";

import { describeFieldState } from "../../fieldwork/field-state";
import { html } from "../page/html";
import { renderPage } from "../page/page";
import { ROWS_PLACE, SEARCH_SCRIPT, SEARCH_STYLES } from "../page/searchable";
import type { Fieldwork } from "./fieldwork.types";
import { locationSection } from "./location-section";
import { breakOffSection, timeSection } from "./page-sections";
import { progressSection, quotaSection } from "./progress-sections";
import { flagSection, interviewSection } from "./review-sections";
import { assignmentSection, interviewerSection } from "./team-sections";
import { inWords, moment, period } from "./words";

export const FIELDWORK_FILE = "fieldwork.html";

const SECTIONS = [
  progressSection,
  quotaSection,
  assignmentSection,
  interviewerSection,
  breakOffSection,
  timeSection,
  flagSection,
  locationSection,
  interviewSection,
];

const STYLES = `
html { scroll-padding-top: 60px; }
.within { max-width: 1060px; }
main.within { padding-top: 0; }
.sections { position: sticky; top: 0; z-index: 2; display: flex; gap: 22px; margin: 0 calc(-1 * var(--gutter)); padding-inline: var(--gutter); overflow-x: auto; background: var(--ground); }
.sections a { padding-block: 16px; font-size: 14px; font-weight: 600; text-decoration: none; white-space: nowrap; }
.sections a:hover { text-decoration: underline; }
.lead { margin-top: 6px; color: var(--muted); }
.pill { margin-block: 1px; white-space: nowrap; }
.pill:not(:last-child) { margin-inline-end: 4px; }
th small { display: block; color: var(--muted); font-size: 12px; }
th a { display: block; margin-block: -12px; padding-block: 12px; font-weight: 600; }
td * + p { margin-top: 6px; }
td summary { padding-block: 3px; font-size: 13px; }
.page-name { display: -webkit-box; -webkit-box-orient: vertical; -webkit-line-clamp: 2; min-width: 150px; overflow: hidden; }
.scrolls tbody :is(th, td) { max-width: 45vw; }
.scrolls td.text { min-width: 64px; }
.meters { width: 26%; min-width: 72px; }
.meter { display: block; height: 10px; border-radius: 2px; background-image: linear-gradient(to right, var(--accent) var(--share), transparent 0); }
#quotas .meter { background-color: var(--rule); }
.keys { display: flex; flex-wrap: wrap; gap: 4px 20px; margin-top: 12px; color: var(--muted); font-size: 13px; }
.keys ::before { content: ""; display: inline-block; width: 10px; height: 10px; margin-inline-end: 6px; }
.keys .block::before, .keys .dot::before { background: var(--accent); }
.keys .pale::before { background: var(--selected); }
.keys .dot::before { border-radius: 50%; }
.keys .square::before { box-shadow: inset 0 0 0 1px; }
.keys .cross::before { content: "✕"; color: var(--danger); font-weight: 700; }
.keys :is(.rule, .dashes)::before { width: 20px; height: 4px; border-top: 1px solid var(--text); }
.keys .dashes::before { border-top-style: dashed; }
.plans { display: grid; grid-template-columns: repeat(auto-fit, minmax(280px, 1fr)); gap: 0 24px; }
@media print { #progress, #quotas, #locations { break-inside: avoid; } }
`;

/** Gives the page in pieces, since its lists grow with the fieldwork. */
export function* fieldworkPage(fieldwork: Fieldwork): Generator<string> {
  const { project, theme } = fieldwork;
  const sections = SECTIONS.flatMap((section) => section(fieldwork) ?? []);
  const links = sections.map(({ id, title }) => html`<a href="#${id}">${title}</a>`);
  const cards = sections.map(
    ({ id, title, body }) =>
      html`<section class="card" id="${id}">
        <h2>${title}</h2>
        ${body}
      </section>`,
  );
  const page = renderPage({
    theme,
    title: project.title,
    kind: "Fieldwork",
    corner: "Not for the client",
    isCompact: true,
    facts: [
      [
        "Field period",
        hasFieldPeriod(project) ? period(project.fieldStart, project.fieldEnd) : "Not set",
      ],
      ["State", inWords(describeFieldState(project))],
      ["Version", String(project.version)],
      ["As of", moment(new Date())],
    ],
    body: html`<nav class="sections screen-only" aria-label="Sections">${links}</nav>
      ${cards}`,
    css: SEARCH_STYLES + STYLES,
    script: SEARCH_SCRIPT,
  });

  const lists = sections.filter(({ rows }) => rows);
  for (const [at, piece] of page.split(ROWS_PLACE).entries()) {
    yield piece;
    yield* lists[at]?.rows ?? [];
  }
}
