import { z } from "zod";
import { condition, countLimit, flag, name, partRotation, rotation } from "./fields.schema";
import { pickBy, selectionSchema } from "./selection.schema";

const loopSchema = z.strictObject({
  over: selectionSchema.optional().describe("One round for each item of a list or selection."),
  times: countLimit.optional().describe("As many rounds as this number, or this answer, says."),
  rotate: rotation.optional().describe("The order of the rounds."),
  max: z.int().min(1).optional().describe("Stops after this many rounds."),
});
export type Loop = z.output<typeof loopSchema>;

export const blockSchema = z.strictObject({
  id: name.describe("Names the block in jumps, other blocks and score()."),
  pages: z.array(name).optional().describe("Its pages, which follow one another in `pages`."),
  blocks: z.array(name).optional().describe("Blocks inside this one, to rotate or pick from."),
  showIf: condition("Asked only when this holds."),
  rotate: partRotation.optional().describe("The order of its pages and blocks."),
  pick: z.int().min(1).optional().describe("Asks only this many of its pages and blocks."),
  pickBy,
  anchor: flag("Keeps its place, and is always asked, when the block around it rotates or picks."),
  loop: loopSchema.optional().describe("Repeats the block. {{item}} is the current item."),
});
export type Block = z.output<typeof blockSchema>;
