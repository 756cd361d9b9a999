import { z } from "zod";
import { LIMITS } from "../limits";
import { utf8Length } from "../stored-size";

/** `1` and `"1"` are the same code, and are stored as text. */
export const code = z.union([z.string(), z.number().transform(String)]);

/** An id or code that a host chooses. It becomes a key in Firestore, which refuses some. */
export const name = code.pipe(
  z
    .string()
    .trim()
    .min(1, "must not be empty")
    .refine((key) => !/^__.*__$/.test(key), "must not begin and end with two underscores")
    .refine((key) => utf8Length(key) <= LIMITS.keyBytes, "is longer than 1,500 bytes"),
);

export const language = z
  .string()
  .regex(
    /^[a-z]{2,3}(-[A-Za-z]{4})?(-[A-Za-z]{2}|-\d{3})?$/,
    'must be a language code such as "en" or "pt-BR"',
  );

/** Wording for respondents: one text, or one for each language. `{{Q1}}` puts an answer in it. */
export const text = z.union([
  z.string(),
  z.number().transform(String),
  z.record(language, z.string()),
]);
export type Text = z.output<typeof text>;

export const expression = z.union([
  z.string().trim(),
  z
    .strictObject({ expression: z.string().trim().default("") })
    .transform((field) => field.expression),
]);

export const day = z.iso.date('must be a day such as "2027-03-28"');

/** A number, or an expression over earlier answers such as `"Q5"` or `"Q5 * 2"`. */
export const numberLimit = z.union([z.number(), expression]);
export type NumberLimit = z.output<typeof numberLimit>;

/** As `numberLimit`, for a number of things. */
export const countLimit = z.union([z.int().min(0), expression]);

/** A day, or an expression such as `"today"`, `"today - 30"` or `"Q7"`. */
export const dayLimit = expression;

/** A web address, or the path of a file beside the questionnaire. */
export const fileRef = z.string().trim();

export function keyword<const Words extends readonly [string, ...string[]]>(words: Words) {
  const lowerCase = (word: unknown) =>
    typeof word === "string" ? word.trim().toLowerCase() : word;
  return z.preprocess(lowerCase, z.enum(words));
}

export const rotation = keyword(["none", "random", "reverse", "flip", "cyclic", "alphabetical"]);
export type Rotation = z.output<typeof rotation>;

/** Pages and blocks have no label to sort by. */
export const partRotation = keyword(["none", "random", "reverse", "flip", "cyclic"]);

export const flag = (description: string) => z.boolean().optional().describe(description);
export const condition = (description: string) => expression.optional().describe(description);
export const wording = (description: string) => text.optional().describe(description);
