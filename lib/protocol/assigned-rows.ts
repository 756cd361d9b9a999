import { z } from "zod";

import { publishedListSchema } from "@/lib/engine/schema/file-list.schema";

import { documentIdSchema, sha256Schema } from "./ids";

export const MAX_ASSIGNMENTS_ASKED = 500;

export const assignedRowsRequestSchema = z.object({
  projectId: documentIdSchema,
  /** Of the whole list, as the project's document names it. */
  sha256: sha256Schema,
  assignmentIds: z.array(z.string().min(1).max(300)).min(1).max(MAX_ASSIGNMENTS_ASKED),
});
export type AssignedRowsRequest = z.infer<typeof assignedRowsRequestSchema>;

/** It leaves out an assignment that is not the user's. `rows` is null for one that has no rows. */
export const assignedRowsReplySchema = z.object({
  parts: z.array(z.object({ assignmentId: z.string(), rows: publishedListSchema.nullable() })),
});
export type AssignedRowsReply = z.infer<typeof assignedRowsReplySchema>;
