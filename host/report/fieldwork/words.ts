import { upperFirst } from "es-toolkit/string";

import { inMinutes } from "../../status/status-tables";

const DAY = { day: "numeric", month: "short", timeZone: "UTC" } as const;
const shortDays = new Intl.DateTimeFormat("en-GB", DAY);
const days = new Intl.DateTimeFormat("en-GB", { ...DAY, year: "numeric" });
const numbers = new Intl.NumberFormat("en", { maximumFractionDigits: 1 });

export const figure = (number: number) => numbers.format(number);

export const duration = (ms: number) =>
  ms < 59_950 ? `${(ms / 1000).toFixed(1)} s` : `${inMinutes(ms)} min`;

export const distance = (metres: number) =>
  Math.abs(metres) < 1000 ? `${Math.round(metres)} m` : `${figure(metres / 1000)} km`;

/** These take a day as `2027-03-28`. */
export const shortDay = (day: string) => shortDays.format(new Date(day));
export const longDay = (day: string) => days.format(new Date(day));
export const period = (first: string, last: string) =>
  days.formatRange(new Date(first), new Date(last));

/** A time as a clock shows it that is this far ahead of UTC. The default is this computer's. */
export function moment(time: Date, utcOffsetMin = -time.getTimezoneOffset()): string {
  const local = new Date(time.getTime() + utcOffsetMin * 60_000);
  return `${days.format(local)}, ${local.toISOString().slice(-13, -8)}`;
}

/** A code such as `too_fast` or `straight_line:Q9` as "Too fast" or "Straight line". */
export const inWords = (code: string) => upperFirst(code.replace(/:.*/s, "").replaceAll("_", " "));
