import { onCall, type CallableRequest } from "firebase-functions/https";

import { FUNCTIONS_REGION } from "@/lib/protocol/functions";

import { withCrashMarker } from "../refuse";
import { activeCaller, type Caller } from "./caller";

/** A callable function for active users only. */
export function onCallerCall<Reply>(handle: (caller: Caller, data: unknown) => Promise<Reply>) {
  return onCall(
    {
      region: FUNCTIONS_REGION,
      memory: "512MiB",
      concurrency: 20,
      maxInstances: 10,
      timeoutSeconds: 60,
    },
    withCrashMarker(async ({ auth, data }: CallableRequest<unknown>) =>
      handle(await activeCaller(auth?.token), data),
    ),
  );
}
