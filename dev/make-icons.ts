// Draws the app's icons in assets/ from the mark.
import { chromium } from "@playwright/test";

import { larkMark } from "@/constants/lark-mark";
import { brandColors, fixedColors, lightPalette } from "@/constants/palettes";

import { chromiumPath } from "./tools/prerequisites";

interface IconFile {
  readonly name: string;
  readonly pixels: number;
  /** The mark's size as a share of the icon's. Android may crop all but a circle of 61%. */
  readonly share: number;
  /** Corner radius of the pink ground, as a percentage. Without it the icon is transparent. */
  readonly groundRadius?: number;
}

const ICONS: readonly IconFile[] = [
  { name: "icon", pixels: 1024, share: 0.72, groundRadius: 0 },
  { name: "adaptive-icon", pixels: 1024, share: 0.52 },
  { name: "adaptive-icon-monochrome", pixels: 1024, share: 0.52 },
  { name: "splash-icon", pixels: 1024, share: 0.64 },
  { name: "favicon", pixels: 96, share: 0.8, groundRadius: 22 },
];

function draw({ pixels, share, groundRadius }: IconFile): string {
  const margin = (100 - share * 100) / 2;
  const ground =
    groundRadius === undefined
      ? ""
      : `<rect width="100" height="100" rx="${groundRadius}" fill="url(#sky)"/>`;
  return `<svg width="${pixels}" height="${pixels}" viewBox="0 0 100 100" style="display:block">
    <linearGradient id="sky" x2="0.4" y2="1">
      <stop offset="0.2" stop-color="${brandColors.pink}"/>
      <stop offset="1" stop-color="${lightPalette.fill}"/>
    </linearGradient>
    ${ground}
    <g transform="translate(${margin} ${margin}) scale(${(share * 100) / larkMark.size})">
      <path d="${larkMark.body}" fill="${fixedColors.white}" fill-rule="evenodd"/>
      <path d="${larkMark.legs}" fill="none" stroke="${fixedColors.white}"
        stroke-width="${larkMark.legWidth}" stroke-linecap="round" stroke-linejoin="round"/>
    </g>
  </svg>`;
}

async function makeIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: chromiumPath() });
  const page = await browser.newPage();
  for (const icon of ICONS) {
    await page.setContent(draw(icon));
    await page.locator("svg").screenshot({ path: `assets/${icon.name}.png`, omitBackground: true });
  }
  await browser.close();
}

void makeIcons();
