import { z } from "zod";
import { offScale, randomStop, resolveScale, scaleProblems } from "../number-scale";
import { defineQuestionType } from "../toolkit";
import { ratingParams, withSliderStep } from "./rating-scale";
import { checkStimuli } from "./stimulus-files";

/** Every frame stays decoded in memory, which is what keeps the turning free of flicker. */
const MOST_FRAMES = 72;

export const rotate360 = defineQuestionType({
  description: "An object is turned through the pictures in mediaRefs, and then rated.",
  params: ratingParams,
  resolve: (params, resolver) => resolveScale(params, resolver),
  value: z.strictObject({ rating: z.number(), framesSeen: z.int().min(1) }),
  kind: { fields: ["rating", "framesSeen"] },
  needs: { media: 1 },
  checkDefinition: ({ mediaRefs, params }) => [
    ...checkStimuli(mediaRefs, ["picture"], MOST_FRAMES),
    ...scaleProblems(params),
  ],
  check: ({ rating, framesSeen }, { params, mediaRefs }) =>
    framesSeen > mediaRefs.length ? { phrase: "invalidAnswer" } : offScale(rating, params),
  unanswered: ({ required }) => (required ? { phrase: "turnAndRate" } : null),
  replaces: (before, after) => before.rating !== after.rating,
  random: ({ params, mediaRefs }, random) => ({
    rating: randomStop(withSliderStep(params), random),
    framesSeen: random.int(1, mediaRefs.length),
  }),
  exportColumns: () => [
    { name: "rating", label: "Rating", kind: "number", read: (value) => value.rating },
    { name: "framesSeen", label: "Frames seen", kind: "number", read: (value) => value.framesSeen },
  ],
  summary: ({ params, mediaRefs }) => [
    {
      kind: "numbers",
      scale: withSliderStep(params),
      noPromoterScore: true,
      read: (value) => value.rating,
    },
    {
      kind: "measures",
      measures: [
        {
          code: "around",
          label: "Saw every side",
          isShare: true,
          read: (value) => Number(value.framesSeen >= mediaRefs.length),
        },
      ],
    },
  ],
});
