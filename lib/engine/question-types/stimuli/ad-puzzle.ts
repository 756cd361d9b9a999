import { z } from "zod";
import { createRandom } from "../../ordering/random";
import { defineQuestionType } from "../toolkit";
import { recognitionColumns } from "./recognition-columns";
import { checkStimuli } from "./stimulus-files";

const tileCount = z.int().min(1).max(12).default(4);
const result = z.strictObject({
  recognized: z.boolean(),
  tilesShown: z.int().min(0),
  tilesTotal: z.int().min(1),
});

/** The tiles in the order of their uncovering, numbered row by row from the top left. */
export function tileOrder(seed: number, tilesTotal: number): number[] {
  return createRandom(seed).shuffle(Array.from({ length: tilesTotal }, (_, tile) => tile));
}

export const adPuzzle = defineQuestionType({
  description: "Uncovers the advert in mediaRefs tile by tile, until it is recognised.",
  params: z.strictObject({
    rows: tileCount.describe("Rows of tiles, up to 12."),
    cols: tileCount.describe("Columns of tiles, up to 12."),
    intervalMs: z
      .int()
      .min(50)
      .max(60_000)
      .default(1000)
      .describe("The time from one tile to the next, in ms."),
  }),
  resolve: (params) => params,
  value: result,
  kind: { fields: ["recognized", "tilesShown", "tilesTotal"] },
  measured: true,
  needs: { media: 1 },
  checkDefinition: ({ mediaRefs }) => checkStimuli(mediaRefs, ["picture"]),
  check: ({ tilesShown, tilesTotal }, { params: { rows, cols } }) =>
    tilesTotal === rows * cols && tilesShown <= tilesTotal ? null : { phrase: "invalidAnswer" },
  unanswered: ({ required }) => (required ? { phrase: "startFirst" } : null),
  random({ params: { rows, cols } }, random) {
    const tilesTotal = rows * cols;
    const recognized = random.pick([true, false]);
    const tilesShown = recognized ? random.int(1, tilesTotal) : tilesTotal;
    return { recognized, tilesShown, tilesTotal };
  },
  exportColumns: () => [
    ...recognitionColumns<z.output<typeof result>>(),
    { name: "tilesShown", label: "Tiles uncovered", kind: "number", read: (ad) => ad.tilesShown },
    { name: "tilesTotal", label: "Tiles in all", kind: "number", read: (ad) => ad.tilesTotal },
  ],
  summary: () => [{ kind: "recognition", recognized: (ad) => ad.recognized }],
});
