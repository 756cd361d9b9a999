import * as Plot from "@observablehq/plot";
import { clamp } from "es-toolkit/math";

import { chart } from "../../page/chart";
import { html, type Html } from "../../page/html";
import type { View } from "../results.types";
import type { Range } from "./cells";
import { marginIn, percent } from "./figure-text";
import { seriesColor } from "./series-colors";
import { swatch } from "./panels";
import { panelSeries } from "./views";

/** Rows along the seconds of their `at`, with a line for each series. A mean has its interval as a band. */
export function lineChart(view: View, [least, most]: Range): Html {
  const rows = view.tables.flatMap((table) => table.rows);
  const isShare = rows[0]?.format === "share";
  const lines = panelSeries(view).map(({ label, tally }, at) => ({
    label,
    color: seriesColor(view.colors, at),
    points: rows.map((row) => {
      const figure = row.read(tally);
      const [{ value }, margin] = [figure, marginIn(row, figure) || 0];
      return {
        at: row.at,
        value,
        low: isShare ? 0 : clamp(value - margin, least, most),
        high: clamp(value + margin, least, most),
      };
    }),
  }));

  const drawing = chart(
    `${view.name}: ${isShare ? "the share" : "the mean"} over time`,
    (width) => ({
      ...{
        height: Math.round(160 + width / 6),
        marginLeft: 40,
        marginRight: 16,
        marginTop: 12,
        marginBottom: 28,
      },
      x: {
        label: null,
        ticks: width / 80,
        tickSize: 4,
        tickFormat: (seconds: number) => `${seconds} s`,
      },
      y: {
        label: null,
        domain: [least, most],
        ticks: 5,
        tickSize: 0,
        grid: true,
        tickFormat: isShare ? percent : undefined,
      },
      marks: lines.flatMap(({ points, color }) => [
        isShare && lines.length > 1
          ? null
          : Plot.areaY(points, {
              x: "at",
              y1: "low",
              y2: "high",
              fill: color,
              fillOpacity: isShare ? 0.1 : 0.2,
            }),
        Plot.line(points, { x: "at", y: "value", stroke: color, strokeWidth: 2.5 }),
      ]),
    }),
  );
  const legend = lines.map(
    ({ label, color }) => html`<span>${swatch(color)}<bdi>${label}</bdi></span>`,
  );
  return html`<figure>
    ${view.series.length > 1 && html`<p class="legend">${legend}</p>`}${drawing}
  </figure>`;
}
