import { planSheet, readSheetFor, saveAssignments } from "@/host/assignments/plan-assignments";
import type { Host } from "@/host/connection";

/** Loads a sheet, but deals its rows out to these test users instead of those that it names. */
export async function handOutAssignments(
  host: Host,
  request: Parameters<typeof readSheetFor>[1],
  userNames: readonly string[],
): Promise<void> {
  const { project, sheet } = await readSheetFor(host, request);
  const entries = sheet.entries.map((entry, index) => ({
    ...entry,
    interviewer: userNames[index % userNames.length] ?? "",
  }));
  await saveAssignments(host, await planSheet(host, { project, sheet: { ...sheet, entries } }));
}
