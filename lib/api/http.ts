import type { z } from "zod";

import { Failure, failureOfReply } from "./failure";

/** `fetch` and body reads reject with plain errors, which would pass for faults of the device. */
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

/** 511 is how a well-mannered Wi-Fi asks for its login. */
export const isServerTrouble = (status: number) =>
  status === 429 || (status >= 500 && status !== 511);

/** A request to one of our HTTP functions. It gives a successful reply or throws a `Failure`. */
export async function fetchOrFail(url: string, init: RequestInit): Promise<Response> {
  const response = await overNetwork(fetch(url, init));
  const type = contentTypeOf(response);
  // Google answers with a page of its own for a function that has crashed or is too busy.
  if (type !== "application/json" && isServerTrouble(response.status)) throw new Failure("server");
  if (type === "text/html") throw new Failure("connection", { reason: "web-page" });
  if (response.ok) return response;
  const body: { error?: { details?: unknown } } | null = await overNetwork(response.json());
  throw failureOfReply(body?.error?.details);
}

/** A reply of the wrong shape is the server's fault, not the device's. */
export function readReply<T>(schema: z.ZodType<T>, reply: unknown): T {
  const parsed = schema.safeParse(reply);
  if (!parsed.success) throw new Failure("server", { cause: parsed.error });
  return parsed.data;
}
