import { z } from "zod";
import { addDays, daysBetween, toDay } from "../../days";
import { dayLimit } from "../../schema/fields.schema";
import { withLatinDigits } from "../../text/digits";
import { crossedLimits, defineQuestionType } from "../toolkit";

const RANDOM_UNTIL = "2030-12-31";
const RANDOM_SPAN_DAYS = 80 * 365;

export const date = defineQuestionType({
  description: "A calendar day.",
  params: z.strictObject({
    min: dayLimit
      .optional()
      .describe('The earliest day: "2027-03-28", "today", "today - 30" or "Q7".'),
    max: dayLimit
      .optional()
      .describe('The latest day: "2027-03-28", "today", "today + 30" or "Q7".'),
  }),
  resolve: (params, resolver) => ({ min: resolver.day(params.min), max: resolver.day(params.max) }),
  value: z.string().overwrite(withLatinDigits).trim(),
  kind: "day",
  checkDefinition: ({ params }) => [
    ...crossedLimits(params, "min", "max"),
    ...Object.entries(params)
      .filter(([, day]) => day && !toDay(day))
      .map(([key, day]) => ({ property: `params.${key}`, cause: `${day} is not a calendar day` })),
  ],
  allowsNoAnswer: (params) => crossedLimits(params, "min", "max").length > 0,
  settle: (value) => toDay(value),
  check(value, { params: { min, max } }) {
    if (!toDay(value)) return { phrase: "notADay", slots: { typed: value.slice(0, 40) } };
    if (min && value < min) return { phrase: "dayTooEarly", slots: { min } };
    return max && value > max ? { phrase: "dayTooLate", slots: { max } } : null;
  },
  random({ params: { min, max } }, random) {
    if (min && !max) return addDays(min, random.int(0, 365)) ?? min;
    const last = max ?? RANDOM_UNTIL;
    return addDays(last, -random.int(0, min ? daysBetween(min, last) : RANDOM_SPAN_DAYS)) ?? last;
  },
  exportColumns: () => [{ name: "", label: "", kind: "day", read: (value) => value }],
  summary: () => [{ kind: "periods", read: (value) => value }],
});
