import { uniqBy } from "es-toolkit/array";
import { round, sumBy } from "es-toolkit/math";

import type { OptionView } from "@/lib/engine";

import { html, type Html } from "../../page/html";
import type { Row, View } from "../results.types";
import { shadeOf } from "./cells";
import { figureText, ownBase, percent } from "./figure-text";
import { seriesColor } from "./series-colors";
import { firstItems } from "./tables";

const NEUTRAL = "#8A919C";
/** A narrower part of a bar has no room for its figure. */
const LEAST_LABELLED_WIDTH = 0.075;

/** A stacked bar for each table. The middle of the scale lies on one line, with its halves to either side. */
export function divergingBars(view: View, scale: readonly OptionView[]): Html {
  const {
    colors,
    pictures,
    name,
    series: [{ tally }],
  } = view;
  const middle = (scale.length - 1) / 2;
  const sideOf = ({ code }: Pick<Row, "code">) =>
    scale.findIndex((point) => point.code === code) - middle;
  // The project's colour goes to the end with more points, and in a pair such as yes and no to the first.
  const pointsAt = (at: number) => Number(Reflect.get(scale.at(at) ?? {}, "points") ?? 0);
  const favoured = Math.sign(pointsAt(-1) - pointsAt(0)) || (scale.length === 2 ? -1 : 1);
  function paintOf(point: Pick<Row, "code">): string {
    const side = sideOf(point) * favoured;
    if (side === 0) return shadeOf(NEUTRAL, 0.35);
    return shadeOf(
      seriesColor(colors, side > 0 ? 0 : 1),
      Math.ceil(Math.abs(side)) / Math.ceil(middle),
    );
  }

  return firstItems(view.tables, (tables) => {
    const lines = tables.map(({ rows, ...item }) => {
      const figures = rows.map((row) => ({ ...row, value: row.read(tally).value || 0 }));
      const parts = figures.filter(({ isKey, isApart }) => !isKey && !isApart);
      const left = sumBy(parts, (part) => (part.value * (1 - Math.sign(sideOf(part)))) / 2);
      const beside = figures.filter(({ isKey, isApart }, at) => isApart || (isKey && at === 0));
      const base = Math.max(...rows.map((row) => row.read(tally).base));
      return {
        ...item,
        base,
        parts,
        beside,
        left,
        right: sumBy(parts, ({ value }) => value) - left,
      };
    });
    const leftmost = Math.max(...lines.map(({ left }) => left));
    const span = leftmost + Math.max(...lines.map(({ right }) => right)) || 1;
    const widthOf = (share: number) => `${round((100 * share) / span, 2)}%`;
    const besides = uniqBy(
      lines.flatMap(({ beside }) => beside),
      ({ label }) => label,
    );

    const drawn = lines.map(({ label, imageRef, base, parts, beside, left }) => {
      const stack = parts.map(
        (part) =>
          part.value > 0 &&
          html`<span style="width:${widthOf(part.value)};${paintOf(part)}"
            >${part.value / span >= LEAST_LABELLED_WIDTH && percent(part.value)}</span
          >`,
      );
      const figures = besides.map((column) => {
        const own = beside.find((row) => row.label === column.label);
        return html`<span class="${column.isKey && "key"}"
          >${figureText(column, own?.value ?? NaN)}</span
        >`;
      });
      return html`<div class="line">
        <span class="pictured"
          >${pictures.thumbnail(imageRef)}<bdi>${label}</bdi>${base !== tally.answered && html`<small>${ownBase(base)}</small>`}</span
        >
        <div class="stack"><i style="width:${widthOf(leftmost - left)}"></i>${stack}</div>
        <div class="beside">${figures}</div>
      </div>`;
    });
    const legend = scale.map(
      (point) =>
        html`<span
          ><i class="swatch" style="${paintOf(point)}"></i><bdi>${point.label}</bdi></span
        >`,
    );
    return html`<div
      class="diverging"
      role="img"
      aria-label="${name}: the share of each answer"
      style="--middle:${widthOf(leftmost)}"
    >
      <div class="line head">
        <p class="legend">${legend}</p>
        <div class="beside">${besides.map(({ label }) => html`<bdi>${label}</bdi>`)}</div>
      </div>
      ${drawn}
    </div>`;
  });
}
