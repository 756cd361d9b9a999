import { z } from "zod";

import { documentIdSchema } from "./ids";

/** The collections of a project to which a device sends. Each document there is final. */
export const SENT_COLLECTIONS = ["interviews", "deletions", "visits"] as const;
export type SentCollection = (typeof SENT_COLLECTIONS)[number];

/** All users of the demonstration account together may send this many documents in a UTC day. */
export const DEMO_DAILY_DOCUMENTS = 1000;

/** Names a sent document, or with `mediaId` one of an interview's media records. */
export const sentPlaceSchema = z.object({
  projectId: documentIdSchema,
  collection: z.enum(SENT_COLLECTIONS),
  id: documentIdSchema,
  mediaId: documentIdSchema.optional(),
});
export type SentPlace = z.infer<typeof sentPlaceSchema>;

export function sentPath({ projectId, collection, id, mediaId }: SentPlace): string {
  const path = `projects/${projectId}/${collection}/${id}`;
  return mediaId === undefined ? path : `${path}/media/${mediaId}`;
}

/** Firestore forbids field names of this form, so no answer can be mistaken for a time. */
const TIME = "__time__";

/** JSON that keeps dates apart from texts. */
export function encodeDocument(document: object): string {
  return JSON.stringify(document, function (key, value: unknown) {
    const given: unknown = this[key];
    return given instanceof Date ? { [TIME]: given.getTime() } : value;
  });
}

export function decodeDocument<T>(text: string, toTime: (ms: number) => unknown): T {
  return JSON.parse(text, (_, value) =>
    typeof value?.[TIME] === "number" ? toTime(value[TIME]) : value,
  );
}
