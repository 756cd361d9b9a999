import { z } from "zod";
import { LIMITS } from "../limits";
import type { ListRows } from "../lists/file-lists";
import { assignmentsSchema } from "./assignments.schema";
import { blockSchema } from "./block.schema";
import { audioAuditSchema, projectLocationSchema } from "./evidence.schema";
import {
  code,
  day,
  expression,
  fileRef,
  flag,
  keyword,
  language,
  name,
  text,
  wording,
} from "./fields.schema";
import { fileListSchema, publishedListSchema } from "./file-list.schema";
import { format2, hostOnly } from "./formats";
import { optionSchema } from "./option.schema";
import { pageSchema } from "./page.schema";
import { selfCompletionSchema } from "./self-completion.schema";
import { variableSchema } from "./variable.schema";

const colour = z
  .string()
  .trim()
  .regex(/^#([0-9a-fA-F]{3,4}|[0-9a-fA-F]{6}|[0-9a-fA-F]{8})$/, "must be a hex colour, as #RRGGBB");

const themeSchema = z.strictObject({
  primaryColor: colour.optional().describe("Buttons, marks and the progress bar, as #RRGGBB."),
  backgroundColor: colour.optional().describe("The ground of every page, as #RRGGBB."),
  fontUrl: fileRef.optional().describe("A TTF or OTF font. If it fails, the system font is used."),
  fontFamily: z.string().optional().describe("The font's name."),
  logoUrl: fileRef.optional().describe("A logo above every page."),
});
export type Theme = z.output<typeof themeSchema>;

const target = (description: string) => z.int().min(0).optional().describe(description);

const quotaSchema = z.strictObject({
  id: name.describe("Stored with each interview that falls in this cell."),
  label: z.string().optional().describe("What interviewers read on the project's screen."),
  when: expression.describe("Who falls in the cell, such as GENDER = 1 and AGE < 35."),
  target: target("Completes wanted from the whole team."),
  interviewerTarget: target("Completes wanted from each interviewer."),
  whenFull: keyword(["end", "warn", "continue"])
    .default("end")
    .describe("What a full cell does to an interview that falls in it."),
});
export type Quota = z.output<typeof quotaSchema>;

const splitGroupSchema = z.strictObject({
  code: name.describe("The value that the split has for this group."),
  label: wording("Its name in texts and in the export."),
  weight: z
    .number()
    .positive()
    .optional()
    .describe("Its share against the others: 1 unless given."),
});

const splitSchema = z.strictObject({
  id: name.describe('Names the group in conditions, as in CELL = "a", and in the export.'),
  label: z.string().optional().describe("Its label in the export."),
  groups: z.array(splitGroupSchema).min(1).describe("Each interview falls in one of them."),
  even: flag("Keeps the groups even on this device, where otherwise each is drawn at random."),
});
export type Split = z.output<typeof splitSchema>;

const publishedFileSchema = z.strictObject({
  ref: fileRef,
  sha256: z.string(),
  md5: z.string(),
  sizeBytes: z.int().min(0).max(LIMITS.stimulusBytes, "is over the limit of 100 MB a file"),
  contentType: z.string(),
});
export type PublishedFile = z.output<typeof publishedFileSchema>;

export const projectSchema = z.strictObject({
  $schema: z.string().optional().describe("The JSON Schema that gives your editor this help."),
  formatVersion: z
    .int()
    .min(1)
    .optional()
    .describe("Written by publishing. An app that is too old for it asks to be updated."),
  id: name
    .refine((id) => !id.includes("/") && !/^\.\.?$/.test(id), 'must not hold "/" or be only dots')
    .describe("Names the project in the database. Keep it for the whole field period."),
  licensee: z.int().min(0).describe("The licensee number with which its interviewers sign in."),
  company: name.describe("The company with which its interviewers sign in."),
  interviewers: hostOnly(z.array(name).optional()).describe(
    "Only these users get the project. Without it, the whole company does.",
  ),
  title: code.pipe(z.string().trim().min(1, "must not be empty")).describe("Its name in the app."),
  description: z.string().optional().describe("A briefing for the interviewers."),
  version: z.int().min(0).default(1).describe("Publishing raises it when the content changed."),
  status: keyword(["open", "closed"]).default("open").describe("Closed allows no new interviews."),
  fieldStart: day.describe("The first day on which interviews can start."),
  fieldEnd: day.describe("The last day on which interviews can start."),
  quotaTarget: target("Completes wanted from the whole team."),
  interviewerTarget: target("Completes wanted from each interviewer."),
  quotas: z.array(quotaSchema).optional().describe("Quota cells, such as age by gender."),
  theme: themeSchema.optional().describe("The corporate design of the interview."),
  languages: z
    .array(language)
    .min(1)
    .optional()
    .describe("A missing text falls back to the first."),
  phrases: z.record(z.string(), text).optional().describe("Your own button labels and messages."),
  closingText: wording("The closing screen's text after a complete interview."),
  assignments: format2(assignmentsSchema.optional()).describe(
    "The project has a list of places or people, which the command assign loads.",
  ),
  location: format2(projectLocationSchema.optional()).describe(
    "Stores where each interview began and ended.",
  ),
  selfCompletion: format2(selfCompletionSchema.optional()).describe(
    "The interviewer may lock the device into this project, and leave it on a stand.",
  ),
  audioAudit: format2(audioAuditSchema.optional()).describe(
    "Records consenting interviews, so that the host can check them.",
  ),
  minDurationSec: z
    .number()
    .positive()
    .optional()
    .describe("A faster complete is flagged too_fast."),
  breakOffReasons: z
    .array(z.string())
    .optional()
    .describe("Offered when an interview is broken off."),
  lists: z
    .record(name, z.union([z.array(optionSchema), format2(fileListSchema)]))
    .optional()
    .describe("Options shared by questions, written here or taken from a file."),
  variables: z
    .array(variableSchema)
    .optional()
    .describe("Calculated, and stored with the answers."),
  splits: z.array(splitSchema).optional().describe("Random groups, stored with the variables."),
  blocks: z
    .array(blockSchema)
    .max(LIMITS.blocks)
    .optional()
    .describe("Runs of pages to hide, rotate, pick or repeat."),
  pages: z.array(pageSchema).min(1).describe("The pages, in the order in which they are asked."),
  downloadedAt: z.unknown().optional().describe("Set by the app. Leave it out."),
  files: z.array(publishedFileSchema).optional().describe("Written by publishing. Leave it out."),
  listFiles: format2(z.record(name, publishedListSchema).optional()).describe(
    "Written by publishing. Leave it out.",
  ),
});

/** A checked project. Apart from `listRows` it is plain JSON, and checking it again changes nothing. */
export type Project = z.output<typeof projectSchema> & {
  /** The rows of its lists from files, by the list's name, once they have been loaded. */
  readonly listRows?: ReadonlyMap<string, ListRows>;
};
