import { median } from "es-toolkit/math";

import { fieldDay, type NamedInterview } from "../../fieldwork/interview-facts";
import { longDate, type Report } from "./report";

/** Gathers when the counted interviews were held and how long they took, for the report's cover. */
export function createFieldworkFacts() {
  const days = new Set<string>();
  const durations: number[] = [];

  function add(interview: NamedInterview): void {
    days.add(fieldDay(interview));
    durations.push(interview.durationMs);
  }

  function result(): Report["facts"] {
    const sorted = [...days].sort();
    const [first, last] = [sorted[0], sorted.at(-1)];
    if (!first || !last) return [];
    return [
      ["Fieldwork", longDate.formatRange(new Date(first), new Date(last))],
      ["Median length", `${Math.round(median(durations) / 60_000) || "Under 1"} min`],
    ];
  }
  return { add, result };
}
