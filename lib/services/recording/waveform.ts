import { recordedMs } from "@/lib/engine/question-types/capture/audio-record";

/** Levels run from 0, at this input level and below, to 1 at full scale. */
const FLOOR_DB = -60;
/** About -45 dBFS: louder than a quiet room, softer than any voice near the device. */
const AUDIBLE_LEVEL = 0.25;
/** The taps that start and stop a take make a bar each, even when nobody spoke. */
const STRAY_BARS = 2;

export const STORED_BARS = 64;

export function levelFromDecibels(decibels: number): number {
  return Math.min(1, Math.max(0, 1 - decibels / FLOOR_DB));
}

/** Spreads levels over `count` bars. Each takes its loudest level, so a short word still shows. */
export function toBars(levels: readonly number[], count: number): number[] {
  return Array.from({ length: count }, (_, bar) => {
    const from = Math.floor((bar * levels.length) / count);
    const to = Math.max(from + 1, Math.floor(((bar + 1) * levels.length) / count));
    return Math.max(0, ...levels.slice(from, to));
  });
}

/** The short form of a take's levels that is kept with its file. */
export function storedWaveform(levels: readonly number[]): number[] {
  const bars = toBars(levels, Math.min(levels.length, STORED_BARS));
  return bars.map((level) => Math.round(level * 100) / 100);
}

export function isNearlySilent(waveform: readonly number[]): boolean {
  return waveform.filter((level) => level >= AUDIBLE_LEVEL).length <= STRAY_BARS;
}

/** One waveform for several parts, each as wide as its share of the time. */
export function joinWaveforms(
  parts: readonly { readonly durationMs: number; readonly waveform?: readonly number[] }[],
): number[] {
  const msPerBar = recordedMs(parts) / (STORED_BARS * parts.length);
  return parts.flatMap(({ durationMs, waveform = [] }) =>
    toBars(waveform, Math.round(durationMs / msPerBar)),
  );
}
