import { chunk } from "es-toolkit/array";

import { countOf } from "@/utils/format";

import { html, type Html } from "../../page/html";
import { scrollingTable, tiles, type Tile } from "../../page/parts";
import { testedFigures } from "../letters";
import type { FigureTable, Row, Series, View } from "../results.types";
import { countIn } from "../statistics";
import { barCell, columnHead, numberCell, rangesFor, rowHead } from "./cells";
import { figureText, intervalText, markedBase, ownBase, wholeText } from "./figure-text";
import { isSplit } from "./views";

/** What fits across a sheet of paper. Further columns go into another table. */
export const COLUMNS_ON_PAPER = 7;
const MAX_LINES = 150;
const MAX_ITEMS = 40;

const leftToWorkbook = (count: number) =>
  count > 0 &&
  html`<p class="note">${countOf(count, "further row")} can be found in tables.xlsx.</p>`;

/** Draws the first of many items, and says where the others are. */
export const firstItems = <Item>(items: readonly Item[], draw: (first: Item[]) => Html | Html[]) =>
  html`${draw(items.slice(0, MAX_ITEMS))}${leftToWorkbook(items.length - MAX_ITEMS)}`;

export const allFigures = (table: Html) =>
  html`<details>
    <summary>All figures</summary>
    ${table}
  </details>`;

export function keyTiles({ tables, series: [{ tally }] }: View, more: readonly Tile[] = []): Html {
  const keys = tables
    .flatMap(({ rows }) => rows)
    .map((row) => {
      const figure = row.read(tally);
      const counted = `${wholeText(countIn(figure))} of ${markedBase(figure.base)}`;
      return {
        name: row.label,
        value: figureText(row, figure.value),
        detail: row.format === "share" ? counted : intervalText(row, figure),
      };
    });
  return tiles([...keys, ...more]);
}

export const table = (
  { name }: View,
  className: string,
  heads: readonly Html[],
  body: Html | Html[],
  corner = "",
) =>
  scrollingTable(
    name,
    html`<thead>
        <tr>
          <td><bdi>${corner}</bdi></td>
          ${heads}
        </tr>
      </thead>
      ${body}`,
    className,
  );

function withinLimit(tables: readonly FigureTable[]) {
  let room = tables.length > 1 || tables[0]?.rows.at(-1)?.at !== undefined ? MAX_LINES : MAX_ITEMS;
  const kept = tables.flatMap(({ label, rows }) => {
    const first = rows.slice(0, Math.max(0, room));
    room -= rows.length;
    return first.length > 0 ? { label, rows: first } : [];
  });
  return { kept, leftOut: -room };
}

const seriesHead = ({ pictures }: View, { label, letter, imageRef, tally }: Series) =>
  html`<th scope="col">
    ${pictures.thumbnail(imageRef)}<bdi>${label}</bdi> <small>${ownBase(tally.answered)}</small>
    <small>${letter && html`<b>${letter}</b>`}</small>
  </th>`;

/** Bars with their figures: a line for each row, and a column for each series. */
export function comparisonTable(view: View): Html {
  const { series } = view;
  const { kept, leftOut } = withinLimit(view.tables);
  const onlyLabel = (kept.length === 1 && kept[0]?.label) || "";
  const rangeOf = rangesFor(
    kept.flatMap(({ rows }) => rows),
    series,
  );

  const bodies = (width: number, cellsOf: (row: Row) => (Html | false)[]) =>
    kept.map(({ label, rows }) => {
      const heading =
        label !== onlyLabel &&
        html`<tr class="heading">
          <th scope="rowgroup" colspan="${width + 1}"><bdi>${label}</bdi></th>
        </tr>`;
      const lines = rows.map(
        (row) =>
          html`<tr class="${row.isApart && "apart"}">
            ${rowHead(view, row)}${cellsOf(row)}
          </tr>`,
      );
      return html`<tbody>
        ${heading}${lines}
      </tbody>`;
    });

  function alone({ tally }: Series) {
    const hasCounts = kept.some(({ rows }) => rows.some(({ format }) => format === "share"));
    const heads = [
      columnHead(onlyLabel || "Result"),
      ...(hasCounts ? ["Count", "Base"] : ["Base"]).map((name) => columnHead(name, "number")),
    ];
    const cellsOf = (row: Row) => {
      const figure = row.read(tally);
      const count = row.format === "share" ? wholeText(countIn(figure)) : "";
      return [
        barCell(row, figure, rangeOf(row)),
        hasCounts && numberCell(count, "muted"),
        numberCell(markedBase(figure.base), "muted"),
      ];
    };
    return table(view, "bars", heads, bodies(heads.length, cellsOf));
  }

  function sideBySide(columns: Series[]) {
    const cellsOf = (row: Row) =>
      testedFigures(row, series).flatMap((figure, at) => {
        const column = series[at];
        return column && columns.includes(column)
          ? [barCell(row, figure, rangeOf(row), column.tally.answered)]
          : [];
      });
    return table(
      view,
      "bars several",
      columns.map((column) => seriesHead(view, column)),
      bodies(columns.length, cellsOf),
      onlyLabel,
    );
  }

  const perTable = Math.ceil(series.length / Math.ceil(series.length / COLUMNS_ON_PAPER));
  return html`${series.length > 1 ? chunk(series, perTable).map(sideBySide) : alone(series[0])}${leftToWorkbook(leftOut)}`;
}

/** As `comparisonTable`, but a split that would fill pages is folded away. */
export function foldedIfLong(view: View): Html {
  const isLong = view.tables.flatMap(({ rows }) => rows).length > MAX_ITEMS;
  return isLong && isSplit(view) ? allFigures(comparisonTable(view)) : comparisonTable(view);
}
