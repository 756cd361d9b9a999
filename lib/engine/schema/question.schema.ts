import { z } from "zod";
import { QUESTION_TYPE_NAMES, questionType, type QuestionTypeName } from "../question-types";
import {
  condition,
  expression,
  fileRef,
  flag,
  name,
  rotation,
  text,
  wording,
} from "./fields.schema";
import { format2, hostOnly } from "./formats";
import { exportLabel, labelledSchema, optionSchema } from "./option.schema";
import { selectionSchema } from "./selection.schema";

const ruleSchema = z.strictObject({
  rule: expression.describe("What must hold, such as Q6 <= Q5. It may use the whole page."),
  message: text.describe("Shown when the rule does not hold."),
  warn: flag("Only warns: the interviewer can confirm and go on."),
});

export const imageFrom = name
  .optional()
  .describe('Shows the picture of what was chosen in this question, or of a loop\'s "item".');

const sharedFields = z.strictObject({
  id: name.describe("Names the answer in conditions and in the export, such as Q1."),
  text: text.describe("The question. Takes **bold**, *italic*, line breaks and {{Q1}}."),
  exportLabel,
  instruction: wording("For the interviewer only, set apart from what is read out."),
  help: wording("Opens on a tap."),
  required: z.boolean().default(false).describe("Next is refused until it is answered."),
  requiredIf: condition("Required only while this holds."),
  requiredMessage: format2(wording("Replaces the message for a required answer that is missing.")),
  limitMessage: format2(
    wording("Replaces the message for an answer outside the limits in params."),
  ),
  showIf: condition("Asked only while this holds, such as Q3 in [1,2] and Q5 > 10."),
  options: z.array(optionSchema).default([]).describe("The choices, rows or products."),
  optionsFrom: selectionSchema
    .optional()
    .describe("Options from a named list or from earlier answers, ahead of its own `options`."),
  columnsFrom: selectionSchema.optional().describe("As `optionsFrom`, for params.columns."),
  autoAnswer: flag("When one option is left, it is chosen and the question is not shown."),
  rotate: rotation.default("none").describe("The order of the options in each interview."),
  rotateColumns: rotation.optional().describe("The order of the columns in each interview."),
  groups: z.array(labelledSchema).optional().describe("Headings for the options' `group` codes."),
  rotateGroups: rotation
    .optional()
    .describe("The order of the groups; `rotate` works within each."),
  orderLike: name.optional().describe("Shows the options in the order of this earlier question."),
  anchor: flag("Keeps its place when the page's questions rotate."),
  mediaRefs: z.array(fileRef).default([]).describe("Pictures, sound or video: addresses or files."),
  imageFrom,
  zoom: flag("A tap enlarges its pictures."),
  dontKnow: flag('Offers "Don\'t know", stored apart from real values.'),
  noAnswer: flag('Offers "No answer", stored apart from real values.'),
  checks: z.array(ruleSchema).optional().describe("Rules that Next checks once it is answered."),
  rowChecks: format2(z.array(ruleSchema).optional()).describe(
    "Rules for each answered row of a grid, such as row.price <= 2 * option.last_price.",
  ),
  preset: z.unknown().optional().describe("An answer that is filled in and can be changed."),
  presetFrom: condition("As `preset`, calculated: today, or Q5 * 2."),
  carry: flag("The next interview on this device starts with the same answer."),
  namesInterview: flag("The answer names the interview in lists and file names; a repeat warns."),
  personal: hostOnly(flag("A name, phone number or the like: it stays out of the data set.")),
  flagStraightLine: flag("Flags the interview when three or more rows all get the same rating."),
});

const schemaOf = (type: QuestionTypeName) =>
  sharedFields.extend({
    type: z.literal(type).describe(questionType(type).description),
    params: questionType(type).params.prefault({}).describe("The settings of this question type."),
  });

export const questionSchema = z.discriminatedUnion("type", [
  schemaOf("single"),
  ...QUESTION_TYPE_NAMES.filter((type) => type !== "single").map(schemaOf),
]);
export type Question = z.output<typeof questionSchema>;
