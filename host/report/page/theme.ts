import type { Palette } from "@/constants/palette.types";
import { fixedColors } from "@/constants/palettes";
import { projectPalette } from "@/constants/project-palette";
import type { Project } from "@/lib/engine";

import { PAGE_STYLES } from "./page-styles";
import { shrinkPicture, type Picture } from "./shrink-picture";
import type { ReadStimulus } from "./stimuli";

const LOGO_SIDE = 720;
const MAX_FONT_BYTES = 1_500_000;
/** How TrueType, OpenType and WOFF files begin. Nothing else may get into a report as its font. */
const FONT_SIGNATURES = ["\0\x01\0\0", "true", "OTTO", "wOFF", "wOF2"];

export interface ReportTheme {
  /** The project's colours on white, since a report is also printed. */
  readonly colors: Palette;
  readonly logo: Picture | null;
  /** The styles that all pages share, with the project's font in them. */
  readonly css: string;
}

function fontFace(font: Buffer | null): string {
  if (!font || font.length > MAX_FONT_BYTES) return "";
  if (!FONT_SIGNATURES.includes(font.toString("latin1", 0, 4))) return "";
  return `@font-face{font-family:Project;src:url(data:font/ttf;base64,${font.toString("base64")})}`;
}

export async function openTheme({ theme = {} }: Project, read: ReadStimulus): Promise<ReportTheme> {
  const inApp = projectPalette(theme);
  const masthead = inApp.bars ?? inApp;
  const colors = projectPalette({ primaryColor: inApp.fill, backgroundColor: fixedColors.white });
  const variables = {
    // The logo was made for the project's own background.
    masthead: masthead.page,
    "on-masthead": masthead.textMuted,
    fill: colors.fill,
    "on-fill": colors.onFill,
    accent: colors.accent,
    link: colors.link,
    text: colors.text,
    muted: colors.textMuted,
    tint: colors.pageTint,
    selected: colors.selected,
    control: colors.controlOutline,
    ...Object.fromEntries(
      (["success", "warning", "danger", "info", "neutral"] as const).flatMap((tone) => [
        [tone, colors[tone].ink],
        [`${tone}-fill`, colors[tone].fill],
      ]),
    ),
  };
  const declared = Object.entries(variables).map(([name, color]) => `--${name}:${color}`);
  const font = theme.fontUrl ? await read(theme.fontUrl) : null;
  return {
    colors,
    logo: theme.logoUrl ? await shrinkPicture(await read(theme.logoUrl), LOGO_SIDE) : null,
    css: `${fontFace(font)}:root{${declared.join(";")}}${PAGE_STYLES}`,
  };
}
