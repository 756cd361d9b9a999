import { sortBy } from "es-toolkit/array";

import { html } from "../../page/html";
import { measuresTable } from "../draw/item-tables";
import { allFigures, comparisonTable, foldedIfLong, keyTiles } from "../draw/tables";
import type { Row, SummaryKind } from "../results.types";
import { meanOf } from "../statistics";
import { keysIn } from "../tally";

/** In place of an option's code, for a figure about the whole answer. */
export const WHOLE = "";
const REPEATED = "repeated";

export const measures: SummaryKind<"measures"> = {
  count(part, { value, options }, tally) {
    for (const option of part.options ? (part.codes?.(value) ?? options) : [WHOLE]) {
      for (const measure of part.measures) {
        const read = measure.read(value, option);
        if (typeof read === "number" && Number.isFinite(read))
          tally.observe(measure.code, option, read);
        if (!Array.isArray(read)) continue;
        tally.count(REPEATED, measure.code);
        for (const one of read) tally.observe(measure.code, option, one);
      }
    }
  },
  tables({ options, measures, best }, totals) {
    const repeated = keysIn(totals, REPEATED);
    const rowOf = (
      { code, label, unit, isShare, range }: (typeof measures)[number],
      option: string,
    ): Row => ({
      ...{ label, unit, format: isShare ? "share" : "mean", isRepeated: repeated.includes(code) },
      range: isShare ? [0, 1] : range,
      read: (tally) => tally.meanOf(code, option),
    });
    if (!options)
      return [
        { label: "", rows: measures.map((measure) => ({ ...rowOf(measure, WHOLE), isKey: true })) },
      ];

    function overallMean({ code }: { code: string }): number {
      const figures = totals.map((tally) => tally.meanOf(measures[0]?.code ?? "", code));
      const { value } = meanOf(
        figures.flatMap(({ value, base }) => (base > 0 ? [[value, base] as const] : [])),
      );
      return (best === "highest" ? -value : value) || 0;
    }
    const observed = new Set(
      totals.flatMap((tally) => measures.flatMap(({ code }) => [...tally.observedIn(code)])),
    );
    const shown = sortBy(
      options.filter(({ code }) => observed.has(code)),
      best ? [overallMean] : [],
    );
    return measures.map((measure) => ({
      label: measure.label,
      rows: shown.map(({ code, label, imageRef }) => ({
        ...rowOf(measure, code),
        code,
        label,
        imageRef,
      })),
    }));
  },
  draw(view, { options }) {
    if (view.series.length > 1) return foldedIfLong(view);
    if (!options) return html`${keyTiles(view)}${allFigures(comparisonTable(view))}`;
    return view.tables.length > 1 ? measuresTable(view) : comparisonTable(view);
  },
};
