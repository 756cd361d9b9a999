import type { TextStyle } from "react-native";

export const space = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 } as const;

export const radius = { small: 8, field: 12, card: 14, dialog: 16, tile: 18, round: 999 } as const;

export const stroke = { card: 1, control: 1.5, chosen: 2 } as const;

/** `point` is the least width of a scale's point, so that seven fit one row of a small phone. */
export const target = { point: 44, min: 48, option: 56 } as const;

export const iconSize = { pill: 14, small: 18, medium: 22, bar: 24, tile: 32, hero: 48 } as const;

export const breakpoint = { narrow: 360, tablet: 700, wide: 1000 } as const;

export const maxWidth = { form: 440, sheet: 560, reading: 760, page: 1120 } as const;

export const opacity = { pressed: 0.7, disabled: 0.5 } as const;

/** Milliseconds. */
export const duration = {
  press: 120,
  fade: 160,
  sheet: 240,
  progress: 300,
  doubleTap: 350,
} as const;

/** Values for `boxShadow`. Only things that float have one. */
export const shadow = {
  low: "0 2px 6px rgba(0, 0, 0, 0.16)",
  high: "0 8px 28px rgba(0, 0, 0, 0.22)",
} as const;

/** Text in a bar that never scrolls grows no further than this, so that the content keeps its room. */
export const LARGEST_BAR_TEXT = 1.4;

export const WORDMARK_FONT = "Pacifico";

export const typography = {
  clock: { fontSize: 48, lineHeight: 56, fontWeight: "700" },
  display: { fontSize: 32, lineHeight: 40, fontWeight: "700" },
  title: { fontSize: 24, lineHeight: 32, fontWeight: "700" },
  question: { fontSize: 22, lineHeight: 30, fontWeight: "700" },
  figure: { fontSize: 20, lineHeight: 26, fontWeight: "700" },
  heading: { fontSize: 18, lineHeight: 24, fontWeight: "700" },
  input: { fontSize: 17, fontWeight: "400" },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: "600" },
  body: { fontSize: 16, lineHeight: 22, fontWeight: "400" },
  label: { fontSize: 14, lineHeight: 20, fontWeight: "600" },
  support: { fontSize: 14, lineHeight: 20, fontWeight: "400" },
  pill: { fontSize: 12, lineHeight: 16, fontWeight: "600" },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: "400" },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

export const wordmarkType = { fontFamily: WORDMARK_FONT, fontSize: 42, lineHeight: 66 } as const;
