import { exportPhoneBundle } from "@/dev/tools/phone-bundles";
import { runScript } from "@/dev/tools/run-script";

const NEVER_SHIPPED = /^\/(dev|e2e|bench|soak|host|functions|samples)\//;

runScript(async () => {
  for (const platform of ["android", "ios"] as const) {
    // One compilation shows that Hermes takes our code. Its compiler is shipped for x64 only.
    const bytecode = platform === "android" && process.arch === "x64";
    const { sources } = await exportPhoneBundle(platform, { bytecode });
    if (!sources.includes("/app/fieldlark-app.tsx")) {
      throw new Error(`The ${platform} bundle lacks the app, so its source map proves nothing.`);
    }
    const strays = sources.filter((source) => NEVER_SHIPPED.test(source));
    if (strays.length > 0) throw new Error(`The ${platform} bundle holds ${strays.join(", ")}.`);
    console.log(`${platform}: ${sources.length} modules, none of them from dev/`);
  }
  return 0;
});
