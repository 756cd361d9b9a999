import { buildSync } from "esbuild";

import { emulatorBackend } from "@/dev/emulator-settings";
import { ROOT } from "@/dev/tools/environment";

// Phones get other builds of Firebase than Node and browsers do. These are Metro's rules for them.
const [{ text: phoneBuild }] = buildSync({
  stdin: {
    contents: `
      export { getReactNativePersistence } from "firebase/auth";
      export { createServices } from "./lib/services/create-services";`,
    resolveDir: ROOT,
  },
  bundle: true,
  write: false,
  format: "cjs",
  platform: "neutral",
  conditions: ["react-native"],
  mainFields: ["react-native", "browser", "main"],
}).outputFiles;

/** Evaluates the bundle afresh, so that Firebase remembers only what it has stored. */
export function phoneServices(device, emulators) {
  const module = {};
  new Function("module", phoneBuild)(module);
  const { createServices, getReactNativePersistence } = module.exports;
  const backend = emulatorBackend(getReactNativePersistence(device.store), emulators);
  return createServices({ device, backend });
}
