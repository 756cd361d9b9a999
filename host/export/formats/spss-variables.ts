import { GAP_LABELS, NOT_ASKED_LABEL } from "../gaps";
import { isNumeral } from "../numerals";
import type { Cell, Field, FilledTable, GapReason } from "../table.types";
import { FORMULA_START } from "./csv";

type Absence = GapReason | "not_asked";

/** In the order of their codes: -99, -98 and so on. */
const ABSENCES: readonly Absence[] = [
  "not_asked",
  "dont_know",
  "refused",
  "skipped",
  "unplayable",
  "file_missing",
];
const ABSENCE_LABELS = { ...GAP_LABELS, not_asked: NOT_ASKED_LABEL };

const MAX_STRING_BYTES = 32_767;
const MAX_DECIMALS = 6;
const CALENDAR_START_MS = Date.UTC(1582, 9, 14);

export interface SpssVariable {
  readonly field: Field;
  readonly isString: boolean;
  /** Such as `A40`, `F8.2` or `SDATE10`. */
  readonly format: string;
  /** The codes that occur in place of a value, lowest first. */
  readonly missing: readonly { readonly code: number; readonly label: string }[];
  /** Whether some text got an apostrophe in the CSV, which the syntax takes off again. */
  readonly guarded: boolean;
  encode(cell: Cell): string | number | null;
}

const needsGuard = (text: string) => FORMULA_START.test(text) || text.startsWith("'");

/** Watches a column's cells, since SPSS has to be told their type and width ahead of them. */
function createProfile(field: Field) {
  const codes = [...field.valueLabels.keys()];
  const absences = new Set<Absence>();
  let isString = field.kind === "text" || field.kind === "media" || !codes.every(isNumeral);
  let lowest = codes.filter(isNumeral).reduce((least, code) => Math.min(least, Number(code)), 0);
  let width = codes.reduce((most, code) => Math.max(most, Buffer.byteLength(code)), 8);
  let decimals = 0;
  let guarded = false;

  function see(cell: Cell): void {
    if (cell === null) {
      if (field.question) absences.add("not_asked");
    } else if (typeof cell === "object") {
      absences.add(cell.gap);
    } else {
      const text = String(cell);
      width = Math.max(width, Buffer.byteLength(text) + 1);
      if (typeof cell === "number" || isNumeral(text)) lowest = Math.min(lowest, Number(cell));
      if (typeof cell === "number") decimals = Math.max(decimals, text.split(".")[1]?.length ?? 0);
      else isString ||= field.kind !== "day" || Number.isNaN(Date.parse(cell));
      guarded ||= typeof cell === "string" && needsGuard(cell);
    }
  }

  function formatOf(): string {
    if (isString) return `A${Math.min(width, MAX_STRING_BYTES)}`;
    if (field.kind === "day") return "SDATE10";
    const shown = Math.min(decimals, MAX_DECIMALS);
    return `F${Math.min(width + shown, 40)}.${shown}`;
  }

  function variable(): SpssVariable {
    // Where real values reach -94, the codes move to -999, -998 and so on.
    let firstCode = -99;
    while (lowest < firstCode + ABSENCES.length) firstCode = firstCode * 10 - 9;
    const codeOf = (absence: Absence) => firstCode + ABSENCES.indexOf(absence);

    function encode(cell: Cell): string | number | null {
      if (cell === null) return field.question ? codeOf("not_asked") : null;
      if (typeof cell === "object") return codeOf(cell.gap);
      if (typeof cell === "number") return cell;
      if (!isString) return (Date.parse(cell) - CALENDAR_START_MS) / 1000;
      // SPSS ends a case at a line break, even inside quotes.
      return (needsGuard(cell) ? "'" : "") + cell.replace(/\r\n|\p{Cc}/gu, " ");
    }

    const missing = ABSENCES.filter((absence) => absences.has(absence)).map((absence) => ({
      code: codeOf(absence),
      label: ABSENCE_LABELS[absence],
    }));
    return { field, isString, format: formatOf(), missing, guarded, encode };
  }

  return { see, variable };
}

export async function variablesOf(table: FilledTable): Promise<SpssVariable[]> {
  const profiles = table.fields.map(createProfile);
  for await (const row of table.rows()) row.forEach((cell, column) => profiles[column]?.see(cell));
  return profiles.map((profile) => profile.variable());
}
