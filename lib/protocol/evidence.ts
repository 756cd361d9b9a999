import { z } from "zod";

// The device stores these in the form in which they are sent. Times are ISO 8601, by its clock.

export const NO_LOCATION_REASONS = ["denied", "switched_off", "no_fix"] as const;
export type NoLocationReason = (typeof NO_LOCATION_REASONS)[number];

const storedFixSchema = z.object({
  latitude: z.number(),
  longitude: z.number(),
  accuracyM: z.number(),
  mocked: z.boolean(),
  at: z.iso.datetime(),
});
export type StoredFix = z.output<typeof storedFixSchema>;

const placeSchema = z.union([storedFixSchema, z.object({ missing: z.enum(NO_LOCATION_REASONS) })]);
export type Place = z.output<typeof placeSchema>;

export const fixOf = (place: Place | undefined) => (place && "at" in place ? place : undefined);

export const interviewLocationSchema = z.object({ start: placeSchema, end: placeSchema });
export type InterviewLocation = z.output<typeof interviewLocationSchema>;

export const AUDIT_GAP_REASONS = [
  "paused",
  "background",
  "spoken_answer",
  "playback",
  "killed",
  "denied",
  "disk_full",
  "unavailable",
  "withdrawn",
] as const;
export type AuditGapReason = (typeof AUDIT_GAP_REASONS)[number];

/** In a loop, `round` is the round's code, and in nested loops the codes as in `2_1`. */
const auditPageSchema = z.object({ pageId: z.string(), round: z.string().optional() });
export type AuditPage = z.output<typeof auditPageSchema>;

const auditPartSchema = z.object({
  mediaId: z.string(),
  startedAt: z.iso.datetime(),
  durationMs: z.number(),
  /** Where in this file each page opened. */
  pages: z.array(auditPageSchema.extend({ atMs: z.number() })).readonly(),
});
export type AuditPart = z.output<typeof auditPartSchema>;

/** An interview has one from the moment at which its respondent consents. */
export const interviewAuditSchema = z.object({
  /** Whether it fell in the share that is recorded. */
  drawn: z.boolean(),
  /** The consent was withdrawn, and not given again. */
  withdrawn: z.boolean(),
  parts: z.array(auditPartSchema).readonly(),
  /** Each time that the recording stopped or could not start on a page that it should cover. */
  gaps: z
    .array(auditPageSchema.extend({ reason: z.enum(AUDIT_GAP_REASONS), at: z.iso.datetime() }))
    .readonly(),
});
export type InterviewAudit = z.output<typeof interviewAuditSchema>;

export const CONSENT_WITHDRAWN_FLAG = "consent_withdrawn";

/** The audit's files are stored and sent like any other, but they belong to no question. */
export const AUDIT_QUESTION_ID = "";
export const isAuditFile = (file: { readonly questionId: string }) =>
  file.questionId === AUDIT_QUESTION_ID;
