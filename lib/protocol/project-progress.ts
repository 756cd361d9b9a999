import { z } from "zod";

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
});
export type ProjectProgressRequest = z.infer<typeof projectProgressRequestSchema>;

/** Interviews with the outcome `complete` that were not practice, in all and by quota cell id. */
const quotaTallySchema = z.object({ total: z.int(), cells: z.record(z.string(), z.int()) });
export type QuotaTally = z.infer<typeof quotaTallySchema>;

/** Each published film's displayed width divided by its height, by the file's SHA-256. */
export const filmShapesSchema = z.record(z.string(), z.number().positive()).catch({});
export type FilmShapes = z.infer<typeof filmShapesSchema>;

/** One project's figures, all read at the same instant. */
const projectProgressSchema = z.object({
  projectId: z.string(),
  /** The content that is now archived, or null when it could not be. */
  contentHash: z.string().nullable(),
  team: quotaTallySchema,
  /** The caller's share of `team`. */
  own: quotaTallySchema,
  /** Those of `unconfirmedIds` that the tallies hold. */
  countedIds: z.array(z.string()),
  filmShapes: filmShapesSchema.optional(),
});
export type ProjectProgress = z.infer<typeof projectProgressSchema>;

/** A project that is gone, or is not the caller's, is left out. */
export const projectProgressReplySchema = z.object({ projects: z.array(projectProgressSchema) });
export type ProjectProgressReply = z.infer<typeof projectProgressReplySchema>;
