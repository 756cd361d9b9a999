import * as Plot from "@observablehq/plot";
import { round } from "es-toolkit/math";

import { chart } from "../../page/chart";
import { html, type Html } from "../../page/html";
import type { Row, View } from "../results.types";
import { barCell, columnHead, numberCell, rangesFor, rowHead } from "./cells";
import { figureText, markedBase, percent } from "./figure-text";
import { firstItems, table } from "./tables";
import { firstRows } from "./views";

const LETTER_WIDTH = 7;
const MAX_COLUMN_WIDTH = 110;

/** The shares of one series as columns, from the lowest value to the highest. */
export function columnChart(
  { name, tables, series: [{ tally }], colors }: View,
  colorAt: (at: number) => string,
): Html {
  const bins = tables
    .flatMap(({ rows }) => rows)
    .map((row, at) => ({ label: row.label, share: row.read(tally).value, color: colorAt(at) }));
  const labelWidth = LETTER_WIDTH * Math.max(...bins.map(({ label }) => label.length));

  return chart(`${name}: how the answers are distributed`, (width) => {
    const isSlanted = labelWidth * bins.length > width;
    const spare = Math.max(0, width - MAX_COLUMN_WIDTH * bins.length);
    const marginBottom = isSlanted ? 20 + labelWidth * 0.7 : 26;
    return {
      ...{
        height: 170 + marginBottom,
        marginTop: 22,
        marginBottom,
        marginLeft: isSlanted ? 20 : 0,
        marginRight: spare,
      },
      x: {
        type: "band",
        domain: bins.map(({ label }) => label),
        label: null,
        tickSize: 0,
        tickRotate: isSlanted ? -45 : 0,
        padding: 0.14,
      },
      y: { axis: null },
      color: { type: "identity" },
      marks: [
        Plot.barY(bins, { x: "label", y: "share", fill: "color" }),
        Plot.text(bins, {
          x: "label",
          y: "share",
          text: (bin) => percent(bin.share),
          dy: -10,
          fontWeight: 600,
          fontSize: width / bins.length < 34 ? 11 : 13,
        }),
        Plot.ruleY([0], { stroke: colors.controlOutline }),
      ],
    };
  });
}

/** For one series: each item's mean as a bar, its other headline figures, and its distribution in small. */
export function meansTable(view: View): Html {
  const [{ tally }] = view.series;
  const sharesOf = (rows: readonly Row[]) =>
    rows.filter(({ isKey }) => !isKey).map((row) => row.read(tally).value || 0);
  const rangeOf = rangesFor(
    firstRows(view).tables.flatMap(({ rows }) => rows),
    view.series,
  );

  return firstItems(view.tables, (items) => {
    const most = Math.max(...items.flatMap(({ rows }) => sharesOf(rows)));
    const lines = items.map(({ rows: [mean, ...rows], ...item }) => {
      if (!mean) return html``;
      const others = rows
        .filter(({ isKey }) => isKey)
        .map((row) => numberCell(figureText(row, row.read(tally).value)));
      const columns = sharesOf(rows).map(
        (share) => html`<i style="height:${round((100 * share) / most)}%"></i>`,
      );
      return html`<tr>
        ${rowHead(view, item)}${barCell(mean, mean.read(tally), rangeOf({ ...mean, isKey: false }))}
        <td class="roomy"><div class="spark">${columns}</div></td>
        ${others}${numberCell(markedBase(mean.read(tally).base), "muted")}
      </tr>`;
    });
    const others = items[0]?.rows.slice(1).filter(({ isKey }) => isKey) ?? [];
    const heads = [...others.map(({ label }) => label), "Base"].map((label) =>
      columnHead(label, "number"),
    );
    return table(
      view,
      "bars",
      [columnHead("Mean, with its 95% interval"), columnHead("Distribution", "roomy"), ...heads],
      lines,
    );
  });
}
