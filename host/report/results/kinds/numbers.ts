import type { SummaryOf } from "@/lib/engine/question-types/summary.types";

import { html } from "../../page/html";
import { columnChart, meansTable } from "../draw/distributions";
import { allFigures, comparisonTable, keyTiles } from "../draw/tables";
import { firstRows, isSplit, onlyRows, seriesAsTables } from "../draw/views";
import type { Row, SummaryKind } from "../results.types";
import { meanOf, quantileOf } from "../statistics";
import type { Tally } from "../tally";
import { binsFor, pointsOf, type Frequencies } from "./bins";
import { WHOLE } from "./measures";

const LEAST_POINTS_FOR_TOP_TWO = 4;
const LOWEST_PROMOTER = 9;
const HIGHEST_DETRACTOR = 6;

type Numbers = SummaryOf<"numbers">;

const byValue = (a: Frequencies[number], b: Frequencies[number]) => a[0] - b[0];
const frequenciesIn = (
  tally: Tally,
  option: string,
  score: (value: number) => number | boolean = Number,
) =>
  Array.from(
    tally.countsIn(option),
    ([value, count]) => [Number(score(Number(value))), count] as const,
  );

const hasPromoters = ({ scale, noPromoterScore }: Numbers) =>
  !noPromoterScore && scale?.min === 0 && scale.max === 10 && scale.step === 1;

/** 1 for a promoter, -1 for a detractor. */
const promotion = (value: number) =>
  Number(value >= LOWEST_PROMOTER) - Number(value <= HIGHEST_DETRACTOR);

/** Reads the mean of what `score` makes of each value. */
const scored = (option: string, score: (value: number) => number | boolean) => (tally: Tally) =>
  meanOf(frequenciesIn(tally, option, score));

function keyRows(part: Numbers, option: string): Row[] {
  const { scale, unit } = part;
  const range = scale && ([scale.min, scale.max] as const);
  const share = (label: string, test: (value: number) => boolean): Row => ({
    label,
    format: "share",
    read: scored(option, test),
  });
  const rows: Row[] = [
    { label: "Mean", format: "mean", unit, range, read: scored(option, Number) },
  ];

  const points = pointsOf(scale);
  const [second = 0, top] = points.slice(-2);
  if (points.length >= LEAST_POINTS_FOR_TOP_TWO) {
    const name = hasPromoters(part) ? "Top two, promoters" : "Top two";
    rows.push(share(`${name} (${second}–${top})`, (value) => value >= second));
  }
  if (points.length === 0) {
    const read = (tally: Tally) => ({
      ...scored(option, Number)(tally),
      value: quantileOf(frequenciesIn(tally, option).sort(byValue), 0.5),
    });
    rows.push({ label: "Median", format: "plain", unit, range, read });
  }
  if (hasPromoters(part)) {
    const read = scored(option, (value) => 100 * promotion(value));
    rows.push(
      share("Detractors (0–6)", (value) => promotion(value) < 0),
      { label: "Net promoter score", format: "mean", decimals: 0, range: [-100, 100], read },
    );
  }
  return rows.map((row) => ({ ...row, isKey: true }));
}

function scaleNote({ scale }: Numbers) {
  if (!scale) return null;
  const end = (value: number, label?: string) =>
    html`${value}${label && html` (<bdi>${label}</bdi>)`}`;
  return html`<p class="note">
    On a scale from ${end(scale.min, scale.minLabel)} to ${end(scale.max, scale.maxLabel)}.
  </p>`;
}

export const numbers: SummaryKind<"numbers"> = {
  count(part, { value, options }, tally) {
    for (const option of part.options ? options : [WHOLE]) {
      const number = part.read(value, option);
      if (number !== undefined && Number.isFinite(number)) tally.count(option, number);
    }
  },
  tables(part, totals) {
    const valuesOf = ({ code }: { code: string }) =>
      totals.flatMap((tally) => frequenciesIn(tally, code));
    const options = (part.options ?? [{ code: WHOLE, label: "" }]).filter(
      (option) => valuesOf(option).length > 0,
    );
    const bins = binsFor(options.flatMap(valuesOf).sort(byValue), part.scale);
    return options.map(({ code, label, imageRef }) => {
      const shares = bins.map(({ label, from, to }): Row => ({
        label,
        format: "share",
        read: scored(code, (value) => value >= from && value < to),
      }));
      return { label, imageRef, rows: [...keyRows(part, code), ...shares] };
    });
  },
  draw(view, part) {
    const { series, colors } = view;
    const ending = html`${scaleNote(part)}${allFigures(comparisonTable(view))}`;
    if (part.options)
      return html`${series.length > 1 ? comparisonTable(firstRows(view)) : meansTable(view)}${ending}`;
    const headlines = onlyRows(view, (row) => row.isKey);
    if (isSplit(view)) return html`${comparisonTable(headlines)}${ending}`;
    if (series.length > 1) return html`${meansTable(seriesAsTables(view))}${ending}`;

    const tones = [colors.danger.ink, colors.controlOutline, colors.success.ink];
    const colorAt = (at: number) =>
      (hasPromoters(part) && tones[promotion(at) + 1]) || colors.accent;
    return html`${keyTiles(headlines)}${columnChart(
      onlyRows(view, (row) => !row.isKey),
      colorAt,
    )}${ending}`;
  },
};
