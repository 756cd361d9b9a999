import { z } from "zod";
import { wording } from "../../schema/fields.schema";
import { defineSpotsType } from "./spots-by-item";

const axis = (description: string, low: string, high: string) =>
  z
    .strictObject({ low: wording(low), high: wording(high) })
    .default({})
    .describe(description);

export const portfolio = defineSpotsType({
  description: "The options placed on a grid with two labelled axes.",
  params: z.strictObject({
    gridAxes: z
      .strictObject({
        x: axis("The axis from left to right.", "Words for the left.", "Words for the right."),
        y: axis("The upright axis.", "Words for the bottom (y = 1).", "Words for the top (y = 0)."),
      })
      .prefault({})
      .describe("What the two directions mean."),
  }),
  resolve: ({ gridAxes: { x, y } }, resolver) => ({
    gridAxes: {
      x: { low: resolver.text(x.low), high: resolver.text(x.high) },
      y: { low: resolver.text(y.low), high: resolver.text(y.high) },
    },
  }),
  summary: ({ options, params }) => [
    { kind: "places", options, axes: params.gridAxes, spots: (value) => value },
  ],
});
