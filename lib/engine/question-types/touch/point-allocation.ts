import { z } from "zod";
import { own } from "../../records";
import type { AnswerProblem } from "../question-type.types";
import { defineQuestionType, keepOfferedKeys } from "../toolkit";
import { forEveryItem } from "./by-item";

export function pointsGiven(value: Readonly<Record<string, number>> | null): number {
  return Object.values(value ?? {}).reduce((sum, points) => sum + points, 0);
}

export const pointAllocation = defineQuestionType({
  description: "Points shared out among the options with sliders.",
  params: z.strictObject({
    totalPoints: z.int().positive().default(100).describe("What the points must add up to."),
    step: z.int().positive().default(1).describe("Points are given in multiples of this."),
  }),
  resolve: (params) => params,
  value: z.record(z.string(), z.number().min(0)),
  kind: "byOption",
  needs: { options: 1 },
  checkDefinition({ params: { totalPoints, step } }) {
    if (totalPoints % step === 0) return [];
    return [{ property: "params.step", cause: `steps of ${step} never add up to ${totalPoints}` }];
  },
  prune: (value, { options }) => keepOfferedKeys(value, options),
  check(value, { params: { totalPoints, step } }): AnswerProblem | null {
    if (Object.values(value).some((points) => points % step !== 0)) {
      return { phrase: "useSteps", slots: { step } };
    }
    const left = totalPoints - pointsGiven(value);
    if (left === 0) return null;
    return { phrase: left > 0 ? "pointsLeft" : "pointsOver", slots: { count: Math.abs(left) } };
  },
  // Every option starts at 0 and is worked upward, so only taking points back is a change of mind.
  replaces: (before, after) =>
    Object.entries(before).some(([code, points]) => (own(after, code) ?? 0) < points),
  random({ params: { totalPoints, step }, options }, random) {
    const cuts = options.slice(1).map(() => random.int(0, totalPoints / step) * step);
    cuts.sort((a, b) => a - b);
    return forEveryItem(options, (index) => (cuts[index] ?? totalPoints) - (cuts[index - 1] ?? 0));
  },
  exportColumns: ({ options }) =>
    options.map(({ code, label }) => ({
      name: code,
      label,
      kind: "number",
      option: code,
      read: (value) => own(value, code) ?? 0,
    })),
});
