import { z } from "zod";
import { scaleEnds, stepOf, type NumberScale } from "../number-scale";

const WHOLE_STEPS_FROM = 2;

export const ratingParams = z.strictObject({
  ...scaleEnds,
  max: z.number().default(10).describe("The high end of the scale."),
  step: z.number().positive().optional().describe("The distance between two ratings."),
});

/** Without a step the slider stops at whole numbers, unless the scale is too short for that. */
export function withSliderStep<Scale extends NumberScale>(scale: Scale) {
  const whole = scale.step === undefined && scale.max - scale.min >= WHOLE_STEPS_FROM;
  return { ...scale, step: whole ? 1 : stepOf(scale) };
}
