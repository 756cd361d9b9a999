import { existsSync } from "node:fs";
import path from "node:path";

import { countOf } from "@/utils/format";

import { HostError } from "../host-error";
import { cellText, headerKey } from "../sheets/cells";
import { eachSheet } from "../sheets/read-sheets";
import { readTable } from "../sheets/read-table";
import type { Sheet } from "../sheets/sheet.types";
import { Table } from "../sheets/table";
import { formRows, readColumn, type FormRow } from "./form-row";
import { parametersOf } from "./parameters";
import { readType } from "./row-types";

const FORM_LIMITS = { unpackedBytes: 50e6, surveyRows: 20_000 };

/** The sheets that are read, each with the columns of which one marks its header. */
const SHEETS = {
  survey: ["type"],
  choices: ["listname"],
  externalchoices: ["listname"],
  settings: ["formtitle", "formid", "defaultlanguage", "licensee"],
  quotas: ["when"],
  files: ["file"],
  phrases: ["name"],
  entities: ["listname", "dataset"],
};
type SheetName = keyof typeof SHEETS;

export interface Form {
  /** The workbook's name without its ending. */
  readonly name: string;
  rows(sheet: SheetName): readonly FormRow[];
  /** The CSV files that it names and that exist. */
  readonly files: ReadonlyMap<string, readonly FormRow[]>;
  readonly tables: readonly Table[];
  /** The path from the workbook to a file that it names. */
  locate(file: string): string;
}

const isSheetName = (name: string): name is SheetName => Object.hasOwn(SHEETS, name);

function rowsOf(file: string, { name, rows }: Sheet, marks: readonly string[]): FormRow[] {
  const isHeader = (cell: string) => marks.includes(readColumn(cell).key);
  const header = rows.find(({ cells }) => cells.map(cellText).some(isHeader)) ?? rows[0];
  const below = rows.filter((row) => header && row.number > header.number);
  return formRows(header && new Table(`${file}, sheet "${name}"`, header, below, undefined));
}

const FILE_IN_EXPRESSION = /(?:pulldata|instance)\s*\(\s*['"‘“]([^'"’”]+?)(?:\.csv)?['"’”]/gi;

/** Each file, with the column by which its header is found under a title. */
function filesNamedIn(survey: readonly FormRow[]): Map<string, string[]> {
  const files = new Map<string, string[]>();
  for (const row of survey) {
    readType(row.text("type"))?.lists.forEach((name, at) => {
      if (/\.(csv|xlsx)$/i.test(name))
        files.set(name, [(at === 0 && parametersOf(row).get("value")) || "name"]);
    });
    for (const cell of row.source.cells) {
      for (const [, name] of cellText(cell).matchAll(FILE_IN_EXPRESSION))
        if (!files.has(`${name}.csv`)) files.set(`${name}.csv`, []);
    }
  }
  return files;
}

export async function readForm(file: string): Promise<Form> {
  const sheets = new Map<SheetName, FormRow[]>();
  const found = eachSheet(
    file,
    (all) => all.filter(({ name }) => isSheetName(headerKey(name))),
    FORM_LIMITS.unpackedBytes,
  );
  for await (const sheet of found) {
    const name = headerKey(sheet.name);
    if (name === "survey" && sheet.rows.length > FORM_LIMITS.surveyRows)
      throw new HostError(
        `${file}: is too large: the limit is ${countOf(FORM_LIMITS.surveyRows, "row")} on the survey sheet`,
      );
    if (isSheetName(name)) sheets.set(name, rowsOf(file, sheet, SHEETS[name]));
  }
  const survey = sheets.get("survey");
  if (!survey) throw new HostError(`${file}: is not an XLSForm: it has no sheet "survey"`);
  if (!survey.some((row) => row.text("type")))
    throw new HostError(`${file}, sheet "survey": no row has anything in a column "type"`);

  const { dir, name } = path.parse(file);
  // ODK keeps a form's files in a folder of this name.
  const folders = ["", `${name}-media/`, "media/"];
  const exists = (ref: string) => existsSync(path.resolve(dir, ref));
  const locate = (named: string) => folders.map((folder) => folder + named).find(exists) ?? named;

  const files = new Map<string, FormRow[]>();
  for (const [named, required] of filesNamedIn(survey)) {
    // A form may come from a client, so it reads only what lies beside it.
    if (named !== path.basename(named) || !exists(locate(named))) continue;
    files.set(named, formRows(await readTable(path.join(dir, locate(named)), { required })));
  }
  const tables = [...sheets.values(), ...files.values()].flatMap(([row]) => row?.table ?? []);
  return { name, tables, rows: (sheet) => sheets.get(sheet) ?? [], files, locate };
}
