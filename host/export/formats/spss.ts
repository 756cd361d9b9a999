import { writeFile } from "node:fs/promises";
import path from "node:path";

import { guardForSyntax } from "../formula-guard";
import type { WriteTables } from "../table.types";
import { writeCsvFile, type CsvColumn } from "./csv";
import {
  MAX_STRING_BYTES,
  MOST_LISTED_MISSING,
  setsOf,
  variablesOf,
  type SpssValue,
  type SpssVariable,
} from "./spss-variables";

/** A text is written in pieces, because a line of syntax may not be longer than 256 bytes. */
function literal(value: SpssValue): string {
  if (typeof value === "number") return String(value);
  const pieces = value.replace(/[\s\p{Cc}]/gu, " ").match(/.{1,40}/gu) ?? [""];
  return pieces.map((piece) => `"${piece.replaceAll('"', '""')}"`).join(" +\n    ");
}

function* commandsFor(variable: SpssVariable): Generator<string> {
  const { name, label, format, level, valueLabels, missing, mostGuards } = variable;
  yield `VARIABLE LABELS ${name}\n  ${literal(label)}.`;
  if (valueLabels.length > 0) {
    const lines = valueLabels.map(([value, text]) => `\n  ${literal(value)} ${literal(text)}`);
    yield `VALUE LABELS ${name}${lines.join("")}.`;
  }
  if (missing.length > MOST_LISTED_MISSING)
    yield `MISSING VALUES ${name} (${missing[0]} THRU ${missing.at(-1)}).`;
  else if (missing.length > 0) yield `MISSING VALUES ${name} (${missing.map(literal).join(", ")}).`;

  if (format.type !== "A") {
    const decimals = format.type === "F" ? `.${format.decimals}` : "";
    yield `FORMATS ${name} (${format.type}${format.width}${decimals}).`;
    yield `VARIABLE LEVEL ${name} (${level}).`;
  } else if (mostGuards > 0) {
    yield `IF (SUBSTR(${name}, 1, 1) = "'")\n  ${name} = SUBSTR(${name}, 2).`;
    yield `IF (INDEX(${name}, ";'") > 0)\n  ${name} = REPLACE(${name}, ";'", ";").`;
  }
}

function syntaxFor(table: string, variables: readonly SpssVariable[]): string {
  // No line begins with a name, or PSPP would take a variable called "comment" for that command.
  const declarations = variables.map(({ name, format, mostGuards }) => {
    const width = Math.min(format.width + mostGuards, MAX_STRING_BYTES);
    return ` ${name}\n    ${format.type === "A" ? `A${width}` : "F40.0"}`;
  });
  const sets = setsOf(variables).map(({ name, label, members }) => {
    const names = members.map((member) => member.name).join("\n    ");
    return `\nMRSETS /MDGROUP NAME=${name}\n  LABEL=${literal(label)}\n  VARIABLES=${names} VALUE=1.`;
  });
  return [
    "\ufeff* Encoding: UTF-8.",
    `* Run it from any folder with: INSERT FILE="<this folder>/${table}.sps" CD=YES.`,
    "PRESERVE.\nSET DECIMAL=DOT.",
    `GET DATA /TYPE=TXT /FILE="${table}.spss.csv" /ENCODING="UTF8"`,
    `  /ARRANGEMENT=DELIMITED /DELCASE=LINE /FIRSTCASE=2 /DELIMITERS="," /QUALIFIER='"'`,
    `  /VARIABLES=${declarations.join("")}.`,
    ...variables.flatMap((variable) => ["", ...commandsFor(variable)]),
    ...sets,
    "\nCACHE.\nEXECUTE.\nRESTORE.\n",
  ].join("\n");
}

const csvColumn = ({ name, read }: SpssVariable): CsvColumn => ({
  name,
  read(row) {
    const value = read(row);
    return typeof value === "string" ? guardForSyntax(value) : value;
  },
});

export const writeSpss: WriteTables = async ({ tables }, folder) => {
  for (const table of tables) {
    const variables = variablesOf(table);
    const file = path.join(folder, table.name);
    await writeCsvFile(`${file}.spss.csv`, variables.map(csvColumn), table.rows());
    await writeFile(`${file}.sps`, syntaxFor(table.name, variables));
  }
};
