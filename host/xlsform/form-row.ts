import { headerKey } from "../sheets/cells";
import type { SheetRow } from "../sheets/sheet.types";
import type { Table } from "../sheets/table";

/** Older and longer names of XLSForm's columns. */
const ALIASES = new Map(
  Object.entries({
    command: "type",
    caption: "label",
    relevance: "relevant",
    calculate: "calculation",
    constraintmsg: "constraintmessage",
    constrainingmessage: "constraintmessage",
    requiredmsg: "requiredmessage",
    count: "repeatcount",
    idstring: "formid",
  }),
);

export interface FormColumn {
  readonly header: string;
  /** The header in lower case, without its language, spaces and underscores. */
  readonly key: string;
  /** As written after `::`, or "" for a column without one. */
  readonly language: string;
}

export function readColumn(header: string): FormColumn {
  const bare = header
    .replace(/^((bind|media|control|jr)\s*::?\s*)+/i, "")
    .replace(/^(params|theme|loop)\s*::?/i, "$1.");
  const [name = "", ...language] = bare.split(/\s*::?\s*/);
  const key = headerKey(name);
  return { header, key: ALIASES.get(key) ?? key, language: language.join(":") };
}

/** One row of a sheet of an XLSForm. A column is named as in XLSForm's own documentation. */
export class FormRow {
  /** The columns in which this row has something. */
  readonly columns: readonly FormColumn[];

  constructor(
    readonly table: Table,
    readonly source: SheetRow,
    columns: readonly FormColumn[],
  ) {
    this.columns = columns.filter(({ header }) => table.cell(source, header) !== "");
  }

  /** The cell's text in its first language, or "". */
  text(column: string): string {
    return this.translations(column)[0]?.[1] ?? "";
  }

  /** Pairs of a language, as the header names it, and the text. */
  translations(column: string): [language: string, text: string][] {
    return this.find(column)
      .map(({ header, language }): [string, string] => [
        language,
        this.table.text(this.source, header),
      ])
      .filter(([, text]) => text !== "");
  }

  /** The header as it is written. */
  header(column: string): string {
    return this.find(column)[0]?.header ?? column;
  }

  /** Such as `form.xlsx, sheet "survey": row 7, column E (relevant)`. */
  place(column: string | null): string {
    return this.table.place(this.source, column && this.header(column));
  }

  private find(column: string): FormColumn[] {
    const key = headerKey(column);
    return this.columns.filter((found) => found.key === key);
  }
}

export function formRows(table: Table | undefined): FormRow[] {
  const columns = table?.columns.map(readColumn) ?? [];
  return table?.rows.map((row) => new FormRow(table, row, columns)) ?? [];
}
