import { entryOf } from "../../maps";
import { GAP_LABELS, NOT_ASKED_LABEL } from "../gaps";
import type { Cell, FilledField, FilledTable, GapReason, ResponseSet, Row } from "../table.types";
import { createNamer, cutToBytes } from "../unique-names";

type Absence = GapReason | "not_asked";

/** In the order of their codes: -99, -98 and so on. */
const ABSENCES: readonly Absence[] = [
  "not_asked",
  "dont_know",
  "refused",
  "skipped",
  "unplayable",
  "file_missing",
  "interrupted",
];
const ABSENCE_LABELS = { ...GAP_LABELS, not_asked: NOT_ASKED_LABEL };

export const SHORT_STRING_BYTES = 8;
export const MAX_STRING_BYTES = 32_767;
/** A variable can list three missing values. Only a numeric one can declare a range instead. */
export const MOST_LISTED_MISSING = 3;
const LABEL_BYTES = { variable: 250, value: 120 };
const CALENDAR_START_MS = Date.UTC(1582, 9, 14);
const REASON_SUFFIX = "__why";
const NAME_BYTES = 64;

export type SpssValue = string | number;

export interface SpssFormat {
  readonly type: "A" | "F" | "SDATE" | "DATETIME";
  readonly width: number;
  readonly decimals: number;
}

/** The description from which both the syntax and the data file are written. */
export interface SpssVariable {
  readonly name: string;
  readonly label: string;
  /** The values of an `A` variable are strings, and all others are numbers. */
  readonly format: SpssFormat;
  readonly level: "NOMINAL" | "ORDINAL" | "SCALE";
  readonly valueLabels: readonly (readonly [SpssValue, string])[];
  /** The codes that occur in place of a value, lowest first. More than three mean a range. */
  readonly missing: readonly SpssValue[];
  readonly set?: ResponseSet;
  readonly mostGuards: number;
  read(row: Row): SpssValue | null;
}

/** Shortens a label in the middle, since its end names the option. */
function fitLabel(text: string, bytes: number): string {
  const label = text.replace(/[\s\p{Cc}]/gu, " ");
  if (Buffer.byteLength(label) <= bytes) return label;
  const reversed = (part: string) => Array.from(part).reverse().join("");
  const half = Math.floor((bytes - " ... ".length) / 2);
  return `${cutToBytes(label, half)} ... ${reversed(cutToBytes(reversed(label), half))}`;
}

function formatOf({ kind, profile }: FilledField): SpssFormat {
  const { decimals, lowest, highest } = profile;
  const digits = Math.max(...[lowest, highest].map((limit) => String(Math.trunc(limit)).length));
  if (profile.isText) {
    const width = Math.max(SHORT_STRING_BYTES, profile.mostBytes, digits);
    return { type: "A", width: Math.min(width, MAX_STRING_BYTES), decimals: 0 };
  }
  if (kind === "day") return { type: "SDATE", width: 10, decimals: 0 };
  if (kind === "moment") return { type: "DATETIME", width: 20, decimals: 0 };
  return { type: "F", width: Math.min(Math.max(8, digits + 1) + decimals, 40), decimals };
}

function levelOf({ kind, ordinal, valueLabels, profile }: FilledField): SpssVariable["level"] {
  if (profile.isText) return "NOMINAL";
  if (ordinal) return "ORDINAL";
  return kind === "code" || valueLabels.size > 0 ? "NOMINAL" : "SCALE";
}

/** Where real values reach the usual codes, they move to -999, -998 and so on. */
function firstMissingCode({ profile }: FilledField): number {
  // A missing value of a string has at most 8 bytes.
  const lowestCode = profile.isText ? -9_999_999 : -999_999_999_999_999;
  let code = -99;
  while (profile.lowest < code + ABSENCES.length && code > lowestCode) code = code * 10 - 9;
  return code;
}

function absenceOf({ question }: FilledField, cell: Cell = null): Absence | null {
  if (cell === null) return question ? "not_asked" : null;
  return typeof cell === "object" ? cell.gap : null;
}

const absencesIn = ({ profile, question }: FilledField) =>
  ABSENCES.filter((absence) =>
    absence === "not_asked" ? profile.hasNull && question : profile.gaps.has(absence),
  );

/** The absences past `mostMissing` share the last code that can be declared as missing. */
function variableOf(field: FilledField, column: number, mostMissing: number): SpssVariable {
  const { isText, mostGuards } = field.profile;
  const typed = (value: SpssValue) => (isText ? String(value) : Number(value));
  const firstCode = firstMissingCode(field);
  const absences = absencesIn(field);

  const codes = new Map<Absence | null, SpssValue>();
  const missingLabels = new Map<SpssValue, string[]>();
  absences.forEach((absence, at) => {
    const coded = absences[Math.min(at, mostMissing - 1)] ?? absence;
    const code = typed(firstCode + ABSENCES.indexOf(coded));
    codes.set(absence, code);
    entryOf(missingLabels, code, () => []).push(ABSENCE_LABELS[absence]);
  });
  const valueLabels = [
    ...field.valueLabels,
    ...Array.from(missingLabels, ([code, labels]) => [code, labels.join(" / ")] as const),
  ];

  return {
    name: field.name,
    label: fitLabel(field.label || field.name, LABEL_BYTES.variable),
    format: formatOf(field),
    level: levelOf(field),
    valueLabels: valueLabels.map(([code, text]) => [
      typed(code),
      fitLabel(text, LABEL_BYTES.value),
    ]),
    missing: [...missingLabels.keys()],
    set: field.set,
    mostGuards,
    read(row) {
      const cell = row[column];
      if (typeof cell === "number") return isText ? String(cell) : cell;
      if (typeof cell !== "string") return codes.get(absenceOf(field, cell)) ?? null;
      return isText ? cell : (Date.parse(cell) - CALENDAR_START_MS) / 1000;
    },
  };
}

/** Keeps apart the absences that a string variable had to give one code. */
function reasonVariable(field: FilledField, column: number, name: string): SpssVariable {
  const codeOf = (absence: Absence) => ABSENCES.indexOf(absence) - 99;
  return {
    name,
    label: `Why ${field.name} has no value`,
    format: { type: "F", width: 8, decimals: 0 },
    level: "NOMINAL",
    valueLabels: absencesIn(field).map((absence) => [codeOf(absence), ABSENCE_LABELS[absence]]),
    missing: [],
    mostGuards: 0,
    read(row) {
      const absence = absenceOf(field, row[column]);
      return absence && codeOf(absence);
    },
  };
}

export function variablesOf(
  table: FilledTable,
  { mostMissingInLongStrings = MOST_LISTED_MISSING } = {},
): SpssVariable[] {
  const stemOf = createNamer(NAME_BYTES - REASON_SUFFIX.length);
  return table.fields.flatMap((field, column) => {
    const { type, width } = formatOf(field);
    const inStrings = width > SHORT_STRING_BYTES ? mostMissingInLongStrings : MOST_LISTED_MISSING;
    const mostMissing = type === "A" ? inStrings : Infinity;
    const variable = variableOf(field, column, mostMissing);
    if (absencesIn(field).length <= mostMissing) return variable;
    return [variable, reasonVariable(field, column, stemOf(field.name) + REASON_SUFFIX)];
  });
}

/** The multiple-response sets. SPSS needs at least two variables in one. */
export function setsOf<Variable extends SpssVariable>(variables: readonly Variable[]) {
  const sets = new Map<ResponseSet, Variable[]>();
  for (const variable of variables)
    if (variable.set) entryOf(sets, variable.set, () => []).push(variable);
  return [...sets]
    .filter(([, members]) => members.length > 1)
    .map(([{ name, label }, members]) => ({
      name: `$${name}`,
      label: fitLabel(label, LABEL_BYTES.variable),
      members,
    }));
}
