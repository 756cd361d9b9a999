import { z } from "zod";
import {
  condition,
  fileRef,
  flag,
  keyword,
  name,
  numberLimit,
  text,
  wording,
} from "./fields.schema";
import { hostOnly } from "./formats";

export const labelledSchema = z.strictObject({
  code: name.describe("What is stored and exported. Never give a used code a new meaning."),
  label: text.describe("What the respondent reads. {{Q1}} puts an earlier answer in it."),
});

export const exportLabel = hostOnly(z.string().trim().min(1))
  .optional()
  .describe("Its label in exports and reports, in place of a text with {{Q1}} in it.");

const itemSchema = labelledSchema.extend({
  exportLabel,
  imageRef: fileRef.optional().describe("A picture: a web address, or a file beside this one."),
  exclusive: flag('Stands alone and stays last, as "None of these" does.'),
  anchor: flag("Keeps its place when the others rotate."),
  showIf: condition("Offered only while this holds, such as Q1 = 1."),
  points: z.number().optional().describe("What choosing it adds to score()."),
  notApplicable: flag(
    "Choosing it leaves the question, or the row, out of score() and maxScore().",
  ),
});

export const optionSchema = itemSchema.extend({
  other: flag('Asks for text when chosen, as "Other, please specify" does.'),
  oppositeLabel: wording("In a matrix of opposites, the label at the other end of the row."),
  group: name.optional().describe("The heading it stands under, or the code of one of `groups`."),
  attributes: z
    .record(name, z.union([z.boolean(), z.number(), text]))
    .optional()
    .describe('Facts for texts and conditions: {"region": "north"} is read as Q1.region.'),
  goTo: name.optional().describe("Choosing it jumps forward to this page or block."),
  end: keyword(["complete", "screened_out", "no_consent"])
    .optional()
    .describe("Choosing it ends the interview. no_consent also discards every answer."),
});
export type Option = z.output<typeof optionSchema>;

/** `params.columns` of any type. The engine filters, rotates and translates it. */
export const columnList = z.array(itemSchema).default([]);

export const typedColumnSchema = itemSchema.extend({
  type: keyword(["yes_no", "single", "numeric", "open"])
    .optional()
    .describe(
      "Makes the column a field of its own in every row. Give all columns a type, or none.",
    ),
  options: z.array(labelledSchema).optional().describe("The choices of a single column."),
  min: numberLimit.optional().describe("The least number of a numeric column."),
  max: numberLimit.optional().describe("The greatest number of a numeric column."),
  decimals: z.int().min(0).max(10).optional().describe("Decimals allowed: 2 unless given."),
  unit: wording("A unit or currency beside the number."),
  onlyIf: name.optional().describe("The code of a yes_no column: asked only in rows with a yes."),
  optional: flag("May stay empty although the question is required."),
});
export type Column = z.output<typeof typedColumnSchema> & Option;
export type ColumnType = NonNullable<Column["type"]>;
