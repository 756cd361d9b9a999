import { z } from "zod";

import { assignmentCursorSchema } from "./assignment";
import { documentIdSchema } from "./ids";

const MAX_HELD_PROJECTS = 10_000;
export const MAX_NOTE_LENGTH = 1000;

export const listProjectsRequestSchema = z.object({
  deviceId: z.string().max(200),
  /** The projects that the device knows. */
  held: z
    .array(
      z.object({
        id: documentIdSchema,
        /** Left out when the device wants the project whether or not it has changed. */
        revision: z.string().optional(),
        lastNoteAt: z.number().optional(),
        assignmentCursor: assignmentCursorSchema.optional(),
      }),
    )
    .max(MAX_HELD_PROJECTS),
});
export type ListProjectsRequest = z.infer<typeof listProjectsRequestSchema>;

/** What the host wrote with `publish --note`. `at` is in milliseconds since 1970. */
export const projectNoteSchema = z.object({ text: z.string(), version: z.int(), at: z.number() });
export type ProjectNote = z.infer<typeof projectNoteSchema>;

/** Unchecked, because the console can put anything in any field. */
const fieldsSchema = z.record(z.string(), z.unknown());

const changedProjectSchema = z.object({
  id: z.string(),
  revision: z.string(),
  /** The title, description, status, field period and targets. */
  header: fieldsSchema,
});
export type ChangedProject = z.infer<typeof changedProjectSchema>;

/** A held project that is in neither list is unchanged. */
export const listProjectsReplySchema = z.object({
  /** It includes a closed project only if the device holds it. */
  changed: z.array(changedProjectSchema),
  withdrawn: z.array(z.string()),
  notes: z.array(projectNoteSchema.extend({ projectId: z.string() })),
  /** The projects for which `assignmentChanges` has something new. */
  assignmentsChanged: z.array(z.string()).default([]),
});
export type ListProjectsReply = z.infer<typeof listProjectsReplySchema>;

/** Each published film's displayed width divided by its height, by the file's SHA-256. */
export const filmShapesSchema = z.record(z.string(), z.number().positive()).catch({});
export type FilmShapes = z.infer<typeof filmShapesSchema>;

/** The gzipped reply to a GET of `projectContent?projectId=…` with the user's ID token. */
export const projectContentSchema = z.object({
  revision: z.string(),
  /** The name under which the server has archived it for the export. */
  contentHash: z.string(),
  document: fieldsSchema,
  filmShapes: filmShapesSchema.optional(),
});
export type ProjectContent = z.infer<typeof projectContentSchema>;
