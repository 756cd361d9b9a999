import { clamp } from "es-toolkit/math";

import { penColors } from "@/constants/mark-colors";
import type { SummaryOf } from "@/lib/engine/question-types/summary.types";

import { html } from "../../page/html";
import { percent } from "../draw/figure-text";
import { heatMap } from "../draw/heat-map";
import { panels } from "../draw/panels";
import { allFigures, comparisonTable } from "../draw/tables";
import { firstRows, panelSeries } from "../draw/views";
import type { Row, SummaryKind } from "../results.types";
import { shareOf } from "../statistics";
import { keysIn, type Tally } from "../tally";

/** Marks are counted in a grid of this many cells each way, so a heat map's size has a limit. */
const CELLS = 64;
const [PICTURES, ANYWHERE] = ["pictures", "Anywhere"];
const REGIONS = [
  ...["Top left", "Top centre", "Top right"],
  ...["Middle left", "Centre", "Middle right"],
  ...["Bottom left", "Bottom centre", "Bottom right"],
];

type Marks = SummaryOf<"marks">;
type Mark = ReturnType<Marks["marks"]>[number];

const stripOf = (share: number, strips: number) => clamp(Math.floor(share * strips), 0, strips - 1);
const regionOf = ({ x, y, width = 0, height = 0 }: Mark) =>
  REGIONS[stripOf(y + height / 2, 3) * 3 + stripOf(x + width / 2, 3)] ?? "";

/** A question without options has one pen, with no code and no colour of its own. */
export function pensOf({ options, colors }: Pick<Marks, "options" | "colors">) {
  const inks = penColors(options, colors);
  const pens = options.map(({ code, label }) => ({ code, label, color: inks.get(code)?.solid }));
  return pens.length > 0 ? pens : [{ code: "", label: "", color: undefined }];
}

/** Each picture that was marked has a layer for each pen. */
function layersOf(part: Marks, tallies: readonly Tally[]) {
  const pictures = keysIn(tallies, PICTURES).map(String);
  return pictures.flatMap((picture, at) =>
    pensOf(part).map((pen) => ({
      ...pen,
      picture,
      group: `${pen.code}\n${picture}`,
      name: [pen.label || "Marks", pictures.length > 1 && `picture ${at + 1}`]
        .filter(Boolean)
        .join(", "),
    })),
  );
}

const shareIn =
  (region: string, { group, picture }: { group: string; picture: string }) =>
  (tally: Tally) =>
    shareOf(tally.countOf(group, region), tally.countOf(PICTURES, picture));

const spotsIn = (tally: Tally, group: string) =>
  [...tally.countsIn(group)].flatMap(([cell, weight]) =>
    typeof cell === "number"
      ? { x: ((cell % CELLS) + 0.5) / CELLS, y: (Math.floor(cell / CELLS) + 0.5) / CELLS, weight }
      : [],
  );

export const marks: SummaryKind<"marks"> = {
  count(part, { value, picture }, tally) {
    if (!picture) return;
    tally.count(PICTURES, picture);
    const counted = new Set<string>();
    for (const mark of part.marks(value)) {
      const { x, y, width = 0, height = 0, code = "" } = mark;
      const group = `${code}\n${picture}`;
      for (let row = stripOf(y, CELLS); row <= stripOf(y + height, CELLS); row++) {
        for (let column = stripOf(x, CELLS); column <= stripOf(x + width, CELLS); column++)
          tally.count(group, row * CELLS + column);
      }
      // A respondent counts once in a region, however many marks they put there.
      for (const region of [ANYWHERE, regionOf(mark)]) {
        if (!counted.has(region + group)) tally.count(group, region);
        counted.add(region + group);
      }
    }
  },
  listTexts(part, { value, addText }) {
    for (const mark of part.marks(value)) addText(mark.comment ?? "", regionOf(mark));
  },
  tables: (part, totals) =>
    layersOf(part, totals).map((layer) => ({
      label: layer.name,
      rows: [ANYWHERE, ...REGIONS].map((label): Row => ({
        label,
        format: "share",
        isKey: label === ANYWHERE,
        read: shareIn(label, layer),
      })),
    })),
  draw(view, part) {
    const maps = panelSeries(view).flatMap(({ tally, label }) =>
      layersOf(part, [tally]).map((layer) => ({
        title: [label, layer.label].filter(Boolean).join(" · "),
        color: layer.color,
        detail: `Marked by ${percent(shareIn(ANYWHERE, layer)(tally).value)}`,
        draw: () => heatMap(view, layer.picture, spotsIn(tally, layer.group), layer.color),
      })),
    );
    return html`${panels(maps)}
    ${
      view.series.length > 1
        ? comparisonTable(firstRows(view, "Marked by"))
        : html`<p class="note">
            The stronger the colour, the more marks. Each map has its own scale.
          </p>`
    }
    ${allFigures(comparisonTable(view))}`;
  },
};
