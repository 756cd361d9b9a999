import { z } from "zod";
import { own } from "../../records";
import { defineQuestionType, keepOfferedKeys } from "../toolkit";
import { changesAnItem, checkEveryItem, forEveryItem, numberForEachItem } from "./by-item";
import { offScale, randomStop, resolveScale, scaleEnds, scaleProblems } from "../number-scale";

export const productCompare = defineQuestionType({
  description: "The options dragged onto a scale; several may share a place.",
  params: z.strictObject({
    ...scaleEnds,
    step: z.number().positive().optional().describe("Options snap to multiples of this."),
  }),
  resolve: (params, resolver) => resolveScale(params, resolver),
  value: z.record(z.string(), z.number()),
  kind: "byOption",
  needs: { options: 1 },
  checkDefinition: ({ params }) => scaleProblems(params),
  prune: (value, { options }) => keepOfferedKeys(value, options),
  check(value, question) {
    for (const { code, label } of question.options) {
      const place = own(value, code);
      const problem = place === undefined ? null : offScale(place, question.params);
      if (problem) return { ...problem, where: label, codes: [code] };
    }
    return checkEveryItem(value, question, "leftToPlace");
  },
  replaces: changesAnItem,
  random: ({ options, params }, random) => forEveryItem(options, () => randomStop(params, random)),
  exportColumns: ({ options }) => numberForEachItem(options, null),
  summary: ({ options, params }) => [{ kind: "numbers", options, scale: params, read: own }],
});
