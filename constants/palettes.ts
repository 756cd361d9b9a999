import type { Palette } from "./palette.types";

/** Colours that no theme changes: what lies over photos, video and other screens. */
export const fixedColors = {
  white: "#FFFFFF",
  black: "#000000",
  scrim: "rgba(0, 0, 0, 0.6)",
  clear: "transparent",
} as const;

export const brandColors = {
  pink: "#FF1B8D",
  /** Both ends keep 4.5:1 under a white label. */
  gradient: ["#E0007A", "#B30F60"],
} as const;

export const lightPalette: Palette = {
  dark: false,
  page: "#FFFFFF",
  pageTint: "#FFF5F8",
  card: "#FAFAFA",
  cardTint: "#FFE8F0",
  raised: "#FFFFFF",
  selected: "#FFE8F0",
  text: "#1A1A2E",
  textMuted: "#4B5563",
  onSelected: "#8B0A3D",
  link: "#CC1670",
  accent: brandColors.pink,
  onAccent: "#FFFFFF",
  fill: "#CC1670",
  onFill: "#FFFFFF",
  fillOutline: "#CC1670",
  outline: "#FFD6E8",
  controlOutline: "#6B7280",
  track: "#EFE3E9",
  neutral: { ink: "#4B5563", fill: "#F0EEF1" },
  brand: { ink: "#8B0A3D", fill: "#FFE8F0" },
  success: { ink: "#065F46", fill: "#D1FAE5" },
  warning: { ink: "#92400E", fill: "#FEF3C7" },
  danger: { ink: "#991B1B", fill: "#FEE2E2" },
  info: { ink: "#1E40AF", fill: "#DBEAFE" },
};

export const darkPalette: Palette = {
  dark: true,
  page: "#121212",
  pageTint: "#1C0F15",
  card: "#1E1619",
  cardTint: "#2A1E25",
  raised: "#241A1F",
  selected: "#45142D",
  text: "#FFFFFF",
  textMuted: "#D9C7D0",
  onSelected: "#FFAAD4",
  link: "#FFAAD4",
  accent: brandColors.pink,
  onAccent: "#FFFFFF",
  fill: "#CC1670",
  onFill: "#FFFFFF",
  fillOutline: "#CC1670",
  outline: "#4B1A31",
  controlOutline: "#9C8A93",
  track: "#3D2F36",
  neutral: { ink: "#D9C7D0", fill: "#32282D" },
  brand: { ink: "#FFAAD4", fill: "#45142D" },
  success: { ink: "#34D399", fill: "#10302A" },
  warning: { ink: "#FBBF24", fill: "#382A0F" },
  danger: { ink: "#FCA5A5", fill: "#421A1C" },
  info: { ink: "#93C5FD", fill: "#172A47" },
};
