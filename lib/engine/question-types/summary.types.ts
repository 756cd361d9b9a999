// How a question's answers are summed up for a report. These are only descriptions: the counting
// and the charts are in host/report, and never reach the app.
import type { NumberScale } from "./number-scale";
import type { OptionView } from "./question-type.types";
import type { MARK_COLORS } from "./touch/marks";

interface Spot {
  readonly x: number;
  readonly y: number;
}

interface Mark extends Spot {
  readonly width?: number;
  readonly height?: number;
  readonly code?: string;
  readonly comment?: string;
}

interface MarkedWords {
  readonly start: number;
  readonly text: string;
  readonly code?: string;
}

interface Pens {
  readonly options: readonly OptionView[];
  readonly colors: Readonly<Record<string, (typeof MARK_COLORS)[number]>>;
}

export interface Measure<Value = unknown> {
  readonly code: string;
  readonly label: string;
  /** It reads 1 or 0, and is shown as a percentage. */
  readonly isShare?: boolean;
  readonly unit?: string;
  /** From the worst value to the best. */
  readonly range?: readonly [number, number];
  /** A list stands for several observations of one respondent. */
  read(value: Value, option: string): number | readonly number[] | null | undefined;
}

export interface SummaryKinds<Value = unknown> {
  /** The share who chose each option. */
  choices: {
    readonly options: readonly OptionView[];
    readonly several?: boolean;
    chosen(value: Value): readonly string[];
  };
  /** The share who chose each column, in the row of each option. */
  grid: {
    readonly options: readonly OptionView[];
    readonly columns: readonly OptionView[];
    readonly several?: boolean;
    /** Its columns cannot be the points of a scale. */
    readonly isUnordered?: boolean;
    chosen(value: Value): Readonly<Record<string, unknown>>;
  };
  /** The distribution and the mean of a number, or of one for each option. */
  numbers: {
    readonly options?: readonly OptionView[];
    /** With a `step`, it is a rating scale, which has a top two. */
    readonly scale?: NumberScale & { readonly minLabel?: string; readonly maxLabel?: string };
    readonly noPromoterScore?: boolean;
    readonly unit?: string;
    read(value: Value, option: string): number | undefined;
  };
  /** Means and shares, for the whole answer or for each option. */
  measures: {
    readonly options?: readonly OptionView[];
    readonly measures: readonly Measure<Value>[];
    /** Sorts the options by the first measure. */
    readonly best?: "highest" | "lowest";
    /** The options that this answer tells of, if they are not those that were offered. */
    codes?(value: Value): readonly string[];
  };
  /** Days or times of day, in periods of a fitting length. */
  periods: { read(value: Value): string };
  texts: {
    readonly options?: readonly OptionView[];
    texts(value: Value): readonly { readonly text: string; readonly option?: string }[];
  };
  /** A heat map over the question's picture, for each pen. */
  marks: Pens & { marks(value: Value): readonly Mark[] };
  passage: Pens & { readonly passage: string; marks(value: Value): readonly MarkedWords[] };
  /** Each option at its mean place. */
  places: {
    readonly options: readonly OptionView[];
    readonly axes?: Readonly<Record<keyof Spot, { readonly low?: string; readonly high?: string }>>;
    spots(value: Value): Readonly<Record<string, Spot>>;
  };
  /** The mean rating along a film's time. */
  curve: {
    readonly scale: NumberScale;
    samples(value: Value): readonly { readonly t: number; readonly value: number | null }[];
  };
  /** The share who had recognised a stimulus, by the answer's `timingMs`. */
  recognition: { recognized(value: Value): boolean };
}

export type SummaryOf<Kind extends keyof SummaryKinds, Value = unknown> = {
  [Each in Kind]: SummaryKinds<Value>[Each] & {
    readonly kind: Each;
    /** Tells apart a question's summaries of one kind, in every version of the questionnaire. */
    readonly code?: string;
    readonly title?: string;
  };
}[Kind];

export type Summary<Value = unknown> = SummaryOf<keyof SummaryKinds, Value>;
