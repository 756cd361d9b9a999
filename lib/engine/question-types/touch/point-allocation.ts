import { z } from "zod";
import { add, trimFloatError } from "../../numbers";
import { own } from "../../records";
import { countLimit } from "../../schema/fields.schema";
import type { AnswerProblem } from "../question-type.types";
import { defineQuestionType, keepOfferedKeys } from "../toolkit";
import { forEveryItem, numberForEachItem } from "./by-item";

const USUAL_TOTAL = 100;

export function pointsLeft(value: Readonly<Record<string, number>> | null, total: number): number {
  return trimFloatError(
    Object.values(value ?? {}).reduce((left, points) => add(left, -points), total),
  );
}

const divides = (step: number, points: number) => Number.isInteger(trimFloatError(points / step));

function remainder(left: number): AnswerProblem | null {
  if (left === 0) return null;
  return { phrase: left > 0 ? "pointsLeft" : "pointsOver", slots: { count: Math.abs(left) } };
}

export const pointAllocation = defineQuestionType({
  description: "Points shared out among the options with sliders.",
  params: z.strictObject({
    totalPoints: countLimit
      .default(USUAL_TOTAL)
      .describe('What the points must add up to: a number, or an earlier answer such as "Q5".'),
    step: z.number().positive().default(1).describe("Points are given in multiples of this."),
  }),
  resolve({ totalPoints, step }, resolver) {
    if (typeof totalPoints === "number") return { totalPoints, step };
    const total = resolver.number(totalPoints);
    if (total === undefined) return { totalPoints: 0, step, isTotalUnknown: true };
    // A total that comes from an answer is rounded to whole steps, so that it can always be met.
    const steps = Math.round(total / step);
    return { totalPoints: trimFloatError(Math.max(0, steps) * step), step };
  },
  allowsNoAnswer: ({ totalPoints }) => totalPoints === 0,
  value: z.record(z.string(), z.number().min(0)),
  kind: "byOption",
  emptyRow: 0,
  needs: { options: 1 },
  checkDefinition({ params: { totalPoints, step, isTotalUnknown } }) {
    if (isTotalUnknown) return [];
    if (totalPoints === 0) return [{ property: "params.totalPoints", cause: "0 allows no answer" }];
    if (divides(step, totalPoints)) return [];
    return [{ property: "params.step", cause: `steps of ${step} never add up to ${totalPoints}` }];
  },
  prune: (value, { options }) => keepOfferedKeys(value, options),
  check(value, { params: { totalPoints, step } }) {
    const onSteps = Object.values(value).every((points) => divides(step, points));
    return onSteps
      ? remainder(pointsLeft(value, totalPoints))
      : { phrase: "useSteps", slots: { step } };
  },
  unanswered: ({ required, params }) => (required ? remainder(params.totalPoints) : null),
  // Every option starts at 0, so only taking points away counts as a changed answer.
  replaces: (before, after) =>
    Object.entries(before).some(([code, points]) => (own(after, code) ?? 0) < points),
  random({ params: { totalPoints, step }, options }, random) {
    const steps = Math.round(totalPoints / step);
    const cuts = options.slice(1).map(() => random.int(0, steps));
    cuts.sort((a, b) => a - b);
    return forEveryItem(options, (index) =>
      trimFloatError(((cuts[index] ?? steps) - (cuts[index - 1] ?? 0)) * step),
    );
  },
  exportColumns: ({ options }) => numberForEachItem(options, 0),
  summary: ({ options }) => [
    { kind: "numbers", options, read: (value, option) => own(value, option) ?? 0 },
  ],
});
