import { buildSync } from "esbuild";

import { emulatorBackend, EMULATORS } from "@/dev/emulator-settings";
import { startFaultyProxy } from "@/dev/faulty-proxy";
import { nodeDevice } from "@/dev/stand-ins/node-device";
import { ROOT } from "@/dev/tools/environment";
import { createAgency } from "@/e2e/support/agency";
import { photoBytes, storeInterview } from "@/lib/db/__tests__/interview-fixtures";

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

const device = nodeDevice();
let agency, network, services;

/** Evaluates the bundle afresh, so that Firebase remembers only what it has stored. */
async function launch() {
  await services?.close();
  const module = {};
  new Function("module", phoneBuild)(module);
  const { createServices, getReactNativePersistence } = module.exports;
  const backend = emulatorBackend(getReactNativePersistence(device.store), network.emulators);
  services = createServices({ device, backend });
  return services.restore();
}

beforeAll(async () => {
  [agency, network] = await Promise.all([createAgency(), startFaultyProxy(EMULATORS)]);
});
afterAll(async () => {
  await services.close();
  await Promise.all([network.close(), agency.host.db.terminate()]);
  device.dispose();
});

test("Firebase's phone builds keep a sign-in, and tell no connection from a refusal", async () => {
  const pages = [{ id: "p1", questions: [{ id: "Q1", type: "open", text: "Why?" }] }];
  const project = await agency.publish({ pages });
  await launch();
  await services.signIn(await agency.hire());

  network.set({ fault: () => "drop" });
  const account = await launch();
  const own = await storeInterview(account, { projectId: project.id, photos: [photoBytes(900)] });
  await storeInterview(account, { projectId: "not-ours" });
  const causes = () => account.interviews.overview.get().unsent.map(({ cause }) => cause);
  await account.sync.sending.sendData();
  expect(causes()).toEqual(["offline", "offline"]);
  expect((await account.updates.run()).stop).toBe("connection");

  network.set({});
  await account.sync.sending.sendData();
  expect(causes()).toEqual(["answers-refused"]);
  expect(await agency.interviews(project)).toMatchObject([{ id: own.id }]);
  await account.updates.run();
  expect(account.projects.card(project.id).snapshot.version).toBe(1);
});
