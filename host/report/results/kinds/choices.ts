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

/** Each format holds memory outside the heap, and `toLocaleDateString` makes one at every call. */
function dateText(parts: Intl.DateTimeFormatOptions) {
  const { format } = new Intl.DateTimeFormat("en-GB", {
    ...parts,
    year: "numeric",
    timeZone: "UTC",
  });
  return (date: string) => (Number.isNaN(Date.parse(date)) ? date : format(new Date(date)));
}

/**
 * A period is the beginning of a value such as `2027-03-28` or `14:05`. The table has the first kind
 * of period that needs no more than `most` rows.
 */
const PERIODS = [
  { pattern: /^\d\d:/, most: Infinity, name: (hour: string) => `${hour}00 to ${hour}59` },
  {
    pattern: /^\d{4}-\d\d-\d\d/,
    most: MAX_PERIODS,
    name: dateText({ day: "numeric", month: "short" }),
  },
  { pattern: /^\d{4}-\d\d/, most: MAX_PERIODS, name: dateText({ month: "long" }) },
  { pattern: /^\d{4}/, most: MAX_PERIODS, name: (year: string) => year },
  { pattern: /^\d{3}/, most: Infinity, name: (decade: string) => `${decade}0 to ${decade}9` },
];

export const periods: SummaryKind<"periods"> = {
  count(part, { value }, tally) {
    for (const { pattern, most } of PERIODS) {
      if (tally.countsIn(pattern.source).size > most) continue;
      const [period] = pattern.exec(part.read(value)) ?? [];
      if (period) tally.count(pattern.source, period);
    }
  },
  tables(_part, totals) {
    for (const { pattern, most, name } of PERIODS) {
      const found = keysIn(totals, pattern.source).sort();
      if (found.length === 0 || found.length > most) continue;
      const rows = found.map((period): Row => ({
        label: name(String(period)),
        format: "share",
        read: (tally) => shareOf(tally.countOf(pattern.source, period), tally.answered),
      }));
      return [{ label: "", rows }];
    }
    return [];
  },
  draw: (view) => comparisonTable(view),
};
