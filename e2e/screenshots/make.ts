import path from "node:path";

import { ensureEmulators } from "@/dev/tools/emulators";
import { ROOT } from "@/dev/tools/environment";
import { runScript } from "@/dev/tools/run-script";
import { ensureWebBuild } from "@/dev/tools/web-build";

import { PHONE } from "../support/browser";
import { toneFlag } from "../support/media";
import { withApp } from "../support/session";
import { brands, marks, portfolio, projects, ranking, recording } from "./scenes";

const STRIPS = {
  phone: { viewport: PHONE, scenes: [projects, brands, recording, ranking] },
  tablet: { viewport: { width: 1180, height: 820 }, scenes: [portfolio, marks] },
};

const STRIP_STYLE = `
  body { margin: 0 }
  main { display: flex; align-items: start; gap: 24px; width: 1760px }
  img { flex: 1; min-width: 0; border: 8px solid #1a1a2e; border-radius: 32px }`;

function photograph(scene, viewport) {
  const flags = ["--use-fake-ui-for-media-stream", toneFlag()];
  return withApp(
    async (session) => {
      await scene(session);
      // Lets pictures fade in and springs settle.
      await session.page.waitForTimeout(1500);
      return session.page.screenshot();
    },
    { viewport, flags, deviceScaleFactor: 2 },
  );
}

runScript(async () => {
  await Promise.all([ensureEmulators(), ensureWebBuild()]);
  for (const [name, { viewport, scenes }] of Object.entries(STRIPS)) {
    let images = "";
    for (const scene of scenes) {
      const picture = await photograph(scene, viewport);
      images += `<img src="data:image/png;base64,${picture.toString("base64")}">`;
    }
    const file = path.join(ROOT, "docs", "screenshots", `${name}.png`);
    await withApp(async ({ page }) => {
      await page.setContent(`<style>${STRIP_STYLE}</style><main>${images}</main>`);
      await page.locator("main").screenshot({ path: file, omitBackground: true });
    });
    console.log(path.relative(ROOT, file));
  }
  return 0;
});
