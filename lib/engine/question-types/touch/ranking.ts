import { z } from "zod";
import { code } from "../../schema/fields.schema";
import { defineQuestionType, keepOffered } from "../toolkit";

export const ranking = defineQuestionType({
  description: "Pictures or texts put in order, best first.",
  params: z.strictObject({}),
  resolve: (params) => params,
  value: z.array(code),
  kind: "codes",
  ranksOptions: true,
  dragsRows: true,
  needs: { options: 1 },
  prune: (value, { options }) => keepOffered(value, options),
  check(value, { options }) {
    const whole = value.length === options.length && new Set(value).size === value.length;
    return whole ? null : { phrase: "rankingOpen" };
  },
  unanswered: ({ required }) => (required ? { phrase: "rankingOpen" } : null),
  random: ({ options }, random) => random.shuffle(options).map((option) => option.code),
  exportColumns: ({ options }) =>
    options.map((option) => ({
      name: option.code,
      label: `${option.label} (rank)`,
      kind: "number",
      ordinal: true,
      option: option.code,
      read: (value) => value.indexOf(option.code) + 1 || null,
    })),
  summary: ({ options }) => [
    {
      kind: "measures",
      options,
      best: "lowest",
      codes: (value) => value,
      measures: [
        {
          code: "rank",
          label: "Mean rank, 1 is best",
          range: [options.length, 1],
          read: (value, option) => value.indexOf(option) + 1,
        },
        {
          code: "first",
          label: "Ranked first",
          isShare: true,
          read: (value, option) => Number(value[0] === option),
        },
      ],
    },
  ],
});
