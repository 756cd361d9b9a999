import * as Plot from "@observablehq/plot";
import { clamp, range } from "es-toolkit/math";

import { fixedColors } from "@/constants/palettes";
import type { SummaryOf } from "@/lib/engine/question-types/summary.types";

import type { Html } from "../../page/html";
import type { View } from "../results.types";
import type { Figure } from "../statistics";
import { OVERLAY_WIDTH, overPicture } from "./over-picture";

const ELLIPSE_POINTS = 24;
const LABEL = { height: 16, letterWidth: 7, gap: 14, mostLetters: 24 };
const HALO = { stroke: fixedColors.white, strokeWidth: 3.5 };

interface Placed {
  readonly label: string;
  readonly color: string;
  readonly x: Figure;
  readonly y: Figure;
  readonly covariance: number;
}

/** The points that lie one standard deviation from the mean. */
function ellipseOf({ x, y, covariance }: Placed): [number, number][] {
  const across = Math.sqrt(x.variance) || 0;
  const slant = across > 0 ? covariance / across : 0;
  const upward = Math.sqrt(y.variance - slant ** 2) || 0;
  return range(ELLIPSE_POINTS).map((at) => {
    const angle = (2 * Math.PI * at) / ELLIPSE_POINTS;
    return [
      x.value + across * Math.cos(angle),
      y.value + slant * Math.cos(angle) + upward * Math.sin(angle),
    ];
  });
}

/** Puts each label beside its dot, and moves it up or down until it covers no other label or dot. */
function placeLabels(items: readonly Placed[], height: number) {
  const [line, gap] = [(100 * LABEL.height) / height, (100 * LABEL.gap) / OVERLAY_WIDTH];
  const taken = items.map(({ x, y }) => ({
    from: x.value - gap / 2,
    to: x.value + gap / 2,
    y: y.value,
  }));
  return items.map(({ label, color, x: { value: x }, y: { value: y } }) => {
    const letters = [...label];
    const text =
      letters.length > LABEL.mostLetters
        ? `${letters.slice(0, LABEL.mostLetters - 1).join("")}…`
        : label;
    const width = (100 * LABEL.letterWidth * text.length) / OVERLAY_WIDTH;
    const boxAt = (from: number, lines: number) => ({
      from,
      to: from + width,
      y: clamp(y + lines * line, line, 100 - line),
    });
    const tries = range(items.length + 1).flatMap((lines) =>
      [x + gap, x - gap - width].flatMap((from) => [boxAt(from, lines), boxAt(from, -lines)]),
    );
    const isFree = (box: (typeof taken)[number]) =>
      box.from >= 0 &&
      box.to <= 100 &&
      taken.every(
        (other) =>
          box.to <= other.from || box.from >= other.to || Math.abs(box.y - other.y) >= line * 0.9,
      );
    const box = tries.find(isFree) ?? boxAt(x > 50 ? x - gap - width : x + gap, 0);
    taken.push(box);
    const isRight = box.from > x;
    return { text, color, x, y, isRight, labelX: isRight ? box.from : box.to, labelY: box.y };
  });
}

export function placeMap(
  view: View,
  picture: string,
  items: readonly Placed[],
  axes: SummaryOf<"places">["axes"],
): Html {
  const { text: ink, textMuted, controlOutline } = view.colors;
  const axisEnd = (words: string | undefined, options: Plot.TextOptions) =>
    words
      ? Plot.text([words], { fill: textMuted, ...HALO, textAnchor: "middle", ...options })
      : null;

  return overPicture(view, picture, `${view.name}: each item at its mean place`, (height) => {
    const labels = placeLabels(items, height);
    const words = { x: "labelX", y: "labelY", text: "text", fill: ink, fontWeight: 600, ...HALO };
    return {
      x: { domain: [0, 100] },
      y: { domain: [0, 100] },
      color: { type: "identity" },
      marks: [
        axes && [
          Plot.ruleX([50], { stroke: controlOutline, strokeOpacity: 0.5 }),
          Plot.ruleY([50], { stroke: controlOutline, strokeOpacity: 0.5 }),
        ],
        items.map((item) =>
          Plot.line(ellipseOf(item), {
            curve: "cardinal-closed",
            fill: item.color,
            fillOpacity: 0.04,
            stroke: item.color,
            strokeOpacity: 0.55,
            strokeWidth: 1,
          }),
        ),
        axisEnd(axes?.x.low, { frameAnchor: "left", rotate: -90, dx: 12 }),
        axisEnd(axes?.x.high, { frameAnchor: "right", rotate: 90, dx: -12 }),
        axisEnd(axes?.y.low, { frameAnchor: "bottom", dy: -7 }),
        axisEnd(axes?.y.high, { frameAnchor: "top", dy: 7 }),
        Plot.link(labels, { x1: "x", y1: "y", x2: "labelX", y2: "labelY", stroke: "color" }),
        Plot.dot(labels, { x: "x", y: "y", r: 6, fill: "color", stroke: fixedColors.white }),
        Plot.text(
          labels.filter(({ isRight }) => isRight),
          { ...words, textAnchor: "start", dx: 2 },
        ),
        Plot.text(
          labels.filter(({ isRight }) => !isRight),
          { ...words, textAnchor: "end", dx: -2 },
        ),
      ],
    };
  });
}
