import { test as base, expect } from "@playwright/test";

import { createAgency } from "./agency";
import { launchOptions, TOUCH_DEVICE } from "./browser";
import { openApp } from "./interviewer";

export const test = base.extend({
  ...TOUCH_DEVICE,
  launchOptions: [launchOptions(), { scope: "worker" }],
  agency: async ({}, provide) => provide(await createAgency()),
  app: async ({ page }, provide) => {
    const app = await openApp(page);
    await provide(app);
    await page.unrouteAll({ behavior: "ignoreErrors" });
    expect(app.consoleErrors, "errors in the browser console").toEqual([]);
  },
});

export { expect };
