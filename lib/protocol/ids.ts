import { z } from "zod";

/** One path segment, so an id can never point somewhere else. The Admin SDK fails on a line break. */
export const documentIdSchema = z
  .string()
  .max(300)
  .regex(/^(?!\.\.?$)(?!__.*__$)[^/\p{Cc}\u2028\u2029]+$/u);

export const sha256Schema = z.string().regex(/^[0-9a-f]{64}$/);
