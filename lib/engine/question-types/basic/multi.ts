import { z } from "zod";
import { findByCode } from "../../lists/find-item";
import { code, countLimit } from "../../schema/fields.schema";
import type { OptionView } from "../question-type.types";
import {
  CHOSEN_LABELS,
  crossedLimits,
  defineQuestionType,
  keepOffered,
  MOST_RANDOM_ITEMS,
} from "../toolkit";
import { choiceDisplay } from "./choice-display";

const isExclusive = (chosen: string | undefined, options: readonly OptionView[]) =>
  chosen !== undefined && findByCode(options, chosen)?.exclusive;

const ordinary = (options: readonly OptionView[]) => options.filter((option) => !option.exclusive);

const mostChoices = (maxChoices: number, options: readonly OptionView[]) =>
  Math.min(Math.floor(maxChoices), ordinary(options).length);

/** As if tapped in this order: an exclusive code clears the others, and any other clears it. */
export function applyExclusive(codes: readonly string[], options: readonly OptionView[]): string[] {
  let chosen: string[] = [];
  for (const next of codes) {
    if (isExclusive(next, options) || isExclusive(chosen[0], options)) chosen = [next];
    else if (!chosen.includes(next)) chosen.push(next);
  }
  return chosen;
}

export const multi = defineQuestionType({
  description: "Any number of choices from the options.",
  params: z.strictObject({
    ...choiceDisplay,
    minChoices: countLimit.optional().describe("The fewest choices. An exclusive one is enough."),
    maxChoices: countLimit.optional().describe("The most choices."),
  }),
  resolve: (params, resolver) => ({
    ...params,
    minChoices: resolver.number(params.minChoices),
    maxChoices: resolver.number(params.maxChoices),
  }),
  value: z.array(code),
  kind: "codes",
  asksOther: true,
  needs: { options: 1 },
  checkDefinition({ params, options }) {
    const most = Math.max(1, ordinary(options).length);
    const problems = crossedLimits(params, "minChoices", "maxChoices");
    if ((params.minChoices ?? 0) > most) {
      const cause = `${params.minChoices} choices are needed, but only ${most} can be chosen together`;
      problems.push({ property: "params.minChoices", cause });
    }
    if (params.maxChoices === 0) {
      problems.push({ property: "params.maxChoices", cause: "0 allows no answer" });
    }
    return problems;
  },
  allowsNoAnswer: ({ maxChoices = Infinity }) => maxChoices < 1,
  accept: (value, { options }) => applyExclusive(value, options),
  prune: (value, { options }) => keepOffered(value, options),
  check(value, { params: { minChoices = 0, maxChoices = Infinity }, options }) {
    if (isExclusive(value[0], options)) return null;
    if (value.length > maxChoices)
      return { phrase: "tooManyChoices", slots: { count: maxChoices } };
    // Earlier answers may allow fewer choices than the minimum, which must not trap the respondent.
    const count = minChoices && Math.min(minChoices, mostChoices(maxChoices, options));
    return value.length < count
      ? { phrase: "tooFewChoices", slots: { count }, isTrueSoFar: true }
      : null;
  },
  replaces: (before, after) => before.some((chosen) => !after.includes(chosen)),
  random({ params: { minChoices = 1, maxChoices = Infinity }, options }, random) {
    const first = random.pick(options);
    if (first.exclusive) return [first.code];
    const codes = random.shuffle(ordinary(options)).map((option) => option.code);
    const most = mostChoices(
      Math.min(maxChoices, Math.max(minChoices, MOST_RANDOM_ITEMS)),
      options,
    );
    return codes.slice(0, Math.min(most, random.int(Math.max(1, Math.ceil(minChoices)), most)));
  },
  exportColumns: ({ options }) =>
    options.map((option) => ({
      name: option.code,
      label: option.label,
      kind: "number",
      valueLabels: CHOSEN_LABELS,
      option: option.code,
      read: (value) => Number(value.includes(option.code)),
    })),
  summary: ({ options }) => [{ kind: "choices", options, several: true, chosen: (codes) => codes }],
});
