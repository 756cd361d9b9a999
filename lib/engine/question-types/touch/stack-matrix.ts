import { z } from "zod";
import { own } from "../../records";
import { code } from "../../schema/fields.schema";
import { columnList } from "../../schema/option.schema";
import { defineQuestionType, isOffered, keepOfferedKeys } from "../toolkit";
import { changesAnItem, checkEveryItem, forEveryItem } from "./by-item";

export const stackMatrix = defineQuestionType({
  description: "The options as a stack of cards, rated one by one.",
  params: z.strictObject({ columns: columnList.describe("The ratings that a card can get.") }),
  resolve: () => ({}),
  value: z.record(z.string(), code),
  kind: "byOption",
  needs: { options: 1, columns: 1 },
  prune: (value, { options, columns }) =>
    keepOfferedKeys(value, options, (rating) => (isOffered(rating, columns) ? rating : null)),
  check: (value, question) => checkEveryItem(value, question, "cardsLeft"),
  replaces: changesAnItem,
  random: ({ options, columns }, random) => forEveryItem(options, () => random.pick(columns).code),
  exportColumns: ({ options, columns }) =>
    options.map((option) => ({
      name: option.code,
      label: option.label,
      kind: "code",
      valueLabels: columns,
      option: option.code,
      read: (value) => own(value, option.code) ?? null,
    })),
  summary: ({ options, columns }) => [{ kind: "grid", options, columns, chosen: (value) => value }],
});
