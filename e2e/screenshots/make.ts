import { ensureEmulators } from "@/dev/tools/emulators";
import { runScript } from "@/dev/tools/run-script";
import { ensureWebBuild } from "@/dev/tools/web-build";

import { PHONE } from "../support/browser";
import { toneFlag } from "../support/media";
import { withApp } from "../support/session";
import { reportPictures } from "./report";
import { brands, marks, portfolio, projects, ranking, recording } from "./scenes";
import { saveStrip } from "./strip";

const STRIPS = {
  phone: { viewport: PHONE, scenes: [projects, brands, recording, ranking] },
  tablet: { viewport: { width: 1180, height: 820 }, scenes: [portfolio, marks] },
};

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
    const pictures = [];
    for (const scene of scenes) pictures.push(await photograph(scene, viewport));
    await saveStrip(name, pictures);
  }
  await saveStrip("report", await reportPictures());
  return 0;
});
