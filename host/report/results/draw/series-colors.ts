import { colord } from "colord";

import type { Palette } from "@/constants/palette.types";

/** They differ in lightness as well as hue, and each has 3:1 on white. */
const FURTHER = [
  "#D9730D",
  "#0E8F9B",
  "#B5367F",
  "#5B6CDB",
  "#5E8C1F",
  "#7B4B2A",
  "#C92A2A",
  "#6741A8",
  "#55606E",
];
const LEAST_HUE_DISTANCE = 35;

/** The project's colour, and then others that cannot be taken for it. */
export function seriesColor({ accent }: Palette, at: number): string {
  const distance = (color: string) =>
    180 - Math.abs(180 - Math.abs(colord(color).hue() - colord(accent).hue()));
  const all = [accent, ...FURTHER.filter((color) => distance(color) >= LEAST_HUE_DISTANCE)];
  return all[at % all.length] ?? accent;
}
