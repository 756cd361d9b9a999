import { own, sameJson } from "../../records";
import type { AnswerProblem, Asked, ExportColumn, OptionView } from "../question-type.types";

export function forEveryItem<Entry>(
  items: readonly OptionView[],
  entryOf: (index: number) => Entry,
): Record<string, Entry> {
  return Object.fromEntries(items.map((item, index) => [item.code, entryOf(index)]));
}

export function itemsWithout(
  value: Readonly<Record<string, unknown>> | null,
  items: readonly OptionView[],
): OptionView[] {
  return items.filter((item) => own(value, item.code) === undefined);
}

/** A required question needs every item. An optional one accepts any number of them. */
export function checkEveryItem(
  value: Readonly<Record<string, unknown>>,
  { required, options }: Asked,
  phrase: AnswerProblem["phrase"],
): AnswerProblem | null {
  const codes = required ? itemsWithout(value, options).map((item) => item.code) : [];
  return codes.length > 0 ? { phrase, slots: { count: codes.length }, codes } : null;
}

export function numberForEachItem(
  items: readonly OptionView[],
  whenAbsent: number | null,
): ExportColumn<Readonly<Record<string, number>>>[] {
  return items.map(({ code, label }) => ({
    name: code,
    label,
    kind: "number",
    option: code,
    read: (value) => own(value, code) ?? whenAbsent,
  }));
}

/** Answering one more item does not count as a changed answer. */
export function changesAnItem<Entry>(
  before: Readonly<Record<string, Entry>>,
  after: Readonly<Record<string, Entry>>,
): boolean {
  return Object.entries(before).some(([code, entry]) => !sameJson(entry, own(after, code)));
}
