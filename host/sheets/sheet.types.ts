/** A cell that Excel shows as a date or a time: "2027-03-04", "2027-03-04 14:05" or "14:05". */
export interface DateCell {
  readonly date: string;
}

/** A cell without a usable value, such as a formula that gives `#N/A`. */
export interface ErrorCell {
  readonly error: string;
}

/** An empty cell is "". A formula is its result. Every cell of a CSV file is text. */
export type Cell = string | number | boolean | DateCell | ErrorCell;

export interface SheetRow {
  /** The number that a spreadsheet shows beside the row, counted from 1. */
  readonly number: number;
  /** Empty cells at the end of the row may be left out. */
  readonly cells: readonly Cell[];
}

export interface Sheet {
  /** Empty for a CSV file. */
  readonly name: string;
  /** What separates the cells of a CSV file. */
  readonly delimiter?: string;
  /** Empty rows are left out. */
  readonly rows: readonly SheetRow[];
}
