import {
  formatOfType,
  MAX_MEDIA_BYTES,
  type UploadPart,
  type UploadReply,
} from "@/lib/protocol/media-upload";
import { paths } from "@/lib/protocol/paths";
import { isErased } from "@/server/notices";

import { db } from "../admin";
import type { Caller } from "../auth/caller";
import { refusal } from "../refuse";
import { storePart } from "./store-part";

/** Returns the content type to store. A file's first part must begin as that type does. */
function checkKind(part: UploadPart, bytes: Buffer): string {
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

export function takeFilePart(
  caller: Caller,
  part: UploadPart,
  bytes: Buffer,
): Promise<UploadReply> {
  const { md5, sizeBytes, interviewId, mediaId, offset } = part;
  if (sizeBytes > MAX_MEDIA_BYTES) throw refusal({ reason: "file-too-large" });
  return storePart(caller, {
    path: paths.uploadedFile(caller.userId, mediaId),
    facts: { md5, sizeBytes, interviewId, contentType: checkKind(part, bytes) },
    offset,
    bytes,
    admit: () => checkOwner(caller, part),
  }).catch(async (error: unknown) => {
    // The file of an erased interview is dropped, so that the app does not go on trying to send it.
    if (await isErased(db, caller.userId, interviewId)) return { status: "complete", md5 };
    throw error;
  });
}
