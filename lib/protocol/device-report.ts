import { z } from "zod";

import { documentIdSchema } from "./ids";

export const MAX_REPORTED_PROJECTS = 100;

const count = z.int().min(0);

/** One project's real interviews that are still on a device. */
const unsentWorkSchema = z.object({
  projectId: documentIdSchema,
  paused: count,
  waiting: count,
  failed: count,
});
export type UnsentWork = z.infer<typeof unsentWorkSchema>;

/** What a device says about itself each time that it syncs. The host's `status` shows it. */
export const deviceReportSchema = z.object({
  deviceId: z.string().max(200),
  appVersion: z.string().max(100),
  unsent: z.array(unsentWorkSchema).max(MAX_REPORTED_PROJECTS),
});
export type DeviceReport = z.infer<typeof deviceReportSchema>;
