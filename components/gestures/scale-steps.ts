import { snapToStep } from "@/lib/engine/question-types/number-scale";

import { clamp } from "./geometry";

export interface Scale {
  readonly min: number;
  readonly max: number;
  readonly step: number;
}

export function valueAt(share: number, scale: Scale): number {
  "worklet";
  return snapToStep(scale.min + share * (scale.max - scale.min), scale);
}

export function shareOf(value: number, { min, max }: Scale): number {
  "worklet";
  return clamp((value - min) / (max - min), 0, 1);
}

const MOST_STRIDES = 100;

/** How far one press or one screen reader's swipe goes: a step, or several on a very long scale. */
export function strideOf({ min, max, step }: Scale): number {
  return step * Math.max(1, Math.round((max - min) / step / MOST_STRIDES));
}

/** Both ends, and at most about `most` round numbers between them. */
function tickValues({ min, max, step }: Scale, most: number): number[] {
  const rough = Math.max(step, (max - min) / most);
  const magnitude = 10 ** Math.floor(Math.log10(rough));
  const interval = ([1, 2, 5].find((factor) => factor * magnitude >= rough) ?? 10) * magnitude;
  const between = Array.from({ length: most + 1 }, (_, index) =>
    Number(((Math.ceil(min / interval) + index) * interval).toFixed(9)),
  ).filter((value) => value - min > interval * 0.6 && max - value > interval * 0.6);
  return [min, ...between, max];
}

const MOST_TICKS = 10;
const DIGIT_WIDTH = 7.5;
const NUMBER_GAP = 8;
const END_OVERHANG = 20;

/** The room for the scale's longest number, with the separators of its thousands. */
export function numberWidth(scale: Scale): number {
  const digits = Math.max(...tickValues(scale, MOST_TICKS).map((value) => String(value).length));
  return (digits + Math.floor((digits - 1) / 3) / 2) * DIGIT_WIDTH;
}

/** The numbers that fit along a line of that length, when each takes that much room. */
export function ticksAlong(length: number, scale: Scale, room = numberWidth(scale)): number[] {
  const width = room + NUMBER_GAP;
  const values = tickValues(scale, clamp(Math.floor(length / width), 1, MOST_TICKS));
  // The numbers at the ends may be moved inward, so their neighbours keep further away.
  const clearance = Math.max(width, 1.5 * width - END_OVERHANG) / length;
  return values.filter((value) => {
    const share = shareOf(value, scale);
    return share === 0 || share === 1 || Math.min(share, 1 - share) >= clearance;
  });
}
