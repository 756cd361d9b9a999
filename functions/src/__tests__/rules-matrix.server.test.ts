import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getCountFromServer,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  updateDoc,
  where,
} from "firebase/firestore";

import { createRulesWorld, interviewBy, isAllowed, mediaBy } from "./rules-world";

const NOBODY = [];
const THE_COMPANY = ["owner", "colleague", "demo"];

const SERVER_ONLY = [
  "users/owner",
  "users/demo",
  "users/disabled",
  "users/owner/uploads/m1",
  "users/owner/uploads/m1/attempts/a/chunks/10",
  "users/demo/uploads/m1",
  "users/demo/allowances/files",
  "users/demo/allowances/interviews",
  "users/owner/grants/another",
  "users/owner/interviewParts/i1",
  "firstCompanies/survey",
  "spareArchives/survey/spareCopies/hash",
  "projects/survey/closures/owner",
  "loginFailures/owner",
  "projects/survey/notes/published",
  "projects/survey/assignments/S17",
  "projects/survey/revisions/assignments",
  "projects/survey/recounts/i1",
  "projects/survey/reviews/i1",
  "projects/survey/erasures/erased",
  "users/owner/notices/i1",
  "users/owner/reports/devices",
  "projects/survey/archive/hash",
  "projects/survey/files/hash",
  "projects/survey/files/hash/attempts/a/chunks/10",
  "anything/else",
];

let world;
beforeAll(async () => {
  world = await createRulesWorld("demo-rules-matrix");
  const unseeded = SERVER_ONLY.filter((path) => !/^users\/\w+$/.test(path));
  await world.seed(
    Object.fromEntries(unseeded.map((path) => [path, { licensee: 1, company: "acme" }])),
  );
});
afterAll(() => world.close());

async function whoCan(operation) {
  const tries = Object.entries(world.as).map(async ([name, db]) =>
    (await isAllowed(operation(db, name))) ? [name] : [],
  );
  return (await Promise.all(tries)).flat();
}

const parentOf = (path) => path.replace(/\/[^/]+$/, "");

describe.each(SERVER_ONLY)("%s", (path) => {
  test("no client gets, lists, creates, updates or deletes it", async () => {
    expect({
      get: await whoCan((db) => getDoc(doc(db, path))),
      list: await whoCan((db) => getDocs(collection(db, parentOf(path)))),
      create: await whoCan((db) => setDoc(doc(db, parentOf(path), "new"), { count: 1 })),
      update: await whoCan((db) => updateDoc(doc(db, path), { count: 0 })),
      delete: await whoCan((db) => deleteDoc(doc(db, path))),
    }).toEqual({ get: NOBODY, list: NOBODY, create: NOBODY, update: NOBODY, delete: NOBODY });
  });
});

test.each([{ role: "interviewer" }, { disabled: false }, { company: "rival" }, { plan: "paid" }])(
  "nobody writes %j into their own account",
  async (change) => {
    expect(
      await whoCan((db, name) => setDoc(doc(db, "users", name), change, { merge: true })),
    ).toEqual(NOBODY);
  },
);

describe("a project", () => {
  const projects = (db, ...filters) => getDocs(query(collection(db, "projects"), ...filters));
  const LICENSEE = where("licensee", "==", 1);
  const COMPANY = where("company", "in", ["acme", "Acme"]);

  test.each([
    ["get", THE_COMPANY, (db) => getDoc(doc(db, "projects/survey"))],
    ["list by licensee and company", THE_COMPANY, (db) => projects(db, LICENSEE, COMPANY)],
    ["list by company alone", NOBODY, (db) => projects(db, COMPANY)],
    ["list by licensee alone", NOBODY, (db) => projects(db, LICENSEE)],
    [
      "list two companies",
      NOBODY,
      (db) => projects(db, LICENSEE, where("company", "in", ["acme", "rival"])),
    ],
    ["create", NOBODY, (db) => setDoc(doc(db, "projects/new"), { licensee: 1, company: "acme" })],
    ["update", NOBODY, (db) => updateDoc(doc(db, "projects/survey"), { status: "closed" })],
    ["delete", NOBODY, (db) => deleteDoc(doc(db, "projects/survey"))],
  ])("%s: %j", async (_name, allowed, operation) => {
    expect(await whoCan(operation)).toEqual(allowed);
  });
});

describe.each([
  "projects/survey/interviews/i1",
  "projects/survey/interviews/i1/media/m1",
  "projects/survey/interviews/d1",
  "projects/survey/interviews/d1/media/m1",
])("%s", (path) => {
  const own = (source, name) => query(source, where("interviewerId", "==", name));

  test("nobody reads it back or deletes it, not even its owner", async () => {
    expect({
      get: await whoCan((db) => getDoc(doc(db, path))),
      list: await whoCan((db, name) => getDocs(own(collection(db, parentOf(path)), name))),
      group: await whoCan((db, name) =>
        getDocs(own(collectionGroup(db, path.split("/").at(-2)), name)),
      ),
      count: await whoCan((db, name) =>
        getCountFromServer(own(collection(db, parentOf(path)), name)),
      ),
      delete: await whoCan((db) => deleteDoc(doc(db, path))),
    }).toEqual({ get: NOBODY, list: NOBODY, group: NOBODY, count: NOBODY, delete: NOBODY });
  });
});

describe("writing", () => {
  const interview = (db, id) => doc(db, "projects/survey/interviews", id);
  const media = (db, id) => doc(db, "projects/survey/interviews/i1/media", id);

  test.each([
    [
      "a new interview of one's own",
      ["owner", "colleague"],
      (db, name) => setDoc(interview(db, name), interviewBy(name, name)),
    ],
    [
      "a new interview in the owner's name",
      ["owner"],
      (db, name) => setDoc(interview(db, `by-${name}`), interviewBy("owner", `by-${name}`)),
    ],
    [
      "the same interview again",
      ["owner"],
      (db) => setDoc(interview(db, "i1"), interviewBy("owner", "i1")),
    ],
    [
      "one's own interview over a taken id",
      ["owner"],
      (db, name) => setDoc(interview(db, "i1"), interviewBy(name, "i1")),
    ],
    [
      "another owner into an interview",
      NOBODY,
      (db) =>
        updateDoc(interview(db, "i1"), {
          interviewerId: "colleague",
          receivedAt: serverTimestamp(),
        }),
    ],
    [
      "a new media record under the owner's interview",
      ["owner"],
      (db, name) => setDoc(media(db, "m2"), mediaBy(name, "i1", "m2")),
    ],
    [
      "the same media record again",
      ["owner"],
      (db) => setDoc(media(db, "m1"), mediaBy("owner", "i1", "m1")),
    ],
    [
      "one's own media record over a taken id",
      ["owner"],
      (db, name) => setDoc(media(db, "m1"), mediaBy(name, "i1", "m1")),
    ],
    [
      "another owner into a media record",
      NOBODY,
      (db) => updateDoc(media(db, "m1"), { interviewerId: "colleague" }),
    ],
  ])("%s: %j", async (_name, allowed, operation) => {
    expect(await whoCan(operation)).toEqual(allowed);
  });
});
