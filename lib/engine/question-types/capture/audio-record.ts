import { z } from "zod";
import { crossedLimits, defineQuestionType } from "../toolkit";

export function recordedMs(parts: readonly { readonly durationMs: number }[]): number {
  return parts.reduce((total, part) => total + part.durationMs, 0);
}

export const audioRecord = defineQuestionType({
  description: "A spoken answer, recorded with the microphone.",
  params: z.strictObject({
    maxSec: z
      .number()
      .min(1)
      .max(6000)
      .default(120)
      .describe("The recording stops by itself after this many seconds, pauses not counted."),
    minSec: z.number().min(0).default(0).describe("Next refuses a shorter recording."),
  }),
  resolve: (params) => params,
  value: z.array(z.strictObject({ mediaId: z.string().min(1), durationMs: z.number().min(0) })),
  kind: "list",
  checkDefinition: ({ params }) => crossedLimits(params, "minSec", "maxSec"),
  check(parts, { params: { minSec, maxSec } }) {
    const seconds = recordedMs(parts) / 1000;
    if (seconds < minSec) return { phrase: "recordingTooShort", slots: { count: minSec } };
    return seconds > maxSec ? { phrase: "recordingTooLong", slots: { count: maxSec } } : null;
  },
  replaces: (before, after) => before[0]?.mediaId !== after[0]?.mediaId,
  mediaIds: (parts) => parts.map((part) => part.mediaId),
  random: ({ params: { minSec, maxSec } }, random) => [
    {
      mediaId: `audio-${random.int(0, 1e9)}`,
      durationMs: random.int(Math.ceil(minSec * 1000), Math.floor(maxSec * 1000)),
    },
  ],
  exportColumns: () => [
    { name: "", label: "", kind: "media", read: (parts) => parts[0]?.mediaId ?? null },
    {
      name: "durationMs",
      label: "Length in ms",
      kind: "number",
      read: (parts) => recordedMs(parts),
    },
    { name: "parts", label: "Number of files", kind: "number", read: (parts) => parts.length },
  ],
  exportTable: () => ({
    name: "recordings",
    fields: [
      { name: "file", label: "File", kind: "media" },
      { name: "durationMs", label: "Length in ms", kind: "number" },
    ],
    rows: (parts) => parts.map(({ mediaId, durationMs }) => [mediaId, durationMs]),
  }),
  summary: () => [
    {
      kind: "measures",
      measures: [
        {
          code: "length",
          label: "Length of a recording",
          unit: "s",
          read: (parts) => recordedMs(parts) / 1000,
        },
      ],
    },
  ],
});
