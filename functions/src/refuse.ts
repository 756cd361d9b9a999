import { type FunctionsErrorCode, HttpsError } from "firebase-functions/https";
import { error as logError } from "firebase-functions/logger";
import type { z } from "zod";

import type { Refusal } from "@/lib/protocol/refusal";

const REPLIES: Record<Refusal["reason"], readonly [FunctionsErrorCode, string]> = {
  "login-refused": ["unauthenticated", "Login data not accepted"],
  "login-throttled": ["resource-exhausted", "Too many failed sign-ins"],
  "not-signed-in": ["unauthenticated", "Sign in first"],
  "account-disabled": ["permission-denied", "This account is disabled"],
  "sign-in-lapsed": ["unauthenticated", "Sign in again"],
  "bad-request": ["invalid-argument", "The request is malformed"],
  "not-found": ["not-found", "Not found"],
  "id-taken": ["failed-precondition", "The project's id is another company's"],
  "file-too-large": ["invalid-argument", "The file is larger than 50 MB"],
  "file-kind": ["invalid-argument", "The file is not a photo or a recording"],
  "file-damaged": ["invalid-argument", "The file does not match its checksum"],
  "file-conflict": ["already-exists", "A different file is stored under this id"],
  "daily-cap": ["resource-exhausted", "Today's uploads are used up"],
  "server-fault": ["internal", "The server failed"],
};

export function refusal(details: Refusal): HttpsError {
  const [code, message] = REPLIES[details.reason];
  return new HttpsError(code, message, details);
}

export function parseRequest<T>(schema: z.ZodType<T>, input: unknown): T {
  const parsed = schema.safeParse(input);
  if (!parsed.success) throw refusal({ reason: "bad-request" });
  return parsed.data;
}

/** Marks a crash as ours, since the app otherwise cannot tell it from a dead connection. */
export function asRefusal(error: unknown): HttpsError {
  if (error instanceof HttpsError) return error;
  logError(error);
  return refusal({ reason: "server-fault" });
}

export function withCrashMarker<In, Out>(handle: (request: In) => Promise<Out>) {
  return (request: In): Promise<Out> =>
    handle(request).catch((error: unknown) => {
      throw asRefusal(error);
    });
}
