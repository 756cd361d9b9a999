import { z } from "zod";
import { expression } from "../../schema/fields.schema";
import { withLatinDigits } from "../../text/digits";
import { minutesOf, minutesUntil, timeAt, toTime } from "../../times";
import { defineQuestionType } from "../toolkit";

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
    max: expression
      .optional()
      .describe('The latest time: "18:30", "END" or "START + 120". It may lie after midnight.'),
  }),
  resolve: (params, resolver) => ({
    min: resolver.time(params.min),
    max: resolver.time(params.max),
  }),
  value: z.string().overwrite(tidyTime),
  kind: "time",
  settle: (value) => toTime(value),
  check(value, { params: { min = "00:00", max = "23:59" } }) {
    if (!toTime(value)) return { phrase: "notATime", slots: { typed: value.slice(0, 40) } };
    if (minutesUntil(min, value) <= minutesUntil(min, max)) return null;
    // Limits such as 22:00 and 06:00 span midnight, and the message names the nearer one.
    const isEarly = min > max ? minutesUntil(value, min) < minutesUntil(max, value) : value < min;
    return { phrase: isEarly ? "timeTooEarly" : "timeTooLate", slots: { min, max } };
  },
  random: ({ params: { min = "00:00", max = "23:59" } }, random) =>
    timeAt(minutesOf(min) + random.int(0, minutesUntil(min, max))),
  exportColumns: () => [{ name: "", label: "", kind: "text", read: (value) => value }],
  summary: () => [{ kind: "periods", read: (value) => value }],
});
