import type { z } from "zod";

import { Failure, failureOfGooglePage, failureOfReply } from "./failure";

/** `fetch` and body reads reject with plain errors, which would be mistaken for device failures. */
export async function overNetwork<T>(pending: Promise<T>): Promise<T> {
  try {
    return await pending;
  } catch (cause) {
    throw new Failure("connection", { cause });
  }
}

export function contentTypeOf(response: Response): string {
  return response.headers.get("content-type")?.split(";")[0]?.trim().toLowerCase() ?? "";
}

/** A request to one of our HTTP functions. It gives a successful reply or throws a `Failure`. */
export async function fetchOrFail(url: string, init: RequestInit): Promise<Response> {
  const response = await overNetwork(fetch(url, init));
  const type = contentTypeOf(response);
  const googlePage = type !== "application/json" && failureOfGooglePage(response.status);
  if (googlePage) throw googlePage;
  if (type === "text/html") throw new Failure("connection", { reason: "web-page" });
  if (response.ok) return response;
  const body: { error?: { details?: unknown } } | null = await overNetwork(response.json());
  throw failureOfReply(response.status, body?.error?.details);
}

/** A reply of the wrong shape is the server's fault, not the device's. */
export function readReply<T>(schema: z.ZodType<T>, reply: unknown): T {
  const parsed = schema.safeParse(reply);
  if (!parsed.success) throw new Failure("server", { cause: parsed.error });
  return parsed.data;
}
