import { sumBy } from "es-toolkit/math";

import type { OptionView } from "@/lib/engine";
import type { SummaryOf } from "@/lib/engine/question-types/summary.types";
import { rowName } from "@/lib/engine/text/answer-text";

import { html } from "../../page/html";
import { divergingBars } from "../draw/diverging-bars";
import { shadedGrid } from "../draw/item-tables";
import { allFigures, comparisonTable, foldedIfLong } from "../draw/tables";
import { firstRows } from "../draw/views";
import type { Part, Row, SummaryKind } from "../results.types";
import { meanOf, shareOf } from "../statistics";
import { keysIn, type Tally } from "../tally";

/** No code is empty, so this group can count the answers to each row. */
const ROWS = "";
const SCALE_POINTS = { least: 2, forTopTwo: 4, most: 11 };

type Grid = Part<SummaryOf<"grid">>;

const isApart = (column: OptionView) =>
  Boolean(column.exclusive || ("notApplicable" in column && column.notApplicable));

/** The columns that form a scale. There are none if the columns are things, such as brands. */
function scaleOf({ columns, several, isUnordered, hasUnorderedColumns }: Grid): OptionView[] {
  const points = columns.filter((column) => !isApart(column));
  const fits = points.length >= SCALE_POINTS.least && points.length <= SCALE_POINTS.most;
  return fits && !several && !isUnordered && !hasUnorderedColumns ? points : [];
}

function keyRows(row: string, scale: readonly OptionView[]): Row[] {
  if (scale.length < SCALE_POINTS.forTopTwo) return [];
  const together = (ends: OptionView[]): Row => ({
    label: ends.map(({ label }) => label).join(" + "),
    format: "share",
    isKey: true,
    read: (tally) =>
      shareOf(
        sumBy(ends, ({ code }) => tally.countOf(row, code)),
        tally.countOf(ROWS, row),
      ),
  });
  const ends = [together(scale.slice(-2)), together(scale.slice(0, 2))];

  // A code such as 99 among 1 to 5 is no point of a scale, and would spoil the mean.
  const values = scale.map(({ code }) => Number(code));
  if (!values.every((value, at) => at === 0 || Math.abs(value - (values[at - 1] ?? NaN)) === 1))
    return ends;
  const range = [Math.min(...values), Math.max(...values)] as const;
  const read = (tally: Tally) =>
    meanOf(scale.map(({ code }) => [Number(code), tally.countOf(row, code)]));
  return [
    { label: `Mean (${values[0]} to ${values.at(-1)})`, format: "mean", isKey: true, range, read },
    ...ends,
  ];
}

export const grid: SummaryKind<"grid"> = {
  count(part, { value, columns }, tally) {
    const rows = part.chosen(value);
    for (const row in rows) {
      const chosen = rows[row];
      tally.count(ROWS, row);
      tally.offer(row, columns);
      for (const code of Array.isArray(chosen) ? chosen : [chosen]) tally.count(row, String(code));
    }
  },
  tables(part, totals) {
    const answered = new Set(keysIn(totals, ROWS));
    const scale = scaleOf(part);
    return part.options
      .filter(({ code }) => answered.has(code))
      .map((option) => {
        const row = option.code;
        // A mean or a top two makes no sense where some were shown fewer points than others.
        const isOneScale = totals.every((tally) =>
          scale.every(({ code }) => tally.timesOffered(row, code) === tally.countOf(ROWS, row)),
        );
        const shares = part.columns.map((column): Row => ({
          ...{
            code: column.code,
            label: column.label,
            imageRef: column.imageRef,
            format: "share",
            isApart: isApart(column),
          },
          read: (tally) =>
            shareOf(tally.countOf(row, column.code), tally.timesOffered(row, column.code)),
        }));
        return {
          label: rowName(option),
          imageRef: option.imageRef,
          rows: [...keyRows(row, isOneScale ? scale : []), ...shares],
        };
      });
  },
  draw(view, part) {
    const isScale = scaleOf(part).length > 0;
    if (view.series.length === 1)
      return isScale
        ? html`${divergingBars(view, scaleOf(part))}${allFigures(shadedGrid(view))}`
        : shadedGrid(view);
    if (isScale && new Set(view.tables.map(({ rows }) => rows[0]?.label)).size === 1)
      return html`${comparisonTable(firstRows(view))}${allFigures(comparisonTable(view))}`;
    return foldedIfLong(view);
  },
};
