import { z } from "zod";
import type { Random } from "../../ordering/random";
import { keyword, name } from "../../schema/fields.schema";
import type {
  AnswerProblem,
  Asked,
  DefinitionProblem,
  ExportColumn,
  ExportField,
  OptionView,
} from "../question-type.types";
import { isOffered } from "../toolkit";
import { AXES, AXIS_LABELS } from "./spot";

const MOST_MARKS = 100;
const MOST_RANDOM_MARKS = 3;

export const MARK_COLORS = ["green", "red", "blue", "yellow", "purple", "orange"] as const;

interface Coded {
  readonly code?: string;
}

export const maxMarks = z.int().min(1).max(MOST_MARKS).default(10).describe("The most marks.");

export const markColors = z
  .record(name, keyword(MARK_COLORS))
  .default({})
  .describe(`A colour for each option's code, from: ${MARK_COLORS.join(", ")}.`);

export function unknownColorCodes({
  params,
  options,
}: Asked<{ colors: Record<string, string> }>): DefinitionProblem[] {
  return Object.keys(params.colors)
    .filter((code) => !isOffered(code, options))
    .map((code) => ({ property: "params.colors", cause: `no option has the code ${code}` }));
}

/** Keeps the marks whose kind is offered. It returns the same list if all are. */
export function keepOfferedMarks<Mark extends Coded>(marks: Mark[], kinds: readonly OptionView[]) {
  const kept = marks.filter(({ code }) => code === undefined || isOffered(code, kinds));
  return kept.length === marks.length ? marks : kept;
}

export function markWithoutKind(
  marks: readonly Coded[],
  kinds: readonly OptionView[],
): AnswerProblem | null {
  const found = kinds.length > 0 && marks.some(({ code }) => code === undefined);
  return found ? { phrase: "invalidAnswer" } : null;
}

export function tooManyMarks(marks: readonly unknown[], count: number): AnswerProblem | null {
  return marks.length > count ? { phrase: "tooManyMarks", slots: { count } } : null;
}

export function randomKind(kinds: readonly OptionView[], random: Random): Coded {
  return kinds.length > 0 ? { code: random.pick(kinds).code } : {};
}

export function randomMarks<Mark>(most: number, random: Random, make: () => Mark): Mark[] {
  return Array.from({ length: random.int(1, Math.min(most, MOST_RANDOM_MARKS)) }, make);
}

/** How many marks there are in all, and of each kind. The marks themselves go into a long table. */
export function markCounts<Value>(
  kinds: readonly OptionView[],
  marksOf: (value: Value) => readonly Coded[],
): ExportColumn<Value>[] {
  return [
    { name: "marks", label: "Marks", kind: "number", read: (value) => marksOf(value).length },
    ...kinds.map(({ code, label }): ExportColumn<Value> => ({
      name: `${code}_marks`,
      label: `Marks: ${label}`,
      kind: "number",
      option: code,
      read: (value) => marksOf(value).filter((mark) => mark.code === code).length,
    })),
  ];
}

export const SPOT_FIELDS = AXES.map((axis): ExportField => ({
  name: axis,
  label: AXIS_LABELS[axis],
  kind: "number",
}));

export const kindField = (kinds: readonly OptionView[]): ExportField => ({
  name: "code",
  label: "Kind of mark",
  kind: "code",
  valueLabels: kinds,
});
