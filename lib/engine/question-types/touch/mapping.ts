import { z } from "zod";
import { defineSpotsType } from "./spots-by-item";

export const mapping = defineSpotsType({
  description: "The options placed freely on a square, or on the picture in mediaRefs.",
  params: z.strictObject({}),
  resolve: (params) => params,
  summary: ({ options }) => [{ kind: "places", options, spots: (value) => value }],
});
