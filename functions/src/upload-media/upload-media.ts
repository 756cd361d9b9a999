import type { Request } from "firebase-functions/https";

import {
  uploadedFileQuerySchema,
  uploadPartQuerySchema,
  type UploadReply,
} from "@/lib/protocol/media-upload";
import { paths } from "@/lib/protocol/paths";
import { createChunkStore } from "@/server/chunk-store";

import { db } from "../admin";
import type { Caller } from "../auth/caller";
import { onCallerRequest, type Response } from "../auth/on-caller-request";
import { sendStoredFile } from "../files/send-stored-file";
import { parseRequest, refusal } from "../refuse";
import { admitFile, checkPart } from "./admit-file";

const store = createChunkStore(db);

async function takePart(caller: Caller, request: Request): Promise<UploadReply> {
  const part = parseRequest(uploadPartQuerySchema, request.query);
  const bytes = Buffer.isBuffer(request.body) ? request.body : Buffer.alloc(0);
  const { md5, sizeBytes, interviewId } = part;
  const facts = { md5, sizeBytes, interviewId, contentType: checkPart(part, bytes) };

  const path = paths.uploadedFile(caller.userId, part.mediaId);
  const begun = await store.stat(path);
  if (begun?.md5 !== md5 || begun.sizeBytes !== sizeBytes) await admitFile(caller, part);

  const result = await store.append(path, facts, part.offset, bytes);
  if (result.status === "corrupt") throw refusal({ reason: "file-damaged" });
  if (result.status === "conflict") throw refusal({ reason: "file-conflict" });
  return result.status === "complete" ? { status: "complete", md5 } : result;
}

async function serveFile(caller: Caller, request: Request, response: Response) {
  const { mediaId, ask } = parseRequest(uploadedFileQuerySchema, request.query);
  const path = paths.uploadedFile(caller.userId, mediaId);
  const file = await store.stat(path);
  if (ask === "exists") return void response.json({ exists: file?.complete ?? false });
  // Strangers share the demonstration account, so to it nothing is its own.
  if (!file?.complete || caller.role === "demo") throw refusal({ reason: "not-found" });
  await sendStoredFile(request, response, path, file);
}

/** Files are stored under their sender's account, so no request can name another user's file. */
export const uploadMedia = onCallerRequest(
  { memory: "1GiB", concurrency: 20, maxInstances: 50, timeoutSeconds: 120 },
  async (caller, request, response) => {
    if (request.method === "POST") response.json(await takePart(caller, request));
    else if (request.method === "GET") await serveFile(caller, request, response);
    else throw refusal({ reason: "bad-request" });
  },
);
