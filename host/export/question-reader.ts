import {
  own,
  type DescribedQuestion,
  type ExportCell,
  type ExportColumn,
  type ExportField,
  type OptionView,
} from "@/lib/engine";
import { codesOfPath, pathText } from "@/lib/engine/round-path";
import { questionType } from "@/lib/engine/question-types";
import { CHOSEN_LABELS } from "@/lib/engine/question-types/toolkit";
import { sameJson } from "@/lib/engine/records";

import type { ListedAnswer } from "../fieldwork/listed-orders";
import {
  claimPlaces,
  joined,
  type FileCell,
  type RowWriter,
  type VersionTables,
} from "./column-places";
import { codeCell } from "./numerals";
import type { Slot, TableBuilder, VersionTag } from "./table-builder";
import type { Cell, ResponseSet } from "./table.types";

/** Puts an answer into its columns. False when they cannot hold all of it. */
export type AnswerReader = (answer: ListedAnswer, writer: RowWriter) => boolean;

interface AnswerColumn extends Omit<ExportColumn, "read" | "applies"> {
  applies?(value: unknown, answer: ListedAnswer): boolean;
  read(value: unknown, answer: ListedAnswer): ExportCell;
}

interface Place {
  readonly question: DescribedQuestion;
  readonly round: OptionView | undefined;
  readonly version: VersionTag;
}

/** A question may have a column for each of thousands of options, and each column asks. */
const shownSets = new WeakMap<readonly string[], ReadonlySet<string>>();

function wasOffered(code: string | undefined, shown: readonly string[] | undefined): boolean {
  if (code === undefined || !shown) return true;
  const codes = shownSets.get(shown) ?? new Set(shown);
  shownSets.set(shown, codes);
  return codes.has(code);
}

function cellOf(value: ExportCell, kind: ExportField["kind"], fileCell: FileCell): Cell {
  if (typeof value !== "string") return value;
  if (kind === "media") return fileCell(value);
  return kind === "code" ? codeCell(value) : value;
}

function otherTextColumn({ code, label }: OptionView): AnswerColumn {
  return {
    name: `${code}_text`,
    label: `${label} (text)`,
    kind: "text",
    option: code,
    applies: (_value, answer) => own(answer.other, code) !== undefined,
    read: (_value, answer) => own(answer.other, code) ?? null,
  };
}

function answerCell(
  column: AnswerColumn,
  answer: ListedAnswer,
  value: unknown,
  fileCell: FileCell,
): Cell {
  const offered =
    wasOffered(column.option, answer.order) && wasOffered(column.column, answer.columnOrder);
  if (!offered) return null;
  if (value === null) return { gap: answer.missing ?? "skipped" };
  if (column.applies?.(value, answer) === false) return null;

  const cell = cellOf(column.read(value, answer), column.kind, fileCell);
  // An unused photo column is not a skipped answer.
  return cell === null && column.kind !== "media" ? { gap: "skipped" } : cell;
}

/** A multiple choice is one set. In a grid with several answers in a row, each row is one. */
function responseSet(column: AnswerColumn, { question, round }: Place): ResponseSet | undefined {
  if (column.valueLabels !== CHOSEN_LABELS) return undefined;
  const row = column.column ? question.options.find(({ code }) => code === column.option) : null;
  return {
    name: joined("_", question.id, round?.code, row?.code),
    label: joined(" – ", question.text, round?.label, row?.label),
  };
}

function wideReader(table: TableBuilder, place: Place) {
  const { question, round, version } = place;
  const { id, type, text, options, exportColumns } = question;
  const otherTexts = options.filter((option) => option.other).map(otherTextColumn);
  const placed = [...exportColumns, ...otherTexts].map((column) => ({
    column,
    slot: table.slot({
      ...column,
      name: joined("_", id, round?.code, column.name),
      label: joined(" – ", text, round?.label, column.label),
      group: `question ${id}`,
      identity: [round?.code, column.option, column.column],
      question: { id, type },
      set: responseSet(column, place),
      version,
    }),
  }));

  return (row: Cell[], [answer, value]: [ListedAnswer, unknown], { fileCell }: RowWriter) => {
    for (const { column, slot } of placed)
      row[slot.index] = answerCell(column, answer, value, fileCell);
  };
}

function longReader({ named, version }: VersionTables, question: DescribedQuestion) {
  const { id, type, exportTable } = question;
  if (!exportTable) return undefined;

  const table = named(`${id}_${exportTable.name}`);
  const key = (name: string, label: string): Slot =>
    table.slot({ name, label, kind: "text", group: "key", version });
  const interviewSlot = key("interview_id", "Interview");
  const roundSlot = question.loop && key("round", "Loop round");
  const placed = exportTable.fields.map((field) => ({
    kind: field.kind,
    slot: table.slot({ ...field, group: "values", question: { id, type }, version }),
  }));

  return (answer: ListedAnswer, value: unknown, writer: RowWriter) => {
    for (const values of exportTable.rows(value, answer)) {
      const row = writer.addRow(table);
      row[interviewSlot.index] = answer.interviewId;
      if (roundSlot) row[roundSlot.index] = pathText(answer.round) ?? null;
      placed.forEach(({ kind, slot }, position) => {
        row[slot.index] = cellOf(values[position] ?? null, kind, writer.fileCell);
      });
    }
  };
}

function usesOnlyKnownCodes(
  question: DescribedQuestion,
  { other = {} }: ListedAnswer,
  value: unknown,
) {
  const type = questionType(question.type);
  const takesText = (code: string) =>
    question.options.some((option) => option.other && option.code === code);
  const pruned = value !== null && type.prune ? type.prune(value, question) : value;
  return sameJson(pruned, value) && Object.keys(other).every(takesText);
}

/** Claims the columns of one question in one version. */
export function createAnswerReader(
  tables: VersionTables,
  question: DescribedQuestion,
): AnswerReader {
  const { version } = tables;
  const shape = questionType(question.type).value.nullable();
  const readWide = claimPlaces(tables, question, (table, round) =>
    wideReader(table, { question, round, version }),
  );
  const readLong = longReader(tables, question);

  return (answer, writer) => {
    const parsed = shape.safeParse(answer.value);
    if (!parsed.success || !readWide(codesOfPath(answer.round), [answer, parsed.data], writer))
      return false;
    if (parsed.data !== null) readLong?.(answer, parsed.data, writer);
    return usesOnlyKnownCodes(question, answer, parsed.data);
  };
}
