import {
  deleteDoc,
  doc,
  getDoc,
  increment,
  serverTimestamp,
  setDoc,
  writeBatch,
} from "firebase/firestore";

import { deletionDocumentSchema } from "@/lib/protocol/deletion-document";
import { interviewDocumentSchema, mediaDocumentSchema } from "@/lib/protocol/interview-document";
import { visitDocumentSchema } from "@/lib/protocol/visit-document";

import { LATER_FIELDS } from "./later-fields";
import { ACCOUNTS, createRulesWorld, interviewBy, isAllowed, mediaBy } from "./rules-world";

let world;
beforeAll(async () => {
  world = await createRulesWorld("demo-rules-writes");
});
afterAll(() => world.close());

const ownerWrites = (path, data) => isAllowed(setDoc(doc(world.as.owner, path), data));

describe("an interview's shape", () => {
  const PATH = "projects/survey/interviews/i1";

  test("the rules take exactly the fields of the protocol, with or without the later ones", async () => {
    const [interview, media] = [interviewBy("owner", "i1"), mediaBy("owner", "i1", "m1")];
    const fullest = interviewBy("owner", "fullest", LATER_FIELDS);
    expect(Object.keys(fullest).sort()).toEqual(Object.keys(interviewDocumentSchema.shape).sort());
    expect(await ownerWrites("projects/survey/interviews/fullest", fullest)).toBe(true);
    expect(Object.keys(media).sort()).toEqual(Object.keys(mediaDocumentSchema.shape).sort());
    expect(await ownerWrites(PATH, interview)).toBe(true);
    expect(await ownerWrites(`${PATH}/media/m1`, media)).toBe(true);
  });

  test("a location and an audit are maps, and an audit's file is its owner's alone", async () => {
    const path = "projects/survey/interviews/audited";
    for (const wrong of [{ location: "ab" }, { audit: [] }]) {
      expect(await ownerWrites(path, interviewBy("owner", "audited", wrong))).toBe(false);
    }
    expect(await ownerWrites(path, interviewBy("owner", "audited", LATER_FIELDS))).toBe(true);

    const fileBy = (user) => ({ ...mediaBy(user, "audited", "m1"), questionId: "" });
    expect(
      await isAllowed(setDoc(doc(world.as.colleague, `${path}/media/m1`), fileBy("colleague"))),
    ).toBe(false);
    expect(await ownerWrites(`${path}/media/m1`, fileBy("owner"))).toBe(true);
  });

  test("an interview that lacks any field of the first release is refused", async () => {
    const whole = interviewBy("owner", "lacking");
    for (const field of Object.keys(whole)) {
      const { [field]: _left, ...lacking } = whole;
      const allowed = await ownerWrites("projects/survey/interviews/lacking", lacking);
      expect([field, allowed]).toEqual([field, false]);
    }
  });

  test.each([
    { paid: true },
    { id: "m1" },
    { interviewId: "i2" },
    { kind: "video" },
    { uploaded: false },
    { sizeBytes: 50_000_001 },
    { contentType: "x".repeat(101) },
  ])("a media record with %j is refused", async (change) => {
    expect(await ownerWrites(`${PATH}/media/m2`, mediaBy("owner", "i1", "m2", change))).toBe(false);
  });

  test("only the server's clock sets receivedAt, and a media record is final", async () => {
    expect(await ownerWrites(PATH, interviewBy("owner", "i1", { receivedAt: new Date(0) }))).toBe(
      false,
    );
    const moved = mediaBy("owner", "i1", "m1", { questionId: "OTHER" });
    expect(await ownerWrites(`${PATH}/media/m1`, moved)).toBe(false);
  });

  test("a media record needs an interview that names it", async () => {
    expect(await ownerWrites(`${PATH}/media/m9`, mediaBy("owner", "i1", "m9"))).toBe(false);
    expect(
      await ownerWrites("projects/survey/interviews/none/media/m1", mediaBy("owner", "none", "m1")),
    ).toBe(false);
  });
});

test.each([
  ["closed", true, { licensee: 1, company: "acme", status: "closed" }],
  ["as-the-host-spells-it", true, { licensee: 1, company: "Acme" }],
  ["reassigned", false, { licensee: 1, company: "rival" }],
  ["deleted", false, null],
])("a project that is %s takes interviews: %s", async (projectId, takes, project) => {
  if (project) await world.seed({ [`projects/${projectId}`]: project });
  expect(
    await ownerWrites(
      `projects/${projectId}/interviews/i1`,
      interviewBy("owner", "i1", { projectId }),
    ),
  ).toBe(takes);
});

test.each([
  ["ticked-disabled", { disabled: true }],
  ["typed-disabled", { disabled: "true" }],
  ["new-password", { passwordVersion: 2 }],
])("%s shuts out a token that is still valid", async (userId, change) => {
  const db = world.signIn(userId, ACCOUNTS.owner);
  const path = `projects/survey/interviews/${userId}`;
  const work = async () => [
    await isAllowed(getDoc(doc(db, "projects/survey"))),
    await isAllowed(setDoc(doc(db, path), interviewBy(userId, userId))),
    await isAllowed(setDoc(doc(db, `${path}/media/m1`), mediaBy(userId, userId, "m1"))),
  ];

  expect(await work()).toEqual([false, false, false]);
  await world.seed({ [`users/${userId}`]: ACCOUNTS.owner });
  expect(await work()).toEqual([true, true, true]);
  await world.seed({ [`users/${userId}`]: { ...ACCOUNTS.owner, ...change } });
  expect(await work()).toEqual([false, false, false]);
});

describe.each([
  {
    collection: "deletions",
    schema: deletionDocumentSchema,
    fields: {
      ...{ projectVersion: 1, startedAt: new Date(1), deletedAt: new Date(2), outcome: null },
      ...{ currentPageId: "p1", answerCount: 3, durationMs: 900 },
    },
    wrong: [{ answers: [] }, { label: "Mrs Lee" }, { outcome: "gone" }, { answerCount: "3" }],
  },
  {
    collection: "visits",
    schema: visitDocumentSchema,
    fields: {
      ...{ assignmentId: "S17", visitedAt: new Date(1), utcOffsetMin: 60, outcome: "appointment" },
      ...{ final: false, appointmentAt: new Date(2), note: null },
    },
    wrong: [
      { state: "done" },
      { assignmentId: 17 },
      { appointmentAt: "tomorrow" },
      { final: null },
      { note: 5 },
      { receivedAt: new Date(3) },
    ],
  },
])("a document in $collection", ({ collection, schema, fields, wrong }) => {
  const sentBy = (interviewerId, id, changes = {}) => ({
    ...{ formatVersion: 1, id, projectId: "survey", interviewerId, deviceId: "tablet", ...fields },
    ...{ sentAt: new Date(), receivedAt: serverTimestamp(), ...changes },
  });
  const place = (name, id) => doc(world.as[name], "projects/survey", collection, id);
  const writes = (name, sent) => isAllowed(setDoc(place(name, sent.id), sent));

  test("is written by its owner alone, may be repeated, and is then final and unreadable", async () => {
    const sent = sentBy("owner", "one");
    expect(Object.keys(sent).sort()).toEqual(Object.keys(schema.shape).sort());
    expect(await writes("colleague", sent)).toBe(false);
    for (const name of ["otherCompany", "disabled", "signedOut", "demo"]) {
      expect([name, await writes(name, sentBy(name, "one"))]).toEqual([name, false]);
    }
    expect(await writes("owner", sent)).toBe(true);
    expect(await writes("owner", sentBy("owner", "one"))).toBe(true);
    expect(await writes("owner", { ...sent, outcome: "complete" })).toBe(false);
    expect(await writes("colleague", sentBy("colleague", "one"))).toBe(false);
    expect(await isAllowed(getDoc(place("owner", "one")))).toBe(false);
    expect(await isAllowed(deleteDoc(place("owner", "one")))).toBe(false);
  });

  test.each(wrong)("is refused with %j", async (change) => {
    expect(await writes("owner", sentBy("owner", "odd", change))).toBe(false);
  });
});

describe("the demonstration account", () => {
  const ALLOWANCE = "users/demo/allowances/interviews";

  function send(ids, change = {}) {
    const db = world.as.demo;
    const batch = writeBatch(db);
    for (const id of ids)
      batch.set(doc(db, "projects/survey/interviews", id), interviewBy("demo", id, LATER_FIELDS));
    const counted = {
      count: increment(1),
      projectId: "survey",
      interviewId: ids[0],
      at: serverTimestamp(),
      ...change,
    };
    return isAllowed(batch.set(doc(db, ALLOWANCE), counted, { merge: true }).commit());
  }

  test("sends one counted interview at a time, up to the day's cap", async () => {
    expect(await send(["first"])).toBe(true);
    expect(await send(["second", "smuggled"])).toBe(false);
    expect(
      await isAllowed(
        setDoc(
          doc(world.as.demo, "projects/survey/interviews/first"),
          interviewBy("demo", "first"),
        ),
      ),
    ).toBe(false);

    await world.seed({ [ALLOWANCE]: { day: "2027-03-28", count: 999 } });
    expect(await send(["reset"], { count: 1 })).toBe(false);
    expect(await send(["redated"], { day: "2027-03-27" })).toBe(false);
    expect(await send(["last"])).toBe(true);
    expect(await send(["over"])).toBe(false);
  });

  test("records only files that went through the capped upload for that interview", async () => {
    const record = () =>
      isAllowed(
        setDoc(
          doc(world.as.demo, "projects/survey/interviews/d1/media/m2"),
          mediaBy("demo", "d1", "m2"),
        ),
      );
    expect(await record()).toBe(false);
    await world.seed({ "users/demo/uploads/m2": { interviewId: "another" } });
    expect(await record()).toBe(false);
    await world.seed({ "users/demo/uploads/m2": { interviewId: "d1" } });
    expect(await record()).toBe(true);
  });
});
