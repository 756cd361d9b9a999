import { z } from "zod";
import { toNumber } from "../../numbers";
import { keyword, wording } from "../../schema/fields.schema";
import {
  endingOnAStep,
  offScale,
  randomStop,
  scaleProblems,
  snapToStep,
  stopAt,
  stopCount,
  type NumberScale,
} from "../number-scale";
import { defineQuestionType } from "../toolkit";

/** Each point is a button, so there cannot be many. */
const MOST_POINTS = 101;

/** The numbers that can be chosen, lowest first. */
export function scalePoints(range: NumberScale): number[] {
  return Array.from({ length: stopCount(range) }, (_, index) => stopAt(index, range));
}

export const scale = defineQuestionType({
  description: "A rating, as numbers, stars or faces.",
  params: z.strictObject({
    min: z.number().optional().describe("The lowest point: 1 unless given, 0 for nps."),
    max: z.number().optional().describe("The highest point: 5 unless given, 10 for nps."),
    step: z.number().positive().optional().describe("From one point to the next: 1 unless given."),
    minLabel: wording("What the lowest point means."),
    maxLabel: wording("What the highest point means."),
    display: keyword(["numbers", "stars", "faces", "nps"])
      .optional()
      .describe("How it is drawn. nps is the recommendation scale from 0 to 10."),
  }),
  resolve: (params, resolver) =>
    endingOnAStep({
      min: params.min ?? (params.display === "nps" ? 0 : 1),
      max: params.max ?? (params.display === "nps" ? 10 : 5),
      step: params.step ?? 1,
      minLabel: resolver.text(params.minLabel),
      maxLabel: resolver.text(params.maxLabel),
      display: params.display ?? "numbers",
    }),
  value: z.union([z.number(), z.preprocess(toNumber, z.number())]),
  kind: "number",
  takesOneTap: true,
  fromNumber: (number, params) => snapToStep(number, params),
  checkDefinition({ params }) {
    const points = stopCount(params);
    if (points <= MOST_POINTS) return scaleProblems(params);
    const cause = `${points} points are more than the ${MOST_POINTS} that a scale shows; use a slidebar`;
    return [{ property: "params.max", cause }];
  },
  check: (value, { params }) => offScale(value, params),
  replaces: () => true,
  random: ({ params }, random) => randomStop(params, random),
  exportColumns({ params: { min, max, minLabel = "", maxLabel = "" } }) {
    const ends = [
      { code: String(min), label: minLabel },
      { code: String(max), label: maxLabel },
    ];
    const valueLabels = ends.filter((end) => end.label);
    return [
      { name: "", label: "", kind: "number", ordinal: true, valueLabels, read: (value) => value },
    ];
  },
  summary: ({ params }) => [{ kind: "numbers", scale: params, read: (value) => value }],
});
