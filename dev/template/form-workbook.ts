import { Workbook, type DataValidation, type Worksheet } from "exceljs";

import { QUESTION_TYPE_NAMES } from "@/lib/engine";
import { questionType } from "@/lib/engine/question-types";

import { columnLetters } from "@/host/sheets/cells";

import { helpRows, ODK_TYPES } from "./help";

/** The first row of each sheet is its header. */
export type FormSheets = Record<string, readonly (readonly (string | number | null)[])[]>;

const ROWS_WITH_DROP_DOWNS = 5_000;
const WIDE_COLUMN =
  /^(label|hint|relevant|constraint|calculation|choice_filter|description|closingText|form_title|when)/;

const OWN_TYPES = QUESTION_TYPE_NAMES.map((name) => {
  const { options = 0, columns = 0 } = questionType(name).needs ?? {};
  return [name, options > 0 && "LIST", columns > 0 && "COLUMNS"].filter(Boolean).join(" ");
});

const YES_NO = ["yes", "no"];
const DROP_DOWNS: Record<string, readonly string[]> = {
  type: [...new Set([...Object.keys(ODK_TYPES), ...OWN_TYPES])],
  appearance: ["field-list", "multiline", "autocomplete", "rating", "signature"],
  rotate: ["random", "reverse", "flip", "cyclic", "alphabetical"],
  end: ["complete", "screened_out", "no_consent"],
  whenFull: ["end", "warn", "continue"],
  ...Object.fromEntries(
    ["required", "dontKnow", "personal", "exclusive", "other", "selfCompletion"].map((name) => [
      name,
      YES_NO,
    ]),
  ),
};

function styleHeader(sheet: Worksheet, row: number): void {
  sheet.getRow(row).eachCell((cell) => {
    cell.font = { bold: true, color: { argb: "FFFFFFFF" } };
    cell.fill = { type: "pattern", pattern: "solid", fgColor: { argb: "FFCC1670" } };
  });
}

/** A drop-down only suggests, since a type is followed by the name of its list. */
function addDropDown(sheet: Worksheet, column: number, header: string): void {
  const letters = columnLetters(Object.keys(DROP_DOWNS).indexOf(header));
  const formulae = [`lists!$${letters}$1:$${letters}$${DROP_DOWNS[header]?.length}`];
  // ExcelJS joins the rules of single cells into ranges that overlap, and has no type for a range's rule.
  const { dataValidations } = sheet as Worksheet & {
    dataValidations: { add(range: string, rule: DataValidation): void };
  };
  const own = columnLetters(column);
  dataValidations.add(`${own}2:${own}${ROWS_WITH_DROP_DOWNS}`, {
    type: "list",
    allowBlank: true,
    formulae,
  });
}

/** An XLSForm with drop-downs and a help sheet. */
export function formWorkbook(sheets: FormSheets): Workbook {
  const workbook = new Workbook();
  workbook.creator = "Fieldlark";
  const alignment = { vertical: "top", wrapText: true } as const;
  for (const [name, [header = [], ...rows]] of Object.entries(sheets)) {
    const sheet = workbook.addWorksheet(name, {
      views: [{ state: "frozen", xSplit: 2, ySplit: 1 }],
    });
    // As text, a code keeps its leading zeros, and "1-2" does not become a date.
    sheet.columns = header.map(String).map((title) => ({
      header: title,
      width: WIDE_COLUMN.test(title) ? 40 : Math.max(title === "type" ? 26 : 14, title.length + 3),
      style: { numFmt: "@", alignment },
    }));
    sheet.addRows(rows.map((row) => [...row]));
    styleHeader(sheet, 1);
    header.forEach(
      (title, at) => String(title) in DROP_DOWNS && addDropDown(sheet, at, String(title)),
    );
  }

  const help = workbook.addWorksheet("help");
  help.columns = [30, 90].map((width) => ({ width, style: { alignment } }));
  for (const [heading, rows] of Object.entries(helpRows())) {
    styleHeader(help, help.addRow([heading, ""]).number);
    help.addRows([...rows, []]);
  }
  const lists = workbook.addWorksheet("lists", { state: "hidden" });
  Object.values(DROP_DOWNS).forEach((values, at) => (lists.getColumn(at + 1).values = [...values]));
  return workbook;
}
