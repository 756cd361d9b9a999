import { z } from "zod";

const refusalSchema = z.object({
  reason: z.enum([
    /** Wrong licensee, company, user or password, or a disabled account at sign-in. */
    "login-refused",
    /** Too many failed sign-ins. Comes with `retryAfterSec`. */
    "login-throttled",
    /** No token, or one that does not verify. A failed token refresh looks the same. */
    "not-signed-in",
    /** The account was disabled or removed after it signed in. */
    "account-disabled",
    /** The password was changed after this sign-in. */
    "sign-in-lapsed",
    "bad-request",
    /** It does not exist, or it is not the caller's. */
    "not-found",
    /** The project was moved here in the console, and its id is another company's. */
    "id-taken",
    "file-too-large",
    /** The file is not a photo or a recording. */
    "file-kind",
    /** The uploaded bytes did not match their checksum, and were not kept. */
    "file-damaged",
    /** A different file is already stored under this id. */
    "file-conflict",
    /** The demonstration account has uploaded its share for today. */
    "daily-cap",
    /** The function was reached and failed. */
    "server-fault",
  ]),
  retryAfterSec: z.number().optional(),
  /** Comes with `login-refused`, which app 1.0 understands, and only for the right password. */
  disabled: z.boolean().optional(),
});

/**
 * Our own marker on a function's error. Status codes alone cannot tell a refusal from a proxy or
 * a crash. A callable carries it as `error.details`, an HTTP function as `body.error.details`.
 */
export type Refusal = z.infer<typeof refusalSchema>;

export function readRefusal(details: unknown): Refusal | null {
  return refusalSchema.safeParse(details).data ?? null;
}
