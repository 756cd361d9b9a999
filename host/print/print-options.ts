import type { Candidate } from "@/lib/engine/questionnaire/candidates";

import type { Content } from "./design";
import type { Layout } from "./layout.types";
import { labelInWords } from "./plain-words";
import { limitInWords, optionRules, sentences } from "./rules-in-words";

/** Of a client's own list from a file, only the beginning is printed. */
const MOST_FILE_ROWS = 30;
const MOST_GRID_COLUMNS = 11;

function shortened({ design, say }: Layout, items: readonly Candidate[]) {
  const shown = items[0]?.fromFile ? items.slice(0, MOST_FILE_ROWS) : items;
  const more = items.length - shown.length;
  return {
    shown,
    rest: more > 0 ? [design.paragraph(say("more", { number: more }), { style: "Facts" })] : [],
  };
}

function thumbnailOf({ picture }: Layout, { imageRef }: Candidate) {
  const thumbnail = imageRef && picture(imageRef, 64, 40);
  return thumbnail ? [thumbnail] : [];
}

function labelOf(layout: Layout, { label, oppositeLabel, heading }: Candidate) {
  const { design } = layout;
  const labels = [label, ...(oppositeLabel ? [oppositeLabel] : [])].map((text) =>
    labelInWords(layout, text),
  );
  return [
    ...(heading ? design.muted(`${labelInWords(layout, heading)}: `) : []),
    ...design.runs(labels.join(" … ")),
  ];
}

export function printOptions(layout: Layout, items: readonly Candidate[], mark = ""): Content[] {
  if (items.length === 0) return [];
  const { design } = layout;
  const { shown, rest } = shortened(layout, items);
  const codeWidth = Math.min(16, Math.max(...shown.map(({ code }) => code.length))) * 1.2 + 6;
  const rules = shown.map((item) => optionRules(layout, item).join(" · "));
  const rows = shown.map((item, at) => [
    design.muted(`${mark} ${item.code}`.trim()),
    thumbnailOf(layout, item),
    labelOf(layout, item),
    design.accent(rules[at] ?? ""),
  ]);
  const rulesWidth = rules.some(Boolean) ? 36 : 2;
  const pictureWidth = shown.some(({ imageRef }) => imageRef) ? 13 : 2;
  return [
    design.table(
      [codeWidth, pictureWidth, 100 - codeWidth - pictureWidth - rulesWidth, rulesWidth],
      rows,
    ),
    ...rest,
  ];
}

function columnHeading(layout: Layout, column: Candidate) {
  const { design, sayParam } = layout;
  const facts = sentences(
    labelInWords(layout, column.label) !== column.code && column.code,
    column.options?.map(({ code, label }) => `${code} ${labelInWords(layout, label)}`),
    (["min", "max"] as const).map(
      (key) => column[key] !== undefined && sayParam(key, { a: limitInWords(layout, column[key]) }),
    ),
    column.unit && labelInWords(layout, column.unit),
    optionRules(layout, column),
  );
  const above = thumbnailOf(layout, column).flatMap((picture) => [picture, ...design.runs("\n")]);
  return [...above, ...labelOf(layout, column), ...design.muted(`\n${facts.join("\n")}`)];
}

export function printGrid(
  layout: Layout,
  items: readonly Candidate[],
  columns: readonly Candidate[],
  mark: string,
): Content[] {
  const { design } = layout;
  if (columns.length > MOST_GRID_COLUMNS)
    return [
      ...printOptions(layout, items),
      design.paragraph(""),
      ...printOptions(layout, columns, mark),
    ];
  const { shown, rest } = shortened(layout, items);
  const cells = columns.map(({ type }) => (type === "yes_no" ? "☐" : type ? "______" : mark));
  const rows = shown.map((item) => [
    [
      ...design.muted(`${item.code}  `),
      ...thumbnailOf(layout, item).flatMap((picture) => [picture, ...design.runs("  ")]),
      ...labelOf(layout, item),
      ...optionRules(layout, item).flatMap((rule) => design.accent(`\n${rule}`)),
    ],
    ...cells,
  ]);
  const header = ["", ...columns.map((column) => columnHeading(layout, column))];
  return [
    design.table([Math.max(2, columns.length / 2), ...columns.map(() => 1)], [header, ...rows], {
      hasHeader: true,
      centredFrom: 1,
    }),
    ...rest,
  ];
}
