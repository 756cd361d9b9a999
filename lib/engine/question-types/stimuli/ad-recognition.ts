import { z } from "zod";
import { defineQuestionType } from "../toolkit";
import { recognitionColumns } from "./recognition-columns";
import { checkStimuli } from "./stimulus-files";

export const adRecognition = defineQuestionType({
  description: "Plays the video in mediaRefs once, and measures the time until it is recognised.",
  params: z.strictObject({}),
  resolve: (params) => params,
  value: z.strictObject({ recognized: z.boolean() }),
  kind: { fields: ["recognized"] },
  measured: true,
  needs: { media: 1 },
  checkDefinition: ({ mediaRefs }) => checkStimuli(mediaRefs, ["video"]),
  check: () => null,
  unanswered: ({ required }) => (required ? { phrase: "startFirst" } : null),
  random: (_, random) => ({ recognized: random.pick([true, false]) }),
  exportColumns: () => recognitionColumns(),
  summary: () => [{ kind: "recognition", recognized: (ad) => ad.recognized }],
});
