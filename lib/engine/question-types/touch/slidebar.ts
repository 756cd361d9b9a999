import { z } from "zod";
import { defineQuestionType } from "../toolkit";
import {
  offScale,
  randomStop,
  resolveScale,
  scaleEnds,
  scaleProblems,
  snapToStep,
} from "../number-scale";

export const slidebar = defineQuestionType({
  description: "A rating with a slider.",
  params: z.strictObject({
    ...scaleEnds,
    step: z.number().positive().default(1).describe("The distance between two values."),
  }),
  resolve: (params, resolver) => resolveScale(params, resolver),
  value: z.number(),
  kind: "number",
  fromNumber: (number, params) => snapToStep(number, params),
  checkDefinition: ({ params }) => scaleProblems(params),
  check: (value, { params }) => offScale(value, params),
  replaces: () => true,
  random: ({ params }, random) => randomStop(params, random),
  exportColumns: () => [{ name: "", label: "", kind: "number", read: (value) => value }],
  summary: ({ params }) => [{ kind: "numbers", scale: params, read: (value) => value }],
});
