import { maxBy, minBy } from "es-toolkit/array";
import { mean, range, sumBy } from "es-toolkit/math";

import { SAMPLE_INTERVAL_MS } from "@/lib/engine/question-types/stimuli/video-rating";

import { html } from "../../page/html";
import { figureText } from "../draw/figure-text";
import { lineChart } from "../draw/line-chart";
import { allFigures, comparisonTable, keyTiles } from "../draw/tables";
import { onlyRows } from "../draw/views";
import type { Row, SummaryKind, View } from "../results.types";
import { roundStep, shareOf } from "../statistics";
import { keysIn, type Tally } from "../tally";

const [AT_TIME, OVERALL] = ["at time", "overall"];
const MAX_CURVE_POINTS = 120;
const RECOGNITION_STEPS = 30;
const FINEST_MS = 100;

const isOnAxis = (row: Row) => row.at !== undefined;
const latestOf = (times: readonly unknown[]) =>
  times.reduce<number>((latest, time) => Math.max(latest, Number(time)), 0);

function highAndLow({ tables, series: [{ tally }] }: View) {
  const points = tables.flatMap(({ rows }) => rows).map((row) => ({ row, ...row.read(tally) }));
  // The first and last moments, which few have rated, would often be the extremes by chance.
  const sound = points.filter(({ base }) => base >= tally.answered / 2);
  const extremes = {
    "High point": maxBy(sound, ({ value }) => value),
    "Low point": minBy(sound, ({ value }) => value),
  };
  return Object.entries(extremes).flatMap(([name, point]) =>
    point
      ? { name, value: figureText(point.row, point.value), detail: `at ${point.row.at} s` }
      : [],
  );
}

export const curve: SummaryKind<"curve"> = {
  count(part, { value }, tally) {
    const ratings: number[] = [];
    for (const sample of part.samples(value)) {
      if (sample.value === null) continue;
      tally.observe(AT_TIME, sample.t, sample.value);
      ratings.push(sample.value);
    }
    if (ratings.length > 0) tally.observe(OVERALL, OVERALL, mean(ratings));
  },
  tables({ scale }, totals) {
    const rated = { format: "mean", range: [scale.min, scale.max] } as const;
    const last = latestOf(totals.flatMap((tally) => [...tally.observedIn(AT_TIME)]));
    const step = SAMPLE_INTERVAL_MS * Math.ceil((last + 1) / SAMPLE_INTERVAL_MS / MAX_CURVE_POINTS);
    const points = range(0, last + 1, step).map((ms): Row => ({
      ...rated,
      label: `At ${ms / 1000} s`,
      at: ms / 1000,
      read: (tally) => tally.meanOf(AT_TIME, ms),
    }));
    const read = (tally: Tally) => tally.meanOf(OVERALL, OVERALL);
    return [
      { label: "", rows: [{ ...rated, label: "Mean rating", isKey: true, read }, ...points] },
    ];
  },
  draw(view, { scale }) {
    const [headlines, points] = [onlyRows(view, (row) => row.isKey), onlyRows(view, isOnAxis)];
    return html`${view.series.length > 1 ? comparisonTable(headlines) : keyTiles(headlines, highAndLow(points))}
      ${lineChart(points, [scale.min, scale.max])}
      <p class="note">The mean rating along the film. The band is its 95% interval.</p>
      ${allFigures(comparisonTable(view))}`;
  },
};

export const recognition: SummaryKind<"recognition"> = {
  count(part, { value, timingMs }, tally) {
    if (!part.recognized(value)) return;
    tally.count(OVERALL, OVERALL);
    if (timingMs === undefined) return;
    tally.count(AT_TIME, Math.ceil(timingMs / FINEST_MS) * FINEST_MS);
    tally.observe(OVERALL, OVERALL, timingMs / 1000);
  },
  tables(_part, totals) {
    const last = latestOf([1000, ...keysIn(totals, AT_TIME)]);
    const step = Math.max(FINEST_MS, roundStep(last, RECOGNITION_STEPS));
    const until = (tally: Tally, ms: number) =>
      sumBy([...tally.countsIn(AT_TIME)], ([time, count]) => (Number(time) <= ms ? count : 0));
    const rows: Row[] = [
      {
        label: "Recognised",
        format: "share",
        isKey: true,
        read: (tally) => shareOf(tally.countOf(OVERALL, OVERALL), tally.answered),
      },
      {
        label: "Mean time, if recognised",
        format: "mean",
        unit: "s",
        isKey: true,
        read: (tally) => tally.meanOf(OVERALL, OVERALL),
      },
      ...range(0, last + step, step).map((ms): Row => ({
        label: `By ${ms / 1000} s`,
        format: "share",
        at: ms / 1000,
        read: (tally) => shareOf(until(tally, ms), tally.answered),
      })),
    ];
    return [{ label: "", rows }];
  },
  draw: (view) =>
    html`${(view.series.length > 1 ? comparisonTable : keyTiles)(onlyRows(view, (row) => row.isKey))}
      ${lineChart(onlyRows(view, isOnAxis), [0, 1])}
      <p class="note">The share who had recognised it by then, among all who saw it.</p>
      ${allFigures(comparisonTable(view))}`,
};
