import metresBetween from "haversine-distance";
import { z } from "zod";

import { LIMITS } from "@/lib/engine/limits";

import { documentIdSchema } from "./ids";

/** What an interview keeps of its assignment. firestore.rules bounds it too. */
export const assignmentValuesSchema = z.object({
  id: z.string().max(LIMITS.assignmentIdLength),
  label: z.string(),
  fields: z.record(z.string(), z.union([z.string(), z.number()])),
});

/** A place or a person on the host's list, as its interviewer gets it. */
export const assignmentSchema = assignmentValuesSchema.extend({
  address: z.string().optional(),
  latitude: z.number().optional(),
  longitude: z.number().optional(),
  phone: z.string().optional(),
  /** A day, as `2027-03-28`. */
  due: z.iso.date().optional(),
  note: z.string().optional(),
  /** Rises in the order in which the host added the assignments. */
  position: z.int(),
});
export type Assignment = z.infer<typeof assignmentSchema>;

/** A visit, or an interview that has ended. Times are in milliseconds since 1970. */
const assignmentEventSchema = z.object({
  id: z.string(),
  assignmentId: z.string(),
  kind: z.enum(["visit", "interview"]),
  at: z.number(),
  /** The code of a visit's outcome, an interview's outcome, or `no_consent`. */
  outcome: z.string(),
  /** Whether a visit's outcome was final when it was logged. */
  final: z.boolean().optional(),
  appointmentAt: z.number().optional(),
  note: z.string().optional(),
  /** Why an interview no longer counts. */
  cancelled: z.enum(["rejected", "deleted"]).optional(),
  /** It is the work of someone who had the assignment before. */
  byColleague: z.boolean().optional(),
});
export type AssignmentEvent = z.infer<typeof assignmentEventSchema>;

/** Says how far a device has read. Only the server understands it. */
export const assignmentCursorSchema = z.string().max(200);

export const assignmentChangesQuerySchema = z.object({
  projectId: documentIdSchema,
  cursor: assignmentCursorSchema,
});

/** The gzipped reply to a GET of `assignmentChanges?projectId=…&cursor=…`. */
export const assignmentChangesSchema = z.object({
  /** The project was deleted and made again, so nothing that the device holds applies. */
  reset: z.boolean(),
  changed: z.array(assignmentSchema),
  removed: z.array(z.string()),
  events: z.array(assignmentEventSchema),
  cursor: assignmentCursorSchema,
  hasMore: z.boolean(),
});
export type AssignmentChanges = z.infer<typeof assignmentChangesSchema>;

export const FAR_FLAG = "far_from_assignment";

export interface Coordinates {
  readonly latitude: number;
  readonly longitude: number;
}

export const coordinatesOf = ({ latitude, longitude }: Partial<Coordinates>) =>
  latitude === undefined || longitude === undefined ? undefined : { latitude, longitude };

export const distanceM = (from: Coordinates, to: Coordinates) => metresBetween(from, to);

/** The distance in metres if it is over the limit, even allowing for the fix's inaccuracy. */
export function distanceOverLimit(
  fix: (Coordinates & { readonly accuracyM: number }) | undefined,
  place: Coordinates | undefined,
  maxDistanceM: number | undefined,
): number | null {
  if (!fix || !place || maxDistanceM === undefined) return null;
  const metres = distanceM(fix, place);
  return metres - fix.accuracyM > maxDistanceM ? Math.round(metres) : null;
}
