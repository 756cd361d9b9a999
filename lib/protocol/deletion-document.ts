import { z } from "zod";

import { interviewDocumentSchema } from "./interview-document";

const { outcome, startedAt: timestamp } = interviewDocumentSchema.shape;

/** `projects/{projectId}/deletions/{id}`: the trace of an unsent interview that was deleted. */
export const deletionDocumentSchema = interviewDocumentSchema
  .pick({
    formatVersion: true,
    id: true,
    projectId: true,
    projectVersion: true,
    interviewerId: true,
    deviceId: true,
    startedAt: true,
    currentPageId: true,
    durationMs: true,
    sentAt: true,
    receivedAt: true,
  })
  .extend({
    deletedAt: timestamp,
    /** Null when the interview had not ended. */
    outcome: outcome.nullable(),
    answerCount: z.int(),
  });
export type DeletionDocument = z.output<typeof deletionDocumentSchema>;
