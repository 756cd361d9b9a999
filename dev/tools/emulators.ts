import { mkdirSync, writeFileSync } from "node:fs";
import path from "node:path";

import firebaseConfig from "../../firebase.json";
import { EMULATOR_PROJECT_ID, EMULATORS } from "../emulator-settings";
import { launch, type Stop } from "./child-process";
import { pointAtEmulators, ROOT } from "./environment";
import { isListening, requireEmulatorTools, requireFreePort } from "./prerequisites";

const PORTS = {
  Auth: EMULATORS.authPort,
  Firestore: EMULATORS.firestorePort,
  Functions: EMULATORS.functionsPort,
};

/** The emulator starts a process for each call in flight, which would swamp a small machine. */
const PARALLEL_FUNCTION_CALLS = "4";

/** CLI settings of our own: no personal login, and no request for a message of the day. */
function quietCliSettings(): string {
  const home = path.join(ROOT, "node_modules", ".cache", "firebase-cli");
  mkdirSync(path.join(home, "configstore"), { recursive: true });
  writeFileSync(
    path.join(home, "configstore", "firebase-tools.json"),
    JSON.stringify({ motd: { fetched: Date.now() } }),
  );
  return home;
}

/** The CLI takes hosts only from a config file, which must lie beside what it names. */
function configOpenToNetwork(): string {
  const file = path.join(ROOT, "firebase.lan.json");
  const openHosts = (key: string, value: unknown) => (key === "host" ? "0.0.0.0" : value);
  writeFileSync(file, JSON.stringify(firebaseConfig, openHosts));
  return file;
}

export async function requireRoomForEmulators(): Promise<void> {
  requireEmulatorTools();
  for (const [name, port] of Object.entries(PORTS)) {
    await requireFreePort(port, `the ${name} emulator`);
  }
}

export async function startEmulators({ lan = false } = {}): Promise<Stop> {
  await requireRoomForEmulators();
  pointAtEmulators();
  await launch({ name: "Bundling the functions", argv: ["npm", "run", "-s", "build:functions"] });
  return launch({
    name: "The Firebase emulators",
    argv: [
      "firebase",
      "emulators:start",
      "--only=auth,firestore,functions",
      `--project=${EMULATOR_PROJECT_ID}`,
      `--config=${lan ? configOpenToNetwork() : "firebase.json"}`,
    ],
    env: {
      XDG_CONFIG_HOME: quietCliSettings(),
      FUNCTIONS_EMULATOR_PARALLEL: PARALLEL_FUNCTION_CALLS,
      FUNCTIONS_DISCOVERY_TIMEOUT: "120",
    },
    readyWhen: /All emulators ready/,
  });
}

/** Uses the emulators of `npm run dev` or `npm test` when they are up, and starts them if not. */
export async function ensureEmulators(): Promise<Stop> {
  const listening = await Promise.all(Object.values(PORTS).map(isListening));
  if (!listening.every(Boolean)) return startEmulators();
  pointAtEmulators();
  return async () => {};
}
