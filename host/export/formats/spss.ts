import { writeFile } from "node:fs/promises";
import path from "node:path";

import type { WriteTables } from "../table.types";
import { cutToBytes } from "../unique-names";
import { writeCsvFile } from "./csv";
import { variablesOf, type SpssVariable } from "./spss-variables";

const LABEL_BYTES = { variable: 250, value: 120 };
const MAX_STRING_MISSING = 3;

/** In pieces, because a line of syntax may not be longer than 256 bytes. */
function literal(text: string): string {
  const pieces = text.replace(/[\s\p{Cc}]/gu, " ").match(/.{1,40}/gu) ?? [""];
  return pieces.map((piece) => `"${piece.replaceAll('"', '""')}"`).join(" +\n    ");
}

/** Drops the middle, since the end of a label names the option that tells it from its neighbours. */
function fitted(label: string, bytes: number): string {
  if (Buffer.byteLength(label) <= bytes) return literal(label);
  const reversed = (text: string) => Array.from(text).reverse().join("");
  const half = Math.floor((bytes - " ... ".length) / 2);
  return literal(`${cutToBytes(label, half)} ... ${reversed(cutToBytes(reversed(label), half))}`);
}

function* commandsFor({
  field,
  isString,
  format,
  missing,
  guarded,
}: SpssVariable): Generator<string> {
  const { name } = field;
  const value = (code: string | number) => (isString ? literal(String(code)) : code);

  yield `VARIABLE LABELS ${name}\n  ${fitted(field.label || name, LABEL_BYTES.variable)}.`;
  const labels = [
    ...field.valueLabels,
    ...missing.map(({ code, label }) => [code, label] as const),
  ];
  if (labels.length > 0) {
    const lines = labels.map(
      ([code, label]) => `\n  ${value(code)} ${fitted(label, LABEL_BYTES.value)}`,
    );
    yield `VALUE LABELS ${name}${lines.join("")}.`;
  }

  const codes = missing.map(({ code }) => code);
  if (codes.length > MAX_STRING_MISSING && !isString) {
    yield `MISSING VALUES ${name} (${Math.min(...codes)} THRU ${Math.max(...codes)}).`;
  } else if (codes.length > 0) {
    yield `MISSING VALUES ${name} (${codes.slice(0, MAX_STRING_MISSING).map(value).join(", ")}).`;
  }

  if (!isString) {
    yield `FORMATS ${name} (${format}).`;
    yield `VARIABLE LEVEL ${name} (${field.kind === "code" ? "NOMINAL" : "SCALE"}).`;
  }
  if (guarded) yield `IF (SUBSTR(${name}, 1, 1) = "'")\n  ${name} = SUBSTR(${name}, 2).`;
}

function syntaxFor(name: string, variables: readonly SpssVariable[]): string {
  // No line begins with a name, or PSPP would take a variable called "comment" for that command.
  const declarations = variables.map(
    ({ field, isString, format }) => ` ${field.name}\n    ${isString ? format : "F40.0"}`,
  );
  return [
    "\ufeff* Encoding: UTF-8.",
    `* Run it from any folder with: INSERT FILE="<this folder>/${name}.sps" CD=YES.`,
    "PRESERVE.\nSET DECIMAL=DOT.",
    `GET DATA /TYPE=TXT /FILE="${name}.spss.csv" /ENCODING="UTF8"`,
    `  /ARRANGEMENT=DELIMITED /DELCASE=LINE /FIRSTCASE=2 /DELIMITERS="," /QUALIFIER='"'`,
    `  /VARIABLES=${declarations.join("")}.`,
    ...variables.flatMap((variable) => ["", ...commandsFor(variable)]),
    "\nCACHE.\nEXECUTE.\nRESTORE.\n",
  ].join("\n");
}

export const writeSpss: WriteTables = async (tables, folder) => {
  for (const table of tables) {
    const variables = await variablesOf(table);
    await writeCsvFile(
      path.join(folder, `${table.name}.spss.csv`),
      table,
      (cell, column) => variables[column]?.encode(cell) ?? null,
    );
    await writeFile(path.join(folder, `${table.name}.sps`), syntaxFor(table.name, variables));
  }
};
