import { z } from "zod";
import {
  condition,
  countLimit,
  flag,
  name,
  partRotation,
  rotation,
  wording,
} from "./fields.schema";
import { format2 } from "./formats";
import { pickBy, selectionSchema } from "./selection.schema";
import { variableSchema } from "./variable.schema";

const loopSchema = z.strictObject({
  over: selectionSchema.optional().describe("One round for each item of a list or selection."),
  times: countLimit.optional().describe("As many rounds as this number, or this answer, says."),
  open: format2(flag("A roster: the interviewer adds, reopens and removes its rounds.")),
  rotate: rotation.optional().describe("The order of the rounds."),
  max: z.int().min(1).optional().describe("Stops after this many rounds."),
  min: format2(z.int().min(0).optional()).describe("The fewest rounds that a roster accepts."),
  label: format2(
    wording("Names each round: an answer such as NAME, or a text with {{NAME}} in it."),
  ),
  itemName: format2(wording('Names a numbered round that has no label: "Trip" gives "Trip 2".')),
  title: format2(wording("A heading above a roster's cards.")),
  text: format2(wording("Text above a roster's cards.")),
  instruction: format2(wording("For the interviewer only, above a roster's cards.")),
  addLabel: format2(wording('The button that adds a round to a roster, such as "Add a person".')),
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
  variables: format2(z.array(variableSchema).optional()).describe("Calculated for each round."),
});
export type Block = z.output<typeof blockSchema>;
