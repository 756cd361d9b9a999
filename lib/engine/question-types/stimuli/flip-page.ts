import { z } from "zod";
import { flag } from "../../schema/fields.schema";
import type { Measure } from "../summary.types";
import { defineQuestionType } from "../toolkit";
import { checkStimuli } from "./stimulus-files";

const MOST_PAGES = 200;

const leafTime = z.strictObject({ page: z.int().min(1), ms: z.number().min(0) });
type LeafTime = z.output<typeof leafTime>;

/** Each page that was seen has one entry, in page order. A second look adds to its time. */
export function addLeafTime(times: readonly LeafTime[], page: number, ms: number): LeafTime[] {
  const before = times.find((time) => time.page === page)?.ms ?? 0;
  const others = times.filter((time) => time.page !== page);
  return [...others, { page, ms: before + Math.round(ms) }].sort((a, b) => a.page - b.page);
}

function secondsOn(times: readonly LeafTime[], page: string): number | undefined {
  const seen = times.find((time) => time.page === Number(page));
  return seen && seen.ms / 1000;
}

export const flipPage = defineQuestionType({
  description: "The pictures in mediaRefs are leafed through, and the time on each is kept.",
  params: z.strictObject({
    mustFinish: flag("Next is refused until the last page has been seen."),
  }),
  resolve: (params) => params,
  value: z.array(leafTime),
  kind: "list",
  measured: true,
  needs: { media: 1 },
  checkDefinition: ({ mediaRefs }) => checkStimuli(mediaRefs, ["picture"], MOST_PAGES),
  check(times, { params, mediaRefs }) {
    const furthest = Math.max(...times.map(({ page }) => page));
    if (furthest > mediaRefs.length) return { phrase: "invalidAnswer" };
    return params.mustFinish && furthest < mediaRefs.length ? { phrase: "leafToEnd" } : null;
  },
  unanswered: ({ params }) => (params.mustFinish ? { phrase: "leafToEnd" } : null),
  random: ({ params, mediaRefs }, random) =>
    mediaRefs
      .slice(0, params.mustFinish ? undefined : random.int(1, mediaRefs.length))
      .map((_, at) => ({ page: at + 1, ms: random.int(500, 12_000) })),
  exportColumns: ({ mediaRefs }) =>
    mediaRefs.map((_, at) => ({
      name: String(at + 1),
      label: `Time on page ${at + 1} in ms`,
      kind: "number",
      read: (times) => times.find(({ page }) => page === at + 1)?.ms ?? null,
    })),
  summary: ({ mediaRefs }) => {
    const options = mediaRefs.map((imageRef, at) => ({
      code: String(at + 1),
      label: `Page ${at + 1}`,
      imageRef,
    }));
    const measures: Measure<LeafTime[]>[] = [
      {
        code: "reach",
        label: "Reach",
        isShare: true,
        read: (times, page) => Number(secondsOn(times, page) !== undefined),
      },
      { code: "time", label: "Time among those who saw it", unit: "s", read: secondsOn },
    ];
    return [{ kind: "measures", options, measures, codes: () => options.map(({ code }) => code) }];
  },
});
