import { z } from "zod";

import { MISSING_REASONS, OUTCOMES } from "@/lib/engine/interview/content.types";

import { assignmentValuesSchema } from "./assignment";
import { interviewAuditSchema, interviewLocationSchema } from "./evidence";
import { MEDIA_KINDS } from "./media-upload";

export const INTERVIEW_FORMAT_VERSION = 1;

/** Written as a `Date`, stored as a Firestore timestamp, and read back with either SDK. */
const timestamp = z
  .custom<{ toDate(): Date }>((value) => typeof Object(value).toDate === "function")
  .transform((value) => value.toDate());

const texts = z.array(z.string()).readonly();
const roundPath = z.union([z.string(), texts]);
const packedOrder = z.object({
  steps: z.string(),
  seed: z.int().optional(),
  language: z.string().optional(),
});
const storedOrder = z.union([texts, packedOrder]);
const plainValue = z.union([z.string(), z.number(), z.boolean()]);

const answerEntrySchema = z.object({
  interviewId: z.string(),
  questionId: z.string(),
  value: z.unknown(),
  answeredAt: timestamp,
  timingMs: z.number().optional(),
  round: roundPath.optional(),
  other: z.record(z.string(), z.string()).optional(),
  missing: z.enum(MISSING_REASONS).optional(),
  source: z.enum(["preset", "carried", "auto"]).optional(),
  order: storedOrder.optional(),
  columnOrder: storedOrder.optional(),
  changes: z.int().optional(),
  takenEarlier: texts.optional(),
  viewings: z.int().optional(),
});
export type AnswerEntry = z.output<typeof answerEntrySchema>;

/**
 * Fields added after the first release, whose phones still send documents without them. Each is
 * `.optional()`, and is left out where it does not apply. See docs/stored-interview.md.
 */
const laterFields = {
  location: interviewLocationSchema.optional(),
  audit: interviewAuditSchema.optional(),
  assignment: assignmentValuesSchema.optional(),
};

/** `projects/{projectId}/interviews/{id}`. */
export const interviewDocumentSchema = z.object({
  formatVersion: z.literal(INTERVIEW_FORMAT_VERSION),
  id: z.string(),
  projectId: z.string(),
  projectVersion: z.int(),
  contentHash: z.string(),
  interviewerId: z.string(),
  /**
   * The answers are sent before the files, so the state is never `sent`. `mediaIds` lists the files
   * to come.
   */
  state: z.literal("complete"),
  outcome: z.enum(OUTCOMES),
  endReason: z.string().nullable(),
  practice: z.boolean(),
  cells: texts,
  startedAt: timestamp,
  completedAt: timestamp,
  durationMs: z.number(),
  currentPageId: z.string(),
  rotationSeed: z.int(),
  language: z.string(),
  answers: z.array(answerEntrySchema).readonly(),
  variables: z.record(z.string(), z.union([plainValue, z.null(), z.array(plainValue).readonly()])),
  mediaIds: texts,
  pageTimes: z
    .array(z.object({ pageId: z.string(), round: roundPath.optional(), ms: z.number() }))
    .readonly(),
  flags: texts,
  label: z.string().nullable(),
  note: z.string().nullable(),
  deviceId: z.string(),
  appVersion: z.string(),
  utcOffsetMin: z.int(),
  sentAt: timestamp,
  /** The server's time. Comparing it with `sentAt` shows whether the device's clock is wrong. */
  receivedAt: timestamp,
  ...laterFields,
});
export type InterviewDocument = z.output<typeof interviewDocumentSchema>;

/** `…/interviews/{interviewId}/media/{id}`, written once the server has confirmed the bytes. */
export const mediaDocumentSchema = z.object({
  formatVersion: z.literal(INTERVIEW_FORMAT_VERSION),
  id: z.string(),
  interviewId: z.string(),
  interviewerId: z.string(),
  questionId: z.string(),
  /** In a loop, the round's code. In nested loops, the codes as in `2_1`. */
  round: z.string().nullable(),
  kind: z.enum(MEDIA_KINDS),
  contentType: z.string(),
  sizeBytes: z.int(),
  remoteUrl: z.string(),
  uploaded: z.literal(true),
});
export type MediaDocument = z.output<typeof mediaDocumentSchema>;
