import { z } from "zod";
import { code, countLimit, flag, keyword } from "../../schema/fields.schema";
import { cleanText } from "../../text/clean-text";
import { withLatinDigits } from "../../text/digits";
import { crossedLimits, defineQuestionType } from "../toolkit";
import { applyMask, isEmail, isPhone, randomMasked } from "./text-formats";

const REMARKS = ["Friendly staff", "Too expensive", "Easy to find", "More choice, please"];

export const open = defineQuestionType({
  description: "Typed text.",
  params: z.strictObject({
    minLength: countLimit.optional().describe("The fewest characters."),
    maxLength: countLimit.optional().describe("The most characters."),
    multiline: flag("A larger field that takes line breaks."),
    format: keyword(["email", "phone"])
      .optional()
      .describe("Checks it, and shows the right keypad."),
    mask: z
      .string()
      .optional()
      .describe('Its form, as in "9999 AA": 9 a digit, A a letter, * either.'),
  }),
  resolve: (params, resolver) => ({
    multiline: params.multiline,
    format: params.format,
    mask: params.mask,
    minLength: resolver.number(params.minLength),
    maxLength: resolver.number(params.maxLength),
  }),
  value: code,
  kind: "text",
  checkDefinition({ params }) {
    const { mask, minLength = 0, maxLength = Infinity } = params;
    if (maxLength === 0) return [{ property: "params.maxLength", cause: "0 allows no answer" }];
    if (mask && (mask.length < minLength || mask.length > maxLength)) {
      return [{ property: "params.mask", cause: "its length is outside minLength to maxLength" }];
    }
    return crossedLimits(params, "minLength", "maxLength");
  },
  allowsNoAnswer: ({ minLength = 0, maxLength = Infinity }) => maxLength < Math.max(1, minLength),
  settle(value, { params: { mask, format } }) {
    const typed = cleanText(value);
    if (mask && typed) return applyMask(typed, mask) ?? typed;
    return format ? withLatinDigits(typed).trim() : typed;
  },
  check(value, { params: { mask, format, minLength = 0, maxLength = Infinity } }) {
    if (value.trim() === "") return null;
    const typed = mask ? applyMask(value, mask) : value.trim();
    if (typed === null) return { phrase: "notLikeMask", slots: { mask: mask ?? "" } };
    if (format === "email" && !isEmail(typed)) return { phrase: "notAnEmail" };
    if (format === "phone" && !isPhone(typed)) return { phrase: "notAPhone" };
    const { length } = [...typed];
    // Too few words are still the respondent's, but part of a code of fixed length is a wrong code.
    const isTrueSoFar = minLength < maxLength;
    if (length < minLength)
      return { phrase: "textTooShort", slots: { count: minLength }, isTrueSoFar };
    return length > maxLength ? { phrase: "textTooLong", slots: { count: maxLength } } : null;
  },
  random({ params: { mask, format, minLength = 0, maxLength } }, random) {
    if (mask) return randomMasked(mask, random);
    if (format === "email") return `r${random.int(1, 999)}@example.com`;
    if (format === "phone") return `0${random.int(100_000_000, 999_999_999)}`;
    return random.pick(REMARKS).slice(0, maxLength).trim().padEnd(minLength, ".");
  },
  exportColumns: () => [{ name: "", label: "", kind: "text", read: (value) => value }],
  // An email address or a phone number names a person, also where nobody marked it as personal.
  summary: ({ params }) => (params.format ? [] : [{ kind: "texts", texts: (text) => [{ text }] }]),
});
