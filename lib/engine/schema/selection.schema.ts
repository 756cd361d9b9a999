import { z } from "zod";
import { code, condition, keyword, name } from "./fields.schema";
import { format2 } from "./formats";

const questions = (description: string) =>
  z
    .union([name.transform((id) => [id]), z.array(name).min(1)])
    .optional()
    .describe(description);

export const pickBy = keyword(["random", "least_asked"])
  .optional()
  .describe("How `pick` draws: at random (the default), or those asked least on this device.");

const selectionRules = z.strictObject({
  list: name.optional().describe("Start from this named list, not from the questions' options."),
  roundsOf: format2(name.optional()).describe("Start from the rounds of the loop with this id."),
  chosenIn: questions("Those chosen in this question, or in any of these."),
  chosenInAll: questions("Those chosen in every one of these questions."),
  notChosenIn: questions("Those not chosen in this question, nor in any of these."),
  shownIn: questions("Those offered in this question, or in any of these."),
  ratedIn: name.optional().describe("The rows of this question that got one of `ratings`."),
  ratings: z.array(code).min(1).optional().describe("Column codes or numbers, for `ratedIn`."),
  topOf: name.optional().describe("The best `top` items of this ranking or allocation."),
  top: z.int().min(1).optional().describe("How many items `topOf` takes: 1 unless given."),
  where: condition('Those for which this holds, such as option.region = "north".'),
  pick: z.int().min(1).optional().describe("At most this many of what is left."),
  pickBy,
  always: z
    .array(code)
    .optional()
    .describe("Codes that are offered as well, whatever the rest says."),
});
export type SelectionRules = z.output<typeof selectionRules>;

/** The name of a list (all of it), the id of a question (what was chosen), or rules. */
export const selectionSchema = z.union([name, selectionRules]);
export type Selection = z.output<typeof selectionSchema>;
