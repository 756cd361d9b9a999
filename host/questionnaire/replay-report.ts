import type { ReplayResult } from "@/lib/engine";
import { isRecord } from "@/lib/engine/records";

function partLines([name, part]: [string, unknown]): string[] {
  if (!isRecord(part)) return [`  ${name}: ${[part].flat().join(", ")}`];
  const entries = Object.entries(part).map(
    ([key, value]) => `    ${key}: ${JSON.stringify(value)}`,
  );
  return entries.length > 0 ? [`  ${name}:`, ...entries] : [];
}

/** The same results as `--json` prints, laid out for a person to read. */
export function replayReport(results: readonly ReplayResult[]): string {
  const cases = results.map(({ outcome, pages, ...parts }, index) =>
    [
      `Case ${index + 1}: ${outcome}`,
      `  pages: ${pages.join(" > ")}`,
      ...Object.entries(parts).flatMap(partLines),
    ].join("\n"),
  );
  return cases.join("\n\n") || "The file holds no case.";
}
