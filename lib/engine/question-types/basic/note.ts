import { z } from "zod";
import { defineQuestionType } from "../toolkit";

export const note = defineQuestionType({
  description: "A text between questions. If it is required, Next is refused while it is shown.",
  format: 2,
  params: z.strictObject({}),
  resolve: (params) => params,
  value: z.literal(""),
  kind: "text",
  takesNoAnswer: true,
  check: () => null,
  unanswered: ({ required }) => (required ? { phrase: "cannotGoOn" } : null),
  random: () => "" as const,
  exportColumns: () => [],
  summary: () => [],
});
