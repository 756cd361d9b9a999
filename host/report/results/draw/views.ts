// Ways to narrow and turn a view before it is drawn.
import type { Row, Series, View } from "../results.types";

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

/** Whether its series are the groups of a split, and not everybody or a loop's items. */
export const isSplit = ({ series }: Pick<View, "series">) => series.some(({ letter }) => letter);

/** Turns a loop's items into the tables of one series, as the options of a question are. */
export function seriesAsTables(view: View): View {
  const rows = view.tables.flatMap((table) => table.rows);
  const tables = view.series.map(({ tally, ...item }) => ({
    ...item,
    rows: rows.map((row) => ({ ...row, read: () => row.read(tally) })),
  }));
  return { ...view, tables, series: [view.series[0]] };
}

/** The series that get a picture each. Everybody's picture stands above those of a split already. */
export function panelSeries({ series }: View): Series[] {
  if (series.length === 1) return [{ ...series[0], label: "" }];
  return series.filter(
    ({ letter, tally }) => tally.answered > 0 && (letter || !isSplit({ series })),
  );
}
