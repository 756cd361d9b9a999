import { entryOf } from "../../maps";
import type { Figure } from "./statistics";

/** A set is shared by many answers, so it is counted once and not code by code. */
export type Offered = ReadonlySet<string> | readonly string[];

type Key = string | number;
type Grouped<Inner, Value> = Map<string, Map<Inner, Value>>;

const newMap = () => new Map();
const newMoments = () => ({ count: 0, mean: 0, squares: 0 });
const NOTHING: ReadonlyMap<never, never> = new Map<never, never>();

function countInto<Inner>(counts: Grouped<Inner, number>, group: string, key: Inner): void {
  const inGroup = entryOf(counts, group, newMap);
  inGroup.set(key, (inGroup.get(key) ?? 0) + 1);
}

/** What one summary has counted for one column of a table. It keeps no answer. */
export class Tally {
  answered = 0;
  private readonly counts: Grouped<Key, number> = new Map();
  private readonly offers: Grouped<string, number> = new Map();
  private readonly sharedOffers: Grouped<ReadonlySet<string>, number> = new Map();
  private readonly moments: Grouped<Key, ReturnType<typeof newMoments>> = new Map();

  count(group: string, key: Key): void {
    countInto(this.counts, group, key);
  }

  countOf(group: string, key: Key): number {
    return this.counts.get(group)?.get(key) ?? 0;
  }

  countsIn(group: string): ReadonlyMap<Key, number> {
    return this.counts.get(group) ?? NOTHING;
  }

  offer(group: string, codes: Offered): void {
    if ("has" in codes) countInto(this.sharedOffers, group, codes);
    else for (const code of codes) countInto(this.offers, group, code);
  }

  timesOffered(group: string, code: string): number {
    let times = this.offers.get(group)?.get(code) ?? 0;
    for (const [codes, count] of this.sharedOffers.get(group) ?? [])
      times += codes.has(code) ? count : 0;
    return times;
  }

  /** Welford's method, which stays exact for large numbers that differ little. */
  observe(group: string, key: Key, value: number): void {
    const moments = entryOf(entryOf(this.moments, group, newMap), key, newMoments);
    const distance = value - moments.mean;
    moments.mean += distance / ++moments.count;
    moments.squares += distance * (value - moments.mean);
  }

  observedIn(group: string): Iterable<Key> {
    return (this.moments.get(group) ?? NOTHING).keys();
  }

  meanOf(group: string, key: Key): Figure {
    const { count = 0, mean = NaN, squares = NaN } = this.moments.get(group)?.get(key) ?? {};
    return { base: count, value: mean, variance: squares / (count - 1) };
  }
}

/** The keys that any of these has counted in a group. */
export const keysIn = (tallies: readonly Tally[], group: string) => [
  ...new Set(tallies.flatMap((tally) => [...tally.countsIn(group).keys()])),
];
