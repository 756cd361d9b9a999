import { z } from "zod";

import { LIMITS } from "@/lib/engine/limits";

import { documentIdSchema } from "./ids";
import { uploadPartQuerySchema } from "./media-upload";

export const MAX_PACKED_INTERVIEW_BYTES = 2 * LIMITS.interviewBytes;
/** JSON writes a control character as six bytes. */
export const MAX_UNPACKED_INTERVIEW_BYTES = 8 * LIMITS.interviewBytes;

/**
 * The query of a POST to `uploadMedia` whose body is a part of a gzipped interview document.
 * `sentAt` travels here, so that every attempt has the same bytes and can resume the one before.
 */
export const interviewPartQuerySchema = uploadPartQuerySchema
  .omit({ mediaId: true, contentType: true })
  .extend({ projectId: documentIdSchema, sentAt: z.iso.datetime() });
export type InterviewPartQuery = z.input<typeof interviewPartQuerySchema>;
export type InterviewPart = z.output<typeof interviewPartQuerySchema>;
