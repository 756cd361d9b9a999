import { FirebaseAuthError, type DecodedIdToken } from "firebase-admin/auth";
import {
  onRequest,
  type HttpsFunction,
  type HttpsOptions,
  type Request,
} from "firebase-functions/https";
import { promisify } from "node:util";
import { gzip } from "node:zlib";

import { FUNCTIONS_REGION } from "@/lib/protocol/functions";

import { auth } from "../admin";
import { asRefusal } from "../refuse";
import { activeCaller, type Caller } from "./caller";

export type Response = Parameters<HttpsFunction>[1];

export async function sendGzippedJson(response: Response, reply: object): Promise<void> {
  const body = await promisify(gzip)(JSON.stringify(reply));
  response.type("json").set("Content-Encoding", "gzip").send(body);
}

async function verifiedToken(request: Request): Promise<DecodedIdToken | undefined> {
  const bearer = /^Bearer (.+)$/.exec(request.get("Authorization") ?? "")?.[1];
  if (!bearer) return undefined;
  try {
    return await auth.verifyIdToken(bearer);
  } catch (error) {
    if (error instanceof FirebaseAuthError) return undefined;
    throw error;
  }
}

/** An HTTP function for active users only. It answers a thrown HttpsError as a callable would. */
export function onCallerRequest(
  options: HttpsOptions,
  handle: (caller: Caller, request: Request, response: Response) => Promise<void>,
): HttpsFunction {
  return onRequest(
    { region: FUNCTIONS_REGION, cors: true, ...options },
    async (request, response) => {
      response.set({ "Cache-Control": "no-store", "X-Content-Type-Options": "nosniff" });
      try {
        await handle(await activeCaller(await verifiedToken(request)), request, response);
      } catch (error) {
        const reply = asRefusal(error);
        if (response.headersSent) response.destroy();
        else response.status(reply.httpErrorCode.status).json({ error: reply.toJSON() });
      }
    },
  );
}
