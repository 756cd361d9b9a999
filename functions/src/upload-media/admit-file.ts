import { z } from "zod";

import {
  DEMO_DAILY_UPLOADS,
  formatOfType,
  MAX_MEDIA_BYTES,
  MAX_UPLOAD_PART_BYTES,
  type UploadPart,
} from "@/lib/protocol/media-upload";
import { paths } from "@/lib/protocol/paths";

import { db } from "../admin";
import type { Caller } from "../auth/caller";
import { refusal } from "../refuse";

const allowanceSchema = z.object({ day: z.string(), bytes: z.number(), files: z.number() });

/** Returns the content type to store. A file's first part must begin as that type does. */
export function checkPart(part: UploadPart, bytes: Buffer): string {
  if (part.sizeBytes > MAX_MEDIA_BYTES) throw refusal({ reason: "file-too-large" });
  if (part.sizeBytes === 0 || bytes.length > MAX_UPLOAD_PART_BYTES) {
    throw refusal({ reason: "bad-request" });
  }
  const format = formatOfType(part.contentType);
  const isFirstPart = part.offset === 0 && bytes.length > 0;
  if (!format || (isFirstPart && !format.beginning.test(bytes.toString("hex", 0, 8)))) {
    throw refusal({ reason: "file-kind" });
  }
  return format.contentType;
}

/** The rules let only its owner write an interview, and the answers arrive before the files. */
async function checkOwner(caller: Caller, { interviewId, mediaId }: UploadPart) {
  const own = await db
    .collectionGroup("interviews")
    .where("id", "==", interviewId)
    .where("interviewerId", "==", caller.userId)
    .select("mediaIds")
    .get();
  if (!own.docs.some((interview) => interview.get("mediaIds").includes(mediaId))) {
    throw refusal({ reason: "not-found" });
  }
}

function chargeDailyAllowance(caller: Caller, sizeBytes: number) {
  const allowance = db.doc(paths.fileAllowance(caller.userId));
  const day = new Date().toISOString().slice(0, 10);
  return db.runTransaction(async (transaction) => {
    const stored = allowanceSchema.safeParse((await transaction.get(allowance)).data()).data;
    const used = stored?.day === day ? stored : { bytes: 0, files: 0 };
    const next = { day, bytes: used.bytes + sizeBytes, files: used.files + 1 };
    if (next.bytes > DEMO_DAILY_UPLOADS.bytes || next.files > DEMO_DAILY_UPLOADS.files) {
      throw refusal({ reason: "daily-cap" });
    }
    transaction.set(allowance, next);
  });
}

/** Runs once for a file, before any of it is stored. */
export async function admitFile(caller: Caller, part: UploadPart) {
  await checkOwner(caller, part);
  if (caller.role === "demo") await chargeDailyAllowance(caller, part.sizeBytes);
}
