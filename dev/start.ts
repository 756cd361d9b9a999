import { program } from "commander";
import { networkInterfaces } from "node:os";

import { EMULATOR_PROJECT_ID } from "./emulator-settings";
import { keepPublished, readOwnQuestionnaire, seedEmulators } from "./seed";
import { DEMO_LOGIN, INTERVIEWER_LOGIN } from "./test-logins";
import { launch } from "./tools/child-process";
import { requireRoomForEmulators, startEmulators } from "./tools/emulators";
import { requireFreePort } from "./tools/prerequisites";
import { runScript } from "./tools/run-script";

const APP_PORT = 8081;
const APP_ADDRESS = `http://localhost:${APP_PORT}`;

program
  .name("npm run dev --")
  .argument("[questionnaire]", "a file of your own to try beside the samples")
  .option("--lan", "also serve Expo Go; this opens the emulators to your network", false)
  .parse();

function lanAddress(): string {
  const found = Object.values(networkInterfaces())
    .flat()
    .find((network) => network?.family === "IPv4" && !network.internal);
  if (!found) throw new Error("--lan needs a network, and this computer is on none.");
  return found.address;
}

async function startApp(phoneHost: string | null): Promise<void> {
  let bundled = false;
  await launch({
    name: "Expo",
    argv: [
      "npx",
      "expo",
      "start",
      "dev",
      "--web",
      `--port=${APP_PORT}`,
      phoneHost ? "--lan" : "--localhost",
    ],
    env: {
      BROWSER: "none",
      EXPO_UNSTABLE_HEADLESS: "1",
      ...(phoneHost && { REACT_NATIVE_PACKAGER_HOSTNAME: phoneHost }),
    },
    readyWhen: /Waiting on http/,
    onOutput: (text) => bundled && process.stdout.write(text),
  });
  // Bundling while the emulators start spares the first visit a blank page.
  const page = await (await fetch(APP_ADDRESS)).text();
  const bundle = /src="([^"]+\.bundle[^"]*)"/.exec(page)?.[1];
  if (bundle) await (await fetch(APP_ADDRESS + bundle)).arrayBuffer();
  bundled = true;
}

function welcome(phoneHost: string | null): string {
  const logins = [INTERVIEWER_LOGIN, DEMO_LOGIN].map(
    ({ licensee, company, userName, password }) =>
      `  licensee ${licensee}, company ${company}, user ${userName}, password ${password}`,
  );
  return [
    `\nFieldlark is running at ${APP_ADDRESS}`,
    ...(phoneHost ? [`In Expo Go, open exp://${phoneHost}:${APP_PORT}`] : []),
    "\nTest logins:",
    ...logins,
    "\nTo see what has reached Firestore:",
    ...["export", "report"].map(
      (command) =>
        `  npm run host -- ${command} trade-fair-visitors --firebase ${EMULATOR_PROJECT_ID}`,
    ),
    "\nCtrl-C stops everything.\n",
  ].join("\n");
}

runScript(async () => {
  const [questionnaire] = program.args;
  const { lan } = program.opts<{ lan: boolean }>();
  const phoneHost = lan ? lanAddress() : null;
  if (questionnaire) await readOwnQuestionnaire(questionnaire);
  await requireRoomForEmulators();
  await requireFreePort(APP_PORT, "the app");

  console.log("Starting the emulators and bundling the app. The first time takes a minute or two.");
  await Promise.all([startEmulators({ lan }).then(seedEmulators), startApp(phoneHost)]);
  if (questionnaire) await keepPublished(questionnaire);
  console.log(welcome(phoneHost));
  return new Promise<never>(() => {});
});
