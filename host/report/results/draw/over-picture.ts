import type { PlotOptions } from "@observablehq/plot";
import { round } from "es-toolkit/math";

import { plotSvg } from "../../page/chart";
import { html, type Html } from "../../page/html";
import type { View } from "../results.types";

export const OVERLAY_WIDTH = 420;

/** A plot that covers a picture exactly. Without a picture that can be read, it covers a square. */
export function overPicture(
  { pictures }: View,
  picture: string,
  description: string,
  optionsFor: (height: number) => PlotOptions,
): Html {
  const shape = pictures.shapeOf(picture) ?? 1;
  const height = OVERLAY_WIDTH / shape;
  const plot = plotSvg({
    width: OVERLAY_WIDTH,
    height,
    margin: 0,
    axis: null,
    ...optionsFor(height),
  });
  return html`<div
    class="overlaid"
    role="img"
    aria-label="${description}"
    style="--shape:${round(shape, 4)}"
  >
    ${picture && pictures.stimulus(picture)}${plot}
  </div>`;
}
