import { clamp } from "./geometry";

export interface Scale {
  readonly min: number;
  readonly max: number;
  readonly step: number;
}

/** The step nearest to a value, free of binary noise: 0.3, never 0.30000000000000004. */
export function snapToStep(value: number, { min, max, step }: Scale): number {
  "worklet";
  const lastStep = Math.floor((max - min) / step + 1e-9);
  const steps = clamp(Math.round((value - min) / step), 0, lastStep);
  return Number((min + steps * step).toFixed(9)) || 0;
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
