import type { z } from "zod";
import type { AnswerDetails } from "../interview/content.types";
import type { Random } from "../ordering/random";
import type { PhraseKey } from "../phrases";
import type { Slots } from "../text/catalogue.types";
import type { NumberLimit, Text } from "../schema/fields.schema";
import type { ColumnType } from "../schema/option.schema";
import type { Summary } from "./summary.types";

export interface OptionView {
  readonly code: string;
  /** Translated and filled in; never markup. */
  readonly label: string;
  /** In a matrix of opposites, the other end of the row. */
  readonly oppositeLabel?: string;
  readonly imageRef?: string;
  readonly exclusive?: boolean;
  /** Asks for text when chosen. */
  readonly other?: boolean;
  /** The heading of its group. Options of one group follow one another. */
  readonly heading?: string;
}

/** Everything after `type` is set only on the typed columns of a matrix. */
export interface ColumnView extends OptionView {
  readonly type?: ColumnType;
  readonly options?: readonly OptionView[];
  readonly min?: number;
  readonly max?: number;
  readonly decimals?: number;
  readonly unit?: string;
  readonly onlyIf?: string;
  readonly optional?: boolean;
}

/** A question as one respondent gets it: lists filtered and ordered, params resolved. */
export interface Asked<Params = unknown> {
  readonly id: string;
  readonly required: boolean;
  readonly options: readonly OptionView[];
  readonly columns: readonly ColumnView[];
  readonly mediaRefs: readonly string[];
  readonly params: Params;
}

/**
 * Every param that is a text, an expression or a file must pass through this. That is how an
 * interview translates and calculates it, `check` examines it, and publishing finds its files.
 */
export interface ParamResolver {
  text(text: Text): string;
  text(text: Text | undefined): string | undefined;
  /** Undefined also when it is taken from an answer that is not there. */
  number(limit: NumberLimit | undefined): number | undefined;
  day(limit: string | undefined): string | undefined;
  time(limit: string | undefined): string | undefined;
  file(ref: string | undefined): string | undefined;
}

/** Why Next refuses an answer. */
export interface AnswerProblem {
  readonly phrase: PhraseKey;
  readonly slots?: Slots;
  /** Put ahead of the message, such as a row's label. */
  readonly where?: string;
  /** How many decimals the numbers in `slots` are written with. */
  readonly decimals?: number;
  /** Next asks for more, but what is there is true, so a break-off keeps it. */
  readonly isTrueSoFar?: boolean;
  /** The options or rows to point out. */
  readonly codes?: readonly string[];
}

/** The message of the check that each row breaks, by the row's code. A hard check wins over a soft one. */
export type RowNotes = Readonly<Record<string, { readonly text: string; readonly warn: boolean }>>;

/** Why no respondent could answer the question, such as `params.min`, `5 is above max 3`. */
export interface DefinitionProblem {
  readonly property: string;
  readonly cause: string;
  /** The question can be answered, but not quite as it is written. */
  readonly isWarning?: boolean;
}

export type ExportCell = string | number | null;

export interface ExportField {
  /** Added to the question's id, as in `Q9_3` and `Q4_3_x`. Empty for its only column. */
  readonly name: string;
  /** Added to the question's text. */
  readonly label: string;
  /** `media` is a media id, which the export replaces with the file's name. */
  readonly kind: "number" | "code" | "text" | "day" | "media";
  /** Its values are in an order, but the steps between them need not be equal. */
  readonly ordinal?: boolean;
  readonly valueLabels?: readonly { readonly code: string; readonly label: string }[];
}

type Shown = AnswerDetails & { readonly columnOrder?: readonly string[] };

export interface ExportColumn<Value = unknown> extends ExportField {
  /** The option and the column that it belongs to. It is "not asked" if either was not offered. */
  readonly option?: string;
  readonly column?: string;
  /** False where the rest of the answer meant that this part was not asked. */
  applies?(value: Value, shown: Shown): boolean;
  read(value: Value, details: AnswerDetails): ExportCell;
}

/** A long table, with a row for each mark or sample. Its cells follow `fields`. */
export interface ExportTable<Value = unknown> {
  readonly name: string;
  readonly fields: readonly ExportField[];
  rows(value: Value, shown?: Shown): readonly (readonly ExportCell[])[];
}

/**
 * What a value is to conditions, texts and selections.
 * `codes` are chosen options, `byOption` is keyed by option code (`Q5.rowCode`), `list` can only
 * be counted, and `{ fields }` is an object with those keys (`Q5.recognized`). With `holdMarks`,
 * each field is a list of marks that is counted by itself.
 */
export type ValueKind =
  | "code"
  | "codes"
  | "number"
  | "text"
  | "day"
  | "time"
  | "byOption"
  | "list"
  | { readonly fields: readonly string[]; readonly holdMarks?: boolean };

export interface QuestionType<Written, Params, Value> {
  /** One line for the host's editor. */
  readonly description: string;
  /** The first questionnaire format that has it. Left out for format 1. */
  readonly format?: number;
  /** A `z.strictObject`, each key with a `.describe()`. A second list is `columns: columnList`. */
  readonly params: z.ZodType<Written, object>;
  resolve(params: Written, resolver: ParamResolver): Params;
  /** `check` refuses a question with fewer. With `media` set, even to 0, the type shows its own. */
  readonly needs?: {
    readonly options?: number;
    readonly columns?: number;
    readonly media?: number;
  };
  /**
   * Reports limits that no answer can meet. It sees all options, but no limit that an answer sets.
   */
  checkDefinition?(question: Asked<Params>, isFiltered: boolean): readonly DefinitionProblem[];
  /** Earlier answers have set limits that nothing can meet, so the question is skipped. */
  allowsNoAnswer?(params: Params): boolean;
  /** Adds what this respondent is shown to the params, drawn from the seed. Null skips the question. */
  design?(question: Asked<Params>, seed: number): Params | null;

  /** The shape of a value, unfinished ones included, since every answer is saved as given. */
  readonly value: z.ZodType<Value>;
  readonly kind: ValueKind;
  /** It only shows its text, so an interview stores nothing for it. */
  readonly takesNoAnswer?: boolean;
  /** A measurement: its value cannot be cleared, preset or carried. */
  readonly measured?: boolean;
  /** Every answer of this type identifies the respondent, as if the question were `personal`. */
  readonly personal?: boolean;
  /** Has a text field for an option marked `other`. */
  readonly asksOther?: boolean;
  /** Its codes are in order of rank, so `Q5.a` reads as a place and not as yes or no. */
  readonly ranksOptions?: boolean;
  /** What the row of an option holds until it is given something. Such a row is not chosen. */
  readonly emptyRow?: number;
  /** One tap gives the whole answer, so `autoNext` may turn the page. */
  readonly takesOneTap?: boolean;
  /** Its rows are dragged along the page, which needs a scroll view of its own. */
  readonly dragsRows?: boolean;
  /** It shows the messages of `rowChecks` in its rows. */
  readonly checksRows?: boolean;
  /** The valid value that is nearest to a number from `presetFrom`. */
  fromNumber?(number: number, params: Params): Value;
  /** Spells out the short form in which a `replay` case may give the answer. */
  fromScript?(scripted: unknown, question: Asked<Params>): unknown;
  /** Tidies a value as it is given. */
  accept?(value: Value, question: Asked<Params>): Value;
  /** Leaves out the options and columns that are no longer offered. */
  prune?(value: Value, question: Asked<Params>): Value | null;
  /** The form that conditions read and that is sent. Null, `""`, `[]` and `{}` are unanswered. */
  settle?(value: Value, question: Asked<Params>): Value | null;
  /** Run by Next on every value, as it was given. The engine has dealt with `required`. */
  check(value: Value, question: Asked<Params>): AnswerProblem | null;
  /**
   * Run by Next when there is no value. If it returns null, a required question gets the usual
   * message.
   */
  unanswered?(question: Asked<Params>): AnswerProblem | null;
  /** Whether an edit takes back something given before, and so counts as a change. */
  replaces?(before: Value, after: Value): boolean;
  mediaIds?(value: Value): readonly string[];
  /** A value that `check` accepts. */
  random(question: Asked<Params>, random: Random): Value;

  /** Sees all options, in the file's order. */
  exportColumns(question: Asked<Params>): readonly ExportColumn<Value>[];
  exportTable?(question: Asked<Params>): ExportTable<Value>;
  /** Its options get a row each in a long table, in place of columns of their own. */
  exportsLong?(params: Params): boolean;
  /** How a report shows it. With no summary, a client sees neither it nor what is derived from it. */
  summary(question: Asked<Params>): readonly Summary<Value>[];
}
