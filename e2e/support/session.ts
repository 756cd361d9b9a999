import { chromium } from "@playwright/test";

import { createAgency } from "./agency";
import { launchOptions, TOUCH_DEVICE } from "./browser";
import { openApp } from "./interviewer";

/** What the fixtures give a test, for scripts: benchmarks and screenshots. */
export async function withApp(work, { flags = [], ...contextOptions } = {}) {
  const browser = await chromium.launch(launchOptions(flags));
  try {
    const context = await browser.newContext({ ...TOUCH_DEVICE, ...contextOptions });
    const page = await context.newPage();
    const [app, agency] = await Promise.all([openApp(page), createAgency()]);
    return await work({ page, app, agency });
  } finally {
    await browser.close();
  }
}
