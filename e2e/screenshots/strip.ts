import { chromium } from "@playwright/test";
import { imageSize } from "image-size";
import path from "node:path";

import { ROOT } from "@/dev/tools/environment";

import { launchOptions } from "../support/browser";

const STRIP_STYLE = `
  body { margin: 0 }
  main { display: flex; align-items: start; gap: 24px; width: 1760px }
  img { min-width: 0; border: 8px solid #1a1a2e; border-radius: 32px }`;

/** Frames the pictures, and saves them side by side at one height. */
export async function saveStrip(name, pictures) {
  const images = pictures.map((picture) => {
    const { width, height } = imageSize(picture);
    return `<img style="flex: ${width / height}" src="data:image/png;base64,${picture.toString("base64")}">`;
  });
  const file = path.join(ROOT, "docs", "screenshots", `${name}.png`);
  const browser = await chromium.launch(launchOptions());
  try {
    const page = await browser.newPage();
    await page.setContent(`<style>${STRIP_STYLE}</style><main>${images.join("")}</main>`);
    await page.locator("main").screenshot({ path: file, omitBackground: true });
  } finally {
    await browser.close();
  }
  console.log(path.relative(ROOT, file));
}
