import { colord } from "colord";
import { clamp, round } from "es-toolkit/math";

import { solidColors } from "@/constants/project-palette";

import { html, raw, type Html } from "../../page/html";
import type { TestedFigure } from "../letters";
import type { Labelled, Look, Row, Series } from "../results.types";
import type { Figure } from "../statistics";
import { figureText, marginIn, marginText, ownBase } from "./figure-text";

export type Range = readonly [number, number];

const ALL: Range = [0, 1];
/** Bars are drawn larger where no share is above this. */
const SMALL_SHARE = 0.25;

/** `strength` runs from 0, which is white, to 1, which is the colour itself. */
export function shadeOf(color: string, strength: number): string {
  const { r, g, b } = colord(color).toRgb();
  const thinned = (channel: number) => 255 - (255 - channel) * strength;
  const { fill, onFill } = solidColors(
    colord({ r: thinned(r), g: thinned(g), b: thinned(b) }).toHex(),
  );
  return `background:${fill};color:${onFill}`;
}

/** Gives each row the ends of its bar. Rows that measure the same thing share them. */
export function rangesFor(rows: readonly Row[], series: readonly Series[]): (row: Row) => Range {
  const fitted = new Map<string, Range>();
  const measureOf = ({ format, unit, isKey, label }: Row) =>
    format === "share" ? format : `${unit} ${isKey && label}`;
  for (const row of rows) {
    const values = series.flatMap(({ tally }) => {
      const figure = row.read(tally);
      const reach =
        figure.value +
        Math.sign(figure.value) * Math.min(marginIn(row, figure) || 0, Math.abs(figure.value));
      return reach || [];
    });
    const [least, most] = fitted.get(measureOf(row)) ?? [0, 0];
    fitted.set(measureOf(row), [Math.min(least, ...values), Math.max(most, ...values)]);
  }
  return (row) => {
    const range = row.range ?? fitted.get(measureOf(row)) ?? ALL;
    if (row.format !== "share") return range;
    return range[1] > SMALL_SHARE ? ALL : [0, SMALL_SHARE];
  };
}

/** A bar from zero, or from the low end of a scale. A mean's interval is a lighter band around its end. */
function bar(row: Row, figure: Figure, range: Range): Html {
  const [first, last] = range;
  const place = (value: number) =>
    round(clamp(((value - first) / (last - first)) * 100 || 0, 0, 100), 1);
  const stretch = (from: number, to: number) =>
    raw(
      `<rect x="${Math.min(from, to)}%" width="${round(Math.abs(to - from), 1)}%" height="100%"/>`,
    );
  const start = first < last ? place(0) : 0;
  const [end, margin] = [figure.base > 0 ? place(figure.value) : start, marginIn(row, figure)];
  const interval = margin > 0 && [
    stretch(place(figure.value - margin), place(figure.value + margin)),
    raw(`<line x1="${end}%" x2="${end}%" y2="100%"/>`),
  ];
  // A track would be read as the whole scale, so a bar that is fitted to its values has none.
  const isFitted = !row.range && range !== ALL;
  return html`<svg aria-hidden="true" ${isFitted && raw('class="fitted"')}>
    ${stretch(start, end)}${interval}
  </svg>`;
}

export const rowHead = ({ pictures }: Look, { label, imageRef }: Labelled): Html =>
  imageRef
    ? html`<th scope="row">
        <span class="pictured">${pictures.thumbnail(imageRef)}<bdi>${label}</bdi></span>
      </th>`
    : html`<th scope="row"><bdi>${label}</bdi></th>`;

export const columnHead = (label: string, className = ""): Html =>
  html`<th scope="col" class="${className}"><bdi>${label}</bdi></th>`;

export const numberCell = (text: string, className = ""): Html =>
  html`<td class="number ${className}">${text}</td>`;

/** States its own base if that is not `usualBase`. */
export function barCell(
  row: Row,
  figure: Figure | TestedFigure,
  range: Range,
  usualBase = figure.base,
): Html {
  const letters = "letters" in figure ? figure.letters.join(" ") : "";
  const base = figure.base !== usualBase && figure.base > 0 && ownBase(figure.base);
  const detail = [marginText(row, figure), base].filter(Boolean).join(", ");
  const higher = letters && html`<sup title="Higher than ${letters}, at 95%">${letters}</sup>`;
  return html`<td>
    <div class="bar">
      <span><b>${figureText(row, figure.value)}</b> ${higher}</span
      >${bar(row, figure, range)}${detail && html`<small>${detail}</small>`}
    </div>
  </td>`;
}
