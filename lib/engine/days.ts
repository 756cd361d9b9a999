export const DAY_PATTERN = /^\d{4}-\d{2}-\d{2}$/;

// A day is read as midnight UTC, where every day is equally long.
const DAY_MS = 86_400_000;

function dayAt(ms: number): string | null {
  const date = new Date(ms);
  return Number.isNaN(date.getTime()) ? null : date.toISOString().slice(0, 10);
}

/** The value itself if it is a day of the calendar, which 30 February is not. */
export function toDay(value: unknown): string | null {
  const isWritten = typeof value === "string" && DAY_PATTERN.test(value);
  return isWritten && dayAt(Date.parse(value)) === value ? value : null;
}

export const addDays = (day: string, days: number) =>
  toDay(dayAt(Date.parse(day) + Math.round(days) * DAY_MS));

export const daysBetween = (from: string, to: string) =>
  (Date.parse(to) - Date.parse(from)) / DAY_MS;

export function yearsBetween(from: string, to: string): number {
  const beforeAnniversary = to.slice(5) < from.slice(5);
  return Number(to.slice(0, 4)) - Number(from.slice(0, 4)) - Number(beforeAnniversary);
}
