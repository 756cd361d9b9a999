// The lines of tables.xlsx, apart from how they look.
import type { OptionView } from "@/lib/engine";

import {
  answeredIn,
  askedIn,
  gapsIn,
  groupColumns,
  seriesOf,
  totalColumn,
  type Banner,
  type Column,
  type ShownTopic,
} from "./comparisons";
import { testedFigures } from "./letters";
import type { Part, Row } from "./results.types";
import { countIn, marginOf, SMALL_BASE } from "./statistics";

/** More items than this are not set side by side, but get a table each. */
const MAX_ITEM_COLUMNS = 200;

export interface Line {
  readonly role: "heading" | "base" | "mark" | "count" | "share" | "mean" | "detail" | "letters";
  readonly label: string;
  /** One for each column. NaN and "" are empty. */
  readonly cells: readonly (string | number)[];
}

/** Columns under one heading. They are tested against one another, and not against other blocks. */
interface Block {
  readonly label: string;
  readonly columns: readonly Column[];
}

export interface CrossTable {
  readonly title: string;
  readonly blocks: readonly Block[];
  lines(): Line[];
}

function baseLines(label: string, role: Line["role"], bases: readonly number[]): Line[] {
  const marks = bases.map((base) => (base < SMALL_BASE ? "*" : ""));
  const warning: Line = { role: "mark", label: `* Base under ${SMALL_BASE}`, cells: marks };
  return [{ role, label, cells: bases }, ...(marks.includes("*") ? [warning] : [])];
}

function linesOf({ shown }: ShownTopic, blocks: readonly Block[]): Line[] {
  const columns = blocks.flatMap((block) => block.columns);
  let bases = columns.map(answeredIn);
  const lines = baseLines("Base", "base", bases);

  /** A base holds for the rows below it, so it is stated again wherever it changes. */
  function stateBases(label: string, next: number[]) {
    if (next.some((base, at) => base !== bases[at])) lines.push(...baseLines(label, "base", next));
    bases = next;
  }

  function addRow(part: Part, row: Row) {
    const figures = blocks.flatMap((block) => testedFigures(row, seriesOf(part, block.columns)));
    const add = (
      role: Line["role"],
      label: string,
      cellOf: (figure: (typeof figures)[number]) => string | number,
    ) => lines.push({ role, label, cells: figures.map(cellOf) });
    stateBases(
      "Base from here",
      figures.map(({ base }) => base),
    );
    if (row.format === "share") {
      add("count", row.label, countIn);
      add("share", "", ({ value }) => value);
    } else add("mean", row.unit ? `${row.label} (${row.unit})` : row.label, ({ value }) => value);
    if (figures.some(({ letters }) => letters.length > 0))
      add("letters", "", ({ letters }) => letters.join(" "));
    if (row.format !== "mean") return;
    add("detail", "Standard deviation", ({ variance }) => Math.sqrt(variance));
    add("detail", "95% interval, from", (figure) => figure.value - marginOf(figure));
    add("detail", "95% interval, to", (figure) => figure.value + marginOf(figure));
  }

  for (const { part, tables } of shown) {
    for (const table of tables) {
      const label = [part.title, table.label].filter(Boolean).join(": ");
      if (label) lines.push({ role: "heading", label, cells: [] });
      for (const row of table.rows) addRow(part, row);
    }
  }
  for (const { label, counts } of gapsIn(columns)) {
    stateBases("All who were asked", columns.map(askedIn));
    lines.push(
      { role: "count", label, cells: counts },
      { role: "share", label: "", cells: counts.map((count, at) => count / (bases[at] ?? 0)) },
    );
  }
  return lines;
}

/** One table, or in a loop one with the items side by side and then, if there are splits, one for each item. */
export function crossTablesOf(topic: ShownTopic, banners: readonly Banner[]): CrossTable[] {
  const { id, anchor, text, items, totals } = topic;
  const name = `${id}. ${text}${anchor === id ? "" : " (earlier version)"}`;
  const tableOf = (title: string, blocks: readonly Block[]) => ({
    title,
    blocks,
    lines: () => linesOf(topic, blocks),
  });
  const split = (item?: OptionView) =>
    tableOf(item ? `${name} – ${item.label}` : name, [
      { label: "", columns: [totalColumn(topic, item?.code)] },
      ...banners.map((banner) => ({
        label: banner.label,
        columns: groupColumns(topic, banner, item?.code),
      })),
    ]);
  if (!items?.length) return [split()];
  if (items.length > MAX_ITEM_COLUMNS) return items.map(split);
  return [
    tableOf(name, [{ label: "", columns: totals }]),
    ...(banners.length > 0 ? items.map(split) : []),
  ];
}
