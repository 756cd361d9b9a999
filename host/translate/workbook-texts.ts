import { Workbook, type Worksheet } from "exceljs";
import ISO6391 from "iso-639-1";

import { baseLanguage } from "@/lib/engine/text/languages";

import { headerKey } from "../sheets/cells";
import { createFindings } from "../xlsform/findings";
import { readColumn, type FormRow } from "../xlsform/form-row";
import { readLanguages, TEXT_COLUMNS } from "../xlsform/languages";
import { readForm } from "../xlsform/read-form";
import { bareRoundLabel } from "../xlsform/repeats";
import { readType } from "../xlsform/row-types";
import { textProperties } from "./find-texts";
import type { Change, TextEntry, TranslatableFile } from "./translation.types";

const SHEETS = ["survey", "choices", "externalchoices", "settings"] as const;

/** An XLSForm gains a column such as `label::Deutsch (de)` for each new language. */
export async function workbookTexts(file: string): Promise<TranslatableFile> {
  const form = await readForm(file);
  const { codeOf } = readLanguages(form, createFindings());
  const textColumns = new Set([...TEXT_COLUMNS, "attribute", ...textProperties()].map(headerKey));
  const cells = new Map<TextEntry, { sheet: string; row: FormRow; column: string }>();

  for (const sheet of SHEETS) {
    for (const row of form.rows(sheet)) {
      // No respondent reads the label of a calculation, and it has only one language.
      if (sheet === "survey" && readType(row.text("type"))?.role === "calculation") continue;
      for (const key of new Set(row.columns.map((column) => column.key))) {
        if (!textColumns.has(key.replace(/.*\./, "")) || (sheet === "settings" && key === "title"))
          continue;
        if (key === "loop.label" && bareRoundLabel(row)) continue;
        const { header = key, language = "" } = row.columns.find((one) => one.key === key) ?? {};
        const column = header.slice(0, header.length - language.length).replace(/[\s:]+$/, "");
        const name = [row.text("list_name"), row.text("name") || `row ${row.source.number}`]
          .join(" ")
          .trim();
        const texts = Object.fromEntries(
          row.translations(key).map(([written, text]) => [codeOf(written), text]),
        );
        cells.set({ place: `${sheet}, ${name}, ${column}`, texts }, { sheet, row, column });
      }
    }
  }

  function write(
    sheet: Worksheet,
    headerRow: number,
    row: number,
    column: string,
    texts: Change["texts"],
  ) {
    const headers = sheet.getRow(headerRow);
    for (const [language, text] of Object.entries(texts)) {
      const header = `${column}::${ISO6391.getName(baseLanguage(language)) || language} (${language})`;
      let found = sheet.columnCount + 1;
      headers.eachCell((cell, at) => {
        const read = readColumn(cell.text.trim());
        if (
          cell.text === header ||
          (read.key === readColumn(column).key && codeOf(read.language) === language)
        )
          found = at;
      });
      if (!headers.getCell(found).value)
        Object.assign(headers.getCell(found), { value: header, style: headers.getCell(1).style });
      sheet.getCell(row, found).value = text;
    }
  }

  async function merged(changes: readonly Change[]) {
    const workbook = await new Workbook().xlsx.readFile(file);
    const sheetNamed = (name: string) =>
      workbook.worksheets.find((sheet) => headerKey(sheet.name) === name) ??
      workbook.addWorksheet(name);
    for (const { entry, texts } of changes) {
      const ofPhrase = () =>
        form.rows("phrases").find((one) => one.text("name") === entry.phrase?.name);
      const {
        sheet: name = "phrases",
        row = ofPhrase(),
        column = "label",
      } = cells.get(entry) ?? {};
      const sheet = sheetNamed(name);
      if (sheet.rowCount === 0) sheet.addRow(["name"]);
      const headerRow = (row ?? form.rows("phrases")[0])?.table.header.number ?? 1;
      write(
        sheet,
        headerRow,
        row?.source.number ?? sheet.addRow([entry.phrase?.name]).number,
        column,
        texts,
      );
    }
    return new Uint8Array(await workbook.xlsx.writeBuffer());
  }

  return { entries: [...cells.keys()], merged };
}
