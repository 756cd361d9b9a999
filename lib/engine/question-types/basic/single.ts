import { z } from "zod";
import { code } from "../../schema/fields.schema";
import { defineQuestionType, isOffered } from "../toolkit";
import { choiceDisplay } from "./choice-display";

export const single = defineQuestionType({
  description: "One choice from the options.",
  params: z.strictObject(choiceDisplay),
  resolve: (params) => params,
  value: code,
  kind: "code",
  asksOther: true,
  takesOneTap: true,
  needs: { options: 1 },
  prune: (value, { options }) => (isOffered(value, options) ? value : null),
  check: () => null,
  replaces: () => true,
  random: ({ options }, random) => random.pick(options).code,
  exportColumns: ({ options }) => [
    { name: "", label: "", kind: "code", valueLabels: options, read: (value) => value },
  ],
  summary: ({ options }) => [{ kind: "choices", options, chosen: (value) => [value] }],
});
