import { EMULATORS } from "@/dev/emulator-settings";
import { startFaultyProxy } from "@/dev/faulty-proxy";
import { nodeDevice } from "@/dev/stand-ins/node-device";
import { createAgency } from "@/e2e/support/agency";
import { photoBytes, storeInterview } from "@/lib/db/__tests__/interview-fixtures";

import { phoneServices } from "./phone-build";

const device = nodeDevice();
let agency, network, services;

/** Evaluates the bundle afresh, so that Firebase remembers only what it has stored. */
async function launch() {
  await services?.close();
  services = phoneServices(device, network.emulators);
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
  await storeInterview(account, { projectId: project.id, projectVersion: 1.5 });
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

test("a web page from Auth or Firestore is the server's fault, unless it is a Wi-Fi login", async () => {
  const login = await agency.hire("ben");
  await launch();
  await services.signOut();
  network.set({ fault: ({ url }) => (url.includes("identitytoolkit") ? 503 : undefined) });
  await expect(services.signIn(login)).rejects.toMatchObject({ kind: "server" });

  network.set({});
  const account = await services.signIn(login);
  await account.sync.changeSettings({ autoSend: false });
  await storeInterview(account, { projectId: "any" });
  async function causeWith(fault) {
    network.set({ fault });
    await account.sync.sending.sendData();
    return account.interviews.overview.get().unsent[0].cause;
  }
  for (const status of [429, 500, 503]) {
    expect(await causeWith(() => status)).toBe("server");
    const atFirestore = ({ url }) => (url.includes(":commit") ? status : undefined);
    expect(await causeWith(atFirestore)).toBe("server");
  }
  expect(await causeWith(() => "login_page")).toBe("offline");
});
