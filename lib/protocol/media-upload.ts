import { z } from "zod";

import { documentIdSchema } from "./ids";

export const MEDIA_KINDS = ["photo", "audio"] as const;
export type MediaKind = (typeof MEDIA_KINDS)[number];

export const MAX_MEDIA_BYTES = 50_000_000;
export const MAX_UPLOAD_PART_BYTES = 128 * 1024;

/** Anyone can sign in to the demonstration account, so all its users share this much a UTC day. */
export const DEMO_DAILY_UPLOADS = { bytes: 200_000_000, files: 1000 } as const;

interface MediaFormat {
  readonly kind: MediaKind;
  readonly contentType: string;
  readonly extension: string;
  /** Matches such a file's first eight bytes, in hex. */
  readonly beginning: RegExp;
}

/** All that an interview may hold. Phones record ADTS (MP4 in release 1), and browsers WebM. */
const MEDIA_FORMATS: readonly MediaFormat[] = [
  { kind: "photo", contentType: "image/jpeg", extension: "jpg", beginning: /^ffd8ff/ },
  { kind: "audio", contentType: "audio/aac", extension: "aac", beginning: /^fff[0189]/ },
  { kind: "audio", contentType: "audio/mp4", extension: "m4a", beginning: /^.{8}66747970/ },
  { kind: "audio", contentType: "audio/webm", extension: "webm", beginning: /^1a45dfa3/ },
  { kind: "audio", contentType: "audio/ogg", extension: "ogg", beginning: /^4f676753/ },
];

/** Parameters such as `;codecs=opus` make no difference. */
export function formatOfType(contentType: string): MediaFormat | undefined {
  return MEDIA_FORMATS.find((format) => format.contentType === contentType.split(";")[0]);
}

export function formatOfPath(path: string): MediaFormat | undefined {
  return MEDIA_FORMATS.find((format) => path.endsWith(`.${format.extension}`));
}

const md5Schema = z.string().regex(/^[0-9a-f]{32}$/);
const byteCount = z
  .string()
  .regex(/^\d{1,15}$/)
  .transform(Number);

/**
 * The query of a POST to `uploadMedia`, whose body is the file's bytes from `offset`. An empty body
 * only asks how far the file has come.
 */
export const uploadPartQuerySchema = z.object({
  interviewId: documentIdSchema,
  mediaId: documentIdSchema,
  contentType: z.string(),
  sizeBytes: byteCount,
  md5: md5Schema,
  offset: byteCount,
});
export type UploadPartQuery = z.input<typeof uploadPartQuerySchema>;
export type UploadPart = z.output<typeof uploadPartQuerySchema>;

export const uploadReplySchema = z.discriminatedUnion("status", [
  z.object({ status: z.literal("partial"), receivedBytes: z.int().nonnegative() }),
  /** Set once every byte is stored: the checksum of the file as the server read it back. */
  z.object({ status: z.literal("complete"), md5: md5Schema }),
]);
export type UploadReply = z.infer<typeof uploadReplySchema>;

/** The query of a GET: the caller's own file, or with `ask=exists` whether it is stored whole. */
export const uploadedFileQuerySchema = z.object({
  mediaId: documentIdSchema,
  ask: z.literal("exists").optional(),
});

export const existsReplySchema = z.object({
  exists: z.boolean(),
  /** The project id under which to send a document that its own project cannot take. */
  holdingId: z.string().optional(),
});
