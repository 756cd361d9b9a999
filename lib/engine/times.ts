export const TIME_PATTERN = /^([01]\d|2[0-3]):[0-5]\d$/;

const DAY_MINUTES = 24 * 60;

/** The value itself if it is a time of day, written as `14:05`. */
export const toTime = (value: unknown) =>
  typeof value === "string" && TIME_PATTERN.test(value) ? value : null;

export const minutesOf = (time: string) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

const withinDay = (minutes: number) => ((minutes % DAY_MINUTES) + DAY_MINUTES) % DAY_MINUTES;

/** The minutes from one time forward to another, across midnight if need be. */
export const minutesUntil = (from: string, to: string) =>
  withinDay(minutesOf(to) - minutesOf(from));

/** The time of day this many minutes after midnight. It goes round the clock in both directions. */
export function timeAt(minutes: number): string {
  const ofDay = withinDay(Math.round(minutes));
  return [Math.floor(ofDay / 60), ofDay % 60]
    .map((part) => String(part).padStart(2, "0"))
    .join(":");
}
