import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { EMULATORS } from "@/dev/emulator-settings";
import { startFaultyProxy } from "@/dev/faulty-proxy";
import { RELEASE_1, release1Device, restoreRelease1Documents } from "@/dev/release-1/restore";
import { host } from "@/functions/src/__tests__/support";
import { folderWith, readCsv, run } from "@/host/__tests__/support";
import { exportProject } from "@/host/export/export-project";
import { publishProject } from "@/host/publish/publish-project";
import { phoneServices } from "@/lib/api/__tests__/phone-build";
import { paths } from "@/lib/protocol/paths";

const { userId, projectId, sent, halfSent, paused, unsent } = RELEASE_1;

let device, network, services;

beforeAll(async () => {
  network = await startFaultyProxy(EMULATORS);
  await restoreRelease1Documents(host.db);
  await host.auth.deleteUsers([userId]);
  await host.auth.createUser({ uid: userId });
});
beforeEach(async () => {
  device = await release1Device();
});
afterEach(async () => {
  await services.close();
  device.dispose();
});
afterAll(() => network.close());

const launch = () => (services = phoneServices(device, network.emulators)).restore();

describe("a project that was deleted under server 1.0", () => {
  afterAll(() => restoreRelease1Documents(host.db));

  test("still gets its interviews and their files", async () => {
    const { db } = host;
    const { files, ...definition } = (await db.doc(paths.project(projectId)).get()).data();
    await db.recursiveDelete(db.doc(paths.project(projectId)));
    await db.recursiveDelete(db.collection(paths.spareCopies(projectId)));
    await db.doc(paths.firstCompany(projectId)).delete();

    const { interviews, projects, sync } = await launch();
    const version = await projects.openVersion(projects.card(projectId).snapshot.id);
    await sync.sending.sendData();
    expect(interviews.overview.get().unsent).toMatchObject([{ id: paused }]);

    async function exported(id) {
      const folder = folderWith();
      const summary = await exportProject(host, { projectId: id, format: "csv", folder });
      expect(summary).toMatchObject({ interviews: 2, savedFiles: 4, missingFiles: 0 });
      return folder;
    }
    const listed = async () => (await run(["projects", "--firebase", "demo-fieldlark"])).out;
    const [, heldId] = (await listed()).match(`(${projectId}\\S+) +\\d+ +${definition.company} +2`);
    const whole = readFileSync(path.join(await exported(heldId), "set_aside.jsonl"), "utf8");
    expect(whole).toContain("Größe 🙂");

    const logo = readFileSync(path.join(device.folder, version.files[files[0].ref]));
    await publishProject(host, { definition, folder: folderWith({ [files[0].ref]: logo }) });
    expect(readCsv(await exported(projectId), "interviews.csv")).toContainEqual(
      expect.objectContaining({ interview_id: unsent, AGE: "67", SAID: "Größe 🙂" }),
    );
    expect(await listed()).not.toContain(heldId);
  });
});

test("what release 1 stored opens offline, resumes, is sent and is exported", async () => {
  network.set({ fault: () => "drop" });
  const { session, projects, interviews, quotas, runner, sync, updates } = await launch();
  expect(session.userName).toBe("anna");
  expect(sync.settings.get().autoSend).toBe(false);
  expect(projects.card(projectId)).toMatchObject({
    title: "Coffee check",
    snapshot: { version: 2 },
  });
  expect(quotas.progress(projectId).team.count).toBe(3);
  expect(interviews.overview.get()).toMatchObject({
    unsent: [
      { id: unsent, state: "complete" },
      { id: paused, state: "in_progress" },
      { id: halfSent, state: "error" },
    ],
    damaged: [],
    sent: { [projectId]: { count: 1 } },
  });
  expect(await interviews.listSent(projectId, 10)).toMatchObject([{ id: sent, state: "sent" }]);
  expect(Object.keys((await runner.review(sent)).media)).toHaveLength(1);

  const { live, stimuli } = await runner.resume(paused);
  const shown = () => live.state.get().page.questions;
  expect(Object.keys(stimuli)).toEqual(["logo.png"]);
  expect(shown()).toMatchObject([
    { key: "LIKE[2]", value: 3 },
    { key: "WHERE[2]", value: null },
  ]);
  expect(shown()[1].options.map(({ code }) => code)).toEqual(["2", "4", "1", "3"]);
  live.answer("WHERE[2]", "2");
  await live.next();
  const { round } = shown()[0];
  live.answer(`LIKE[${round}]`, Number(round) + 1);
  live.answer(`WHERE[${round}]`, round);
  await live.next();
  live.answer("SAID", "Resumed");
  await live.next();
  await live.saved();

  network.set({});
  await sync.sending.sendData();
  expect(interviews.overview.get().unsent).toEqual([]);
  expect((await updates.run()).stop).toBeNull();
  expect(quotas.progress(projectId).cells.map(({ team }) => team.count)).toEqual([2, 2]);

  const folder = folderWith();
  const summary = await exportProject(host, { projectId, format: "csv", folder });
  expect(summary).toMatchObject({ interviews: 4, savedFiles: 5, missingFiles: 0, setAside: [] });
  const rows = Object.fromEntries(
    readCsv(folder, "interviews.csv").map((row) => [row.interview_id, row]),
  );
  expect(rows).toMatchObject({
    [sent]: { AGE: "25", LIKE_1: "2", WHERE_1: "1", SAID: "Sent", quota_cells: "young" },
    [halfSent]: { AGE: "52", LIKE_2: "3", LIKE_3: "4", MEAN_LIKE: "3.5", project_version: "1" },
    [unsent]: { AGE: "67", LIKE_4: "5", SAID: "Größe 🙂", project_version: "2" },
    [paused]: { AGE: "38", LIKE_1: "2", LIKE_2: "3", LIKE_3: "", LIKE_4: "5", SAID: "Resumed" },
  });
  for (const id of [sent, halfSent, unsent]) {
    for (const { kind, localPath } of (await interviews.get(id)).media) {
      const exported = path.join(folder, rows[id][kind === "photo" ? "PHOTO_1" : "VOICE"]);
      expect(readFileSync(exported)).toEqual(readFileSync(path.join(device.folder, localPath)));
    }
  }
});

/** Every key and JSON file of the device, with its text. */
function storedTexts() {
  const files = readdirSync(device.folder, { recursive: true }).filter((name) =>
    /\.json$/.test(name),
  );
  const read = (name) => [name, readFileSync(path.join(device.folder, name), "utf8")];
  return Object.fromEntries([...device.store.values, ...files.map(read)]);
}

test.each([
  ["interviews", /\/interviews\/(?!sent)/],
  ["questionnaires", /\/snapshots\//],
  ["lists and counts", /\/(projects|quotas|settings|sent)$|\/sent\//],
])("%s that a newer app stored outlast an update, sending and a purge", async (_, pattern) => {
  const kept = {};
  for (const [name, text] of Object.entries(storedTexts())) {
    if (name.includes("/snapshots/")) kept[name] = text;
    if (!pattern.test(name)) continue;
    kept[name] = text.replace('"formatVersion":1', '"formatVersion":99');
    if (device.store.values.has(name)) await device.store.setItem(name, kept[name]);
    else await device.files.writeText(name, kept[name]);
  }

  const { updates, sync } = await launch();
  await updates.run();
  await sync.sending.sendData();
  await sync.storage.deleteSent();
  expect(storedTexts()).toMatchObject(kept);
});
