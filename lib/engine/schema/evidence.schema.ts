import { z } from "zod";
import { expression, flag, name } from "./fields.schema";

export const projectLocationSchema = z.strictObject({
  required: flag("No interview starts without the permission. A missing fix never stops one."),
  maxDistanceM: z
    .number()
    .positive()
    .optional()
    .describe("An interview that starts further from its assignment is flagged."),
});

export const audioAuditSchema = z.strictObject({
  consent: expression.describe("The respondent's consent to being recorded, such as REC = 1."),
  share: z
    .number()
    .min(0)
    .max(1, "must be between 0 and 1, such as 0.2 for 20%")
    .default(1)
    .describe("The share of consenting interviews to record, from 0 to 1."),
  pages: z
    .array(name)
    .min(1)
    .optional()
    .describe("The pages or blocks to record. Without it, all pages after the consent."),
});
export type AudioAudit = z.output<typeof audioAuditSchema>;
