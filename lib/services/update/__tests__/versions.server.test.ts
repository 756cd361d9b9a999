import { httpsCallable } from "firebase/functions";
import { readFileSync, writeFileSync } from "node:fs";
import path from "node:path";

import { startFileServer } from "@/dev/file-server";
import { ROOT } from "@/dev/tools/environment";
import { createAgency, valuesOf } from "@/e2e/support/agency";
import { cancelUpdate } from "@/store/projects.thunks";

import { openTablet, pageAsking } from "../../__tests__/tablet";

let agency, tablet, web;
beforeEach(async () => {
  [agency, tablet, web] = await Promise.all([createAgency(), openTablet(), startFileServer()]);
  await tablet.signIn(await agency.hire());
});
afterEach(() => Promise.all([tablet.close(), web.close()]));

const current = (project) => tablet.card(project).snapshot;
const fetched = () =>
  web.traffic().requests.flatMap(({ method, name }) => (method === "GET" ? name : []));

function publishWith(files, pages) {
  const { folder } = tablet.device;
  Object.entries(files).forEach(([name, bytes]) => writeFileSync(path.join(folder, name), bytes));
  return agency.publish({ pages }, folder);
}

test("after a drop in the second of three stimuli, the old version runs until the new one is whole", async () => {
  const old = web.put("old.jpg", "old");
  const project = await agency.publish({ pages: [pageAsking("Q1", [old])] });
  await tablet.update();

  const refs = ["1", "2", "3"].map((name) => web.put(name, name.repeat(5000)));
  await agency.publish({ pages: [pageAsking("Q1", refs)] });
  web.set(({ method, name, headers }) => {
    if (method === "GET" && name === "2")
      return headers.range === "bytes=0-" ? { after: 2000, end: "drop" } : "drop";
  });
  await tablet.update();
  await tablet.launch();
  expect(tablet.card(project).problem).toMatchObject({ ref: refs[1], trouble: "connection" });
  expect(current(project).version).toBe(1);
  expect(String(await tablet.stimulus(current(project).id, old))).toBe("old");

  web.set();
  await tablet.update();
  expect(tablet.card(project)).toMatchObject({ problem: null, snapshot: { version: 2 } });
  expect(fetched()).toEqual(["2"]);
  expect(String(await tablet.stimulus(current(project).id, refs[1]))).toBe("2".repeat(5000));
});

test("an upright film arrives with its displayed shape, which is no part of the questionnaire", async () => {
  const film = readFileSync(path.join(ROOT, "dev/fixtures/upright-film.mp4"));
  const files = { "upright.mp4": film, "broken.mp4": "no film" };
  const project = await publishWith(files, [pageAsking("Q1", Object.keys(files))]);
  await tablet.update();

  const version = await tablet.account().projects.openVersion(current(project).id);
  expect(version.filmShapes).toEqual({ "upright.mp4": 36 / 64 });
  expect(JSON.stringify(version.project)).not.toContain(String(36 / 64));
});

test("a cancelled first download leaves no project, and nothing that arrived is fetched again", async () => {
  const refs = [web.put("quick", "q"), web.put("slow", "s".repeat(5000))];
  const project = await agency.publish({ pages: [pageAsking("Q1", refs)] });
  web.set(({ name }) => name === "slow" && { after: 2000, end: "hang" });
  const { state } = tablet.account().updates;
  const stop = state.subscribe(() => {
    const download = state.get().projects[0]?.download;
    if (download?.filesDone === 1 && download.bytesDone === 2001) tablet.dispatch(cancelUpdate());
  });
  const cancelled = await tablet.update();
  stop();
  expect(cancelled).toMatchObject({
    stop: "cancelled",
    projects: [{ outcome: null, download: { filesTotal: 2, bytesTotal: 5001 } }],
  });
  expect(tablet.card(project)).toBeUndefined();

  web.set();
  await tablet.launch();
  await tablet.update();
  expect(current(project).version).toBe(1);
  expect(web.traffic().bytes).toBe(3000);
});

test("an interview paused on a page that version 2 deletes is finished and sent as version 1", async () => {
  const project = await agency.publish({ pages: ["Q1", "Q2", "Q3"].map((id) => pageAsking(id)) });
  await tablet.update();
  const { contentHash } = current(project);
  const id = await tablet.interview(project, { Q1: "one" });

  await agency.publish({ pages: [pageAsking("Q1"), pageAsking("Q3")] });
  await tablet.launch();
  await tablet.update();
  expect(current(project).version).toBe(2);
  await tablet.resume(id, { Q2: "two", Q3: "three" });
  await tablet.send();

  const [sent] = await agency.interviews(project);
  expect(sent).toMatchObject({ projectVersion: 1, contentHash });
  expect(valuesOf(sent)).toEqual({ Q1: "one", Q2: "two", Q3: "three" });
});

test("after a remount, a paused interview outlives version 2 and waiting ones are sent", async () => {
  const project = await agency.publish({ pages: [pageAsking("Q1"), pageAsking("Q2")] });
  await tablet.update();
  const beforeRemount = tablet.account();
  await tablet.remount();
  const id = await tablet.interview(project, { Q1: "paused" });
  for (let count = 0; count < 5; count++) await tablet.interview(project, { Q1: "a", Q2: "b" });

  await agency.publish({ pages: ["Q1", "Q2", "Q3"].map((id) => pageAsking(id)) });
  await beforeRemount.updates.run({ automatic: true });
  await tablet.resume(id, { Q2: "resumed" });
  await beforeRemount.sync.sending.retry();

  expect(current(project).version).toBe(2);
  expect(await agency.interviews(project)).toHaveLength(6);
});

test("an interview keeps its stimuli when files change under the same names, until it is deleted", async () => {
  const poster = web.put("poster.jpg", "summer poster");
  const pages = [pageAsking("Q1", [poster, "pack.jpg"])];
  const project = await publishWith({ "pack.jpg": "summer pack" }, pages);
  await tablet.update();
  const first = current(project).id;
  const id = await tablet.interview(project, {});

  web.put("poster.jpg", "winter poster");
  await tablet.launch();
  await tablet.update();
  expect(current(project).version).toBe(1);
  await publishWith({ "pack.jpg": "winter pack" }, pages);
  await tablet.update();

  const seenIn = async (snapshot) =>
    `${await tablet.stimulus(snapshot, poster)}, ${await tablet.stimulus(snapshot, "pack.jpg")}`;
  expect(await seenIn(first)).toBe("summer poster, summer pack");
  expect(await seenIn(current(project).id)).toBe("winter poster, winter pack");
  expect(await tablet.stored("snapshots")).toHaveLength(2);
  expect(web.traffic().requests.filter(({ headers }) => headers.authorization)).toEqual([]);

  await tablet.account().interviews.remove(id);
  await tablet.account().updates.cleanUp();
  expect(await tablet.stored("snapshots")).toEqual([current(project).id]);
  expect(await tablet.stored("stimuli")).toHaveLength(2);

  await agency.projectDocument(project).delete();
  await tablet.launch();
  await tablet.update();
  expect([await tablet.stored("snapshots"), await tablet.stored("stimuli")]).toEqual([[], []]);
});

test("nothing is cleaned up while a record is unreadable", async () => {
  const project = await agency.publish({ pages: [pageAsking("Q1", [web.put("a", "a")])] });
  await tablet.update();
  const id = await tablet.interview(project, {});
  const { values } = tablet.device.store;
  const damage = (ending) =>
    values.set(
      [...values.keys()].find((key) => key.endsWith(ending)),
      '{"formatVer',
    );

  damage(`/projects/${project.id}`);
  await tablet.launch();
  await tablet.account().updates.cleanUp();
  damage(id);
  await agency.publish({ pages: [pageAsking("Q1")] });
  await tablet.launch();
  await tablet.update();
  expect(current(project).version).toBe(2);
  expect(await tablet.stored("snapshots")).toHaveLength(2);
  expect(await tablet.stored("stimuli")).toHaveLength(1);
});

test("a published file resumes after a cut, is checked, and is not fetched again", async () => {
  const video = Buffer.from(Uint32Array.from({ length: 100_000 }, (_, index) => index).buffer);
  const project = await publishWith({ "spot.jpg": video }, [pageAsking("Q1", ["spot.jpg"])]);
  let requests = 0;
  tablet.network.set({
    fault: ({ url }) => (url.includes("projectFile") && ++requests === 1 ? "cut_reply" : undefined),
  });
  const { files } = tablet.device;
  const { append } = files;
  files.append = (file, bytes) => append(file, bytes.fill(7, 0, 1));
  await tablet.update();
  expect(tablet.card(project)).toMatchObject({ snapshot: null, problem: { trouble: "damaged" } });

  files.append = append;
  requests = 0;
  await tablet.update();
  await tablet.update();
  expect((await tablet.stimulus(current(project).id, "spot.jpg")).equals(video)).toBe(true);
  expect(requests).toBe(2);
});

test("a disk that fills up while the new version is written leaves the old one whole", async () => {
  const project = await agency.publish({ pages: [pageAsking("Q1")] });
  await tablet.update();
  await agency.publish({ pages: [pageAsking("Q1"), pageAsking("Q2")] });

  const { files } = tablet.device;
  const { writeText } = files;
  files.writeText = async (file, text) => {
    await writeText(file, text.slice(0, 100));
    if (text.length > 100) throw new Error("No space left on device");
  };
  await tablet.update();
  expect(tablet.card(project)).toMatchObject({
    problem: { kind: "not-saved" },
    snapshot: { version: 1 },
  });

  files.writeText = writeText;
  await tablet.update();
  const { project: opened } = await tablet.account().projects.openVersion(current(project).id);
  expect(opened.pages).toHaveLength(2);
});

test("a version with a long code that the console stored as a number reaches no device", async () => {
  const pagesWith = (code) => [
    {
      id: "p",
      questions: [{ id: "Q", type: "single", text: "?", options: [{ code, label: "A" }] }],
    },
  ];
  const project = await agency.publish({ pages: pagesWith(1) });
  await tablet.update();
  async function typeInConsole(code) {
    await agency.projectDocument(project).update({ pages: pagesWith(code) });
    await tablet.update();
    const { projects, backend } = tablet.account();
    const { pages } = (await projects.openVersion(current(project).id)).project;
    const request = { projects: [{ projectId: project.id, unconfirmedIds: [] }] };
    const { data } = await httpsCallable(backend.functions, "projectProgress")(request);
    return {
      code: pages[0].questions[0].options[0].code,
      error: tablet.card(project).problem?.firstError,
      // App 1.0 takes a questionnaire only if it is told its hash.
      reachesFirstRelease: data.projects[0].contentHash !== null,
    };
  }

  expect(await typeInConsole(BigInt("340123450000000017"))).toEqual({
    code: "1",
    error: expect.stringMatching(/question Q, .*code: a number of 16 or more digits/),
    reachesFirstRelease: false,
  });
  expect(await typeInConsole("340123450000000017")).toEqual({
    code: "340123450000000017",
    reachesFirstRelease: true,
  });
});
