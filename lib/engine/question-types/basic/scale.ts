import { z } from "zod";
import { nearlyEqual, tidy, toNumber } from "../../numbers";
import { keyword, wording } from "../../schema/fields.schema";
import { crossedLimits, defineQuestionType } from "../toolkit";

interface ScaleRange {
  readonly min: number;
  readonly max: number;
  readonly step: number;
}

const stepCount = ({ min, max, step }: ScaleRange) => Math.floor(tidy((max - min) / step));
const pointAt = ({ min, step }: ScaleRange, steps: number) => tidy(min + steps * step);

/** The numbers that can be chosen, lowest first. */
export function scalePoints(range: ScaleRange): number[] {
  return Array.from({ length: stepCount(range) + 1 }, (_, steps) => pointAt(range, steps));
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
  resolve: (params, resolver) => ({
    min: params.min ?? (params.display === "nps" ? 0 : 1),
    max: params.max ?? (params.display === "nps" ? 10 : 5),
    step: params.step ?? 1,
    minLabel: resolver.text(params.minLabel),
    maxLabel: resolver.text(params.maxLabel),
    display: params.display ?? "numbers",
  }),
  value: z.union([z.number(), z.preprocess(toNumber, z.number())]),
  kind: "number",
  checkDefinition: ({ params }) => crossedLimits(params, "min", "max"),
  check(value, { params }) {
    const { min, max, step } = params;
    if (value < min || value > max) return { phrase: "numberBetween", slots: { min, max } };
    const nearest = pointAt(params, Math.round((value - min) / step));
    return nearlyEqual(value, nearest) ? null : { phrase: "invalidAnswer" };
  },
  replaces: () => true,
  random: ({ params }, random) => pointAt(params, random.int(0, stepCount(params))),
  exportColumns({ params: { min, max, minLabel = "", maxLabel = "" } }) {
    const ends = [
      { code: String(min), label: minLabel },
      { code: String(max), label: maxLabel },
    ];
    const valueLabels = ends.filter((end) => end.label);
    return [{ name: "", label: "", kind: "number", valueLabels, read: (value) => value }];
  },
});
