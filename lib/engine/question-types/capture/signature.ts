import { z } from "zod";
import { defineQuestionType } from "../toolkit";

export const signature = defineQuestionType({
  description: "A signature, drawn with a finger and stored as a picture. It is always personal.",
  format: 2,
  params: z.strictObject({}),
  resolve: (params) => params,
  value: z.array(z.string().min(1)).max(1),
  kind: "list",
  personal: true,
  check: () => null,
  unanswered: ({ required }) => (required ? { phrase: "signatureNeeded" } : null),
  mediaIds: (ids) => ids,
  random: (_, random) => [`signature-${random.int(0, 1e9)}`],
  exportColumns: () => [{ name: "", label: "", kind: "media", read: (ids) => ids[0] ?? null }],
  summary: () => [],
});
