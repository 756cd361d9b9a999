import { z } from "zod";
import { sameJson } from "../../records";
import { code } from "../../schema/fields.schema";
import { defineQuestionType } from "../toolkit";
import {
  keepOfferedMarks,
  kindField,
  markColors,
  markCounts,
  markWithoutKind,
  maxMarks,
  randomKind,
  randomMarks,
  SPOT_FIELDS,
  tooManyMarks,
  unknownColorCodes,
} from "./marks";
import { randomSpot, spot } from "./spot";

export const featureMark = defineQuestionType({
  description: "Spots marked on the picture in mediaRefs. Options, if any, are kinds of mark.",
  params: z.strictObject({ maxMarks, colors: markColors }),
  resolve: (params) => params,
  value: z.array(spot.extend({ code: code.optional() })),
  kind: "list",
  needs: { media: 1 },
  checkDefinition: (question) => unknownColorCodes(question),
  prune: (marks, { options }) => keepOfferedMarks(marks, options),
  check: (marks, { options, params }) =>
    markWithoutKind(marks, options) ?? tooManyMarks(marks, params.maxMarks),
  replaces: (before, after) => !sameJson(before, after.slice(0, before.length)),
  random: ({ options, params }, random) =>
    randomMarks(params.maxMarks, random, () => ({
      ...randomSpot(random),
      ...randomKind(options, random),
    })),
  exportColumns: ({ options }) => markCounts(options, (marks) => marks),
  exportTable: ({ options }) => ({
    name: "marks",
    fields: [...SPOT_FIELDS, kindField(options)],
    rows: (marks) => marks.map((mark) => [mark.x, mark.y, mark.code ?? null]),
  }),
  summary: ({ options, params: { colors } }) => [
    { kind: "marks", options, colors, marks: (marks) => marks },
  ],
});
