import { colord, extend } from "colord";
import a11yPlugin from "colord/plugins/a11y";
import mixPlugin from "colord/plugins/mix";

import type { Palette, ToneColors } from "./palette.types";
import { darkPalette, fixedColors, lightPalette } from "./palettes";

extend([a11yPlugin, mixPlugin]);

// A little over WCAG's 4.5 and 3, because checkers round differently.
const TEXT_CONTRAST = 4.6;
const CONTROL_CONTRAST = 3.1;
// A page with less contrast than this leaves no room for tints and muted text.
const PAGE_CONTRAST = 10;
const SURFACE_CONTRAST = 8;
const LIGHTNESS_STEP = 1;
const LEAST_TINT_SATURATION = 40;

const { black, white } = fixedColors;

interface ProjectColors {
  readonly primaryColor?: string;
  readonly backgroundColor?: string;
}

function contrast(one: string, other: string): number {
  return colord(one).contrast(other);
}

function mix(base: string, other: string, share: number): string {
  return colord(base).mix(other, share).toHex();
}

function inkOn(ground: string): string {
  return contrast(white, ground) >= contrast(black, ground) ? white : black;
}

/** The nearest lighter or darker shade that reaches `ratio` against every one of `others`. */
function shade(color: string, lighter: boolean, others: readonly string[], ratio: number): string {
  const hsl = colord(color).toHsl();
  let candidate = color;
  for (let l = hsl.l; l >= 0 && l <= 100; l += lighter ? LIGHTNESS_STEP : -LIGHTNESS_STEP) {
    if (others.every((other) => contrast(candidate, other) >= ratio)) break;
    candidate = colord({ ...hsl, l }).toHex();
  }
  return candidate;
}

/** Black or white has 4.5:1 on any colour, so the colour itself never has to change. */
export function solidColors(color: string): Pick<Palette, "fill" | "onFill"> {
  return { fill: color, onFill: inkOn(color) };
}

const opaque = (color: string) => colord(color).alpha(1).toHex();

/** Every role of the app's palette from a host's two colours. Both appear exactly as given. */
export function projectPalette(colors: ProjectColors): Palette {
  const primary = opaque(colors.primaryColor ?? lightPalette.fill);
  const background = opaque(colors.backgroundColor ?? lightPalette.page);
  const ink = inkOn(background);
  if (contrast(ink, background) >= PAGE_CONTRAST) return paletteOn(background, primary);

  // A strong background fills the bars, and the questions stand on white between them. A primary
  // colour such as white or yellow would be lost there, so the background's colour takes its part.
  const page = paletteOn(
    white,
    contrast(primary, white) >= CONTROL_CONTRAST ? primary : background,
  );
  const outline =
    [primary, white].find((color) => contrast(color, background) >= CONTROL_CONTRAST) ?? ink;
  const bars: Palette = {
    ...page,
    ...solidColors(primary),
    dark: ink === white,
    page: background,
    text: ink,
    textMuted: ink,
    link: ink,
    accent: outline,
    fillOutline: outline,
    controlOutline: ink,
    outline: background,
    track: mix(background, inkOn(outline), 0.3),
  };
  return { ...page, bars };
}

function paletteOn(page: string, primary: string): Palette {
  const ink = inkOn(page);
  const dark = ink === white;

  // A brand colour close to the page would give tints that nobody can see.
  const dye = shade(primary, dark, [page], dark ? CONTROL_CONTRAST : 1.6);
  const underInk = (color: string) => shade(color, !dark, [ink], SURFACE_CONTRAST);
  const surface = (color: string, share: number) => underInk(mix(page, color, share));
  // It keeps the brand's hue, since navy mixed into cream is a dead grey.
  const tint = (share: number) => {
    const { h, s } = colord(dye).toHsl();
    const mixed = colord(mix(page, dye, share)).toHsl();
    const saturation = Math.min(s, Math.max(mixed.s, LEAST_TINT_SATURATION));
    return underInk(colord({ h, s: saturation, l: mixed.l }).toHex());
  };
  const surfaces = {
    page,
    pageTint: tint(0.05),
    card: dark ? surface(white, 0.06) : surface(white, 0.7),
    cardTint: tint(dark ? 0.16 : 0.1),
    raised: dark ? surface(white, 0.08) : surface(white, 0.8),
    selected: tint(dark ? 0.24 : 0.14),
  };

  const grounds = Object.values(surfaces);
  const track = surface(ink, dark ? 0.16 : 0.1);
  const readable = (color: string, ...more: string[]) =>
    shade(color, dark, [...grounds, ...more], TEXT_CONTRAST);
  const tone = ({ ink: toneInk, fill }: ToneColors) => ({ ink: readable(toneInk, fill), fill });

  const base = dark ? darkPalette : lightPalette;
  const accent = shade(primary, dark, [...grounds, track], CONTROL_CONTRAST);
  const link = readable(primary);
  const textMuted = readable(mix(ink, page, 0.34));
  const { fill, onFill } = solidColors(primary);

  return {
    ...surfaces,
    dark,
    text: readable(mix(ink, primary, dark ? 0.04 : 0.12)),
    textMuted,
    onSelected: link,
    link,
    accent,
    onAccent: contrast(white, accent) >= TEXT_CONTRAST ? white : inkOn(accent),
    fill,
    onFill,
    fillOutline: contrast(fill, page) >= CONTROL_CONTRAST ? fill : accent,
    outline: mix(mix(page, ink, dark ? 0.16 : 0.09), dye, 0.1),
    controlOutline: shade(mix(ink, page, 0.55), dark, grounds, CONTROL_CONTRAST),
    track,
    neutral: tone({ ink: textMuted, fill: surface(ink, dark ? 0.12 : 0.05) }),
    brand: { ink: link, fill: surfaces.selected },
    success: tone(base.success),
    warning: tone(base.warning),
    danger: tone(base.danger),
    info: tone(base.info),
  };
}
