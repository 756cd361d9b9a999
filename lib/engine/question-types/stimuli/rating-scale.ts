import { z } from "zod";
import type { Random } from "../../ordering/random";
import { wording } from "../../schema/fields.schema";
import type { AnswerProblem, DefinitionProblem, ParamResolver } from "../question-type.types";

export const ratingParams = z.strictObject({
  min: z.number().default(0).describe("The lowest rating."),
  max: z.number().default(10).describe("The highest rating."),
  step: z.number().positive().default(1).describe("The distance between two ratings."),
  minLabel: wording("Names the low end of the slider."),
  maxLabel: wording("Names the high end of the slider."),
});

export const resolveRating = (params: z.output<typeof ratingParams>, resolver: ParamResolver) => ({
  ...params,
  minLabel: resolver.text(params.minLabel),
  maxLabel: resolver.text(params.maxLabel),
});
type RatingScale = ReturnType<typeof resolveRating>;

export function checkRatingScale({ min, max, step }: RatingScale): DefinitionProblem[] {
  if (max - min >= step) return [];
  return [{ property: "params.max", cause: `${min} to ${max} has no room for a step of ${step}` }];
}

export function checkRating(rating: number, { min, max }: RatingScale): AnswerProblem | null {
  return rating < min || rating > max ? { phrase: "numberBetween", slots: { min, max } } : null;
}

export function randomRating({ min, max, step }: RatingScale, random: Random): number {
  return Math.min(max, min + step * random.int(0, Math.floor((max - min) / step)));
}
