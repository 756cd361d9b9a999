import { FieldValue } from "firebase-admin/firestore";

import { startFileServer } from "@/dev/file-server";
import { createAgency } from "@/e2e/support/agency";
import { openProject, retireProject } from "@/host/fieldwork/published-projects";
import { publishProject } from "@/host/publish/publish-project";

import { openTablet, pageAsking } from "../../__tests__/tablet";
import { accountSyncedAt, projectSyncedAt } from "../sync-times";

let agency, tablet, web;
beforeEach(async () => {
  [agency, tablet, web] = await Promise.all([createAgency(), openTablet(), startFileServer()]);
  await tablet.signIn(await agency.hire("anna"));
});
afterEach(() => Promise.all([tablet.close(), web.close()]));

const publish = (id, parts = {}) =>
  agency.publish({ id, title: id, pages: [pageAsking("Q1")], ...parts });
const edit = (project, changes) => agency.projectDocument(project).update(changes);
const changesIn = ({ projects }) =>
  Object.fromEntries(projects.map(({ title, outcome }) => [title, outcome?.change]));

/** Updates, and also gives the titles of the questionnaires that were asked for. */
async function watchedUpdate({ dropping = undefined } = {}) {
  const fetched = new Set();
  tablet.network.set({
    fault({ url }) {
      const title = /projectContent\?projectId=(\w+)/.exec(url)?.[1];
      if (title) fetched.add(title);
      return dropping && url.includes(dropping) ? "drop" : undefined;
    },
  });
  const ended = await tablet.update();
  return { stop: ended.stop, changes: changesIn(ended), fetched: [...fetched].sort() };
}

test("only what is open and has changed is fetched, and nothing unchanged is written", async () => {
  const pages = [pageAsking("Q1", [web.put("a.jpg", "a")])];
  const [a, b] = await Promise.all([
    publish("a"),
    publish("b", { pages }),
    publish("old", { status: "closed" }),
  ]);
  await edit(a, { status: FieldValue.delete() });
  expect(await watchedUpdate()).toEqual({
    stop: null,
    changes: { a: "new", b: "new" },
    fetched: ["a", "b"],
  });

  const setItem = jest.spyOn(tablet.device.store, "setItem");
  const writeText = jest.spyOn(tablet.device.files, "writeText");
  expect((await watchedUpdate()).changes).toEqual({ a: "unchanged", b: "unchanged" });
  expect(tablet.network.traffic().requests).toBe(2);
  expect(setItem.mock.calls.filter(([key]) => key.includes("/projects"))).toEqual([]);
  expect(writeText).not.toHaveBeenCalled();

  await Promise.all([edit(a, { pages: [pageAsking("Q2")] }), edit(b, { status: "closed" })]);
  expect(await watchedUpdate()).toMatchObject({
    changes: { a: "updated", b: "closed" },
    fetched: ["a"],
  });

  const { id } = tablet.card(a).snapshot;
  const { scope, projects } = tablet.account();
  await tablet.device.files.writeText(scope.path(`snapshots/${id}/questionnaire.json`), "{");
  await expect(projects.openVersion(id)).rejects.toThrow("cannot be read");
  expect((await watchedUpdate()).fetched).toEqual(["a"]);
  expect((await projects.openVersion(id)).project.title).toBe("a");
});

test("what has arrived survives a drop, and a change is reported until it has been seen", async () => {
  const [closing, gone] = await Promise.all([publish("closing"), publish("gone")]);
  await tablet.update();
  await Promise.all([
    edit(closing, { status: "closed" }),
    agency.projectDocument(gone).delete(),
    publish("whole"),
    publish("dropped"),
    publish("waiting", { pages: [pageAsking("Q1", [web.url("late.jpg")])] }),
  ]);
  expect((await watchedUpdate({ dropping: "=dropped" })).stop).toBe("connection");

  web.put("late.jpg", "picture");
  await tablet.launch();
  expect(await watchedUpdate()).toEqual({
    stop: null,
    changes: { closing: "closed", gone: "withdrawn", whole: "new", dropped: "new", waiting: "new" },
    fetched: ["dropped"],
  });
  expect(await tablet.stored("downloads/questionnaires")).toEqual([]);

  await edit(closing, { status: "open" });
  await tablet.account().updates.run({ automatic: true });
  expect(changesIn(await tablet.update())).toMatchObject({
    closing: "reopened",
    whole: "unchanged",
  });
  expect(Object.values(changesIn(await tablet.update()))).toEqual(Array(4).fill("unchanged"));
});

test("a time of sync is a time of success", async () => {
  const project = await publish("a", { pages: [pageAsking("Q1", [web.url("a.jpg")])] });
  function syncedAt() {
    const { cards, times } = tablet.state().projects;
    return [projectSyncedAt(tablet.card(project), times), accountSyncedAt(cards, times)];
  }
  await tablet.update();
  expect(syncedAt()).toEqual([0, 0]);

  web.put("a.jpg", "picture");
  await tablet.update();
  const [succeeded] = syncedAt();
  await watchedUpdate({ dropping: "projectProgress" });
  await publish("a", { pages: [pageAsking("Q1", [web.url("b.jpg")])] });
  await watchedUpdate();
  expect(syncedAt()).toEqual([succeeded, succeeded]);

  web.put("b.jpg", "picture");
  await tablet.update();
  expect(Math.min(...syncedAt())).toBeGreaterThan(succeeded);
});

test("someone who is taken off finishes and sends what they began, and retiring empties the device", async () => {
  const pages = [pageAsking("Q1"), pageAsking("Q2")];
  const [mine, finished] = await Promise.all([
    publish("mine", { pages, interviewers: ["anna"] }),
    publish("finished"),
  ]);
  await tablet.update();
  const id = await tablet.interview(mine, { Q1: "begun" });

  await Promise.all([
    publish("mine", { pages, interviewers: ["ben"] }),
    retireProject(agency.host, finished.id),
  ]);
  expect(changesIn(await tablet.update())).toEqual({ mine: "withdrawn", finished: "withdrawn" });
  await tablet.resume(id, { Q2: "finished" });
  await tablet.send();
  expect(await agency.interviews(mine)).toHaveLength(1);

  await tablet.update();
  expect(tablet.state().projects.cards).toEqual([]);
  expect(await tablet.stored("snapshots")).toHaveLength(1);
  await openProject(agency.host, finished.id);
  expect(changesIn(await tablet.update())).toEqual({ finished: "new" });
});

test("a note changes no project document, and stays until it is read", async () => {
  const definition = await publish("a");
  const publishNote = (note) => publishProject(agency.host, { definition, folder: ".", note });
  const unread = () => tablet.card(definition).unreadNotes.map(({ text }) => text);
  const document = (await agency.projectDocument(definition).get()).data();
  await publishNote("Before this device");
  await publishNote("Welcome");
  await tablet.update();
  await publishNote("Use the north gate");

  expect(await watchedUpdate()).toMatchObject({ changes: { a: "updated" } });
  expect(unread()).toEqual(["Welcome", "Use the north gate"]);
  expect((await agency.projectDocument(definition).get()).data()).toEqual(document);

  await tablet.account().projects.markNoteRead(definition.id, tablet.card(definition).lastNoteAt);
  await tablet.launch();
  await tablet.update();
  expect(unread()).toEqual(["Welcome"]);
  await expect(publishNote("x".repeat(1001))).rejects.toThrow("the limit is 1000");
});
