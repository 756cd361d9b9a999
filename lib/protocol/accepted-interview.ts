import { z } from "zod";

import { interviewDocumentSchema } from "./interview-document";

const { shape } = interviewDocumentSchema;
const text = (most: number) => z.string().max(most);
const atMost = (most: number) => (items: object) => Object.keys(items).length <= most;

/**
 * An interview that the server takes. firestore.rules has the same bounds. Each lies above all that
 * a released app can produce within its limit of 1 MiB.
 */
export const acceptedInterviewSchema = interviewDocumentSchema
  .extend({
    id: text(300),
    contentHash: text(64),
    endReason: text(8000).nullable(),
    cells: z.array(text(1500)).max(40_000),
    durationMs: z.number().min(-1e12).max(1e12),
    currentPageId: text(1500),
    language: text(35),
    answers: shape.answers.refine(atMost(20_000)),
    variables: shape.variables.refine(atMost(100_000)),
    mediaIds: z.array(z.string().regex(/^[\w-]{1,100}$/)).max(15_000),
    pageTimes: shape.pageTimes.refine(atMost(55_000)),
    flags: z.array(text(6100)).max(20_000),
    label: text(400).nullable(),
    note: text(8000).nullable(),
    deviceId: text(100),
    appVersion: text(100),
    utcOffsetMin: z.int().min(-1440).max(1440),
  })
  .strict();
