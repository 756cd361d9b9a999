import { plot, type PlotOptions } from "@observablehq/plot";
import { parseHTML } from "linkedom";

import { html, raw, type Html } from "./html";

const WIDTHS = { narrow: 330, wide: 760 };

const { document } = parseHTML("<!doctype html><html><body></body></html>");

/** A plot as SVG, hidden from screen readers. Titles and legends belong in the page around it. */
export function plotSvg(options: PlotOptions): Html {
  const svg = plot({ document, ...options });
  svg.querySelector("style")?.remove();
  svg.removeAttribute("font-family");
  svg.setAttribute("font-size", "12");
  svg.setAttribute("aria-hidden", "true");
  // The DOM library leaves "&" and "<" in attributes as they are, so none may hold a user's text.
  for (const group of svg.querySelectorAll("[aria-label]")) group.removeAttribute("aria-label");
  // A tenth of a pixel is exact enough, and it halves the size of a heat map.
  for (const shape of svg.querySelectorAll("path[d]"))
    shape.setAttribute("d", shape.getAttribute("d")?.replace(/(\.\d)\d+/g, "$1") ?? "");
  return raw(svg.outerHTML);
}

/** Draws a chart for a phone and for a wide page, so that its text has the same size on both. */
export function chart(description: string, optionsFor: (width: number) => PlotOptions): Html {
  const drawings = Object.entries(WIDTHS).map(([className, width]) =>
    plotSvg({ className, width, ...optionsFor(width) }),
  );
  return html`<div class="chart" role="img" aria-label="${description}">${drawings}</div>`;
}
