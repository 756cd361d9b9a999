import { doc, serverTimestamp, setDoc } from "firebase/firestore/lite";
import { createHash, randomUUID } from "node:crypto";

import { madeUpInterview } from "@/dev/made-up-interviews";
import { createAgency } from "@/e2e/support/agency";
import { LATER_FIELDS } from "@/functions/src/__tests__/later-fields";
import { eraseInterviews } from "@/host/review/erase-interviews";
import { paths } from "@/lib/protocol/paths";
import { pageAsking } from "@/lib/services/__tests__/tablet";
import { simulatedTablet } from "@/soak/simulated-tablet";

import { packInterview } from "../interviews.api";
import { createUplink } from "../uplink";
import { createUploadFunction } from "../upload-function";

let agency, tablet, projectId, userId;

beforeAll(async () => {
  agency = await createAgency();
  ({ id: projectId } = await agency.publish({ pages: [pageAsking("Q1")] }));
  tablet = await simulatedTablet(await agency.hire());
  ({ userId } = tablet.account.session);
});
afterAll(() => Promise.all([tablet.close(), agency.host.db.terminate()]));

const WAYS = {
  setDoc({ backend }, place, interview) {
    const target = doc(backend.db, paths.interview(place.projectId, place.id));
    return backend.request(() => setDoc(target, { ...interview, receivedAt: serverTimestamp() }));
  },
  parts({ backend, device }, place, interview) {
    const bytes = packInterview(interview);
    return createUploadFunction(backend, createUplink(backend, device.clock)).upload({
      query: {
        projectId: place.projectId,
        interviewId: place.id,
        sentAt: interview.sentAt.toISOString(),
      },
      sizeBytes: bytes.length,
      md5: createHash("md5").update(bytes).digest("hex"),
      read: (offset, length) => bytes.slice(offset, offset + length),
    });
  },
};

const interviewWith = (changes = {}) => ({
  ...madeUpInterview({
    id: randomUUID(),
    projectId,
    interviewerId: userId,
    answers: { Q1: "Yes" },
  }),
  ...changes,
});
const stored = async ({ id }) =>
  (await agency.host.db.doc(paths.interview(projectId, id)).get()).data();
const many = (length, item) => Array.from({ length }, (_, index) => item ?? `m${index}`);
const long = (length) => "€".repeat(length);

function send(way, interview, place = interview) {
  return WAYS[way](tablet.account, place, interview).then(
    () => "accepted",
    ({ kind }) => kind,
  );
}

const REFUSED = [
  ["role", "admin"],
  ["formatVersion", 2],
  ["id", "another"],
  ["projectId", "another"],
  ["interviewerId", "colleague"],
  ["projectVersion", 1.5],
  ["contentHash", long(65)],
  ["state", "in_progress"],
  ["outcome", "great"],
  ["endReason", long(8001)],
  ["practice", "no"],
  ["cells", many(40_001)],
  ["cells", [long(1501)]],
  ["startedAt", "2027-03-28T12:00:00Z"],
  ["completedAt", 1],
  ["durationMs", 1e13],
  ["currentPageId", long(1501)],
  ["rotationSeed", "7"],
  ["language", long(36)],
  ["answers", {}],
  ["answers", many(20_001, {})],
  ["variables", []],
  ["mediaIds", many(60_000)],
  ["mediaIds", ["a/b"]],
  ["mediaIds", ["line\nbreak"]],
  ["mediaIds", ["m".repeat(101)]],
  ["pageTimes", many(55_001, {})],
  ["flags", many(20_001)],
  ["flags", [long(6101)]],
  ["label", "x".repeat(900_000)],
  ["note", long(8001)],
  ["deviceId", long(101)],
  ["appVersion", long(101)],
  ["utcOffsetMin", 1441],
];

/** Each is the most that release 1 can put into these fields. */
const ACCEPTED = [
  { label: long(100), note: long(2000), endReason: long(2000), currentPageId: "p".repeat(1500) },
  { cells: ["c".repeat(1500)], flags: [`straight_line:${"q".repeat(1500)}[${"r".repeat(1500)}]`] },
  { mediaIds: Array.from({ length: 14_000 }, () => randomUUID()), cells: many(5000) },
  { projectVersion: Number.MAX_SAFE_INTEGER, language: "yue-Hant-419", utcOffsetMin: -720 },
  { currentPageId: "", durationMs: 0, answers: [], startedAt: new Date(0) },
];

describe.each(Object.keys(WAYS))("an interview sent by %s", (way) => {
  test("is refused when any field is out of bounds", async () => {
    for (const [field, value] of REFUSED) {
      const whole = interviewWith();
      expect([field, await send(way, { ...whole, [field]: value }, whole)]).toEqual([
        field,
        "refused",
      ]);
    }
    const { flags: _flags, ...lacking } = interviewWith();
    expect(await send(way, lacking)).toBe("refused");
    const variables = { A: "x".repeat(600_000), B: "x".repeat(600_000) };
    expect(await send(way, interviewWith({ variables }))).toBe("refused");
  });

  test("is accepted with all that release 1 can produce", async () => {
    for (const change of ACCEPTED) {
      const fields = Object.keys(change);
      expect([fields, await send(way, interviewWith(change))]).toEqual([fields, "accepted"]);
    }
  });

  test("may be repeated, and changes only its two times", async () => {
    const interview = interviewWith();
    await send(way, interview);
    const first = await stored(interview);
    expect(await send(way, { ...interview, answers: [], practice: true })).toBe("refused");
    expect(await send(way, { ...interview, note: "Added later" })).toBe("refused");
    expect(await stored(interview)).toEqual(first);

    const sentAt = new Date();
    expect(await send(way, { ...interview, sentAt })).toBe("accepted");
    const second = await stored(interview);
    expect(second.sentAt.toDate()).toEqual(sentAt);
    expect({ ...second, sentAt: first.sentAt, receivedAt: first.receivedAt }).toEqual(first);
  });

  test("cannot come back once it is erased", async () => {
    const interview = interviewWith();
    await send(way, interview);
    await eraseInterviews(agency.host, { projectId, reviewer: "Hana", reason: "" }, [interview.id]);

    expect(await send(way, interview)).toBe("refused");
    // Deleting the project in the console deletes this record.
    await agency.host.db.doc(paths.erasure(projectId, interview.id)).delete();
    expect(await send(way, interview)).toBe("refused");
    expect(await stored(interview)).toBeUndefined();
  });

  test("needs an active account, a grant or an assigned project, and an id that is free", async () => {
    const { db } = agency.host;
    const taken = interviewWith();
    await db
      .doc(paths.interview(projectId, taken.id))
      .set({ ...taken, interviewerId: "colleague" });
    expect(await send(way, taken)).toBe("refused");

    const orphan = interviewWith({ projectId: `gone-${way}-${agency.company}` });
    expect(await send(way, orphan)).toBe("refused");
    await db.doc(paths.grant(userId, orphan.projectId)).set({});
    expect(await send(way, orphan)).toBe("accepted");

    const moved = await agency.publish({ id: `moved-${way}`, pages: [pageAsking("Q1")] });
    await db.doc(paths.firstCompany(moved.id)).set({ licensee: agency.licensee, company: "rival" });
    expect(await send(way, interviewWith({ projectId: moved.id }))).toBe("refused");

    await db.doc(paths.user(userId)).update({ disabled: true });
    expect(await send(way, interviewWith())).toBe("refused");
    await db.doc(paths.user(userId)).update({ disabled: false });
  });
});

test("both ways store the same document, and no parts are left", async () => {
  const answers = {
    TEXT: "Größe 🙂\n",
    DAY: "2027-03-28T12:00:00.000Z",
    SPOTS: [{ x: 0.25, y: 1 }],
    NONE: null,
  };
  const interview = madeUpInterview({
    id: randomUUID(),
    projectId,
    interviewerId: userId,
    answers,
    ...LATER_FIELDS,
  });
  const documents = [];
  for (const way of Object.keys(WAYS)) {
    expect(await send(way, interview)).toBe("accepted");
    documents.push({ ...(await stored(interview)), receivedAt: null });
    await agency.host.db.doc(paths.interview(projectId, interview.id)).delete();
  }
  expect(documents[1]).toEqual(documents[0]);
  const parts = agency.host.db.doc(paths.interviewParts(userId, interview.id)).parent;
  expect(await parts.listDocuments()).toEqual([]);
});
