import { z } from "zod";
import { flag } from "../../schema/fields.schema";
import { cleanText } from "../../text/clean-text";
import { defineQuestionType } from "../toolkit";
import { maxMarks, randomMarks, SPOT_FIELDS, tooManyMarks } from "./marks";
import { randomSpot, spot } from "./spot";

export const LONGEST_COMMENT = 500;

const RANDOM_COMMENTS = ["Catches the eye", "Hard to make out", "Looks well made"];

export const poi = defineQuestionType({
  description: "Pins with comments, on the picture in mediaRefs.",
  params: z.strictObject({ maxMarks, commentRequired: flag("Every pin needs a comment.") }),
  resolve: (params) => params,
  value: z.array(spot.extend({ comment: z.string().default("") })),
  kind: "list",
  needs: { media: 1 },
  settle: (pins) => pins.map((pin) => ({ ...pin, comment: cleanText(pin.comment) })),
  check(pins, { params }) {
    const lengths = pins.map(({ comment }) => [...comment.trim()].length);
    const tooLong = lengths.findIndex((length) => length > LONGEST_COMMENT);
    if (tooLong >= 0) {
      return { phrase: "pinCommentTooLong", slots: { number: tooLong + 1, max: LONGEST_COMMENT } };
    }
    if (params.commentRequired && lengths.includes(0)) {
      return {
        phrase: "pinCommentNeeded",
        slots: { number: lengths.indexOf(0) + 1 },
        isTrueSoFar: true,
      };
    }
    return tooManyMarks(pins, params.maxMarks);
  },
  replaces: (before, after) =>
    before.some(({ x, y }, index) => after[index]?.x !== x || after[index].y !== y),
  random: ({ params }, random) =>
    randomMarks(params.maxMarks, random, () => ({
      ...randomSpot(random),
      comment: random.pick(RANDOM_COMMENTS),
    })),
  exportColumns: () => [
    { name: "marks", label: "Marks", kind: "number", read: (pins) => pins.length },
  ],
  exportTable: () => ({
    name: "marks",
    fields: [...SPOT_FIELDS, { name: "comment", label: "Comment", kind: "text" }],
    rows: (pins) => pins.map(({ x, y, comment }) => [x, y, comment]),
  }),
  summary: () => [{ kind: "marks", options: [], colors: {}, marks: (pins) => pins }],
});
