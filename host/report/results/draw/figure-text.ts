import { memoize } from "@/lib/engine/memoize";

import type { Row } from "../results.types";
import { marginOf, SMALL_BASE, type Figure } from "../statistics";

const NO_FIGURE = "–";

const withDecimals = memoize(
  (decimals: number) =>
    new Intl.NumberFormat("en", {
      minimumFractionDigits: decimals,
      maximumFractionDigits: decimals,
      signDisplay: "negative",
    }),
);

export const wholeText = (count: number) => withDecimals(0).format(count);

/** A base with the mark that warns of a small one. */
export const markedBase = (base: number) =>
  wholeText(base) + (base > 0 && base < SMALL_BASE ? "*" : "");

export const ownBase = (base: number) => `n\u00a0=\u00a0${markedBase(base)}`;

/** Rounding never makes "some" read as none, or "most" as all. */
export function percent(share: number): string {
  if (Number.isNaN(share)) return NO_FIGURE;
  const rounded = Math.round(share * 100 + 1e-9);
  if (rounded === 0 && share > 1e-9) return "<1%";
  return rounded === 100 && share < 1 - 1e-9 ? ">99%" : `${rounded}%`;
}

/** `like` is the figure whose size decides the decimals, so that a mean and its interval match. */
function numberText({ decimals, format }: Row, value: number, like: number): string {
  const usual = Math.abs(like) < 100 ? 2 : Number(Math.abs(like) < 1000);
  const isWholeMedian = format === "plain" && Number.isInteger(value);
  return withDecimals(decimals ?? (isWholeMedian ? 0 : usual))
    .format(value)
    .replace("-", "−");
}

export function figureText(row: Row, value: number): string {
  if (row.format === "share" || Number.isNaN(value)) return percent(value);
  const [number, { unit }] = [numberText(row, value, value), row];
  if (!unit) return number;
  // The report is in English, where a currency's sign stands ahead of the digits.
  return /^\p{Sc}$/u.test(unit) ? number.replace(/(?=\d)/, () => unit) : `${number} ${unit}`;
}

/** Half of a mean's 95% interval, or NaN for a figure that has none. */
export const marginIn = (row: Row, figure: Figure) =>
  row.format === "mean" ? marginOf(figure) : NaN;

export function marginText(row: Row, figure: Figure): string {
  const margin = marginIn(row, figure);
  return Number.isNaN(margin) ? "" : `±${numberText(row, margin, figure.value)}`;
}

export function intervalText(row: Row, figure: Figure): string {
  const [{ value }, margin] = [figure, marginIn(row, figure)];
  if (Number.isNaN(margin)) return "";
  return `95% interval: ${numberText(row, value - margin, value)} to ${numberText(row, value + margin, value)}`;
}
