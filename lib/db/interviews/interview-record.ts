import type { Interview } from "../interview.types";
import { DAMAGED, recordKind, type Reading } from "../record";

/** The same kind serves the store, the file copies and the sent archive. */
export const INTERVIEW_RECORD = recordKind<Interview>();

/** Valid JSON that is not this interview counts as damaged. */
export function wholeInterview(reading: Reading<Interview>, id: string): Reading<Interview> {
  if (reading.status !== "ok") return reading;
  const { record } = reading;
  const isWhole =
    record.id === id && Array.isArray(record.content?.answers) && Array.isArray(record.media);
  return isWhole ? reading : DAMAGED;
}
