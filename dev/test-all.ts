import { spawn } from "node:child_process";
import { once } from "node:events";

import { ensureEmulators } from "./tools/emulators";
import { chromiumPath, requireEmulatorTools } from "./tools/prerequisites";
import { runScript } from "./tools/run-script";
import { ensureWebBuild } from "./tools/web-build";

async function runSuite(name: string): Promise<void> {
  const child = spawn("npm", ["run", name], { stdio: "inherit" });
  await once(child, "exit");
  if (child.exitCode !== 0) throw new Error(`${name} failed.`);
}

runScript(async () => {
  requireEmulatorTools();
  chromiumPath();
  // Both are slow to start, so they get ready during the unit tests. A failure shows when awaited.
  const [emulators, webBuild] = [ensureEmulators(), ensureWebBuild()];
  void Promise.allSettled([emulators, webBuild]);

  await runSuite("test:unit");
  await emulators;
  await runSuite("test:server");
  await webBuild;
  await runSuite("test:e2e");
  return 0;
});
