import tQuantile from "@stdlib/stats-base-dists-t-quantile";

import { memoize } from "@/lib/engine/memoize";

/** A smaller base is marked, and is not tested. */
export const SMALL_BASE = 30;
const NORMAL_95 = 1.959963984540054;

/** A share or a mean. With a base of 0 its value is NaN. */
export interface Figure {
  readonly base: number;
  readonly value: number;
  /** The sample variance of the observations. */
  readonly variance: number;
}

export const shareOf = (count: number, base: number): Figure => ({
  base,
  value: count / base,
  variance: (count * (1 - count / base)) / (base - 1),
});

export const countIn = ({ base, value }: Figure) => Math.round(base * value) || 0;

/** `frequencies` are pairs of a value and how often it occurred. */
export function meanOf(frequencies: readonly (readonly [number, number])[]): Figure {
  const total = (term: (value: number) => number) =>
    frequencies.reduce((sum, [value, count]) => sum + term(value) * count, 0);
  const base = total(() => 1);
  const mean = total((value) => value) / base;
  return { base, value: mean, variance: total((value) => (value - mean) ** 2) / (base - 1) };
}

/** The value below which this share lies, between two values if need be. It needs them in order. */
export function quantileOf(sorted: readonly (readonly [number, number])[], share: number): number {
  const place = (sorted.reduce((sum, [, count]) => sum + count, 0) - 1) * share;
  const valueAt = (index: number) => {
    let seen = 0;
    return sorted.find(([, count]) => (seen += count) > index)?.[0] ?? NaN;
  };
  return (valueAt(Math.floor(place)) + valueAt(Math.ceil(place))) / 2;
}

const criticalT = memoize((degreesOfFreedom: number) => tQuantile(0.975, degreesOfFreedom));

/** Half the width of a mean's 95% interval. It is NaN for fewer than two observations. */
export const marginOf = ({ base, variance }: Figure) =>
  base > 1 ? criticalT(base - 1) * Math.sqrt(variance / base) : NaN;

/** The pooled z-test, two-sided at 95%. */
export function isHigherShare(a: Figure, b: Figure): boolean {
  const pooled = (a.value * a.base + b.value * b.base) / (a.base + b.base);
  const error = Math.sqrt(pooled * (1 - pooled) * (1 / a.base + 1 / b.base));
  return error > 0 && (a.value - b.value) / error > NORMAL_95;
}

/** Welch's t-test, two-sided at 95%. */
export function isHigherMean(a: Figure, b: Figure): boolean {
  const [ofA, ofB] = [a.variance / a.base, b.variance / b.base];
  const t = (a.value - b.value) / Math.sqrt(ofA + ofB);
  if (!(ofA + ofB > 0 && t > NORMAL_95)) return false;
  return t > criticalT((ofA + ofB) ** 2 / (ofA ** 2 / (a.base - 1) + ofB ** 2 / (b.base - 1)));
}

/** 1, 2 or 5 times a power of ten, so that about `count` steps cover the span. */
export function roundStep(span: number, count: number): number {
  const power = 10 ** Math.floor(Math.log10(span / count));
  return power * ([1, 2, 5].find((times) => times * power * count >= span) ?? 10);
}
