import { readdirSync, readFileSync, statSync } from "node:fs";
import path from "node:path";

import { EMULATOR_PROJECT_ID } from "@/dev/emulator-settings";
import { createAgency } from "@/e2e/support/agency";
import { fileWith, folderWith, readCsv, run } from "@/host/__tests__/support";
import { visitOutcomes } from "@/lib/engine/assignments/visit-outcomes";

import { openTablet } from "../../__tests__/tablet";

const yesOrNo = [
  { code: "1", label: "Yes" },
  { code: "2", label: "No", end: "no_consent" },
];
const SURVEY = {
  assignments: { fields: { chain: "text" }, only: true },
  location: { maxDistanceM: 200 },
  selfCompletion: {},
  variables: [
    { id: "GREETING", value: "concat('Dear ', assignment.label)" },
    { id: "WEIGHTED", value: "if(assignment.chain = 'North', 2 * N, N)" },
  ],
  pages: [
    {
      id: "consent",
      questions: [{ id: "OK", type: "single", text: "May I?", options: yesOrNo }],
    },
    { id: "count", questions: [{ id: "N", type: "numeric", text: "How many?" }] },
  ],
};
const HEADER = "id,label,interviewer,chain,phone,latitude,longitude";
const [S1, S2, S3] = [
  "S1,Yara Quist,anna,North,0301111,52.5,13.4",
  "S/2,Kiosk,Anna,South",
  "007,Bens Bakery,ben,North",
];

let agency, anna, ben, project, annasLogin;
let projects = 0;

async function tabletOf(login) {
  const tablet = await openTablet();
  await tablet.signIn(login);
  await tablet.account().sync.changeSettings({ autoSend: false });
  return tablet;
}

const tool = (command, ...args) =>
  run([command, project.id, ...args, "--firebase", EMULATOR_PROJECT_ID]);
async function host(...args) {
  const { out, error } = await tool(...args);
  expect(error).toBeUndefined();
  return out.replace(/ +/g, " ");
}
const sheetOf = (...rows) => fileWith([HEADER, ...rows].join("\n"), "list.csv");
const assign = (...rows) => host("assign", sheetOf(...rows));

async function exported(...options) {
  const folder = folderWith();
  await host("export", "--out", folder, ...options);
  return folder;
}

const textIn = (folder) =>
  readdirSync(folder, { recursive: true })
    .map((name) => path.join(folder, name))
    .map((file) => statSync(file).isFile() && readFileSync(file, "utf8"))
    .join("\n");

async function rowsOn(tablet) {
  await tablet.account().assignments.load(project.id);
  const { rows } = tablet.account().visits.list(project.id).get();
  return Object.fromEntries(rows.map((row) => [row.id, row]));
}
const stateOn = async (tablet, id) => (await rowsOn(tablet))[id]?.state;

const start = (tablet, assignmentId, more = {}) =>
  tablet.account().runner.start({ projectId: project.id, assignmentId, ...more });

async function answer(opened, answers) {
  for (const [key, value] of Object.entries(answers)) {
    opened.live.answer(key, value);
    await opened.live.next();
  }
  await opened.live.saved();
  return opened.id;
}
const interview = async (tablet, id, answers = { OK: "1", N: 3 }) =>
  answer(await start(tablet, id), answers);

function visit(tablet, assignmentId, code, more = {}) {
  const outcome = visitOutcomes(undefined).find((each) => each.code === code);
  return tablet.account().visits.log({ projectId: project.id, assignmentId, outcome, ...more });
}

beforeAll(async () => {
  agency = await createAgency();
  annasLogin = await agency.hire("anna");
  [anna, ben] = await Promise.all([tabletOf(annasLogin), agency.hire("ben").then(tabletOf)]);
});
beforeEach(async () => {
  if (project) await host("retire");
  project = await agency.publish({ id: `p${++projects}`, ...SURVEY });
  await assign(S1, S2, S3);
  await Promise.all([anna.update(), ben.update()]);
});
afterAll(() => Promise.all([anna.close(), ben.close(), agency.host.db.terminate()]));

test("assign says what changes, and a device fetches only its user's changes", async () => {
  expect(Object.keys(await rowsOn(anna))).toEqual(["S1", "S/2"]);
  expect(textIn(anna.device.folder)).not.toContain("Bens Bakery");
  expect(await assign(S3, S2, S1)).toContain("Nothing to change in 3 assignments.");

  const { error } = await tool(
    "assign",
    sheetOf("N,New,ana,x", "N,Twice,ben,x,,91,0", "7,B,ben,x"),
  );
  expect(error.split("\n").sort()).toEqual([
    expect.stringMatching(/row 2.*"ana" is not a user.*"anna"/),
    expect.stringMatching(/row 3.*"N" is repeated from row 2/),
    expect.stringMatching(/row 3.*latitude.*at most 90/),
    expect.stringMatching(/row 4.*was written "007"/),
  ]);
  expect((await tool("assign", sheetOf())).error).toContain("--yes");
  await host("assign", sheetOf(S3), "--dry-run");
  await assign(S1, S2, "007,Bens Bread,ben,North");
  anna.network.set({});
  expect((await anna.update()).projects[0].outcome.change).toBe("unchanged");
  expect(anna.network.traffic().requests).toBe(2);

  const said = await assign("S/2,Kiosk,anna,West", "007,Bens Bread,anna,North", "S4,Deli,ben,");
  expect(said).toMatch(/S4 Deli ben[^]*S\/2 Kiosk anna chain[^]*ben to anna[^]*withdraw[^]*S1/);
  expect(said).toContain("1 to add, 1 to change, 1 to move, 1 to withdraw, 0 unchanged.");
  const [updated] = await Promise.all([anna.update(), ben.update()]);
  expect(updated.projects[0].outcome.change).toBe("updated");
  await anna.launch();
  expect(Object.keys(await rowsOn(anna))).toEqual(["S/2", "007"]);
  expect(Object.keys(await rowsOn(ben))).toEqual(["S4"]);
  expect(textIn(anna.device.folder)).not.toContain("Yara");

  expect((await start(anna, "S1")).status).toBe("assignment-gone");
  expect((await start(anna, undefined, { unattended: true })).status).toBe("needs-assignment");
  expect(anna.card(project).snapshot.selfCompletion).toBe(false);
  await answer(await start(anna, undefined, { practice: true }), { OK: "1", N: 1 });
  await anna.send();
  await anna.update();
  expect(await stateOn(anna, "S/2")).toBe("open");
});

test("work done offline decides the state on every device, in status and in the export", async () => {
  anna.network.set({ fault: () => "drop" });
  await visit(anna, "S1", "appointment", {
    appointmentAt: new Date("2099-01-02T09:30Z"),
    note: "Ask for Yara",
  });
  await anna.send();
  expect(anna.state().sync.visits).toMatchObject({ waiting: 1, causes: ["offline"] });
  const mistake = await interview(anna, "S1");
  expect(await stateOn(anna, "S1")).toBe("done");
  await anna.account().sync.storage.deleteUnsent(anna.account().interviews.summary(mistake));
  await interview(anna, "S/2", { OK: "2" });
  await anna.launch();
  const expected = {
    S1: { state: "tried" },
    "S/2": { state: "failed", decidedBy: { outcome: "no_consent" } },
  };
  expect(await rowsOn(anna)).toMatchObject(expected);

  anna.network.set({});
  await interview(ben, "007");
  await Promise.all([anna.send(), ben.send()]);
  await anna.account().sync.storage.deleteSent();
  await anna.launch();
  expect(await rowsOn(anna)).toMatchObject(expected);
  const replacement = await tabletOf(annasLogin);
  await replacement.update();
  expect(await rowsOn(replacement)).toMatchObject(expected);
  await replacement.close();

  expect(await host("status")).toContain("Open Tried Done Failed\n anna 0 1 0 1\n ben 0 0 1 0");
  for (const format of ["csv", "jsonl", "sav"])
    expect(textIn(await exported("--format", format))).not.toMatch(/Yara|Kiosk|Bakery|0301111/);
  const folder = await exported("--personal");
  expect(readCsv(folder, "interviews.csv")).toContainEqual(
    expect.objectContaining({ assignment_id: "007", assignment_chain: "North", WEIGHTED: "6" }),
  );
  expect(readCsv(folder, "personal.csv")).toContainEqual(
    expect.objectContaining({ assignment_label: "Bens Bakery", GREETING: "Dear Bens Bakery" }),
  );
  expect(readCsv(folder, "assignments.csv")).toMatchObject([
    {
      assignment_id: "S1",
      state: "tried",
      appointment_at: "2099-01-02T09:30:00.000Z",
      visits: "1",
    },
    { assignment_id: "S/2", state: "failed", last_outcome: "no_consent" },
    { assignment_id: "007", state: "done", interviewer: "ben", is_double: "0" },
  ]);
  expect(readCsv(folder, "visits.csv")).toMatchObject([
    { assignment_id: "S1", outcome: "appointment" },
  ]);
  expect(readCsv(folder, "personal_assignments.csv")[0]).toMatchObject({ phone: "0301111" });
  expect(readCsv(folder, "personal_visits.csv")).toMatchObject([{ note: "Ask for Yara" }]);
});

test("a move while the first owner is offline gives a double, and a rejection reopens", async () => {
  await visit(anna, "S1", "nobody_there");
  await anna.send();
  const opened = await start(anna, "S1");
  const stop = opened.evidence.start();
  while (!anna.device.locator.isWatched()) await new Promise(setImmediate);
  anna.device.locator.report({
    latitude: 52.6,
    longitude: 13.4,
    accuracyM: 9,
    mocked: false,
    at: Date.now(),
  });
  expect(opened.evidence.distanceOverLimit.get()).toBeGreaterThan(11_000);
  const annas = await answer(opened, { OK: "1" });
  stop();

  await assign(S1.replace("anna,North", "ben,South"), S2, S3);
  await ben.update();
  expect((await rowsOn(ben)).S1).toMatchObject({ state: "tried", events: [{ byColleague: true }] });
  const bens = await interview(ben, "S1");
  await visit(anna, "S1", "nobody_there");
  await anna.update();
  await answer(await anna.account().runner.resume(annas), { N: 3 });
  await Promise.all([anna.send(), ben.send()]);

  const status = await host("status");
  expect(status).toMatch(/1 double[^]*far_from_assignment/);
  for (const row of [`${annas} anna`, `${bens} ben`])
    expect(status).toContain(`S1 Yara Quist ${row}`);

  await host("correct", annas, "N", "5", "--reason", "Typo");
  await agency.publish({
    ...project,
    quotas: [{ id: "north", when: "assignment.chain = 'North'" }],
  });
  const rows = readCsv(await exported(), "interviews.csv");
  expect(rows.sort((a, b) => a.interviewer.localeCompare(b.interviewer))).toMatchObject([
    {
      assignment_chain: "North",
      WEIGHTED: "10",
      quota_cells: "north",
      quality_flags: "far_from_assignment",
    },
    { assignment_chain: "South", WEIGHTED: "3", quota_cells: "", quality_flags: "" },
  ]);

  await host("reject", bens, "--reason", "A double");
  await ben.update();
  expect((await rowsOn(ben)).S1).toMatchObject({ state: "done", events: { length: 4 } });
  await host("reject", annas, "--reason", "Too far away");
  await ben.update();
  expect(await stateOn(ben, "S1")).toBe("open");
  expect(await host("status")).toContain("ben 2 0 0 0");
  await host("undo", bens);
  await ben.update();
  expect(await stateOn(ben, "S1")).toBe("done");
  await host("reject", bens, "--reason", "Invented");
  await ben.account().quotas.refresh([project.id]);
  expect(await stateOn(ben, "S1")).toBe("open");
});

async function onServer() {
  const collections = await agency.projectDocument(project).listCollections();
  const found = await Promise.all(collections.map((collection) => collection.get()));
  return JSON.stringify(found.flatMap(({ docs }) => docs.map((doc) => doc.data())));
}
const onDevice = ({ device, state }) =>
  [textIn(device.folder), ...device.store.values.values(), JSON.stringify(state())].join();
const detailsIn = (text) => text.match(/.{0,60}(Zora|0309999|48\.125)/g);

test("erase removes the assignment's personal details from the server and from every device", async () => {
  const NAME = { id: "NAME", type: "open", text: "Is it {{assignment.label}}?" };
  const pages = [...SURVEY.pages, { id: "name", questions: [NAME] }];
  await agency.publish({ ...project, pages, variables: [] });
  const row = (owner) => `E,Zora Veld,${owner},North,0309999,48.125,11.5`;
  await assign(row("anna"), S2, S3);
  await anna.update();
  const paused = await interview(anna, "E", { OK: "1" });

  Object.assign(NAME, { presetFrom: "assignment.label", namesInterview: true });
  await agency.publish({ ...project, pages });
  await anna.update();
  async function complete(tablet, more) {
    const opened = await start(tablet, "E", more);
    await answer(opened, { OK: "1", N: 3 });
    await opened.live.next();
    return answer(opened, {});
  }
  const late = await complete(anna);
  await complete(anna, { practice: true });
  await visit(anna, "E", "nobody_there", { note: "Zora is at work" });

  await assign(row("ben"), S2, S3);
  await ben.update();
  await visit(ben, "E", "nobody_there", { note: "Zora is away" });
  const erased = await interview(ben, "E", { OK: "2" });
  const other = await complete(ben);
  await ben.send();
  await host("correct", other, "N", "4", "--reason", "Typo");
  await host("reject", other, "--reason", "A double");
  await ben.update();

  await host("erase", erased, "--yes");
  expect(await assign(row("ben"), S2, S3)).toMatch(/erased.*: E\n/);
  expect(detailsIn(await onServer())).toBeNull();
  await ben.account().quotas.refresh([project.id]);
  expect(Object.keys(await rowsOn(ben))).toEqual(["007"]);
  expect(detailsIn(onDevice(ben))).toBeNull();

  // Anna has not heard of the erasure when she sends.
  await anna.send();
  await anna.update();
  expect([detailsIn(await onServer()), detailsIn(onDevice(anna))]).toEqual([null, null]);
  await anna.launch();
  await answer(await anna.account().runner.resume(paused), { N: 5, NAME: "Yes" });
  await anna.send();
  expect([detailsIn(await onServer()), detailsIn(onDevice(anna))]).toEqual([null, null]);

  const rows = readCsv(await exported("--rejected"), "interviews.csv");
  expect(Object.fromEntries(rows.map((it) => [it.interview_id, [it.N, it.WEIGHTED]]))).toEqual({
    [late]: ["3", "6"],
    [other]: ["4", "8"],
    [paused]: ["5", ""],
  });
});

test("an open interview whose route reads the erased label keeps its answers, and ends without it", async () => {
  const [consent, count] = SURVEY.pages;
  const showIf = "contains(assignment.label, 'Veld')";
  await agency.publish({ ...project, pages: [consent, { ...count, showIf }] });
  await assign("E,Zora Veld,ben,North");
  await ben.update();
  const erased = await interview(ben, "E");
  await ben.send();
  const [document] = await agency.interviews(project);
  const opened = await start(ben, "E");
  await answer(opened, { OK: "1" });
  await host("erase", erased, "--yes");
  await ben.update();

  await answer(opened, { N: 7 });
  expect(detailsIn(onDevice(ben))).toBeNull();
  await ben.send();
  // This one arrives from a device that never calls again.
  const interviews = agency.projectDocument(project).collection("interviews");
  await interviews.doc("zz").set({ ...document, id: "zz" });
  const folder = await exported("--personal");
  expect(readCsv(folder, "interviews.csv")).toMatchObject([{ N: "7" }, { N: "3" }]);
  expect([detailsIn(textIn(folder)), detailsIn(await onServer())]).toEqual([null, null]);
});
