import { spawn } from "node:child_process";
import { once } from "node:events";

import { ensureEmulators } from "./tools/emulators";
import { chromiumPath } from "./tools/prerequisites";
import { runScript } from "./tools/run-script";

const SUITES = ["test:unit", "test:server", "test:e2e"];

// The emulators are slow to start, so the suites share one set.
runScript(async () => {
  chromiumPath();
  await ensureEmulators();
  for (const suite of SUITES) {
    const child = spawn("npm", ["run", suite], { stdio: "inherit" });
    await once(child, "exit");
    if (child.exitCode !== 0) return 1;
  }
  return 0;
});
