import { existsSync, readdirSync } from "node:fs";
import path from "node:path";

/** This file lies beside start.js, whose bundle gives every module that one `__dirname`. */
export const SAMPLES = path.join(__dirname, "..", "samples");

export const sampleNames = () =>
  readdirSync(SAMPLES, { withFileTypes: true }).flatMap((entry) =>
    entry.isDirectory() ? entry.name : [],
  );

/** A sample's questionnaire, which is JSON or a workbook. */
export function sampleFile(name: string): string {
  const workbook = path.join(SAMPLES, name, "questionnaire.xlsx");
  return existsSync(workbook) ? workbook : path.join(SAMPLES, name, "questionnaire.json");
}

/** The sheet of assignments that lies beside a questionnaire, if there is one. */
export const assignmentsBeside = (questionnaire: string) =>
  ["assignments.xlsx", "assignments.csv"]
    .map((name) => path.join(path.dirname(questionnaire), name))
    .find(existsSync);
