import { median, percentile } from "es-toolkit/math";

import type { NamedInterview } from "../../fieldwork/interview-facts";
import { countUp, entryOf, type Counts } from "../../maps";
import { isRejected } from "../../review/reviewed-interviews";

export interface PageFigures {
  readonly id: string;
  /** The interviews that were shown it. */
  readonly reached: number;
  /** The interviews that ended on it, by outcome. */
  readonly endings: Counts;
  /** What interviewers gave as the reason for breaking off here. */
  readonly reasons: Counts;
  /** Among the completes, in milliseconds. Each round of a loop is one showing. */
  readonly time?: {
    readonly showings: number;
    readonly median: number;
    readonly lowerQuartile: number;
    readonly upperQuartile: number;
  };
}

const untouched = () => ({
  reached: 0,
  endings: new Map<string, number>(),
  reasons: new Map<string, number>(),
  times: new Array<number>(),
});

/** Counts where interviews end and how long each page takes, without practice and rejected ones. */
export function createPageTally(pageIds: readonly string[]) {
  const pages = new Map(pageIds.map((id) => [id, untouched()]));
  const pageOf = (id: string) => entryOf(pages, id, untouched);

  return {
    add(interview: NamedInterview): void {
      const { practice, outcome, endReason, currentPageId, pageTimes } = interview;
      if (practice || isRejected(interview)) return;
      for (const id of new Set([...pageTimes.map(({ pageId }) => pageId), currentPageId]))
        pageOf(id).reached++;
      countUp(pageOf(currentPageId).endings, outcome);
      if (outcome === "broken_off" && endReason) countUp(pageOf(currentPageId).reasons, endReason);
      if (outcome === "complete")
        for (const { pageId, ms } of pageTimes) pageOf(pageId).times.push(ms);
    },

    /** The pages that somebody reached, in the order of `pageIds`. */
    result: (): PageFigures[] =>
      [...pages]
        .filter(([, { reached }]) => reached > 0)
        .map(([id, { times, ...counts }]) => ({
          id,
          ...counts,
          ...(times.length > 0 && {
            time: {
              showings: times.length,
              median: median(times),
              lowerQuartile: percentile(times, 25),
              upperQuartile: percentile(times, 75),
            },
          }),
        })),
  };
}
