import type { Writable } from "../records";
import { keyOf } from "../round-path";
import type { PageVisit } from "./content.types";
import type { EngineClock } from "./run.types";
import type { OpenPage } from "./state.types";

export type PageClock = ReturnType<typeof createPageClock>;

type Visit = Writable<PageVisit>;

/** Adds up the time on each page, over all the visits to it and without pauses. */
export function createPageClock(clock: EngineClock, earlier: readonly PageVisit[]) {
  const visits = new Map<string, Visit>();
  for (const visit of earlier) visits.set(keyOf(visit.pageId, visit.round), { ...visit });
  let current: Visit | undefined;
  let paused = false;
  let since = 0;

  function tick(): void {
    const now = clock.monotonic();
    if (current && !paused) current.ms += now - since;
    since = now;
  }

  let stamp = { ms: NaN, text: "" };
  function timestamp(): string {
    const ms = clock.now();
    if (ms !== stamp.ms) stamp = { ms, text: new Date(ms).toISOString() };
    return stamp.text;
  }

  return {
    timestamp,
    wasShown: (page: OpenPage) => visits.has(page.key),
    shownAt: (page: OpenPage) => visits.get(page.key)?.shownAt,

    show({ key, part, cursor: { round } }: OpenPage): void {
      tick();
      current = visits.get(key);
      if (current) return;
      current = { pageId: part.code, ms: 0, shownAt: timestamp() };
      if (round) current.round = round.path;
      visits.set(key, current);
    },
    stop(): void {
      tick();
      current = undefined;
    },
    setPaused(isPaused: boolean): void {
      tick();
      paused = isPaused;
    },
    msOn(page: OpenPage): number {
      tick();
      return visits.get(page.key)?.ms ?? 0;
    },
    /** Forgets a page's visit. Its time still counts toward the interview, on another page. */
    moveTime(fromKey: string, toKey: string): void {
      tick();
      const to = visits.get(toKey);
      if (to) to.ms += visits.get(fromKey)?.ms ?? 0;
      visits.delete(fromKey);
    },
    /** By page key, in the order first shown. */
    visits(): ReadonlyMap<string, PageVisit> {
      tick();
      return visits;
    },
  };
}
