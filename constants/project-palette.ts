import { colord, extend } from "colord";
import a11yPlugin from "colord/plugins/a11y";
import mixPlugin from "colord/plugins/mix";

import type { Palette, ToneColors } from "./palette.types";
import { darkPalette, fixedColors, lightPalette } from "./palettes";

extend([a11yPlugin, mixPlugin]);

// A little over WCAG's 4.5 and 3, because checkers round differently.
const TEXT_CONTRAST = 4.6;
const CONTROL_CONTRAST = 3.1;
// A mid-tone page leaves no room for tints and muted text, so it is moved towards its own end.
const PAGE_CONTRAST = 10;
const SURFACE_CONTRAST = 8;
const LIGHTNESS_STEP = 1;
const LEAST_TINT_SATURATION = 40;

const { black, white } = fixedColors;

interface ProjectColors {
  readonly primaryColor: string;
  readonly backgroundColor: string;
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

/** White labels look right on strong colours, so those are deepened a little to carry one. */
export function solidColors(color: string): Pick<Palette, "fill" | "onFill"> {
  const onFill = contrast(white, color) >= 3.5 ? white : black;
  return { fill: shade(color, onFill === black, [onFill], TEXT_CONTRAST), onFill };
}

/** Every role of the app's palette from a host's two colours, readable whatever they are. */
export function projectPalette({ primaryColor, backgroundColor }: ProjectColors): Palette {
  const primary = colord(primaryColor).alpha(1).toHex();
  const background = colord(backgroundColor).alpha(1).toHex();
  const ink = inkOn(background);
  const dark = ink === white;

  const page = shade(background, !dark, [ink], PAGE_CONTRAST);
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
