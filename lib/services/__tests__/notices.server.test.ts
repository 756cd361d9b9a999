import { readdirSync, readFileSync, statSync } from "node:fs";
import path from "node:path";

import { EMULATOR_PROJECT_ID } from "@/dev/emulator-settings";
import { createAgency } from "@/e2e/support/agency";
import { run } from "@/host/__tests__/support";
import { photoBytes, storeInterview } from "@/lib/db/__tests__/interview-fixtures";
import { paths } from "@/lib/protocol/paths";

import { openTablet } from "./tablet";

const NAME = { id: "NAME", type: "open", text: "Name?", namesInterview: true };

let agency, tablet, project;
let projects = 0;

beforeAll(async () => {
  agency = await createAgency();
  tablet = await openTablet();
  await tablet.signIn(await agency.hire("anna"));
  await tablet.account().sync.changeSettings({ autoSend: false });
});
beforeEach(async () => {
  tablet.network.set({});
  project = await agency.publish({ id: `p${++projects}`, pages: [{ id: "p", questions: [NAME] }] });
  await tablet.update();
});
afterAll(() => Promise.all([tablet.close(), agency.host.db.terminate()]));

async function host(command, ...args) {
  const result = await run([command, project.id, ...args, "--firebase", EMULATOR_PROJECT_ID]);
  expect(result.error).toBeUndefined();
  return result.out.replace(/ +/g, " ");
}

const completes = () => tablet.account().quotas.progress(project.id).team.count;
const withPhoto = (NAME) =>
  storeInterview(tablet.account(), {
    projectId: project.id,
    values: { NAME },
    photos: [photoBytes(900)],
  });

async function everythingStored() {
  const { folder, store } = tablet.device;
  const files = readdirSync(folder, { recursive: true }).map((name) => path.join(folder, name));
  const values = await Promise.all((await store.getAllKeys()).map((key) => store.getItem(key)));
  const contents = files.filter((file) => statSync(file).isFile()).map((it) => readFileSync(it));
  return [...files, ...values, ...contents].join("\n");
}

async function until(condition) {
  while (!(await condition())) await new Promise((resolve) => setTimeout(resolve, 20));
}

test("a rejection reaches the device after a purge, outlasts a relaunch, and can be lifted", async () => {
  const id = await tablet.interview(project, { NAME: "Yara" });
  await tablet.send();
  await tablet.account().sync.storage.deleteSent();
  await host("reject", "Yara", "--reason", "Nobody lives there");

  await tablet.account().sync.sending.sendData();
  await until(() => completes() === 0 && tablet.state().rejections.length > 0);
  await tablet.launch();
  expect(tablet.state().rejections).toMatchObject([
    { interviewId: id, reason: "Nobody lives there" },
  ]);

  await host("undo", id);
  await tablet.update();
  expect([tablet.state().rejections, completes()]).toEqual([[], 1]);
});

test("an erasure leaves nothing of the interview on the device, and keeps the others", async () => {
  await tablet.interview(project, { NAME: "Kept" });
  const erased = await withPhoto("Zelda");
  await tablet.send();
  expect(await everythingStored()).toContain(erased.media[0].id);

  await host("erase", erased.id, "--yes");
  await tablet.update();
  await tablet.update();
  await tablet.interview(project, { NAME: "Later" });
  await tablet.send();

  expect(await everythingStored()).not.toMatch(new RegExp(`Zelda|${erased.media[0].id}`));
  const { interviews } = tablet.account();
  expect((await interviews.listSent(project.id, 2)).map(({ label }) => label)).toEqual([
    "Later",
    "Kept",
  ]);
  expect(interviews.overview.get().sent[project.id]).toMatchObject({ count: 2, purged: 1 });
});

test.each([
  ["its answers", { delivery: "unconfirmed" }],
  ["its photo", {}],
])("sending %s again after an erasure removes the copy, and does not fail", async (_, change) => {
  const { interviews, session } = tablet.account();
  const { id, media } = await withPhoto("Xenia");
  tablet.network.set({ fault: ({ url }) => (url.includes("uploadMedia") ? "drop" : undefined) });
  await tablet.send();
  tablet.network.set({});
  await interviews.amend(id, () => change);
  await host("erase", id, "--yes");

  await tablet.send();
  expect(interviews.overview.get().unsent).toEqual([]);
  await until(async () => !(await interviews.get(id)));

  expect(await everythingStored()).not.toContain("Xenia");
  expect(await agency.interviews(project)).toEqual([]);
  const upload = agency.host.db.doc(paths.uploadedFile(session.userId, media[0].id));
  expect((await upload.get()).exists).toBe(false);
});

test("status shows what the device reported as unsent, and an idle colleague", async () => {
  await agency.hire("ben");
  await tablet.interview(project, { NAME: "Waits" });
  await tablet.interview(project, {});
  await tablet.update();
  // After a refusal the app asks the server why, and that call carries no report.
  const refused = await storeInterview(tablet.account(), {
    projectId: project.id,
    projectVersion: 1.5,
  });
  await tablet.account().sync.sending.retry(refused.id);

  const report = await host("status");
  expect(report).toMatch(/anna \d+ seconds? ago [\d.]+\S* 1 paused, 1 waiting/);
  expect(report).toContain("ben never not reported");
});
