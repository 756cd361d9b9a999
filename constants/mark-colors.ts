import { MARK_COLORS } from "@/lib/engine/question-types/touch/marks";
import { own } from "@/lib/engine/records";

export interface MarkColor {
  /** A mark, or the edge of an area. */
  readonly solid: string;
  /** Text on `solid`, with 4.5:1. */
  readonly ink: string;
  /** Laid over words or a picture, thin enough to read through on light and dark pages. */
  readonly wash: string;
}

/** Pens keep their colours in every project, because they lie on pictures of any colour. */
export const markColors = {
  green: { solid: "#15803D", ink: "#FFFFFF", wash: "rgba(34, 197, 94, 0.3)" },
  red: { solid: "#DC2626", ink: "#FFFFFF", wash: "rgba(239, 68, 68, 0.28)" },
  blue: { solid: "#2563EB", ink: "#FFFFFF", wash: "rgba(59, 130, 246, 0.3)" },
  yellow: { solid: "#FACC15", ink: "#1A1A2E", wash: "rgba(250, 204, 21, 0.36)" },
  purple: { solid: "#9333EA", ink: "#FFFFFF", wash: "rgba(168, 85, 247, 0.3)" },
  orange: { solid: "#FB923C", ink: "#1A1A2E", wash: "rgba(251, 146, 60, 0.34)" },
} as const satisfies Record<string, MarkColor>;

/** For the pens after the sixth. A host cannot name these. */
export const furtherMarkColors: readonly MarkColor[] = [
  { solid: "#22D3EE", ink: "#1A1A2E", wash: "rgba(34, 211, 238, 0.32)" },
  { solid: "#F9A8D4", ink: "#1A1A2E", wash: "rgba(244, 114, 182, 0.32)" },
  { solid: "#78350F", ink: "#FFFFFF", wash: "rgba(146, 64, 14, 0.32)" },
  { solid: "#A3E635", ink: "#1A1A2E", wash: "rgba(163, 230, 53, 0.34)" },
  { solid: "#475569", ink: "#FFFFFF", wash: "rgba(100, 116, 139, 0.34)" },
  { solid: "#1E1B6E", ink: "#FFFFFF", wash: "rgba(67, 56, 202, 0.3)" },
];

/** The colour of each pen, by its code: the one that the host named, or else the next free one. */
export function penColors(
  pens: readonly { readonly code: string }[],
  named: Readonly<Record<string, keyof typeof markColors>>,
): Map<string, MarkColor | undefined> {
  const unclaimed = MARK_COLORS.filter((name) => !Object.values(named).includes(name));
  const free = [...unclaimed.map((name) => markColors[name]), ...furtherMarkColors];
  let taken = 0;
  return new Map(
    pens.map(({ code }) => {
      const name = own(named, code);
      return [code, name ? markColors[name] : free[taken++ % free.length]];
    }),
  );
}
