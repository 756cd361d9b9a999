import { isRecord, sameJson } from "../records";
import type { Outcome } from "./content.types";
import type { InterviewState, LiveQuestion } from "./state.types";

const FEWEST_ROWS_IN_A_LINE = 3;

function isStraightLine({ value }: LiveQuestion): boolean {
  const rows = isRecord(value) ? Object.values(value) : [];
  return rows.length >= FEWEST_ROWS_IN_A_LINE && rows.every((row) => sameJson(row, rows[0]));
}

export function flagsOf(
  state: InterviewState,
  outcome: Outcome | null,
  durationMs: number,
): string[] {
  const { minDurationSec = 0 } = state.questionnaire.project;
  const flags = outcome === "complete" && durationMs < minDurationSec * 1000 ? ["too_fast"] : [];
  for (const page of state.route) {
    for (const { question, live, key } of page.slots) {
      if (question.flagStraightLine && live && isStraightLine(live))
        flags.push(`straight_line:${key}`);
    }
  }
  return flags;
}
