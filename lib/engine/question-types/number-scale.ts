import { z } from "zod";
import { nearlyEqual } from "../numbers";
import type { Random } from "../ordering/random";
import { wording, type Text } from "../schema/fields.schema";
import type { AnswerProblem, DefinitionProblem, ParamResolver } from "./question-type.types";

const FEWEST_FREE_STEPS = 20;

export interface NumberScale {
  readonly min: number;
  readonly max: number;
  readonly step?: number;
  /** The host's `max`, where the steps do not reach it and the scale ends below it. */
  readonly unreachedMax?: number;
}

export const scaleEnds = {
  min: z.number().default(0).describe("The low end of the scale."),
  max: z.number().default(100).describe("The high end of the scale."),
  minLabel: wording("Words for the low end."),
  maxLabel: wording("Words for the high end."),
};

/** Ends the scale on its last step, so that it shows no value that cannot be chosen. */
export function endingOnAStep<Scale extends NumberScale>(scale: Scale): Scale {
  if (scale.step === undefined) return scale;
  const last = stopAt(stopCount(scale) - 1, scale);
  const fallsShort = scale.min < last && !nearlyEqual(last, scale.max);
  return fallsShort ? { ...scale, max: last, unreachedMax: scale.max } : scale;
}

export function resolveScale<Written extends NumberScale & { minLabel?: Text; maxLabel?: Text }>(
  written: Written,
  resolver: ParamResolver,
) {
  const { minLabel, maxLabel, ...numbers } = endingOnAStep(written);
  return { ...numbers, minLabel: resolver.text(minLabel), maxLabel: resolver.text(maxLabel) };
}

// Sliders call the next four functions on the UI thread, so each is a worklet and may call only
// worklets that are defined above it.

/** If the host set no step, it is the largest of 1, 0.1 and 0.01 that gives enough stops. */
export function stepOf({ min, max, step }: NumberScale): number {
  "worklet";
  return step ?? Math.min(1, 10 ** Math.floor(Math.log10((max - min) / FEWEST_FREE_STEPS)));
}

export function stopCount(scale: NumberScale): number {
  "worklet";
  return Math.floor((scale.max - scale.min) / stepOf(scale) + 1e-9) + 1;
}

export function stopAt(index: number, scale: NumberScale): number {
  "worklet";
  return Number((scale.min + index * stepOf(scale)).toFixed(9)) || 0;
}

/** The stop nearest to a value, without the error of binary fractions: 0.3, not 0.30000000000000004. */
export function snapToStep(value: number, scale: NumberScale): number {
  "worklet";
  const index = Math.round((value - scale.min) / stepOf(scale));
  return stopAt(Math.max(0, Math.min(index, stopCount(scale) - 1)), scale);
}

export function randomStop(scale: NumberScale, random: Random): number {
  return stopAt(random.int(0, stopCount(scale) - 1), scale);
}

export function scaleProblems(scale: NumberScale): DefinitionProblem[] {
  const { min, max, step, unreachedMax } = scale;
  if (unreachedMax !== undefined) {
    const cause = `steps of ${step} from ${min} never reach ${unreachedMax}, so the scale ends at ${max}`;
    return [{ property: "params.step", cause, isWarning: true }];
  }
  if (min >= max) return [{ property: "params.min", cause: `min ${min} is not below max ${max}` }];
  if (stopCount(scale) > 1) return [];
  return [{ property: "params.step", cause: `step ${step} is more than from ${min} to ${max}` }];
}

export function offScale(value: number, scale: NumberScale): AnswerProblem | null {
  const { min, max, step } = scale;
  if (value < min || value > max) return { phrase: "numberBetween", slots: { min, max } };
  if (step === undefined) return null;
  const steps = (value - min) / step;
  return Math.abs(steps - Math.round(steps)) < 1e-6
    ? null
    : { phrase: "useSteps", slots: { step } };
}
