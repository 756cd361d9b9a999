import * as Plot from "@observablehq/plot";
import { colord } from "colord";
import { sumBy } from "es-toolkit/math";

import { fixedColors } from "@/constants/palettes";

import type { Html } from "../../page/html";
import type { View } from "../results.types";
import { OVERLAY_WIDTH, overPicture } from "./over-picture";

/** From few marks to many. The levels lie on one another, so the lower ones are faint. */
const HEAT = [
  { color: "#FDE047", opacity: 0.07 },
  { color: "#FACC15", opacity: 0.1 },
  { color: "#F97316", opacity: 0.24 },
  { color: "#DC2626", opacity: 0.42 },
];
/** A mark is spread over this share of the picture's size. */
const BLUR = 0.028;
const LEVELS = 8;

interface WeightedSpot {
  readonly x: number;
  readonly y: number;
  readonly weight: number;
}

/** Marks over their picture, in a pen's colour or else from yellow to red. */
export function heatMap(view: View, picture: string, spots: WeightedSpot[], color?: string): Html {
  const range = HEAT.map((step) =>
    colord(color ?? step.color)
      .alpha(step.opacity)
      .toRgbString(),
  );
  const total = sumBy(spots, ({ weight }) => weight);
  return overPicture(view, picture, `${view.name}: a heat map of the marks`, (height) => ({
    x: { domain: [0, 1] },
    y: { domain: [1, 0] },
    color: { type: "linear", range, interpolate: "rgb" },
    marks: [
      Plot.frame({ fill: fixedColors.white, fillOpacity: 0.2 }),
      total > 0
        ? Plot.density(spots, {
            ...{ x: "x", y: "y", weight: (spot) => spot.weight / total },
            ...{ fill: "density", thresholds: LEVELS },
            bandwidth: BLUR * Math.sqrt(OVERLAY_WIDTH * height),
          })
        : null,
    ],
  }));
}
