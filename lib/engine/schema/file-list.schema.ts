import { z } from "zod";
import { LIMITS } from "../limits";
import { fileRef, flag, language, name } from "./fields.schema";

export const fileListSchema = z.strictObject({
  file: fileRef.min(1).describe("A CSV or XLSX file beside the questionnaire."),
  sheet: name.optional().describe("The workbook's sheet: the first that fits, unless given."),
  code: name.optional().describe('The column with the codes: "code" unless given.'),
  label: z
    .union([name, z.record(language, name)])
    .optional()
    .describe('The column with the labels, or one for each language: "label" unless given.'),
  group: name.optional().describe("The column with the heading that each row stands under."),
  asText: flag("Keeps all attributes as text, also those that look like numbers or days."),
  assignmentColumn: name
    .optional()
    .describe("The column with an assignment's id. An interview sees only its assignment's rows."),
});
export type FileList = z.output<typeof fileListSchema>;

export const publishedListSchema = z.strictObject({
  sha256: z.hash("sha256"),
  md5: z.hash("md5"),
  sizeBytes: z.int().min(1).max(LIMITS.stimulusBytes, "is over the limit of 100 MB a file"),
});
export type PublishedList = z.output<typeof publishedListSchema>;
