import { z } from "zod";
import { defineQuestionType, YES_NO_LABELS } from "../toolkit";

export const location = defineQuestionType({
  description: "Where the device is, with the accuracy of that position.",
  format: 2,
  params: z.strictObject({
    accuracyM: z
      .number()
      .min(1)
      .default(20)
      .describe(
        "A position this accurate, in metres, is taken at once. A worse one can be accepted.",
      ),
  }),
  resolve: (params) => params,
  value: z.strictObject({
    latitude: z.number().min(-90).max(90),
    longitude: z.number().min(-180).max(180),
    accuracyM: z.number().min(0),
    mocked: z.boolean().default(false),
  }),
  kind: { fields: ["latitude", "longitude", "accuracyM", "mocked"] },
  measured: true,
  check: () => null,
  random: ({ params }, random) => ({
    latitude: random.int(52_450_000, 52_550_000) / 1e6,
    longitude: random.int(13_300_000, 13_500_000) / 1e6,
    accuracyM: random.int(1, Math.ceil(params.accuracyM)),
    mocked: false,
  }),
  exportColumns: () => [
    { name: "latitude", label: "Latitude", kind: "number", read: (value) => value.latitude },
    { name: "longitude", label: "Longitude", kind: "number", read: (value) => value.longitude },
    {
      name: "accuracyM",
      label: "Accuracy in metres",
      kind: "number",
      read: (value) => value.accuracyM,
    },
    {
      name: "mocked",
      label: "An app made this position up",
      kind: "number",
      valueLabels: YES_NO_LABELS,
      read: (value) => Number(value.mocked),
    },
  ],
  summary: () => [],
});
