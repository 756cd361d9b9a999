// The records are those of "System File Format" in the GNU PSPP Developers Guide.
import { format as formatDate } from "date-fns/format";

import { sum } from "@/lib/engine/numbers";

import {
  MOST_LISTED_MISSING,
  setsOf,
  SHORT_STRING_BYTES,
  type SpssFormat,
  type SpssValue,
  type SpssVariable,
} from "./spss-variables";

/** Data is stored in units of 8 bytes. A number takes one. */
export const UNIT_BYTES = 8;
export const COMPRESSION_BIAS = 100;

const FORMAT_CODES = { A: 1, F: 5, DATETIME: 22, SDATE: 39 };
const LEVEL_CODES = { NOMINAL: 1, ORDINAL: 2, SCALE: 3 };
const RECORD = { variable: 2, labels: 3, labelled: 4, extension: 7, end: 999 };
const EXTENSION = {
  integers: 3,
  floats: 4,
  sets: 7,
  display: 11,
  names: 13,
  veryLongStrings: 14,
  encoding: 20,
  longStringLabels: 21,
  longStringMissing: 22,
};
const SEGMENT = { width: 255, counted: 252 };
const MISSING_RANGE = -2;
const UTF8_CODE_PAGE = 65_001;

interface NamedVariable extends SpssVariable {
  /** The name in the records that allow only 8 bytes. No real name contains an @. */
  readonly shortName: string;
}

export const unitsOf = (width: number) => Math.max(1, Math.ceil(width / UNIT_BYTES));

/** A string of more than 255 bytes is stored as several variables. A number has the width 0. */
export function segmentWidths({ type, width }: SpssFormat): number[] {
  if (type !== "A") return [0];
  const full = width <= SEGMENT.width ? 0 : Math.ceil(width / SEGMENT.counted) - 1;
  return [...new Array<number>(full).fill(SEGMENT.width), width - full * SEGMENT.counted];
}

// Typed arrays are little-endian on every system that the tool runs on.
const ints = (values: readonly number[]) => Buffer.from(Int32Array.from(values).buffer);
const floats = (values: readonly number[]) => Buffer.from(Float64Array.from(values).buffer);

function padded(text: string, bytes: number): Buffer {
  const buffer = Buffer.alloc(bytes, " ");
  buffer.write(text);
  return buffer;
}

const withLength = (bytes: Buffer) => [ints([bytes.length]), bytes];
const unit = (value: SpssValue) =>
  typeof value === "number" ? floats([value]) : padded(value, UNIT_BYTES);
const isLongString = ({ format }: SpssVariable) =>
  format.type === "A" && format.width > SHORT_STRING_BYTES;

function header(units: number, cases: number): Buffer[] {
  const [layout, compressed, noWeight] = [2, 1, 0];
  return [
    padded("$FL2@(#) SPSS DATA FILE Fieldlark", 64),
    ints([layout, units, compressed, noWeight, cases]),
    floats([COMPRESSION_BIAS]),
    padded(formatDate(new Date(), "dd MMM yyHH:mm:ss"), 84),
  ];
}

function variableRecords(variable: NamedVariable): Buffer[] {
  const { shortName, label, format, missing } = variable;
  const isRange = missing.length > MOST_LISTED_MISSING;
  const listed = isLongString(variable) ? [] : missing;
  const declared = isRange ? [...missing.slice(0, 1), ...missing.slice(-1)] : listed;
  const labelBytes = Buffer.byteLength(label);
  const continuation = [ints([RECORD.variable, -1, 0, 0, 0, 0]), padded("", UNIT_BYTES)];

  return segmentWidths(format).flatMap((width, segment) => {
    const shown =
      (FORMAT_CODES[format.type] << 16) | ((width || format.width) << 8) | format.decimals;
    const start =
      segment === 0
        ? [
            ints([RECORD.variable, width, 1, isRange ? MISSING_RANGE : declared.length]),
            ints([shown, shown]),
            padded(shortName, UNIT_BYTES),
            ints([labelBytes]),
            padded(label, Math.ceil(labelBytes / 4) * 4),
            ...declared.map(unit),
          ]
        : [
            ints([RECORD.variable, width, 0, 0, shown, shown]),
            padded(shortName + (segment - 1).toString(36).toUpperCase(), UNIT_BYTES),
          ];
    return [...start, ...new Array<Buffer[]>(unitsOf(width) - 1).fill(continuation).flat()];
  });
}

function valueLabelRecords(variable: SpssVariable, firstUnit: number): Buffer[] {
  const { valueLabels } = variable;
  if (valueLabels.length === 0 || isLongString(variable)) return [];
  const labels = valueLabels.flatMap(([value, label]) => {
    const bytes = Buffer.byteLength(label);
    return [unit(value), Buffer.of(bytes), padded(label, unitsOf(bytes + 1) * UNIT_BYTES - 1)];
  });
  return [
    ints([RECORD.labels, valueLabels.length]),
    ...labels,
    ints([RECORD.labelled, 1, firstUnit]),
  ];
}

function longStringLabels({ name, format, valueLabels }: SpssVariable): Buffer[] {
  if (valueLabels.length === 0) return [];
  const labels = valueLabels.flatMap(([value, label]) => [
    ...withLength(padded(String(value), format.width)),
    ...withLength(Buffer.from(label)),
  ]);
  return [...withLength(Buffer.from(name)), ints([format.width, valueLabels.length]), ...labels];
}

function longStringMissing({ name, missing }: SpssVariable): Buffer[] {
  if (missing.length === 0) return [];
  const values = [Buffer.of(missing.length), ints([UNIT_BYTES]), ...missing.map(unit)];
  return [...withLength(Buffer.from(name)), ...values];
}

function extension(subtype: number, parts: readonly (Buffer | string)[], itemBytes = 1): Buffer[] {
  const data = Buffer.concat(parts.map((part) => Buffer.from(part)));
  if (data.length === 0) return [];
  return [ints([RECORD.extension, subtype, itemBytes, data.length / itemBytes]), data];
}

function extensionRecords(variables: readonly NamedVariable[]): Buffer[] {
  const [version, anyMachine, ieee, compression, littleEndian] = [[20, 0, 0], -1, 1, 1, 2];
  const integers = [...version, anyMachine, ieee, compression, littleEndian, UTF8_CODE_PAGE];
  const [systemMissing, lowest] = [-Number.MAX_VALUE, -1.7976931348623155e308];
  const sets = setsOf(variables).map(({ name, label, members }) => {
    const names = members.map(({ shortName }) => shortName.toLowerCase()).join(" ");
    return `${name}=D1 1 ${Buffer.byteLength(label)} ${label} ${names}\n`;
  });
  const display = variables.flatMap(({ format, level }) => {
    const [columns, alignRight] = [Math.min(format.width, 32), Number(format.type !== "A")];
    return segmentWidths(format).flatMap(() => [LEVEL_CODES[level], columns, alignRight]);
  });
  const names = variables.map(({ shortName, name }) => `${shortName}=${name}`).join("\t");
  const longStrings = variables.filter(isLongString);
  const veryLong = longStrings
    .filter(({ format }) => format.width > SEGMENT.width)
    .map(({ shortName, format }) => `${shortName}=${String(format.width).padStart(5, "0")}\0\t`);

  return [
    extension(EXTENSION.integers, [ints(integers)], 4),
    extension(EXTENSION.floats, [floats([systemMissing, Number.MAX_VALUE, lowest])], 8),
    extension(EXTENSION.sets, sets),
    extension(EXTENSION.display, [ints(display)], 4),
    extension(EXTENSION.names, [names]),
    extension(EXTENSION.veryLongStrings, veryLong),
    extension(EXTENSION.encoding, ["UTF-8"]),
    extension(EXTENSION.longStringLabels, longStrings.flatMap(longStringLabels)),
    extension(EXTENSION.longStringMissing, longStrings.flatMap(longStringMissing)),
  ].flat();
}

/** All of an SPSS data file that comes before the first case. */
export function savDictionary(described: readonly SpssVariable[], cases: number): Buffer {
  const variables = described.map((variable, index) => ({
    ...variable,
    shortName: `@${index.toString(36).toUpperCase().padStart(4, "0")}`,
  }));
  let units = 0;
  const labels = variables.flatMap((variable) => {
    const firstUnit = units + 1;
    units += sum(segmentWidths(variable.format).map(unitsOf));
    return valueLabelRecords(variable, firstUnit);
  });
  return Buffer.concat([
    ...header(units, cases),
    ...variables.flatMap(variableRecords),
    ...labels,
    ...extensionRecords(variables),
    ints([RECORD.end, 0]),
  ]);
}
