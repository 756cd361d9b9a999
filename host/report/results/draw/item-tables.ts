import { chunk, uniqBy } from "es-toolkit/array";

import { html, type Html } from "../../page/html";
import type { FigureTable, Row, View } from "../results.types";
import { barCell, columnHead, numberCell, rangesFor, rowHead, shadeOf } from "./cells";
import { figureText, markedBase } from "./figure-text";
import { COLUMNS_ON_PAPER, firstItems, table } from "./tables";

/** Light enough that every cell of a grid has dark text. */
const DEEPEST_SHADE = 0.5;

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
        style="${!row.isKey && shadeOf(view.colors.accent, (DEEPEST_SHADE * value) / most || 0)}"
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
