import { z } from "zod";

/** What Firestore accepts as one path segment, so that an id can never point somewhere else. */
export const documentIdSchema = z
  .string()
  .max(300)
  .regex(/^(?!\.\.?$)(?!__.*__$)[^/]+$/);

export const sha256Schema = z.string().regex(/^[0-9a-f]{64}$/);
