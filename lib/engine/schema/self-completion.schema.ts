import { z } from "zod";

export const DEFAULT_IDLE_SEC = 90;

export const selfCompletionSchema = z.strictObject({
  idleSec: z
    .int()
    .min(10)
    .max(3600)
    .default(DEFAULT_IDLE_SEC)
    .describe("Seconds without a touch before the device asks whether anyone is there."),
});
