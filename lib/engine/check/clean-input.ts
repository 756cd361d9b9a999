import { lightFormat } from "date-fns/lightFormat";
import { isRecord } from "../records";

const LAST_SECOND = 253_402_300_799;

/** A Firestore timestamp of either SDK, or its JSON, as the calendar day on this device. */
function dayOfTimestamp(value: Record<string, unknown>): string | undefined {
  const seconds = value.seconds ?? value._seconds;
  const isTimestamp =
    typeof seconds === "number" && ("nanoseconds" in value || "_nanoseconds" in value);
  return isTimestamp && Math.abs(seconds) <= LAST_SECOND
    ? lightFormat(seconds * 1000, "yyyy-MM-dd")
    : undefined;
}

/** Copies the input without its null properties, since null in the console means "left out". */
export function cleanInput(value: unknown): unknown {
  if (Array.isArray(value)) return value.map(cleanInput);
  if (!isRecord(value)) return value;
  const day = dayOfTimestamp(value);
  if (day) return day;

  const copy: Record<string, unknown> = {};
  for (const [key, item] of Object.entries(value)) {
    if (item !== null && item !== undefined && key !== "__proto__") copy[key] = cleanInput(item);
  }
  // The schema tells questions apart by their type, so its case must be normalised before the
  // schema runs.
  if (typeof copy.type === "string" && "text" in copy) copy.type = copy.type.trim().toLowerCase();
  return copy;
}
