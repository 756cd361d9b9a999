import { colord } from "colord";
import { minBy } from "es-toolkit/array";
import { range, sumBy } from "es-toolkit/math";

import { memoize } from "@/lib/engine/memoize";
import type { SummaryOf } from "@/lib/engine/question-types/summary.types";
import { passageWords } from "@/lib/engine/question-types/touch/passage-words";

import { html, raw } from "../../page/html";
import { percent } from "../draw/figure-text";
import { panels } from "../draw/panels";
import { allFigures, comparisonTable } from "../draw/tables";
import { panelSeries } from "../draw/views";
import type { Row, SummaryKind } from "../results.types";
import { shareOf } from "../statistics";
import { keysIn, type Tally } from "../tally";
import { pensOf } from "./marks";

const PASSAGES = "passages";
/** Dark text keeps its contrast on any pen's colour at this opacity. */
const DEEPEST_SHADE = 0.5;

const wordsOf = memoize(passageWords);

/** A piped value moves the words after it, so a mark is looked for where its text stands. */
function wordsMarked(passage: string, { start, text }: { start: number; text: string }): number[] {
  const words = wordsOf(passage);
  if (passage.startsWith(text, start))
    return words.flatMap((word, at) =>
      word.end > start && word.start < start + text.length ? at : [],
    );
  return passageWords(text).flatMap((marked) => {
    const core = text.slice(marked.start, marked.end);
    const same = words.filter((word) => passage.slice(word.start, word.end) === core);
    const nearest = minBy(same, (word) => Math.abs(word.start - start - marked.start));
    return nearest ? words.indexOf(nearest) : [];
  });
}

/** Each language's passage has a layer for each pen. The most read passage comes first. */
function layersOf(part: SummaryOf<"passage">, tallies: readonly Tally[]) {
  const readers = (text: string) => sumBy([...tallies], (tally) => tally.countOf(PASSAGES, text));
  return keysIn(tallies, PASSAGES)
    .map(String)
    .sort((a, b) => readers(b) - readers(a))
    .flatMap((text) =>
      pensOf(part).map((pen) => ({
        ...pen,
        words: wordsOf(text),
        shareAt: (tally: Tally, at: number) =>
          shareOf(tally.countOf(`${pen.code}\n${text}`, at), tally.countOf(PASSAGES, text)),
      })),
    );
}

export const passage: SummaryKind<"passage"> = {
  count(part, { value }, tally) {
    if (!part.passage.trim()) return;
    tally.count(PASSAGES, part.passage);
    const marks = part.marks(value);
    for (const pen of new Set(marks.map(({ code }) => code))) {
      const words = marks.flatMap((mark) =>
        mark.code === pen ? wordsMarked(part.passage, mark) : [],
      );
      for (const at of new Set(words)) tally.count(`${pen ?? ""}\n${part.passage}`, at);
    }
  },
  tables: (part, totals) =>
    layersOf(part, totals).map(({ label, words, shareAt }) => ({
      label: label || "Marked words",
      rows: words.map(({ text }, at): Row => ({
        label: text,
        format: "share",
        read: (tally) => shareAt(tally, at),
      })),
    })),
  draw(view, part) {
    const shaded = panelSeries(view).flatMap(({ tally, label }) =>
      layersOf(part, [tally]).map(({ words, shareAt, color, ...pen }) => {
        const shares = range(words.length).map((at) => shareAt(tally, at).value);
        const most = Math.max(...shares);
        const shadeWord = ({ text, spaced, breaksBefore }: (typeof words)[number], at: number) => {
          const share = shares[at] ?? 0;
          const shade = colord(color ?? view.colors.accent)
            .alpha((DEEPEST_SHADE * share) / most || 0)
            .toHex();
          const word =
            share > 0
              ? html`<mark style="background:${shade}" title="${percent(share)}">${text}</mark>`
              : text;
          return html`${raw("<br>".repeat(breaksBefore))}${word}${spaced && " "}`;
        };
        return {
          title: [label, pen.label].filter(Boolean).join(" · "),
          color,
          detail: `Deepest shade: ${percent(most)} of ${shareAt(tally, 0).base}`,
          draw: () => html`<p class="passage" dir="auto">${words.map(shadeWord)}</p>`,
        };
      }),
    );
    return html`${panels(shaded)}${allFigures(comparisonTable(view))}`;
  },
};
