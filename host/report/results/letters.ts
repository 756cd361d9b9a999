import type { Row, Series } from "./results.types";
import { isHigherMean, isHigherShare, SMALL_BASE, type Figure } from "./statistics";

export interface TestedFigure extends Figure {
  /** The letters of the series whose figures are lower, at 95%. */
  readonly letters: readonly string[];
}

/** A row's figure in each series. */
export function testedFigures(row: Row, series: readonly Series[]): TestedFigure[] {
  const figures = series.map(({ tally, letter }) => ({ ...row.read(tally), letter }));
  const isTestable = row.format !== "plain" && !row.isRepeated;
  const tested = figures.filter(({ letter, base }) => isTestable && letter && base >= SMALL_BASE);
  const isHigher = row.format === "share" ? isHigherShare : isHigherMean;
  return figures.map((figure) => ({
    ...figure,
    letters: tested.includes(figure)
      ? tested.flatMap((other) => (isHigher(figure, other) && other.letter) || [])
      : [],
  }));
}
