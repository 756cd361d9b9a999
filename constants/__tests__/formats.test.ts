import { formatAgo, formatDay, formatDuration, formatMoment } from "../wording/formats";

const at = (text) => new Date(text).getTime();
const NOW = at("2027-03-28T00:10");

it("shows a calendar day as that day, whatever the time zone", () => {
  expect(formatDay("2027-01-01")).toBe("1 Jan 2027");
});

it.each([
  ["2027-03-28T00:01", "Today, 00:01"],
  ["2027-03-27T23:59", "Yesterday, 23:59"],
  ["2027-03-26T09:30", "26 Mar, 09:30"],
  ["2026-12-31T09:30", "31 Dec 2026, 09:30"],
])("names the moment %s by the calendar", (time, text) => {
  expect(formatMoment(at(time), NOW)).toBe(text);
});

it.each([
  [-3_600_000, "just now"],
  [59_999, "just now"],
  [60_000, "1 min ago"],
  [3_600_000, "1 h ago"],
  [86_400_000, "1 day ago"],
  [21 * 86_400_000, "21 days ago"],
])("tells an age of %d ms", (age, text) => {
  expect(formatAgo(NOW - age, NOW)).toBe(text);
});

it("gives short durations in seconds and longer ones in minutes", () => {
  expect([0, 59_999, 60_000, 750_000].map(formatDuration)).toEqual([
    "0\u00a0s",
    "59\u00a0s",
    "1\u00a0min",
    "13\u00a0min",
  ]);
});
