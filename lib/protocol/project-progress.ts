import { z } from "zod";

import { deviceReportSchema } from "./device-report";
import { noticePageSchema } from "./host-notice";
import { documentIdSchema } from "./ids";

export const MAX_PROGRESS_PROJECTS = 50;
export const MAX_UNCONFIRMED_IDS = 1000;

export const projectProgressRequestSchema = z.object({
  projects: z
    .array(
      z.object({
        projectId: documentIdSchema,
        /** This device's interviews that may or may not have reached the server. */
        unconfirmedIds: z.array(documentIdSchema).max(MAX_UNCONFIRMED_IDS),
      }),
    )
    .max(MAX_PROGRESS_PROJECTS),
  /** App 1.0 sends neither of these. They travel here so that they cost no request of their own. */
  device: deviceReportSchema.optional(),
  noticesSince: z.number().min(0).max(Date.UTC(9999, 0)).optional(),
});
export type ProjectProgressRequest = z.infer<typeof projectProgressRequestSchema>;

/** Interviews with the outcome `complete` that were not practice, in all and by quota cell id. */
const quotaTallySchema = z.object({ total: z.int(), cells: z.record(z.string(), z.int()) });
export type QuotaTally = z.infer<typeof quotaTallySchema>;

/** One project's figures, all read at the same instant. */
const projectProgressSchema = z.object({
  projectId: z.string(),
  /** The content that is now archived, or null if that failed. App 1.0 takes no other. */
  contentHash: z.string().nullable(),
  team: quotaTallySchema,
  /** The caller's share of `team`. It has only the cells with an `interviewerTarget`. */
  own: quotaTallySchema,
  /** Those of `unconfirmedIds` that the counts include. */
  countedIds: z.array(z.string()),
});
export type ProjectProgress = z.infer<typeof projectProgressSchema>;

/** A project that is gone, or is not the caller's, is left out. */
export const projectProgressReplySchema = z.object({
  projects: z.array(projectProgressSchema),
  noticePage: noticePageSchema.optional(),
});
export type ProjectProgressReply = z.infer<typeof projectProgressReplySchema>;
