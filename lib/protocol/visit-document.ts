import { z } from "zod";

import { interviewDocumentSchema } from "./interview-document";

const { startedAt: timestamp } = interviewDocumentSchema.shape;

/** `projects/{projectId}/visits/{id}`: a call at an assignment that led to no interview. */
export const visitDocumentSchema = interviewDocumentSchema
  .pick({
    formatVersion: true,
    id: true,
    projectId: true,
    interviewerId: true,
    deviceId: true,
    note: true,
    utcOffsetMin: true,
    sentAt: true,
    receivedAt: true,
  })
  .extend({
    assignmentId: z.string(),
    visitedAt: timestamp,
    outcome: z.string(),
    /** It applies once the project no longer has this outcome. */
    final: z.boolean(),
    appointmentAt: timestamp.nullable(),
  });
export type VisitDocument = z.output<typeof visitDocumentSchema>;
