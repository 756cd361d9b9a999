import { chunk, uniqBy } from "es-toolkit/array";

import { countOf } from "@/utils/format";

import { html, type Html } from "../../page/html";
import { scrollingTable, tiles, type Tile } from "../../page/parts";
import { testedFigures } from "../letters";
import type { FigureTable, Row, Series, View } from "../results.types";
import { countIn } from "../statistics";
import { barCell, columnHead, numberCell, rangesFor, rowHead, shadeOf } from "./cells";
import { figureText, intervalText, markedBase, wholeText } from "./figure-text";

/** What fits across a sheet of paper. Further columns go into another table. */
const COLUMNS_ON_PAPER = 7;
const MAX_LINES = 150;
const MAX_ITEMS = 40;
const MAX_PANELS = 24;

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

export const onlyRows = (view: View, isKept: (row: Row) => unknown): View => ({
  ...view,
  tables: view.tables.map((table) => ({ ...table, rows: table.rows.filter(isKept) })),
});

/** One table of each table's first figure, such as every product's mean. */
export function firstRows(view: View, label = view.tables[0]?.rows[0]?.label ?? ""): View {
  const rows = view.tables.flatMap(({ rows, ...item }) =>
    rows.slice(0, 1).map((row) => ({ ...row, ...item, isKey: false })),
  );
  return { ...view, tables: [{ label, rows }] };
}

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
) =>
  scrollingTable(
    name,
    html`<thead>
        <tr>
          <td></td>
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
    ${pictures.thumbnail(imageRef)}<bdi>${label}</bdi>
    <small>${letter && html`<b>${letter}</b> `}n&nbsp;=&nbsp;${markedBase(tally.answered)}</small>
  </th>`;

/** Bars with their figures: a line for each row, and a column for each series. */
export function comparisonTable(view: View): Html {
  const { series } = view;
  const { kept, leftOut } = withinLimit(view.tables);
  const rangeOf = rangesFor(
    kept.flatMap(({ rows }) => rows),
    series,
  );

  const bodies = (width: number, cellsOf: (row: Row) => (Html | false)[]) =>
    kept.map(({ label, rows }) => {
      const heading =
        label &&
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
      columnHead("Result"),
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
    );
  }

  const perTable = Math.ceil(series.length / Math.ceil(series.length / COLUMNS_ON_PAPER));
  return html`${series.length > 1 ? chunk(series, perTable).map(sideBySide) : alone(series[0])}${leftToWorkbook(leftOut)}`;
}

/** For one series whose tables are about the same items: a line for each item, and a column for each table. */
export function measuresTable(view: View): Html {
  const { tables, series } = view;
  const [{ tally }] = series;
  const items = uniqBy(
    tables.flatMap(({ rows }) => rows),
    ({ code }) => code,
  );
  return firstItems(items, (first) =>
    chunk([...tables], COLUMNS_ON_PAPER).map((columns) => {
      const cells = columns.map(({ rows }) => {
        const shown = first.map((item) => rows.find(({ code }) => code === item.code));
        const rangeOf = rangesFor(
          shown.flatMap((row) => row ?? []),
          series,
        );
        return shown.map((row) =>
          row ? barCell(row, row.read(tally), rangeOf(row), tally.answered) : html`<td>–</td>`,
        );
      });
      const lines = first.map(
        (item, at) =>
          html`<tr>
            ${rowHead(view, item)}${cells.map((column) => column[at])}
          </tr>`,
      );
      return table(
        view,
        "bars several",
        columns.map(({ label }) => columnHead(label)),
        lines,
      );
    }),
  );
}

/** For one series whose tables have the same rows: a line for each table, shaded by its shares. */
export function shadedGrid(view: View): Html {
  const [{ tally }] = view.series;
  return firstItems(view.tables, (first) => {
    const all = first.flatMap(({ rows }) => rows);
    const keyOf = ({ code, label }: Row) => code ?? label;
    const columns = uniqBy(all, keyOf).sort((a, b) => Number(a.isKey ?? 0) - Number(b.isKey ?? 0));
    const most = all.reduce(
      (top, row) => Math.max(top, (!row.isKey && row.read(tally).value) || 0),
      0,
    );
    function cellOf(row: Row | undefined) {
      if (!row) return html`<td>–</td>`;
      const { value } = row.read(tally);
      return html`<td
        style="${!row.isKey && shadeOf(view.colors.accent, (0.85 * value) / most || 0)}"
      >
        ${figureText(row, value)}
      </td>`;
    }
    const baseOf = ({ rows }: FigureTable) => {
      const bases = rows.map((row) => row.read(tally).base);
      return [...new Set([Math.min(...bases), Math.max(...bases)])].map(markedBase).join(" to ");
    };
    return chunk(columns, COLUMNS_ON_PAPER + 3).map((some) => {
      const lines = first.map((line) => {
        const cells = some.map((column) =>
          cellOf(line.rows.find((row) => keyOf(row) === keyOf(column))),
        );
        return html`<tr>
          ${rowHead(view, line)}${cells}${numberCell(baseOf(line), "muted")}
        </tr>`;
      });
      return table(
        view,
        "shaded",
        [...some.map(({ label }) => columnHead(label)), columnHead("Base", "number")],
        lines,
      );
    });
  });
}

/** The series that get a picture each. Everybody's picture stands above those of a split already. */
export function panelSeries({ series }: View): Series[] {
  if (series.length === 1) return [{ ...series[0], label: "" }];
  const isSplit = series.some(({ letter }) => letter);
  return series.filter(({ letter, tally }) => tally.answered > 0 && (letter || !isSplit));
}

export const swatch = (color: string | undefined) =>
  color && html`<i class="swatch" style="background:${color}"></i>`;

interface Panel {
  readonly title: string;
  readonly color?: string;
  readonly detail?: string;
  draw(): Html;
}

/** Pictures side by side, each with its caption. */
export function panels(all: readonly Panel[]): Html {
  const figures = all.slice(0, MAX_PANELS).map(({ title, color, detail, draw }) => {
    const caption = html`<figcaption>
      ${title && html`<b>${swatch(color)}<bdi>${title}</bdi></b>`} <span>${detail}</span>
    </figcaption>`;
    return html`<figure>${(title || detail) && caption}${draw()}</figure>`;
  });
  const note =
    all.length > MAX_PANELS &&
    html`<p class="note">These are the first ${MAX_PANELS} of ${all.length} pictures.</p>`;
  return html`<div class="panels">${figures}</div>
    ${note}`;
}
