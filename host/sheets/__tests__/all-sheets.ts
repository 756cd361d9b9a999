import { eachSheet } from "../read-sheets";
import type { Sheet } from "../sheet.types";

/** All sheets of a workbook, or the one sheet of a CSV file. */
export async function readSheets(file: string): Promise<Sheet[]> {
  const sheets: Sheet[] = [];
  for await (const sheet of eachSheet(file, (all) => all)) sheets.push(sheet);
  return sheets;
}
