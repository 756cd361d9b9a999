import { randomBytes } from "node:crypto";

import { createAgency, valuesOf } from "@/e2e/support/agency";
import { fileWith, folderWith, readCsv, run } from "@/host/__tests__/support";
import { closeProject, openProject } from "@/host/fieldwork/published-projects";
import { photoBytes, storeInterview } from "@/lib/db/__tests__/interview-fixtures";
import { paths } from "@/lib/protocol/paths";
import { reserveId } from "@/server/first-company";
import { holdingIdOf } from "@/server/holding-ids";

import { openTablet, pageAsking } from "../../__tests__/tablet";

const PAGES = [pageAsking("Q1"), pageAsking("Q2")];

let agency, login, tablet, project;
let projects = 0;

beforeAll(async () => {
  [agency, tablet] = await Promise.all([createAgency(), openTablet()]);
  login = await agency.hire();
  await tablet.signIn(login);
  await tablet.account().sync.changeSettings({ autoSend: false });
});
beforeEach(async () => {
  project = await agency.publish({ id: `survey${++projects}`, pages: PAGES });
  tablet.network.set({});
  await tablet.update();
});
afterAll(() => Promise.all([tablet.close(), agency.host.db.terminate()]));

const host = (...args) => run([...args, "--firebase", "demo-fieldlark"]);
const sendData = () => tablet.account().sync.sending.sendData();
const unsent = () => tablet.account().interviews.overview.get().unsent;
const finish = (Q1) => tablet.interview(project, { Q1, Q2: "done" });
const store = (parts) => storeInterview(tablet.account(), { projectId: project.id, ...parts });
const userDocument = () => agency.host.db.doc(paths.user(tablet.account().session.userId));

/** One column of the export, by the answer to Q1. */
async function exported(column) {
  const folder = folderWith();
  expect(await host("export", project.id, "--out", folder)).toMatchObject({ exitCode: 0 });
  return Object.fromEntries(readCsv(folder, "interviews.csv").map((row) => [row.Q1, row[column]]));
}

test.each([
  ["deleted with all that lies under it", (doc) => doc.firestore.recursiveDelete(doc)],
  ["moved to another company", (doc) => doc.update({ company: "rival" })],
])(
  "a project that is %s still gets its interviews, and no other company can publish over them",
  async (_, act) => {
    await finish("finished");
    const paused = await tablet.interview(project, { Q1: "paused" });
    await act(agency.projectDocument(project));
    await tablet.update();
    const publishFor = (company) => host("publish", fileWith({ ...project, company }), "--yes");
    expect((await publishFor("third")).error).toContain("may still get interviews of");

    await tablet.resume(paused, { Q2: "later" });
    await sendData();
    expect(unsent()).toEqual([]);
    expect((await host("projects")).out).toMatch(new RegExp(`${project.id} +Test survey .* 2\\b`));
    expect(await host("status", project.id)).toMatchObject({ exitCode: 0 });
    expect(await exported("Q2")).toEqual({ finished: "done", paused: "later" });
    expect((await publishFor("rival")).error).toContain(
      `holds interviews of company "${agency.company}"`,
    );
  },
);

test("a project that was moved here from another company says so, on the device and to the host", async () => {
  const moved = await agency.publish({ id: "moved", pages: PAGES });
  await reserveId(agency.host.db, moved.id, { licensee: 1, company: "Rival" });
  expect((await tablet.update()).stop).toBeNull();
  expect(tablet.card(moved)).toMatchObject({ snapshot: null, problem: { kind: "id-taken" } });
  expect((await host("projects")).out).toMatch(new RegExp(`"${moved.id}" was moved .* "rival"`));
  await agency.projectDocument(moved).delete();
});

test("a large interview for an id that another company now has is held, and can be erased there", async () => {
  const projectId = `reused-${agency.company}`;
  await reserveId(agency.host.db, projectId, { licensee: 1, company: "Rival" });
  const values = { Q1: randomBytes(60_000).toString("base64") };
  const { id } = await store({ projectId, values, photos: [photoBytes(900)] });
  await sendData();
  const held = { id: holdingIdOf(agency, projectId) };
  expect([unsent(), (await agency.interviews(held)).map(valuesOf)]).toEqual([[], [values]]);
  expect(await agency.interviews({ id: projectId })).toEqual([]);

  expect(await host("erase", held.id, id, "--yes")).toMatchObject({ exitCode: 0 });
  await tablet.update();
  expect(await tablet.account().interviews.listSent(projectId, 1)).toEqual([]);
});

test("a deleted project's last interview is flagged, erased twice and removed from the export", async () => {
  const { contentHash } = tablet.card(project).snapshot;
  const { id } = await store({
    values: { Q1: "early" },
    contentHash,
    startedAt: Date.parse("2019-12-30"),
  });
  await agency.host.db.recursiveDelete(agency.projectDocument(project));
  await sendData();
  expect((await exported("quality_flags")).early).toContain("outside_field_period");

  const erase = () => host("erase", project.id, id, "--yes");
  expect([await erase(), await erase()]).toMatchObject([{ exitCode: 0 }, { exitCode: 0 }]);
  expect(await exported("Q1")).toEqual({});
});

test("Send data tries again after a refusal, and an update or a sign-in clears what it disproves", async () => {
  async function refusedWhile(change, undo) {
    await finish("yes");
    await userDocument().update(change);
    await sendData();
    await userDocument().update(undo);
    return unsent().map(({ cause }) => cause);
  }
  const disabled = [{ disabled: true }, { disabled: false }];
  expect(await refusedWhile(...disabled)).toEqual(["account-disabled"]);
  await sendData();
  expect(unsent()).toEqual([]);

  await refusedWhile(...disabled);
  await tablet.update();
  expect(await tablet.account().interviews.get(unsent()[0].id)).toMatchObject({
    state: "complete",
  });

  expect(await refusedWhile({ passwordVersion: 1 }, { passwordVersion: 2 })).toEqual([
    "lapsed",
    "lapsed",
  ]);
  await tablet.signIn(login);
  expect(unsent()).toMatchObject(Array(2).fill({ state: "complete", cause: null }));
  await sendData();
});

test("answers that are already on the server count as delivered, and their photo follows", async () => {
  const { id } = await store({ photos: [photoBytes(900)] });
  tablet.network.set({ fault: () => "lose_reply" });
  await sendData();
  await agency.host.db
    .doc(paths.interview(project.id, id))
    .update({ note: "Edited in the console" });

  tablet.network.set({});
  await sendData();
  expect(await tablet.account().interviews.get(id)).toMatchObject({
    state: "sent",
    media: [{ uploaded: true }],
  });
  expect(await agency.interviews(project)).toMatchObject([{ note: "Edited in the console" }]);
});

test("a large interview goes in parts, and carries on after a drop and a relaunch", async () => {
  const values = { Q1: randomBytes(300_000).toString("base64"), Q2: "Größe 🙂" };
  await store({ values });
  tablet.network.set({ fault: ({ url }) => (/offset=[1-9]/.test(url) ? "drop" : undefined) });
  await sendData();
  expect([unsent().length, await agency.interviews(project)]).toEqual([1, []]);

  await tablet.launch();
  tablet.network.set({});
  await sendData();
  expect(tablet.network.traffic().bytesUp).toBeLessThan(300_000);
  expect([unsent(), (await agency.interviews(project)).map(valuesOf)]).toEqual([[], [values]]);
});

test("deleting an interview whose answers arrived keeps its count, and sends a trace", async () => {
  const { id } = await store({ photos: [photoBytes(900)] });
  tablet.network.set({ fault: ({ url }) => (url.includes(":commit") ? undefined : "drop") });
  await sendData();
  const { sync, quotas } = tablet.account();
  await sync.storage.deleteUnsent(unsent()[0]);
  expect(quotas.progress(project.id).team.count).toBe(1);

  tablet.network.set({});
  await sendData();
  await quotas.refresh([project.id]);
  expect(quotas.progress(project.id).team.count).toBe(1);
  const traces = await agency.host.db.collection(paths.deletions(project.id)).get();
  expect(traces.docs.map((doc) => doc.data())).toMatchObject([{ id, outcome: "complete" }]);
});

test("an interview begun outside the field period, or after a known closure, is accepted and flagged", async () => {
  const { clock } = tablet.device;
  const { contentHash } = tablet.card(project).snapshot;
  const begin = (Q1, startedAt) => store({ values: { Q1 }, contentHash, startedAt });
  await closeProject(agency.host, project.id);
  await begin("unaware", clock.now());
  await tablet.update();
  await begin("aware", clock.now() + 60_000);
  await begin("early", Date.parse("2019-12-30"));
  await sendData();
  expect(await exported("quality_flags")).toEqual({
    unaware: expect.not.stringMatching(/closure|period/),
    aware: expect.stringContaining("after_closure"),
    early: expect.stringContaining("outside_field_period"),
  });

  await openProject(agency.host, project.id);
  await tablet.update();
  await begin("reopened", clock.now() + 60_000);
  await sendData();
  expect((await exported("quality_flags")).reopened).not.toContain("after_closure");
});

test("each account of a device has its own Send automatically", async () => {
  await tablet.signIn(await agency.hire("colleague"));
  expect(tablet.account().sync.settings.get().autoSend).toBe(true);
  await tablet.signIn(login);
  expect(tablet.account().sync.settings.get().autoSend).toBe(false);
});
