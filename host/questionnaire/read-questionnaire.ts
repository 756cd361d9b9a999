import type { Problem } from "@/lib/engine";
import type { Path } from "@/lib/engine/check/place";

import { readJsonFile } from "./read-json-file";

export interface QuestionnaireFile {
  /** Not checked yet. */
  readonly definition: unknown;
  /** What reading had to change or leave out, or could not read. Each place names the file. */
  readonly findings: readonly Pick<Problem, "severity" | "place" | "cause">[];
  /** In a workbook, the cell that a part of the definition comes from. */
  cellAt?(path: Path): string | undefined;
}

export const isWorkbook = (file: string) => /\.xls[xm]?$/i.test(file);

/** Every command reads its questionnaire through this. */
export async function readQuestionnaire(file: string): Promise<QuestionnaireFile> {
  if (!isWorkbook(file)) return { definition: await readJsonFile(file), findings: [] };
  return (await import("../xlsform/convert-form")).convertForm(file);
}
