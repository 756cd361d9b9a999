import * as Plot from "@observablehq/plot";
import { uniqBy } from "es-toolkit/array";
import { median, percentile } from "es-toolkit/math";

import { distanceM, type Coordinates } from "@/lib/protocol/assignment";

import { chart } from "../page/chart";
import { distance } from "./words";

/** Metres to the east and to the north. */
type Offset = readonly [number, number];

/** Where an interview began, and where its assignment is. */
export interface Visit {
  readonly position: Coordinates;
  readonly place: Coordinates | undefined;
  readonly isSuspect: boolean;
}

const LEAST_SPAN_M = 200;
/** A position this many times as far out as most would squeeze all the others into one dot. */
const OUTLIER_FACTOR = 8;
/** Of the marks that fall into one cell of a grid this fine, only one is drawn. */
const GRID_CELLS = 150;
const MARGIN = 22;
const RADIANS = Math.PI / 180;

/** Keeps the true distance and the true direction from `from`. */
export function offsetOf(from: Coordinates, to: Coordinates): Offset {
  const [a, b] = [from.latitude * RADIANS, to.latitude * RADIANS];
  const across = (to.longitude - from.longitude) * RADIANS;
  const bearing = Math.atan2(
    Math.sin(across) * Math.cos(b),
    Math.cos(a) * Math.sin(b) - Math.sin(a) * Math.cos(b) * Math.cos(across),
  );
  const metres = distanceM(from, to);
  return [metres * Math.sin(bearing), metres * Math.cos(bearing)];
}

const thinned = <Numbers extends readonly number[]>(marks: readonly Numbers[], span: number) =>
  uniqBy(marks, (mark) => mark.map((metres) => Math.round((metres * GRID_CELLS) / span)).join());

function dots(visits: readonly (Visit & { readonly at: Offset })[], span: number) {
  const of = (suspect: boolean) =>
    thinned(
      visits.filter(({ isSuspect }) => isSuspect === suspect).map(({ at }) => at),
      span,
    );
  return [
    Plot.dot(of(false), { r: 2.5, fill: "var(--accent)", fillOpacity: 0.7 }),
    Plot.dot(of(true), { r: 4, symbol: "times", stroke: "var(--danger)", strokeWidth: 2 }),
  ];
}

const squares = (places: readonly Offset[]) =>
  Plot.dot(places, { r: 5, symbol: "square", stroke: "var(--muted)", strokeWidth: 1 });

/** Fits the offsets into a frame in which a metre is as long across as upward, with a scale bar. */
function toScale(
  offsets: readonly Offset[],
  width: number,
  height: number,
  marksFor: (spanM: number) => Plot.Markish[],
): Plot.PlotOptions {
  const axes = ([0, 1] as const).map((axis) => {
    const values = offsets.map((offset) => offset[axis]);
    const [least, most] = [percentile(values, 0), percentile(values, 100)];
    return {
      middle: (least + most) / 2,
      span: Math.max(most - least, LEAST_SPAN_M),
      pixels: axis === 0 ? width : height,
    };
  });
  const perPixel = Math.max(...axes.map(({ span, pixels }) => span / (pixels - 4 * MARGIN)));
  const [x = [], y = []] = axes.map(({ middle, pixels }) =>
    [-0.5, 0.5].map((side) => middle + side * pixels * perPixel),
  );
  const quarter = (width * perPixel) / 4;
  const bar =
    [5, 2, 1]
      .map((step) => step * 10 ** Math.floor(Math.log10(quarter)))
      .find((metres) => metres <= quarter) ?? quarter;
  const [left = 0, bottom = 0] = [x, y].map(([edge = 0]) => edge + (MARGIN / 2) * perPixel);
  return {
    height,
    margin: 0,
    x: { domain: x, axis: null },
    y: { domain: y, axis: null },
    marks: [
      Plot.frame({ fill: "var(--ground)", rx: 6 }),
      ...marksFor(width * perPixel),
      Plot.ruleY([bottom], { x1: left, x2: left + bar, marker: "tick" }),
      Plot.text([[left, bottom]], { text: [distance(bar)], textAnchor: "start", dy: -11 }),
      Plot.text(["↑ N"], { frameAnchor: "top-right", dx: -10, dy: 10 }),
    ],
  };
}

/** All positions and assignments on one plan. `leftOut` counts those that lie too far off for it. */
export function overviewPlot(visits: readonly Visit[], places: readonly Coordinates[]) {
  const all = [...visits.map(({ position }) => position), ...places];
  const centre = {
    latitude: median(all.map((it) => it.latitude)),
    longitude: percentile(
      all.map((it) => it.longitude),
      50,
    ),
  };
  const usual = percentile(
    all.map((it) => distanceM(centre, it)),
    90,
  );
  const isInside = (it: Coordinates) =>
    distanceM(centre, it) <= OUTLIER_FACTOR * Math.max(usual, LEAST_SPAN_M);
  const offsetsOf = (some: readonly Coordinates[]) =>
    some.filter(isInside).map((it) => offsetOf(centre, it));
  const drawn = visits
    .filter(({ position }) => isInside(position))
    .map((visit) => ({ ...visit, at: offsetOf(centre, visit.position) }));
  const lines = drawn.flatMap(({ at, place }) =>
    offsetsOf(place ? [place] : []).map((end) => [...at, ...end]),
  );
  const inside = offsetsOf(all);

  const plot = chart("Interviews and assignments, to scale", (width) =>
    toScale(inside, width, Math.min(width, 440), (span) => [
      Plot.link(thinned(lines, span), {
        x1: "0",
        y1: "1",
        x2: "2",
        y2: "3",
        stroke: "var(--control)",
        strokeWidth: 0.75,
      }),
      squares(thinned(offsetsOf(places), span)),
      ...dots(drawn, span),
    ]),
  );
  return { plot, leftOut: all.length - inside.length };
}

/** Each position as seen from its own assignment. Those beyond `reachM` stand on the outer ring. */
export function offsetPlot(visits: readonly Visit[], limitM: number | undefined) {
  const assigned = visits.flatMap((visit) =>
    visit.place ? { ...visit, at: offsetOf(visit.place, visit.position) } : [],
  );
  if (assigned.length === 0) return null;
  const usual = percentile(
    assigned.map(({ at }) => Math.hypot(...at)),
    90,
  );
  const reachM = Math.max(2 * (limitM ?? Number(usual.toPrecision(1))), LEAST_SPAN_M / 2);
  const drawn = assigned.map(({ at: [east, north], ...visit }) => {
    const shrink = Math.min(1, reachM / Math.hypot(east, north));
    return { ...visit, at: [east * shrink, north * shrink] as const };
  });
  const ring = (radius: number) =>
    Array.from({ length: 73 }, (_, step): Offset => [
      radius * Math.sin(step * 5 * RADIANS),
      radius * Math.cos(step * 5 * RADIANS),
    ]);

  const plot = chart("Each interview against its own assignment", (width) =>
    toScale(ring(reachM), width, Math.min(width, 440), (span) => [
      Plot.line(ring(reachM), { stroke: "var(--control)", strokeWidth: 0.5 }),
      Plot.line(limitM ? ring(limitM) : [], {
        fill: "white",
        stroke: "var(--muted)",
        strokeWidth: 1,
        strokeDasharray: "4 4",
      }),
      ...dots(drawn, span),
      squares([[0, 0]]),
    ]),
  );
  return { plot, reachM };
}
