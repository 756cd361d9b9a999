import { z } from "zod";
import { scaleEnds } from "../number-scale";

export const ratingParams = z.strictObject({
  ...scaleEnds,
  max: z.number().default(10).describe("The high end of the scale."),
  step: z.number().positive().default(1).describe("The distance between two ratings."),
});
