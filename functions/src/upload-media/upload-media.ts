import type { Request } from "firebase-functions/https";

import { interviewPartQuerySchema } from "@/lib/protocol/interview-upload";
import {
  uploadedFileQuerySchema,
  uploadPartQuerySchema,
  type UploadReply,
} from "@/lib/protocol/media-upload";
import { paths } from "@/lib/protocol/paths";
import { sentPath, sentPlaceSchema } from "@/lib/protocol/sent-documents";
import { openHoldingArea } from "@/server/holding-area";
import { isErased } from "@/server/notices";

import { db } from "../admin";
import type { Caller } from "../auth/caller";
import { onCallerRequest, type Response } from "../auth/on-caller-request";
import { sendStoredFile } from "../files/send-stored-file";
import { parseRequest, refusal } from "../refuse";
import { store } from "./store-part";
import { takeFilePart } from "./take-file-part";
import { takeInterviewPart } from "./take-interview-part";

/** A request that names a project is about a document, and any other is about a file. */
const namesProject = ({ query }: Request) => query.projectId !== undefined;

function takePart(caller: Caller, request: Request): Promise<UploadReply> {
  const bytes = Buffer.isBuffer(request.body) ? request.body : Buffer.alloc(0);
  return namesProject(request)
    ? takeInterviewPart(caller, parseRequest(interviewPartQuerySchema, request.query), bytes)
    : takeFilePart(caller, parseRequest(uploadPartQuerySchema, request.query), bytes);
}

/** An erased interview did arrive once. The app stops sending it, and its notice then removes it. */
async function findDocument(caller: Caller, request: Request) {
  const { userId, role } = caller;
  const place = parseRequest(sentPlaceSchema, request.query);
  const [found] = await db.getAll(db.doc(sentPath(place)), { fieldMask: ["interviewerId"] });
  const exists = found?.get("interviewerId") === userId || (await isErased(db, userId, place.id));
  // Strangers share the demonstration account, so nothing is held for it.
  if (exists || role === "demo") return { exists };
  return { exists, holdingId: await openHoldingArea(db, caller, place) };
}

async function serveFile(caller: Caller, request: Request, response: Response) {
  const { mediaId, ask } = parseRequest(uploadedFileQuerySchema, request.query);
  const path = paths.uploadedFile(caller.userId, mediaId);
  const file = await store.stat(path);
  if (ask === "exists") return void response.json({ exists: file?.complete ?? false });
  // Strangers share the demonstration account, so it may read no file back.
  if (!file?.complete || caller.role === "demo") throw refusal({ reason: "not-found" });
  await sendStoredFile(request, response, path, file);
}

/** Files are stored under their sender's account, so no request can name another user's file. */
export const uploadMedia = onCallerRequest(
  { memory: "1GiB", concurrency: 20, maxInstances: 10, timeoutSeconds: 120 },
  async (caller, request, response) => {
    if (request.method === "POST") response.json(await takePart(caller, request));
    else if (request.method !== "GET") throw refusal({ reason: "bad-request" });
    else if (namesProject(request)) response.json(await findDocument(caller, request));
    else await serveFile(caller, request, response);
  },
);
