import { range } from "es-toolkit/math";

import { trimFloatError } from "@/lib/engine/numbers";
import { stopAt, stopCount, type NumberScale } from "@/lib/engine/question-types/number-scale";

import { quantileOf, roundStep } from "../statistics";

const MAX_POINTS = 13;
const BINS = 10;
/** The share at each end that may fall into an open bin, so that one typo does not flatten the chart. */
const OUTLYING = 0.01;

/** It holds the values from `from` up to, and without, `to`. */
interface Bin {
  readonly label: string;
  readonly from: number;
  readonly to: number;
}

export type Frequencies = readonly (readonly [value: number, count: number])[];

/** The points of a rating scale. A slider with many stops has none. */
export const pointsOf = (scale: NumberScale | undefined) =>
  scale?.step && stopCount(scale) <= MAX_POINTS
    ? range(stopCount(scale)).map((at) => stopAt(at, scale))
    : [];

const written = new Intl.NumberFormat("en", { useGrouping: "min2", maximumFractionDigits: 10 })
  .format;

const binsAround = (points: readonly number[], width: number) =>
  points.map((point): Bin => ({
    label: written(point),
    from: point - width / 2,
    to: point + width / 2,
  }));

/** A bin for each value where there are few, and otherwise about ten of equal width. */
export function binsFor(sorted: Frequencies, scale: NumberScale | undefined): Bin[] {
  if (scale?.step && pointsOf(scale).length > 0) return binsAround(pointsOf(scale), scale.step);
  const [least, most] = [scale?.min ?? quantileOf(sorted, 0), scale?.max ?? quantileOf(sorted, 1)];
  if (!(least < most))
    return binsAround(
      sorted.slice(0, 1).map(([value]) => value),
      1,
    );
  const isWhole = [least, ...sorted.map(([value]) => value)].every(Number.isInteger);
  if (isWhole && most - least < MAX_POINTS) return binsAround(range(least, most + 1), 1);

  const [low, high] = [quantileOf(sorted, OUTLYING), quantileOf(sorted, 1 - OUTLYING)];
  const [start, end] = scale || low === high ? [least, most] : [low, high];
  const width = Math.max(roundStep(end - start, BINS), isWhole ? 1 : 0);
  const edges = range(Math.floor(start / width), Math.ceil(end / width)).map((at) =>
    trimFloatError(at * width),
  );
  return edges.map((from, at): Bin => {
    const to = trimFloatError(from + width);
    const [isFirst, isLast] = [at === 0, at === edges.length - 1];
    const limits = { from: isFirst ? -Infinity : from, to: isLast ? Infinity : to };
    if (isLast && most > to) return { ...limits, label: `${written(from)} or more` };
    if (isFirst && least < from) return { ...limits, label: `Under ${written(to)}` };
    const top = isWhole && !isLast ? to - 1 : to;
    const joint = `${from < 0 ? " to " : "–"}${isWhole || isLast ? "" : "<"}`;
    return {
      ...limits,
      label: top === from ? written(from) : written(from) + joint + written(top),
    };
  });
}
