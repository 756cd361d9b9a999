import { sum, sumBy } from "es-toolkit/math";

import type { OptionView } from "@/lib/engine";
import { countOf } from "@/utils/format";

import { html, type Html } from "../../page/html";
import {
  answeredIn,
  askedIn,
  baseText,
  gapsIn,
  groupColumns,
  seriesOf,
  totalColumn,
  type Banner,
  type Column,
  type ShownTopic,
} from "../comparisons";
import { kindOf } from "../kinds";
import type { Look } from "../results.types";
import { SMALL_BASE } from "../statistics";
import { percent, wholeText } from "./figure-text";
import { listedTexts } from "./listed-texts";

/** Of a loop's items. The workbook has them all. */
const MAX_ITEMS = 21;

/** How much of a topic is drawn. A very large report leaves more and more to the workbook. */
export type Depth = "splits" | "totals" | "heading";

export interface SectionContext extends Look {
  readonly completes: number;
  readonly banners: readonly Banner[];
}

function drawParts(topic: ShownTopic, look: Look, name: string, columns: readonly Column[]) {
  return topic.shown.map(({ part, tables }) => {
    const [first, ...others] = seriesOf(part, columns);
    if (!first) return null;
    const drawn = kindOf(part).draw({ ...look, name, tables, series: [first, ...others] }, part);
    return html`${part.title && html`<p class="subtitle"><bdi>${part.title}</bdi></p>`}${drawn}`;
  });
}

/** "Don't know" and the like, which are outside the base, as a share of those who were asked. */
function drawGaps(columns: readonly Column[]) {
  return gapsIn(columns).map(({ label, counts }) => {
    const shares = columns.map((column, at) => {
      const [count = 0, asked] = [counts[at], askedIn(column)];
      const name = columns.length > 1 && html`<bdi>${column.label}</bdi>`;
      return html`<span
        >${name} <b>${percent(count / asked)}</b> (${wholeText(count)} of ${wholeText(asked)}
        asked)</span
      >`;
    });
    return html`<p class="gap"><b>${label}</b> ${shares}</p>`;
  });
}

function drawSplit(topic: ShownTopic, look: Look, banner: Banner, item?: OptionView) {
  const groups = groupColumns(topic, banner, item?.code).filter((column) => askedIn(column) > 0);
  if (groups.length === 0) return null;
  const columns = [totalColumn(topic, item?.code), ...groups];
  const name = [topic.id, item?.label, `by ${banner.name}`].filter(Boolean).join(", ");
  return html`<div class="split">
    <h3>
      ${item ? html`<bdi>${item.label}</bdi>, by` : "By"} ${banner.name}
      <bdi class="muted">${banner.label !== banner.name && banner.label}</bdi>
    </h3>
    ${drawParts(topic, look, name, columns)}${drawGaps(columns)}
  </div>`;
}

function drawFigures(topic: ShownTopic, context: SectionContext, depth: Depth): Html {
  const { id, items, shown } = topic;
  const inWorkbook = (what: string) =>
    html`<p class="note">${what} can be found in tables.xlsx.</p>`;
  if (depth === "heading") return inWorkbook("This file has no room for the figures. They");

  const totals = topic.totals.slice(0, MAX_ITEMS);
  const banners = context.banners.filter(({ name }) => shown.length > 0 && name !== id);
  const splits = () =>
    banners.map((banner) =>
      (items?.slice(0, MAX_ITEMS) ?? [undefined]).map((item) =>
        drawSplit(topic, context, banner, item),
      ),
    );
  const textTitle = topic.parts.some(({ kind }) => kind === "marks")
    ? "Comments"
    : "In their own words";
  return html`${items?.length === 1 && shown.length > 0 && html`<p class="subtitle"><bdi>${items[0]?.label}</bdi></p>`}
  ${drawParts(topic, context, id, totals)}${drawGaps(totals)}
  ${totals.length < topic.totals.length && inWorkbook(countOf(topic.totals.length - totals.length, "further item"))}
  ${listedTexts(id, topic.texts, shown.length > 0 ? textTitle : "")}
  ${banners.length > 0 && (depth === "splits" ? splits() : inWorkbook("This file has no room for the splits. They"))}`;
}

export function drawSection(topic: ShownTopic, context: SectionContext, depth: Depth): Html {
  const { anchor, id, text, totals, parts, picture = "" } = topic;
  const bases = totals.map(answeredIn);
  const isOnPicture = parts.some(({ kind }) => kind === "marks" || kind === "places");
  const remarks = [
    parts.some((part) => "several" in part && part.several) && "Several answers were possible.",
    parts.length === 0 && "It only names the interview, so its answers are not shown.",
    anchor !== id && "As an earlier version of the questionnaire asked it.",
  ];
  const hasSmallBase = bases.some((base) => base > 0 && base < SMALL_BASE);
  return html`<section class="card" id="${anchor}">
    <header>
      <div>
        ${text !== id && html`<p class="eyebrow">${id}</p>`}
        <h2 dir="auto">${text || id}</h2>
        <p class="base">
          Base: ${baseText(topic, context.completes)}.
          ${sum(bases) > 0 && remarks.filter(Boolean).join(" ")}
          ${hasSmallBase && html`<span class="pill warning">* Base under ${SMALL_BASE}</span>`}
        </p>
      </div>
      ${!isOnPicture && context.pictures.shapeOf(picture) !== undefined && context.pictures.thumbnail(picture)}
    </header>
    ${sumBy([...totals], askedIn) > 0 && drawFigures(topic, context, depth)}
  </section>`;
}
