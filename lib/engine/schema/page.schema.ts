import { z } from "zod";
import { condition, fileRef, flag, name, partRotation, wording } from "./fields.schema";
import { imageFrom, questionSchema } from "./question.schema";

const jumpSchema = z.strictObject({
  if: condition("Jumps only when this holds. Left out, it always jumps."),
  to: name.describe("A later page or block."),
});

export const pageSchema = z.strictObject({
  id: name.describe("Names the page in jumps, blocks and page times."),
  title: wording("A heading above the page."),
  text: wording("Text above the questions, or on a page of its own."),
  instruction: wording("For the interviewer only, set apart from what is read out."),
  mediaRefs: z.array(fileRef).optional().describe("Pictures above the questions."),
  imageFrom,
  zoom: flag("A tap enlarges the page's pictures."),
  questions: z.array(questionSchema).default([]).describe("The page is skipped if all are hidden."),
  showIf: condition("Shown only when this holds, such as Q1 = 1."),
  rotate: partRotation.optional().describe("The order of the page's questions."),
  anchor: flag("Keeps its place, and is always asked, when its block rotates or picks."),
  autoNext: flag("Goes on by itself once its single choices and scales are answered."),
  noReturn: flag("Back cannot return to this page."),
  minSec: z.number().positive().optional().describe("Next waits for this many seconds."),
  maxSec: z.number().positive().optional().describe("Goes on by itself after this many seconds."),
  screenOutIf: condition("After this page, ends the interview as screened out when this holds."),
  endIf: condition("After this page, ends the interview as complete when this holds."),
  closingText: wording("The closing screen's text when this page ends the interview."),
  jumps: z.array(jumpSchema).optional().describe("After this page, the first that holds is taken."),
});
export type Page = z.output<typeof pageSchema>;
