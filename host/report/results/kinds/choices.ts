import { sortBy } from "es-toolkit/array";
import { sumBy } from "es-toolkit/math";

import { findByCode } from "@/lib/engine/lists/find-item";

import { comparisonTable } from "../draw/tables";
import type { Row, SummaryKind } from "../results.types";
import { shareOf } from "../statistics";
import { keysIn } from "../tally";

const CHOSEN = "chosen";
/** Of a longer list, only what somebody chose is shown, the most chosen first. */
const MAX_FULL_LIST = 40;
const MAX_PERIODS = 24;

export const choices: SummaryKind<"choices"> = {
  count(part, { value, options }, tally) {
    tally.offer(CHOSEN, options);
    for (const code of part.chosen(value)) tally.count(CHOSEN, code);
  },
  tables({ options, several, hasUnorderedOptions }, totals) {
    const chosen = new Set(keysIn(totals, CHOSEN).map(String));
    if (chosen.size === 0) return [];
    const isLong = options.length > MAX_FULL_LIST;
    const isSorted = several || hasUnorderedOptions || isLong;
    // In a long list, the highest shares are those of items that hardly anybody was offered.
    const weightOf = (code: string) =>
      sumBy([...totals], (tally) => tally.countOf(CHOSEN, code)) /
      (isLong ? 1 : sumBy([...totals], (tally) => tally.timesOffered(CHOSEN, code)) || 1);
    const listed = sortBy(
      options.filter(({ code }) => !isLong || chosen.has(code)),
      [
        ({ exclusive, other }) => (exclusive ? 2 : Number(Boolean(isSorted && other))),
        ({ code }) => (isSorted ? -weightOf(code) : 0),
      ],
    ).map(({ code, label, imageRef, exclusive }): Row => ({
      ...{ label, imageRef, format: "share", isApart: exclusive },
      read: (tally) => shareOf(tally.countOf(CHOSEN, code), tally.timesOffered(CHOSEN, code)),
    }));
    // A variable may have values that have no label.
    const unlisted = [...chosen]
      .filter((code) => !findByCode(options, code))
      .sort((a, b) => a.localeCompare(b, "en", { numeric: true }))
      .map((code): Row => ({
        label: code,
        format: "share",
        read: (tally) => shareOf(tally.countOf(CHOSEN, code), tally.answered),
      }));
    return [{ label: "", rows: [...listed, ...unlisted] }];
  },
  draw: (view) => comparisonTable(view),
};

const dayText = (day: string, parts: Intl.DateTimeFormatOptions) =>
  new Date(day).toLocaleDateString("en-GB", { ...parts, year: "numeric", timeZone: "UTC" });

/** A period is the beginning of a value such as `2027-03-28` or `14:05`. The shortest come first. */
const PERIODS = [
  { pattern: /^\d\d:/, name: (hour: string) => `${hour}00 to ${hour}59` },
  {
    pattern: /^\d{4}-\d\d-\d\d/,
    name: (day: string) => dayText(day, { day: "numeric", month: "short" }),
  },
  { pattern: /^\d{4}-\d\d/, name: (month: string) => dayText(month, { month: "long" }) },
  { pattern: /^\d{4}/, name: (year: string) => year },
  { pattern: /^\d{3}/, name: (decade: string) => `${decade}0 to ${decade}9` },
];

export const periods: SummaryKind<"periods"> = {
  count(part, { value }, tally) {
    for (const { pattern } of PERIODS) {
      const [period] = pattern.exec(part.read(value)) ?? [];
      if (period) tally.count(pattern.source, period);
    }
  },
  tables(_part, totals) {
    const found = PERIODS.map(({ pattern: { source }, name }) =>
      keysIn(totals, source)
        .sort()
        .map((period): Row => ({
          label: name(String(period)),
          format: "share",
          read: (tally) => shareOf(tally.countOf(source, period), tally.answered),
        })),
    ).filter((rows) => rows.length > 0);
    return [
      { label: "", rows: found.find((rows) => rows.length <= MAX_PERIODS) ?? found.at(-1) ?? [] },
    ];
  },
  draw: (view) => comparisonTable(view),
};
