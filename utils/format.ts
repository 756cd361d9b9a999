import { format } from "date-fns/format";
import { isSameDay } from "date-fns/isSameDay";
import { isSameYear } from "date-fns/isSameYear";
import { parseISO } from "date-fns/parseISO";
import { subDays } from "date-fns/subDays";

export { default as formatBytes } from "pretty-bytes";

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;

const numbers = new Intl.NumberFormat("en");

export function formatNumber(value: number): string {
  return numbers.format(value);
}

/** "1 interview", "5,000 interviews". */
export function countOf(count: number, noun: string): string {
  return `${formatNumber(count)} ${noun}${count === 1 ? "" : "s"}`;
}

/** "28 Mar 2027" from "2027-03-28". */
export function formatDay(day: string): string {
  return format(parseISO(day), "d MMM yyyy");
}

/** "Today, 14:05", "28 Mar, 09:30". */
export function formatMoment(time: number, now: number): string {
  if (isSameDay(time, now)) return format(time, "'Today,' HH:mm");
  if (isSameDay(time, subDays(now, 1))) return format(time, "'Yesterday,' HH:mm");
  return format(time, isSameYear(time, now) ? "d MMM, HH:mm" : "d MMM yyyy, HH:mm");
}

/** "5 min ago": short enough for a pill. A time ahead of the clock is "just now". */
export function formatAgo(time: number, now: number): string {
  const age = now - time;
  if (age < MINUTE_MS) return "just now";
  if (age < HOUR_MS) return `${Math.floor(age / MINUTE_MS)} min ago`;
  if (age < DAY_MS) return `${Math.floor(age / HOUR_MS)} h ago`;
  return `${countOf(Math.floor(age / DAY_MS), "day")} ago`;
}

/** "45 s", "12 min". */
export function formatDuration(ms: number): string {
  return ms < MINUTE_MS ? `${Math.floor(ms / 1000)} s` : `${Math.round(ms / MINUTE_MS)} min`;
}
