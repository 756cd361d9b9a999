// Turns what was counted into the columns that the page and the workbook both show.
import { sumBy } from "es-toolkit/math";

import type { OptionView } from "@/lib/engine";
import { countOf } from "@/utils/format";

import { GAP_LABELS } from "../../export/gaps";
import { columnLetters } from "../../sheets/cells";
import { EVERYBODY, NO_ITEM, type Cell, type Results, type TopicResult } from "./collect-results";
import { kindOf } from "./kinds";
import type { FigureTable, Labelled, Part, Series } from "./results.types";
import type { Split } from "./splits";
import { VARIABLE } from "./subjects";
import { Tally } from "./tally";
import { partKey } from "./topics";

export interface Column extends Labelled {
  readonly letter?: string;
  /** Undefined if nobody in it was asked. */
  readonly cell?: Cell;
}

/** A split with the groups that were found. Their letters run on from one split to the next. */
export interface Banner extends Pick<Split, "name" | "label"> {
  readonly groups: readonly { readonly group: OptionView; readonly letter: string }[];
}

export interface ShownTopic extends TopicResult {
  /** The items that anybody was asked about. */
  readonly items?: readonly OptionView[];
  /** Everybody, or in a loop everybody for each item. */
  readonly totals: readonly Column[];
  readonly shown: readonly { readonly part: Part; readonly tables: readonly FigureTable[] }[];
}

const GAPS = { ...GAP_LABELS, unreadable: "Not readable" };

export function bannersOf({ splits }: Results): Banner[] {
  let next = 0;
  return splits.map(({ name, label, groups }) => ({
    name,
    label,
    groups: groups().map((group) => ({ group, letter: columnLetters(next++) })),
  }));
}

export const seriesOf = (part: Part, columns: readonly Column[]): Series[] =>
  columns.map(({ cell, ...column }) => ({
    ...column,
    tally: cell?.tallies.get(partKey(part)) ?? new Tally(),
  }));

export const totalColumn = ({ cells }: TopicResult, item = NO_ITEM): Column => ({
  label: EVERYBODY.label,
  cell: cells.get(item)?.get(EVERYBODY),
});

export const groupColumns = (
  { cells }: TopicResult,
  { groups }: Banner,
  item = NO_ITEM,
): Column[] =>
  groups.map(({ group, letter }) => ({
    label: group.label,
    letter,
    cell: cells.get(item)?.get(group),
  }));

function showTopic(topic: TopicResult): ShownTopic {
  const items = topic.items?.filter(({ code }) => topic.cells.has(code));
  const totals = items?.map(({ code, label, imageRef }) => ({
    ...totalColumn(topic, code),
    label,
    imageRef,
  })) ?? [totalColumn(topic)];
  const shown = topic.parts.flatMap((part) => {
    const tallies = seriesOf(part, totals).map(({ tally }) => tally);
    const tables = kindOf(part)
      .tables(part, tallies)
      .map((table) => ({
        ...table,
        rows: table.rows
          .filter((row) => tallies.some((tally) => row.read(tally).base > 0))
          .map((row) => (topic.isRepeated ? { ...row, isRepeated: true } : row)),
      }))
      .filter(({ rows }) => rows.length > 0);
    return tables.length > 0 ? { part, tables } : [];
  });
  return { ...topic, items, totals, shown };
}

/** A variable with no figures is left out, and so is an earlier form of a question that nobody got. */
export const shownTopics = ({ topics }: Results): ShownTopic[] =>
  topics
    .map(showTopic)
    .filter(({ type, shown, anchor, id, cells }) =>
      type === VARIABLE ? shown.length > 0 : anchor === id || cells.size > 0,
    );

export const answeredIn = ({ cell }: Column) => cell?.answered ?? 0;
export const askedIn = (column: Column) =>
  answeredIn(column) + sumBy([...(column.cell?.gaps ?? [])], ([, count]) => count);

/** The reasons for which anybody gave no value, such as "Don't know", with a count for each column. */
export const gapsIn = (columns: readonly Column[]) =>
  Object.entries(GAPS)
    .map(([reason, label]) => ({
      label,
      counts: columns.map(({ cell }) => cell?.gaps.get(reason) ?? 0),
    }))
    .filter(({ counts }) => counts.some(Boolean));

/** Who is in a topic's base, in words. */
export function baseText(
  { totals, items, isRepeated, type }: ShownTopic,
  completes: number,
): string {
  const [answered, asked] = [sumBy([...totals], answeredIn), sumBy([...totals], askedIn)];
  if (asked === 0) return "0, as nobody was asked";
  if (items) return `${countOf(answered, "answer")} about ${countOf(items.length, "item")}`;
  if (isRepeated)
    return `${countOf(answered, "answer")} from ${countOf(totals[0]?.cell?.interviews ?? 0, "interview")}`;
  const respondents = countOf(answered, "respondent");
  if (answered < asked)
    return `${respondents} who answered, of ${asked.toLocaleString("en")} asked`;
  return asked === completes || type === VARIABLE
    ? respondents
    : `${respondents} who ${asked === 1 ? "was" : "were"} asked`;
}
