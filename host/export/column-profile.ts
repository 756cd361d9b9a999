import { toDay } from "@/lib/engine/days";

import { syntaxGuardCount } from "./formula-guard";
import { codeCell, isNumeral } from "./numerals";
import type { Cell, ColumnProfile, Field, FilledField, Row } from "./table.types";

const MOST_DECIMALS = 6;

function noteNumber(profile: ColumnProfile, value: number): void {
  if (value < profile.lowest) profile.lowest = value;
  if (value > profile.highest) profile.highest = value;
  if (Number.isInteger(value)) return;
  const text = String(value);
  const decimals = Math.min(text.split(".")[1]?.length ?? MOST_DECIMALS, MOST_DECIMALS);
  profile.decimals = Math.max(profile.decimals, decimals);
  profile.mostBytes = Math.max(profile.mostBytes, text.length);
}

function noteText({ kind, profile }: FilledField, text: string): void {
  if (kind === "moment") return;
  profile.isText ||= kind !== "day" || toDay(text) === null;
  profile.mostBytes = Math.max(profile.mostBytes, Buffer.byteLength(text));
  profile.mostGuards = Math.max(profile.mostGuards, syntaxGuardCount(text));
  if (text.startsWith("-") && isNumeral(text)) noteNumber(profile, Number(text));
}

function noteCell(field: FilledField, cell: Cell = null): void {
  if (typeof cell === "number") noteNumber(field.profile, cell);
  else if (cell === null) field.profile.hasNull = true;
  else if (typeof cell === "string") noteText(field, cell);
  else field.profile.gaps.add(cell.gap);
}

/** A column's codes count even if nobody chose them, so its type does not change between exports. */
export function withProfile(field: Field): FilledField {
  const profile: ColumnProfile = {
    isText: field.kind === "text" || field.kind === "media",
    mostBytes: 0,
    mostGuards: 0,
    lowest: 0,
    highest: 0,
    decimals: 0,
    hasNull: false,
    gaps: new Set(),
  };
  const filled = { ...field, profile };
  for (const code of field.valueLabels.keys()) noteCell(filled, codeCell(code));
  return filled;
}

export function addToProfiles(fields: readonly FilledField[], row: Row): void {
  fields.forEach((field, column) => noteCell(field, row[column]));
}
