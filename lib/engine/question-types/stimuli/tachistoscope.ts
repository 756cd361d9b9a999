import { z } from "zod";
import { defineQuestionType } from "../toolkit";
import { checkStimuli } from "./stimulus-files";

export const tachistoscope = defineQuestionType({
  description:
    "Shows the picture in mediaRefs once, for a set time, ahead of the page's questions.",
  params: z.strictObject({
    durationMs: z
      .int()
      .min(100)
      .max(10_000)
      .default(1000)
      .describe("How long the picture shows, from 100 to 10000 ms."),
  }),
  resolve: (params) => params,
  value: z.strictObject({ shownMs: z.number().min(0) }),
  kind: { fields: ["shownMs"] },
  measured: true,
  needs: { media: 1 },
  checkDefinition: ({ mediaRefs }) => checkStimuli(mediaRefs, ["picture"]),
  // Any measurement is accepted, since the picture cannot be shown again.
  check: () => null,
  random: ({ params }, random) => ({ shownMs: params.durationMs + random.int(-8, 8) }),
  exportColumns: () => [
    { name: "shownMs", label: "Exposure in ms", kind: "number", read: (value) => value.shownMs },
  ],
  summary: () => [
    {
      kind: "measures",
      measures: [{ code: "shown", label: "Exposure", unit: "ms", read: (value) => value.shownMs }],
    },
  ],
});
