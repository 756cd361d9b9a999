import { initializeTestEnvironment } from "@firebase/rules-unit-testing";
import {
  collection,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  setLogLevel,
  where,
} from "firebase/firestore";
import { FieldValue } from "firebase-admin/firestore";

import { EMULATOR_PROJECT_ID, EMULATORS } from "@/dev/emulator-settings";
import { createAgency } from "@/e2e/support/agency";
import { folderWith } from "@/host/__tests__/support";
import { openProject, retireProject } from "@/host/fieldwork/published-projects";
import { requireOwnId } from "@/host/publish/require-own-id";
import { paths } from "@/lib/protocol/paths";
import { projectFileQuery } from "@/lib/protocol/project-file";
import { restoreArchive } from "@/server/archive";

import { interviewBy, isAllowed } from "./rules-world";
import { call, functionUrl, host, signedInUser, unique } from "./support";

const pages = [
  { id: "p", questions: [{ id: "Q1", type: "open", text: "?", mediaRefs: ["a.jpg"] }] },
];
const folder = folderWith({ "a.jpg": "picture" });
const ALL = ["read", "list", "download", "file", "counts", "send"];

let environment, agency, anna, ben, carl;
beforeAll(async () => {
  setLogLevel("silent");
  environment = await initializeTestEnvironment({
    projectId: EMULATOR_PROJECT_ID,
    firestore: { host: EMULATORS.host, port: EMULATORS.firestorePort },
  });
  agency = await createAgency();
  [anna, ben, carl] = await Promise.all(["Anna", "Ben", "Carl"].map((name) => hire(name)));
});
afterAll(() => environment.cleanup());

async function hire(userName, employer = agency.company) {
  const user = await signedInUser({ licensee: agency.licensee, company: employer, userName });
  const { licensee, company, passwordVersion } = await host.auth.verifyIdToken(user.idToken);
  const claims = { licensee, company, passwordVersion };
  return { ...user, db: environment.authenticatedContext(user.userId, claims).firestore() };
}

async function publish(parts) {
  const project = await agency.publish({ id: unique("survey"), pages, ...parts }, folder);
  const { files } = (await agency.projectDocument(project).get()).data();
  return { id: project.id, sha256: files[0].sha256 };
}

const get = async ({ idToken }, address) =>
  (await fetch(address, { headers: { Authorization: `Bearer ${idToken}` } })).ok;
const download = (user, { id }) => get(user, `${functionUrl("projectContent")}?projectId=${id}`);
const progress = (user, { id }) =>
  call("projectProgress", { projects: [{ projectId: id, unconfirmedIds: [] }] }, user.idToken);

/** What the rules and the functions let this user do with the project. */
async function rightsOf(user, project) {
  const { id: projectId, sha256 } = project;
  const interview = interviewBy(user.userId, unique("interview"), { projectId });
  const listed = await call("listProjects", { deviceId: "d", held: [] }, user.idToken);
  const rights = {
    read: await isAllowed(getDoc(doc(user.db, paths.project(projectId)))),
    list: listed.result.changed.some(({ id }) => id === projectId),
    download: await download(user, project),
    file: await get(user, functionUrl("projectFile") + projectFileQuery(projectId, sha256)),
    counts: (await progress(user, project)).result.projects.length > 0,
    send: await isAllowed(
      setDoc(doc(user.db, paths.interview(projectId, interview.id)), interview),
    ),
  };
  return ALL.filter((right) => rights[right]);
}

const queryOn = (field, { db }) =>
  getDocs(
    query(
      collection(db, paths.projects),
      where("licensee", "==", agency.licensee),
      where(field, "in", [agency.company]),
    ),
  );
const listedByFirstRelease = async (user) =>
  (await queryOn("company", user)).docs.map(({ id }) => id);

test("an assigned user may do everything, a colleague nothing, and a removed user only send", async () => {
  const project = await publish({ interviewers: [" ANNA", "carl"] });
  await download(carl, project);
  await publish({ id: project.id, interviewers: ["Anna"] });

  expect(await rightsOf(anna, project)).toEqual(ALL);
  expect(await rightsOf(ben, project)).toEqual([]);
  expect(await rightsOf(carl, project)).toEqual(["send"]);
  expect((await agency.projectDocument(project).get()).get("version")).toBe(1);

  await host.db.recursiveDelete(agency.projectDocument(project));
  expect(await rightsOf(anna, project)).toEqual(["send"]);
  expect(await rightsOf(ben, project)).toEqual([]);
});

test("app 1.0 lists the rest, loses a retired project, and can still send for it", async () => {
  const [shared, restricted] = await Promise.all([
    publish({}),
    publish({ interviewers: ["anna"] }),
  ]);
  expect(await listedByFirstRelease(ben)).toContain(shared.id);
  expect(await listedByFirstRelease(ben)).not.toContain(restricted.id);
  expect(await isAllowed(queryOn("restrictedCompany", ben))).toBe(false);

  await progress(ben, shared);
  await Promise.all([shared, restricted].map(({ id }) => retireProject(host, id)));
  expect(await listedByFirstRelease(ben)).not.toContain(shared.id);
  expect(await rightsOf(ben, shared)).toEqual(["send"]);
  expect(await rightsOf(carl, shared)).toEqual([]);

  await Promise.all([shared, restricted].map(({ id }) => openProject(host, id)));
  expect(await listedByFirstRelease(ben)).toEqual([shared.id]);
});

test("interviewers added in the console hold in every function, and break no query", async () => {
  const project = await publish({});
  await agency.projectDocument(project).update({ interviewers: ["Anna"] });
  expect(await rightsOf(anna, project)).toEqual(ALL);
  expect(await rightsOf(ben, project)).toEqual([]);
  expect(await isAllowed(queryOn("company", ben))).toBe(true);
});

test("a company to which a fielded project is moved gets no counts, and cannot send for it", async () => {
  const company = unique("rival");
  const [rival, fielded, unused] = await Promise.all([
    hire("Rita", company),
    publish({}),
    publish({}),
  ]);
  await download(anna, fielded);
  for (const project of [fielded, unused])
    await agency.projectDocument(project).update({ company });

  expect(await rightsOf(rival, fielded)).toEqual(["read", "list", "file"]);
  expect(await rightsOf(rival, unused)).toEqual(ALL);
  await publish({ id: fielded.id });
  expect(await rightsOf(ben, fielded)).toEqual(ALL);
});

test("nor does it inherit what was sent to server 1.0, though it can send what it began then", async () => {
  const company = unique("rival");
  const [rival, project] = await Promise.all([hire("Rita", company), publish({})]);
  await host.db.doc(paths.interview(project.id, "earlier")).set({ interviewerId: anna.userId });
  await agency.projectDocument(project).update({ company });

  const moved = { id: project.id, licensee: agency.licensee, company };
  await expect(requireOwnId(host, moved, moved)).rejects.toThrow(agency.company);
  expect(await rightsOf(rival, project)).toEqual(["read", "list", "file", "send"]);
  // That interview shows that its fieldwork was under way.
  expect(await rightsOf(rival, project)).toEqual(ALL);
});

test("work that a project cannot take is held for the sender's company alone, and opens nothing", async () => {
  const rival = await hire("Rita", unique("rival"));
  const id = `${unique("gone")}-${agency.company}`;
  const write = ({ db, userId }, projectId) =>
    isAllowed(
      setDoc(
        doc(db, paths.interview(projectId, userId)),
        interviewBy(userId, userId, { projectId }),
      ),
    );
  async function holdingIdFor({ idToken }, projectId = id) {
    const query = new URLSearchParams({ projectId, collection: "interviews", id: "i" });
    const headers = { Authorization: `Bearer ${idToken}` };
    const reply = await fetch(`${functionUrl("uploadMedia")}?${query}`, { headers });
    return (await reply.json()).holdingId;
  }
  const [ours, bens, theirs] = await Promise.all([anna, ben, rival].map((it) => holdingIdFor(it)));
  expect(bens).toBe(ours);
  expect([theirs, await holdingIdFor(rival, ours)]).not.toContain(ours);
  expect({
    own: [await write(anna, ours), await write(ben, ours), await write(rival, theirs)],
    others: [await write(rival, ours), await write(anna, theirs)],
    project: [await write(anna, id), await write(rival, id)],
    read: await isAllowed(getDoc(doc(anna.db, paths.interview(ours, anna.userId)))),
  }).toEqual({
    own: [true, true, true],
    others: [false, false],
    project: [false, false],
    read: false,
  });

  const project = await publish({ id, interviewers: ["anna"] });
  const senders = async (id) => (await agency.interviews({ id })).map((it) => it.interviewerId);
  expect(await Promise.all([id, ours, theirs].map(senders))).toEqual(
    [anna, ben, rival].map(({ userId }) => [userId]),
  );
  expect(await rightsOf(rival, project)).toEqual([]);
  expect([await holdingIdFor(anna), await write(anna, id)]).toEqual([undefined, true]);
  await expect(requireOwnId(host, undefined, { ...agency, id: theirs })).rejects.toThrow(
    "reserved",
  );
});

test("accounts of release 1.0 get grants for the projects that it gave their company", async () => {
  const [deleted, restricted] = await Promise.all([publish({}), publish({})]);
  const archive = host.db.collection(paths.archive(deleted.id));
  await archive.doc("earlier").set({ archive: { fielded: true } });
  await Promise.all([deleted, restricted].map((project) => progress(anna, project)));
  for (const { userId } of [ben, carl]) {
    await host.db.doc(paths.user(userId)).update({ hasGrants: FieldValue.delete() });
  }

  await host.db.recursiveDelete(agency.projectDocument(deleted));
  expect(await rightsOf(ben, deleted)).toEqual(["send"]);
  await restoreArchive(host.db, deleted.id);
  expect((await archive.doc("earlier").get()).exists).toBe(true);

  await host.db.recursiveDelete(host.db.collection(paths.spareCopies(restricted.id)));
  await publish({ id: restricted.id, interviewers: ["anna"] });
  expect((await host.db.doc(paths.grant(carl.userId, restricted.id)).get()).exists).toBe(true);
});
