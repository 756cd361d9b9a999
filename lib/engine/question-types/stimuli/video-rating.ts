import { z } from "zod";
import { offScale, randomStop, resolveScale, scaleProblems } from "../number-scale";
import type { ExportColumn } from "../question-type.types";
import { defineQuestionType } from "../toolkit";
import { ratingParams, withSliderStep } from "./rating-scale";
import { checkStimuli } from "./stimulus-files";

export const SAMPLE_INTERVAL_MS = 500;

const sample = z.strictObject({ t: z.int().min(0), value: z.number().nullable() });
export type RatingSample = z.output<typeof sample>;

/**
 * Adds the samples that are due by this position of the video, all with the value that the slider
 * had meanwhile. So a late call leaves no gap, and a stall or a pause repeats nothing.
 */
export function sampleUpTo(
  samples: RatingSample[],
  positionMs: number,
  value: number | null,
): RatingSample[] {
  const due = Math.floor(positionMs / SAMPLE_INTERVAL_MS) + 1;
  if (due <= samples.length) return samples;
  return Array.from(
    { length: due },
    (_, at) => samples[at] ?? { t: at * SAMPLE_INTERVAL_MS, value },
  );
}

export const ratingsOf = (samples: readonly RatingSample[]) =>
  samples.flatMap(({ value }) => value ?? []);

export function meanRating(ratings: readonly number[]): number {
  return (
    Math.round((ratings.reduce((sum, rating) => sum + rating, 0) / ratings.length) * 100) / 100
  );
}

function summaryColumn(
  name: string,
  label: string,
  summarise: (ratings: number[]) => number,
): ExportColumn<RatingSample[]> {
  const read = (samples: RatingSample[]) => {
    const ratings = ratingsOf(samples);
    return ratings.length > 0 ? summarise(ratings) : null;
  };
  return { name, label, kind: "number", read };
}

export const videoRating = defineQuestionType({
  description: "The video in mediaRefs is rated with a slider while it plays.",
  params: ratingParams,
  resolve: (params, resolver) => resolveScale(params, resolver),
  value: z.array(sample),
  kind: "list",
  measured: true,
  needs: { media: 1 },
  checkDefinition: ({ mediaRefs, params }) => [
    ...checkStimuli(mediaRefs, ["video"]),
    ...scaleProblems(params),
  ],
  check(samples, { params, required }) {
    if (samples.some(({ t }, at) => t !== at * SAMPLE_INTERVAL_MS))
      return { phrase: "invalidAnswer" };
    const ratings = ratingsOf(samples);
    if (required && ratings.length === 0) return { phrase: "videoNotRated" };
    return ratings.map((rating) => offScale(rating, params)).find(Boolean) ?? null;
  },
  unanswered: ({ required }) => (required ? { phrase: "videoNotRated" } : null),
  random: ({ params }, random) =>
    Array.from({ length: random.int(10, 40) }, (_, at) => ({
      t: at * SAMPLE_INTERVAL_MS,
      value: randomStop(withSliderStep(params), random),
    })),
  exportColumns: () => [
    summaryColumn("mean", "Mean rating", meanRating),
    summaryColumn("min", "Lowest rating", (ratings) => Math.min(...ratings)),
    summaryColumn("max", "Highest rating", (ratings) => Math.max(...ratings)),
    {
      name: "viewings",
      label: "Times watched",
      kind: "number",
      // Release 1.0.0 did not count them.
      applies: (_, { viewings }) => viewings !== undefined,
      read: (_, { viewings }) => viewings ?? null,
    },
  ],
  exportTable: () => ({
    name: "video_ratings",
    fields: [
      { name: "t", label: "Position in the video, in ms", kind: "number" },
      { name: "value", label: "Rating", kind: "number" },
    ],
    rows: (samples) => samples.map(({ t, value }) => [t, value]),
  }),
  summary: ({ params }) => [{ kind: "curve", scale: params, samples: (samples) => samples }],
});
