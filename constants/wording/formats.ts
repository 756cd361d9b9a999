import { isSameDay } from "date-fns/isSameDay";
import { isSameYear } from "date-fns/isSameYear";
import { subDays } from "date-fns/subDays";
import prettyBytes from "pretty-bytes";

import { memoize } from "@/lib/engine/memoize";
import { appLocale } from "@/utils/app-language";

import { defineWording } from "./define-wording";

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;

const wording = defineWording({
  comma: { en: ", ", de: ", ", es: ", ", fr: ", ", ar: "، " },
  today: { en: "Today", de: "Heute", es: "Hoy", fr: "Aujourd’hui", ar: "اليوم" },
  yesterday: { en: "Yesterday", de: "Gestern", es: "Ayer", fr: "Hier", ar: "أمس" },
  tomorrow: { en: "Tomorrow", de: "Morgen", es: "Mañana", fr: "Demain", ar: "غدًا" },
  justNow: { en: "just now", de: "gerade eben", es: "ahora mismo", fr: "à l’instant", ar: "الآن" },
  minutesAgo: {
    en: "{count} min ago",
    de: "vor {count} Min.",
    es: "hace {count} min",
    fr: "il y a {count} min",
    ar: {
      one: "قبل دقيقة",
      two: "قبل دقيقتين",
      few: "قبل {count} دقائق",
      many: "قبل {count} دقيقة",
      other: "قبل {count} دقيقة",
    },
  },
  hoursAgo: {
    en: "{count} h ago",
    de: "vor {count} Std.",
    es: "hace {count} h",
    fr: "il y a {count} h",
    ar: {
      one: "قبل ساعة",
      two: "قبل ساعتين",
      few: "قبل {count} ساعات",
      many: "قبل {count} ساعة",
      other: "قبل {count} ساعة",
    },
  },
  daysAgo: {
    en: { one: "{count} day ago", other: "{count} days ago" },
    de: { one: "vor {count} Tag", other: "vor {count} Tagen" },
    es: { one: "hace {count} día", other: "hace {count} días" },
    fr: { one: "il y a {count} jour", other: "il y a {count} jours" },
    ar: {
      one: "قبل يوم",
      two: "قبل يومين",
      few: "قبل {count} أيام",
      many: "قبل {count} يومًا",
      other: "قبل {count} يوم",
    },
  },
  seconds: {
    en: "{count} s",
    de: "{count} Sek.",
    es: "{count} s",
    fr: "{count} s",
    ar: "{count} ث",
  },
  minutes: {
    en: "{count} min",
    de: "{count} Min.",
    es: "{count} min",
    fr: "{count} min",
    ar: "{count} د",
  },
  // In Arabic, the isolate keeps the number in front of its Latin unit.
  size: { en: "{size}", de: "{size}", es: "{size}", fr: "{size}", ar: "\u2066{size}\u2069" },
});

/** Formats a time as if it were UTC, because a formatter keeps the time zone it was made in. */
function dateFormat(options: Intl.DateTimeFormatOptions) {
  const formatOf = memoize(
    (tag: string) => new Intl.DateTimeFormat(tag, { ...options, timeZone: "UTC" }),
  );
  return (time: number) => formatOf(appLocale.get().tag).format(time);
}

const fullDate = dateFormat({ day: "numeric", month: "short", year: "numeric" });
const dayAndMonth = dateFormat({ day: "numeric", month: "short" });
const timeOfDay = dateFormat({ hour: "2-digit", minute: "2-digit" });

export const formatList = (items: readonly string[]) => items.join(wording.comma);

export function formatBytes(bytes: number): string {
  const { language, tag } = appLocale.get();
  const size = prettyBytes(bytes, { locale: tag });
  // French counts in octets: ko, Mo, Go.
  return wording.size({ size: language === "fr" ? size.replace("B", "o") : size });
}

/** "28 Mar 2027" from "2027-03-28". */
export const formatDay = (day: string) => fullDate(Date.parse(day));

/** "Today, 14:05", "28 Mar, 09:30". */
export function formatMoment(time: number, now: number): string {
  const local = time - new Date(time).getTimezoneOffset() * MINUTE_MS;
  const onDay = (day: string) => formatList([day, timeOfDay(local)]);
  if (isSameDay(time, now)) return onDay(wording.today);
  if (isSameDay(time, subDays(now, 1))) return onDay(wording.yesterday);
  if (isSameDay(subDays(time, 1), now)) return onDay(wording.tomorrow);
  return onDay(isSameYear(time, now) ? dayAndMonth(local) : fullDate(local));
}

/** "5 min ago": short enough for a pill. A time ahead of the clock is "just now". */
export function formatAgo(time: number, now: number): string {
  const age = now - time;
  if (age < MINUTE_MS) return wording.justNow;
  if (age < HOUR_MS) return wording.minutesAgo({ count: Math.floor(age / MINUTE_MS) });
  if (age < DAY_MS) return wording.hoursAgo({ count: Math.floor(age / HOUR_MS) });
  return wording.daysAgo({ count: Math.floor(age / DAY_MS) });
}

/** "45 s", "12 min". A line never breaks between the number and its unit. */
export function formatDuration(ms: number): string {
  const text =
    ms < MINUTE_MS
      ? wording.seconds({ count: Math.floor(ms / 1000) })
      : wording.minutes({ count: Math.round(ms / MINUTE_MS) });
  return text.replace(" ", "\u00a0");
}
