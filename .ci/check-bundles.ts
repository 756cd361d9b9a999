import { exportPhoneBundles } from "@/dev/tools/phone-bundles";
import { runScript } from "@/dev/tools/run-script";

const NEVER_SHIPPED = /^\/(dev|e2e|bench|soak|host|functions|samples)\//;

runScript(async () => {
  // Hermes ships its compiler for x64 only.
  const bytecode = process.arch === "x64";
  for (const bundle of await exportPhoneBundles(["android", "ios"], { bytecode })) {
    const { platform, bytes, sources } = bundle;
    if (!sources.includes("/app/fieldlark-app.tsx")) {
      throw new Error(`The ${platform} bundle lacks the app, so its source map proves nothing.`);
    }
    const strays = sources.filter((source) => NEVER_SHIPPED.test(source));
    if (strays.length > 0) throw new Error(`The ${platform} bundle holds ${strays.join(", ")}.`);
    console.log(`${platform}: ${(bytes / 1e6).toFixed(2)} MB, with nothing of dev/`);
  }
  return 0;
});
