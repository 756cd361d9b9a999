import { GeoPoint, Timestamp } from "firebase-admin/firestore";

import { startFileServer } from "@/dev/file-server";
import { createAgency } from "@/e2e/support/agency";

import { openTablet, pageAsking } from "../../__tests__/tablet";

let agency, tablet, web;
beforeEach(async () => {
  [agency, tablet, web] = await Promise.all([createAgency(), openTablet(), startFileServer()]);
  await tablet.signIn(await agency.hire());
});
afterEach(() => Promise.all([tablet.close(), web.close()]));

const publish = (id, parts = {}) =>
  agency.publish({ id, title: id, pages: [pageAsking("Q1")], ...parts });
const edit = (project, changes) => agency.projectDocument(project).update(changes);
const changesIn = ({ projects }) =>
  Object.fromEntries(projects.map(({ title, outcome }) => [title, outcome.change]));

test("it says what became of each project", async () => {
  const names = ["broken", "closing", "edited", "future", "gone", "same", "typed"];
  const [broken, closing, edited, future, gone, , typed] = await Promise.all(
    names.map((id) => publish(id)),
  );
  expect(Object.values(changesIn(await tablet.update()))).toEqual(names.map(() => "new"));

  await Promise.all([
    edit(broken, { fieldEnd: "2030-01-31", pages: [{ ...pageAsking("Q1"), showIf: "Q33 = 1" }] }),
    edit(closing, { status: "Closed", pages: "broken" }),
    edit(edited, { pages: [pageAsking("Q2")] }),
    edit(future, {
      pages: [{ id: "p", questions: [{ id: "Q1", type: "eye_tracking", text: "?" }] }],
    }),
    agency.projectDocument(gone).delete(),
    edit(typed, { fieldEnd: Timestamp.fromDate(new Date(2031, 2, 28, 12)) }),
  ]);
  expect(changesIn(await tablet.update())).toEqual({
    broken: "failed",
    closing: "closed",
    edited: "updated",
    future: "failed",
    gone: "withdrawn",
    same: "unchanged",
    typed: "updated",
  });

  await tablet.launch();
  expect(tablet.card(gone)).toBeUndefined();
  expect(tablet.card(typed).terms.fieldEnd).toBe("2031-03-28");
  expect(tablet.card(closing).terms.status).toBe("closed");
  expect(tablet.card(broken).terms.fieldEnd).toBe("2030-01-31");
  expect(tablet.card(broken).problem.firstError).toContain("Q33 does not exist");
  expect(tablet.card(future).problem).toEqual({ kind: "needs-newer-app" });
  await tablet.interview(future, { Q1: "the last good version still runs" });
  expect(tablet.state().interviews.unsent).toMatchObject([{ state: "complete" }]);
});

test("no kind of value that the console offers breaks more than its own project", async () => {
  const [odd] = await Promise.all([publish("odd"), publish("plain")]);
  await edit(odd, {
    title: agency.projectDocument(odd),
    theme: new GeoPoint(52, 13),
    quotaTarget: NaN,
    quotas: [Buffer.from("bytes"), null, { id: 7 }],
    pages: Timestamp.now(),
  });
  expect(changesIn(await tablet.update())).toEqual({ [odd.id]: "failed", plain: "new" });
  expect(tablet.card(odd).problem.kind).toBe("invalid");
});

test("an update that fails before its whole list has arrived leaves every project as it was", async () => {
  await Promise.all([publish("a"), publish("b")]);
  await tablet.update();
  const before = tablet.state().projects.cards;

  for (const fault of [() => "drop", () => "login_page", () => "cut_reply"]) {
    tablet.network.set({ fault });
    expect((await tablet.update()).stop).toBe("connection");
  }
  tablet.network.set({ fault: () => "hang" });
  await tablet.launch({ deadlineMs: 200 });
  expect((await tablet.update()).stop).toBe("timeout");
  expect(tablet.state().projects.cards).toEqual(before);
});

test("field period and targets apply even when the new files fail", async () => {
  const quotas = (target) => [{ id: "all", when: "answered(Q1)", target }];
  const project = await publish("survey", { quotaTarget: 100, quotas: quotas(50) });
  await tablet.update();

  const terms = { fieldEnd: "2030-01-31", quotaTarget: 80 };
  const poster = web.url("poster.jpg");
  await publish("survey", { ...terms, quotas: quotas(40), pages: [pageAsking("Q1", [poster])] });
  await tablet.update();
  expect(tablet.card(project)).toMatchObject({
    terms: { ...terms, quotas: [{ target: 40 }] },
    snapshot: { version: 1 },
    problem: { kind: "file", ref: poster, trouble: "missing" },
  });
});

test("a file that could not be checked is reported, but leaves no warning on a whole project", async () => {
  const project = await publish("survey", { pages: [pageAsking("Q1", [web.put("a.jpg", "a")])] });
  await tablet.update();
  web.set(() => "drop");
  expect(changesIn(await tablet.update())).toEqual({ survey: "failed" });
  expect(tablet.card(project)).toMatchObject({ problem: null, snapshot: { version: 1 } });
});

test("a project that is edited after the list arrives as it was archived, and a deleted one does not", async () => {
  const [edited, deleted] = await Promise.all([publish("edited"), publish("deleted")]);
  tablet.network.set({
    async fault({ url }) {
      if (url.includes(edited.id)) await edit(edited, { pages: [pageAsking("Q2")] });
      if (url.includes(deleted.id)) await agency.projectDocument(deleted).delete();
    },
  });
  expect(changesIn(await tablet.update())).toEqual({ edited: "new", deleted: "failed" });
  const archive = agency.projectDocument(edited).collection("archive");
  const copy = await archive.doc(tablet.card(edited).snapshot.contentHash).get();
  expect(copy.get("pages")).toEqual([pageAsking("Q2")]);
  expect(changesIn(await tablet.update())).toEqual({ edited: "unchanged", deleted: "withdrawn" });
});

test("a card carries the client's colours and logo", async () => {
  const colours = { primaryColor: "#003366", backgroundColor: "#ffffff" };
  const project = await publish("a", { theme: { ...colours, logoUrl: web.put("a.jpg", "logo") } });
  await tablet.update();
  const { snapshot } = tablet.card(project);
  expect(snapshot).toMatchObject(colours);
  expect(await tablet.device.files.readText(snapshot.logoPath)).toBe("logo");
});

test("a font that fails is said to be missing, is fetched later, and is then kept", async () => {
  await publish("survey", { theme: { fontUrl: web.url("brand.ttf") } });
  const outcome = async () => (await tablet.update()).projects[0].outcome;
  expect(await outcome()).toMatchObject({ change: "new", fontMissing: true });

  web.put("brand.ttf", "\0\x01\0\0 font", { contentType: "font/ttf" });
  expect(await outcome()).toMatchObject({ change: "updated", fontMissing: false });
  web.set(() => ({ status: 404 }));
  expect(await outcome()).toMatchObject({ change: "unchanged", fontMissing: false });
});

test("a withdrawn project stays, closed, until its work has been sent", async () => {
  const project = await publish("survey");
  await tablet.update();
  const id = await tablet.interview(project, { Q1: "yes" });
  await edit(project, { company: "another agency" });

  const [{ outcome }] = (await tablet.update()).projects;
  expect(outcome).toMatchObject({ change: "withdrawn", unsentCount: 1 });
  await tablet.update();
  expect(tablet.card(project)).toMatchObject({ withdrawn: true, terms: { status: "closed" } });
  await tablet.send();
  expect(await tablet.account().interviews.get(id)).toMatchObject({ state: "sent" });

  await edit(project, { company: agency.company });
  expect(changesIn(await tablet.update())).toEqual({ survey: "reopened" });
});

test("quota progress holds a colleague's interviews and ours, each once", async () => {
  const project = await publish("survey", {
    quotas: [{ id: "fans", when: 'Q1 = "yes"', target: 3, interviewerTarget: 3 }],
  });
  const colleague = await openTablet();
  await colleague.signIn(await agency.hire("colleague"));
  await colleague.update();
  await colleague.interview(project, { Q1: "yes" });
  await colleague.send();
  await colleague.close();

  await tablet.update();
  await tablet.interview(project, { Q1: "yes" });
  await tablet.interview(project, { Q1: "no" });
  const progress = () => tablet.account().quotas.progress(project.id);
  const expected = {
    team: { count: 3 },
    own: { count: 2 },
    cells: [{ team: { count: 2 }, own: { count: 1 } }],
  };
  expect(progress()).toMatchObject({ ...expected, newer: 2 });

  tablet.network.set({ fault: ({ url }) => (url.includes(":commit") ? "lose_reply" : undefined) });
  await tablet.send();
  await tablet.update();
  expect(tablet.state().interviews.unsent).toHaveLength(2);
  expect(progress()).toMatchObject(expected);
  expect(progress().newer).toBeLessThan(2);

  tablet.network.set({
    fault: ({ url }) => (url.includes("projectProgress") ? "drop" : undefined),
  });
  await tablet.interview(project, { Q1: "yes" });
  await tablet.send();
  await tablet.account().interviews.purgeSent();
  await tablet.launch();
  expect(tablet.state().interviews.unsent).toEqual([]);
  expect(progress()).toMatchObject({ team: { count: 4 }, own: { count: 3 }, fullCells: ["fans"] });
});
