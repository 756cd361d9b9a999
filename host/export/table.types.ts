import type { ExportField, MissingReason } from "@/lib/engine";

export type GapReason = MissingReason | "skipped" | "file_missing";

/** Why something that was asked has no value. */
export interface Gap {
  readonly gap: GapReason;
}

/** Null is "not asked". */
export type Cell = string | number | Gap | null;
export type Row = readonly Cell[];

export interface Field {
  /** The same in every format, and a valid name in SPSS. */
  readonly name: string;
  readonly label: string;
  readonly kind: ExportField["kind"];
  readonly valueLabels: ReadonlyMap<string, string>;
  readonly question?: { readonly id: string; readonly type: string };
}

export interface Table {
  readonly name: string;
  readonly fields: readonly Field[];
}

export interface FilledTable extends Table {
  /** Can be read more than once. */
  rows(): AsyncIterable<Row>;
}

/** Writes one format's files into a folder. The first table has one row an interview. */
export type WriteTables = (tables: readonly FilledTable[], folder: string) => Promise<void>;
