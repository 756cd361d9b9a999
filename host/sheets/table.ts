import { countOf } from "@/utils/format";

import { HostError } from "../host-error";
import { oneLine } from "../terminal/output";
import { cellText, columnLetters, headerKey, isRounded } from "./cells";
import type { Cell, Sheet, SheetRow } from "./sheet.types";
import { dateReadings } from "./written-dates";
import { findDecimalMark, numberReadings, type DecimalMark } from "./written-numbers";

const LISTED_PROBLEMS = 50;
const LONGEST_QUOTE = 60;
/** This is how Excel shows a number of 12 digits or more, and how it saves one in a CSV file. */
const SHORTENED_NUMBER = /^\d([.,]\d+)?E\+(1[1-9]|[2-9]\d)$/i;
const RETYPE = "format the column as text and enter it again";

export interface NumberRange {
  readonly min?: number;
  readonly max?: number;
}

const quote = (text: string) =>
  `"${text.length > LONGEST_QUOTE ? `${text.slice(0, LONGEST_QUOTE)}…` : text}"`;

/**
 * The rows under a header. A cell that cannot be read is recorded as a problem and counts as empty,
 * so that one run lists all problems. Call `throwIfProblems` before acting on any row.
 */
export class Table {
  /** The headers as they are written, without empty ones. */
  readonly columns: readonly string[];
  private readonly headers: readonly string[];
  private readonly indexes = new Map<string, number>();
  private readonly decimalMarks = new Map<string, DecimalMark | null>();
  private readonly causes = new Map<string, string>();

  constructor(
    /** The file, with the sheet's name if it has one. */
    readonly source: string,
    readonly header: SheetRow,
    readonly rows: readonly SheetRow[],
    private readonly delimiter: Sheet["delimiter"],
  ) {
    this.headers = header.cells.map(cellText);
    this.columns = this.headers.filter((name) => name !== "");
  }

  has(column: string): boolean {
    return this.indexOf(column) >= 0;
  }

  /** "" if the cell is empty or the sheet has no such column. */
  text(row: SheetRow, column: string): string {
    const cell = this.cell(row, column);
    if (typeof cell === "object" && "error" in cell)
      return this.report(row, column, `holds ${cell.error} instead of a value`) ?? "";
    const text = cellText(cell);
    if (typeof cell === "number" ? isRounded(cell) : SHORTENED_NUMBER.test(text))
      return this.report(row, column, `${quote(text)} has lost digits; ${RETYPE}`) ?? "";
    return text;
  }

  /** An id, a barcode or a phone number: text that a spreadsheet may have damaged. */
  code(row: SheetRow, column: string): string {
    const [cell, text] = [this.cell(row, column), this.text(row, column)];
    if (typeof cell === "object" && "date" in cell)
      return this.report(row, column, `was turned into the date ${text}; ${RETYPE}`) ?? "";
    return text;
  }

  number(row: SheetRow, column: string, range: NumberRange = {}): number | null {
    const { min = -Infinity, max = Infinity } = range;
    const [cell, text] = [this.cell(row, column), this.text(row, column)];
    if (text === "") return null;
    const refuse = (cause: string) => this.report(row, column, `${quote(text)} ${cause}`);

    const readings =
      typeof cell === "number" ? [{ mark: ".", value: Number(text) }] : numberReadings(text);
    if (readings.length === 0) return refuse("is not a number");
    const allowed = readings.filter(({ value }) => value >= min && value <= max);
    const isClear = readings.every(({ value }) => value === readings[0]?.value);
    const columnMark = isClear ? null : this.decimalMark(column);
    const [reading, other] = allowed.filter(({ mark }) => mark === (columnMark ?? mark));

    if (!reading) {
      const limits = [min > -Infinity && `at least ${min}`, max < Infinity && `at most ${max}`];
      return refuse(`must be ${limits.filter(Boolean).join(" and ")}`);
    }
    if (isClear || !other) return reading.value;
    return refuse(
      `can mean ${reading.value} or ${other.value}; leave out the thousands separator, or add a 0 to the decimals`,
    );
  }

  /** A day as "2027-03-04". */
  date(row: SheetRow, column: string): string | null {
    const text = this.text(row, column);
    if (text === "") return null;
    const [day, other] = dateReadings(text);
    if (day && !other) return day;
    const cause = day
      ? `can mean ${day} or ${other}; write it in that form`
      : "is not a date; write it like 2027-03-24";
    return this.report(row, column, `${quote(text)} ${cause}`);
  }

  /** Records a problem of a cell, or of a whole row. A cell keeps only its first problem. */
  report(row: SheetRow, column: string | null, cause: string): null {
    const place = this.place(row, column);
    if (!this.causes.has(place)) this.causes.set(place, cause);
    return null;
  }

  /** Such as `stores.csv: row 7, column C (due)`. */
  place(row: SheetRow, column: string | null): string {
    const inRow = `${this.source}: row ${row.number}`;
    if (column === null) return inRow;
    const index = this.indexOf(column);
    return `${inRow}, column ${index < 0 ? column : `${columnLetters(index)} (${this.headers[index]})`}`;
  }

  /** One line for each of the first problems, and one that counts the others. */
  problems(most = LISTED_PROBLEMS): string[] {
    const listed = [...this.causes].slice(0, most);
    const lines = listed.map(([place, cause]) => oneLine(`${place}: ${cause}`));
    const more = this.causes.size - lines.length;
    return more > 0 ? [...lines, `${this.source}: and ${countOf(more, "more problem")}`] : lines;
  }

  throwIfProblems(most?: number): void {
    if (this.causes.size > 0) throw new HostError(this.problems(most).join("\n"));
  }

  /** The cell as the file holds it. */
  cell(row: SheetRow, column: string): Cell {
    return row.cells[this.indexOf(column)] ?? "";
  }

  private indexOf(column: string): number {
    const known = this.indexes.get(column);
    if (known !== undefined) return known;
    const keys = this.headers.map(headerKey);
    const [index, last] = [keys.indexOf(headerKey(column)), keys.lastIndexOf(headerKey(column))];
    this.indexes.set(column, index);
    if (last !== index)
      this.report(this.header, column, `column ${columnLetters(last)} has the same name`);
    return index;
  }

  private decimalMark(column: string): DecimalMark | null {
    if (!this.decimalMarks.has(column)) {
      const cells = this.rows.map((row) => this.cell(row, column));
      const texts = cells.filter((cell) => typeof cell === "string").map(cellText);
      this.decimalMarks.set(column, findDecimalMark(texts, this.delimiter));
    }
    return this.decimalMarks.get(column) ?? null;
  }
}
