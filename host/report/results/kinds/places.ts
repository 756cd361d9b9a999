import { html } from "../../page/html";
import { placeMap } from "../draw/place-map";
import { seriesColor } from "../draw/series-colors";
import { measuresTable } from "../draw/item-tables";
import { panels } from "../draw/panels";
import { allFigures, comparisonTable } from "../draw/tables";
import { panelSeries } from "../draw/views";
import type { Row, SummaryKind } from "../results.types";

const DIRECTIONS = { x: { low: "Left", high: "Right" }, y: { low: "Bottom", high: "Top" } };

/** A place runs from 0 to 100 each way, from the bottom left, as a chart's axes do. */
export const places: SummaryKind<"places"> = {
  count(part, { value, picture = "" }, tally) {
    tally.count("pictures", picture);
    for (const [code, spot] of Object.entries(part.spots(value))) {
      const [x, y] = [100 * spot.x, 100 * (1 - spot.y)];
      tally.observe("x", code, x);
      tally.observe("y", code, y);
      tally.observe("sum", code, x + y);
    }
  },
  tables: ({ options, axes }) =>
    (["x", "y"] as const).map((axis) => ({
      label: `${axes?.[axis].low ?? DIRECTIONS[axis].low} (0) to ${axes?.[axis].high ?? DIRECTIONS[axis].high} (100)`,
      rows: options.map(({ code, label, imageRef }): Row => ({
        ...{ code, label, imageRef, format: "mean", decimals: 1, range: [0, 100] },
        read: (tally) => tally.meanOf(axis, code),
      })),
    })),
  draw(view, { options, axes }) {
    const maps = panelSeries(view).map(({ tally, label }) => {
      const items = options.flatMap((option, at) => {
        const [x, y] = [tally.meanOf("x", option.code), tally.meanOf("y", option.code)];
        const covariance =
          (tally.meanOf("sum", option.code).variance - x.variance - y.variance) / 2;
        return x.base > 0
          ? { label: option.label, color: seriesColor(view.colors, at), x, y, covariance }
          : [];
      });
      const [picture = "", ...others] = tally.countsIn("pictures").keys();
      return {
        title: label,
        draw: () => placeMap(view, others.length > 0 ? "" : String(picture), items, axes),
      };
    });
    if (view.series.length > 1) return html`${panels(maps)}${allFigures(comparisonTable(view))}`;
    return html`${panels(maps)}
      <p class="note">Each dot is the mean place, and its ellipse is one standard deviation.</p>
      ${measuresTable(view)}`;
  },
};
