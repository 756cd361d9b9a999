import type { ExportField, MissingReason } from "@/lib/engine";

export type GapReason = MissingReason | "skipped" | "file_missing";

/** Why something that was asked has no value. */
export interface Gap {
  readonly gap: GapReason;
}

/** Null is "not asked". */
export type Cell = string | number | Gap | null;
export type Row = readonly Cell[];

/** A `moment` is a date with a time, written as in `2027-03-28T12:00:00.000Z`. */
export type FieldKind = ExportField["kind"] | "moment";

/** The columns of one multiple choice, which SPSS can tabulate together. */
export interface ResponseSet {
  readonly name: string;
  readonly label: string;
}

export interface Field {
  /** The same in every format, and a valid name in SPSS. */
  readonly name: string;
  readonly label: string;
  readonly kind: FieldKind;
  readonly ordinal?: boolean;
  readonly valueLabels: ReadonlyMap<string, string>;
  readonly question?: { readonly id: string; readonly type: string };
  /** The fields of one set share this object. */
  readonly set?: ResponseSet;
}

export interface Table {
  readonly name: string;
  readonly fields: readonly Field[];
}

/** What a column turned out to hold. SPSS and Excel need to know it before the first row. */
export interface ColumnProfile {
  /** If one value is text, such as the code `01`, then the code `10` is written as text too. */
  isText: boolean;
  mostBytes: number;
  /** The most apostrophes that one text needs so that no spreadsheet runs it. */
  mostGuards: number;
  lowest: number;
  highest: number;
  decimals: number;
  hasNull: boolean;
  readonly gaps: Set<GapReason>;
}

export interface FilledField extends Field {
  readonly profile: ColumnProfile;
}

export interface FilledTable extends Table {
  readonly fields: readonly FilledField[];
  readonly rowCount: number;
  rows(): AsyncIterable<Row>;
}

export interface FilledDataSet {
  /** The first has one row for each interview. */
  readonly tables: readonly FilledTable[];
  readonly codebook: FilledTable;
}

/** Writes one format's files into a folder. */
export type WriteTables = (dataSet: FilledDataSet, folder: string) => Promise<void>;
