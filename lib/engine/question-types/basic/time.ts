import { z } from "zod";
import { expression } from "../../schema/fields.schema";
import { withLatinDigits } from "../../text/digits";
import { minutesOf, timeAt, toTime } from "../../times";
import { crossedLimits, defineQuestionType } from "../toolkit";

/** `9:05`, `09.05` and `09:05:00` all become `09:05`. Anything else stays as it is. */
function tidyTime(typed: string): string {
  const [, hours, minutes] =
    /^(\d\d?)[:.h](\d\d)(?::00)?$/.exec(withLatinDigits(typed).trim()) ?? [];
  return hours ? `${hours.padStart(2, "0")}:${minutes}` : typed.trim();
}

export const time = defineQuestionType({
  description: "A time of day.",
  format: 2,
  params: z.strictObject({
    min: expression.optional().describe('The earliest time: "08:00", "START" or "START + 5".'),
    max: expression.optional().describe('The latest time: "18:30", "END" or "START + 120".'),
  }),
  resolve: (params, resolver) => ({
    min: resolver.time(params.min),
    max: resolver.time(params.max),
  }),
  value: z.string().overwrite(tidyTime),
  kind: "time",
  checkDefinition: ({ params }) => crossedLimits(params, "min", "max"),
  allowsNoAnswer: (params) => crossedLimits(params, "min", "max").length > 0,
  settle: (value) => toTime(value),
  check(value, { params: { min, max } }) {
    if (!toTime(value)) return { phrase: "notATime", slots: { typed: value.slice(0, 40) } };
    if (min && value < min) return { phrase: "timeTooEarly", slots: { min } };
    return max && value > max ? { phrase: "timeTooLate", slots: { max } } : null;
  },
  random: ({ params: { min = "00:00", max = "23:59" } }, random) =>
    timeAt(random.int(minutesOf(min), minutesOf(max))),
  exportColumns: () => [{ name: "", label: "", kind: "text", read: (value) => value }],
  summary: () => [{ kind: "periods", read: (value) => value }],
});
